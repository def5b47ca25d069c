import { t } from '@lingui/core/macro';
import { useForm, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { FormText } from '../../components/forms/FormText';
import { NumberProblem } from '../../components/forms/NumberProblem';
import { resolverFor } from '../../components/forms/resolverFor';
import { Button, FormModal, Text } from '../../design-system';
import { typedShirtNumber } from '../../domain/fields';
import type { MatchRecord } from '../../domain/match';
import type { Player } from '../../domain/team';
import { clashInMatch } from '../../engine/guests/roster';
import type { RunCommand } from '../../engine/match/commands/command';
import { wearNumber } from '../../engine/match/commands/draftSquad';
import type { Person } from '../../engine/match/queries/people';

const numberSchema = v.object({ number: typedShirtNumber });

type Props = {
  record: MatchRecord;
  person: Person;
  player: Player;
  run: RunCommand;
  onClose: () => void;
};

/** Gives a squad player another shirt for one match. */
export function MatchNumberModal({
  record,
  person,
  player,
  run,
  onClose,
}: Props) {
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: resolverFor(numberSchema),
    defaultValues: { number: String(person.number ?? '') },
  });
  const typed = v.safeParse(
    typedShirtNumber,
    useWatch({ control, name: 'number' }),
  );
  const clash = typed.success
    ? clashInMatch(record, typed.output, person.id)
    : undefined;
  const error = formState.errors.number?.message;
  const save = handleSubmit(
    ({ number }) => run(wearNumber(player, number)).ok && onClose(),
  );

  return (
    <FormModal
      title={t`Another shirt`}
      note={t`For this match only`}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t`Save`} tone="primary" onPress={save} />}
    >
      <FormText
        control={control}
        name="number"
        label={t`Number`}
        inputMode="numeric"
        selectTextOnFocus
        error={Boolean(error ?? clash)}
        onSubmitEditing={() => save()}
      />
      <NumberProblem
        error={error}
        clash={clash}
        onUse={free => setValue('number', free, { shouldDirty: true })}
      />
      <Text variant="caption" color="textSecond">
        {player.number
          ? t`${player.name} keeps ${player.number} in the squad.`
          : t`${player.name} has no number in the squad.`}
      </Text>
    </FormModal>
  );
}

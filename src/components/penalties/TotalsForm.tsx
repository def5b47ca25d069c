import { t } from '@lingui/core/macro';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import { Button, FieldError, FormModal, Row, Text } from '../../design-system';
import { SIDES } from '../../domain/eventKinds';
import { typedCount } from '../../domain/fields';
import { LIMITS } from '../../domain/limits';
import type { Match } from '../../domain/match';
import type { RunCommand } from '../../engine/match/commands/command';
import { typeTotals } from '../../engine/shootout/kicks';
import { refusalText } from '../../presenters/refusals';
import { useTeamIdentity } from '../../store/teams';
import { FormText } from '../forms/FormText';
import { resolverFor } from '../forms/resolverFor';

const total = typedCount(LIMITS.kicksEach);
const totalsSchema = v.object({ for: total, against: total });

type Props = {
  match: Match;
  run: RunCommand;
  /** Given where the form is also the way to take the shoot-out off the match. */
  onRemove?: () => void;
  onClose: () => void;
};

/** A shoot-out's score, without its kicks. */
export function TotalsForm({ match, run, onRemove, onClose }: Props) {
  const { totals, kicks = [] } = match.shootout ?? {};
  const names = {
    for: useTeamIdentity(match.teamId).name,
    against: useTeamIdentity(match.opponentId).name,
  };
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: resolverFor(totalsSchema),
    defaultValues: {
      for: String(totals?.for ?? ''),
      against: String(totals?.against ?? ''),
    },
  });
  const save = handleSubmit(typed => {
    const outcome = run(typeTotals(typed));
    if (outcome.ok) {
      onClose();
    } else {
      setError('root', { message: refusalText(outcome) });
    }
  });

  return (
    <FormModal
      title={t`Penalties scored`}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <FieldError message={formState.errors.root?.message} />
          <Row gap="md">
            {onRemove && <Button label={t`Remove`} onPress={onRemove} />}
            <Button label={t`Save`} tone="primary" flex={1} onPress={save} />
          </Row>
        </>
      }
    >
      <Row gap="md" align="top">
        {SIDES.map(side => (
          <FormText
            key={side}
            control={control}
            name={side}
            label={names[side]}
            inputMode="numeric"
            autoFocus={side === 'for'}
            selectTextOnFocus
            style={styles.half}
          />
        ))}
      </Row>
      <Text variant="caption" color="textSecond">
        {kicks.length > 0
          ? t`The totals take the place of the kicks entered so far.`
          : t`Count only the shoot-out. Its kicks are not goals.`}
      </Text>
    </FormModal>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });

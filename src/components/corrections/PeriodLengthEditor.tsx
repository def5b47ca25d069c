import { t } from '@lingui/core/macro';
import { useForm, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import {
  Button,
  FieldError,
  FormModal,
  LinkButton,
  Row,
  Stack,
  Text,
} from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { periodOf } from '../../domain/periods';
import { typedTime } from '../../domain/typedTime';
import { correctPeriodEnd } from '../../engine/match/commands/periodLength';
import { endOfPeriod } from '../../engine/match/queries/stints';
import { formatElapsed } from '../../presenters/figures';
import { periodName } from '../../presenters/periods';
import { refusalText } from '../../presenters/refusals';
import { useRun } from '../../store/matchHooks';
import { resolverFor } from '../forms/resolverFor';
import { PromptClock } from '../prompts/ClockToggle';
import { Effects } from './Effects';
import { rehearse } from './rehearse';
import { TimeField } from './TimeField';

const lengthSchema = v.object({ length: typedTime });

type Props = {
  record: MatchRecord;
  period: number;
  /** Proposes the period's full length. */
  startsFull?: boolean;
  onClose: () => void;
};

export function PeriodLengthEditor({
  record,
  period,
  startsFull,
  onClose,
}: Props) {
  const run = useRun(record.match.id);
  const full = formatElapsed(periodOf(record.match, period).lengthMs);
  const recorded = formatElapsed(endOfPeriod(record, period)?.clockMs ?? 0);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: resolverFor(lengthSchema),
    defaultValues: { length: startsFull ? full : recorded },
  });
  const { errors, isDirty, isSubmitted } = formState;
  const typed = useWatch({ control, name: 'length' });
  const parsed = v.safeParse(typedTime, typed);
  const endAt = (clockMs: number) => correctPeriodEnd({ period, clockMs });
  const { minutes, refusal } = rehearse(
    record,
    parsed.success ? endAt(parsed.output) : undefined,
  );
  const problem =
    errors.length?.message ??
    (isSubmitted && refusal ? refusalText(refusal) : undefined);
  const save = handleSubmit(
    ({ length }) => (typed === recorded || run(endAt(length)).ok) && onClose(),
  );

  return (
    <FormModal
      title={t`Period length`}
      note={periodName(period, record.match)}
      isDirty={isDirty}
      onClose={onClose}
      action={<PromptClock record={record} />}
      footer={
        <>
          <FieldError message={problem} />
          <Button label={t`Save`} tone="primary" onPress={save} />
        </>
      }
    >
      <Row>
        <TimeField
          control={control}
          name="length"
          label={t`Time played`}
          error={Boolean(problem)}
        />
      </Row>
      <Row gap="sm">
        <Stack fill>
          <Text variant="caption" color="textSecond">
            {t`It was ended at ${recorded}. Those on court at the whistle gain or lose the difference.`}
          </Text>
        </Stack>
        {typed !== full && (
          <LinkButton
            label={t`Full ${full}`}
            onPress={() =>
              setValue('length', full, {
                shouldDirty: true,
                shouldValidate: true,
              })
            }
          />
        )}
      </Row>
      <Effects record={record} minutes={minutes} />
    </FormModal>
  );
}

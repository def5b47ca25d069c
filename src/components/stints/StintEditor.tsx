import { t } from '@lingui/core/macro';
import noop from 'lodash/noop';
import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import {
  Button,
  FormModal,
  Row,
  showToast,
  Stack,
  useLayout,
} from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { correctStints } from '../../engine/match/commands/stints';
import { heirOf } from '../../engine/match/commands/stints/plans';
import type { Plan } from '../../engine/match/commands/stints/steps';
import { handoversOffered } from '../../engine/match/queries/effects';
import type { People } from '../../engine/match/queries/people';
import type { Stint, Times } from '../../engine/match/queries/stints';
import { figuresOf, replay } from '../../engine/match/replay';
import { acceptedOrTold } from '../../flows/acceptedOrTold';
import type { TrackChange } from '../../presenters/charts/rotationChart';
import { minutesSummary } from '../../presenters/corrections';
import { periodName } from '../../presenters/periods';
import { usePeople, useRun } from '../../store/matchHooks';
import { CarryOn } from '../corrections/CarryOn';
import { CorrectionProblem } from '../corrections/CorrectionProblem';
import { Effects } from '../corrections/Effects';
import { rehearse, type Rehearsal } from '../corrections/rehearse';
import { TimeHint } from '../corrections/TimeHint';
import { useHandovers } from '../corrections/useHandovers';
import { resolverFor } from '../forms/resolverFor';
import { PromptClock } from '../prompts/ClockToggle';
import { StintFields } from './StintFields';
import {
  NOBODY,
  plansFor,
  stintAsTyped,
  stintFormSchema,
  type StintStart,
} from './stintForm';
import { StintTracks } from './StintTracks';

type Props = {
  record: MatchRecord;
  subject: { stint: Stint } | { personId: string; times?: Times };
  onSaved: () => void;
  onClose: () => void;
};

const startOf = (subject: Props['subject']): StintStart =>
  'stint' in subject
    ? {
        personId: subject.stint.personId,
        times: subject.stint,
        recorded: subject.stint,
      }
    : subject;

/** The players whose minutes change, or until some do, the form's own with its stint picked out. */
function tracksOf(
  record: MatchRecord,
  people: People,
  { after, minutes }: Rehearsal,
  start: StintStart,
): TrackChange[] {
  const trackOf = (id: string) => ({
    person: people.get(id)!,
    was: figuresOf(replay(record), id).stints,
    is: figuresOf(replay(after), id).stints,
  });
  if (minutes.length > 0) {
    return minutes.map(({ personId }) => trackOf(personId));
  }
  const own = trackOf(start.personId);
  const from = start.recorded?.from;
  const startMs =
    from && replay(record).periods[from.period - 1]!.fromMs + from.clockMs;
  return [{ ...own, was: own.was.filter(({ fromMs }) => fromMs !== startMs) }];
}

/** Gives a stint to someone else, moves its ends, removes it, or adds one that was missed. */
export function StintEditor({ record, subject, onSaved, onClose }: Props) {
  const start = startOf(subject);
  const { recorded } = start;
  const run = useRun(record.match.id);
  const people = usePeople(record);
  const { isLow } = useLayout();
  const [carriesOn, setCarriesOn] = useState(false);
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: resolverFor(stintFormSchema),
    defaultValues: stintAsTyped(record, start),
  });
  const { errors, dirtyFields, isDirty, isSubmitted } = formState;
  const typed = useWatch({ control });
  const isKept = typed.played === recorded?.personId;
  const { isReadable, plans, plan, rehearsal } = useMemo(() => {
    const parsed = v.safeParse(stintFormSchema, typed);
    const options =
      parsed.success && (isDirty || !recorded)
        ? plansFor(record, parsed.output, startOf(subject))
        : undefined;
    const chosen = (carriesOn && options?.carriedOn) || options?.plan;
    return {
      isReadable: parsed.success,
      plans: options,
      plan: chosen,
      rehearsal: rehearse(record, chosen && correctStints(chosen)),
    };
  }, [record, subject, recorded, typed, isDirty, carriesOn]);
  // Someone entered under the wrong name was probably credited under it too.
  const handovers = useHandovers(
    handoversOffered(record, rehearsal.after),
    Boolean(recorded) && !isKept,
  );
  // A time that is only half typed is no mistake yet.
  const isTyping = (dirtyFields.from || dirtyFields.to) && !isSubmitted;

  const commandFor = (chosen: Plan) =>
    handovers.chosen.length > 0
      ? correctStints(chosen, handovers.chosen)
      : rehearsal.perform;

  function save() {
    if (!isReadable || rehearsal.refusal) {
      // Submitting brings out the messages.
      handleSubmit(noop)();
    } else if (!plan || rehearsal.after === record) {
      onClose();
    } else if (acceptedOrTold(run(commandFor(plan)))) {
      onSaved();
      showToast(
        minutesSummary(rehearsal.minutes, people) || t`Stint corrected`,
      );
    }
  }
  const giveToHeir = (stint: Stint) =>
    reset(
      {
        ...stintAsTyped(record, start),
        played: heirOf(record, stint).personId ?? NOBODY,
      },
      { keepDefaultValues: true },
    );
  const chart = (
    <StintTracks
      record={record}
      tracks={tracksOf(record, people, rehearsal, start)}
    />
  );

  return (
    <FormModal
      title={recorded ? t`Correct a stint` : t`Add a stint`}
      note={recorded && periodName(recorded.from.period, record.match)}
      isDirty={isDirty}
      onClose={onClose}
      action={<PromptClock record={record} />}
      footer={
        <>
          <CorrectionProblem
            record={record}
            message={(errors.from ?? errors.to)?.message}
            refusal={isTyping ? undefined : rehearsal.refusal}
          />
          <Row gap="md">
            {recorded && isKept && (
              <Button
                label={t`Remove`}
                icon="delete"
                flex={2}
                onPress={() => giveToHeir(recorded)}
              />
            )}
            <Button label={t`Save`} tone="primary" flex={3} onPress={save} />
          </Row>
        </>
      }
    >
      <Stack gap="md" style={isLow && styles.columns}>
        <Stack gap="md" fill={isLow}>
          {!isLow && chart}
          <StintFields
            record={record}
            control={control}
            isKept={isKept}
            isNew={!recorded}
            period={Number(typed.period)}
          />
        </Stack>
        <Stack gap="md" fill={isLow}>
          {plans?.carriedOn && (
            <CarryOn value={carriesOn} onChange={setCarriesOn} />
          )}
          <Effects
            record={record}
            minutes={rehearsal.minutes}
            offers={handovers.offers}
          />
          {isLow && chart}
          <TimeHint record={record} offersGuest />
        </Stack>
      </Stack>
    </FormModal>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row' } });

import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import {
  Button,
  FormModal,
  optionsFrom,
  PickerField,
  Row,
  showToast,
} from '../../design-system';
import {
  EVENT_TYPES,
  isChange,
  isPeriodMarker,
  namesOpponent,
} from '../../domain/eventKinds';
import type { MatchEvent, MatchRecord } from '../../domain/match';
import type { Reach } from '../../engine/match/commands/corrections';
import { handoversOffered } from '../../engine/match/queries/effects';
import { momentAt } from '../../engine/match/queries/reading';
import { acceptedOrTold } from '../../flows/acceptedOrTold';
import { minutesSummary, periodOptions } from '../../presenters/corrections';
import { eventName } from '../../presenters/events';
import { usePeople, useRun } from '../../store/matchHooks';
import { useSettings } from '../../store/settings';
import { CarryOn } from '../corrections/CarryOn';
import { CorrectionProblem } from '../corrections/CorrectionProblem';
import { Effects } from '../corrections/Effects';
import { playDifferently, rehearse } from '../corrections/rehearse';
import { TimeHint } from '../corrections/TimeHint';
import { useHandovers } from '../corrections/useHandovers';
import { FormPicker } from '../forms/FormPicker';
import { FormText } from '../forms/FormText';
import { resolverFor } from '../forms/resolverFor';
import { PromptClock } from '../prompts/ClockToggle';
import { deleteAction } from './deletion';
import {
  BLANK_PAIR,
  commandFor,
  eventAsTyped,
  eventFormSchema,
  rolesIn,
} from './eventForm';
import { EventToggles } from './EventToggles';
import { OpponentFields } from './OpponentFields';
import { PeopleFields } from './PeopleFields';

const ADDABLE = EVENT_TYPES.filter(type => !isPeriodMarker({ type }));

type Props = {
  record: MatchRecord;
  /** The events of one action, or none to add a missed one. */
  events: MatchEvent[];
  onClose: () => void;
};

export function EventEditor({ record, events, onClose }: Props) {
  const { match } = record;
  const run = useRun(match.id);
  const people = usePeople(record);
  const countsAsFoul = useSettings(settings => settings.cardsAsFouls);
  const [lead, ...rest] = events;
  const [was] = useState(() => lead ?? momentAt(record, Date.now()));
  const [carriesOn, setCarriesOn] = useState(false);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: resolverFor(eventFormSchema),
    defaultValues: eventAsTyped(
      [lead ?? { type: 'goal', countsAsFoul }, ...rest],
      was,
    ),
  });
  const { isDirty, isSubmitted, errors } = formState;
  const typed = useWatch({ control });
  const { type = 'goal', pairs = [] } = typed;
  const parsed = v.safeParse(eventFormSchema, typed);
  const isUntouched = lead && !isDirty;
  const commandWith = (reach: Reach) =>
    parsed.success && !isUntouched
      ? commandFor(match, parsed.output, was, events, reach)
      : undefined;
  const short = rehearse(record, commandWith({}));
  const long = isChange({ type })
    ? rehearse(record, commandWith({ carriesOn: true }))
    : short;
  const { after, minutes, refusal } = carriesOn ? long : short;
  const handovers = useHandovers(
    isChange({ type }) ? handoversOffered(record, after) : [],
    false,
  );

  const save = handleSubmit(() => {
    const command = commandWith({ carriesOn, handovers: handovers.chosen });
    if (!command || (!refusal && acceptedOrTold(run(command)))) {
      onClose();
      if (minutes.length > 0) {
        showToast(minutesSummary(minutes, people));
      }
    }
  });
  const remove = async () =>
    (await deleteAction(record, events, people)) && onClose();
  const hasSeveralPairs =
    pairs.filter(({ isTakenOut }) => !isTakenOut).length > 1;
  const digits = (name: 'minutes' | 'seconds') =>
    ({
      control,
      name,
      error: Boolean(errors[name]),
      inputMode: 'numeric',
      selectTextOnFocus: true,
      style: styles.digits,
    }) as const;

  return (
    <FormModal
      title={lead ? t`Edit ${eventName(type)}` : t`Add event`}
      isDirty={isDirty}
      onClose={onClose}
      action={<PromptClock record={record} />}
      footer={
        <>
          <CorrectionProblem
            record={record}
            message={(errors.minutes ?? errors.seconds)?.message}
            refusal={isSubmitted ? refusal : undefined}
          />
          <Row gap="md">
            {lead && (
              <Button
                label={t`Delete`}
                icon="delete"
                flex={2}
                onPress={remove}
              />
            )}
            <Button
              label={lead ? t`Save changes` : t`Add to log`}
              tone="primary"
              flex={3}
              onPress={save}
            />
          </Row>
        </>
      }
    >
      {!lead && (
        <PickerField
          label={t`Event`}
          options={optionsFrom(ADDABLE, eventName)}
          value={type}
          onChange={(chosen = type) => {
            setValue('type', chosen);
            setValue('pairs', [BLANK_PAIR]);
            setValue('oppNumber', '');
            setValue('oppName', null);
          }}
        />
      )}
      {pairs.map(
        ({ isTakenOut }, index) =>
          !isTakenOut && (
            <PeopleFields
              key={index}
              record={record}
              control={control}
              type={events[index]?.type ?? type}
              index={index}
              onTakeOut={
                hasSeveralPairs
                  ? () =>
                      setValue(`pairs.${index}.isTakenOut`, true, {
                        shouldDirty: true,
                      })
                  : undefined
              }
            />
          ),
      )}
      {namesOpponent({ type }) && (
        <OpponentFields record={record} control={control} type={type} />
      )}
      <EventToggles
        record={record}
        control={control}
        type={type}
        events={events}
      />
      <Row gap="sm" align="top">
        <FormPicker
          control={control}
          name="period"
          label={t`Period`}
          options={periodOptions(
            match,
            Math.max(match.currentPeriod, was.period),
          )}
          style={styles.period}
        />
        <FormText {...digits('minutes')} label={t`Minutes`} />
        <FormText {...digits('seconds')} label={t`Seconds`} />
      </Row>
      <TimeHint record={record} offersGuest={rolesIn(type).length > 0} />
      {playDifferently(short, long) && (
        <CarryOn value={carriesOn} onChange={setCarriesOn} />
      )}
      <Effects record={record} minutes={minutes} offers={handovers.offers} />
    </FormModal>
  );
}

const styles = StyleSheet.create({
  period: { flex: 5 },
  digits: { flex: 3 },
});

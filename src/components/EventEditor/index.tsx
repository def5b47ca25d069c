import { t } from '@lingui/core/macro';
import range from 'lodash/range';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  Button,
  FieldError,
  FormModal,
  LinkButton,
  optionsFrom,
  PickerField,
  Row,
  Text,
} from '../../design-system';
import { EVENT_TYPES, isPeriodMarker } from '../../domain/eventKinds';
import type { MatchEvent, MatchRecord } from '../../domain/match';
import type { Command } from '../../engine/match/commands/command';
import { deleteEvents } from '../../engine/match/commands/corrections';
import { refusalIfUnplayed } from '../../engine/match/commands/unplayed';
import { isIntervalCard } from '../../engine/match/events';
import { momentAt } from '../../engine/match/queries/reading';
import { eventName } from '../../presenters/events';
import { periodName } from '../../presenters/periods';
import { refusalText } from '../../presenters/refusals';
import { useRun } from '../../store/matchHooks';
import { useSettings } from '../../store/settings';
import { FormPicker } from '../forms/FormPicker';
import { FormText } from '../forms/FormText';
import { resolverFor } from '../forms/resolverFor';
import { GuestModal } from '../guests/GuestModal';
import { PromptClock } from '../prompts/ClockToggle';
import {
  commandFor,
  eventAsTyped,
  eventFormSchema,
  momentOf,
  rolesIn,
} from './eventForm';
import { PeopleFields } from './PeopleFields';

const ADDABLE = EVENT_TYPES.filter(type => !isPeriodMarker({ type }));

type Props = {
  record: MatchRecord;
  /** The events of one action, or none to add a missed one. */
  events: MatchEvent[];
  onClose: () => void;
};

export function EventEditor({ record, events, onClose }: Props) {
  const { id: matchId, currentPeriod } = record.match;
  const run = useRun(matchId);
  const countsAsFoul = useSettings(settings => settings.cardsAsFouls);
  const [lead, ...rest] = events;
  const [was] = useState(() => lead ?? momentAt(record, Date.now()));
  const [isAddingGuest, setAddingGuest] = useState(false);
  const { control, formState, handleSubmit, setError, setValue } = useForm({
    resolver: resolverFor(eventFormSchema),
    defaultValues: eventAsTyped(
      [lead ?? { type: 'goal', countsAsFoul }, ...rest],
      was,
    ),
  });
  const type = useWatch({ control, name: 'type' });
  const { isDirty, errors } = formState;
  const periods = range(1, Math.max(currentPeriod, was.period) + 1).map(
    period => ({
      value: String(period),
      label: periodName(period, record.match),
    }),
  );

  function carryOut(command: Command, isTimeAtFault?: boolean) {
    const outcome = run(command);
    return outcome.ok
      ? onClose()
      : setError(isTimeAtFault ? 'root.time' : 'root.replay', {
          message: refusalText(outcome),
        });
  }
  const save = handleSubmit(parsed => {
    const at = momentOf(parsed, was);
    return lead && !isDirty
      ? onClose()
      : carryOut(
          commandFor(parsed, at, events),
          Boolean(refusalIfUnplayed(record, at, Date.now())),
        );
  });
  const remove = () => carryOut(deleteEvents(events.map(({ id }) => id)));
  const digits = {
    control,
    inputMode: 'numeric',
    selectTextOnFocus: true,
    style: styles.digits,
  } as const;

  return (
    <FormModal
      title={lead ? t`Edit ${eventName(type)}` : t`Add event`}
      isDirty={isDirty}
      onClose={onClose}
      action={<PromptClock record={record} />}
      footer={
        <>
          <FieldError message={errors.root?.replay?.message} />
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
            setValue('pairs', [{ first: null, second: null }]);
          }}
        />
      )}
      {(lead ? events : [{ type }]).map((event, index) => (
        <PeopleFields
          key={index}
          record={record}
          control={control}
          type={event.type}
          index={index}
          mayBeFoul={!lead || !isIntervalCard(record.events, lead)}
        />
      ))}
      <Row gap="sm" align="top">
        <FormPicker
          control={control}
          name="period"
          label={t`Period`}
          options={periods}
          style={styles.period}
        />
        <FormText {...digits} name="minutes" label={t`Minutes`} />
        <FormText {...digits} name="seconds" label={t`Seconds`} />
      </Row>
      <FieldError message={errors.root?.time?.message} />
      <Row gap="sm">
        <Text
          variant="caption"
          color="textSecond"
          style={styles.hint}
        >{t`Time played since the period began.`}</Text>
        {rolesIn(type).length > 0 && (
          <LinkButton
            label={t`Add guest`}
            icon="addPerson"
            onPress={() => setAddingGuest(true)}
          />
        )}
      </Row>
      {isAddingGuest && (
        <GuestModal
          record={record}
          run={run}
          onClose={() => setAddingGuest(false)}
        />
      )}
    </FormModal>
  );
}

const styles = StyleSheet.create({
  period: { flex: 5 },
  digits: { flex: 3 },
  hint: { flex: 1 },
});

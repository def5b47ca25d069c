import { t } from '@lingui/core/macro';
import compact from 'lodash/compact';
import {
  Controller,
  type Control,
  type FieldPathByValue,
} from 'react-hook-form';
import { ListCard, Toggle } from '../../design-system';
import { isCard, namesOpponent, type EventType } from '../../domain/eventKinds';
import type { MatchEvent, MatchRecord } from '../../domain/match';
import { isIntervalCard } from '../../engine/match/events';
import { markableTurn } from '../../engine/match/queries/goalkeeping';
import type { ParsedEvent, TypedEvent } from './eventForm';

type Choice = {
  name: FieldPathByValue<TypedEvent, boolean>;
  label: string;
  detail?: string;
};

type Props = {
  record: MatchRecord;
  control: Control<TypedEvent, unknown, ParsedEvent>;
  type: EventType;
  /** None for an event that is being added. */
  events: MatchEvent[];
};

/** What else can be said of a card, or of a change in goal. */
export function EventToggles({ record, control, type, events }: Props) {
  const isAtInterval = events.some(each => isIntervalCard(record.events, each));
  const turn = markableTurn(record, events);
  const choices = compact<Choice>([
    isCard({ type }) &&
      !isAtInterval && {
        name: 'countsAsFoul',
        label: t`Counts as a team foul`,
      },
    isCard({ type }) &&
      namesOpponent({ type }) && {
        name: 'onBench',
        label: t`On the bench`,
        detail: t`A sending-off there leaves five on court`,
      },
    turn && {
      name: `pairs.${events.findIndex(({ id }) => id === turn.event.id)}.flying`,
      label: t`Flying goalkeeper`,
    },
  ]);
  return (
    choices.length > 0 && (
      <ListCard>
        {choices.map(({ name, ...words }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => (
              <Toggle
                {...words}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        ))}
      </ListCard>
    )
  );
}

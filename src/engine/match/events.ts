import {
  isCard,
  isChange,
  kindOf,
  namesOpponent,
} from '../../domain/eventKinds';
import type { MatchEvent } from '../../domain/match';
import { compareMoments, isSameMoment, type Moment } from '../../domain/time';
import type { Context } from '../outcome';
import { foldText } from '../text';

/** One of their players, as an event names them. */
export type NamedOpponent = Pick<MatchEvent, 'oppNumber' | 'oppName'>;

/** What happened, without when. */
export type Happening = Pick<
  MatchEvent,
  | 'type'
  | 'playerId'
  | 'secondPlayerId'
  | 'slot'
  | 'ownGoal'
  | 'onBench'
  | 'flying'
  | 'cutShort'
> &
  NamedOpponent & { countsAsFoul?: boolean };

/** A substitution with nobody coming off, or a move with nobody to swap with. */
export const fillsEmptySlot = ({ type, playerId, secondPlayerId }: Happening) =>
  (type === 'sub' && !playerId) || (type === 'swap' && !secondPlayerId);

/** A card shown at the interval is stored at its period's last instant, after the end. */
export function isIntervalCard(events: MatchEvent[], event: MatchEvent) {
  return (
    isCard(event) &&
    events
      .slice(0, events.indexOf(event))
      .some(each => each.type === 'periodEnd' && isSameMoment(each, event))
  );
}

export const peopleIn = ({ playerId, secondPlayerId }: Happening) =>
  [playerId, secondPlayerId].filter(id => id !== undefined);

/** Equal for events that name the same opponent: by number, or failing that by name. */
export const opponentKey = ({ oppNumber, oppName }: NamedOpponent) =>
  oppNumber === undefined
    ? oppName && `their name ${foldText(oppName)}`
    : `their number ${oppNumber}`;

/** Whom a card is shown to, on either side. Undefined for an opponent who was not named. */
export const offenderIn = (card: Happening) =>
  card.playerId ?? opponentKey(card);

/** By period, then clock; the sort is stable, so order of entry settles ties. */
export const inMatchOrder = (events: MatchEvent[]) =>
  [...events].sort(compareMoments);

/** Clears the fields that the event's type and players leave no meaning to. */
export const tidyEvent = (event: MatchEvent): MatchEvent => ({
  ...event,
  countsAsFoul: kindOf(event).foul === 'ifCounted' && event.countsAsFoul,
  slot: fillsEmptySlot(event) ? event.slot : undefined,
  ownGoal:
    (event.type === 'goal' && !event.playerId && event.ownGoal) || undefined,
  oppNumber: namesOpponent(event) ? event.oppNumber : undefined,
  oppName: namesOpponent(event) ? event.oppName : undefined,
  onBench:
    (isCard(event) && namesOpponent(event) && event.onBench) || undefined,
  flying: (isChange(event) && event.flying) || undefined,
});

/** The events of one action. Several share a group id. */
export function createEvents(
  matchId: string,
  at: Moment,
  happenings: Happening[],
  context: Context,
): MatchEvent[] {
  const groupId = happenings.length > 1 ? context.newId() : undefined;
  return happenings.map(happening =>
    tidyEvent({
      ...happening,
      id: context.newId(),
      matchId,
      period: at.period,
      clockMs: at.clockMs,
      countsAsFoul: Boolean(happening.countsAsFoul),
      createdAt: new Date(context.now).toISOString(),
      groupId,
    }),
  );
}

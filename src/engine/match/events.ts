import type { MatchEvent } from '../../domain/match';
import type { Context } from '../outcome';
import { isSameMoment, type Moment } from './time';

/** What happened, without when. */
export type Happening = Pick<
  MatchEvent,
  'type' | 'playerId' | 'secondPlayerId' | 'slot' | 'ownGoal'
> & { countsAsFoul?: boolean };

type Typed = Pick<MatchEvent, 'type'>;

export const isCard = ({ type }: Typed) => type === 'yellow' || type === 'red';
export const isGoal = ({ type }: Typed) =>
  type === 'goal' || type === 'oppGoal';
export const isChange = ({ type }: Typed) => type === 'sub' || type === 'swap';
export const isTimeout = ({ type }: Typed) =>
  type === 'timeout' || type === 'oppTimeout';
export const isPeriodMarker = ({ type }: Typed) =>
  type === 'periodStart' || type === 'periodEnd';

export const addsFoul = (event: MatchEvent) =>
  event.type === 'foul' ||
  event.type === 'oppFoul' ||
  (isCard(event) && event.countsAsFoul);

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

export type Side = 'for' | 'against';

export const sideOf = ({ type }: Typed): Side =>
  type === 'oppGoal' || type === 'oppFoul' || type === 'oppTimeout'
    ? 'against'
    : 'for';

export const peopleIn = ({ playerId, secondPlayerId }: Happening) =>
  [playerId, secondPlayerId].filter(id => id !== undefined);

/** By period, then clock; the sort is stable, so order of entry settles ties. */
export const inMatchOrder = (events: MatchEvent[]) =>
  [...events].sort((a, b) => a.period - b.period || a.clockMs - b.clockMs);

/** Clears the fields that the event's type and players leave no meaning to. */
export const tidyEvent = (event: MatchEvent): MatchEvent => ({
  ...event,
  countsAsFoul: isCard(event) && event.countsAsFoul,
  slot: fillsEmptySlot(event) ? event.slot : undefined,
  ownGoal:
    (event.type === 'goal' && !event.playerId && event.ownGoal) || undefined,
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

import type { MatchEvent } from '../../domain/match';
import type { Context } from '../outcome';
import type { Moment } from './time';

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

/** The events of one action. Several share a group id. */
export function createEvents(
  matchId: string,
  at: Moment,
  happenings: Happening[],
  context: Context,
): MatchEvent[] {
  const groupId = happenings.length > 1 ? context.newId() : undefined;
  return happenings.map(happening => ({
    ...happening,
    id: context.newId(),
    matchId,
    period: at.period,
    clockMs: at.clockMs,
    countsAsFoul: isCard(happening) && Boolean(happening.countsAsFoul),
    createdAt: new Date(context.now).toISOString(),
    groupId,
  }));
}

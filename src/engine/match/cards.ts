import type { MatchEvent, MatchRecord } from '../../domain/match';
import type { Context } from '../outcome';
import { inMatchOrder } from './events';
import { replay } from './replay';

const isAutomaticRedIn = (record: MatchRecord) => (event: MatchEvent) =>
  event.type === 'red' &&
  replay(record).entries.some(
    entry => entry.secondYellow && entry.event.id === event.id,
  );

/**
 * Works out the reds that follow from second yellows afresh, for a changed
 * list of `before`'s events. It is one offence, so the red is never a foul.
 */
export function withAutomaticReds(
  before: MatchRecord,
  events: MatchEvent[],
  { newId }: Context,
): MatchEvent[] {
  const oldReds = events.filter(isAutomaticRedIn(before));
  const yellows = inMatchOrder(events.filter(({ type }) => type === 'yellow'));
  const isSecondYellow = (event: MatchEvent) =>
    event.type === 'yellow' &&
    yellows.filter(({ playerId }) => playerId === event.playerId)[1] === event;

  return events.flatMap(event => {
    if (!isSecondYellow(event)) {
      return oldReds.includes(event) ? [] : [event];
    }
    const { period, clockMs, playerId } = event;
    const yellow = event.groupId ? event : { ...event, groupId: newId() };
    const unchangedRed = oldReds.find(
      red =>
        red.groupId === yellow.groupId &&
        red.playerId === playerId &&
        red.period === period &&
        red.clockMs === clockMs,
    );
    return [
      yellow,
      unchangedRed ?? {
        ...yellow,
        id: newId(),
        type: 'red',
        countsAsFoul: false,
      },
    ];
  });
}

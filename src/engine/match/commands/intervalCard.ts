import findLast from 'lodash/findLast';
import type { MatchEvent, MatchRecord } from '../../../domain/match';
import type { Context } from '../../outcome';
import { createEvents, peopleIn, type Happening } from '../events';
import { changesBetween, exchange, onCourt, slotOf } from '../lineup';
import { figuresOf, replay } from '../replay';

/**
 * A card at the interval comes before the changes planned there. If it sends
 * off someone whom they name, they are planned again without that player.
 */
export function eventsMakingWayFor(
  { type, playerId: barredId = '' }: Happening,
  record: MatchRecord,
  context: Context,
): MatchEvent[] {
  const played = replay(record);
  const at = { period: record.match.currentPeriod + 1, clockMs: 0 };
  const planned = played.entries.filter(
    each => each.event.period === at.period,
  );
  const sendsOff = type === 'red' || figuresOf(played, barredId).yellows > 0;
  const isNamed = planned.some(each => peopleIn(each.event).includes(barredId));
  const finishers = planned[0]?.lineup;
  if (!finishers || !sendsOff || !isNamed) {
    return record.events;
  }
  // A red for someone who was only due on is a red on the bench: the one due off stays.
  const relievedId = findLast(
    planned,
    ({ event }) => event.type === 'sub' && event.secondPlayerId === barredId,
  )?.event.playerId;
  const stayerId =
    relievedId && !slotOf(finishers, barredId)
      ? [relievedId, ...onCourt(finishers)].find(
          id => !slotOf(played.lineup, id),
        )
      : undefined;
  const barred = { personId: barredId };
  const changes = changesBetween(
    exchange(finishers, barred, {}),
    exchange(played.lineup, barred, { personId: stayerId }),
  );
  return [
    ...record.events.filter(({ period }) => period < at.period),
    ...createEvents(record.match.id, at, changes, context),
  ];
}

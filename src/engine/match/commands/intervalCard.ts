import type { MatchEvent, MatchRecord } from '../../../domain/match';
import type { Context } from '../../outcome';
import { createEvents, peopleIn, type Happening } from '../events';
import {
  changesBetween,
  exchange,
  replacementsBetween,
  slotOf,
  type Lineup,
} from '../lineup';
import { figuresOf, replay } from '../replay';

/** Whoever finished the period leaves the team short, so the one due on for them waits. */
function withoutFinisher(barredId: string, finishers: Lineup, planned: Lineup) {
  const relief = replacementsBetween(finishers, planned).find(
    ({ offId }) => offId === barredId,
  );
  return exchange(planned, { personId: relief ? relief.onId : barredId }, {});
}

/** A red for someone who was only due on is a red on the bench: the one due off stays. */
function withoutSubstitute(
  barredId: string,
  finishers: Lineup,
  planned: Lineup,
) {
  const relief = replacementsBetween(finishers, planned).find(
    ({ onId }) => onId === barredId,
  );
  return exchange(planned, { personId: barredId }, { personId: relief?.offId });
}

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
  const without = slotOf(finishers, barredId)
    ? withoutFinisher
    : withoutSubstitute;
  const changes = changesBetween(
    exchange(finishers, { personId: barredId }, {}),
    without(barredId, finishers, played.lineup),
  );
  return [
    ...record.events.filter(({ period }) => period < at.period),
    ...createEvents(record.match.id, at, changes, context),
  ];
}

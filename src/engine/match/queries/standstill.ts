import dropWhile from 'lodash/dropWhile';
import findLast from 'lodash/findLast';
import { isPeriodMarker } from '../../../domain/eventKinds';
import type { MatchRecord } from '../../../domain/match';
import { instantMs } from '../../../domain/time';

/** What was entered while the clock last stood still, and the longest that it can have stood. */
export function standstillOf({ match, events }: MatchRecord, now: number) {
  const { currentPeriod, clockMs, clockStartedAt } = match;
  // Changes made at the interval come before the period's start.
  const inPlay = dropWhile(
    events.filter(({ period }) => period === currentPeriod),
    ({ type }) => type !== 'periodStart',
  );
  const restartedAt = clockStartedAt ? instantMs(clockStartedAt) : Infinity;
  const before = findLast(
    inPlay,
    event => event.clockMs < clockMs || isPeriodMarker(event),
  );
  return {
    entries: inPlay.filter(
      event =>
        event.clockMs === clockMs &&
        !isPeriodMarker(event) &&
        instantMs(event.createdAt) < restartedAt,
    ),
    stoodMs: before
      ? Math.min(now, restartedAt) -
        instantMs(before.createdAt) -
        (clockMs - before.clockMs)
      : 0,
  };
}

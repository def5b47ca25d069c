import clamp from 'lodash/clamp';
import memoize from 'lodash/memoize';
import type { MatchRecord } from '../../../domain/match';
import { currentPeriodOf } from '../../../domain/periods';
import { instantMs, type Moment } from '../../../domain/time';
import { latestPeriod, replay } from '../replay';

export type Phase = 'setup' | 'playing' | 'interval' | 'shootout' | 'finished';

export function phaseOf(record: MatchRecord): Phase {
  if (record.match.status !== 'live') {
    return record.match.status;
  }
  if (latestPeriod(replay(record)).toMs === undefined) {
    return 'playing';
  }
  return record.match.shootout ? 'shootout' : 'interval';
}

/** Every time on screen asks for this at every tick. */
const startedAtMs = memoize(instantMs);

/** The clock by the device's time alone, which can jump either way. */
export const unclampedClock = ({ match }: MatchRecord, now: number) =>
  match.clockRunning && match.clockStartedAt
    ? match.clockMs + now - startedAtMs(match.clockStartedAt)
    : match.clockMs;

/** Time elapsed in the current period. */
export function readClock(record: MatchRecord, now: number) {
  const { fromMs, toMs, lastEventMs } = latestPeriod(replay(record));
  if (toMs !== undefined) {
    return toMs - fromMs;
  }
  return clamp(
    Math.max(unclampedClock(record, now), record.match.clockMs, lastEventMs),
    currentPeriodOf(record.match).lengthMs,
  );
}

/** Time played since kick-off, over all periods. `now` matters only while the clock runs. */
export const timePlayedMs = (record: MatchRecord, now = 0) =>
  latestPeriod(replay(record)).fromMs + readClock(record, now);

export const momentAt = (record: MatchRecord, now: number): Moment => ({
  period: record.match.currentPeriod,
  clockMs: readClock(record, now),
});

/** When an entry happened: at its first tap, while that period is still being played. */
export const momentOfEntry = (
  record: MatchRecord,
  firstTap: Moment | undefined,
  now: number,
) =>
  firstTap?.period === record.match.currentPeriod &&
  phaseOf(record) === 'playing'
    ? firstTap
    : momentAt(record, now);

export const isTimeUp = (record: MatchRecord, now: number) =>
  readClock(record, now) >= currentPeriodOf(record.match).lengthMs;

/** Whether the current period's clock has been started, or set. */
export const hasClockRun = (record: MatchRecord) =>
  record.match.clockRunning || readClock(record, 0) > 0;

import type { MatchRecord } from '../../../domain/match';
import type { Moment } from '../../../domain/time';
import { refuse } from '../../outcome';
import { readClock } from '../queries/reading';
import { replay } from '../replay';

/** How much of a period has been played, if it has started. */
function playedInPeriodMs(record: MatchRecord, period: number, now: number) {
  const span = replay(record).periods[period - 1];
  if (!span) {
    return undefined;
  }
  return span.toMs === undefined
    ? readClock(record, now)
    : span.toMs - span.fromMs;
}

export function refusalIfUnplayed(
  record: MatchRecord,
  { period, clockMs }: Moment,
  now: number,
) {
  const format = record.match;
  const playedMs = playedInPeriodMs(record, period, now);
  if (playedMs === undefined) {
    return refuse({ code: 'periodNotStarted', format, period });
  }
  return clockMs < 0 || clockMs > playedMs
    ? refuse({ code: 'timeNotPlayed', format, period, clockMs, playedMs })
    : undefined;
}

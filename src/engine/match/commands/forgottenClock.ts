import clamp from 'lodash/clamp';
import type { MatchEvent, MatchRecord } from '../../../domain/match';
import { instantMs, SECOND } from '../../../domain/time';
import { readClock } from '../queries/reading';
import { standstillOf } from '../queries/standstill';

/** A smaller step only brings the clock into line with the hall's. */
const SHORTEST_CATCH_UP_MS = 30 * SECOND;

/**
 * The events, once a clock that stood still during play is moved on to `toMs`. What was entered
 * two minutes ago cannot lie more than two minutes back, so the entries made meanwhile move up.
 */
export function withEntriesCaughtUp(
  record: MatchRecord,
  toMs: number,
  now: number,
) {
  const { entries, stoodMs } = standstillOf(record, now);
  const gainedMs = toMs - readClock(record, now);
  // Without the time to have played it, the coach is copying a match from paper.
  if (gainedMs < SHORTEST_CATCH_UP_MS || stoodMs < gainedMs / 2) {
    return record.events;
  }
  const moved = new Map<MatchEvent, MatchEvent>();
  let { clockMs } = record.match;
  for (const event of entries) {
    clockMs = clamp(toMs - (now - instantMs(event.createdAt)), clockMs, toMs);
    if (clockMs > event.clockMs) {
      moved.set(event, { ...event, clockMs });
    }
  }
  return moved.size > 0
    ? record.events.map(event => moved.get(event) ?? event)
    : record.events;
}

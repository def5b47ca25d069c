import { LIMITS } from '../../domain/limits';
import type { MatchEvent, MatchRecord } from '../../domain/match';
import { refuse, type Context, type Outcome } from '../outcome';
import { withAutomaticReds } from './cards';
import { commit } from './command';
import { isPeriodMarker } from './events';
import { withRefillsMended } from './refills';
import { replay } from './replay';

export const NO_TIMEOUTS_LEFT = 'No timeouts left this period';

function addsTimeoutOverLimit(before: MatchRecord, after: MatchRecord) {
  const allowed = after.match.settingsSnapshot.timeouts;
  const earlier = replay(before).periods;
  return replay(after).periods.some(({ timeouts }, index) =>
    (['for', 'against'] as const).some(
      side =>
        timeouts[side] > Math.max(allowed, earlier[index]?.timeouts[side] ?? 0),
    ),
  );
}

/** Room is kept for every period marker, so that a full match can still be ended. */
const isOverfull = ({ events, match }: MatchRecord) =>
  events.filter(event => !isPeriodMarker(event)).length >
  LIMITS.events - 2 * match.settingsSnapshot.periods;

/** Commits a changed event list, with all that follows from the change. */
export function reviseEvents(
  before: MatchRecord,
  events: MatchEvent[],
  label: string,
  context: Context,
): Outcome<MatchRecord> {
  const after = withRefillsMended(before, {
    ...before,
    events: withAutomaticReds(before, events, context),
  });
  if (addsTimeoutOverLimit(before, after)) {
    return refuse(NO_TIMEOUTS_LEFT);
  }
  if (after.events.length > before.events.length && isOverfull(after)) {
    return refuse('A match holds at most 2,000 events.');
  }
  return commit(before, { events: after.events }, label);
}

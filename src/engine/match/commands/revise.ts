import type { Action } from '../../../domain/actions';
import { isPeriodMarker, SIDES } from '../../../domain/eventKinds';
import { LIMITS } from '../../../domain/limits';
import type { MatchEvent, MatchRecord } from '../../../domain/match';
import { periodOf, periodsOf } from '../../../domain/periods';
import { refuse, type Context, type Outcome } from '../../outcome';
import { replay } from '../replay';
import { withAutomaticReds } from './automaticReds';
import { commit } from './command';
import { withChangesFollowingReds } from './followingReds';

export const NO_TIMEOUTS_LEFT = refuse({ code: 'noTimeoutsLeft' });
export const TOO_MANY_EVENTS = refuse({
  code: 'tooManyEvents',
  limit: LIMITS.events,
});

function addsTimeoutOverLimit(before: MatchRecord, after: MatchRecord) {
  const earlier = replay(before).periods;
  return replay(after).periods.some(({ period, timeouts }, index) => {
    const allowed = periodOf(after.match, period).timeouts;
    return SIDES.some(
      side =>
        timeouts[side] > Math.max(allowed, earlier[index]?.timeouts[side] ?? 0),
    );
  });
}

/** Room is kept for every period marker, so that a full match can still be ended. */
export const isOverfull = ({ events, match }: MatchRecord) =>
  events.filter(event => !isPeriodMarker(event)).length >
  LIMITS.events - 2 * periodsOf(match).length;

/** Commits a changed event list, with all that follows from the change. */
export function reviseEvents(
  before: MatchRecord,
  events: MatchEvent[],
  action: Action,
  context: Context,
  players = before.players,
): Outcome<MatchRecord> {
  const after = withChangesFollowingReds(before, {
    ...before,
    players,
    events: withAutomaticReds(before, events, context),
  });
  if (addsTimeoutOverLimit(before, after)) {
    return NO_TIMEOUTS_LEFT;
  }
  if (after.events.length > before.events.length && isOverfull(after)) {
    return TOO_MANY_EVENTS;
  }
  return commit(before, { events: after.events, players }, action);
}

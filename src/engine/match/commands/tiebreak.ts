import compact from 'lodash/compact';
import type { MatchRecord } from '../../../domain/match';
import { startedExtraTime } from '../../../domain/periods';
import { DEFAULT_EXTRA_TIME } from '../../../domain/settings';
import { NO_KICKS_YET } from '../../../domain/shootout';
import { refuse } from '../../outcome';
import { phaseOf } from '../queries/reading';
import { commit, type Command } from './command';
import { resumePlay, stopPlay } from './periods';
import { isOverfull, TOO_MANY_EVENTS } from './revise';

export type Tiebreak = 'extraTime' | 'penalties';

/** What can settle the match from here, at any score, since a tie may have two legs. */
export function tiebreaksOf({ match }: MatchRecord): Tiebreak[] {
  const { status, currentPeriod, settingsSnapshot, extraTime, shootout } =
    match;
  if (status === 'setup' || match.untimed) {
    return [];
  }
  const isAtEnd = currentPeriod >= settingsSnapshot.periods && !shootout;
  return compact([
    isAtEnd && !extraTime && 'extraTime',
    (isAtEnd || status === 'finished') && 'penalties',
  ]);
}

/** Ends the period at this clock time if it is still being played, and reopens a finished match. */
export const goOnTo =
  (tiebreak: Tiebreak, atMs: number): Command =>
  (record, context) => {
    if (!tiebreaksOf(record).includes(tiebreak)) {
      return refuse({ code: 'noTiebreak' });
    }
    const { match } = record;
    const next = {
      extraTime: { extraTime: DEFAULT_EXTRA_TIME },
      penalties: {
        extraTime: startedExtraTime(match),
        shootout: match.shootout ?? NO_KICKS_YET,
      },
    }[tiebreak];
    if (isOverfull({ ...record, match: { ...match, ...next } })) {
      return TOO_MANY_EVENTS;
    }
    const action = { code: tiebreak };
    return stopPlay(atMs, action, { ...next, status: 'live' })(record, context);
  };

/** There was no shoot-out after all. A live match goes back to where play stopped. */
export const removePenalties: Command = (record, context) => {
  if (!record.match.shootout) {
    return refuse({ code: 'noShootout' });
  }
  const action = { code: 'deletion' } as const;
  const without = { shootout: undefined };
  return phaseOf(record) === 'shootout'
    ? resumePlay(action, without)(record, context)
    : commit(record, { match: { ...record.match, ...without } }, action);
};

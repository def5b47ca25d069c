import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import { sideOf } from '../../../domain/eventKinds';
import type { MatchRecord } from '../../../domain/match';
import { matchMinute, periodOf, periodsOf } from '../../../domain/periods';
import { MINUTE } from '../../../domain/time';
import { replay } from '../replay';
import { blankTally } from '../replay/state';
import { goalsOf } from './actions';

export const BAND_MINUTES = 5;

/**
 * The goals each way in every five minutes of normal time, and in extra time as a whole.
 * One that was entered before its period's clock had started is in neither.
 */
export function goalTimesOf(record: MatchRecord) {
  const { match } = record;
  const normalMs = sumBy(periodsOf(match), ({ isExtra, lengthMs }) =>
    isExtra || match.untimed ? 0 : lengthMs,
  );
  const bands = times(Math.ceil(normalMs / MINUTE / BAND_MINUTES), blankTally);
  const isExtra = ({ period }: { period: number }) =>
    periodOf(match, period).isExtra;
  const extraTime = replay(record).periods.some(isExtra)
    ? blankTally()
    : undefined;
  for (const { event } of goalsOf(record)) {
    const band = Math.ceil(matchMinute(event, match) / BAND_MINUTES) - 1;
    const goals = isExtra(event) ? extraTime : bands[band];
    if (goals && event.clockMs > 0) {
      goals[sideOf(event)] += 1;
    }
  }
  return { bands, extraTime };
}

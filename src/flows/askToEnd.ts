import { t } from '@lingui/core/macro';
import { ask } from '../design-system';
import { currentPeriodOf, isLastPeriod } from '../domain/periods';
import { wholeSecondsMs } from '../domain/time';
import { endMatch, endPeriod } from '../engine/match/commands/periods';
import { isTimeUp, phaseOf, readClock } from '../engine/match/queries/reading';
import { storedScore } from '../engine/match/queries/result';
import { formatElapsed, formatScore } from '../presenters/figures';
import { periodName } from '../presenters/periods';
import { matchRecord, runOnMatch } from '../store/matches';
import { acceptedOrTold } from './acceptedOrTold';

/** Asks, then ends the period or the match. Ending early offers the time played or the full length. */
export async function askToEnd(matchId: string, what: 'period' | 'match') {
  const record = matchRecord(matchId);
  if (!record) {
    return;
  }
  const { match } = record;
  const now = Date.now();
  const endsMatch = what === 'match' || isLastPeriod(match);
  const isEarly = phaseOf(record) === 'playing' && !isTimeUp(record, now);
  const period = periodName(match.currentPeriod, match);
  // The second on the button is the one that counts, however long the question stands.
  const shownMs = wholeSecondsMs(readClock(record, now));
  const fullMs = currentPeriodOf(match).lengthMs;
  const label = endsMatch ? t`End match` : t`End period`;
  const answer = await ask({
    title: endsMatch ? t`End the match?` : t`End the period?`,
    ...(isEarly
      ? {
          message: t`${period}: there is time left on the clock. The players’ minutes follow your choice.`,
          confirm: t`End at ${formatElapsed(shownMs)}`,
          alternative: t`Count the full ${formatElapsed(fullMs)}`,
        }
      : {
          message: t`${period} is over, at ${formatScore(storedScore(match))}.`,
          confirm: label,
          cancel: t`Not yet`,
        }),
  });
  if (answer) {
    const end = (endsMatch ? endMatch : endPeriod)(
      answer === 'confirm' ? shownMs : fullMs,
    );
    acceptedOrTold(runOnMatch(matchId, end));
  }
}

import { ask } from '../design-system';
import { endMatch, endPeriod, isLastPeriod } from '../engine/match/periods';
import { isTimeUp, phaseOf, readClock } from '../engine/match/reading';
import {
  formatElapsed,
  periodLengthMs,
  periodName,
  wholeSecondsMs,
} from '../engine/match/time';
import { matchRecord, runOnMatch } from '../store/matches';
import { explainRefusal } from './explainRefusal';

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
  const period = periodName(match.currentPeriod, match.settingsSnapshot);
  // The second on the button is the one that counts, however long the question stands.
  const shownMs = wholeSecondsMs(readClock(record, now));
  const fullMs = periodLengthMs(match.settingsSnapshot);
  const label = endsMatch ? 'End match' : 'End period';
  const answer = await ask({
    title: endsMatch ? 'End the match?' : 'End the period?',
    ...(isEarly
      ? {
          message: `${period}: there is time left on the clock. The players’ minutes follow your choice.`,
          confirm: `End at ${formatElapsed(shownMs)}`,
          alternative: `Count the full ${formatElapsed(fullMs)}`,
        }
      : {
          message: `${period} is over, at ${match.scoreFor}–${match.scoreAgainst}.`,
          confirm: label,
          cancel: 'Not yet',
        }),
  });
  if (answer) {
    const end = (endsMatch ? endMatch : endPeriod)(
      answer === 'confirm' ? shownMs : fullMs,
    );
    explainRefusal(runOnMatch(matchId, end));
  }
}

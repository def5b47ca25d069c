import { t } from '@lingui/core/macro';
import { ask } from '../design-system';
import type { MatchRecord } from '../domain/match';
import { currentPeriodOf, isLastPeriod } from '../domain/periods';
import { wholeSecondsMs } from '../domain/time';
import { endMatch, endPeriod } from '../engine/match/commands/periods';
import {
  hasClockRun,
  isTimeUp,
  phaseOf,
  readClock,
} from '../engine/match/queries/reading';
import { storedScore } from '../engine/match/queries/result';
import { formatElapsed, formatScore } from '../presenters/figures';
import { periodName } from '../presenters/periods';
import { deviceTime, matchRecord, runOnMatch } from '../store/matches';
import { acceptedOrTold } from './acceptedOrTold';

/** A button, and the length that it gives the period. */
type Choice = { label: string; lengthMs: number };

type Ending = {
  message: string;
  confirm: Choice;
  alternative?: Choice;
  cancel?: string;
};

export const endLabel = (endsMatch: boolean) =>
  endsMatch ? t`End match` : t`End period`;

function endingOf(
  record: MatchRecord,
  endsMatch: boolean,
  now: number,
): Ending {
  const { match } = record;
  const period = periodName(match.currentPeriod, match);
  // The second on the button is the one that counts, however long the question stands.
  const playedMs = wholeSecondsMs(readClock(record, now));
  const { lengthMs } = currentPeriodOf(match);
  if (phaseOf(record) !== 'playing' || isTimeUp(record, now)) {
    return {
      message: t`${period} is over, at ${formatScore(storedScore(match))}.`,
      confirm: { label: endLabel(endsMatch), lengthMs: playedMs },
      cancel: t`Not yet`,
    };
  }
  const full = {
    label: t`Count the full ${formatElapsed(lengthMs)}`,
    lengthMs,
  };
  const played = {
    label: t`Count ${formatElapsed(playedMs)} played`,
    lengthMs: playedMs,
  };
  return hasClockRun(record)
    ? {
        message: t`${period}: there is time left on the clock. The players’ minutes follow your choice.`,
        confirm: played,
        alternative: full,
      }
    : {
        message: t`${period}: the clock was never started. The players’ minutes follow your choice.`,
        confirm: full,
        alternative: { ...played, label: t`Count no time` },
      };
}

const askingMatchIds = new Set<string>();

export const isAskingToEnd = (matchId: string) => askingMatchIds.has(matchId);

/** Asks, then ends the period or the match. Ending early offers the time played or the full length. */
export async function askToEnd(matchId: string, what: 'period' | 'match') {
  const now = deviceTime();
  const record = matchRecord(matchId);
  if (!record || isAskingToEnd(matchId)) {
    return;
  }
  const endsMatch = what === 'match' || isLastPeriod(record.match);
  const { confirm, alternative, ...words } = endingOf(record, endsMatch, now);
  askingMatchIds.add(matchId);
  const answer = await ask({
    ...words,
    title: endsMatch ? t`End the match?` : t`End the period?`,
    confirm: confirm.label,
    alternative: alternative?.label,
  });
  askingMatchIds.delete(matchId);
  const choice = answer && (answer === 'confirm' ? confirm : alternative);
  if (choice) {
    const end = endsMatch ? endMatch : endPeriod;
    acceptedOrTold(runOnMatch(matchId, end(choice.lengthMs)));
  }
}

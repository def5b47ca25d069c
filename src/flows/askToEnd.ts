import { t } from '@lingui/core/macro';
import { ask } from '../design-system';
import type { Question } from '../design-system/overlays/confirmation';
import type { MatchRecord } from '../domain/match';
import {
  currentPeriodOf,
  isLastPeriod,
  startedExtraTime,
} from '../domain/periods';
import { wholeSecondsMs } from '../domain/time';
import { endMatch, endPeriod } from '../engine/match/commands/periods';
import {
  goOnTo,
  tiebreaksOf,
  type Tiebreak,
} from '../engine/match/commands/tiebreak';
import {
  hasClockRun,
  isTimeUp,
  phaseOf,
  readClock,
} from '../engine/match/queries/reading';
import { resultOf, storedScore } from '../engine/match/queries/result';
import { formatElapsed, formatScore } from '../presenters/figures';
import { shootoutEnding, tiebreakName } from '../presenters/penalties';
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
      message: match.shootout
        ? shootoutEnding(match)
        : t`${period} is over, at ${formatScore(storedScore(match))}.`,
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

/** The length that the coach gives the period. Undefined if they back out. */
async function askForLength(
  { confirm, alternative, ...words }: Ending,
  question: Pick<Question, 'title' | 'instead' | 'prefersInstead'>,
) {
  const answer = await ask({
    ...words,
    ...question,
    confirm: confirm.label,
    alternative: alternative?.label,
  });
  return answer && (answer === 'confirm' ? confirm : alternative)?.lengthMs;
}

/** Goes on to extra time or penalties. It asks only if the clock stands part-way through the period. */
export async function askToGoOn(matchId: string, tiebreak: Tiebreak) {
  const now = deviceTime();
  const record = matchRecord(matchId);
  if (!record) {
    return false;
  }
  const ending = endingOf(record, false, now);
  const title = {
    extraTime: t`Go to extra time?`,
    penalties: t`Go to penalties?`,
  }[tiebreak];
  const lengthMs =
    ending.alternative && hasClockRun(record)
      ? await askForLength(ending, { title })
      : ending.confirm.lengthMs;
  return (
    lengthMs !== undefined &&
    acceptedOrTold(runOnMatch(matchId, goOnTo(tiebreak, lengthMs)))
  );
}

/**
 * Asks, then ends the period or the match. Ending early offers the time played or the
 * full length, and a level match is offered what could settle it.
 */
export async function askToEnd(matchId: string, what: 'period' | 'match') {
  const now = deviceTime();
  const record = matchRecord(matchId);
  if (!record || isAskingToEnd(matchId)) {
    return;
  }
  const endsMatch = what === 'match' || isLastPeriod(record.match);
  const endsLevel = endsMatch && resultOf(storedScore(record.match)) === 'draw';
  askingMatchIds.add(matchId);
  const lengthMs = await askForLength(endingOf(record, endsMatch, now), {
    title: endsMatch ? t`End the match?` : t`End the period?`,
    // Nobody plays extra time to settle for a draw.
    prefersInstead:
      endsLevel &&
      Boolean(startedExtraTime(record.match)) &&
      !record.match.shootout,
    instead: (endsLevel ? tiebreaksOf(record) : []).map(tiebreak => ({
      label: tiebreakName(tiebreak),
      onPress: () => askToGoOn(matchId, tiebreak),
    })),
  });
  askingMatchIds.delete(matchId);
  if (lengthMs !== undefined) {
    const end = endsMatch ? endMatch : endPeriod;
    acceptedOrTold(runOnMatch(matchId, end(lengthMs)));
  }
}

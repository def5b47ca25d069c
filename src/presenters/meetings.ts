import { plural, t } from '@lingui/core/macro';
import type { Match } from '../domain/match';
import {
  resultOf,
  storedScore,
  type Result,
} from '../engine/match/queries/result';
import type { TeamTotals } from '../engine/stats/totals';
import { dotted, spokenList } from '../i18n/phrases';
import { formatScore } from './figures';
import { resultName } from './names';
import { penaltiesLine } from './penalties';

/** "3 wins · 1 draw · 2 losses", less whatever has not happened. */
export const recordInWords = ({ wins, draws, losses }: TeamTotals) =>
  dotted(
    wins > 0 && plural(wins, { one: '# win', other: '# wins' }),
    draws > 0 && plural(draws, { one: '# draw', other: '# draws' }),
    losses > 0 && plural(losses, { one: '# loss', other: '# losses' }),
  );

/** What an opponent's row says of them. */
export function recordAgainstLine(totals?: TeamTotals) {
  if (!totals) {
    return t`Not played yet`;
  }
  const goals = formatScore({
    for: totals.goalsFor,
    against: totals.goalsAgainst,
  });
  return dotted(recordInWords(totals), t`Goals ${goals}`);
}

export const meetingsLine = ({ results }: TeamTotals) =>
  plural(results.length, {
    0: 'Not played yet',
    one: 'Your record in # match',
    other: 'Your record in # matches',
  });

/** How a match stands, as a screen reader says it: "Win 4–2". */
export function standingInWords(match: Match) {
  const score = formatScore(storedScore(match));
  const standing = {
    setup: t`Draft`,
    live: t`Live ${score}`,
    finished: `${resultName(resultOf(storedScore(match)))} ${score}`,
  }[match.status];
  return spokenList(standing, penaltiesLine(match));
}

export function formInWords(form: Result[]) {
  const spoken = spokenList(...form.map(result => resultName(result)));
  return t`Recent form, latest last: ${spoken}`;
}

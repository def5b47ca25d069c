import { plural, t } from '@lingui/core/macro';
import orderBy from 'lodash/orderBy';
import type { MatchRecord } from '../domain/match';
import type { People, Person } from '../engine/match/queries/people';
import { playerLines, teamLine } from '../engine/match/queries/playerLines';

export type CreditRow = { title: string; person?: Person; count: number };

/** Who scored and who assisted in a match without times, most first. */
export function creditRows(record: MatchRecord, people: People) {
  const { ownGoals, unknownGoals } = teamLine(record);
  const rowsOf = (key: 'goals' | 'assists', ...more: CreditRow[]) =>
    [
      ...orderBy(playerLines(record, people), key, 'desc').map(
        (line): CreditRow => ({
          title: line.person.name,
          person: line.person,
          count: line[key],
        }),
      ),
      ...more,
    ].filter(({ count }) => count > 0);
  return {
    goals: rowsOf(
      'goals',
      { title: t`Own goal`, count: ownGoals },
      { title: t`Unknown scorer`, count: unknownGoals },
    ),
    assists: rowsOf('assists'),
  };
}

export const untimedNote = () =>
  t`Entered as a result. Nobody timed this match, so it has no minutes.`;

/** Says how many matches the figures that need a clock come from, unless it is all of them. */
export function coverageNote(timed: number, matches: number) {
  if (timed === matches) {
    return undefined;
  }
  return plural(matches, {
    one: `Minutes, plus-minus, goalkeeping and fouls cover ${timed} of # match: a result that was only entered has none.`,
    other: `Minutes, plus-minus, goalkeeping and fouls cover ${timed} of # matches: a result that was only entered has none.`,
  });
}

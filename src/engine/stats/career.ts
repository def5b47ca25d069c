import type { MatchDigest } from '../../domain/digest';
import type { Match } from '../../domain/match';
import type { Player } from '../../domain/team';
import { matching, type MatchFilter } from '../history/filter';
import { allTimeOf } from './allTime';
import { addLine, blankTotals, type SquadLine } from './totals';

export type Appearance = { match: Match; line: SquadLine };

/** A card on the bench makes no match, but has to be found somewhere. */
const lineOf = (playerId: string, { squad }: MatchDigest) =>
  squad.find(
    line =>
      line.playerId === playerId &&
      (line.appeared || line.yellows + line.reds > 0),
  );

function mostlyKeptGoal(appearances: Appearance[]) {
  const timed = appearances.filter(({ match }) => !match.untimed);
  const inGoal = timed.filter(
    ({ line: { conceded, startSlot = 'GK' } }) =>
      conceded !== undefined && startSlot === 'GK',
  );
  return inGoal.length * 2 > timed.length;
}

/** A squad or former player and all their finished matches, newest first. Undefined for anyone else. */
export function careerOf(
  history: MatchDigest[],
  squad: Player[],
  { teamId, playerId }: { teamId: string; playerId: string },
) {
  const { played, roster } = allTimeOf(history, teamId, squad);
  const member = roster.get(playerId);
  const appearances = played
    .map(digest => ({ match: digest.match, line: lineOf(playerId, digest) }))
    .filter((each): each is Appearance => each.line !== undefined);
  const position = squad.find(({ id }) => id === playerId)?.position;
  const keepsGoal = position ? position === 'GK' : mostlyKeptGoal(appearances);
  return member && { member, appearances, keepsGoal };
}

export type Career = NonNullable<ReturnType<typeof careerOf>>;

/** The part of a career that passes a filter. */
export function appearancesIn(career: Career, filter: MatchFilter) {
  const appearances = matching(career.appearances, filter);
  const totals = appearances.reduce(
    (sum, { line, match }) => addLine(sum, line, match),
    blankTotals(),
  );
  return { appearances, totals };
}

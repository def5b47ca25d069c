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

/** A squad or former player and all their finished matches, newest first. Undefined for anyone else. */
export function careerOf(
  history: MatchDigest[],
  squad: Player[],
  { teamId, playerId }: { teamId: string; playerId: string },
) {
  const { played, roster } = allTimeOf(history, teamId, squad);
  const member = roster.get(playerId);
  const digests = played.filter(digest => lineOf(playerId, digest));
  const keepsGoal =
    squad.find(({ id }) => id === playerId)?.position === 'GK' ||
    digests.some(digest => lineOf(playerId, digest)?.startSlot === 'GK');
  return member && { member, digests, keepsGoal };
}

export type Career = NonNullable<ReturnType<typeof careerOf>>;

/** The part of a career that passes a filter. */
export function appearancesIn(
  { member, digests }: Career,
  filter: MatchFilter,
) {
  const appearances = matching(digests, filter).map((digest): Appearance => ({
    match: digest.match,
    line: lineOf(member.playerId, digest)!,
  }));
  const totals = appearances.reduce(
    (sum, { line, match }) => addLine(sum, line, match),
    blankTotals(),
  );
  return { appearances, totals };
}

import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import type { MatchDigest } from '../../domain/digest';
import type { Player } from '../../domain/team';
import { withStatus } from '../history/history';
import { resultOf, storedScore, type Result } from '../match/queries/result';

/** The team's record over the finished matches, guests included. */
export function teamTotals(digests: MatchDigest[]) {
  const counted = withStatus(digests, 'finished');
  const results = counted.map(({ match }) => resultOf(storedScore(match)));
  const times = (result: Result) =>
    results.filter(each => each === result).length;
  const total = (key: keyof MatchDigest['totals']) =>
    sumBy(counted, ({ totals }) => totals[key]);
  return {
    results,
    timed: counted.filter(({ match }) => !match.untimed).length,
    wins: times('win'),
    draws: times('draw'),
    losses: times('loss'),
    goalsFor: sumBy(counted, ({ match }) => match.scoreFor),
    goalsAgainst: sumBy(counted, ({ match }) => match.scoreAgainst),
    fouls: total('fouls'),
    yellows: total('yellows'),
    reds: total('reds'),
    guestGoals: total('guestGoals'),
    ownGoals: total('ownGoals'),
    unknownGoals: total('unknownGoals'),
  };
}

export type TeamTotals = ReturnType<typeof teamTotals>;

/** The last five results in the order they were played, from totals over matches newest first. */
export const recentForm = ({ results }: TeamTotals) =>
  results.slice(0, 5).reverse();

/** One line per squad player, under today's name. `digests` is newest first. */
export function playerTotals(digests: MatchDigest[], squad: Player[]) {
  const lines = withStatus(digests, 'finished').flatMap(digest => digest.squad);
  return Object.entries(groupBy(lines, 'playerId')).map(([playerId, own]) => {
    const player = squad.find(({ id }) => id === playerId);
    const known = player ?? own[0];
    return {
      playerId,
      name: known?.name ?? '',
      number: known?.number,
      isFormer: !player,
      matches: own.filter(({ appeared }) => appeared).length,
      playedMs: sumBy(own, 'playedMs'),
      goals: sumBy(own, 'goals'),
      assists: sumBy(own, 'assists'),
      saves: sumBy(own, 'saves'),
      fouls: sumBy(own, 'fouls'),
      yellows: sumBy(own, 'yellows'),
      reds: sumBy(own, 'reds'),
    };
  });
}

export type PlayerTotals = ReturnType<typeof playerTotals>[number];

import type { MatchDigest } from '../../domain/digest';
import type { Match } from '../../domain/match';
import type { Player } from '../../domain/team';
import { withStatus } from '../history/history';
import { resultOf, storedScore, type Result } from '../match/queries/result';

const COUNTED_AS = { win: 'wins', draw: 'draws', loss: 'losses' } as const;

/** The team's record over the finished matches, guests included. */
export function teamTotals(digests: MatchDigest[]) {
  const sum = {
    results: [] as Result[],
    timed: 0,
    wins: 0,
    draws: 0,
    losses: 0,
    goalsFor: 0,
    goalsAgainst: 0,
    fouls: 0,
    yellows: 0,
    reds: 0,
    guestGoals: 0,
    ownGoals: 0,
    unknownGoals: 0,
  };
  withStatus(digests, 'finished').forEach(({ match, totals }) => {
    const result = resultOf(storedScore(match));
    sum.results.push(result);
    sum[COUNTED_AS[result]] += 1;
    sum.timed += match.untimed ? 0 : 1;
    sum.goalsFor += match.scoreFor;
    sum.goalsAgainst += match.scoreAgainst;
    sum.fouls += totals.fouls;
    sum.yellows += totals.yellows;
    sum.reds += totals.reds;
    sum.guestGoals += totals.guestGoals;
    sum.ownGoals += totals.ownGoals;
    sum.unknownGoals += totals.unknownGoals;
  });
  return sum;
}

export type TeamTotals = ReturnType<typeof teamTotals>;

/** Nobody counts the fouls of a result from memory. */
export const knowsFouls = ({ timed }: TeamTotals) => timed > 0;

/** The last five results in the order they were played, from totals over matches newest first. */
export const recentForm = ({ results }: TeamTotals) =>
  results.slice(0, 5).reverse();

export type SquadLine = MatchDigest['squad'][number];

export const blankTotals = () => ({
  matches: 0,
  /** Those of their matches that had a clock. */
  timedMatches: 0,
  /** Those in which it ran while they were on court. */
  matchesWithMinutes: 0,
  starts: 0,
  playedMs: 0,
  goals: 0,
  assists: 0,
  saves: 0,
  fouls: 0,
  yellows: 0,
  reds: 0,
  plusMinus: 0,
  /** Undefined for someone who has not been in goal. */
  conceded: undefined as number | undefined,
});

export type Totals = ReturnType<typeof blankTotals>;

export function addLine(totals: Totals, line: SquadLine, { untimed }: Match) {
  totals.matches += line.appeared ? 1 : 0;
  totals.timedMatches += line.appeared && !untimed ? 1 : 0;
  totals.matchesWithMinutes += line.playedMs > 0 ? 1 : 0;
  totals.starts += line.startSlot ? 1 : 0;
  totals.playedMs += line.playedMs;
  totals.goals += line.goals;
  totals.assists += line.assists;
  totals.saves += line.saves;
  totals.fouls += line.fouls;
  totals.yellows += line.yellows;
  totals.reds += line.reds;
  totals.plusMinus += line.plusMinus;
  if (line.conceded !== undefined) {
    totals.conceded = (totals.conceded ?? 0) + line.conceded;
  }
  return totals;
}

type Who = Pick<SquadLine, 'playerId' | 'name' | 'number'> & {
  isFormer: boolean;
};

export type PlayerTotals = Who & Totals;

/** One line per squad player, under today's name. `digests` is newest first. */
export function playerTotals(digests: MatchDigest[], squad: Player[]) {
  const players = new Map<string, { who: Who; totals: Totals }>();
  function enter({ playerId, ...line }: SquadLine) {
    const player = squad.find(({ id }) => id === playerId);
    const { name, number } = player ?? line;
    const who = { playerId, name, number, isFormer: !player };
    const entry = { who, totals: blankTotals() };
    players.set(playerId, entry);
    return entry;
  }
  withStatus(digests, 'finished').forEach(({ match, squad: lines }) =>
    lines.forEach(line =>
      addLine((players.get(line.playerId) ?? enter(line)).totals, line, match),
    ),
  );
  return [...players.values()].map(({ who, totals }) => ({
    ...who,
    ...totals,
  }));
}

import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import type { MatchDigest } from '../../domain/digest';
import { MINUTE } from '../../domain/time';
import { foldText } from '../text';
import type { Member } from './roster';
import type { Totals } from './totals';

/** What players are ranked by, in the table's order. */
export const MEASURES = [
  'goals',
  'assists',
  'matches',
  'minutes',
  'plusMinus',
  'minutesPerMatch',
  'saves',
  'fouls',
  'yellows',
  'reds',
] as const;

export type Measure = (typeof MEASURES)[number];

export type SeasonLine = Member & Totals;

export const isFromMemory = ({ matches, timedMatches }: Totals) =>
  matches > 0 && timedMatches === 0;

/** Undefined where a figure needs a clock, and none of the player's matches had one. */
export function figureOf(totals: Totals, measure: Measure) {
  const { timedMatches, matchesWithMinutes, playedMs } = totals;
  const isUntimed = isFromMemory(totals);
  switch (measure) {
    case 'minutes':
      return isUntimed ? undefined : Math.round(playedMs / MINUTE);
    case 'minutesPerMatch':
      return matchesWithMinutes > 0
        ? Math.round(playedMs / matchesWithMinutes / MINUTE)
        : undefined;
    case 'plusMinus':
      return timedMatches > 0 ? totals.plusMinus : undefined;
    case 'saves':
    case 'fouls':
      return totals[measure] || (isUntimed ? undefined : 0);
    default:
      return totals[measure];
  }
}

/** Less time on court than this says too little to be ranked: a tenth of the time played, or 20 minutes at most. */
export const enoughTimeMs = (counted: MatchDigest[]) =>
  Math.min(sumBy(counted, ({ totals }) => totals.playedMs) / 10, 20 * MINUTE);

const needsTime = (measure: Measure) =>
  measure === 'plusMinus' || measure === 'minutesPerMatch';

export type Ranked = {
  player: SeasonLine;
  /** None for nothing, or for a figure from little time. */
  rank?: number;
  hasLittleTime: boolean;
};

/** Highest first, and then those without a rank. Those who show the same figure share a rank, and sort by name. */
export function rankPlayers(
  players: SeasonLine[],
  by: Measure,
  enoughMs = 0,
): Ranked[] {
  // A plus-minus of zero is a place in the order, once anybody has another.
  const ranksZero =
    by === 'plusMinus' && players.some(({ plusMinus }) => plusMinus !== 0);
  const ordered = orderBy(
    players.map(player => {
      const figure = figureOf(player, by);
      const isKnown = figure !== undefined;
      const hasLittleTime =
        isKnown && needsTime(by) && player.playedMs < enoughMs;
      const isRanked = isKnown && !hasLittleTime && (figure !== 0 || ranksZero);
      return { player, figure: figure ?? -Infinity, hasLittleTime, isRanked };
    }),
    ['isRanked', 'figure', ({ player }) => foldText(player.name)],
    ['desc', 'desc'],
  );
  const figures = ordered.map(({ figure }) => figure);
  return ordered.map(({ player, figure, hasLittleTime, isRanked }) => ({
    player,
    hasLittleTime,
    rank: isRanked ? figures.indexOf(figure) + 1 : undefined,
  }));
}

/** The scorers down to `lastRank`, so that a tie is never cut in two. */
export const topScorers = (players: SeasonLine[], lastRank: number) =>
  rankPlayers(players, 'goals')
    .filter(({ rank = Infinity }) => rank <= lastRank)
    .map(({ player }) => player);

import orderBy from 'lodash/orderBy';
import { MINUTE } from '../../domain/time';
import { foldText } from '../text';
import type { PlayerTotals } from './totals';

/** What players are ranked by, in the table's order. */
export const MEASURES = [
  'goals',
  'assists',
  'saves',
  'fouls',
  'yellows',
  'reds',
  'minutes',
  'matches',
] as const;

export type Measure = (typeof MEASURES)[number];

export const figureOf = (player: PlayerTotals, measure: Measure) =>
  measure === 'minutes'
    ? Math.round(player.playedMs / MINUTE)
    : player[measure];

export type Ranked = { rank: number; player: PlayerTotals };

/** Highest first. Those who show the same figure share a rank, and sort by name. */
export function rankPlayers(players: PlayerTotals[], by: Measure): Ranked[] {
  const ordered = orderBy(
    players,
    [player => figureOf(player, by), ({ name }) => foldText(name), 'number'],
    ['desc'],
  );
  const figures = ordered.map(player => figureOf(player, by));
  return ordered.map(player => ({
    player,
    rank: figures.indexOf(figureOf(player, by)) + 1,
  }));
}

/** The scorers down to `lastRank`, so that a tie is never cut in two. */
export const topScorers = (players: PlayerTotals[], lastRank: number) =>
  rankPlayers(players, 'goals').filter(
    ({ rank, player }) => player.goals > 0 && rank <= lastRank,
  );

import orderBy from 'lodash/orderBy';
import { MINUTE } from '../match/time';
import { foldText, listInWords, plural } from '../text';
import type { PlayerTotals } from './totals';

/** What players are ranked by, in the table's order, each with its words for one and for many. */
export const MEASURE_WORDS = {
  goals: ['goal', 'goals'],
  assists: ['assist', 'assists'],
  saves: ['save', 'saves'],
  fouls: ['foul', 'fouls'],
  yellows: ['yellow card', 'yellow cards'],
  reds: ['red card', 'red cards'],
  minutes: ['minute', 'minutes'],
  matches: ['match', 'matches'],
} as const;

export type Measure = keyof typeof MEASURE_WORDS;

export const MEASURES = Object.keys(MEASURE_WORDS) as Measure[];

export const figureOf = (player: PlayerTotals, measure: Measure) =>
  measure === 'minutes'
    ? Math.round(player.playedMs / MINUTE)
    : player[measure];

export function figureInWords(count: number, measure: Measure) {
  const [one, many] = MEASURE_WORDS[measure];
  return plural(count, one, many);
}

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

export const scorersInWords = (scorers: Ranked[]) =>
  `Top scorers: ${listInWords(
    scorers.map(
      ({ player }) =>
        `${player.name} with ${figureInWords(player.goals, 'goals')}`,
    ),
  )}.`;

import { onCourt, type Lineup } from '../lineup';
import { opponentsOnCourt, type Opposition } from './opposition';

/** Uneven play: with a flying goalkeeper, with more players than them, and with fewer. */
export const SITUATIONS = ['flying', 'up', 'short'] as const;

export type Situation = (typeof SITUATIONS)[number];

/** A flying goalkeeper can go together with either of the others. */
export function situationsOf(
  { lineup, isFlying }: { lineup: Lineup; isFlying: boolean },
  opposition: Opposition,
  playedMs: number,
) {
  const spare = onCourt(lineup).length - opponentsOnCourt(opposition, playedMs);
  const holds = { flying: isFlying, up: spare > 0, short: spare < 0 };
  return SITUATIONS.filter(situation => holds[situation]);
}

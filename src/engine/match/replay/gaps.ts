import takeRight from 'lodash/takeRight';
import type { Slot } from '../../../domain/match';
import { MINUTE } from '../../../domain/time';

export const SHORT_HANDED_MS = 2 * MINUTE;

/**
 * The empty slots, and the countdowns that reds have started. A countdown is the
 * team's, not a slot's: when the reserve goalkeeper comes on for an outfield
 * player, it goes on in that player's slot. The lists pair up from their ends.
 */
export type Gaps = { slots: Slot[]; untilMs: number[] };

/** The time played at which this empty slot may be filled, if a red is behind it. */
export function shortUntilMs({ slots, untilMs }: Gaps, slot: Slot) {
  return slots.includes(slot)
    ? untilMs.at(slots.indexOf(slot) - slots.length)
    : undefined;
}

export function openByRed(gaps: Gaps, slot: Slot, playedMs: number) {
  const showing = takeRight(gaps.untilMs, gaps.slots.length);
  gaps.untilMs = [...showing, playedMs + SHORT_HANDED_MS];
  gaps.slots.push(slot);
}

/** A slot left empty by choice takes over a countdown only if one is still running. */
export function openByChoice(gaps: Gaps, slot: Slot, playedMs: number) {
  const running = gaps.untilMs.filter(ms => ms > playedMs).length;
  gaps.untilMs = takeRight(gaps.untilMs, Math.max(running, gaps.slots.length));
  gaps.slots.unshift(slot);
}

export function closeGap(gaps: Gaps, slot: Slot) {
  gaps.slots = gaps.slots.filter(each => each !== slot);
}

export function moveGap(gaps: Gaps, from: Slot, to: Slot) {
  gaps.slots = gaps.slots.map(each => (each === from ? to : each));
}

/** Ends one countdown: the one that has run longest. */
export function endShortHanded({ untilMs }: Gaps, playedMs: number) {
  const longest = untilMs.findIndex(ms => ms > playedMs);
  if (longest >= 0) {
    untilMs[longest] = playedMs;
  }
}

import sortBy from 'lodash/sortBy';
import zip from 'lodash/zip';
import { SLOTS, type MatchPlayer, type Slot } from '../../domain/match';
import type { Happening } from './events';

/** Who is in each slot, by MatchPlayer id. */
export type Lineup = Partial<Record<Slot, string>>;

/** A slot, filled or empty, or a player on the bench. */
export type Place = { slot?: Slot; personId?: string };

export const slotOf = (lineup: Lineup, personId: string | undefined) =>
  personId === undefined
    ? undefined
    : SLOTS.find(slot => lineup[slot] === personId);

export const onCourt = (lineup: Lineup) =>
  SLOTS.map(slot => lineup[slot]).filter(id => id !== undefined);

export const emptySlots = (lineup: Lineup) =>
  SLOTS.filter(slot => !lineup[slot]);

export const startingLineup = (players: MatchPlayer[]): Lineup =>
  Object.fromEntries(
    players.flatMap(({ startSlot, id }) =>
      startSlot ? [[startSlot, id]] : [],
    ),
  );

/** The match's list with these five starting. It is the same list if they already do. */
export function withStarters(players: MatchPlayer[], lineup: Lineup) {
  const listed = players.map((player): MatchPlayer => {
    const startSlot = slotOf(lineup, player.id);
    return startSlot === player.startSlot
      ? player
      : { ...player, startSlot, role: startSlot ? 'starter' : 'bench' };
  });
  return listed.every((player, index) => player === players[index])
    ? players
    : listed;
}

/** Exchanges two places. Every drag and every pair of taps ends here. */
export function exchange(lineup: Lineup, first: Place, second: Place): Lineup {
  const next = { ...lineup };
  const occupant = ({ slot, personId }: Place) =>
    slot ? lineup[slot] : personId;
  const firstSlot = first.slot ?? slotOf(lineup, first.personId);
  const secondSlot = second.slot ?? slotOf(lineup, second.personId);
  if (firstSlot) {
    next[firstSlot] = occupant(second);
  }
  if (secondSlot) {
    next[secondSlot] = occupant(first);
  }
  return next;
}

/**
 * The changes that turn one line-up into another. Those who stay on move first,
 * so that no swap names a newcomer and each substitution can be edited by itself.
 */
export function changesBetween(from: Lineup, to: Lineup): Happening[] {
  const swaps: Happening[] = [];
  let current = from;
  for (const slot of SLOTS) {
    const playerId = to[slot];
    if (slotOf(from, playerId) && current[slot] !== playerId) {
      swaps.push({
        type: 'swap',
        playerId,
        secondPlayerId: current[slot],
        slot,
      });
      current = exchange(current, { personId: playerId }, { slot });
    }
  }
  const subs = SLOTS.filter(slot => current[slot] !== to[slot]).map(
    (slot): Happening => ({
      type: 'sub',
      playerId: current[slot],
      secondPlayerId: to[slot],
      slot,
    }),
  );
  // Whoever goes off alone does so first, to get the seat of one who comes on alone.
  return [...swaps, ...sortBy(subs, sub => sub.secondPlayerId !== undefined)];
}

/** One player on court in place of another. Without either, the slot is empty. */
export type Replacement = { onId?: string; offId?: string };

/** Who is on court in place of whom. Those in the same slot pair up first. */
export function replacementsBetween(was: Lineup, is: Lineup): Replacement[] {
  const gainer = (slot: Slot) => (slotOf(was, is[slot]) ? undefined : is[slot]);
  const loser = (slot: Slot) => (slotOf(is, was[slot]) ? undefined : was[slot]);
  const slots = sortBy(SLOTS, slot => !(gainer(slot) && loser(slot)));
  return zip(
    slots.flatMap(slot => gainer(slot) ?? []),
    slots.flatMap(slot => loser(slot) ?? []),
  ).map(([onId, offId]) => ({ onId, offId }));
}

import sortBy from 'lodash/sortBy';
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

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

/** The substitutions, then the swaps, that turn one line-up into another. */
export function changesBetween(from: Lineup, to: Lineup): Happening[] {
  const changes: Happening[] = [];
  let current = { ...from };
  const isOpen = (slot: Slot) => !slotOf(to, current[slot]);
  const substitute = (slot: Slot, incoming: string | undefined) => {
    changes.push({
      type: 'sub',
      playerId: current[slot],
      secondPlayerId: incoming,
      slot: current[slot] ? undefined : slot,
    });
    current[slot] = incoming;
  };
  const awaited = () =>
    SLOTS.filter(slot => to[slot] && !slotOf(current, to[slot]));

  for (const slot of awaited().filter(isOpen)) {
    substitute(slot, to[slot]);
  }
  // The rest are bound for a slot whose holder stays on: they enter elsewhere, then swap.
  for (const slot of awaited()) {
    const open = SLOTS.filter(isOpen);
    const entry = open.find(candidate => current[candidate]) ?? open[0];
    substitute(entry ?? slot, to[slot]);
  }
  for (const slot of SLOTS.filter(each => current[each] && isOpen(each))) {
    substitute(slot, undefined);
  }
  for (const slot of SLOTS) {
    if (to[slot] && current[slot] !== to[slot]) {
      changes.push({
        type: 'swap',
        playerId: to[slot],
        secondPlayerId: current[slot],
        slot: current[slot] ? undefined : slot,
      });
      current = exchange(current, { personId: to[slot] }, { slot });
    }
  }
  return changes;
}

import type { MatchEvent, MatchPlayer, Slot } from '../../../domain/match';
import {
  emptySlots,
  exchange,
  slotOf,
  startingLineup,
  type Lineup,
} from '../lineup';
import { closeGap, moveGap, openByChoice, openByRed, type Gaps } from './gaps';
import type { Obstacle } from './obstacle';

/** Where everyone is. The replay moves it forward, one event at a time. */
export type Placement = {
  lineup: Lineup;
  /** In seat order. */
  bench: string[];
  sentOff: string[];
  gaps: Gaps;
};

export function placementOf(players: MatchPlayer[], lineup: Lineup): Placement {
  const bench = players.map(({ id }) => id).filter(id => !slotOf(lineup, id));
  const gaps = { slots: emptySlots(lineup), untilMs: [] };
  return { lineup, bench, sentOff: [], gaps };
}

export const kickOffPlacement = (players: MatchPlayer[]) =>
  placementOf(players, startingLineup(players));

/** The slot of the player named, or else the empty slot that the event fills. */
function findSlot(
  { lineup, sentOff }: Placement,
  personId: string | undefined,
  emptySlot?: Slot,
): Slot | Obstacle {
  if (personId) {
    const reason = sentOff.includes(personId) ? 'sentOff' : 'notOnCourt';
    return slotOf(lineup, personId) ?? { reason, personId };
  }
  const slot = emptySlot ?? emptySlots(lineup)[0] ?? 'PIV';
  return lineup[slot] ? { reason: 'slotTaken', personId: lineup[slot] } : slot;
}

export function substitute(
  placement: Placement,
  { playerId: outgoing, secondPlayerId: incoming, slot: emptySlot }: MatchEvent,
  playedMs: number,
): Obstacle | undefined {
  const slot = findSlot(placement, outgoing, emptySlot);
  if (typeof slot !== 'string') {
    return slot;
  }
  if (incoming) {
    const seat = placement.bench.indexOf(incoming);
    if (seat < 0) {
      return { reason: 'alreadyOnCourt', personId: incoming };
    }
    if (placement.sentOff.includes(incoming)) {
      return { reason: 'sentOff', personId: incoming };
    }
    // With nobody coming off, the last seat's player moves up, so that the others stay put.
    const sitter = outgoing ?? placement.bench.pop();
    if (sitter && sitter !== incoming) {
      placement.bench[seat] = sitter;
    }
    closeGap(placement.gaps, slot);
  } else if (outgoing) {
    placement.bench.push(outgoing);
    openByChoice(placement.gaps, slot, playedMs);
  } else {
    return { reason: 'nobody' };
  }
  placement.lineup = { ...placement.lineup, [slot]: incoming };
  return undefined;
}

export function swap(
  placement: Placement,
  event: MatchEvent,
): Obstacle | undefined {
  if (!event.playerId) {
    return { reason: 'nobody' };
  }
  const from = findSlot(placement, event.playerId);
  const to = findSlot(placement, event.secondPlayerId, event.slot);
  if (typeof from !== 'string') {
    return from;
  }
  if (typeof to !== 'string') {
    return to;
  }
  placement.lineup = exchange(placement.lineup, { slot: from }, { slot: to });
  moveGap(placement.gaps, to, from);
  return undefined;
}

export function sendOff(
  placement: Placement,
  personId: string,
  playedMs: number,
) {
  placement.sentOff.push(personId);
  const slot = slotOf(placement.lineup, personId);
  if (slot) {
    placement.lineup = { ...placement.lineup, [slot]: undefined };
    placement.bench.push(personId);
    openByRed(placement.gaps, slot, playedMs);
  }
}

import {
  SLOTS,
  type MatchEvent,
  type MatchPlayer,
  type Slot,
} from '../../domain/match';
import { exchange, slotOf, startingLineup, type Lineup } from './lineup';
import { MINUTE } from './time';

const SHORT_HANDED_MS = 2 * MINUTE;

/** Where everyone is. The replay moves it forward, one event at a time. */
export type Board = {
  lineup: Lineup;
  /** In seat order. */
  bench: string[];
  sentOff: string[];
  /** For a slot emptied by a red: the time played at which it may be filled. */
  shortUntilMs: Partial<Record<Slot, number>>;
};

/** Why an event could not have happened. */
export type Obstacle = {
  reason: 'notOnCourt' | 'alreadyOnCourt' | 'sentOff' | 'slotTaken' | 'nobody';
  personId?: string;
};

export function kickOffBoard(players: MatchPlayer[]): Board {
  const lineup = startingLineup(players);
  const bench = players.map(({ id }) => id).filter(id => !slotOf(lineup, id));
  return { lineup, bench, sentOff: [], shortUntilMs: {} };
}

/** The slot of the player named, or else the empty slot that the event fills. */
function findSlot(
  { lineup, sentOff }: Board,
  personId: string | undefined,
  emptySlot?: Slot,
): Slot | Obstacle {
  if (personId) {
    const reason = sentOff.includes(personId) ? 'sentOff' : 'notOnCourt';
    return slotOf(lineup, personId) ?? { reason, personId };
  }
  const slot = emptySlot ?? SLOTS.find(each => !lineup[each]) ?? 'PIV';
  return lineup[slot] ? { reason: 'slotTaken', personId: lineup[slot] } : slot;
}

export function substitute(
  board: Board,
  { playerId: outgoing, secondPlayerId: incoming, slot: emptySlot }: MatchEvent,
): Obstacle | undefined {
  const slot = findSlot(board, outgoing, emptySlot);
  if (typeof slot !== 'string') {
    return slot;
  }
  if (incoming) {
    const seat = board.bench.indexOf(incoming);
    if (seat < 0) {
      return { reason: 'alreadyOnCourt', personId: incoming };
    }
    if (board.sentOff.includes(incoming)) {
      return { reason: 'sentOff', personId: incoming };
    }
    // With nobody coming off, the last seat's player moves up, so that the others stay put.
    const sitter = outgoing ?? board.bench.pop();
    if (sitter && sitter !== incoming) {
      board.bench[seat] = sitter;
    }
  } else if (outgoing) {
    board.bench.push(outgoing);
  } else {
    return { reason: 'nobody' };
  }
  board.lineup = { ...board.lineup, [slot]: incoming };
  board.shortUntilMs[slot] = undefined;
  return undefined;
}

export function swap(board: Board, event: MatchEvent): Obstacle | undefined {
  if (!event.playerId) {
    return { reason: 'nobody' };
  }
  const from = findSlot(board, event.playerId);
  const to = findSlot(board, event.secondPlayerId, event.slot);
  if (typeof from !== 'string') {
    return from;
  }
  if (typeof to !== 'string') {
    return to;
  }
  board.lineup = exchange(board.lineup, { slot: from }, { slot: to });
  // The countdown follows the gap.
  board.shortUntilMs[from] = board.shortUntilMs[to];
  board.shortUntilMs[to] = undefined;
  return undefined;
}

export function sendOff(board: Board, personId: string, playedMs: number) {
  board.sentOff.push(personId);
  const slot = slotOf(board.lineup, personId);
  if (slot) {
    board.lineup = { ...board.lineup, [slot]: undefined };
    board.bench.push(personId);
    board.shortUntilMs[slot] = playedMs + SHORT_HANDED_MS;
  }
}

/** A goal against ends one countdown: the one that has run longest. */
export function endShortHanded({ shortUntilMs }: Board, playedMs: number) {
  const untilMs = (slot: Slot) => shortUntilMs[slot] ?? 0;
  const [slot] = SLOTS.filter(each => untilMs(each) > playedMs).sort(
    (a, b) => untilMs(a) - untilMs(b),
  );
  if (slot) {
    shortUntilMs[slot] = playedMs;
  }
}

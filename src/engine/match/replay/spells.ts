import { SLOTS, type MatchEvent } from '../../../domain/match';
import type { PlayerFigures } from './figures';
import { onCourt } from '../lineup';
import { blankTally, figuresOf, latestPeriod, type Replay } from './state';

function startStint(figures: PlayerFigures, atMs: number, mayResume: boolean) {
  const last = figures.stints.at(-1);
  figures.appeared = true;
  if (mayResume && last?.toMs === atMs) {
    last.toMs = undefined;
  } else {
    figures.stints.push({ fromMs: atMs });
  }
}

/** A stint in which no time passed is dropped, so that it does not cut a rest short. */
function endStint({ stints }: PlayerFigures, atMs: number) {
  const stint = stints.pop();
  if (stint && stint.fromMs < atMs) {
    stints.push({ fromMs: stint.fromMs, toMs: atMs });
  }
}

/** A period starts, and with it a new stint for everyone on court. */
export function takeCourt(state: Replay, atMs: number) {
  const { lineup, isFlying } = state;
  onCourt(lineup).forEach(id => startStint(figuresOf(state, id), atMs, false));
  state.spells.push({ fromMs: atMs, lineup, isFlying, goals: blankTally() });
}

export function leaveCourt(state: Replay, atMs: number) {
  onCourt(state.lineup).forEach(id => endStint(figuresOf(state, id), atMs));
  const spell = state.spells.at(-1);
  if (spell) {
    spell.toMs = atMs;
  }
}

/** Brings stints and spells up to date, if this event has changed the line-up. */
export function followLineup(state: Replay, atMs: number, cause: MatchEvent) {
  const { lineup, isFlying, spells } = state;
  const ending = spells.at(-1);
  if (!ending || ending.lineup === lineup) {
    return;
  }
  const changed = SLOTS.filter(slot => ending.lineup[slot] !== lineup[slot]);
  for (const slot of changed) {
    endStint(figuresOf(state, ending.lineup[slot]), atMs);
  }
  // Whoever only changes slot, or is back before the clock has moved, never left.
  const mayResume = atMs > latestPeriod(state).fromMs;
  for (const slot of changed) {
    startStint(figuresOf(state, lineup[slot]), atMs, mayResume);
  }
  ending.toMs = atMs;
  // The line-ups half-way through one action never took the court.
  const isSameAction = cause.groupId && cause.groupId === ending.cause?.groupId;
  if (isSameAction && ending.fromMs === atMs) {
    spells.pop();
  }
  spells.push({ fromMs: atMs, lineup, isFlying, goals: blankTally(), cause });
}

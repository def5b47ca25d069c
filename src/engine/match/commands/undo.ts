import { accept, refuse } from '../../outcome';
import { shiftedClock } from './clock';
import { withCaches, type Command } from './command';
import { applyPatch, courseOf } from './journal';

/** Takes back the last action, whole. */
export const undo: Command = (record, { now }) => {
  const entry = record.journal.at(-1);
  if (!entry) {
    return refuse({ code: 'nothingToUndo' });
  }
  let { match } = record;
  if (entry.progress) {
    const { clockStartedAt } = entry.progress;
    const clockRunning = clockStartedAt !== undefined;
    match = { ...match, ...entry.progress, clockRunning, clockStartedAt };
  } else if (entry.clockShiftMs) {
    match = shiftedClock(record, entry.clockShiftMs, now);
  }
  if (entry.course) {
    match = { ...match, ...courseOf(entry.course) };
  }
  return accept(
    withCaches({
      ...record,
      match,
      events: applyPatch(record.events, entry.events),
      players: applyPatch(record.players, entry.players),
      journal: record.journal.slice(0, -1),
    }),
  );
};

import { create } from 'zustand';
import type { MatchRecord } from '../domain/match';
import { canRedo, redo, type Undone } from '../engine/match/commands/redo';
import { undo } from '../engine/match/commands/undo';
import { runOnMatch } from './matches';

type Undos = Record<string, Undone[] | undefined>;

/** Each match's latest run of Undos, by its id. They are not stored. */
const useUndos = create<Undos>(() => ({}));

function redoable(undos: Undos, record: MatchRecord) {
  const run = undos[record.match.id] ?? [];
  const latest = run.at(-1);
  return latest && canRedo(record, latest) ? run : [];
}

export const undoLast = (matchId: string) =>
  runOnMatch(matchId, (before, context) => {
    const outcome = undo(before, context);
    if (outcome.ok) {
      const undone = { before, after: outcome.value };
      useUndos.setState(undos => ({
        [matchId]: [...redoable(undos, before), undone],
      }));
    }
    return outcome;
  });

export function redoLast(matchId: string) {
  const run = useUndos.getState()[matchId] ?? [];
  const latest = run.at(-1);
  if (latest && runOnMatch(matchId, redo(latest)).ok) {
    useUndos.setState({ [matchId]: run.slice(0, -1) });
  }
}

/** The action that Redo would bring back. */
export const useUndoneAction = (record: MatchRecord) =>
  useUndos(
    undos => redoable(undos, record).at(-1)?.before.journal.at(-1)?.action,
  );

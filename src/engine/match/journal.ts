import type { JournalEntry, MatchRecord } from '../../domain/match';

type Identified = { id: string };
type ListPatch<Row> = {
  remove: string[];
  restore: { index: number; row: Row }[];
};

/** The patch that leads from `after` back to `before`. Rows are compared by identity. */
function patchBack<Row extends Identified>(
  before: Row[],
  after: Row[],
): ListPatch<Row> {
  const positions = new Map(after.map((row, index) => [row, index]));
  const restore: ListPatch<Row>['restore'] = [];
  let reached = -1;
  before.forEach((row, index) => {
    const position = positions.get(row) ?? -1;
    if (position > reached) {
      reached = position;
      positions.delete(row);
    } else {
      restore.push({ index, row });
    }
  });
  return { remove: [...positions.keys()].map(({ id }) => id), restore };
}

export function applyPatch<Row extends Identified>(
  rows: Row[],
  { remove, restore }: ListPatch<Row>,
) {
  if (remove.length + restore.length === 0) {
    return rows;
  }
  const patched = rows.filter(({ id }) => !remove.includes(id));
  restore.forEach(({ index, row }) => patched.splice(index, 0, row));
  return patched;
}

export function journalEntry(
  label: string,
  before: MatchRecord,
  after: MatchRecord,
): JournalEntry {
  return {
    label,
    events: patchBack(before.events, after.events),
    players: patchBack(before.players, after.players),
  };
}

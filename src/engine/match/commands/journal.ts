import isEqual from 'lodash/isEqual';
import takeRightWhile from 'lodash/takeRightWhile';
import type { Action } from '../../../domain/actions';
import { LIMITS } from '../../../domain/limits';
import type { Course, JournalEntry, MatchRecord } from '../../../domain/match';

/** A match is stored as one value. This is what its players and details leave of it. */
const ROOM_BYTES = LIMITS.storedBytes - 70_000;
const EVENT_BYTES = 360;
const RESTORED_ROW_BYTES = 420;
const COURSE_BYTES = 300;
const KICK_BYTES = 45;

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
  // Most actions only add at the end, so what both lists begin with is passed over.
  const parting = before.findIndex((row, index) => row !== after[index]);
  const shared = parting < 0 ? before.length : parting;
  const positions = new Map(
    after.slice(shared).map((row, index) => [row, index]),
  );
  const restore: ListPatch<Row>['restore'] = [];
  let reached = -1;
  before.slice(shared).forEach((row, index) => {
    const position = positions.get(row) ?? -1;
    if (position > reached) {
      reached = position;
      positions.delete(row);
    } else {
      restore.push({ index: shared + index, row });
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
  const removed = new Set(remove);
  const patched = rows.filter(({ id }) => !removed.has(id));
  restore.forEach(({ index, row }) => patched.splice(index, 0, row));
  return patched;
}

/** Every field is there, so that spreading it over a match also clears those that were absent. */
export const courseOf = ({
  settingsSnapshot,
  ownFormat,
  extraTime,
  shootout,
}: Course): Course => ({ settingsSnapshot, ownFormat, extraTime, shootout });

/** How far a match has come. A clock that runs has a start time. */
export const progressOf = ({ match }: MatchRecord) => ({
  status: match.status,
  currentPeriod: match.currentPeriod,
  clockMs: match.clockMs,
  clockStartedAt: match.clockStartedAt,
});

export function journalEntry(
  action: Action,
  before: MatchRecord,
  after: MatchRecord,
): JournalEntry {
  const course = courseOf(before.match);
  return {
    action,
    events: patchBack(before.events, after.events),
    players: patchBack(before.players, after.players),
    ...(!isEqual(course, courseOf(after.match)) && { course }),
  };
}

/** The last 50 actions, or as many of them as can be stored beside the match's events. */
export function trimJournal(journal: JournalEntry[], eventCount: number) {
  let roomBytes = ROOM_BYTES - eventCount * EVENT_BYTES;
  return takeRightWhile(
    journal.slice(-LIMITS.journal),
    ({ events, players, course }) => {
      roomBytes -=
        (events.restore.length + players.restore.length) * RESTORED_ROW_BYTES;
      if (course) {
        roomBytes -=
          COURSE_BYTES + (course.shootout?.kicks.length ?? 0) * KICK_BYTES;
      }
      return roomBytes >= 0;
    },
  );
}

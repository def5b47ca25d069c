import sortBy from 'lodash/sortBy';
import type { Change } from './collections';
import { isDeletedKey, isMatchKey, ownKey, type Collection } from './keys';

export type Entry = [Collection, Change];

function kindOf([key, { text }]: Entry) {
  if (text === undefined) {
    return 'removal';
  }
  return isDeletedKey(key) ? 'copy' : 'save';
}

/** The changes that the device is not known to hold. */
export function createPendingChanges() {
  const unsaved = new Map<Collection, Change>();
  /** For each write that has not answered, the newest state of its keys. */
  const overdue = new Set<Map<Collection, Change>>();

  function put(key: Collection, change: Change) {
    unsaved.set(key, change);
    overdue.forEach(newest => newest.has(key) && newest.set(key, change));
  }

  function noteWritten(batch: Entry[]) {
    batch
      .filter(([key, change]) => unsaved.get(key) === change)
      .forEach(([key]) => unsaved.delete(key));
  }

  return {
    put,
    noteWritten,
    unsaved: unsaved as ReadonlyMap<Collection, Change>,

    /** What reads must take in place of the device's answer. */
    newest: () => new Map([...overdue, unsaved].flatMap(each => [...each])),

    /**
     * The unsaved changes of one kind that may go, so ordered that no match is left without
     * its team. Nothing is removed or replaced before its copy is in Recently deleted.
     */
    ready(kind: ReturnType<typeof kindOf>) {
      const entries = [...unsaved];
      const uncopied = new Set<Collection>(
        entries
          .filter(each => kindOf(each) === 'copy')
          .map(([key]) => ownKey(key)),
      );
      return sortBy(
        entries.filter(each => kindOf(each) === kind && !uncopied.has(each[0])),
        ([key]) => isMatchKey(ownKey(key)) === (kind === 'save'),
      );
    },

    /** Follows a write that is past its time. If it lands after all, whatever it may have undone is unsaved again. */
    async awaitLateAnswer(batch: Entry[], write: Promise<void>) {
      const newest = new Map(
        batch.map(([key, change]) => [key, unsaved.get(key) ?? change]),
      );
      overdue.add(newest);
      try {
        await write;
      } finally {
        overdue.delete(newest);
      }
      noteWritten(batch);
      batch
        .filter(([key, { text }]) => newest.get(key)?.text !== text)
        .forEach(([key]) => unsaved.set(key, { ...newest.get(key) }));
    },
  };
}

import attempt from 'lodash/attempt';
import chunk from 'lodash/chunk';
import isError from 'lodash/isError';
import noop from 'lodash/noop';
import { digestKey, type Collection, type Stored } from './collections';
import { KEYS_PER_CALL, type Device } from './device';

/** Null removes the collection. */
type Change = [Collection, Stored | null];

/** Writes changes at once and in order, with one write in flight. What fails stays queued. */
export function createWriteQueue(device: Device) {
  const unsaved = new Map<Collection, Stored | null>();
  const unreadable = new Set<Collection>();
  let lastJob = Promise.resolve();
  let nextDrain: Promise<void> | undefined;
  let closedBy: Error | undefined;

  function inTurn(job: () => Promise<void>) {
    const start = () => (closedBy ? Promise.reject(closedBy) : job());
    lastJob = lastJob.then(start, start);
    return lastJob;
  }

  /** Keeps each different text once, however often it is found. */
  async function keepCopy(collection: Collection, text: string, number = 1) {
    const key = `unreadable:${number}:${collection}`;
    const kept = await device.getItem(key);
    if (kept === null) {
      await device.setMany({ [key]: text });
    } else if (kept !== text) {
      await keepCopy(collection, text, number + 1);
    }
  }

  async function copyAside(collection: Collection) {
    const text = await device.getItem(collection);
    if (text !== null) {
      await keepCopy(collection, text);
    }
    unreadable.delete(collection);
  }

  /** Makes way for a change to a collection that could not be read. */
  async function makeWay(collection: Collection) {
    const text = await device.getItem(collection);
    const layOver = unsaved.get(collection)?.layOver;
    const merged = text !== null && layOver && attempt(layOver, text);
    if (merged && !isError(merged)) {
      unsaved.set(collection, merged);
      unreadable.delete(collection);
    } else {
      await copyAside(collection);
    }
  }

  /** A match and its digest go in one atomic call, so they never disagree. */
  async function writeBatch(batch: Change[]) {
    const texts: Record<string, string> = {};
    const removed: string[] = [];
    for (const [collection, stored] of batch) {
      if (!stored) {
        removed.push(collection, digestKey(collection));
        continue;
      }
      texts[collection] = stored.text;
      if (stored.digest) {
        texts[digestKey(collection)] = stored.digest;
      }
    }
    if (Object.keys(texts).length > 0) {
      await device.setMany(texts);
    }
    if (removed.length > 0) {
      await device.removeMany(removed);
    }
    for (const [collection, stored] of batch) {
      if (unsaved.get(collection) === stored) {
        unsaved.delete(collection);
      }
    }
  }

  async function drain() {
    nextDrain = undefined;
    const failures: unknown[] = [];
    for (const each of [...unreadable].filter(key => unsaved.has(key))) {
      await makeWay(each).catch(error => failures.push(error));
    }
    const ready = [...unsaved].filter(([key]) => !unreadable.has(key));
    for (const batch of chunk(ready, KEYS_PER_CALL / 2)) {
      await writeBatch(batch);
    }
    if (failures.length > 0) {
      throw failures[0];
    }
  }

  return {
    unsaved,
    /** Settles once all that is unsaved has been written, or has failed. */
    flush: () => (nextDrain ??= inTurn(drain)),
    /** From now on the collection is not replaced until its text has been read and copied aside. */
    protect(collection: Collection) {
      unreadable.add(collection);
      if (collection.startsWith('match:')) {
        inTurn(() => device.removeMany([digestKey(collection)])).catch(noop);
      }
    },
    /** If this fails, it is tried again before the collection is next written. */
    copyAside: (collection: Collection) =>
      inTurn(() => copyAside(collection)).catch(noop),
    release: (collection: Collection) => unreadable.delete(collection),
    /** Every later write is refused with this error. */
    close(reason: Error) {
      closedBy = reason;
    },
  };
}

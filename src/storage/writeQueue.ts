import attempt from 'lodash/attempt';
import chunk from 'lodash/chunk';
import isError from 'lodash/isError';
import noop from 'lodash/noop';
import { inTime, type Device } from './device';
import { NoAnswerError } from './errors';
import { digestKey, isMatchKey, type Collection } from './keys';
import { createPendingChanges, type Entry } from './pendingChanges';

/** Few enough for a slow phone to write within the time limit. */
const CHANGES_PER_WRITE = 25;

/** A match and its digest go in one atomic call, so they never disagree. */
function send(device: Device, batch: Entry[]) {
  const texts = batch
    .flatMap(([key, { text, digest }]) => [
      [key, text],
      [digestKey(key), digest],
    ])
    .filter(([, text]) => text !== undefined);
  return texts.length > 0
    ? device.setMany(Object.fromEntries(texts))
    : device.removeMany(batch.flatMap(([key]) => [key, digestKey(key)]));
}

/**
 * Writes changes at once, with one write in flight. What fails stays queued.
 * A write that does not answer in time counts as failed, and later ones go on.
 */
export function createWriteQueue(device: Device) {
  const pending = createPendingChanges();
  const unreadable = new Set<Collection>();
  let lastJob = Promise.resolve();
  let nextDrain: Promise<void> | undefined;
  let closedBy: Error | undefined;
  let onLateWrite: (rewrite: Promise<void>) => void = write =>
    write.catch(noop);

  function inTurn(job: () => Promise<void>) {
    const start = () => (closedBy ? Promise.reject(closedBy) : job());
    lastJob = lastJob.then(start, start);
    return lastJob;
  }

  const flush = () => (nextDrain ??= inTurn(drain));

  /** Keeps each different text once, however often it is found. */
  async function keepCopy(collection: Collection, text: string, number = 1) {
    const key = `unreadable:${number}:${collection}`;
    const kept = await inTime(device.getItem(key));
    if (kept === null) {
      await inTime(device.setMany({ [key]: text }));
    } else if (kept !== text) {
      await keepCopy(collection, text, number + 1);
    }
  }

  async function copyAside(collection: Collection) {
    const text = await inTime(device.getItem(collection));
    if (text !== null) {
      await keepCopy(collection, text);
    }
    unreadable.delete(collection);
  }

  /** Makes way for a change to a collection that could not be read. */
  async function makeWay(collection: Collection) {
    const text = await inTime(device.getItem(collection));
    const layOver = pending.unsaved.get(collection)?.layOver;
    const merged = text !== null && layOver && attempt(layOver, text);
    if (merged && !isError(merged)) {
      pending.put(collection, merged);
      unreadable.delete(collection);
    } else {
      await copyAside(collection);
    }
  }

  async function writeBatch(batch: Entry[]) {
    const write = send(device, batch);
    try {
      await inTime(write);
      pending.noteWritten(batch);
    } catch (error) {
      if (error instanceof NoAnswerError) {
        pending
          .awaitLateAnswer(batch, write)
          .then(() => onLateWrite(flush()), noop);
      }
      throw error;
    }
  }

  async function writeAll(kind: Parameters<typeof pending.ready>[0]) {
    const ready = pending.ready(kind).filter(([key]) => !unreadable.has(key));
    for (const batch of chunk(ready, CHANGES_PER_WRITE)) {
      await writeBatch(batch);
      if (kind === 'copy') {
        // A large deletion then needs room for one batch only.
        await writeAll('removal');
      }
    }
  }

  async function drain() {
    nextDrain = undefined;
    const failures: unknown[] = [];
    const goOn = (error: unknown) =>
      error instanceof NoAnswerError
        ? Promise.reject(error)
        : failures.push(error);
    for (const each of [...unreadable].filter(key =>
      pending.unsaved.has(key),
    )) {
      await makeWay(each).catch(error => failures.push(error));
    }
    // Removals make room, and a copy that does not fit must not hold up a goal that does.
    await writeAll('removal').catch(goOn);
    await writeAll('copy').catch(goOn);
    await writeAll('save');
    if (failures.length > 0) {
      throw failures[0];
    }
  }

  return {
    put: pending.put,
    newest: pending.newest,
    /** Settles once all that is unsaved has been written, or has failed. */
    flush,
    followLateWrites(listener: typeof onLateWrite) {
      onLateWrite = listener;
    },
    /** From now on the collection is not replaced until its text has been read and copied aside. */
    protect(collection: Collection) {
      unreadable.add(collection);
      if (isMatchKey(collection)) {
        inTurn(() => inTime(device.removeMany([digestKey(collection)]))).catch(
          noop,
        );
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

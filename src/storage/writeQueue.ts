import type { Device } from './device';

/** Android's SQLite refuses much larger batches. */
const KEYS_PER_WRITE = 500;

/** Text to store under a key, or null to remove it. */
type Changes = Record<string, string | null>;

/** Writes changes at once and in order, with one write in flight. What fails stays queued. */
export function createWriteQueue(device: Device) {
  const unsaved = new Map<string, string | null>();
  const unreadable = new Set<string>();
  let inFlight = Promise.resolve();

  /** What could not be read is copied aside before anything takes its place. */
  async function copyAside(key: string) {
    const text = await device.getItem(key);
    if (text !== null) {
      await device.setMany({ [`unreadable:${Date.now()}:${key}`]: text });
    }
    unreadable.delete(key);
  }

  async function writeBatch(batch: [string, string | null][]) {
    const kept = batch.filter(
      (entry): entry is [string, string] => entry[1] !== null,
    );
    const removed = batch.filter(([, text]) => text === null);
    if (kept.length > 0) {
      await device.setMany(Object.fromEntries(kept));
    }
    if (removed.length > 0) {
      await device.removeMany(removed.map(([key]) => key));
    }
    for (const [key, text] of batch) {
      if (unsaved.get(key) === text) {
        unsaved.delete(key);
      }
    }
  }

  async function drain() {
    const failures: unknown[] = [];
    for (const key of [...unreadable].filter(each => unsaved.has(each))) {
      await copyAside(key).catch(error => failures.push(error));
    }
    const ready = [...unsaved].filter(([key]) => !unreadable.has(key));
    while (ready.length > 0) {
      await writeBatch(ready.splice(0, KEYS_PER_WRITE));
    }
    if (failures.length > 0) {
      throw failures[0];
    }
  }

  return {
    /** Settles once these changes, and all before them, are written or have failed. */
    write(changes: Changes) {
      Object.entries(changes).forEach(([key, text]) => unsaved.set(key, text));
      inFlight = inFlight.then(drain, drain);
      return inFlight;
    },
    protect: (key: string) => unreadable.add(key),
    unsaved: unsaved as ReadonlyMap<string, string | null>,
  };
}

import type { MatchDigest } from '../domain/digest';
import {
  DEFAULT_SETTINGS,
  SCHEMA_VERSION,
  type Settings,
} from '../domain/settings';
import { decode, encode, type Collections } from './collections';
import { inTime, type Device } from './device';
import { decodeDigest } from './digests';
import { DamagedError, NewerStoreError } from './errors';
import { exportAll, type Exported } from './exportAll';
import { importAll, type Imported, type ImportOptions } from './importAll';
import { isDeletedKey, digestKey, type Collection } from './keys';
import type { OnProgress } from './records';
import { createWriteQueue } from './writeQueue';

/** All of the app's data. No call waits for the device beyond its time limit. */
export interface Repository extends Collections {
  /** Comes before any other call: refuses a store from a newer version, and reads the settings. */
  open(): Promise<Settings>;
  /** The digests of up to 500 matches, where stored and sound; the others need their match loaded. */
  loadDigests(matchIds: string[]): Promise<(MatchDigest | undefined)[]>;
  /** Tries again whatever is still unsaved. */
  retry(): Promise<void>;
  /** The listener gets each write that the repository starts by itself, after one that answered late. */
  followLateWrites(listener: (write: Promise<void>) => void): void;
  exportAll(onProgress?: OnProgress): Promise<Exported>;
  /** Takes a team file or a backup. Rejects with a FileProblem, before any write, if it is of no use. */
  importAll(file: unknown, options?: ImportOptions): Promise<Imported>;
}

export function createRepository(device: Device): Repository {
  const queue = createWriteQueue(device);

  /** Whatever a read fails on is kept from being overwritten. */
  async function guarded<Rows>(collection: Collection, read: Promise<Rows>) {
    try {
      const rows = await read;
      queue.release(collection);
      return rows;
    } catch (error) {
      if (error instanceof NewerStoreError) {
        queue.close(error);
      }
      queue.protect(collection);
      if (error instanceof DamagedError) {
        queue.copyAside(collection);
      }
      throw error;
    }
  }

  async function readStored<Name extends Collection>(collection: Name) {
    const text = await inTime(device.getItem(collection));
    return text === null ? undefined : decode(collection, text);
  }

  async function readSettings() {
    const text = await inTime(device.getItem('settings'));
    const settings =
      text === null ? DEFAULT_SETTINGS : decode('settings', text);
    if (text === null || JSON.parse(text).schemaVersion !== SCHEMA_VERSION) {
      // They go out with the first change, so that an older app knows to leave the store alone.
      queue.put('settings', encode('settings', settings));
    }
    return settings;
  }

  const collections: Collections = {
    async load(collection) {
      const change = queue.newest().get(collection);
      if (change) {
        return change.text ? decode(collection, change.text) : undefined;
      }
      // Removing for good must leave no copy aside.
      return isDeletedKey(collection)
        ? readStored(collection)
        : guarded(collection, readStored(collection));
    },

    async save(collection, rows, layOver) {
      queue.put(collection, {
        ...encode(collection, rows),
        layOver:
          layOver &&
          (text => encode(collection, layOver(decode(collection, text)))),
      });
      await queue.flush();
    },

    async remove(collection) {
      queue.put(collection, {});
      await queue.flush();
    },

    async list(kind) {
      const changes = [...queue.newest()];
      const keys = new Set(await inTime(device.getAllKeys()));
      changes.forEach(([key, { text }]) =>
        text ? keys.add(key) : keys.delete(key),
      );
      return [...keys]
        .filter(key => key.startsWith(`${kind}:`))
        .map(key => key.slice(kind.length + 1));
    },
  };

  return {
    ...collections,
    open: () => guarded('settings', readSettings()),
    retry: queue.flush,
    followLateWrites: queue.followLateWrites,

    async loadDigests(matchIds) {
      const changes = queue.newest();
      const names = matchIds.map(id => `match:${id}` as const);
      const texts = await inTime(device.getMany(names.map(digestKey)));
      return names.map(name =>
        decodeDigest(
          changes.has(name)
            ? changes.get(name)?.digest
            : texts[digestKey(name)],
        ),
      );
    },

    exportAll: onProgress => exportAll(collections, onProgress),
    importAll: (file, options) => importAll(collections, file, options),
  };
}

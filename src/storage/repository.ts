import * as v from 'valibot';
import { matchDigestSchema, type MatchDigest } from '../domain/digest';
import {
  DEFAULT_SETTINGS,
  SCHEMA_VERSION,
  type Settings,
} from '../domain/settings';
import {
  decode,
  digestKey,
  encode,
  type Collection,
  type Collections,
} from './collections';
import type { Device } from './device';
import { DamagedError, NewerStoreError } from './errors';
import {
  exportAll,
  importAll,
  type Exported,
  type Imported,
  type ImportOptions,
  type OnProgress,
} from './transfer';
import { createWriteQueue } from './writeQueue';

/** All of the app's data. */
export interface Repository extends Collections {
  /** Comes before any other call: refuses a store from a newer version, and reads the settings. */
  open(): Promise<Settings>;
  /** The digests of up to 500 matches, where stored and current; the others need their match loaded. */
  loadDigests(matchIds: string[]): Promise<(MatchDigest | undefined)[]>;
  /** Tries again whatever is still unsaved. */
  retry(): Promise<void>;
  exportAll(onProgress?: OnProgress): Promise<Exported>;
  /** Takes a team file or a backup. Rejects with a FileProblem, before any write, if it is not sound. */
  importAll(file: unknown, options?: ImportOptions): Promise<Imported>;
}

const storedDigest = v.pipe(v.string(), v.parseJson(), matchDigestSchema);

export function createRepository(device: Device): Repository {
  const queue = createWriteQueue(device);
  const { unsaved } = queue;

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
    const text = await device.getItem(collection);
    return text === null ? undefined : decode(collection, text);
  }

  async function readSettings() {
    const text = await device.getItem('settings');
    const settings =
      text === null ? DEFAULT_SETTINGS : decode('settings', text);
    const current = encode(settings);
    if (text === null || JSON.parse(text).schemaVersion !== SCHEMA_VERSION) {
      // They go out with the first change, so that an older app knows to leave the store alone.
      unsaved.set('settings', current);
    }
    return settings;
  }

  const collections: Collections = {
    async load(collection) {
      const queued = unsaved.get(collection);
      if (queued === undefined) {
        return guarded(collection, readStored(collection));
      }
      return queued ? decode(collection, queued.text) : undefined;
    },

    async save(collection, rows, layOver) {
      unsaved.set(collection, {
        ...encode(rows),
        layOver: layOver && (text => encode(layOver(decode(collection, text)))),
      });
      await queue.flush();
    },

    async remove(collection) {
      unsaved.set(collection, null);
      await queue.flush();
    },

    async list(kind) {
      const queued = new Map<string, unknown>(unsaved);
      const keys = new Set([...(await device.getAllKeys()), ...queued.keys()]);
      return [...keys]
        .filter(key => key.startsWith(`${kind}:`) && queued.get(key) !== null)
        .map(key => key.slice(kind.length + 1));
    },
  };

  return {
    ...collections,
    open: () => guarded('settings', readSettings()),
    retry: queue.flush,

    async loadDigests(matchIds) {
      const queued = new Map(unsaved);
      const names = matchIds.map(id => `match:${id}` as const);
      const texts = await device.getMany(names.map(digestKey));
      return names.map(name => {
        const digest = v.safeParse(
          storedDigest,
          queued.has(name) ? queued.get(name)?.digest : texts[digestKey(name)],
        );
        return digest.success ? digest.output : undefined;
      });
    },

    exportAll: onProgress => exportAll(collections, onProgress),
    importAll: (file, options) => importAll(collections, file, options),
  };
}

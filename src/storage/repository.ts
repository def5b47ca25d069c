import * as v from 'valibot';
import { matchDigestSchema, type MatchDigest } from '../domain/digest';
import type { MatchRecord } from '../domain/match';
import { digestOf } from '../engine/stats/digest';
import {
  digestKey,
  schemaOf,
  type Collection,
  type RowsOf,
} from './collections';
import type { Device } from './device';
import { createWriteQueue } from './writeQueue';

/** All of the app's data. Reads include changes that are still unsaved. */
export interface Repository {
  /** Undefined if there is no such collection. Rejects if it cannot be read. */
  load<Name extends Collection>(
    collection: Name,
  ): Promise<RowsOf<Name> | undefined>;
  /** Rejects if the write fails; the next write tries it again. */
  save<Name extends Collection>(
    collection: Name,
    rows: RowsOf<Name>,
  ): Promise<void>;
  remove(collection: Collection): Promise<void>;
  /** The ids of the stored teams or matches. */
  list(kind: 'team' | 'match'): Promise<string[]>;
  /** The digests that are stored and current; the others need their match loaded. */
  loadDigests(matchIds: string[]): Promise<(MatchDigest | undefined)[]>;
  /** Tries again whatever is still unsaved. */
  retry(): Promise<void>;
}

const storedDigest = v.pipe(v.string(), v.parseJson(), matchDigestSchema);

/** A match and its digest go in one atomic write, so they never disagree. */
function matchEntries(collection: Collection, record: MatchRecord) {
  const isFinished = record.match.status === 'finished';
  return {
    [collection]: JSON.stringify(
      isFinished ? { ...record, journal: [] } : record,
    ),
    [digestKey(collection)]: JSON.stringify(digestOf(record)),
  };
}

export function createRepository(device: Device): Repository {
  const { write, protect, unsaved } = createWriteQueue(device);

  return {
    async load<Name extends Collection>(collection: Name) {
      try {
        const text = unsaved.has(collection)
          ? unsaved.get(collection)
          : await device.getItem(collection);
        return typeof text === 'string'
          ? (v.parse(schemaOf(collection), JSON.parse(text)) as RowsOf<Name>)
          : undefined;
      } catch (error) {
        protect(collection);
        throw error;
      }
    },

    save: (collection, rows) =>
      write(
        'match' in rows
          ? matchEntries(collection, rows)
          : { [collection]: JSON.stringify(rows) },
      ),

    remove: collection =>
      write({ [collection]: null, [digestKey(collection)]: null }),

    async list(kind) {
      const queued = [...unsaved.keys()];
      const keys = new Set([...(await device.getAllKeys()), ...queued]);
      return [...keys]
        .filter(key => key.startsWith(`${kind}:`) && unsaved.get(key) !== null)
        .map(key => key.slice(kind.length + 1));
    },

    async loadDigests(matchIds) {
      const keys = matchIds.map(id => digestKey(`match:${id}`));
      const texts = await device.getMany(keys);
      return keys.map(key => {
        const digest = v.safeParse(
          storedDigest,
          unsaved.get(key) ?? texts[key],
        );
        return digest.success ? digest.output : undefined;
      });
    },

    retry: () => write({}),
  };
}

import * as v from 'valibot';
import { matchRecordSchema, type MatchRecord } from '../domain/match';
import {
  SCHEMA_VERSION,
  settingsSchema,
  type Settings,
} from '../domain/settings';
import { teamRecordSchema, type TeamRecord } from '../domain/team';
import { digestOf } from '../engine/history/digest';
import { DamagedError } from './errors';
import { migrate } from './migrations';

/** The settings, one team or one match. Each is JSON under its own key. */
export type Collection = 'settings' | `team:${string}` | `match:${string}`;

export type RowsOf<Name extends Collection> = Name extends 'settings'
  ? Settings
  : Name extends `team:${string}`
    ? TeamRecord
    : MatchRecord;

/** Reads include changes that are still unsaved. */
export interface Collections {
  /** Undefined if there is no such collection. Rejects if it cannot be read. */
  load<Name extends Collection>(
    collection: Name,
  ): Promise<RowsOf<Name> | undefined>;
  /**
   * Rejects if the write fails; the next write tries it again. If the stored rows
   * could not be read before and now can, `layOver` makes what is written from them.
   */
  save<Name extends Collection>(
    collection: Name,
    rows: RowsOf<Name>,
    layOver?: (stored: RowsOf<Name>) => RowsOf<Name>,
  ): Promise<void>;
  remove(collection: Collection): Promise<void>;
  /** The ids of the stored teams or matches. */
  list(kind: 'team' | 'match'): Promise<string[]>;
}

/** A collection as the device holds it. Only a match has a digest. */
export type Stored = {
  text: string;
  digest?: string;
  /** Makes what is written from the text that it would replace unread. */
  layOver?: (storedText: string) => Stored;
};

export const digestKey = (collection: string) => `digest:${collection}`;

const versioned = (rows: object) =>
  JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...rows });

export function encode(rows: RowsOf<Collection>): Stored {
  if (!('match' in rows)) {
    return { text: versioned(rows) };
  }
  const isFinished = rows.match.status === 'finished';
  return {
    text: versioned(isFinished ? { ...rows, journal: [] } : rows),
    digest: JSON.stringify(digestOf(rows)),
  };
}

function schemaOf(collection: Collection): v.GenericSchema {
  if (collection === 'settings') {
    return settingsSchema;
  }
  return collection.startsWith('team:') ? teamRecordSchema : matchRecordSchema;
}

export function decode<Name extends Collection>(
  collection: Name,
  text: string,
) {
  const rows = v.safeParse(
    v.pipe(
      v.string(),
      v.parseJson(),
      v.looseObject({}),
      v.transform((stored): unknown =>
        migrate(stored, collection === 'settings'),
      ),
      schemaOf(collection),
    ),
    text,
    { abortEarly: true },
  );
  if (!rows.success) {
    throw new DamagedError(`${collection}: ${rows.issues[0].message}`);
  }
  return rows.output as RowsOf<Name>;
}

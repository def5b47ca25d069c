import * as v from 'valibot';
import { matchRecordSchema, type MatchRecord } from '../domain/match';
import {
  SCHEMA_VERSION,
  settingsSchema,
  type Settings,
} from '../domain/settings';
import { teamRecordSchema, type TeamRecord } from '../domain/team';
import { mendedMatch, mendedTeam } from '../engine/files/mendStored';
import type { TeamOrMatch } from '../engine/files/onDevice';
import { digestOf } from '../engine/history/digest';
import { encodeDigest } from './digests';
import { DamagedError } from './errors';
import { idIn, isMatchKey, ownKey, type Collection } from './keys';
import { migrate } from './migrations';

export type RowsOf<Name extends Collection> = Name extends 'settings'
  ? Settings
  : Name extends `team:${string}`
    ? TeamRecord
    : Name extends `match:${string}`
      ? MatchRecord
      : TeamOrMatch;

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
  /** Goes ahead of any save that is waiting, since it may make room for it. */
  remove(collection: Collection): Promise<void>;
  /** What follows the kind in each key: for teams and matches, their ids. */
  list(kind: 'team' | 'match' | 'deleted'): Promise<string[]>;
}

/** A collection as the device is to hold it. With no text it is removed. Only a match has a digest. */
export type Change = {
  text?: string;
  digest?: string;
  /** Makes what is written from the text that it would replace unread. */
  layOver?: (storedText: string) => Change;
};

const versioned = (rows: object) =>
  JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...rows });

export function encode(
  collection: Collection,
  rows: RowsOf<Collection>,
): Change {
  if (!('match' in rows)) {
    return { text: versioned(rows) };
  }
  const isFinished = rows.match.status === 'finished';
  return {
    text: versioned(isFinished ? { ...rows, journal: [] } : rows),
    digest: isMatchKey(collection) ? encodeDigest(digestOf(rows)) : undefined,
  };
}

/** A record's rows belong to its key. One that is not sound is mended as an imported one would be. */
function schemaOf(collection: Collection): v.GenericSchema {
  const key = ownKey(collection);
  if (key === 'settings') {
    return settingsSchema;
  }
  const id = idIn(key);
  return isMatchKey(key)
    ? v.union([
        v.pipe(
          matchRecordSchema,
          v.check(
            ({ match, players, events }) =>
              match.id === id &&
              [...players, ...events].every(row => row.matchId === id),
          ),
        ),
        v.lazy(() => mendedMatch(id)),
      ])
    : v.union([
        v.pipe(
          teamRecordSchema,
          v.check(
            ({ team, staff, players }) =>
              team.id === id &&
              [...staff, ...players].every(row => row.teamId === id),
          ),
        ),
        v.lazy(() => mendedTeam(id)),
      ]);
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

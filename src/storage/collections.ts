import { matchRecordSchema, type MatchRecord } from '../domain/match';
import { settingsSchema, type Settings } from '../domain/settings';
import { teamRecordSchema, type TeamRecord } from '../domain/team';

/** The settings, one team or one match. Each is JSON under its own key. */
export type Collection = 'settings' | `team:${string}` | `match:${string}`;

export type RowsOf<Name extends Collection> = Name extends 'settings'
  ? Settings
  : Name extends `team:${string}`
    ? TeamRecord
    : MatchRecord;

export function schemaOf(collection: Collection) {
  if (collection === 'settings') {
    return settingsSchema;
  }
  return collection.startsWith('team:') ? teamRecordSchema : matchRecordSchema;
}

export const digestKey = (collection: Collection) => `digest:${collection}`;

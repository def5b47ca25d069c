import random from 'lodash/random';
import type { TeamOrMatch } from '../engine/files/onDevice';

export type RecordKey = `team:${string}` | `match:${string}`;

/** A team or match in Recently deleted: `deleted:<time>:<serial>:<reason>:<its own key>`. */
export type DeletedKey = `deleted:${string}`;

/** The settings, one team or one match. Each is JSON under its own key. */
export type Collection = 'settings' | RecordKey | DeletedKey;

export type Reason = 'deleted' | 'replaced';

export const digestKey = (collection: string) => `digest:${collection}`;

export const isMatchKey = (key: Collection) => key.startsWith('match:');

export const idIn = (key: RecordKey) => key.slice(key.indexOf(':') + 1);

export const keyOf = (record: TeamOrMatch): RecordKey =>
  'match' in record ? `match:${record.match.id}` : `team:${record.team.id}`;

/** The start of the keys of all that one action puts in Recently deleted. */
export const newDeletion = (reason: Reason, now: number): DeletedKey =>
  `deleted:${now}:${random(1e9)}:${reason}`;

export function readDeletedKey(key: DeletedKey) {
  const [, time, serial, reason, ...original] = key.split(':');
  return {
    key,
    action: `${time}:${serial}`,
    at: Number(time),
    reason: reason as Reason,
    original: original.join(':') as RecordKey,
  };
}

export const isDeletedKey = (key: Collection): key is DeletedKey =>
  key.startsWith('deleted:');

/** The key that a collection had before it went to Recently deleted, or still has. */
export const ownKey = (key: Collection) =>
  isDeletedKey(key) ? readDeletedKey(key).original : key;

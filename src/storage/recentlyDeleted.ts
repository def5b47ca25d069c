import { millisecondsInDay } from 'date-fns/constants';
import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import type { TeamOrMatch } from '../engine/files/onDevice';
import { withClockPaused } from '../engine/match/commands/clock';
import type { Collections } from './collections';
import {
  isMatchKey,
  keyOf,
  newDeletion,
  readDeletedKey,
  type DeletedKey,
  type Reason,
} from './keys';

export const DAYS_KEPT = 30;

/** One row of Recently deleted: a match or a team. `keys` also has the matches that went with a team. */
export type DeletedItem = ReturnType<typeof readDeletedKey> & {
  keys: DeletedKey[];
};

export const daysLeft = ({ at }: DeletedItem, now: number) =>
  DAYS_KEPT - Math.max(0, Math.floor((now - at) / millisecondsInDay));

/** Puts copies in Recently deleted. The originals may be removed or replaced at once: those writes wait for these. */
export function keepCopies(
  store: Collections,
  reason: Reason,
  records: TeamOrMatch[],
) {
  const now = Date.now();
  const deletion = newDeletion(reason, now);
  const keyFor = (record: TeamOrMatch): DeletedKey =>
    `${deletion}:${keyOf(record)}`;
  const writes = records.map(record =>
    store.save(
      keyFor(record),
      'match' in record ? withClockPaused(record, now) : record,
    ),
  );
  return { keys: records.map(keyFor), written: Promise.all(writes) };
}

/** Newest first, from the keys alone. */
export async function listDeleted(store: Collections): Promise<DeletedItem[]> {
  const copies = (await store.list('deleted')).map(rest =>
    readDeletedKey(`deleted:${rest}`),
  );
  const items = Object.values(groupBy(copies, 'action')).flatMap(together => {
    const team = together.find(({ original }) => !isMatchKey(original));
    return team?.reason === 'deleted'
      ? { ...team, keys: together.map(({ key }) => key) }
      : together.map(copy => ({ ...copy, keys: [copy.key] }));
  });
  return orderBy(items, 'at', 'desc');
}

import noop from 'lodash/noop';
import partition from 'lodash/partition';
import { create } from 'zustand';
import { sortRecords, type TeamOrMatch } from '../engine/files/onDevice';
import { idIn, isMatchKey, type DeletedKey } from '../storage/keys';
import { putBack } from '../storage/putBack';
import {
  daysLeft,
  keepCopies,
  listDeleted,
  type DeletedItem,
} from '../storage/recentlyDeleted';
import { forgetHistory, loadHistory } from './history';
import { showImported } from './imported';
import { deleteMatch } from './matches';
import { persist, repository } from './persistence';
import { removeTeam, useTeams } from './teams';

/** Undefined until it has been listed, and null if it could not be. */
export const useRecentlyDeleted = create<{ items?: DeletedItem[] | null }>(
  () => ({}),
);

const remove = (keys: DeletedKey[]) =>
  persist(Promise.all(keys.map(key => repository().remove(key))));

export const keysOf = (items: DeletedItem[]) =>
  items.flatMap(({ keys }) => keys);

/** Lists Recently deleted, and removes what has been there for its 30 days. */
export async function loadRecentlyDeleted() {
  const all = await listDeleted(repository()).catch(() => null);
  const [items, expired] = partition(
    all,
    item => daysLeft(item, Date.now()) > 0,
  );
  if (expired.length > 0) {
    remove(keysOf(expired));
  }
  useRecentlyDeleted.setState({ items: all && items });
  return items;
}

export type WayToDelete = 'recoverably' | 'forGood';

/** Deletes a match, or a team with its matches. Returns the keys of the copies in Recently deleted. */
export function deleteRecords(records: TeamOrMatch[], way: WayToDelete) {
  const { keys, written } = keepCopies(
    repository(),
    'deleted',
    way === 'recoverably' ? records : [],
  );
  // The removals wait for the copies, and fail with them.
  written.catch(noop);
  const { teams, matches } = sortRecords(records);
  // Reading the rest again is quicker than sorting the history once for each match.
  if (matches.length > 1) {
    forgetHistory();
  }
  matches.forEach(({ match }) => deleteMatch(match.id));
  teams.forEach(({ team }) => removeTeam(team.id));
  return keys;
}

/** Says whether everything is saved afterwards. */
export async function removeForGood(keys: DeletedKey[]) {
  const [isSaved] = await Promise.all([remove(keys), loadRecentlyDeleted()]);
  return isSaved;
}

/** Whether the device has a version of it, as it may after a restore even if it was deleted. */
export async function isPlaceTaken({ original }: DeletedItem) {
  const id = idIn(original);
  return isMatchKey(original)
    ? (await loadHistory()).some(({ match }) => match.id === id)
    : useTeams.getState().teams.has(id);
}

/** Rejects if the device's teams cannot be listed. */
export async function putBackItem(item: DeletedItem) {
  // A read of the history may store a match again, which must not land on top of this.
  await loadHistory();
  const done = await putBack(repository(), item);
  await showImported(done);
  await (done.spent.length > 0
    ? removeForGood(done.spent)
    : loadRecentlyDeleted());
  return done;
}

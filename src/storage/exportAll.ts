import noop from 'lodash/noop';
import type { BackupFile } from '../domain/exportFile';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { backupOf, backupsWithinLimit } from '../engine/files/fileContents';
import type { StoredById } from '../engine/files/onDevice';
import type { Skipped } from '../engine/files/problems';
import type { Collections } from './collections';
import {
  checkInSteps,
  readMatches,
  readTeams,
  tryLoad,
  type OnProgress,
} from './records';

export type Exported = {
  /** One, unless the history is over the size limit. Each restores by itself. */
  files: BackupFile[];
  /** What could not be read. */
  leftOut: { teams: string[]; matches: string[]; settings: boolean };
  /** What was read, and is left out because an import would refuse it. */
  unsound: Skipped[];
};

const unreadableIds = (stored: StoredById<object>) =>
  [...stored.keys()].filter(id => typeof stored.get(id) === 'string');

export async function exportAll(
  store: Collections,
  onProgress: OnProgress = noop,
): Promise<Exported> {
  const stored = (await tryLoad(store, 'settings')) ?? DEFAULT_SETTINGS;
  const settings = typeof stored === 'string' ? undefined : stored;
  const teams = await readTeams(store);
  const matches = await readMatches(store, { onProgress });
  const now = Date.now();
  const sound = await checkInSteps(
    backupOf({ teams, matches }, settings, now),
    onProgress,
    'store',
  );
  return {
    files: backupsWithinLimit(sound, settings, now),
    leftOut: {
      teams: unreadableIds(teams),
      matches: unreadableIds(matches),
      settings: !settings,
    },
    unsound: sound.skipped,
  };
}

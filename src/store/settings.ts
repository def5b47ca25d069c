import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';
import { create } from 'zustand';
import type { Match } from '../domain/match';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import { toDateTime } from '../engine/dates';
import { DamagedError, NewerStoreError } from '../storage/errors';
import {
  noteUnreadable,
  persist,
  repository,
  usePersistence,
} from './persistence';

export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);

/** While the stored settings have not been read: the changes to lay over them once they are. */
let changedUnread: Partial<Settings> | undefined;

export async function loadSettings() {
  changedUnread = undefined;
  try {
    useSettings.setState(await repository().open(), true);
  } catch (error) {
    useSettings.setState(DEFAULT_SETTINGS, true);
    if (error instanceof NewerStoreError) {
      usePersistence.setState({ launch: 'newerStore' });
      return;
    }
    // Damaged settings have been copied aside, and start afresh.
    changedUnread = error instanceof DamagedError ? undefined : {};
    noteUnreadable('settings', error);
  }
}

function layOver(stored: Settings) {
  useSettings.setState({ ...stored, ...changedUnread }, true);
  changedUnread = undefined;
  return useSettings.getState();
}

export function updateSettings(changes: Partial<Settings>) {
  useSettings.setState(changes);
  changedUnread &&= { ...changedUnread, ...changes };
  // Which match is open is not worth a "Not saved" over a match that is being saved.
  if (!changedUnread || !isEmpty(omit(changedUnread, 'openMatchId'))) {
    persist(repository().save('settings', useSettings.getState(), layOver));
  }
}

/** Remembers a backup of these matches, unless the store could not be opened. */
export function noteExport(matches: Match[]) {
  if (!usePersistence.getState().launch) {
    updateSettings({
      lastExportAt: toDateTime(new Date()),
      resultsAtExport: matches.filter(({ status }) => status === 'finished')
        .length,
    });
  }
}

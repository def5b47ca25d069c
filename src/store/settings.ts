import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';
import { create } from 'zustand';
import type { Language } from '../domain/languages';
import type { Match } from '../domain/match';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import { toDateTime } from '../engine/dates';
import { activateLanguage } from '../i18n/language';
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
  let error: unknown;
  let settings = DEFAULT_SETTINGS;
  try {
    settings = await repository().open();
  } catch (thrown) {
    error = thrown;
  }
  useSettings.setState(settings, true);
  // First, since a warning needs its words.
  await activateLanguage(settings.language);
  if (error instanceof NewerStoreError) {
    usePersistence.setState({ launch: 'newerStore' });
  } else if (error) {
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

/** With none, the app follows the device. */
export function chooseLanguage(language?: Language) {
  updateSettings({ language });
  return activateLanguage(language);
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

import { create } from 'zustand';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import { DamagedError, NewerStoreError } from '../storage/errors';
import {
  persist,
  repository,
  retryUnsaved,
  usePersistence,
  warnOfUnreadable,
} from './persistence';

export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);

/** While the stored settings cannot be read: the changes to lay over them once they can. */
let waiting: Partial<Settings> | undefined;

/** Undefined if the device gives no answer. Damaged settings have been copied aside, and start afresh. */
async function openStore() {
  try {
    return await repository().open();
  } catch (error) {
    if (error instanceof DamagedError) {
      warnOfUnreadable('The settings');
      return DEFAULT_SETTINGS;
    }
    if (error instanceof NewerStoreError) {
      usePersistence.setState({ isFromNewerVersion: true });
      return DEFAULT_SETTINGS;
    }
    return undefined;
  }
}

export async function loadSettings() {
  const stored = await openStore();
  waiting = stored ? undefined : {};
  useSettings.setState(stored ?? DEFAULT_SETTINGS, true);
  if (!stored) {
    warnOfUnreadable('The settings');
  }
}

const save = () => repository().save('settings', useSettings.getState());

async function saveOverStored() {
  const stored = await openStore();
  if (waiting && stored) {
    useSettings.setState({ ...stored, ...waiting }, true);
    usePersistence.setState({ heldBack: undefined });
    waiting = undefined;
    await save();
  } else if (Object.keys(waiting ?? {}).some(key => key !== 'openMatchId')) {
    // Which match is open is not worth a "Not saved" over a match that is being saved.
    throw new Error('The settings cannot be read');
  }
}

export function updateSettings(changes: Partial<Settings>) {
  useSettings.setState(changes);
  if (waiting) {
    waiting = { ...waiting, ...changes };
    usePersistence.setState({ heldBack: saveOverStored });
    retryUnsaved();
  } else {
    persist(save());
  }
}

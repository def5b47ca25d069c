import { create } from 'zustand';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import { loadOrWarn, persist, repository } from './persistence';

export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);

export async function loadSettings() {
  const stored = await loadOrWarn('settings', 'The settings');
  useSettings.setState(stored ?? DEFAULT_SETTINGS, true);
}

export function updateSettings(changes: Partial<Settings>) {
  useSettings.setState(changes);
  persist(repository().save('settings', useSettings.getState()));
}

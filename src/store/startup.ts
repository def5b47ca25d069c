import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Repository } from '../storage/repository';
import { forgetHistory } from './history';
import { loadMatch, useMatches } from './matches';
import { retryUnsaved, usePersistence } from './persistence';
import { loadSettings, useSettings } from './settings';
import { loadTeams } from './teams';

/** Fills the stores with the settings, the teams and the open match. It reads no history. */
export async function loadStores(repository: Repository) {
  usePersistence.setState({ repository, hasUnsaved: false }, true);
  useMatches.setState({ records: new Map() });
  forgetHistory();
  // The settings hold the store's version, which decides whether the rest may be read.
  await loadSettings();
  if (!usePersistence.getState().isFromNewerVersion) {
    const { openMatchId } = useSettings.getState();
    await Promise.all([openMatchId && loadMatch(openMatchId), loadTeams()]);
  }
}

/** It is 'ready' once the first screen has what it needs. */
export function useStartup(repository: Repository) {
  const [isReady, setReady] = useState(false);
  const isFromNewerVersion = usePersistence(state => state.isFromNewerVersion);
  useEffect(() => {
    loadStores(repository).then(() => setReady(true));
    const leaving = AppState.addEventListener('change', state => {
      if (state !== 'active') {
        retryUnsaved();
      }
    });
    return () => leaving.remove();
  }, [repository]);
  if (isFromNewerVersion) {
    return 'newerStore';
  }
  return isReady ? 'ready' : 'loading';
}

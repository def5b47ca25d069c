import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Repository } from '../storage/repository';
import { forgetHistory } from './history';
import { loadMatch, useMatches } from './matches';
import { retryUnsaved, usePersistence } from './persistence';
import { loadSettings, useSettings } from './settings';
import { loadTeams } from './teams';

async function loadOpenMatch() {
  await loadSettings();
  const { openMatchId } = useSettings.getState();
  if (openMatchId) {
    await loadMatch(openMatchId);
  }
}

/** Fills the stores with the settings, the teams and the open match. It reads no history. */
export async function loadStores(repository: Repository) {
  usePersistence.setState({ repository, hasUnsaved: false });
  useMatches.setState({ records: new Map() });
  forgetHistory();
  await Promise.all([loadOpenMatch(), loadTeams()]);
}

/** True once the first screen has what it needs. */
export function useStartup(repository: Repository) {
  const [isReady, setReady] = useState(false);
  useEffect(() => {
    loadStores(repository).then(() => setReady(true));
    const leaving = AppState.addEventListener('change', state => {
      if (state !== 'active') {
        retryUnsaved();
      }
    });
    return () => leaving.remove();
  }, [repository]);
  return isReady;
}

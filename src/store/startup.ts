import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Repository } from '../storage/repository';
import { forgetHistory } from './history';
import { loadMatch, useMatches } from './matches';
import { persist, retryUnsaved, usePersistence } from './persistence';
import { loadRecentlyDeleted } from './recentlyDeleted';
import { loadSettings, useSettings } from './settings';
import { loadTeams } from './teams';

const launchFault = () => {
  const { launch } = usePersistence.getState();
  return launch === 'loading' ? undefined : launch;
};

/**
 * Fills the stores with the settings, the teams and the open match. It reads no history.
 * With `despiteStalls`, what does not answer is only warned of.
 */
export async function loadStores(
  repository: Repository,
  despiteStalls = false,
) {
  const launch = despiteStalls ? undefined : 'loading';
  usePersistence.setState(
    // Android can start the app again in the same process, with its changes still unsaved.
    before => ({
      repository,
      hasUnsaved: before.hasUnsaved && before.repository === repository,
      launch,
    }),
    true,
  );
  repository.followLateWrites(persist);
  useMatches.setState({ records: new Map() });
  forgetHistory();
  // The settings hold the store's version, which decides whether the rest may be read.
  await loadSettings();
  if (!launchFault()) {
    const { openMatchId } = useSettings.getState();
    await Promise.all([openMatchId && loadMatch(openMatchId), loadTeams()]);
  }
  usePersistence.setState({ launch: launchFault() });
  return launchFault() ?? 'ready';
}

type Stage = 'loading' | Awaited<ReturnType<typeof loadStores>>;

/** The stage is 'ready' once the first screen has what it needs. `load` tries again. */
export function useStartup(repository: Repository) {
  const [stage, setStage] = useState<Stage>('loading');
  const load = useCallback(
    (despiteStalls?: boolean) =>
      loadStores(repository, despiteStalls).then(setStage),
    [repository],
  );
  useEffect(() => {
    load();
    const leaving = AppState.addEventListener('change', state => {
      if (state !== 'active' && !usePersistence.getState().launch) {
        retryUnsaved();
        // Listing clears out what has expired, at a time when nobody waits for it.
        loadRecentlyDeleted();
      }
    });
    return () => leaving.remove();
  }, [load]);
  return { stage, load };
}

import type { ImportOptions, OnProgress } from '../storage/transfer';
import { forgetHistory, loadHistory, noteInHistory } from './history';
import { replaceOpenedMatches } from './matches';
import { repository, retryUnsaved, usePersistence } from './persistence';
import { updateSettings } from './settings';
import { useTeams } from './teams';

export async function exportData(onProgress: OnProgress) {
  const exported = await repository().exportAll(onProgress);
  exported.leftOut.matches.forEach(id => noteInHistory(id));
  return exported;
}

/** Imports a file, and shows what came in on every screen at once. */
export async function importData(file: unknown, options?: ImportOptions) {
  // A read of the history may store a match again, which must not land on top of the import.
  await loadHistory();
  const imported = await repository().importAll(file, options);
  useTeams.setState(({ teams }) => ({
    teams: new Map([
      ...teams,
      ...imported.teams.map(record => [record.team.id, record] as const),
    ]),
  }));
  if (imported.isBackup) {
    replaceOpenedMatches(imported.matches);
    forgetHistory();
  }
  if (imported.settings) {
    updateSettings(imported.settings);
  }
  if (imported.outcome === 'writeFailed') {
    usePersistence.setState({ hasUnsaved: true });
  } else if (usePersistence.getState().hasUnsaved) {
    await retryUnsaved();
  }
  return imported;
}

import type { Imported } from '../storage/transfer';
import { forgetHistory } from './history';
import { replaceOpenedMatches } from './matches';
import { retryUnsaved, usePersistence } from './persistence';
import { updateSettings } from './settings';
import { useTeams } from './teams';

/** Shows what an import brought in on every screen at once. */
export async function showImported(imported: Imported) {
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
}

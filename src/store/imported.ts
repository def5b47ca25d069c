import type { CarriedOut } from '../storage/importAll';
import { forgetHistory } from './history';
import { replaceOpenedMatches } from './matches';
import { retryUnsaved, usePersistence } from './persistence';
import { updateSettings } from './settings';
import { useTeams } from './teams';

/** Shows what was imported or put back on every screen at once. */
export async function showImported(imported: CarriedOut) {
  const arrived = [...imported.teams, ...imported.amended.teams];
  const matches = [...imported.matches, ...imported.amended.matches];
  useTeams.setState(({ teams }) => ({
    teams: new Map([
      ...teams,
      ...arrived.map(record => [record.team.id, record] as const),
    ]),
  }));
  if (matches.length > 0) {
    replaceOpenedMatches(matches);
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

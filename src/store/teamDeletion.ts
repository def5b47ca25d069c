import type { Player, Team } from '../domain/team';
import { readable } from '../engine/files/onDevice';
import { digestOf } from '../engine/history/digest';
import { accept, refuse } from '../engine/outcome';
import {
  matchesLostWith,
  matchesToRename,
  withNameSnapshot,
} from '../engine/teams/deletion';
import { removePlayer } from '../engine/teams/players';
import { readMatches } from '../storage/records';
import { loadHistory } from './history';
import { saveMatch } from './matches';
import { repository } from './persistence';
import { runOnTeam, useTeams } from './teams';

/**
 * Rejects if a match may be readable another time. One whose text is damaged is
 * passed over: only a backup brings it back, and that brings its teams too.
 */
async function readAllOf(ids: string[]) {
  const found = await readMatches(repository(), { ids });
  if ([...found.values()].includes('unreachable')) {
    throw new Error('A match could not be read');
  }
  return readable(found);
}

/** The history leaves out what it could not read, and a deletion must overlook nothing. */
export async function wholeHistory() {
  const digests = await loadHistory();
  const known = new Set(digests.map(({ match }) => match.id));
  const stored = await repository().list('match');
  const missed = await readAllOf(stored.filter(id => !known.has(id)));
  return [...digests, ...missed.map(digestOf)];
}

const inDoubt = (name: string) =>
  refuse({ code: 'unreadMatchMayDepend', name });

/** The matches that deleting a team would take with it, and the records for `deleteRecords`. */
export async function planTeamDeletion(team: Team) {
  try {
    const lost = matchesLostWith(team, await wholeHistory());
    if (!lost.ok) {
      return lost;
    }
    const played = await readAllOf(lost.value.map(({ id }) => id));
    const record = useTeams.getState().teams.get(team.id);
    return record
      ? accept({ matches: lost.value, records: [...played, record] })
      : refuse({ code: 'teamGone' });
  } catch {
    return inDoubt(team.name);
  }
}

/** The way to delete a player, who stays in past matches under today's name. */
export async function planPlayerDeletion(player: Player) {
  try {
    const stale = matchesToRename(player, await wholeHistory());
    if (!stale.ok) {
      return stale;
    }
    const records = await readAllOf(stale.value);
    return accept({
      carryOut() {
        records.forEach(record => saveMatch(withNameSnapshot(record, player)));
        runOnTeam(player.teamId, removePlayer(player.id));
      },
    });
  } catch {
    return inDoubt(player.name);
  }
}

import type { MatchRecord } from '../domain/match';
import type { Player, Team } from '../domain/team';
import { accept, refuse } from '../engine/outcome';
import { digestOf } from '../engine/history/digest';
import {
  matchesLostWith,
  matchesToRename,
  withNameSnapshot,
} from '../engine/teams/deletion';
import { removePlayer } from '../engine/teams/players';
import { DamagedError } from '../storage/errors';
import { forgetHistory, loadHistory } from './history';
import { deleteMatch, saveMatch } from './matches';
import { repository } from './persistence';
import { removeTeam, runOnTeam } from './teams';

/**
 * Rejects if a match may be readable another time. One whose text is damaged is
 * passed over: only a backup brings it back, and that brings its teams too.
 */
async function readMatches(matchIds: string[]) {
  const records: MatchRecord[] = [];
  for (const id of matchIds) {
    try {
      const record = await repository().load(`match:${id}`);
      records.push(...(record ? [record] : []));
    } catch (error) {
      if (!(error instanceof DamagedError)) {
        throw error;
      }
    }
  }
  return records;
}

/** The history leaves out what it could not read, and a deletion must overlook nothing. */
async function wholeHistory() {
  const digests = await loadHistory();
  const known = new Set(digests.map(({ match }) => match.id));
  const stored = await repository().list('match');
  const missed = await readMatches(stored.filter(id => !known.has(id)));
  return [...digests, ...missed.map(digestOf)];
}

const inDoubt = (name: string) =>
  refuse({ code: 'unreadMatchMayDepend', name });

/** What deleting a team would take with it, and the way to go ahead. */
export async function planTeamDeletion(team: Team) {
  try {
    const lost = matchesLostWith(team, await wholeHistory());
    if (!lost.ok) {
      return lost;
    }
    return accept({
      matches: lost.value,
      carryOut() {
        // Reading the rest again is quicker than sorting the history once for each match.
        if (lost.value.length > 0) {
          forgetHistory();
        }
        // The team goes last, so that an interruption leaves no match without it.
        lost.value.forEach(({ id }) => deleteMatch(id));
        removeTeam(team.id);
      },
    });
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
    const records = await readMatches(stale.value);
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

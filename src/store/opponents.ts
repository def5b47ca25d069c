import type { Match, MatchRecord } from '../domain/match';
import type { TeamRecord } from '../domain/team';
import { accept } from '../engine/outcome';
import { isOnlyAName, opponentNamed } from '../engine/teams/opponents';
import { engineContext } from './context';
import { matchRecord, saveMatch } from './matches';
import { areChangesSaved } from './persistence';
import { planTeamDeletion } from './teamDeletion';
import { holdTeam, removeTeam, runOnTeam, useTeams } from './teams';

/** For each opponent that has only been typed, what is stored under its id. */
const underTyped = new Map<string, TeamRecord | undefined>();

/** The opponent that a name typed in a match means. A new name or spelling shows at once, and is stored with the match. */
export function typedOpponent(
  name: string,
  match: Match,
): Pick<Match, 'opponentId' | 'createdOpponent'> {
  const { teams } = useTeams.getState();
  const opponent = opponentNamed(
    name,
    [...teams.values()],
    engineContext(),
    match.opponentId,
  );
  const opponentId = opponent.team.id;
  if (teams.get(opponentId) !== opponent) {
    if (!underTyped.has(opponentId)) {
      underTyped.set(opponentId, teams.get(opponentId));
    }
    holdTeam(opponentId, opponent);
  }
  return {
    opponentId,
    createdOpponent:
      opponentId === match.opponentId
        ? match.createdOpponent
        : !teams.has(opponentId) || undefined,
  };
}

export function forgetTypedOpponents() {
  underTyped.forEach((stored, id) => holdTeam(id, stored));
  underTyped.clear();
}

/** The team that a typo in this match created goes, unless it has come into use. */
async function dropIfMistyped({ opponentId, createdOpponent }: Match) {
  const typo = useTeams.getState().teams.get(opponentId);
  if (
    createdOpponent &&
    typo &&
    isOnlyAName(typo) &&
    (await areChangesSaved()) &&
    (await planTeamDeletion(typo.team)).ok
  ) {
    removeTeam(opponentId);
  }
}

/** Call it as a match is saved: its opponent then goes out in the same write. */
export async function keepOpponent({ opponentId }: Match, before?: Match) {
  if (underTyped.delete(opponentId)) {
    runOnTeam(opponentId, accept);
  }
  forgetTypedOpponents();
  if (before && before.opponentId !== opponentId) {
    await dropIfMistyped(before);
  }
}

export function saveWithOpponent(record: MatchRecord) {
  const before = matchRecord(record.match.id)?.match;
  saveMatch(record);
  return keepOpponent(record.match, before);
}

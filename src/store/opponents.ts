import type { Match } from '../domain/match';
import { accept } from '../engine/outcome';
import { isOnlyAName, opponentNamed } from '../engine/teams/opponents';
import { engineContext } from './context';
import { areChangesSaved } from './persistence';
import { planTeamDeletion } from './teamDeletion';
import { removeTeam, saveChange, useTeams } from './teams';

/** The opponent that a name typed in a match means. A new name, or a new spelling, is saved. */
export function saveOpponent(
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
    saveChange(opponent, accept);
  }
  return {
    opponentId,
    createdOpponent:
      opponentId === match.opponentId
        ? match.createdOpponent
        : !teams.has(opponentId) || undefined,
  };
}

/** Once a match is saved with another opponent, the one that a typo in it created goes, unless it has come into use. */
export async function dropMistypedOpponent(before: Match, after: Match) {
  const typo = useTeams.getState().teams.get(before.opponentId);
  if (
    before.createdOpponent &&
    before.opponentId !== after.opponentId &&
    typo &&
    isOnlyAName(typo) &&
    (await areChangesSaved())
  ) {
    const deletion = await planTeamDeletion(typo.team);
    if (deletion.ok) {
      removeTeam(typo.team.id);
    }
  }
}

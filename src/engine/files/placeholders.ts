import { PLACEHOLDER_NAME } from '../../domain/exportFile';
import type { Team, TeamRecord } from '../../domain/team';
import { createTeam } from '../teams/createTeam';
import type { Records } from './onDevice';

/** Stands for a team that is lost, so that its matches are not. */
export const placeholderTeam = (
  {
    id,
    kind,
    name = PLACEHOLDER_NAME,
  }: Pick<Team, 'id' | 'kind'> & Partial<Team>,
  now: number,
) => createTeam({ kind, name }, { now, newId: () => id });

export const isUntouchedPlaceholder = ({ team, staff, players }: TeamRecord) =>
  team.name === PLACEHOLDER_NAME && staff.length + players.length === 0;

/** One for each team that the matches name and the records lack. */
export function placeholdersFor({ teams, matches }: Records, now: number) {
  const kinds = new Map<string, Team['kind']>();
  for (const { match } of matches) {
    kinds.set(match.teamId, 'own').set(match.opponentId, 'opponent');
  }
  teams.forEach(({ team }) => kinds.delete(team.id));
  return [...kinds].map(([id, kind]) => placeholderTeam({ id, kind }, now));
}

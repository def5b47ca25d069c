import type { Team, TeamRecord } from '../../domain/team';
import type { Context } from '../outcome';

export function createTeam(
  fields: Pick<Team, 'kind' | 'name' | 'shortName' | 'colour' | 'notes'>,
  { now, newId }: Context,
): TeamRecord {
  const createdAt = new Date(now).toISOString();
  return {
    team: {
      ...fields,
      id: newId(),
      archived: false,
      createdAt,
      updatedAt: createdAt,
    },
    staff: [],
    players: [],
  };
}

import sortBy from 'lodash/sortBy';
import type { TeamRecord } from '../../domain/team';
import type { Context } from '../outcome';
import { foldText } from '../text';
import { createTeam } from './identity';

/**
 * The opponent that a typed name means: a known one, regardless of case,
 * accents and spacing, or else a new one. Among namesakes `currentId` wins.
 */
export function opponentNamed(
  name: string,
  teams: TeamRecord[],
  context: Context,
  currentId?: string,
): TeamRecord {
  const namesakes = teams.filter(
    ({ team }) =>
      team.kind === 'opponent' && foldText(team.name) === foldText(name),
  );
  const [known] = sortBy(namesakes, [
    ({ team }) => team.id !== currentId,
    ({ team }) => team.archived,
  ]);
  return (
    known ??
    createTeam({ kind: 'opponent', name: name.replace(/\s+/g, ' ') }, context)
  );
}

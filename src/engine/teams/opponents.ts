import sortBy from 'lodash/sortBy';
import type { TeamRecord } from '../../domain/team';
import type { Context } from '../outcome';
import { foldText } from '../text';
import { createTeam } from './createTeam';

/** Matches regardless of case, accents and spacing. Among namesakes `currentId` wins. */
export function knownOpponent(
  name: string,
  teams: TeamRecord[],
  currentId?: string,
) {
  const namesakes = teams.filter(
    ({ team }) =>
      team.kind === 'opponent' && foldText(team.name) === foldText(name),
  );
  return sortBy(namesakes, [
    ({ team }) => team.id !== currentId,
    ({ team }) => team.archived,
  ])[0];
}

/** The opponent that a typed name means: a known one, or else a new one. */
export const opponentNamed = (
  name: string,
  teams: TeamRecord[],
  context: Context,
  currentId?: string,
): TeamRecord =>
  knownOpponent(name, teams, currentId) ??
  createTeam({ kind: 'opponent', name: name.replace(/\s+/g, ' ') }, context);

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

/** The opponent that a typed name means: a known one, or else a new one. The match's own takes the new spelling. */
export function opponentNamed(
  typed: string,
  teams: TeamRecord[],
  context: Context,
  currentId?: string,
): TeamRecord {
  const name = typed.replace(/\s+/g, ' ');
  const known = knownOpponent(name, teams, currentId);
  if (!known) {
    return createTeam({ kind: 'opponent', name }, context);
  }
  const isRespelled = known.team.id === currentId && known.team.name !== typed;
  return isRespelled ? { ...known, team: { ...known.team, name } } : known;
}

/** Nothing has been entered for the team, so nothing is lost with it. */
export const isOnlyAName = ({ team, staff, players }: TeamRecord) =>
  !team.shortName &&
  !team.colour &&
  !team.notes &&
  staff.length + players.length === 0;

import sortBy from 'lodash/sortBy';
import type { Team, TeamRecord } from '../../domain/team';
import { foldText } from '../text';

/** By name, with the archived ones last. */
export const teamsOfKind = (teams: TeamRecord[], kind: Team['kind']) =>
  sortBy(
    teams.filter(({ team }) => team.kind === kind),
    [({ team }) => team.archived, ({ team }) => foldText(team.name)],
  );

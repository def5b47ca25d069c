import { LIMITS } from '../../domain/limits';
import {
  playerSchema,
  staffMemberSchema,
  type Team,
  type TeamRecord,
} from '../../domain/team';
import { mendPlayer, mendStaffMember } from './mend';
import { FileProblem } from './problems';
import { checkUnique, parseRows, valuesOf, type FileRow } from './rows';

export function readTeam(
  team: Team,
  staffRows: FileRow[],
  playerRows: FileRow[],
): TeamRecord {
  if (playerRows.length > LIMITS.squad) {
    throw new FileProblem({
      code: 'squadTooLarge',
      name: team.name,
      players: playerRows.length,
      limit: LIMITS.squad,
    });
  }
  const staff = parseRows(staffMemberSchema, staffRows, mendStaffMember);
  const players = parseRows(playerSchema, playerRows, mendPlayer);
  checkUnique(staff, 'id');
  checkUnique(players, 'id', 'number');
  // As in the player editor, naming another captain moves the flag.
  const captain = players.filter(({ value }) => value.captain).at(-1);
  return {
    team,
    staff: valuesOf(staff),
    players: players.map(row => ({ ...row.value, captain: row === captain })),
  };
}

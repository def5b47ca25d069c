import { LIMITS } from '../../domain/limits';
import {
  playerSchema,
  staffMemberSchema,
  teamSchema,
  type TeamRecord,
} from '../../domain/team';
import { mendPlayer, mendStaffMember, mendTeam } from './mend';
import { FileProblem } from './problems';
import {
  checkUnique,
  parseRow,
  parseRows,
  storable,
  valuesOf,
  type FileRow,
} from './rows';

export function readTeam(
  teamRow: FileRow,
  staffRows: FileRow[],
  playerRows: FileRow[],
): TeamRecord {
  const team = parseRow(teamSchema, teamRow, mendTeam).value;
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
  const record = {
    team,
    staff: valuesOf(staff),
    players: players.map(row => ({ ...row.value, captain: row === captain })),
  };
  return storable(record, teamRow);
}

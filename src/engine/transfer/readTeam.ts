import { LIMITS } from '../../domain/limits';
import {
  playerSchema,
  staffMemberSchema,
  type Team,
  type TeamRecord,
} from '../../domain/team';
import { mendPlayer, mendStaffMember } from './mend';
import { faultyFile } from './problems';
import { checkUnique, parseRows, valuesOf, type Row } from './rows';

export function readTeam(
  team: Team,
  staffRows: Row[],
  playerRows: Row[],
): TeamRecord {
  if (playerRows.length > LIMITS.squad) {
    throw faultyFile(
      `${team.name} has ${playerRows.length} players. A squad holds at most ${LIMITS.squad} players.`,
    );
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

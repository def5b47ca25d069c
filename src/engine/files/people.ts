import differenceBy from 'lodash/differenceBy';
import unionBy from 'lodash/unionBy';
import { LIMITS } from '../../domain/limits';
import type { TeamRecord } from '../../domain/team';
import { numberClash } from '../shirtNumbers';
import { captainOf } from '../teams/players';

/** Adds those whom the team lacks, while there is room. They take nobody's number or armband. */
export function withPeopleAdded(
  record: TeamRecord,
  { staff, players }: Pick<TeamRecord, 'staff' | 'players'>,
): TeamRecord {
  const squad = record.players;
  const added = differenceBy(players, squad, 'id').map(player => ({
    ...player,
    number: numberClash(player.number, squad) ? undefined : player.number,
    captain: player.captain && !captainOf(squad),
  }));
  return {
    ...record,
    staff: unionBy(record.staff, staff, 'id'),
    players: [...squad, ...added].slice(0, LIMITS.squad),
  };
}

import differenceBy from 'lodash/differenceBy';
import type { MatchRecord } from '../../domain/match';
import type { Player, TeamRecord } from '../../domain/team';
import { digestOf } from '../history/digest';
import { matchesToRename, withNameSnapshot } from '../teams/deletion';
import type { Contents } from './contents';
import { differencesIn } from './differences';
import {
  readable,
  type OnDevice,
  type Records,
  type TeamOrMatch,
} from './onDevice';
import { withPeopleAdded } from './people';

/** What to store: the records that arrive, and what follows from them. */
export type Plan = Records &
  Pick<Contents, 'settings'> & {
    /** The device's records that they take the place of, for Recently deleted. */
    replaced: TeamOrMatch[];
    /** The device's own records, which lose nothing: teams with people added, and matches with a leaver's last name. */
    amended: Records;
    playersAdded: number;
    /** Players whom an arriving team lacks, and who cannot leave it yet. */
    staying: Player[];
    /** How many the device holds and cannot read. They are left alone. */
    unreachable: number;
  };

/** The device's players whom these versions of their teams lack. */
export const playersLeaving = (teams: TeamRecord[], held: OnDevice['teams']) =>
  teams.flatMap(({ team, players }) => {
    const ours = held.get(team.id);
    return typeof ours === 'object'
      ? differenceBy(ours.players, players, 'id')
      : [];
  });

/** As when a player is deleted: nobody leaves a live match, and past ones keep today's name. */
function seeOff(leaving: Player[], arriving: MatchRecord[], held: OnDevice) {
  if ([...held.matches.values()].includes('unreachable')) {
    return { staying: leaving, renamed: [] };
  }
  const leavers = new Set<unknown>(leaving.map(({ id }) => id));
  const kept = differenceBy(readable(held.matches), arriving, 'match.id');
  const history = [...kept, ...arriving]
    .filter(({ players }) => players.some(each => leavers.has(each.playerId)))
    .map(digestOf);
  const outcomes = leaving.map(player => ({
    player,
    stale: matchesToRename(player, history),
  }));
  return {
    staying: outcomes.flatMap(({ player, stale }) => (stale.ok ? [] : player)),
    renamed: kept.flatMap(record => {
      const players = outcomes.flatMap(({ player, stale }) =>
        stale.ok && stale.value.includes(record.match.id) ? player : [],
      );
      return players.length > 0 ? players.reduce(withNameSnapshot, record) : [];
    }),
  };
}

/** Stores records in place of whatever the device has under their ids. */
export function planOverwrite(records: Records, held: OnDevice): Plan {
  const heldAs = (record: TeamOrMatch) =>
    'match' in record
      ? held.matches.get(record.match.id)
      : held.teams.get(record.team.id);
  const isReachable = (record: TeamOrMatch) => heldAs(record) !== 'unreachable';
  const matches = records.matches.filter(isReachable);
  const leaving = playersLeaving(records.teams, held.teams);
  const { staying, renamed } = seeOff(leaving, matches, held);
  const teams = records.teams.filter(isReachable).map(record =>
    withPeopleAdded(record, {
      staff: [],
      players: staying.filter(({ teamId }) => teamId === record.team.id),
    }),
  );
  const arriving = [...teams, ...matches];
  return {
    teams,
    matches,
    replaced: arriving.flatMap(theirs => {
      const ours = heldAs(theirs);
      return typeof ours === 'object' &&
        differencesIn({ ours, theirs }).length > 0
        ? ours
        : [];
    }),
    amended: { teams: [], matches: renamed },
    playersAdded: 0,
    staying,
    unreachable:
      records.teams.length + records.matches.length - arriving.length,
  };
}

import compact from 'lodash/compact';
import defaults from 'lodash/defaults';
import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import unionBy from 'lodash/unionBy';
import uniqBy from 'lodash/uniqBy';
import * as v from 'valibot';
import * as field from '../../domain/fields';
import { LIMITS } from '../../domain/limits';
import type { Merge, TeamRecord } from '../../domain/team';
import { idFrom } from '../files/derivedIds';
import { withPeopleAdded } from '../files/people';
import { haveSameName } from '../guests/identity';
import { accept, refuse, type Outcome } from '../outcome';
import { numberClash } from '../shirtNumbers';
import { captainOf } from '../teams/players';
import type { Move } from './moves';
import type { Pairs } from './pairing';

/** A team under the ids that it and its people have in the one that it joins. */
export function rehomed(
  { team, staff, players }: TeamRecord,
  teamId: string,
  ids: Merge['ids'] = {},
): TeamRecord {
  const move = <Person extends { id: string }>(people: Person[]) =>
    uniqBy(
      people.map(each => ({ ...each, id: ids[each.id] ?? each.id, teamId })),
      'id',
    );
  return {
    team: { ...team, id: teamId },
    staff: move(staff),
    players: move(players),
  };
}

function joinedNotes({ notes: ours = '' }, { notes: theirs = '' }) {
  const fuller = [ours, theirs].find(
    each => each.includes(ours) && each.includes(theirs),
  );
  return (fuller ?? `${ours}\n\n${theirs}`) || undefined;
}

/** Two versions of one team as one. The first has the say, the second fills its blanks, and notes are joined. */
export function combined(
  ours: TeamRecord,
  theirs: TeamRecord,
): Outcome<TeamRecord> {
  if (unionBy(ours.players, theirs.players, 'id').length > LIMITS.squad) {
    return refuse({ code: 'mergedSquadTooLarge', limit: LIMITS.squad });
  }
  const twins = keyBy(theirs.players, 'id');
  const colleagues = keyBy(theirs.staff, 'id');
  const players = ours.players.map(player => {
    const twin = twins[player.id] ?? player;
    const isTaken = numberClash(twin.number, ours.players);
    return {
      ...defaults({}, player, twin),
      number: player.number ?? (isTaken ? undefined : twin.number),
      captain: player.captain || (twin.captain && !captainOf(ours.players)),
      notes: joinedNotes(player, twin),
    };
  });
  const staff = ours.staff.map(member => ({
    ...member,
    role: member.role || (colleagues[member.id]?.role ?? ''),
  }));
  const team = {
    ...defaults({}, ours.team, theirs.team),
    archived: ours.team.archived && theirs.team.archived,
    notes: joinedNotes(ours.team, theirs.team),
  };
  const wordy = [team, ...players].find(
    ({ notes = '' }) => !v.is(field.notes, notes),
  );
  return wordy
    ? refuse({
        code: 'mergedNotesTooLong',
        name: wordy.name,
        limit: LIMITS.notes,
      })
    : accept(withPeopleAdded({ team, staff, players }, theirs));
}

/** Those without a partner get new ids, since both teams are stored until the merge is done. */
function idsAfter(staying: TeamRecord, going: TeamRecord, pairs: Pairs) {
  const fresh = (id: string) => idFrom(`${staying.team.id} ${id}`);
  const staff = going.staff.map(member => {
    const same = staying.staff.find(each => haveSameName(each, member));
    return [member.id, same?.id ?? fresh(member.id)] as const;
  });
  const players = going.players.flatMap(({ id, guestIdentity }) => {
    const known = staying.players.find(
      each => each.id === pairs[id],
    )?.guestIdentity;
    return compact([
      [id, fresh(id)] as const,
      guestIdentity && known && ([guestIdentity, known] as const),
    ]);
  });
  return { ...Object.fromEntries([...staff, ...players]), ...pairs };
}

/** The team that stays, with the other's people and a note of the merge. */
export function mergedTeam(
  staying: TeamRecord,
  going: TeamRecord,
  pairs: Pairs,
): Outcome<{ record: TeamRecord; move: Move }> {
  const intoId = staying.team.id;
  const ids = idsAfter(staying, going, pairs);
  const both = combined(staying, rehomed(going, intoId, ids));
  if (!both.ok) {
    return both;
  }
  const merge = { teamId: going.team.id, ids };
  const inherited = (going.team.merges ?? []).map(earlier => ({
    teamId: earlier.teamId,
    ids: { ...ids, ...mapValues(earlier.ids, id => ids[id] ?? id) },
  }));
  const merges = unionBy(
    [merge],
    inherited,
    staying.team.merges,
    'teamId',
  ).filter(({ teamId }) => teamId !== intoId);
  return accept({
    record: { ...both.value, team: { ...both.value.team, merges } },
    move: { ...merge, intoId },
  });
}

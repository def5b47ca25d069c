import partition from 'lodash/partition';
import remove from 'lodash/remove';
import union from 'lodash/union';
import type { MatchPlayer, MatchRecord } from '../../../domain/match';
import type { Player, TeamRecord } from '../../../domain/team';
import {
  identified,
  identityOfPlayer,
  isSamePerson,
  playerBehind,
  type Identity,
} from '../../guests/identity';
import { absentees, clashInMatch, squadFields } from '../../guests/roster';
import { accept, refuse, type Context } from '../../outcome';
import { byShirtNumber } from '../../teams/squad';
import { startingLineup } from '../lineup';
import { withCaches, type Command } from './command';
import { changeLineup } from './substitutions';

export const isAvailable = (player: Player) =>
  player.availability === 'available';

/** The player who should not play, if this is one. A borrowed guest goes by what their own team says. */
export function unfitPlayer(listed: Identity, club: Player[]) {
  const player =
    club.find(({ id }) => id === listed.playerId) ?? playerBehind(listed, club);
  return player && !isAvailable(player) ? player : undefined;
}

/** A match that was stored without the list has left out everyone who is not in it. */
export const leftOutOf = (record: MatchRecord, squad: Player[]) =>
  absentees(record, squad)
    .map(({ id }) => id)
    .filter(id => record.match.leftOut?.includes(id) ?? true);

/**
 * A draft follows the squad: today's names and numbers, no deleted players, and newcomers
 * on the bench. A guest who has joined is that player from now on, in the same slot.
 */
export function withTodaysSquad(
  record: MatchRecord,
  squad: Player[],
  { newId }: Context,
) {
  const leftOut = leftOutOf(record, squad);
  const [guests, members] = partition(identified(record.players), 'isGuest');
  const players = byShirtNumber(squad).flatMap((player): MatchPlayer | [] => {
    const entries = [
      ...members.filter(({ playerId }) => playerId === player.id),
      ...remove(guests, guest => isSamePerson(guest, identityOfPlayer(player))),
    ];
    const listed = entries.find(({ startSlot }) => startSlot) ?? entries[0];
    if (listed) {
      const keepsShirt = listed.ownNumber || (listed.isGuest && !player.number);
      return {
        ...listed,
        ...squadFields(player, keepsShirt ? listed : player),
      };
    }
    return isAvailable(player) && !leftOut.includes(player.id)
      ? {
          id: newId(),
          matchId: record.match.id,
          role: 'bench',
          ...squadFields(player),
        }
      : [];
  });
  return withCaches({
    ...record,
    match: { ...record.match, leftOut },
    players: [...players, ...guests],
  });
}

/** Takes people off the list, and remembers the squad players among them. */
export function withPeopleLeftOut(record: MatchRecord, personIds: string[]) {
  const { match } = record;
  const [gone, players] = partition(record.players, ({ id }) =>
    personIds.includes(id),
  );
  const leftOut =
    match.leftOut &&
    union(
      match.leftOut,
      gone.flatMap(({ playerId }) => playerId ?? []),
    );
  return withCaches({ ...record, match: { ...match, leftOut }, players });
}

export const leaveOut =
  (personIds: string[]): Command =>
  record =>
    record.match.status === 'setup'
      ? accept(withPeopleLeftOut(record, personIds))
      : refuse({ code: 'alreadyStarted' });

/** A squad player wears another number in this match, or their own again. */
export const wearNumber =
  (player: Player, number: number | undefined): Command =>
  record => {
    const listed = record.players.find(
      ({ playerId }) => playerId === player.id,
    );
    if (record.match.status !== 'setup') {
      return refuse({ code: 'alreadyStarted' });
    }
    const players = record.players.map(each =>
      each === listed ? { ...each, ...squadFields(player, { number }) } : each,
    );
    return (
      clashInMatch(record, number, listed?.id) ?? accept({ ...record, players })
    );
  };

const isSameEntry = (one: MatchPlayer, other: MatchPlayer) =>
  one.id === other.id || isSamePerson(one, other);

/** Gives a draft to another of the coach's teams. Its guests stay, and `before` is how that team last had it. */
export const changeTeam =
  ({ team, players: squad }: TeamRecord, before?: MatchRecord): Command =>
  (record, context) => {
    if (team.id === record.match.teamId) {
      return accept(record);
    }
    const restored = (before?.players ?? []).flatMap(old => {
      const current = record.players.find(each => isSameEntry(each, old));
      if (old.isGuest && current?.isGuest) {
        return { ...current, role: old.role, startSlot: old.startSlot };
      }
      return old.isGuest && !current ? [] : old;
    });
    const added = record.players.filter(
      each => each.isGuest && !restored.some(old => isSameEntry(each, old)),
    );
    const changed = withTodaysSquad(
      {
        ...record,
        match: {
          ...record.match,
          teamId: team.id,
          leftOut: before?.match.leftOut ?? [],
        },
        players: [...restored, ...added],
      },
      squad,
      context,
    );
    return changeLineup({
      ...startingLineup(added),
      ...startingLineup(restored),
    })(changed, context);
  };

import sortBy from 'lodash/sortBy';
import type { MatchRecord } from '../../domain/match';
import type { Player } from '../../domain/team';
import type { Command } from '../match/commands/command';
import { peopleIn } from '../match/events';
import { accept, refuse } from '../outcome';
import { tookKick } from '../shootout/standing';
import type { TeamCommand } from '../teams/editing';
import { namesAgree, playerBehind, recognised } from './identity';
import {
  absentees,
  clashInMatch,
  commitGuestEdit,
  guestIn,
  guestsIn,
  squadFields,
  type Guest,
} from './roster';

/** The guest whom a player who was added to the squad by hand seems to be. */
export const guestTakenFor = <Known extends Guest>(
  player: Player,
  guests: Known[],
) => (player.guestIdentity ? undefined : recognised(player, guests));

/** The squad player that a guest of this match has since become. */
export const joinedAs = (record: MatchRecord, guest: Guest, squad: Player[]) =>
  playerBehind(guest, squad) ??
  absentees(record, squad).find(player => guestTakenFor(player, [guest]));

/** The guests of a match who may be this player, the likeliest first. */
export const guestsLike = (player: Player, record: MatchRecord) =>
  sortBy(
    guestsIn(record).filter(guest => namesAgree(guest, player)),
    ({ number }) => number !== player.number,
  );

/** The players added to the squad since a draft was made who may be one of its guests. */
export function possibleJoiners(record: MatchRecord, squad: Player[]) {
  const pairs = absentees(record, squad)
    .filter(
      ({ id, guestIdentity }) =>
        !guestIdentity && !record.match.leftOut?.includes(id),
    )
    .flatMap(player =>
      guestsLike(player, record).map(guest => ({ guest, player })),
    );
  return sortBy(pairs, ({ guest, player }) => guest.number !== player.number);
}

/** Notes which guest a player was, so that drafts follow and the guest is offered no more. */
export const noteAsJoined =
  (playerId: string, { guestIdentity }: Guest): TeamCommand =>
  record =>
    accept({
      ...record,
      players: record.players.map(player =>
        player.id === playerId ? { ...player, guestIdentity } : player,
      ),
    });

/** Whether a squad player started, or is named by an event or a kick. Then no guest can have been them. */
export const tookPart = (
  { match, players, events }: MatchRecord,
  player: Player,
) =>
  players.some(
    ({ id, playerId, startSlot }) =>
      playerId === player.id &&
      (startSlot ||
        tookKick(match, id) ||
        events.some(event => peopleIn(event).includes(id))),
  );

/** A guest turns out to be a squad player, who takes over their slot and their events. */
export const turnIntoPlayer =
  (guestId: string, player: Player): Command =>
  record => {
    const guest = guestIn(record, guestId);
    if (!guest) {
      return refuse({ code: 'guestGone' });
    }
    if (tookPart(record, player)) {
      return refuse({ code: 'bothTookPart', name: player.name });
    }
    const others = record.players.filter(
      ({ playerId }) => playerId !== player.id,
    );
    // A match that has kicked off keeps the number that was worn.
    const number = (
      record.match.status === 'setup'
        ? [player.number, guest.number]
        : [guest.number, player.number]
    ).find(
      each =>
        each && !clashInMatch({ ...record, players: others }, each, guestId),
    );
    const captain = player.captain && !others.some(each => each.captain);
    const players = others.map(each =>
      each.id === guestId
        ? { ...each, ...squadFields({ ...player, captain }, { number }) }
        : each,
    );
    return commitGuestEdit(record, players);
  };

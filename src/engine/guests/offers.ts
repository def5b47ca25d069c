import defaults from 'lodash/defaults';
import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import type { MatchDigest } from '../../domain/digest';
import type { Match, MatchRecord } from '../../domain/match';
import type { Player, Team, TeamRecord } from '../../domain/team';
import { earlierMatches } from '../history/history';
import { byShirtNumber } from '../teams/squad';
import { foldText } from '../text';
import {
  haveSameFullName,
  haveSameName,
  playerBehind,
  recognised,
} from './identity';
import { guestTakenFor } from './joining';
import { isInMatch, type Guest } from './roster';

/** A borrowed player comes with their availability in their own team. */
export type Offer = Guest & Partial<Pick<Player, 'availability'>>;

/** Who can be a guest in one tap. Nobody is offered twice, and nobody from the squad. */
export type GuestOffers = {
  /** From the team's other matches, latest first. */
  earlier: Offer[];
  /** The coach's other teams, those that have lent before first. */
  lenders: { team: Team; guests: Offer[] }[];
};

const asGuest = ({
  id,
  name,
  number,
  position,
  availability,
  guestIdentity = id,
}: Player): Offer => ({ name, number, position, availability, guestIdentity });

const isAmong = (players: Player[], guest: Guest) =>
  Boolean(playerBehind(guest, players));

/** Someone may be on the books of two teams, or have been added to one by hand. */
const hasDoubleIn = (players: Player[], guest: Guest) =>
  players.some(
    each => haveSameName(each, guest) && each.number === guest.number,
  );

/** The guests who were since added to the squad by hand. One who played beside a player, or for them, is someone else. */
const joinedByHand = (
  guests: Guest[],
  squad: Player[],
  matches: MatchDigest[],
) =>
  squad.flatMap(player => {
    const guest = guestTakenFor(player, guests);
    const playedBeside = (digest: MatchDigest) =>
      digest.guests.some(each => each.guestIdentity === guest?.guestIdentity) &&
      (digest.match.leftOut?.includes(player.id) ||
        digest.squad.some(({ playerId }) => playerId === player.id));
    return guest && !matches.some(playedBeside) ? guest : [];
  });

export function guestOffers(
  match: Pick<Match, 'id' | 'teamId'>,
  history: MatchDigest[],
  teams: TeamRecord[],
): GuestOffers {
  const squad =
    teams.find(({ team }) => team.id === match.teamId)?.players ?? [];
  const others = teams.filter(
    ({ team }) =>
      team.kind === 'own' && !team.archived && team.id !== match.teamId,
  );
  const lendable = others.flatMap(({ players }) => players);
  const matches = earlierMatches(history, match);
  const known = uniqBy(
    matches.flatMap(({ guests }) => guests),
    'guestIdentity',
  ).map(guest => omit(guest, 'startSlot'));
  // A first name is too little to take someone from the team that lends them.
  const mayHaveJoined = known.filter(
    guest =>
      !isAmong(lendable, guest) ||
      hasDoubleIn(squad, guest) ||
      squad.some(own => haveSameFullName(own, guest)),
  );
  const joined = joinedByHand(mayHaveJoined, squad, matches);
  const isInSquad = (guest: Guest) =>
    isAmong(squad, guest) ||
    joined.some(({ guestIdentity }) => guestIdentity === guest.guestIdentity);

  return {
    earlier: known.filter(
      guest =>
        !isInSquad(guest) &&
        !isAmong(lendable, guest) &&
        !hasDoubleIn(lendable, guest),
    ),
    lenders: sortBy(others, [
      ({ players }) => !known.some(guest => isAmong(players, guest)),
      ({ team }) => foldText(team.name),
    ])
      .map(({ team, players }) => ({
        team,
        guests: byShirtNumber(players)
          .map(asGuest)
          .filter(guest => !isInSquad(guest) && !hasDoubleIn(squad, guest)),
      }))
      .filter(({ guests }) => guests.length > 0),
  };
}

/**
 * A typed guest is the offered one with that name, who gives what was left blank.
 * A first name with another number is someone else.
 */
export function asOffered(
  typed: Guest,
  { earlier, lenders }: GuestOffers,
  record: MatchRecord,
): Offer {
  const candidates = [
    ...earlier,
    ...lenders.flatMap(({ guests }) => guests),
  ].filter(
    offer =>
      (!offer.number ||
        !typed.number ||
        offer.number === typed.number ||
        haveSameFullName(offer, typed)) &&
      !isInMatch(record, offer),
  );
  return defaults({}, typed, recognised(typed, candidates));
}

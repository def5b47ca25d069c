import type { MatchPlayer } from '../../domain/match';
import type { Player } from '../../domain/team';
import { idFrom } from '../files/derivedIds';
import { wordsOf } from '../lists/cleanText';
import { storedName } from '../match/queries/people';
import { foldText, wordsAgree } from '../text';

/** What someone is known by in more than one match. */
export type Identity = Pick<MatchPlayer, 'playerId' | 'guestIdentity'>;

type Shirt = Pick<Player, 'name' | 'number'>;

/**
 * A guest who is only typed in is known by the name and number first given, so typing
 * those again means the same person. Within one match, namesakes are different people.
 */
export function unusedIdentity({ name, number }: Shirt, others: Identity[]) {
  for (let place = 1; ; place += 1) {
    const candidate = idFrom(`${foldText(name)}#${number}#${place}`);
    if (!others.some(({ guestIdentity }) => guestIdentity === candidate)) {
      return candidate;
    }
  }
}

/** Gives an identity to each guest who was stored or imported without one. */
export function identified(players: MatchPlayer[]) {
  const known = [...players];
  players.forEach((player, index) => {
    if (player.isGuest && !player.guestIdentity) {
      const shirt = { name: storedName(player), number: player.number };
      known[index] = { ...player, guestIdentity: unusedIdentity(shirt, known) };
    }
  });
  return known;
}

export const identityOfPlayer = ({ id, guestIdentity }: Player): Identity => ({
  playerId: id,
  guestIdentity,
});

/** A borrowed guest's identity is their id in the team that lends them. */
export const isSamePerson = (one: Identity, other: Identity) =>
  [one.playerId, one.guestIdentity].some(
    id => id && (id === other.playerId || id === other.guestIdentity),
  );

/** Who someone in a match is among these players: themselves, the one who was lent, or the one they became. */
export const playerBehind = (someone: Identity, players: Player[]) =>
  players.find(player => isSamePerson(identityOfPlayer(player), someone));

export const haveSameName = (one: Shirt, other: Shirt) =>
  foldText(one.name) === foldText(other.name);

/** Two people often share a first name, and seldom a full one. */
export const haveSameFullName = (one: Shirt, other: Shirt) =>
  haveSameName(one, other) && wordsOf(one.name).length > 1;

export const namesAgree = (one: Shirt, other: Shirt) =>
  wordsAgree(wordsOf(one.name), wordsOf(other.name));

/** Which of these people a name and number plainly mean, if any. */
export function recognised<Known extends Shirt>(shirt: Shirt, people: Known[]) {
  const alike = people.filter(each => namesAgree(each, shirt));
  return (
    alike.find(({ number }) => number && number === shirt.number) ??
    alike.find(each => alike.length === 1 && haveSameName(each, shirt))
  );
}

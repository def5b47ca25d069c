import countBy from 'lodash/countBy';
import type { MatchPlayer } from '../../../domain/match';
import type { Player, Position } from '../../../domain/team';
import { foldText } from '../../text';

/** Someone in a match, squad player or guest, as screens show them. */
export type Person = {
  /** The MatchPlayer's id. */
  id: string;
  playerId?: string;
  name: string;
  /** The shortest name that tells them from their team-mates. */
  shortName: string;
  number?: number;
  position?: Position;
  isGuest: boolean;
  captain: boolean;
};

export type People = ReadonlyMap<string, Person>;

export const storedName = (player: MatchPlayer) =>
  player.guestName ?? player.nameSnapshot ?? '?';

/** "Dani", "Dani C.", "Dani Castro". */
function nameForms(name: string) {
  const [first = name, ...rest] = name.split(/\s+/);
  // "Dani de la Cruz" is Dani C.
  const surname = rest.find(word => word !== word.toLowerCase()) ?? rest[0];
  const hasInitial = surname && !/^\d/.test(surname);
  return [first, hasInitial ? `${first} ${[...surname][0]}.` : first, name];
}

/** The match's own list. A squad player who still exists goes by today's name. */
export function peopleOf(players: MatchPlayer[], squad: Player[] = []): People {
  const named = players.map(player => {
    const name =
      squad.find(({ id }) => id === player.playerId)?.name ??
      storedName(player);
    return { player, name, forms: nameForms(name) };
  });
  const uses = countBy(
    named.flatMap(({ forms }) => [...new Set(forms.map(foldText))]),
  );
  const bearers = countBy(named, ({ name }) => foldText(name));
  const unnumbered = new Map<string, number>();
  return new Map(
    named.map(({ player, name, forms }) => {
      let shortName = forms.find(form => uses[foldText(form)] === 1) ?? name;
      // Namesakes are told apart by their shirts, or failing that by a count.
      const folded = foldText(name);
      if (player.number === undefined) {
        const place = (unnumbered.get(folded) ?? 0) + 1;
        unnumbered.set(folded, place);
        shortName += place > 1 ? ` (${place})` : '';
      } else if (bearers[folded] !== 1) {
        shortName = `${forms[0]} #${player.number}`;
      }
      const { id, playerId, number, position, isGuest } = player;
      const captain = Boolean(player.captain);
      return [
        id,
        { id, playerId, name, shortName, number, position, isGuest, captain },
      ];
    }),
  );
}

export const personIn = (players: MatchPlayer[], personId = '') =>
  peopleOf(players).get(personId);

import countBy from 'lodash/countBy';
import uniq from 'lodash/uniq';
import { firstLetters } from '../../../domain/letters';
import type { MatchPlayer } from '../../../domain/match';
import type { Player, Position } from '../../../domain/team';
import { wordsOf } from '../../lists/cleanText';
import { LETTER } from '../../lists/names';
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

const EPITHETS = new Set(
  'big little lil wee tall small young old mad super uncle mr mrs ms dr the el la tio tia gran de van'.split(
    ' ',
  ),
);

/** Nobody is called "Big", "J." or a picture alone. */
function needsNextWord(word = '') {
  const letters = wordsOf(word).join('');
  return letters.length < 2 || EPITHETS.has(letters);
}

/** As in Juan Ruiz "Juanqui". */
const NICKNAME = /["“«]([^"”»]+)["”»]/;

/** A longer first name would leave no room for the surname, which is what differs. */
const LONGEST_BESIDE_SURNAME = 5;

/** "Dani", "Dani C.", "Dani Castro"; or "Alejandro", "Alejandro M.", "A. Mora", "A. Mora Gil". */
function nameForms(name: string) {
  const nickname = NICKNAME.exec(name)?.[1]?.trim();
  const rest = name.split(/\s+/);
  const first = rest.splice(0, needsNextWord(rest[0]) ? 2 : 1).join(' ');
  // "Dani de la Cruz" is Dani C.
  const surname = rest.find(word => word !== word.toLowerCase()) ?? rest[0];
  const hasInitial = surname && LETTER.test(surname.charAt(0));
  const bySurname =
    hasInitial && first.length > LONGEST_BESIDE_SURNAME
      ? [surname, rest.join(' ')]
      : [];
  return [
    nickname || first,
    hasInitial ? `${first} ${firstLetters(surname, 1)}.` : first,
    ...bySurname.map(part => `${firstLetters(first, 1)}. ${part}`),
    name,
  ];
}

/** Gives each the shortest name that tells them from the others. */
export function withShortNames<Wearer extends Pick<Player, 'name' | 'number'>>(
  wearers: Wearer[],
) {
  const named = wearers.map(wearer => {
    const forms = uniq(nameForms(wearer.name));
    return {
      wearer,
      forms,
      keys: forms.map(foldText),
      folded: foldText(wearer.name),
    };
  });
  const uses = countBy(named.flatMap(({ keys }) => uniq(keys)));
  const bearers = countBy(named, 'folded');
  const unnumbered = new Map<string, number>();

  return named.map(({ wearer, forms, keys, folded }) => {
    const { name, number } = wearer;
    let shortName = forms[keys.findIndex(key => uses[key] === 1)] ?? name;
    // Namesakes are told apart by their shirts, or failing that by a count.
    if (number === undefined) {
      const place = (unnumbered.get(folded) ?? 0) + 1;
      unnumbered.set(folded, place);
      shortName += place > 1 ? ` (${place})` : '';
    } else if (bearers[folded] !== 1) {
      shortName = `${forms[0]} #${number}`;
    }
    return { ...wearer, shortName };
  });
}

/** The match's own list. A squad player who still exists goes by today's name. */
export function peopleOf(players: MatchPlayer[], squad: Player[] = []): People {
  const named = players.map(player => {
    const { id, playerId, number, position, isGuest } = player;
    const name =
      squad.find(each => each.id === playerId)?.name ?? storedName(player);
    const captain = Boolean(player.captain);
    return { id, playerId, name, number, position, isGuest, captain };
  });
  return new Map(withShortNames(named).map(person => [person.id, person]));
}

export const personIn = (players: MatchPlayer[], personId = '') =>
  peopleOf(players).get(personId);

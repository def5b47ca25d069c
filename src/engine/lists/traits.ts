import compact from 'lodash/compact';
import pickBy from 'lodash/pickBy';
import uniq from 'lodash/uniq';
import { wordsOf } from './cleanText';
import type { Finding } from './finding';
import {
  CAPTAIN_WORDS,
  FILLER_WORDS,
  FOOT_WORDS,
  FOOTED_WORDS,
  GROUP_WORDS,
  POSITION_WORDS,
  SIDE_WORDS,
  STAFF_WORDS,
} from './vocabulary';

export type Traits = Partial<
  Pick<Finding, 'kind' | 'position' | 'foot' | 'captain'>
>;

type Vocabulary = { has(word: string): boolean };

const TELLING = [
  POSITION_WORDS,
  FOOTED_WORDS,
  FOOT_WORDS,
  CAPTAIN_WORDS,
  STAFF_WORDS,
  GROUP_WORDS,
];
const DEPUTY = /^(vice|sub|segundo)$/;
const PLAYER = /^(player|jugadora?|jogadora?)$/;

export const isIn =
  (...vocabularies: Vocabulary[]) =>
  (word: string) =>
    vocabularies.some(each => each.has(word));

const isTelling = isIn(...TELLING);
const isKnown = isIn(...TELLING, SIDE_WORDS, FILLER_WORDS);

/** The first that is named: "Fixo/Ala" is a defender. */
export const positionIn = (words: string[]) =>
  words.map(word => POSITION_WORDS.get(word)).find(Boolean);

/** "Drt/Esq" is both. */
export function footIn(words: string[]) {
  const feet = uniq(
    compact(words.map(word => FOOTED_WORDS.get(word) ?? SIDE_WORDS.get(word))),
  );
  return feet.length > 1 ? 'B' : feet[0];
}

export const namesCaptain = (words: string[]) =>
  words.some(isIn(CAPTAIN_WORDS)) && !words.some(word => DEPUTY.test(word));

/** A player-coach plays. */
export const namesStaff = (words: string[]) =>
  words.some(isIn(STAFF_WORDS)) && !words.some(word => PLAYER.test(word));

/** What "ala zurdo" or "Keepers" says of people. Undefined for text that has any other word. */
export function traitsOf(text: string): Traits | undefined {
  const words = wordsOf(text);
  if (!words.some(isTelling) || !words.every(isKnown)) {
    return undefined;
  }
  if (namesStaff(words)) {
    return { kind: 'staff' };
  }
  return pickBy({
    position: positionIn(words),
    foot: footIn(
      words.some(isIn(FOOT_WORDS)) ? words : words.filter(isIn(FOOTED_WORDS)),
    ),
    captain: namesCaptain(words),
  });
}

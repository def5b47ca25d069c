import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import type { Team } from '../../domain/team';
import { firstLetters, lettersOf } from '../../domain/letters';
import { wordsOf } from '../lists/cleanText';
import { PARTICLES } from '../lists/vocabulary';

const CODE_LENGTH = 3;
const LINKING_WORDS = new Set([...PARTICLES, 'the', 'and', 'of']);

/** In English, Spanish or Portuguese. */
const RUDE = new Set(
  'ANO ASS BUM CAG COC CU CUL CUM CUS DIC DIK FAG FCK FDP FUC FUK HDP KKK NIG PIS POO PQP PUT SEX TIT TNC VSF WTF'.split(
    ' ',
  ),
);

function tellingWords(name: string) {
  const words = wordsOf(name);
  // The last word may be a team's letter, as in "Lions E".
  return words
    .filter(
      (word, index) => index === words.length - 1 || !LINKING_WORDS.has(word),
    )
    .map(word => word.normalize().toUpperCase());
}

const endingIn = (stem: string, ending: string) =>
  firstLetters(stem, CODE_LENGTH - lettersOf(ending).length) + ending;

/** "Atlético Norte" is ATN, "Ribera" RIB, "Lions U10" L10 and "Lions U10 B" LIB. */
function plainCode(name: string) {
  const [first = name.trim(), ...others] = tellingWords(name);
  const mark = others.at(-1)?.match(/\d\d?$|^[A-Z]$/)?.[0];
  return endingIn(first, mark ?? firstLetters(others[0] ?? '', 1));
}

/** For a name whose plain code will not do. Its last words are the likeliest to set it apart. */
function otherCodes(name: string) {
  const [first = name.trim(), ...others] = tellingWords(name);
  const endings = others.reverse().flatMap(word => {
    const [initial = '', ...rest] = lettersOf(word);
    return [initial, ...rest.map(letter => initial + letter)];
  });
  return [
    ...endings,
    ...lettersOf(first).slice(2),
    ...range(2, 100).map(String),
  ]
    .map(ending => endingIn(first, ending))
    .filter(code => !RUDE.has(code));
}

export function usualCode(name: string) {
  const plain = plainCode(name);
  return RUDE.has(plain) ? otherCodes(name)[0]! : plain;
}

type Named = Pick<Team, 'id' | 'kind' | 'name' | 'shortName' | 'createdAt'>;

/** By id: each team's short name, or else a code that no other has. Own teams choose first, and then the oldest. */
export function codesOf(teams: Named[]) {
  const taken = new Set(teams.map(({ shortName }) => shortName?.toUpperCase()));
  function freeCode(name: string) {
    const usual = usualCode(name);
    const other =
      taken.has(usual) && otherCodes(name).find(code => !taken.has(code));
    taken.add(other || usual);
    return other || usual;
  }
  return new Map(
    sortBy(teams, [({ kind }) => kind !== 'own', 'createdAt', 'id']).map(
      ({ id, name, shortName }) => [id, shortName ?? freeCode(name)],
    ),
  );
}

/** A crest carries the code itself, unless that is a short name too long to fit. */
export const crestLetters = (code: string) =>
  lettersOf(code).length > CODE_LENGTH ? usualCode(code) : code.toUpperCase();

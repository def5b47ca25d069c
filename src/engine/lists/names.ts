import { LIMITS } from '../../domain/limits';
import { onOneLine, wordsOf } from './cleanText';
import { isIn } from './traits';
import { NOTICE_WORDS, PARTICLES } from './vocabulary';

const LETTERS = 'A-Za-zªÀ-ÖØ-öø-\\u1fff\\u3040-\\ud7af';
const NAME = new RegExp(`^["“'‘]?[${LETTERS}][-${LETTERS} .'‘’´\`"“”]*$`);
const RUN_OF_LETTERS = new RegExp(`[${LETTERS}]+`, 'g');
const INITIALS = /^([A-Z]J|[B-DF-HJ-NP-TV-XZ]{2}|II+)$/;
const MOST_WORDS = 6;

export const LETTER = new RegExp(`[${LETTERS}]`);

export const fitsInName = (word: string) => NAME.test(word);

export function looksLikeName(text: string) {
  // Before a surname, Kit is no strip.
  const words = wordsOf(text.replace(/^Kit (?=[A-Z][a-z])/, ''));
  return (
    text.length <= LIMITS.name &&
    NAME.test(text) &&
    !/^[a-z]$/i.test(text) &&
    words.filter(word => !PARTICLES.has(word)).length <= MOST_WORDS &&
    !words.some(isIn(NOTICE_WORDS))
  );
}

const capitalised = (word: string) =>
  word.replace(
    RUN_OF_LETTERS,
    run => run.charAt(0).toUpperCase() + run.slice(1).toLowerCase(),
  );

/** "RUI DA PAZ" and "rui da paz" give Rui da Paz. "McKay" and "TJ" stay as they are. */
export const tidyName = (name: string) =>
  onOneLine(name)
    .split(' ')
    .map((word, index, words) => {
      const lower = word.toLowerCase();
      const isMixed = word !== lower && word !== word.toUpperCase();
      if (isMixed || INITIALS.test(word)) {
        return word;
      }
      const isInside = index > 0 && index < words.length - 1;
      return isInside && PARTICLES.has(lower) ? lower : capitalised(word);
    })
    .join(' ');

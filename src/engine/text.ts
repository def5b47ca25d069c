import deburr from 'lodash/deburr';

/** Equal for names that differ only in case, accents or spacing. */
export const foldText = (text: string) =>
  deburr(text.normalize('NFD')).toLowerCase().trim().replace(/\s+/g, ' ');

export const hasText = (text: string, part: string) =>
  foldText(text).includes(foldText(part));

/** Whether each word of either name fits a word of the other, in any order. "Leo" may be "Leo García", but "Leo Ruiz" is not. */
export function wordsAgree(
  these: string[],
  those: string[],
  fits = (word: string, fuller: string) => word === fuller,
) {
  const within = (words: string[], all: string[]) =>
    words.length > 0 && words.every(word => all.some(each => fits(word, each)));
  return within(these, those) || within(those, these);
}

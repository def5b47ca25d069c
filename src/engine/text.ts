import deburr from 'lodash/deburr';

/** Equal for names that differ only in case, accents or spacing. */
export const foldText = (text: string) =>
  deburr(text.normalize('NFD')).toLowerCase().trim().replace(/\s+/g, ' ');

export const hasText = (text: string, part: string) =>
  foldText(text).includes(foldText(part));

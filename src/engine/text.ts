import deburr from 'lodash/deburr';

/** Equal for names that differ only in case, accents or spacing. */
export const foldText = (text: string) =>
  deburr(text.normalize('NFD')).toLowerCase().trim().replace(/\s+/g, ' ');

export const plural = (count: number, one: string, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`;

export function ordinal(count: number) {
  const isTeen = Math.floor(count / 10) % 10 === 1;
  return `${count}${(!isTeen && ['th', 'st', 'nd', 'rd'][count % 10]) || 'th'}`;
}

export const signed = (value: number) =>
  value > 0 ? `+${value}` : String(value).replace('-', '−');

/** "a", "a and b", "a, b and c". */
export const listInWords = (items: string[]) =>
  [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');

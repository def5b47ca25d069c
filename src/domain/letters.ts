import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Text as a reader counts it: an accent stays on its letter, and a flag stays whole. */
export const lettersOf = (text: string) => [...splitGraphemes(text)];

export const firstLetters = (text: string, count: number) =>
  lettersOf(text).slice(0, count).join('');

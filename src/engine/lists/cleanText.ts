import { foldText } from '../text';

const INVISIBLE =
  /[\xad\u200b-\u200f\u202a-\u202e\u2060-\u206f\ufeff]|[\ufe00-\ufe0f]/g;
// eslint-disable-next-line no-control-regex
const COLOUR_CODES = /\x1b\[[\d;]*m/g;
const CONTROL = /[^\t\n -~\xa1-\uffff]/g;
const PICTURES = /[\u2190-\u2bff]|[\ud83c-\ud83e\udb40][\udc00-\udfff]/g;

/** Words in lower case after a picture are a note, and no more of the name. */
const BEFORE_NOTE = new RegExp(`(?:${PICTURES.source})(?= ?[a-z])`, 'g');

/** These open a line about the match, and stay to show that it names no player. */
const FIXTURE_SIGNS = ['🆚', '📅', '📆', '🗓', '⏰', '📍', '🏟'];

/** Plain text: a chat's fancy letters, key caps and gloves are spelt out, and most other pictures go. */
export const cleanText = (text: string) =>
  text
    .replace(/\r\n?|[\v\u2028\u2029]/g, '\n')
    .replace(INVISIBLE, '')
    .replace(COLOUR_CODES, '')
    .replace(BEFORE_NOTE, '$& - ')
    .replace(/™|®/g, '')
    .replace(/©|Ⓒ/g, ' (C) ')
    .replace(/🧤|🥅/g, ' (GK) ')
    .replace(/🔟/g, '10 ')
    .replace(/\u20e3(?=\d)/g, '')
    .replace(/\u20e3/g, ' ')
    .normalize()
    // Latin-1 is left alone, for the "ª" of "Mª José".
    .replace(/[\u0100-\uffff]+/g, run => run.normalize('NFKC'))
    .replace(/[\u2010\u2011\u2212]/g, '-')
    .replace(/, (?=[js]r\b)/gi, ' ')
    .replace(PICTURES, (picture, at: number, all: string) =>
      FIXTURE_SIGNS.includes(picture) && (all[at - 1] ?? '\n') === '\n'
        ? picture
        : ' ',
    )
    .replace(CONTROL, ' ');

export const onOneLine = (text: string) => text.replace(/\s+/g, ' ').trim();

/** Words as the vocabulary has them: "G.R./Pivô" gives gr and pivo. */
export const wordsOf = (text: string): string[] =>
  foldText(text)
    .replace(/\.(?=[a-z]\b)|['’]/g, '')
    .match(/[a-z\d\u0370-\u1fff\u3040-\ud7af]+/g) ?? [];

import compact from 'lodash/compact';
import defaults from 'lodash/defaults';
import isEmpty from 'lodash/isEmpty';
import * as v from 'valibot';
import { shirtNumber } from '../../domain/fields';
import { wordsOf } from './cleanText';
import { DATE } from './dates';
import type { Finding } from './finding';
import { fitsInName, LETTER } from './names';
import { AMOUNT, CONTACT, TIME } from './otherNumbers';
import { isIn, traitsOf } from './traits';
import {
  NOTICE_WORDS,
  PARTICLES,
  REMARK_WORDS,
  SIDE_WORDS,
} from './vocabulary';

const BRACKETED = /[([{]([^()[\]{}]*)[)\]}]?/g;
const MARKED_SHIRT =
  /(?:#|\b(?:n\.? ?[º°]|(?:no|nr|num|n[uú]mero|number|shirt|jersey|dorsal|camisa|camisola)\b)[.:]?) ?(\d{1,3})\b/gi;
const LEADING_NUMBER = /^[([]?(\d{1,3})(?!\d)[.º°ª)\]]*/;
const DATE_AND_AGE = new RegExp(`(${DATE.source})(?: \\(\\d\\d?\\))?`, 'gi');
/** As in "2º portero". */
const RANK = /^(\d)(?:[º°ª]|er|ro|do|st|nd|rd)\.? /;
const SEPARATOR = /[,;:|/=–—·•)]| -|- |\.{2,}/;
/** One that is neither inside brackets nor in or before an amount. */
export const COMMA = new RegExp(
  `[,;](?![^()]{0,80}\\)| ?${AMOUNT.source})`,
  'i',
);
/** "Rui7", "Rui-7" and "Rui con el 7", but not "CR7". */
const BEFORE_SHIRT =
  /([a-zà-ÿ]{2}|[A-Z]{3})(?:-?|(?: co[nm])? (?:el|la|[oa]) )(?=\d+$)/;
const MOST_WORDS_BEFORE_REMARK = 14;
const DECORATION = '- +>•·‣⁃–—@!¡?¿';
const WITHIN_DECORATION = new RegExp(`[^${DECORATION}](?:.*[^${DECORATION}])?`);

/** Words for a trait that are surnames too, or start a club's name. */
const SURNAME =
  /^(Portero|Ala|Capit[aá]n|Zurdo|Wing|Forward|Redes|Gol|St\.?|A\.?[DE]\.?)$/;

export const undecorated = (text: string) =>
  WITHIN_DECORATION.exec(text.replace(/[*_~\s]+/g, ' '))?.[0] ?? '';

/** A spreadsheet may have written 7 as "7,00". */
export const numberIn = (text: string) => Number(text.replace(',', '.'));

export function takeShirt(finding: Finding, text: string) {
  const number = numberIn(text.replace(MARKED_SHIRT, '$1'));
  if (finding.number === undefined && v.is(shirtNumber, number)) {
    finding.number = number;
  } else {
    finding.ignored.push(text);
  }
}

/** Takes what stands beside a name: a shirt, traits, or else a remark. */
function takeAside(finding: Finding, text: string) {
  const unranked = text.replace(RANK, '');
  const [, before = '', shirt, after = ''] =
    /^(\D*)\b(\d+)\b(\D*)$/.exec(unranked) ?? [];
  const words = shirt ? `${before}${after}`.trim() : unranked;
  const traits = traitsOf(words);
  if (Number(RANK.exec(text)?.[1]) > 1) {
    delete traits?.captain;
  }
  if (words && isEmpty(traits)) {
    finding.ignored.push(text);
    return;
  }
  if (shirt) {
    takeShirt(finding, shirt);
  }
  defaults(finding, traits);
  finding.kind = traits?.kind ?? finding.kind;
}

/** A lone letter is an initial, as in "Dani C". */
const isTrait = (words: string[]) =>
  !isEmpty(traitsOf(words.join(' '))) &&
  wordsOf(words.join('')).join('').length > 1;

const isLowerCase = (word: string) =>
  word === word.toLowerCase() && word !== word.toUpperCase();

/** In a numbered line, a notice's word after the name is a remark too: "5. Tom away". */
function opensRemark(words: string[], at: number, isNumbered: boolean) {
  const [word = '', ...rest] = words.slice(at);
  const followsFullName = at > 1 && !words.slice(0, at).some(isLowerCase);
  return (
    at > MOST_WORDS_BEFORE_REMARK ||
    !fitsInName(word) ||
    wordsOf(word).every(isIn(REMARK_WORDS)) ||
    (isLowerCase(word) &&
      ((isNumbered && wordsOf(word).some(isIn(NOTICE_WORDS))) ||
        (followsFullName && !PARTICLES.has(word) && rest.some(isLowerCase))))
  );
}

/** One word in "GK Rui", and two in "Ala dcha Rui". */
function openingTraitLength([first = '', second = '', third]: string[]) {
  if (!isTrait([first])) {
    return 0;
  }
  return third && SIDE_WORDS.has(second) && !PARTICLES.has(second)
    ? 2
    : Number(!SURNAME.test(first));
}

/** Parts "GK Rui Paz 12 arriving late" into the name and what stands around it. */
function aroundName(text: string, isNumbered: boolean): string[] {
  const words = text.replace(BEFORE_SHIRT, '$1 ').split(' ');
  const before = words.splice(0, openingTraitLength(words));
  before.push(...words.splice(0, /^\d+$/.test(words[0] ?? '') ? 1 : 0));

  const remarkAt = words.findIndex((_, at) =>
    opensRemark(words, at, isNumbered),
  );
  const remark = remarkAt < 0 ? [] : words.splice(remarkAt);
  const isShirtThenRemark = wordsOf(remark[1] ?? '').some(isIn(REMARK_WORDS));
  const shirt = remark.splice(
    0,
    isShirtThenRemark && /^\d+$/.test(remark[0] ?? '') ? 1 : 0,
  );
  const traitAt = words.findIndex(
    (word, at) =>
      at > 0 &&
      isTrait(words.slice(at)) &&
      wordsOf(word).join('').length > 1 &&
      !(words.length === 2 && SURNAME.test(word)),
  );
  const trait = traitAt < 0 ? [] : words.splice(traitAt);
  return [words, before, trait, shirt, remark].map(part => part.join(' '));
}

const piecesOf = (text: string) =>
  compact(text.split(SEPARATOR).map(each => undecorated(each)));

const hasName = (piece: string) =>
  LETTER.test(piece) && !traitsOf(piece.replace(/\d+/, ''));

/** Reads the words about one person. The name is blank if they hold none, and is not yet judged. */
export function readMention(text: string): Finding {
  const source = undecorated(text);
  const finding: Finding = { kind: 'player', source, name: '', ignored: [] };
  const asides: string[] = [];
  const lift =
    (take: (whole: string, inner: string) => unknown, gap = '|') =>
    (whole: string, inner: string) => {
      take(whole, inner);
      return gap;
    };
  const ignore = (words: string) => finding.ignored.push(words.trim());
  function takeDate(whole: string, date: string) {
    ignore(finding.born ? whole : whole.slice(date.length));
    finding.born ??= date;
  }
  const takeLeading = lift((_, digits) =>
    finding.leadingNumber === undefined
      ? (finding.leadingNumber = Number(digits))
      : takeShirt(finding, digits),
  );

  const pieces = piecesOf(
    source
      .replace(DATE_AND_AGE, lift(takeDate))
      .replace(CONTACT, lift(ignore))
      .replace(AMOUNT, lift(ignore))
      .replace(TIME, lift(ignore))
      .replace(
        MARKED_SHIRT,
        lift((_, digits) => takeShirt(finding, digits)),
      )
      .replace(LEADING_NUMBER, takeLeading)
      .replace(
        BRACKETED,
        lift((_, inner) => asides.push(...piecesOf(inner)), ' '),
      )
      // A mark in brackets may have stood before the number.
      .trimStart()
      .replace(LEADING_NUMBER, takeLeading),
  );
  const nameAt = pieces.findIndex(hasName);
  const [name = '', ...around] = aroundName(
    pieces[nameAt] ?? '',
    finding.leadingNumber !== undefined,
  );
  // A full stop ends a sentence, unless it ends an initial or "Jr.".
  finding.name = name
    .replace(/([^ .]{3})\.$/, '$1')
    .replace(/^["“]([^"”]*)["”]?$/, '$1');
  compact([
    ...pieces.flatMap((piece, at) => (at === nameAt ? around : piece)),
    ...asides,
  ]).forEach(aside => takeAside(finding, aside));
  return finding;
}

/** Adds to a person what the words after a comma say of them. */
export function joinMentions(first: Finding, second: Finding): Finding {
  const { leadingNumber, ...more } = second;
  const joined = {
    ...more,
    ...first,
    kind: second.kind === 'staff' ? second.kind : first.kind,
    name: first.name || second.name,
    source: `${first.source}, ${second.source}`,
    ignored: [...first.ignored, ...second.ignored],
  };
  if (leadingNumber !== undefined) {
    takeShirt(joined, String(leadingNumber));
  }
  return joined;
}

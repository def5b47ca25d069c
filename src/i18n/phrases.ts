import { i18n, type MessageDescriptor } from '@lingui/core';
import { selectOrdinal, t } from '@lingui/core/macro';
import compact from 'lodash/compact';

/** Looks a value's words up in the language of the moment. */
export const wordsFor =
  <Key extends string>(table: Record<Key, MessageDescriptor>) =>
  (key: Key) =>
    i18n._(table[key]);

/** A sentence for every code, made from that code's values. */
export type Sentences<Coded extends { code: string }, Words = string> = {
  [Code in Coded['code']]: (values: Coded & { code: Code }) => Words;
};

export const sentenceFor =
  <Coded extends { code: string }, Words = string>(
    sentences: Sentences<Coded, Words>,
  ) =>
  (coded: Coded) =>
    sentences[coded.code as Coded['code']](coded);

export const ordinal = (place: number) =>
  selectOrdinal(place, { one: '#st', two: '#nd', few: '#rd', other: '#th' });

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const [LEFT_TO_RIGHT_MARK, ISOLATE, END_ISOLATE] = [
  '\u200e',
  '\u2068',
  '\u2069',
];

/**
 * Keeps a name in Arabic or Hebrew from reordering the words and figures around it.
 * The mark is for a line that starts with it, which would otherwise run leftward.
 */
export const isolated = (name: string) =>
  RIGHT_TO_LEFT.test(name) && !name.includes(ISOLATE)
    ? LEFT_TO_RIGHT_MARK + ISOLATE + name + END_ISOLATE
    : name;

/** "a", "a and b", "a, b and c". */
export function listInWords(items: string[]) {
  const others = items.slice(0, -1).map(isolated).join(', ');
  const last = isolated(items.at(-1) ?? '');
  return others ? t`${others} and ${last}` : last;
}

type Part = string | false | undefined;

/** Separate facts on one line. */
export const dotted = (...parts: Part[]) =>
  compact(parts).map(isolated).join(' · ');

/** Separate facts for a screen reader. */
export const spokenList = (...parts: Part[]) => compact(parts).join(', ');

export const paragraphs = (...parts: Part[]) => compact(parts).join('\n\n');

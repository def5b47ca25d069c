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

/** "a", "a and b", "a, b and c". */
export function listInWords(items: string[]) {
  const others = items.slice(0, -1).join(', ');
  const last = items.at(-1) ?? '';
  return others ? t`${others} and ${last}` : last;
}

type Part = string | false | undefined;

/** Separate facts on one line. */
export const dotted = (...parts: Part[]) => compact(parts).join(' · ');

/** Separate facts for a screen reader. */
export const spokenList = (...parts: Part[]) => compact(parts).join(', ');

export const paragraphs = (...parts: Part[]) => compact(parts).join('\n\n');

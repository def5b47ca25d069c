import { readFileSync } from 'node:fs';
import path from 'node:path';
import escapeRegExp from 'lodash/escapeRegExp';
import memoize from 'lodash/memoize';
import { format } from '../../lingui.config';
import { compile } from '../../scripts/checkWords';

const FIGURES = '\\P{L}+';
const NOTHING = '(?!)';
const SEPARATOR = /(, ?| · )/;

/** Each way that a compiled message can read, as a list of text and `{ name }`. */
const readingsOf = (parts, counted) =>
  parts.reduce(
    (starts, part) => {
      const [name, , cases] = Array.isArray(part) ? part : [];
      const ends = cases
        ? Object.values(cases).flatMap(each => readingsOf(each, name))
        : [[name || part === '#' ? { name: name ?? counted } : part]];
      return starts.flatMap(start => ends.map(end => [...start, ...end]));
    },
    [[]],
  );

const patternOf = (reading, fill) =>
  reading
    .map(part => (part.name ? fill(part.name) : escapeRegExp(part)))
    .join('');

const either = patterns => `(?:${[...new Set(patterns)].join('|')})`;

/** Finds a language's words from the English ones, so that one tour serves every language. */
export const catalogueOf = memoize(language => {
  const file = path.join(__dirname, `../../src/i18n/locales/${language}.po`);
  const entries = Object.values(format.parse(readFileSync(file, 'utf8')))
    .filter(({ translation }) => translation)
    .flatMap(({ message, translation }) =>
      readingsOf(compile(message)).map(english => ({
        sample: english.map(part => (part.name ? '1' : part)).join(''),
        shape: new RegExp(`^${patternOf(english, () => '(.+)')}$`),
        names: english.flatMap(part => part.name ?? []),
        readings: readingsOf(compile(translation)),
      })),
    );

  /** What no message matches is a name, and stays. */
  function whole(english) {
    const pieces = english.split(SEPARATOR).filter(Boolean);
    return either([
      pieces.length > 1 ? pieces.map(whole).join('') : escapeRegExp(english),
      ...entries.flatMap(({ shape, names, readings }) => {
        const values = shape.exec(english);
        const fill = name =>
          names.includes(name)
            ? whole(values[names.indexOf(name) + 1])
            : NOTHING;
        return values ? readings.map(each => patternOf(each, fill)) : [];
      }),
    ]);
  }

  const messagesWith = (part, anyValue = '.+') =>
    entries
      .filter(({ sample }) => part.test(sample))
      .flatMap(({ readings }) =>
        readings.map(each => patternOf(each, () => anyValue)),
      );

  const ownWords = new RegExp(
    `^${either([FIGURES, ...messagesWith(/./, FIGURES)])}$`,
    'u',
  );

  return {
    /** For a whole name, or for a RegExp that spells out a part of one. */
    name(english) {
      if (typeof english === 'string') {
        return new RegExp(`^${whole(english)}$`);
      }
      const [, anchor, part] = /^(\^?)(.*)/.exec(english.source);
      return new RegExp(
        anchor + either([whole(part), ...messagesWith(english)]),
      );
    },
    /** For a part of some text. */
    text(english) {
      const part = new RegExp(escapeRegExp(english).replace(/\d+/g, '\\d+'));
      const isMessage = entries.some(
        ({ sample }) => sample === english.replace(/\d+/g, '1'),
      );
      return new RegExp(
        either([whole(english), ...(isMessage ? [] : messagesWith(part))]),
      );
    },
    /** Whether it is all the app's own words and figures, with nobody's name in it. */
    isOwnWords: text => text.split(' · ').every(part => ownWords.test(part)),
  };
});

import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';
import { lettersOf } from '../../domain/letters';

/** Against a usual capital. Barlow has only Latin letters, and the system's are wider. */
function widthOf(letter: string) {
  if (letter >= '\u2190') {
    return 2.2;
  }
  return letter >= '\u0370' || /[MW]/.test(letter) ? 1.35 : 1;
}

const widthOfAll = memoize((letters: string) =>
  sumBy(lettersOf(letters), widthOf),
);

/** The largest type in which these letters stay inside a crest of that size. */
export const crestFontSize = (letters: string, size: number) =>
  size * Math.min(0.34, 0.96 / widthOfAll(letters));

import uniq from 'lodash/uniq';
import { holdsForMost } from './finding';

const ENDS_FACT = '(?= *(?:[-\\t,;|/)\\d]|$))';
const SIZE = new RegExp(
  `(?<=[-\\t ,;|/(])(?:X{0,2}[SL]|M|PP?|[GX]?G)${ENDS_FACT}`,
  'gm',
);
/** Unlike the initial of "Dani M", these stand apart from the name. */
const LONE_LETTER = new RegExp(
  `(?<=[-\\t,;|/(\\d] {0,3})[A-Z]${ENDS_FACT}`,
  'gm',
);

/**
 * In an order for shirts, G is a size and no goalkeeper. It is one if most lines hold a size, one of
 * them can mean nothing else, and no letter for another position or foot stands in their place.
 */
export function takeKitSizes(text: string) {
  const sizes = text.match(SIZE) ?? [];
  const letters = text.match(LONE_LETTER)?.join('') ?? '';
  const isOrder =
    (sizes.some(size => size.length > 1) || /[SM]/.test(letters)) &&
    !/[^SMLPGC]/.test(letters) &&
    holdsForMost(text.split(/\n\s*/), line => line.match(SIZE));
  return isOrder
    ? { rest: text.replace(SIZE, ''), sizes: uniq(sizes).join('/') }
    : { rest: text };
}

import countBy from 'lodash/countBy';
import { LIMITS } from '../../domain/limits';
import { withoutFieldName } from './columns';
import { readMention } from './mention';
import { looksLikeName } from './names';
import { traitsOf } from './traits';

type Content = 'name' | 'number' | 'traits' | 'fact' | 'other';

/** How far down a title and a heading may push the first player's facts. */
const FACTS_WITHIN = 6;

function contentOf(line: string): Content {
  const { name, number, leadingNumber } = readMention(line);
  if (line.includes(':')) {
    return 'other';
  }
  if (name) {
    return leadingNumber === undefined && looksLikeName(name)
      ? 'name'
      : 'other';
  }
  if (number ?? leadingNumber) {
    return 'number';
  }
  return traitsOf(line) ? 'traits' : 'fact';
}

const isHalfAPlayer = (line: string) =>
  /^\W*\d+\W*$|^\d+[-/.]\d/.test(line) || traitsOf(line);

/** How the lines make up players. Undefined if each player has just one. */
function layoutOf(contents: Content[]) {
  const {
    name = 0,
    number = 0,
    traits = 0,
    fact = 0,
    other = 0,
  } = countBy(contents);
  const opensBefore = (a: Content, b: Content) =>
    contents.indexOf(a) < contents.indexOf(b);
  const endsAfter = (a: Content, b: Content) =>
    contents.lastIndexOf(a) > contents.lastIndexOf(b);
  const hasTwoNames = name === 2 * number;
  // Otherwise a position is the heading of those under it.
  const ownsTraits =
    endsAfter('traits', 'name') ||
    (traits === number && opensBefore('number', 'traits'));
  const owned = number + fact + (ownsTraits ? traits : 0);
  // Numbers in a row are the empty places of a sign-up list.
  if (
    other > name ||
    owned < Math.max(2, (hasTwoNames ? number : name) - 1) ||
    contents.join().includes('number,number')
  ) {
    return undefined;
  }
  const numbersLead =
    opensBefore('number', 'name') ||
    (endsAfter('name', 'number') && !hasTwoNames);
  return { hasTwoNames, ownsTraits, numbersLead };
}

/** Copied from a web page or a form, each player's number, name and position stand on lines of their own. */
export function withOneLineEach(text: string) {
  const lines = text
    .split('\n')
    .filter(line => line.trim())
    .map(withoutFieldName);
  if (
    lines.some(line => line.length > LIMITS.name) ||
    !lines.slice(0, FACTS_WITHIN).some(isHalfAPlayer)
  ) {
    return text;
  }
  const contents = lines.map(contentOf);
  const layout = layoutOf(contents);
  if (!layout) {
    return text;
  }
  /** The names so far of the player whose lines are being joined. */
  let names: number | undefined;
  return lines.reduce((joined, line, at) => {
    const content = contents[at];
    if (content === 'other' || (content === 'traits' && !layout.ownsTraits)) {
      names = undefined;
      return `${joined}\n${line}`;
    }
    const isName = content === 'name';
    if (
      names === undefined ||
      (isName
        ? names > Number(layout.hasTwoNames)
        : content === 'number' && layout.numbersLead)
    ) {
      names = Number(isName);
      return `${joined}\n${line}`;
    }
    names += Number(isName);
    if (!isName || names === 1) {
      return `${joined}, ${line}`;
    }
    // A surname follows at once. Anything later is a club or a country.
    return contents[at - 1] === 'name'
      ? `${joined} ${line}`
      : `${joined} (${line})`;
  }, '');
}

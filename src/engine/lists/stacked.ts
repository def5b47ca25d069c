import chunk from 'lodash/chunk';
import uniq from 'lodash/uniq';
import { LIMITS } from '../../domain/limits';
import { readMention } from './mention';

function contentOf(line: string) {
  const { name, born, number, leadingNumber } = readMention(line);
  if (name) {
    return leadingNumber === undefined ? 'name' : 'numberedName';
  }
  if (born) {
    return 'date';
  }
  return (number ?? leadingNumber) ? 'number' : 'traits';
}

/** Copied from a web page, each player's number, name and position stand on lines of their own. */
export function withOneLineEach(text: string) {
  const lines = text.split('\n').filter(line => line.trim());
  if (lines.some(line => line.length > LIMITS.name)) {
    return text;
  }
  const pattern = uniq(lines.slice(0, 4).map(contentOf));
  const isStacked =
    pattern.includes('name') &&
    !pattern.includes('numberedName') &&
    // A position over names is their heading.
    pattern.length > (pattern[0] === 'traits' ? 2 : 1) &&
    lines.length >= 2 * pattern.length &&
    lines.every((line, at) => contentOf(line) === pattern[at % pattern.length]);
  return isStacked
    ? chunk(lines, pattern.length)
        .map(parts => parts.join(', '))
        .join('\n')
    : text;
}

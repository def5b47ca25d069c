import dropRightWhile from 'lodash/dropRightWhile';
import dropWhile from 'lodash/dropWhile';
import findLast from 'lodash/findLast';
import partition from 'lodash/partition';
import { wordsOf } from './cleanText';
import { holdsForMost, type Finding } from './finding';
import { countsOn } from './lettering';
import type { Line } from './line';
import { TIME } from './otherNumbers';
import { isIn } from './traits';
import { NOTICE_WORDS, PARTICLES } from './vocabulary';

// By itself "Black shorts" or a signature looks like a name. Its place and the other lines show that it is none.

/** So many names in a row are a list. */
const SHORTEST_RUN = 3;
const OPENS_IN_CAPITAL = /^[A-ZÀ-Þ]/;

const hasPeople = (line: Line) => line.people.length > 0;

const isMarked = ({ people, isBulleted, label }: Line) =>
  people.length > 2 ||
  people.some(
    ({ leadingNumber, number, position, captain, kind }) =>
      (leadingNumber ?? number ?? position ?? captain ?? label) !== undefined ||
      kind === 'staff' ||
      isBulleted,
  );

/** Where players have numbers or bullets, bare words above them or set apart are a title or a signature. */
function titlesIn(paragraphs: Line[][]) {
  const marks = paragraphs
    .flat()
    .flatMap(line => line.people.map(() => isMarked(line)));
  if (
    marks.filter(Boolean).length < SHORTEST_RUN ||
    !holdsForMost(marks, Boolean)
  ) {
    return [];
  }
  return paragraphs.flatMap(lines => {
    const start = lines.findIndex(line => isMarked(line) || line.heading);
    return start < 0 ? lines : lines.slice(0, start);
  });
}

const isInSentenceCase = (name: string) =>
  OPENS_IN_CAPITAL.test(name) &&
  name
    .split(' ')
    .slice(1)
    .some(word => /^[a-zà-ÿ]+$/.test(word) && !PARTICLES.has(word));

const readsAsProse = (line: Line) =>
  !isMarked(line) &&
  (line.text.includes(':') ||
    line.text.search(TIME) >= 0 ||
    line.people.some(({ name }) => isInSentenceCase(name)));

/** At either end of names that are written as names. */
function proseAround(named: Line[]) {
  const within = dropRightWhile(
    dropWhile(named, readsAsProse),
    line => readsAsProse(line) || line.label,
  );
  return within.length >= SHORTEST_RUN && !within.some(readsAsProse)
    ? named.filter(readsAsProse)
    : [];
}

const isNotice = (line: Line) =>
  !line.heading && wordsOf(line.text).some(isIn(NOTICE_WORDS));

/** A name or two beyond the notices that stand before and after the list. */
function straysAround(lines: Line[]) {
  const isInRun = lines.map(
    (_, at) =>
      lines
        .slice(at, at + SHORTEST_RUN)
        .filter(line => hasPeople(line) && !readsAsProse(line)).length ===
      SHORTEST_RUN,
  );
  if (!isInRun.includes(true)) {
    return [];
  }
  const isUnderHeading = (line: Line) =>
    findLast(lines, above => !hasPeople(above), lines.indexOf(line))?.heading;
  return [
    lines.slice(0, isInRun.indexOf(true)).reverse(),
    lines.slice(isInRun.lastIndexOf(true)),
  ]
    .flatMap(outwards =>
      dropWhile(outwards, line => hasPeople(line) || !isNotice(line)),
    )
    .filter(
      line => hasPeople(line) && !isMarked(line) && !isUnderHeading(line),
    );
}

const areCounted = (lines: Line[]) =>
  lines.flatMap(({ place }) => place ?? []).every(countsOn);

/** Bare words where a count starts again are a heading, whatever they say. */
const unknownHeadingsIn = (lines: Line[]) =>
  lines.filter(
    (line, at) =>
      !isMarked(line) &&
      !line.heading &&
      line.place === undefined &&
      lines[at + 1]?.place === 1 &&
      lines[at - 1]?.place,
  );

/** Among counted or bulleted lines, one that is neither must be just a name, or say what the player is. */
function remarksAmong(named: Line[]) {
  const isCounted = areCounted(named);
  const [listed, others] = partition(
    named,
    line => line.isBulleted || (isCounted && line.place),
  );
  const isPlainPlayer = ({ name, source, position, captain, kind }: Finding) =>
    position ||
    captain ||
    kind === 'staff' ||
    (name === source && OPENS_IN_CAPITAL.test(name));
  return listed.length >= SHORTEST_RUN * others.length
    ? others.filter(
        ({ label, people }) => !label && !people.some(isPlainPlayer),
      )
    : [];
}

/** Takes the people off the lines that only seem to name some. */
export function withoutChatter(paragraphs: Line[][]): Line[][] {
  const lines = paragraphs.flat();
  const headings = areCounted(lines) ? unknownHeadingsIn(lines) : [];
  const apart = [...headings, ...titlesIn(paragraphs), ...straysAround(lines)];
  const named = lines.filter(line => hasPeople(line) && !apart.includes(line));
  const chatter = new Set([
    ...apart,
    ...proseAround(named),
    ...remarksAmong(named),
  ]);
  return paragraphs.map(paragraph =>
    paragraph.map(line =>
      chatter.has(line)
        ? {
            ...line,
            people: [],
            isPair: false,
            heading: headings.includes(line) ? {} : undefined,
          }
        : line,
    ),
  );
}

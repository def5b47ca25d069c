import { wordsOf } from './cleanText';
import { holdsForMost, isPlayer, nobody, type Finding } from './finding';
import { readLine, type Line } from './line';
import { joinMentions } from './mention';
import { withOneLineEach } from './stacked';
import type { Traits } from './traits';

export type CommaReading = 'surnameFirst' | 'twoPlayers';

/** What a chat puts before each message when several are copied: "[9/1/27, 19:02] Ana: ". */
const SENDER =
  /^(?:\[(?=[^\]\n]*\d:\d\d)[\d/.:, apm-]{8,30}\]|[\d/.-]{6,10},? \d{1,2}:\d\d[ apm.]* -) [^:\n]{1,60}:/gim;
const BULLET = /^\s*[-+•·‣⁃–—]|^\s*\* /;

export const withoutSenders = (text: string) => text.replace(SENDER, '');

type MarkedLine = Line & { isMarked: boolean };

function markedLine(written: string): MarkedLine {
  const line = readLine(written);
  const isMarked =
    line.people.length > 2 ||
    line.people.some(
      ({ leadingNumber, number, position, captain, kind }) =>
        (leadingNumber ?? number ?? position ?? captain) !== undefined ||
        kind === 'staff' ||
        BULLET.test(written),
    );
  return { ...line, isMarked };
}

/** Runs of lines with a blank line between them. A double-spaced list is one run. */
function paragraphsOf(text: string) {
  const paragraphs = text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.split('\n').map(markedLine));
  return paragraphs.every(lines => lines.length === 1)
    ? [paragraphs.flat()]
    : paragraphs;
}

/** Where players have numbers or bullets, bare words above them or set apart are a title or a signature. */
function withoutTitles(lines: MarkedLine[]) {
  const start = lines.findIndex(line => line.isMarked || line.heading);
  return lines.map((line, at) =>
    start < 0 || at < start ? { ...line, people: [], isPair: false } : line,
  );
}

/** Whether the list as a whole reads like "PAZ, RUI". */
function isRegister(named: Line[]) {
  const surname = named[0]?.people[0]?.name ?? '';
  return named.length === 1
    ? named[0]?.place !== undefined || surname === surname.toUpperCase()
    : holdsForMost(named, line => line.isPair) &&
        named.every(line => line.people.length <= 2);
}

/** A numbered line holds one person, whatever follows its comma. */
function peopleOn({ people, isPair, place }: Line, commas: CommaReading) {
  const [first, second] = people;
  if (!isPair || !first || !second) {
    return people;
  }
  if (commas === 'surnameFirst') {
    const name = `${second.name} ${first.name}`;
    return [{ ...joinMentions(first, second), name }];
  }
  return place === undefined
    ? people
    : [{ ...first, ignored: [...first.ignored, second.source] }];
}

/** What a heading says holds for a person, unless their own line says otherwise. */
export const under = (heading: Traits, person: Finding): Finding => ({
  ...heading,
  ...person,
  kind: heading.kind ?? person.kind,
});

/** An empty place in a sign-up list, or a rule drawn with dashes. */
const saysNothing = ({ text }: Line) =>
  /^\d{0,2}$/.test(wordsOf(text).join(''));

/** "Captain: Hugo" marks a player who is listed elsewhere, and is not another. */
function withCaptainMarked(findings: Finding[], lines: Line[]) {
  const source = lines.find(line => line.namesCaptain)?.people[0]?.source;
  const mark = findings.find(each => each.captain && each.source === source);
  const words = wordsOf(mark?.name ?? '');
  const meant = findings.filter(
    each =>
      mark &&
      each !== mark &&
      isPlayer(each) &&
      words.every(word => wordsOf(each.name).includes(word)),
  );
  return meant.length === 1
    ? findings
        .filter(each => each !== mark)
        .map(each => (each === meant[0] ? { ...each, captain: true } : each))
    : findings;
}

/** Reads a list as it is typed in a chat or a note. */
export function readMessage(text: string, chosen?: CommaReading) {
  const written = paragraphsOf(withOneLineEach(text));
  const hasPeople = (line: Line) => line.people.length > 0;
  const marks = written
    .flat()
    .flatMap(line => line.people.map(() => line.isMarked));
  const paragraphs =
    marks.filter(Boolean).length > 2 && holdsForMost(marks, Boolean)
      ? written.map(withoutTitles)
      : written;
  const named = paragraphs.flat().filter(hasPeople);
  const isOpen = named.some(line => line.isPair && line.place === undefined);
  const commas: CommaReading =
    (isOpen && chosen) || (isRegister(named) ? 'surnameFirst' : 'twoPlayers');

  const findings: Finding[] = [];
  let heading: Traits = {};
  for (const lines of paragraphs) {
    for (const line of lines) {
      heading = line.heading ?? heading;
      for (const person of peopleOn(line, commas)) {
        findings.push(under(heading, person));
      }
      if (!hasPeople(line) && !saysNothing(line)) {
        findings.push(nobody(line.text));
      }
    }
    // A heading reaches over a blank line only to its first players.
    heading = lines.at(-1)?.heading ?? {};
  }
  const places = paragraphs.flat().flatMap(line => line.place ?? []);
  return {
    findings: withCaptainMarked(findings, named),
    places,
    commas: isOpen ? commas : undefined,
  };
}

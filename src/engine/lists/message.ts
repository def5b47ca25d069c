import { inSentences } from './chat';
import { withoutChatter } from './chatter';
import { wordsOf } from './cleanText';
import { holdsForMost, isPlayer, nobody, type Finding } from './finding';
import { readLine, type Line } from './line';
import { joinMentions } from './mention';
import { withOneLineEach } from './stacked';
import type { Traits } from './traits';

export type CommaReading = 'surnameFirst' | 'twoPlayers';

const BULLET = /^\s*[-+@•·‣⁃–—]|^\s*\* /;

/** Runs of lines with a blank line between them. A double-spaced list is one run. */
function paragraphsOf(text: string) {
  const paragraphs = text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph =>
      paragraph.split('\n').map((line): Line => ({
        ...readLine(line),
        isBulleted: BULLET.test(line),
      })),
    );
  return paragraphs.every(lines => lines.length === 1)
    ? [paragraphs.flat()]
    : paragraphs;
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
const saysNothing = (text: string) => /^\d{0,2}$/.test(wordsOf(text).join(''));

type ReadLine = { line: Line; found: Finding[] };

const foundIn = (read: ReadLine[]) => read.flatMap(({ found }) => found);

/** "Captain: Hugo", or "GK: Hugo" under a list, tells of a player who is listed elsewhere, and is not another. */
function playerMeant({ line, found }: ReadLine, at: number, read: ReadLine[]) {
  const { captain, position } = line.label?.traits ?? {};
  const [mark, ...more] = found;
  if (!mark || more.length > 0 || !(captain || position)) {
    return undefined;
  }
  const words = wordsOf(mark.name);
  const meant = foundIn(captain ? read : read.slice(0, at)).filter(
    each =>
      each !== mark &&
      isPlayer(each) &&
      (captain || !each.position) &&
      words.every(word => wordsOf(each.name).includes(word)),
  );
  return meant.length === 1 ? meant[0] : undefined;
}

function withMarksJoined(read: ReadLine[]) {
  const meant = read.map(playerMeant);
  read.forEach(({ line }, at) =>
    Object.assign(meant[at] ?? {}, line.label?.traits),
  );
  return foundIn(read.filter((_, at) => !meant[at]));
}

function findingsOn(line: Line, heading: Traits, commas: CommaReading) {
  const people = peopleOn(line, commas).map(person => under(heading, person));
  const { text: lead = '', traits } = line.label ?? {};
  const unread = people.length === 0 ? line.text : lead;
  return traits || saysNothing(unread) ? people : [nobody(unread), ...people];
}

/** Reads a list as it is typed in a chat or a note. */
export function readMessage(text: string, chosen?: CommaReading) {
  const paragraphs = withoutChatter(
    paragraphsOf(inSentences(withOneLineEach(text))),
  );
  const named = paragraphs.flat().filter(line => line.people.length > 0);
  const isOpen = named.some(line => line.isPair && line.place === undefined);
  const commas: CommaReading =
    (isOpen && chosen) || (isRegister(named) ? 'surnameFirst' : 'twoPlayers');

  const read: ReadLine[] = [];
  let heading: Traits = {};
  for (const lines of paragraphs) {
    for (const line of lines) {
      heading = line.heading ?? heading;
      read.push({ line, found: findingsOn(line, heading, commas) });
    }
    // A heading reaches over a blank line only to its first players.
    heading = lines.at(-1)?.heading ?? {};
  }
  const places = paragraphs
    .flat()
    .flatMap(({ place, people }) =>
      people.length > 1
        ? people.flatMap(each => each.leadingNumber ?? [])
        : (place ?? []),
    );
  return {
    findings: withMarksJoined(read),
    places,
    commas: isOpen ? commas : undefined,
  };
}

import { wordsOf } from './cleanText';
import { isNameHeading } from './columns';
import { nobody, type Finding } from './finding';
import { COMMA, joinMentions, readMention, undecorated } from './mention';
import { looksLikeName } from './names';
import { isIn, traitsOf, type Traits } from './traits';
import { MONTHS, REMARK_WORDS } from './vocabulary';

export type Line = {
  text: string;
  /** Set on a heading: what it says of those under it. */
  heading?: Traits;
  /** Its place in a numbered list, which a line without a name holds too. */
  place?: number;
  isBulleted?: boolean;
  people: Finding[];
  /** Two names round one comma, which may be a surname and a first name. */
  isPair?: boolean;
  /** The words that lead into its names, and what they say of them. */
  label?: { text: string; traits?: Traits };
};

const AND = / (?:and|&) /;
/** These also stand inside surnames, so they part only the end of a run of names, or two names of one length. */
const LAST_AND = / [ye] /;
/** What leads into names: "Alas:", "GR -" or "Tonight's team is". */
const LABELS = [
  /^(.*?):(?!\d\d)(.+)$/,
  /^(.*?[^\d ]) (?:[-–—]|is|are|es|son|são) (.+)$/,
];

const opensInLowerCase = ({ name }: Finding) =>
  name.charAt(0) !== name.charAt(0).toUpperCase();

/** Words after a name that are no name themselves are about that person. */
function addChunk(people: Finding[], chunk: string): Finding[] {
  const mention = readMention(chunk);
  const last = people.at(-1);
  if (!last) {
    return [mention];
  }
  const isRemark =
    mention.name &&
    last.name &&
    (!looksLikeName(mention.name) ||
      (mention.source.includes(' ') &&
        last.source !== last.name &&
        mention.leadingNumber === undefined &&
        opensInLowerCase(mention) &&
        !opensInLowerCase(last)));
  if (mention.name && last.name && !isRemark) {
    return [...people, mention];
  }
  const more = isRemark
    ? { ...nobody(mention.source), ignored: [mention.source] }
    : mention;
  return [...people.slice(0, -1), joinMentions(last, more)];
}

/** "Rui 1 Leo 7 Gil 9", "1. Rui 2. Leo 3. Gil" and "Rui / Leo / Gil" are lists that have lost their line breaks. */
const RUNS = [
  { shape: /^\D{2}.*\d$/, between: /(?<=\d) (?=\D)/, least: 3 },
  { between: / (?=#?\d{1,2}\b[-.) ]+[^\d\s])/, least: 3 },
  { between: /[/|•·]/, least: 3 },
  // Dashes also part one player's facts.
  { between: / - /, least: 4 },
];

function withCommas(text: string) {
  for (const { shape, between, least } of RUNS) {
    const parts = text.split(between);
    const isRun =
      parts.length >= least &&
      shape?.test(text) !== false &&
      parts.every(part => looksLikeName(readMention(part).name));
    if (isRun) {
      return parts.join(',');
    }
  }
  return text;
}

function isCouple(text: string) {
  const [first, second] = text
    .split(LAST_AND)
    .map(name => name.split(' ').length);
  return first === second && !/\d/.test(text);
}

function peopleIn(text: string, isRun = isCouple(text)) {
  const chunks = withCommas(text).split(COMMA).filter(undecorated);
  const last = chunks.splice(chunks.length > 1 || isRun ? -1 : chunks.length);
  return [...chunks, ...last.flatMap(chunk => chunk.split(LAST_AND))]
    .flatMap(chunk => (chunk.includes('(') ? chunk : chunk.split(AND)))
    .reduce(addChunk, []);
}

/** "Domingo 10:30" is a time of day, though Domingo is a name. */
const isAppointment = ({ name, leadingNumber, source, born }: Finding) =>
  leadingNumber === undefined &&
  /^(domingo|dom|sun|mon)\.?( |$)/i.test(name) &&
  !(born && name.includes(' ')) &&
  (/\d([:./]\d| ?h| de )/i.test(source) ||
    wordsOf(source.replace(name, '')).some(isIn(...MONTHS)));

const areNames = (people: Finding[]) =>
  people.length > 0 &&
  people.every(each => looksLikeName(each.name) && !isAppointment(each));

function labelledLine(text: string, shape: RegExp): Line | undefined {
  const [, label = '', rest] = shape.exec(text) ?? [];
  if (!rest) {
    return undefined;
  }
  const traits = traitsOf(label);
  const isAboutPeople = traits || REMARK_WORDS.has(wordsOf(label)[0] ?? '');
  const names = isAboutPeople ? rest.replace(/ ?\/ ?(?=[A-ZÀ-Þ])/g, ',') : rest;
  const people = peopleIn(names, true).map(each => ({ ...each, ...traits }));
  // Dashes may part a run of names, whose first is no label.
  const isRun =
    people.length > 2 && (text.includes(':') || !areNames(peopleIn(label)));
  return areNames(people) && (isAboutPeople || isRun)
    ? { text, people, label: { text: label, traits } }
    : undefined;
}

/** Reads one line of a message by itself. */
export function readLine(written: string): Line {
  const text = undecorated(written).replace(/^"([^"]*)"$/, '$1');
  const heading = traitsOf(text.replace(/\(\d+\)/, ''));
  if (heading || /\D:$/.test(text) || isNameHeading(text)) {
    return { text, heading: heading ?? {}, people: [] };
  }
  const labelled = LABELS.map(shape => labelledLine(text, shape)).find(Boolean);
  if (labelled) {
    return labelled;
  }
  const people = peopleIn(text);
  const [first, second] = people;
  if (!areNames(people)) {
    const isListed = !first?.name || /^\d+ ?[-.)]/.test(text);
    const place = isListed ? first?.leadingNumber : undefined;
    return { text, place, people: [] };
  }
  const isPair =
    people.length === 2 &&
    text.includes(',') &&
    second?.leadingNumber === undefined &&
    !(first?.number && second?.number);
  return { text, place: first?.leadingNumber, people, isPair };
}

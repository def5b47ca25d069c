import compact from 'lodash/compact';
import { foldText } from '../text';
import { wordsOf } from './cleanText';
import type { Columns, Role } from './columns';
import type { Finding } from './finding';
import {
  COMMA,
  joinMentions,
  numberIn,
  readMention,
  takeShirt,
} from './mention';
import { footIn, isIn, namesCaptain, namesStaff, positionIn } from './traits';
import { CAPTAIN_WORDS, GROUP_WORDS, YES_WORDS } from './vocabulary';

/** How people and programs write that a cell is empty. */
const BLANK = /^([-–—?.]*|#?n\/?[ad]|s\/n|null|none|nan|tb[acd])$/i;
const SUM = /^((sub|grand )?tota(l|ls|les|is)|sum|suma|soma|count|average)\b/i;

const isYes = (cell: string) => YES_WORDS.has(wordsOf(cell)[0] ?? '');

/** In one cell, a comma follows the surname. */
function readName(cell: string) {
  const parts = cell.split(COMMA).map(readMention);
  const [surname, given, ...more] = compact(parts.map(({ name }) => name));
  const person = parts.reduce(joinMentions);
  return {
    ...person,
    name: compact([given, surname]).join(' '),
    ignored: [...person.ignored, ...more],
  };
}

function personIn(cellsOf: (role: Role) => string[]) {
  const [given = ''] = [...cellsOf('firstName'), ...cellsOf('name')];
  // A column of whole names may stand beside one of surnames.
  const surnames = cellsOf('lastName').filter(
    surname => !`${foldText(given)} `.includes(` ${foldText(surname)} `),
  );
  const parts = [
    cellsOf('fullName').slice(0, 1),
    compact([given, ...surnames]),
    cellsOf('nickname').slice(0, 1),
  ].find(cells => cells.length > 0);
  const names = parts?.map(readName) ?? [];
  const name = compact(names.map(each => each.name)).join(' ');
  return name ? { ...names.reduce(joinMentions), name } : undefined;
}

function takePosition(person: Finding, cell: string, isRole: boolean) {
  const words = wordsOf(cell);
  const position = positionIn(words);
  // "C" alone may be a cierre.
  const isCaptain = cell.length > 1 && namesCaptain(words);
  if (isCaptain) {
    person.captain = true;
  }
  if (namesStaff(words)) {
    person.kind = 'staff';
  } else if (position) {
    person.position ??= position;
  } else if (!isCaptain && !(isRole && words.every(isIn(GROUP_WORDS)))) {
    person.ignored.push(cell);
  }
}

/** The person in a table's row. Undefined for a row without a name, or one of totals. */
export function readRow(row: string[], columns: Columns): Finding | undefined {
  const cellsOf = (role: Role) =>
    row.filter((cell, at) => columns[at] === role && !BLANK.test(cell));
  const person: Finding | undefined = personIn(cellsOf);
  if (!person || SUM.test(compact(row)[0] ?? '') || SUM.test(person.name)) {
    return undefined;
  }

  if (columns.includes('shirt')) {
    if (person.number && cellsOf('shirt').length > 0) {
      // The 2 of "Lucas 2" only tells him from a namesake.
      person.ignored.push(String(person.number));
      person.number = undefined;
    }
    cellsOf('shirt').forEach(cell => takeShirt(person, cell));
  } else {
    for (const cell of cellsOf('number').slice(-1)) {
      if (Number.isInteger(numberIn(cell))) {
        person.leadingNumber = numberIn(cell);
      } else {
        takeShirt(person, cell);
      }
    }
  }
  if (cellsOf('keeper').some(isYes)) {
    person.position = 'GK';
  }
  cellsOf('position').forEach(cell => takePosition(person, cell, false));
  cellsOf('role').forEach(cell => takePosition(person, cell, true));
  for (const cell of cellsOf('foot')) {
    const foot = footIn(wordsOf(cell));
    if (foot) {
      person.foot ??= foot;
    } else {
      person.ignored.push(cell);
    }
  }
  const marksCaptain = (cell: string) =>
    isYes(cell) || CAPTAIN_WORDS.has(wordsOf(cell).join(' '));
  if (cellsOf('captain').some(marksCaptain)) {
    person.captain = true;
  }
  return {
    ...person,
    kind: cellsOf('staff').some(isYes) ? 'staff' : person.kind,
    born: cellsOf('born')[0] ?? person.born,
    // Cells beyond the last heading show that the row has slipped.
    ignored: [...person.ignored, ...compact(row.slice(columns.length))],
  };
}

import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import maxBy from 'lodash/maxBy';
import unzip from 'lodash/unzip';
import Papa from 'papaparse';
import { onOneLine } from './cleanText';
import { columnsByContent, columnsHeaded, type Columns } from './columns';
import { holdsForMost, nobody, type Finding } from './finding';
import { under } from './message';
import { LETTER, looksLikeName } from './names';
import { AMOUNT } from './otherNumbers';
import { readRow } from './tableRow';
import { traitsOf, type Traits } from './traits';

const DELIMITERS = ['\t', ';', ',', '|'];
/** How far down a title and its notes may push the headings. */
const HEADINGS_WITHIN = 15;

type Table = { rows: string[][]; columns: Columns; headingsAt: number };

function rowsOf(text: string, delimiter: string): string[][] {
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter,
    skipEmptyLines: 'greedy',
    // A cell may keep the marks that made a spreadsheet treat it as text.
    transform: cell => onOneLine(cell).replace(/^=?"(.*)"$|^'(?=\d)/, '$1'),
  });
  // A quote that is never closed would swallow the rows after it.
  return errors.some(({ type }) => type === 'Quotes')
    ? rowsOf(text.replaceAll('"', ''), delimiter)
    : data;
}

const filled = (row: unknown[]) => compact(row).length;

const hasSeveralCells = (row: string[]) => filled(row) > 1;

const isWide = (row: string[]) => row.length > 1;

function headedTable(rows: string[][]): Table | undefined {
  const candidates = rows
    .slice(0, HEADINGS_WITHIN)
    .flatMap((row, headingsAt) => {
      const below = rows.slice(headingsAt + 1);
      const columns = hasSeveralCells(row) && columnsHeaded(row, below);
      // "Name, number please" above a chat's lines heads no table.
      const isTable =
        below.length === 0 ||
        (columns && filled(columns) > 1
          ? below.some(isWide)
          : holdsForMost(below, isWide));
      return columns && isTable ? { rows, columns, headingsAt } : [];
    });
  return maxBy(candidates, ({ columns }) => filled(columns));
}

/** Two tables side by side under the same headings, as one above the other. */
function asOneTable(table: Table): Table {
  const { rows, columns, headingsAt } = table;
  const headings = rows[headingsAt] ?? [];
  const [first = '', second] = compact(headings);
  const start = headings.indexOf(first);
  const width = headings.indexOf(first, start + 1) - start;
  if (width <= 1 || compact(headings.slice(start + width))[1] !== second) {
    return table;
  }
  const parts = unzip(
    rows.slice(headingsAt).map(row => chunk(row.slice(start), width)),
  );
  return {
    rows: [...rows.slice(0, headingsAt), ...compact(parts.flat())],
    columns: columns.slice(start, start + width),
    headingsAt,
  };
}

function bareTable(text: string, delimiter: string): Table | undefined {
  const rows = rowsOf(text, delimiter);
  const wide = rows.filter(hasSeveralCells);
  // A program puts no space after its commas, and a person does. A line-up has one semicolon, after the keeper.
  const isTyped =
    (delimiter === ',' && !/,\S/.test(text.replace(AMOUNT, '0'))) ||
    (delimiter === ';' && wide.length === 1 && text.includes('; '));
  if (isTyped || !holdsForMost(rows, hasSeveralCells)) {
    return undefined;
  }
  const columns = columnsByContent(wide);
  const isRunOfNames = wide.some(
    row =>
      row.filter(cell => looksLikeName(cell) && !traitsOf(cell)).length ===
        row.length && !(row.length === 2 && columns.includes('lastName')),
  );
  const hasNumberedNames = holdsForMost(wide, ([first = '']) =>
    /^\d+\W* [^\d\s]/.test(first),
  );
  return columns.includes('name') && !isRunOfNames && !hasNumberedNames
    ? { rows, columns, headingsAt: -1 }
    : undefined;
}

function readRows({ rows, columns, headingsAt }: Table) {
  const headings = rows[headingsAt] ?? [];
  const findings: Finding[] = [];
  let section: Traits = {};
  for (const [at, row] of rows.entries()) {
    const source = compact(row).join(' ');
    if (isEqual(compact(row), compact(headings)) || !LETTER.test(source)) {
      continue;
    }
    const isAlone = filled(row) === 1;
    const heading = isAlone && at > headingsAt && traitsOf(source);
    section = heading || section;
    const person = !heading && at > headingsAt && readRow(row, columns);
    // A footnote stands in the first column too. Without headings, a title may fill any.
    const isNote =
      person &&
      (looksLikeName(person.name)
        ? isAlone && /[:#\d]/.test(source)
        : isAlone || headingsAt < 0);
    findings.push(
      person && !isNote
        ? under(section, { ...person, source })
        : nobody(source),
    );
  }
  return {
    findings,
    places: findings.flatMap(({ leadingNumber }) => leadingNumber ?? []),
    hasHeadings: headingsAt >= 0,
    ignoredColumns: compact(
      columns.map(
        (role, at) =>
          !role &&
          // A column without a heading goes by its first cell.
          rows
            .slice(Math.max(headingsAt, 0))
            .find(row => hasSeveralCells(row) && row[at])?.[at],
      ),
    ),
  };
}

const delimitersIn = (text: string) =>
  DELIMITERS.filter(each => text.includes(each));

/** Reads a CSV file, or cells copied from a spreadsheet. Undefined unless it is one, with headings. */
export function readHeadedTable(text: string) {
  const table = maxBy(
    compact(delimitersIn(text).map(each => headedTable(rowsOf(text, each)))),
    ({ columns }) => filled(columns),
  );
  return table && readRows(asOneTable(table));
}

/** Reads a table by what its columns hold. Undefined if the text is none. */
export function readBareTable(text: string) {
  const table = delimitersIn(text)
    .map(each => bareTable(text, each))
    .find(Boolean);
  return table && readRows(table);
}

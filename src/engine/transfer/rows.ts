import isPlainObject from 'lodash/isPlainObject';
import lowerFirst from 'lodash/lowerFirst';
import truncate from 'lodash/truncate';
import * as v from 'valibot';
import { faultyFile } from './problems';

export type Fields = Record<string, unknown>;

/** A row with its place in the file, so that a message can point to it. */
export type Row<Value = Fields> = { value: Value; list: string; index: number };

export const isFields = (value: unknown): value is Fields =>
  isPlainObject(value);

const isBlank = (value: unknown) =>
  value === undefined ||
  value === null ||
  (typeof value === 'string' && value.trim() === '');

const brief = (text: string) => truncate(text, { length: 40, omission: '…' });

/** "Row 3 of players (Hugo Peña), number: …" */
export function fault(row: Row<object>, field: string, why: string) {
  const { name, guestName, nameSnapshot } = row.value as Fields;
  const known = name ?? guestName ?? nameSnapshot;
  const who =
    typeof known === 'string' && !isBlank(known) ? ` (${brief(known)})` : '';
  const place = `Row ${row.index + 1} of ${row.list}${who}`;
  return faultyFile(`${place}, ${field}: ${why}.`);
}

export function rowsOf(holder: Fields, list: string): Row[] {
  const values = holder[list];
  if (!Array.isArray(values)) {
    throw faultyFile(`Its list of ${list} is missing.`);
  }
  return values.map((value, index) => {
    if (!isFields(value)) {
      throw faultyFile(`Row ${index + 1} of ${list} has no fields.`);
    }
    return { value, list, index };
  });
}

export const optionalRowsOf = (holder: Fields, list: string) =>
  rowsOf({ [list]: holder[list] ?? [] }, list);

type RowSchema = v.GenericSchema & { entries: v.ObjectEntries };

/** The schema's fields that the row fills in. Null and blank count as absent. */
export function givenFields({ entries }: RowSchema, fields: Fields) {
  const given: Fields = {};
  for (const key in entries) {
    if (!isBlank(fields[key])) {
      given[key] = fields[key];
    }
  }
  return given;
}

const inWords = (expected: string | null) =>
  expected?.replace(/^\(|\)$/g, '').replace(/\|/g, 'or');

const FIRST_ISSUE: v.Config<v.GenericIssue> = {
  abortEarly: true,
  message: ({ input, expected, received }) =>
    input === undefined
      ? 'it is missing'
      : `expected ${inWords(expected)}, found ${brief(received)}`,
};

export function parseFields<Schema extends RowSchema>(
  schema: Schema,
  fields: Fields,
  problem: (field: string, why: string) => Error,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, fields, FIRST_ISSUE);
  if (!result.success) {
    const [issue] = result.issues;
    const isQuoted = issue.type === 'number' && typeof issue.input === 'string';
    const why = isQuoted
      ? `expected a number, found the text ${brief(issue.received)}`
      : lowerFirst(issue.message);
    throw problem(v.getDotPath(issue) ?? '', why);
  }
  return result.output;
}

/** Checks rows by the schema of stored data. `mend` first settles what is harmless. */
export const parseRows = <Schema extends RowSchema>(
  schema: Schema,
  rows: Row[],
  mend = (fields: Fields) => fields,
): Row<v.InferOutput<Schema>>[] =>
  rows.map(row => ({
    ...row,
    value: parseFields(
      schema,
      mend(givenFields(schema, row.value)),
      (field, why) => fault(row, field, why),
    ),
  }));

export const valuesOf = <Value>(rows: Row<Value>[]) =>
  rows.map(({ value }) => value);

export function checkUnique<Value extends object>(
  rows: Row<Value>[],
  ...fields: (keyof Value & string)[]
) {
  for (const field of fields) {
    const holders = new Map<unknown, Row<Value>>();
    for (const row of rows) {
      const value = row.value[field];
      const holder = holders.get(value);
      if (holder && value !== undefined) {
        throw fault(row, field, `row ${holder.index + 1} has the same one`);
      }
      holders.set(value, row);
    }
  }
}

/** Sorts rows under the team or match that they name, and returns the look-up. */
export function byOwner(
  rows: Row[],
  owner: 'team' | 'match',
  owners: Row<{ id: string }>[],
) {
  const field = `${owner}Id`;
  const owned = new Map<unknown, Row[]>(
    owners.map(({ value }) => [value.id, []]),
  );
  for (const row of rows) {
    const siblings = owned.get(row.value[field]);
    if (!siblings) {
      throw fault(row, field, `the file has no such ${owner}`);
    }
    siblings.push(row);
  }
  return (id: string) => owned.get(id) ?? [];
}

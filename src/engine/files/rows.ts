import isPlainObject from 'lodash/isPlainObject';
import * as v from 'valibot';
import {
  problemOf,
  WITH_PROBLEMS,
  type FieldProblem,
} from '../../domain/fieldProblems';
import { FileProblem, type RowFault } from './problems';

export type Fields = Record<string, unknown>;

/** A row with its place in the file, so that a message can point to it. */
export type FileRow<Value = Fields> = {
  value: Value;
  list: string;
  index: number;
};

export const isFields = (value: unknown): value is Fields =>
  isPlainObject(value);

const isBlank = (value: unknown) =>
  value === undefined ||
  value === null ||
  (typeof value === 'string' && value.trim() === '');

/** Points to a row by its place in the file, and by its name if it has one. */
export function fault(
  { value, list, index }: FileRow<object>,
  field: string,
  why: RowFault,
) {
  const fields = value as Fields;
  const known = fields.name ?? fields.guestName ?? fields.nameSnapshot;
  const name = typeof known === 'string' && !isBlank(known) ? known : undefined;
  return new FileProblem({
    code: 'badRow',
    list,
    row: index + 1,
    name,
    field,
    why,
  });
}

export function rowsOf(holder: Fields, list: string): FileRow[] {
  const values = holder[list];
  if (!Array.isArray(values)) {
    throw new FileProblem({ code: 'missingList', list });
  }
  return values.map((value, index) => {
    if (!isFields(value)) {
      throw new FileProblem({ code: 'emptyRow', list, row: index + 1 });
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

const FIRST_ISSUE = { ...WITH_PROBLEMS, abortEarly: true };

export function parseFields<Schema extends RowSchema>(
  schema: Schema,
  fields: Fields,
  refusal: (field: string, problem: FieldProblem) => Error,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, fields, FIRST_ISSUE);
  if (!result.success) {
    const [issue] = result.issues;
    const isQuoted = issue.type === 'number' && typeof issue.input === 'string';
    throw refusal(
      v.getDotPath(issue) ?? '',
      isQuoted
        ? { code: 'quotedNumber', found: issue.received }
        : problemOf(issue),
    );
  }
  return result.output;
}

/** Checks rows by the schema of stored data. `mend` first settles what is harmless. */
export const parseRows = <Schema extends RowSchema>(
  schema: Schema,
  rows: FileRow[],
  mend = (fields: Fields) => fields,
): FileRow<v.InferOutput<Schema>>[] =>
  rows.map(row => ({
    ...row,
    value: parseFields(
      schema,
      mend(givenFields(schema, row.value)),
      (field, problem) => fault(row, field, { code: 'invalid', problem }),
    ),
  }));

export const valuesOf = <Value>(rows: FileRow<Value>[]) =>
  rows.map(({ value }) => value);

export function checkUnique<Value extends object>(
  rows: FileRow<Value>[],
  ...fields: (keyof Value & string)[]
) {
  for (const field of fields) {
    const holders = new Map<unknown, FileRow<Value>>();
    for (const row of rows) {
      const value = row.value[field];
      const holder = holders.get(value);
      if (holder && value !== undefined) {
        throw fault(row, field, { code: 'duplicate', ofRow: holder.index + 1 });
      }
      holders.set(value, row);
    }
  }
}

/** Sorts rows under the team or match that they name, and returns the look-up. */
export function byOwner(
  rows: FileRow[],
  owner: 'team' | 'match',
  owners: FileRow<{ id: string }>[],
) {
  const field = `${owner}Id`;
  const owned = new Map<unknown, FileRow[]>(
    owners.map(({ value }) => [value.id, []]),
  );
  for (const row of rows) {
    const siblings = owned.get(row.value[field]);
    if (!siblings) {
      throw fault(row, field, {
        code: owner === 'team' ? 'noSuchTeam' : 'noSuchMatch',
      });
    }
    siblings.push(row);
  }
  return (id: string) => owned.get(id) ?? [];
}

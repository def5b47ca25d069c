import isPlainObject from 'lodash/isPlainObject';
import * as v from 'valibot';
import {
  problemOf,
  WITH_PROBLEMS,
  type FieldProblem,
} from '../../domain/fieldProblems';
import { LIMITS } from '../../domain/limits';
import { onceEach } from '../onceEach';
import { FileProblem, type RowFault } from './problems';

export type Fields = Record<string, unknown>;

/** A row with its place in the file, so that a message can point to it. */
export type FileRow<Value = Fields> = {
  value: Value;
  list: string;
  index: number;
  /** It has just been read from the store, which checked it by the same schema. */
  isParsed?: boolean;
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

type OnBadRow = (problem: FileProblem) => void;

const refuseFile: OnBadRow = problem => {
  throw problem;
};

export function rowsOf(holder: Fields, list: string, onBadRow = refuseFile) {
  const values = holder[list];
  if (!Array.isArray(values)) {
    throw new FileProblem({ code: 'missingList', list });
  }
  const rows: FileRow[] = [];
  values.forEach((value, index) =>
    isFields(value)
      ? rows.push({ value, list, index })
      : onBadRow(new FileProblem({ code: 'emptyRow', list, row: index + 1 })),
  );
  return rows;
}

export const optionalRowsOf = (
  holder: Fields,
  list: string,
  onBadRow?: OnBadRow,
) => rowsOf({ [list]: holder[list] ?? [] }, list, onBadRow);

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

type Mend = (fields: Fields) => Fields;

/** Checks a row by the schema of stored data. `mend` first settles what is harmless. */
export const parseRow = <Schema extends RowSchema>(
  schema: Schema,
  row: FileRow,
  mend: Mend = fields => fields,
): FileRow<v.InferOutput<Schema>> => ({
  ...row,
  value: row.isParsed
    ? row.value
    : parseFields(
        schema,
        mend(givenFields(schema, row.value)),
        (field, problem) => fault(row, field, { code: 'invalid', problem }),
      ),
});

export const parseRows = <Schema extends RowSchema>(
  schema: Schema,
  rows: FileRow[],
  mend?: Mend,
) => rows.map(row => parseRow(schema, row, mend));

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

/** A check that passes each row through, and refuses the second with any id. */
export function firstWithItsId() {
  const places = new Map<unknown, number>();
  return (row: FileRow) => {
    const ofRow = places.get(row.value.id);
    if (ofRow && row.value.id !== undefined) {
      throw fault(row, 'id', { code: 'duplicate', ofRow });
    }
    places.set(row.value.id, row.index + 1);
    return row;
  };
}

/** Sorts rows under the team or match that they name, and returns the look-up. */
export function byOwner(rows: FileRow[], owner: 'team' | 'match') {
  const field = `${owner}Id`;
  const owned = new Map<unknown, FileRow[]>();
  for (const row of rows) {
    const siblings = owned.get(row.value[field]) ?? [];
    siblings.push(row);
    owned.set(row.value[field], siblings);
  }
  return (id: unknown) => owned.get(id) ?? [];
}

export const bytesAsJson = onceEach(
  (value: object) => new TextEncoder().encode(JSON.stringify(value)).length,
);

/** A phone can write a larger value, but not read it back. */
export function storable<Item extends object>(record: Item, row: FileRow) {
  if (bytesAsJson(record) > LIMITS.storedBytes) {
    throw fault(row, 'size', {
      code: 'tooLargeToStore',
      limitKb: LIMITS.storedBytes / 1024,
    });
  }
  return record;
}

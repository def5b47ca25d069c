import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';
import { asMessage, type FieldProblem } from './fieldProblems';
import { LIMITS } from './limits';

/** Absent, null and blank all come out as undefined. */
export const optional = <Schema extends v.GenericSchema>(schema: Schema) =>
  v.optional(
    v.pipe(
      v.nullable(schema),
      v.transform((value): v.InferOutput<Schema> | undefined =>
        value === null || value === '' ? undefined : value,
      ),
    ),
  );

export const wholeNumber = (min: number, max: number) => {
  const message = asMessage({ code: 'wholeNumber', min, max });
  return v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
};

const textUpTo = (limit: number) =>
  v.pipe(
    v.string(),
    v.normalize(),
    v.trim(),
    v.maxCodePoints(limit, asMessage({ code: 'tooLong', limit })),
  );

const RESERVED_WORDS = Object.getOwnPropertyNames(Object.prototype);

function idProblem(text: string): FieldProblem | undefined {
  if (text.length > LIMITS.name) {
    return { code: 'tooLong', limit: LIMITS.name };
  }
  // Such as "__proto__", which would upset anything that is keyed by id.
  return !text || RESERVED_WORDS.includes(text)
    ? { code: 'reservedId' }
    : undefined;
}

/** One check, since a backup holds hundreds of thousands. */
export const id = v.pipe(
  v.string(),
  v.check(
    text => !idProblem(text),
    ({ input }) => asMessage(idProblem(input)!),
  ),
);

/** One line: pasted line breaks, control characters and no-break spaces become a space. */
export const shortText = v.pipe(
  v.string(),
  v.transform(text => text.replace(/[^ -~\xa1-\uffff]+/g, ' ')),
  textUpTo(LIMITS.name),
);
export const notes = textUpTo(LIMITS.notes);
export const requiredText = (problem: FieldProblem) =>
  v.pipe(shortText, v.nonEmpty(asMessage(problem)));
export const name = requiredText({ code: 'noName' });

export const shirtNumber = wholeNumber(1, LIMITS.shirtNumber);

/** A shirt number as typed in a form, where blank means none. */
export const typedShirtNumber = v.pipe(
  v.string(),
  v.normalize('NFKC'),
  v.trim(),
  v.regex(
    /^(#?\d+)?$/,
    asMessage({ code: 'wholeNumber', min: 1, max: LIMITS.shirtNumber }),
  ),
  v.transform(text => (text ? Number(text.replace('#', '')) : undefined)),
  v.optional(shirtNumber),
);

/** A count as typed in a form. It cannot be left blank. */
export const typedCount = (most: number) =>
  v.pipe(
    v.string(),
    v.normalize('NFKC'),
    v.trim(),
    v.digits(asMessage({ code: 'countUpTo', most })),
    v.transform(Number),
    v.maxValue(most, asMessage({ code: 'countUpTo', most })),
  );

const realDate = v.check<string, string>(
  text => isValid(parseISO(text)),
  asMessage({ code: 'noSuchDate' }),
);

export const calendarDate = v.pipe(
  v.string(),
  v.isoDate(asMessage({ code: 'dateShape' })),
  realDate,
);

/** For times that nothing is worked out from, so only their shape is checked. */
export const timestamp = v.pipe(
  v.string(),
  v.isoTimestamp(asMessage({ code: 'timeShape' })),
);

export const instant = v.pipe(timestamp, realDate);

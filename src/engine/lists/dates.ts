import * as v from 'valibot';
import { ageOn, typedBirthDate } from '../teams/birthDate';
import { MONTHS } from './vocabulary';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** A later date is that of a payment or a match. */
const YOUNGEST = 2;
const DAY_MS = 86_400_000;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

export const MONTH_NAME = `(?:${MONTHS.flatMap(names => [...names]).join('|')})\\.?`;

/** Finds a date among other words. */
export const DATE = new RegExp(
  [
    '\\b\\d{1,4}[-/.]\\d{1,2}[-/.]\\d{1,4}\\b',
    `\\b\\d{1,2}(?:st|nd|rd|th| de)? ${MONTH_NAME}(?: del?|,)? \\d{4}\\b`,
    `\\b\\d{1,2}[-/]${MONTH_NAME}[-/]\\d{2,4}\\b`,
    `\\b${MONTH_NAME} \\d{1,2}(?:st|nd|rd|th)?, \\d{4}\\b`,
  ].join('|'),
  'gi',
);

const toISO = (timeMs: number) => new Date(timeMs).toISOString();

/** A spreadsheet's cell that has lost its format shows a count of days, or bare digits. */
const punctuated = (text: string) =>
  /^\d{5}([.,]0+)?$/.test(text)
    ? toISO(SPREADSHEET_EPOCH + parseInt(text, 10) * DAY_MS)
    : text.replace(/^((?:19|20)\d\d)([01]\d)(\d\d)$/, '$1-$2-$3');

function partsOf(written: string, order: DateOrder) {
  const text = punctuated(written).toLowerCase();
  const [first = '', second = '', third = ''] = text.match(/\d+/g) ?? [];
  const named = (text.match(/[a-zç]+/g) ?? [])
    .map(word => MONTHS.findIndex(names => names.has(word)) + 1)
    .filter(Boolean)
    // A weekday comes before it, and "mar." may be a Tuesday.
    .at(-1);
  const isYearFirst = first.length === 4;
  if (named) {
    const [day, year] = isYearFirst ? [second, first] : [first, second];
    return { day, month: String(named), year };
  }
  if (isYearFirst) {
    return { year: first, month: second, day: third };
  }
  const [day, month] = order === 'dayFirst' ? [first, second] : [second, first];
  return { day, month, year: third };
}

function inFull(year: string, now: number) {
  if (year.length !== 2) {
    return year;
  }
  const thisYear = new Date(now).getFullYear();
  return String(thisYear - ((thisYear - Number(year)) % 100));
}

function birthDateIn(written: string, order: DateOrder, now: number) {
  const parts = partsOf(written, order);
  const date = v.safeParse(
    typedBirthDate(now),
    { ...parts, year: inFull(parts.year, now) },
    { abortPipeEarly: true },
  );
  return date.success && date.output && ageOn(now, date.output) >= YOUNGEST
    ? date.output
    : undefined;
}

export type DateReadings = Partial<Record<DateOrder, string>>;

/** The birth date that the text gives in each order, where it gives one. */
export const dateReadings = (written: string, now: number): DateReadings => ({
  dayFirst: birthDateIn(written, 'dayFirst', now),
  monthFirst: birthDateIn(written, 'monthFirst', now),
});

/** The order that a list's dates show, as 23/05 does. Undefined if it matters and they show none, or both. */
export function orderShownBy(dates: DateReadings[]): DateOrder | undefined {
  const needsDayFirst = dates.some(date => date.dayFirst && !date.monthFirst);
  const needsMonthFirst = dates.some(date => date.monthFirst && !date.dayFirst);
  if (needsDayFirst !== needsMonthFirst) {
    return needsDayFirst ? 'dayFirst' : 'monthFirst';
  }
  const matters = dates.some(
    ({ dayFirst, monthFirst }) =>
      dayFirst && monthFirst && dayFirst !== monthFirst,
  );
  return matters ? undefined : 'dayFirst';
}

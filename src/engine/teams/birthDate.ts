import { differenceInYears } from 'date-fns/differenceInYears';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';
import { calendarDate } from '../../domain/fields';

const EARLIEST_YEAR = 1900;

const part = v.pipe(v.string(), v.normalize('NFKC'), v.trim());

/** Day, month and year are typed apart, so that their order is never in doubt. Blank means none. */
export const typedBirthDate = (now: number) =>
  v.pipe(
    v.object({ day: part, month: part, year: part }),
    v.check(
      ({ day, month, year }) =>
        Boolean(day && month && year) || !(day || month || year),
      'Enter the day, month and year, or leave all three blank',
    ),
    v.check(
      ({ year }) => /^(\d{4})?$/.test(year),
      'Write the year with four digits',
    ),
    v.transform(({ day, month, year }) =>
      year
        ? `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`
        : undefined,
    ),
    v.optional(
      v.pipe(
        v.string(),
        v.check(date => v.is(calendarDate, date), 'Enter a date that exists'),
        v.minValue(`${EARLIEST_YEAR}`, `Enter a year from ${EARLIEST_YEAR} on`),
        v.check(
          date => parseISO(date).getTime() <= now,
          'A birth date cannot be in the future',
        ),
      ),
    ),
  );

export function birthDateAsTyped(birthDate = '') {
  const [year = '', month = '', day = ''] = birthDate.split('-');
  return { day, month, year };
}

/** Whole years, turning at local midnight on the birthday. */
export const ageOn = (now: number, birthDate: string) =>
  differenceInYears(now, parseISO(birthDate));

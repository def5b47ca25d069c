import { differenceInYears } from 'date-fns/differenceInYears';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';
import { asMessage } from '../../domain/fieldProblems';
import { calendarDate } from '../../domain/fields';
import { instantMs } from '../../domain/time';

const EARLIEST_YEAR = 1900;

const part = v.pipe(v.string(), v.normalize('NFKC'), v.trim());

/** Day, month and year are typed apart, so that their order is never in doubt. Blank means none. */
export const typedBirthDate = (now: number) =>
  v.pipe(
    v.object({ day: part, month: part, year: part }),
    v.check(
      ({ day, month, year }) =>
        Boolean(day && month && year) || !(day || month || year),
      asMessage({ code: 'partOfDate' }),
    ),
    v.check(
      ({ year }) => /^(\d{4})?$/.test(year),
      asMessage({ code: 'shortYear' }),
    ),
    v.transform(({ day, month, year }) =>
      year
        ? `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`
        : undefined,
    ),
    v.optional(
      v.pipe(
        v.string(),
        v.check(
          date => v.is(calendarDate, date),
          asMessage({ code: 'noSuchDate' }),
        ),
        v.minValue(
          `${EARLIEST_YEAR}`,
          asMessage({ code: 'yearTooEarly', earliest: EARLIEST_YEAR }),
        ),
        v.check(
          date => instantMs(date) <= now,
          asMessage({ code: 'bornInFuture' }),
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

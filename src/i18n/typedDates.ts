import { t } from '@lingui/core/macro';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { set } from 'date-fns/set';
import sortBy from 'lodash/sortBy';
import zipObject from 'lodash/zipObject';
import { formatDate, patternOf } from './dates';

/** What was typed, or why it cannot be read. Nothing rolls over into another day or month. */
export type Reading =
  { date: Date; problem?: undefined } | { date?: undefined; problem: string };

const YEARS = { first: 1900, last: 2099 };
const ISO_ORDER = ['y', 'M', 'd'];

const SEPARATED_DATE = /^(\d+)[\s/.,-]+(\d+)[\s/.,-]+(\d+)\.?$/;
/** A number pad may have no separator. */
const UNBROKEN_DATE = /^(\d\d)(\d\d)(\d\d|\d{4})$/;
const TIME = /^(\d\d?)[\s:.,h]*(\d\d)?\s*(?:h|([ap])[.\s]*m\.?)?$/;

const tidy = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/[\u200b-\u200f]/g, '')
    .trim()
    .toLowerCase();

/** `base` moved to the typed day, which is in the language's order unless a whole year leads. */
export function readTypedDate(typed: string, base: Date): Reading {
  const text = tidy(typed);
  const [, ...parts] =
    SEPARATED_DATE.exec(text) ?? UNBROKEN_DATE.exec(text) ?? [];
  const order =
    parts[0]?.length === 4
      ? ISO_ORDER
      : sortBy(ISO_ORDER, letter => patternOf('typedDate').indexOf(letter));
  const { y, M, d } = zipObject(order, parts);
  const shape = t`DD/MM/YYYY`;
  if (!y) {
    return { problem: t`Write the date as ${shape}` };
  }
  const year = Number(y) + (y.length === 2 ? 2000 : 0);
  if (year < YEARS.first || year > YEARS.last) {
    return { problem: t`Enter a year from ${YEARS.first} to ${YEARS.last}` };
  }
  const month = Number(M);
  if (month < 1 || month > 12) {
    return { problem: t`There is no month ${month}. Write ${shape}` };
  }
  const first = set(base, { year, month: month - 1, date: 1 });
  const [date, lastDay] = [Number(d), getDaysInMonth(first)];
  if (date < 1 || date > lastDay) {
    const monthName = formatDate(first, 'month');
    return { problem: t`${monthName} has days 1 to ${lastDay}` };
  }
  return { date: set(base, { year, month: month - 1, date }) };
}

/** `base` moved to the typed time of day: 19:30, 19.30, 1930, 19h30, 7:30 pm or 19. */
export function readTypedTime(typed: string, base: Date): Reading {
  const [, hour, minute = '0', half] = TIME.exec(tidy(typed)) ?? [];
  if (!hour) {
    return { problem: t`Write the time as HH:MM` };
  }
  const [hours, minutes] = [Number(hour), Number(minute)];
  const [first, last] = half ? [1, 12] : [0, 23];
  if (hours < first || hours > last) {
    return { problem: t`Enter an hour from ${first} to ${last}` };
  }
  if (minutes > 59) {
    return { problem: t`Enter minutes from 00 to 59` };
  }
  const sinceMidnight = half ? (hours % 12) + (half === 'p' ? 12 : 0) : hours;
  return { date: set(base, { hours: sinceMidnight, minutes }) };
}

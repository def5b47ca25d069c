import { i18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { isSameMonth } from 'date-fns/isSameMonth';
import fc from 'fast-check';
import { formatDate, weeksAround } from '../dates';
import { activateLanguage } from '../language';
import { readTypedDate, readTypedTime } from '../typedDates';

const BASE = new Date(2027, 0, 31, 19, 30);

const inWords = ({ date, problem }) =>
  problem ?? formatDate(date, 'dateAndTime');

afterEach(() => activateLanguage('en'));

test.each([
  '15/03/2026',
  '15/03/26',
  '15.3.26',
  '15,3,2026',
  '15. 3. 2026.',
  ' 15-03-2026 ',
  '15032026',
  '150326',
  '2026-03-15',
  '１５／０３／２０２６',
  '\u200e15/\u200e03/\u200e2026',
])('"%s" is 15 March 2026, at the same time of day', text => {
  expect(inWords(readTypedDate(text, BASE))).toBe('Sun 15 Mar 2026, 19:30');
});

test.each([
  ['31/04/2026', 'April 2026 has days 1 to 30'],
  ['29/02/2027', 'February 2027 has days 1 to 28'],
  ['0/1/2027', 'January 2027 has days 1 to 31'],
  ['12/25/2026', 'There is no month 25. Write DD/MM/YYYY'],
  ['15/03/202', 'Enter a year from 1900 to 2099'],
  ['15/03/20266', 'Enter a year from 1900 to 2099'],
  ['15/03', 'Write the date as DD/MM/YYYY'],
  ['1532026', 'Write the date as DD/MM/YYYY'],
  ['', 'Write the date as DD/MM/YYYY'],
])('the date "%s" is refused: %s', (text, problem) => {
  expect(readTypedDate(text, BASE)).toEqual({ problem });
});

test("a typed date follows the order of the language's pattern", () => {
  const { id } = msg({ message: 'dd/MM/yyyy', context: 'date-fns pattern' });
  i18n.loadAndActivate({
    locale: 'en',
    messages: { ...i18n.messages, [id]: ['MM/dd/yyyy'] },
  });
  expect(inWords(readTypedDate('12/25/26', BASE))).toMatch('25 Dec 2026');
});

test.each([
  ['9:05', '09:05'],
  ['905', '09:05'],
  ['2045', '20:45'],
  ['20.45', '20:45'],
  ['20h45', '20:45'],
  ['20:45 h', '20:45'],
  ['8:45 P.M.', '20:45'],
  ['12 am', '00:00'],
  ['12pm', '12:00'],
  ['20', '20:00'],
])('"%s" is %s, on the same day', (text, time) => {
  expect(inWords(readTypedTime(text, BASE))).toBe(`Sun 31 Jan 2027, ${time}`);
});

test.each([
  ['93', 'Enter an hour from 0 to 23'],
  ['93:00', 'Enter an hour from 0 to 23'],
  ['24:00', 'Enter an hour from 0 to 23'],
  ['19 am', 'Enter an hour from 1 to 12'],
  ['19:60', 'Enter minutes from 00 to 59'],
  ['19:5', 'Write the time as HH:MM'],
  ['', 'Write the time as HH:MM'],
])('the time "%s" is refused: %s', (text, problem) => {
  expect(readTypedTime(text, BASE)).toEqual({ problem });
});

test('any day reads back as it is shown, and its calendar holds its whole month from a Monday', () => {
  const days = fc.date({
    min: new Date(1971, 0, 1),
    max: new Date(2099, 11, 31),
    noInvalidDate: true,
  });
  const holds = day => {
    const shown = formatDate(day, 'typedDate');
    expect(formatDate(readTypedDate(shown, BASE).date, 'typedDate')).toBe(
      shown,
    );

    const cells = weeksAround(day).flat();
    const inMonth = cells.filter(cell => isSameMonth(cell, day));
    const length = new Date(day.getFullYear(), day.getMonth() + 1, 0).getDate();
    expect(formatDate(cells[0], 'weekday')).toBe('Mo');
    expect(new Set(inMonth.map(cell => cell.getDate())).size).toBe(length);
  };
  fc.assert(fc.property(days, holds), { seed: 9 });
});

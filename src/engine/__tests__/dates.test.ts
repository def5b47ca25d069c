/** @jest-environment ./test/zoneEnvironment.js */
import { liveMatch } from '../../../test/builders';
import { formatAsWritten, groupTitle } from '../../presenters/matchFacts';
import { seasonOf, toDateTime, toDay } from '../dates';
import { digestOf } from '../history/digest';
import { matching } from '../history/filter';
import { newestFirst } from '../history/history';
import { listMatches } from '../history/listing';

// The January match kicked off first.
const NEW_YEARS_EVE = '2026-12-31T23:30:00-08:00';
const NEW_YEARS_DAY = '2027-01-01T00:15:00+13:00';
const LATER = '2027-01-02T12:00:00Z';

const history = newestFirst(
  [NEW_YEARS_EVE, NEW_YEARS_DAY, LATER].map(dateTime =>
    digestOf(liveMatch({ details: { dateTime } }).finish().record),
  ),
);

describe.each([
  ['Pacific/Pago_Pago', '-11:00'],
  ['America/Santiago', '-03:00'],
  ['UTC', 'Z'],
  ['Europe/Madrid', '+01:00'],
  ['Asia/Kathmandu', '+05:45'],
  ['Pacific/Kiritimati', '+14:00'],
])('on a device in %s', (zone, offset) => {
  beforeAll(() => globalThis.setTimeZone(zone));

  test('a match’s time is stored with the local offset', () => {
    expect(toDateTime(new Date(2027, 0, 9, 23, 30))).toBe(
      `2027-01-09T23:30:00${offset}`,
    );
  });

  test('the season turns at local midnight on 1 July', () => {
    expect(seasonOf(new Date(2027, 5, 30, 23, 59, 59))).toBe('2026/27');
    expect(seasonOf(new Date(2027, 6, 1))).toBe('2027/28');
    expect(seasonOf(new Date(2100, 0, 1))).toBe('2099/00');
  });

  test('a match shows the day and hour that were written', () => {
    const shown = dateTime => formatAsWritten(dateTime, 'dateAndTime');
    expect(shown(NEW_YEARS_EVE)).toBe('Thu 31 Dec 2026, 23:30');
    expect(shown(NEW_YEARS_DAY)).toBe('Fri 1 Jan 2027, 00:15');
    expect(shown('2027-01-02T12:00:00.000Z')).toBe('Sat 2 Jan 2027, 12:00');
  });

  test('a date range includes both ends, at whatever hour they were picked', () => {
    const between = (from, to) =>
      matching(history, { from: toDay(from), to: toDay(to) }).map(
        ({ match }) => match.dateTime,
      );
    expect(between(new Date(2027, 0, 1, 23, 59), new Date(2027, 0, 1))).toEqual(
      [NEW_YEARS_DAY],
    );
    expect(between(new Date(2026, 11, 1), new Date(2026, 11, 31))).toEqual([
      NEW_YEARS_EVE,
    ]);
    expect(between(new Date(2027, 0, 1), new Date(2027, 0, 2))).toEqual([
      LATER,
      NEW_YEARS_DAY,
    ]);
  });

  test('results are listed under the month that was written, each month once', () => {
    const { groups } = listMatches(history, {});
    expect(groups.map(group => [groupTitle(group), group.data.length])).toEqual(
      [
        ['January 2027', 2],
        ['December 2026', 1],
      ],
    );
  });
});

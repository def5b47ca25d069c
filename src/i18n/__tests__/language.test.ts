import { i18n } from '@lingui/core';
import { plural } from '@lingui/core/macro';
import { formatDate, weeksAround } from '../dates';
import * as device from '../device';
import { activateLanguage } from '../language';
import { ordinal } from '../phrases';
import { readTypedDate } from '../typedDates';

const SATURDAY = new Date(2027, 0, 9, 19, 30);

test.each([
  ['en-US', 'en'],
  ['de-DE', 'en'],
  ['est', 'en'],
  ['es', 'es'],
  ['es-MX', 'es'],
  ['es-419', 'es'],
  ['ca-ES', 'es'],
  ['pt', 'pt-BR'],
  ['pt-BR', 'pt-BR'],
  ['pt-US', 'pt-BR'],
  ['pt-PT-u-hc-h23', 'pt-PT'],
  ['pt-AO', 'pt-PT'],
])('a device set to %s gets %s', async (locale, language) => {
  jest.spyOn(device, 'deviceLocale').mockReturnValue(locale);
  await activateLanguage();
  expect(i18n.locale).toBe(language);
});

test('of two quick choices the second stays', async () => {
  await activateLanguage('en');
  await Promise.all([activateLanguage('es'), activateLanguage('en')]);
  expect(i18n.locale).toBe('en');
});

test.each([
  ['es', '0 goles, 1 gol, 2 goles', '3.º', '9 de enero de 2027', 'lu'],
  ['pt-BR', '0 gols, 1 gol, 2 gols', '3º', '9 de janeiro de 2027', 'dom'],
  ['pt-PT', '0 golos, 1 golo, 2 golos', '3.º', '9 de janeiro de 2027', 'seg'],
])(
  '%s counts and dates in its own way',
  async (language, counts, third, day, firstDay) => {
    await activateLanguage(language);
    const goals = count => plural(count, { one: '# goal', other: '# goals' });
    expect([0, 1, 2].map(goals).join(', ')).toBe(counts);
    expect(ordinal(3)).toBe(third);
    expect(formatDate(SATURDAY, 'fullDate')).toBe(`sábado, ${day}`);
    expect(formatDate(weeksAround(SATURDAY)[0][0], 'weekday')).toBe(firstDay);
    expect(readTypedDate('9/1/27', SATURDAY)).toEqual({ date: SATURDAY });
  },
);

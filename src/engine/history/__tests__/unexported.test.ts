import { resultsSinceExport } from '../unexported';

const NOW = Date.parse('2027-03-20T12:00:00Z');
const lastExportAt = '2027-03-10T12:00:00Z';
const on = (...days) =>
  days.map(day => ({
    match: { status: 'finished', dateTime: `2027-03-${day}T10:00:00Z` },
  }));
const draft = { match: { ...on(15)[0].match, status: 'setup' } };

test.each([
  ['all, before any export', [draft, ...on(12, '02')], {}, 2],
  [
    'none that are dated ahead and were exported',
    on(30, 29),
    { lastExportAt, resultsAtExport: 2 },
    0,
  ],
  [
    'those entered under an old date',
    on('03', '02', '01'),
    { lastExportAt, resultsAtExport: 1 },
    2,
  ],
  [
    'new ones, though old ones have gone',
    on(12, 11),
    { lastExportAt, resultsAtExport: 9 },
    2,
  ],
  [
    'by date alone, after an export by version 1',
    on(12, '02'),
    { lastExportAt },
    1,
  ],
])('the results with no backup are %s', (_name, history, settings, count) => {
  expect(resultsSinceExport(history, settings, NOW)).toBe(count);
});

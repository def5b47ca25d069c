import { buildOpponent, liveMatch } from '../../../test/builders';
import { lostTie } from '../../../test/cupTie';
import { unevenMatch, wonMatch } from '../../../test/finishedMatches';
import { castOf, timeline } from '../../../test/words';
import { formatScore } from '../figures';
import { fourRows, sideRows, unevenRows } from '../matchFigures';
import { resultMessage } from '../resultMessage';

const told = rows =>
  rows.map(
    ({ title, detail, goals }) => `${title} ${detail} ${formatScore(goals)}`,
  );
const message = match => resultMessage(match.record, castOf(match));

test('a match’s sides, fours and uneven play', () => {
  const match = unevenMatch();
  const { record } = match;
  expect(
    sideRows(record).map(({ name, tally }) => `${name} ${formatScore(tally)}`),
  ).toEqual(['Fouls 3–3', 'Yellows 1–2', 'Reds 1–1', 'Timeouts 1–0']);
  expect(told(fourRows(record, castOf(match).people))).toEqual([
    'Marcos, Iker, Dani, Leo (Guest) 14:00 together 2–1',
    'Hugo, Pablo, Adrián, Mateo 13:00 together 1–0',
    'Nico, Iker, Dani, Leo (Guest) 8:15 together 1–1',
    'Nico, Sergio, Adrián, Bruno 4:00 together 0–0',
  ]);
  expect(told(unevenRows(record))).toEqual([
    'Flying goalkeeper 3:10 1–0',
    'A player up 1:12 1–0',
    'A player short 0:45 0–1',
  ]);
});

test.each([
  [
    unevenMatch,
    'Atlético Norte 4–3 Unión Sur\nLeague\nScorers: Dani ×2, Iker, Mateo',
  ],
  [lostTie, expect.stringMatching(/ 4–4 .*\nLost 3–4 on penalties\n/)],
  [
    wonMatch,
    'Atlético Norte 4–2 Unión Sur\nLeague\nScorers: Iker, Dani, Leo (Guest), 1 own goal',
  ],
  [() => liveMatch().goal().finish(), 'Atlético Norte 1–0 Unión Sur'],
])(
  'a shared result has the teams, score, competition and scorers, and no more: %#',
  (play, text) => {
    expect(message(play())).toEqual(text);
  },
);

test('names in Arabic are isolated, so that the words and the score between them keep their order', () => {
  const apart = name => `\u200e\u2068${name}\u2069`;
  const match = liveMatch({
    opponent: buildOpponent('الأهلي'),
    guests: [
      { name: 'محمد', number: 20 },
      { name: 'يوسف', number: 21 },
    ],
    starters: [1, 4, 7, 20, 9],
  });
  match.at('1:00').sub(20, 21).sub(9, 10).event('oppGoal');
  expect(timeline(match).map(({ title }) => title)).toEqual([
    `${apart('يوسف')} (Guest) for ${apart('محمد')} (Guest)`,
    'Mateo for Dani',
    apart('الأهلي'),
  ]);
  expect(message(match)).toBe(`Atlético Norte 0–1 ${apart('الأهلي')}`);
});

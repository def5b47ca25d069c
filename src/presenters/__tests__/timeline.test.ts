import { LEO, liveMatch } from '../../../test/builders';
import { timeline } from '../../../test/words';
import { formatScore } from '../figures';

const told = match =>
  timeline(match).map(({ minute, title, detail, score }) =>
    [`${minute}′ ${title}`, detail, score && formatScore(score)]
      .filter(Boolean)
      .join(' | '),
  );

test('goals carry the score, and each period ends with it', () => {
  const match = liveMatch({ guests: [LEO] })
    .at('6:03')
    .goal(9, 20);
  match.event('oppGoal').nextPeriod().goal();
  match.event('goal', undefined, { ownGoal: true }).finish();
  expect(told(match)).toEqual([
    '7′ Dani | Goal · assist Leo (Guest) | 1–0',
    '7′ Unión Sur | Goal | 1–1',
    '20′ Half-time | 20:00 played | 1–1',
    '21′ Unknown scorer | Goal | 2–1',
    '21′ Own goal | By Unión Sur | 3–1',
    '40′ Full time | 20:00 played | 3–1',
  ]);
});

test('fouls are numbered for each side, and a card says if it added one', () => {
  const match = liveMatch()
    .event('foul', 4)
    .at('0:30')
    .event('yellow', 4)
    .event('foul');
  match.event('oppFoul').event('red', 7, { countsAsFoul: false });
  match.event('yellow', 4).event('save', 1).event('oppTimeout');
  expect(told(match)).toEqual([
    '1′ Marcos | 1st team foul',
    '1′ Marcos | Yellow card · +1 team foul',
    '1′ Atlético Norte | 3rd team foul',
    '1′ Unión Sur | 1st team foul',
    '1′ Iker | Red card',
    '1′ Marcos | Second yellow, sent off · +1 team foul',
    '1′ Álex | Save',
    '1′ Unión Sur | Timeout',
  ]);
});

test('the changes of one action are one row', () => {
  const match = liveMatch().sub(9, 10).sub(7, 8).lineUp([1, 2, 5, 7, 10]);
  match.lineUp([1, 2, undefined, 7, 10]).lineUp([1, 2, 10, 7]);
  match.lineUp([1, 2, 10, 7, 9]).lineUp([1, 2, 6, 7, 10]);
  expect(told(match)).toEqual([
    '1′ Mateo for Dani | Substitution',
    '1′ Adrián, Iker | Swap',
    '1′ Hugo, Pablo on | Marcos, Adrián off',
    '1′ Pablo off | No replacement',
    '1′ Mateo | Moved to left wing',
    '1′ Dani on | Substitution · empty slot',
    '1′ Sergio for Dani | Substitution',
  ]);
  expect(timeline(match).at(-1)).toMatchObject({
    kind: 'sub',
    events: [{ type: 'sub' }, { type: 'swap' }],
  });
});

test('at the interval, cards come before the period’s end and changes after it', () => {
  const match = liveMatch({ rules: { periods: 4, periodMin: 10 } });
  match.endPeriod().sub(9, 10).event('yellow', 7);
  expect(told(match)).toEqual([
    '10′ Iker | Yellow card',
    '10′ End of period 1 | 10:00 played | 0–0',
    '11′ Mateo for Dani | Substitution',
  ]);
});

test('an impossible event in a stored match is flagged, and stands in nobody’s way', () => {
  const match = liveMatch().sub(9, 10);
  const { events } = match.record;
  match.record = {
    ...match.record,
    events: [...events, { ...events.at(-1), id: 'again' }],
  };
  expect(timeline(match.goal(10)).map(({ warning }) => warning)).toEqual([
    undefined,
    'Not counted: it could not have happened',
    undefined,
  ]);
});

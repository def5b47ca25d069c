import sumBy from 'lodash/sumBy';
import { liveMatch, ms } from '../../../../test/builders';
import { isPeriodMarker } from '../../../domain/eventKinds';
import { pauseClock, startClock } from '../commands/clock';
import { startPeriod } from '../commands/periods';
import { currentStintMs, restMs, timeOnCourtMs } from '../replay/figures';

test('forty changes at odd milliseconds still add up to exactly 100:00', () => {
  const match = liveMatch().run(startClock);
  const pivots = [9, 10, 11];
  for (let change = 0; change < 40; change += 1) {
    match.wait(27_333 + 7 * change);
    match.sub(pivots[change % 3], pivots[(change + 1) % 3]);
  }
  const everyone = [...match.endPeriod().played.figures.values()];
  expect(sumBy(everyone, each => timeOnCourtMs(each, 0))).toBe(ms('100:00'));
});

test('the score has every kind of goal, and periods add up to it', () => {
  const match = liveMatch().goal(9, 7).goal().event('oppGoal').nextPeriod();
  match.event('goal', undefined, { ownGoal: true });
  expect(match.played).toMatchObject({
    score: { for: 3, against: 1 },
    ownGoals: 1,
    unknownGoals: 1,
    periods: [
      { goals: { for: 2, against: 1 } },
      { goals: { for: 1, against: 0 } },
    ],
  });
  expect(match.figures(7)).toMatchObject({ assists: 1, plusMinus: 2 });
});

test('on a stopped clock, order of entry decides plus-minus', () => {
  const match = liveMatch().at('5:00').goal(7).sub(9, 10).event('oppGoal');
  expect([9, 10, 7].map(n => match.figures(n).plusMinus)).toEqual([1, -1, 0]);
});

test('a match counts for whoever started or came on, and cards count for anyone', () => {
  const match = liveMatch().sub(9, 10).event('yellow', 11).finish();
  expect([9, 10, 11].map(match.figures)).toMatchObject([
    { appeared: true, stints: [] },
    { appeared: true },
    { appeared: false, yellows: 1, fouls: 1 },
  ]);
});

describe('stints and rest', () => {
  const stint = (match, n, time) => currentStintMs(match.figures(n), ms(time));
  const rest = (match, n, time) => restMs(match.figures(n), ms(time));

  test('are in playing time, and a swap leaves them alone', () => {
    const match = liveMatch().at('3:00').sub(9, 10).at('4:00').sub(10, 7);
    expect(stint(match, 10, '5:00')).toBe(ms('2:00'));
    expect(stint(match, 7, '5:00')).toBe(ms('5:00'));
    expect(rest(match, 9, '5:00')).toBe(ms('2:00'));
    expect(rest(match, 11, '5:00')).toBeUndefined();
  });

  test('go on through a change that is reversed before the clock moves', () => {
    const match = liveMatch().at('3:00').sub(9, 10).at('5:00');
    match.sub(7, 9).sub(9, 7);
    expect(stint(match, 7, '6:00')).toBe(ms('6:00'));
    expect(rest(match, 9, '6:00')).toBe(ms('3:00'));
  });

  test('a new period is a new stint', () => {
    const match = liveMatch().nextPeriod().sub(7, 8);
    expect(stint(match, 7, '21:00')).toBe(ms('1:00'));
  });
});

describe('on the edge of a period', () => {
  const spells = match => match.played.spells.map(spell => spell.goals.for);

  test('a goal moved to its first instant counts for those who began it', () => {
    const match = liveMatch().goal(7).endPeriod().sub(9, 10).run(startPeriod);
    match.edit(match.eventsOf('goal')[0], { period: 2 });
    expect([9, 10].map(n => match.figures(n).plusMinus)).toEqual([0, 1]);
    expect(spells(match)).toEqual([0, 1]);
  });

  test('a goal added at its last instant comes before a red at the interval', () => {
    const match = liveMatch().endPeriod().event('red', 9);
    match.add('goal', [7], '20:00');
    expect(match.figures(9).plusMinus).toBe(1);
    expect(spells(match)).toEqual([1, 0]);
  });
});

test('a match with no period markers is counted from its clock', () => {
  const match = liveMatch().nextPeriod().at('5:00').sub(9, 10).finish();
  const events = match.record.events.filter(event => !isPeriodMarker(event));
  match.record = { ...match.record, events };
  expect([9, 10].map(match.minutes)).toEqual(['25:00', '15:00']);
});

test('the replay is not repeated when only the clock changes', () => {
  const match = liveMatch().goal(9);
  const { played } = match;
  liveMatch().goal(7);
  expect(match.run(startClock).wait(5000).run(pauseClock).played).toBe(played);
});

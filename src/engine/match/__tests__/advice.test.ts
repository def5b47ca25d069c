import { liveMatch, ms } from '../../../../test/builders';
import {
  foulLevel,
  hasTooFewPlayers,
  isClockForgotten,
  shortHandedLeftMs,
  timeoutLeftMs,
} from '../queries/advice';
import { adjustClock, startClock } from '../commands/clock';

test.each([
  ['for', 'foul'],
  ['against', 'oppFoul'],
])(
  'fouls %s warn at the threshold and above it, and follow corrections',
  (side, type) => {
    const match = liveMatch({ rules: { foulThreshold: 2 } });
    const levels = [1, 2, 3].map(() =>
      foulLevel(match.event(type).record, side),
    );
    expect(levels).toEqual(['below', 'at', 'above']);
    match.delete(match.eventsOf(type)[0]);
    expect(foulLevel(match.record, side)).toBe('at');
  },
);

describe('a timeout’s minute', () => {
  const left = ({ record, now }) => timeoutLeftMs(record, now);
  const called = () => liveMatch().at('5:00').event('timeout');

  test('runs by the device’s time, also while the clock is adjusted', () => {
    const match = called().wait(15_000).run(adjustClock(-10_000));
    expect(left(match.run(adjustClock(1000)))).toBe(45_000);
    expect(left(match.wait(45_000))).toBeUndefined();
  });

  test('ends when the clock starts', () => {
    expect(left(called().run(startClock))).toBeUndefined();
  });

  test('is not started, or cut short, by adding a missed timeout', () => {
    const [quiet, match] = [liveMatch().at('5:00'), called().wait(15_000)];
    quiet.add('oppTimeout', [], '1:00');
    match.add('oppTimeout', [], '1:00');
    expect([left(quiet), left(match)]).toEqual([undefined, 45_000]);
  });
});

describe('the two minutes after a red', () => {
  const left = ({ record, now }, slot) => shortHandedLeftMs(record, slot, now);

  test('are playing time, across the interval', () => {
    const match = liveMatch().at('19:30').event('red', 7).wait(ms('5:00'));
    expect(left(match, 'LW')).toBe(ms('2:00'));
    expect(left(match.nextPeriod().at('1:00'), 'LW')).toBe(ms('0:30'));
    expect(left(match.at('4:00'), 'LW')).toBe(0);
  });

  test('end for one player with each goal against, the earlier first', () => {
    const match = liveMatch().event('red', 9).at('0:30').event('red', 7);
    match.goal(8).event('oppGoal');
    expect([left(match, 'PIV'), left(match, 'LW')]).toEqual([0, ms('2:00')]);
    expect(left(match.lineUp([1, 4, 5, 8]), 'PIV')).toBe(ms('2:00'));
  });

  test('follow the gap, and never block a substitute', () => {
    const match = liveMatch().event('red', 7).lineUp([1, 4, 9, 8]);
    expect(left(match, 'PIV')).toBe(ms('2:00'));
    expect(left(match.lineUp([1, 4, 9, 8, 10]), 'PIV')).toBeUndefined();
  });

  test('go on when an outfield player makes way for the reserve goalkeeper', () => {
    const keeperOff = () => liveMatch().event('red', 1);
    for (const match of [
      keeperOff().lineUp([13, 4, 7, 8]),
      keeperOff().lineUp([undefined, 4, 7, 8]).lineUp([13, 4, 7, 8]),
      keeperOff().lineUp([13, 4, 7, 8, 9]).lineUp([13, 4, 7, 8]),
    ]) {
      expect(left(match.at('0:30'), 'PIV')).toBe(ms('1:30'));
    }
  });

  test('are not for a player who just goes off', () => {
    const match = liveMatch()
      .event('red', 7)
      .at('2:00')
      .lineUp([1, 4, 5, 8, 9]);
    match.lineUp([1, 4, undefined, 8]);
    expect([left(match, 'LW'), left(match, 'PIV')]).toEqual([
      undefined,
      undefined,
    ]);
  });
});

test('a save on a clock left stopped after a timeout is kept, with a hint', () => {
  const match = liveMatch().run(startClock).wait(9000).event('save', 1);
  const isHinted = () => isClockForgotten(match.record, match.now);
  expect(isHinted()).toBe(false);
  match.event('timeout').wait(ms('1:30')).event('save', 1);
  expect([match.figures(1).saves, isHinted()]).toEqual([2, true]);
  match.run(startClock);
  expect(isHinted()).toBe(false);
});

test('fewer than three on court gets a warning', () => {
  const match = liveMatch().event('red', 7).event('red', 8);
  expect(hasTooFewPlayers(match.record)).toBe(false);
  expect(hasTooFewPlayers(match.event('red', 9).record)).toBe(true);
});

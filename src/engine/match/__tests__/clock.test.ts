import { liveMatch, ms } from '../../../../test/builders';
import { said } from '../../../../test/words';
import { matchMinute } from '../../../domain/periods';
import { DEFAULT_SETTINGS } from '../../../domain/settings';
import { formatClock, formatDuration } from '../../../presenters/figures';
import { adjustClock, pauseClock, startClock } from '../commands/clock';
import { recordEvent } from '../commands/recording';
import { undo } from '../commands/undo';
import { isTimeUp, momentAt } from '../queries/reading';

const running = time => liveMatch().run(startClock).wait(ms(time));
const isRunning = match => match.record.match.clockRunning;
const startersMinutes = match => new Set([1, 4, 7, 8, 9].map(match.minutes));

test('the clock runs on while the phone is locked', () => {
  const match = running('3:00').wait(ms('2:00'));
  expect([match.clockMs, isRunning(match)]).toEqual([ms('5:00'), true]);
  expect(startersMinutes(match)).toEqual(new Set(['5:00']));
});

test('the clock runs on while the app is dead', () => {
  const match = running('0:04').restart().wait(128_000);
  expect([match.clockMs, isRunning(match)]).toEqual([ms('2:12'), true]);
});

test('a clock left running pauses at the period’s length, and nobody plays longer', () => {
  const match = running('19:00').wait(ms('30:00'));
  expect([match.clockMs, isRunning(match)]).toEqual([ms('20:00'), false]);
  expect(startersMinutes(match)).toEqual(new Set(['20:00']));
  expect(said(match.attempt(startClock))).toBe(
    'Time is up. End the period, or adjust the clock.',
  );
});

test('a paused clock adds no minutes', () => {
  const match = running('1:00').run(pauseClock).wait(ms('5:00'));
  expect(match.minutes(1)).toBe('1:00');
});

test('a goal keeps the time of its first tap, even once time is up', () => {
  const match = running('19:58');
  const firstTap = momentAt(match.record, match.now);
  match
    .wait(5000)
    .run(recordEvent({ type: 'goal', playerId: match.id(9) }, firstTap));
  expect(match.eventsOf('goal')).toMatchObject([{ clockMs: ms('19:58') }]);
  expect(isTimeUp(match.record, match.now)).toBe(true);
});

test('when the device’s time moves back, the clock runs on from the last event', () => {
  const match = running('5:00').goal(9).wait(-ms('60:00'));
  expect(match.clockMs).toBe(ms('5:00'));
  expect(match.wait(3000).clockMs).toBe(ms('5:03'));
});

describe('adjusting', () => {
  test('corrects the running clock, and minutes follow', () => {
    const match = running('1:00').run(adjustClock(10_000)).wait(5000);
    expect(match.clockMs).toBe(ms('1:15'));
    expect(startersMinutes(match)).toEqual(new Set(['1:15']));
    expect(match.run(undo).clockMs).toBe(ms('1:05'));
  });

  test('stays within the period', () => {
    expect(running('0:04').run(adjustClock(-10_000)).clockMs).toBe(0);
    const late = running('19:55').run(adjustClock(10_000));
    expect([late.clockMs, isRunning(late)]).toEqual([ms('20:00'), false]);
  });

  test('to the period’s end by mistake is undone with the clock still running', () => {
    const match = running('5:00').run(adjustClock(ms('20:00')));
    match.wait(4000).restart().run(undo);
    expect([match.clockMs, isRunning(match)]).toEqual([ms('5:04'), true]);
  });

  test('back past events pulls them back in match order, until it is undone', () => {
    const match = liveMatch().at('5:04').sub(9, 10);
    match.add('goal', [9], '5:02');
    const before = match.record;

    match.run(adjustClock(-10_000));
    expect(match.record.events.slice(1)).toMatchObject([
      { type: 'goal', clockMs: ms('4:54') },
      { type: 'sub', clockMs: ms('4:54') },
    ]);
    expect([match.minutes(9), match.figures(9).plusMinus]).toEqual(['4:54', 1]);
    expect(match.run(undo).record).toEqual(before);
  });

  test('back past a deleted event is undone before the deletion is', () => {
    const match = liveMatch().at('5:00').goal(9);
    match.delete(...match.eventsOf('goal'));
    match.run(adjustClock(-10_000)).run(undo);
    expect([match.clockMs, match.played.score.for]).toEqual([ms('5:00'), 0]);
    match.run(undo);
    expect([match.clockMs, match.played.score.for]).toEqual([ms('5:00'), 1]);
  });

  test('is undone by its own amount, keeping the time played since', () => {
    const match = running('5:00').goal(9).run(adjustClock(-10_000));
    match.wait(30_000).run(undo);
    expect([match.clockMs, isRunning(match)]).toEqual([ms('5:30'), true]);
    expect(match.eventsOf('goal')[0].clockMs).toBe(ms('5:00'));
  });
});

describe('times in words', () => {
  const format = { settingsSnapshot: DEFAULT_SETTINGS };
  const at = clockMs => ({ period: 1, clockMs });

  test.each([
    [1, '0:00', 1],
    [1, '6:03', 7],
    [1, '20:00', 20],
    [2, '0:00', 21],
    [2, '20:00', 40],
  ])('period %i at %s is minute %i', (period, time, minute) => {
    expect(matchMinute({ period, clockMs: ms(time) }, format)).toBe(minute);
  });

  test('a clock that counts down shows zero only once time is up', () => {
    expect(formatClock(at(ms('20:00') - 1), format, 'down')).toBe('00:01');
    expect(formatClock(at(ms('20:00') - 1), format, 'up')).toBe('19:59');
    expect(formatClock(at(ms('20:00')), format, 'down')).toBe('00:00');
  });

  test('a total is rounded to the nearest second', () => {
    expect([59_499, 59_500].map(formatDuration)).toEqual(['0:59', '1:00']);
  });
});

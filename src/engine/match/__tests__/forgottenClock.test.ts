import { liveMatch, ms } from '../../../../test/builders';
import { formatElapsed } from '../../../presenters/figures';
import { setClock, startClock } from '../commands/clock';
import { startPeriod } from '../commands/periods';
import { undo } from '../commands/undo';
import { isClockForgotten } from '../queries/advice';

const timesOf = (match, type) =>
  match.eventsOf(type).map(({ clockMs }) => formatElapsed(clockMs));

/** A goal two minutes after kick-off and a change after three, with the clock at 0:00. */
const withoutClock = () =>
  liveMatch()
    .wait(ms('2:00'))
    .goal(9)
    .wait(ms('1:00'))
    .sub(7, 5)
    .wait(ms('2:00'));

test('setting a forgotten clock places the entries made meanwhile, and Undo puts them back', () => {
  const match = withoutClock();
  const { events } = match.record;
  match.run(setClock(ms('5:00')));
  expect([timesOf(match, 'goal'), timesOf(match, 'sub')]).toEqual([
    ['2:00'],
    ['3:00'],
  ]);
  expect([7, 5, 9].map(match.minutes)).toEqual(['3:00', '2:00', '5:00']);
  expect(match.run(undo).record.events).toEqual(events);
});

test('it is the same if the clock is started first, and what is entered after that stays', () => {
  const match = withoutClock()
    .run(startClock)
    .event('oppFoul')
    .wait(ms('0:10'));
  match.run(setClock(ms('5:10')));
  expect([timesOf(match, 'sub'), timesOf(match, 'oppFoul')]).toEqual([
    ['3:00'],
    ['0:00'],
  ]);
});

test('after a timeout, the timeout stays and the later entries move', () => {
  const match = liveMatch()
    .at('8:00')
    .event('timeout')
    .wait(ms('3:00'))
    .sub(7, 5)
    .wait(ms('1:00'));
  match.run(setClock(ms('11:00')));
  expect([timesOf(match, 'timeout'), timesOf(match, 'sub')]).toEqual([
    ['8:00'],
    ['10:00'],
  ]);
});

test('a half that had no clock is counted in full, with its entries in their places and the interval’s change at its start', () => {
  const match = liveMatch().at('20:00').endPeriod().sub(9, 10).run(startPeriod);
  match
    .wait(ms('3:00'))
    .sub(7, 5)
    .wait(ms('5:00'))
    .event('yellow', 4)
    .event('yellow', 4);
  match.wait(ms('10:00')).finish();
  expect(timesOf(match, 'sub')).toEqual(['0:00', '5:00']);
  expect([10, 7, 5, 4].map(match.minutes)).toEqual([
    '20:00',
    '25:00',
    '15:00',
    '30:00',
  ]);
});

test.each([
  ['a match that is copied from paper', '0:20', '5:00'],
  ['a small step', '5:00', '0:10'],
])('%s moves nothing', (_, waited, set) => {
  const match = liveMatch().wait(ms(waited)).sub(7, 5);
  expect(timesOf(match.run(setClock(ms(set))), 'sub')).toEqual(['0:00']);
});

test('a change in an ordinary stoppage stays, when the half is later counted in full', () => {
  const match = liveMatch()
    .at('5:00')
    .wait(ms('0:20'))
    .sub(7, 5)
    .wait(ms('0:05'));
  match.run(startClock).wait(ms('10:00')).endPeriod();
  expect(timesOf(match, 'sub')).toEqual(['5:00']);
});

test('a clock that still stands well after an entry is pointed out', () => {
  const match = liveMatch().at('8:00').event('timeout').wait(ms('1:05'));
  const isForgotten = () => isClockForgotten(match.record, match.now);
  expect(isForgotten()).toBe(false);
  match.wait(ms('0:15'));
  expect(isForgotten()).toBe(true);
  match.run(startClock);
  expect(isForgotten()).toBe(false);
});

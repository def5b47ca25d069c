import { LEO, liveMatch } from '../../../../test/builders';
import { said } from '../../../../test/words';
import { addGuest } from '../../guests/roster';
import { startClock } from '../commands/clock';
import { recordAssist, recordEvent } from '../commands/recording';
import { undo } from '../commands/undo';

describe('an assist', () => {
  test('is undone together with its goal', () => {
    const match = liveMatch();
    const before = match.record;
    match.goal(9).run(recordAssist(match.id(7)));
    expect(match.figures(7).assists).toBe(1);
    expect(match.run(undo).record).toEqual(before);
  });

  test('by a guest who was added after the goal is undone before the guest is', () => {
    const match = liveMatch().goal(9);
    const unassisted = match.record;
    match.run(addGuest(LEO)).run(recordAssist(match.id(20)));
    expect(match.record.journal.at(-1).action.code).toBe('assist');
    expect(match.run(undo).run(undo).record).toEqual(unassisted);
  });

  test('needs a goal, by someone else', () => {
    const match = liveMatch().goal(9);
    const assist = number => match.attempt(recordAssist(match.id(number)));
    expect(said(assist(9))).toBe('The scorer cannot also assist.');
    expect(() => match.goal(9, 9)).toThrow('scorerAssists');
    match.event('oppFoul');
    expect(said(assist(7))).toBe('There is no goal to assist.');
  });
});

test('a timeout pauses the clock, while goals and fouls do not', () => {
  const match = liveMatch().run(startClock).goal(9).event('foul', 4);
  expect(match.record.match.clockRunning).toBe(true);
  expect(match.event('oppTimeout').record.match.clockRunning).toBe(false);
});

test('each side has its own timeouts', () => {
  const match = liveMatch().event('timeout');
  expect(() => match.event('timeout')).toThrow('noTimeoutsLeft');
  expect(match.event('oppTimeout').played.periods[0].timeouts).toEqual({
    for: 1,
    against: 1,
  });
});

test('a foul by an unknown player counts for the team', () => {
  const match = liveMatch().event('foul').event('foul', 4).event('oppFoul');
  expect(match.played.periods[0].fouls).toEqual({ for: 2, against: 1 });
  expect(match.figures(4).fouls).toBe(1);
});

test('a save or a card needs a player of this match', () => {
  const match = liveMatch();
  const refusal = happening => said(match.attempt(recordEvent(happening)));
  expect(refusal({ type: 'save' })).toBe('Choose a player.');
  expect(refusal({ type: 'red', playerId: 'gone' })).toBe(
    'That player is no longer in this match.',
  );
});

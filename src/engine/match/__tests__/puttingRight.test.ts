import { LEO, liveMatch, ms } from '../../../../test/builders';
import { said } from '../../../../test/words';
import {
  backToSetup,
  canMakeStartingFive,
  makeStartingFive,
} from '../commands/beforeKickOff';
import { pauseClock, startClock } from '../commands/clock';
import { moveEarlier } from '../commands/corrections';
import { redo } from '../commands/redo';
import { kickOff } from '../commands/setup';
import { undo } from '../commands/undo';
import { freeKickAdvice, isClockUnstarted } from '../queries/advice';

describe('one tackle', () => {
  const fouled = () =>
    liveMatch({ guests: [LEO] })
      .at('5:00')
      .event('foul', 7);
  const fouls = match => match.played.periods.at(-1).fouls.for;

  test.each(['yellow', 'red'])('is one foul, with a %s 15 s later', card => {
    const match = fouled().at('5:15').event(card, 7);
    expect([fouls(match), match.figures(7).fouls]).toEqual([1, 1]);
  });

  test.each([
    ['comes later', match => match.at('5:16').event('yellow', 7)],
    ['is another player’s', match => match.event('yellow', 20)],
    ['follows another entry', match => match.sub(9, 10).event('yellow', 7)],
    ['follows a card', match => match.event('yellow', 7).event('yellow', 7)],
  ])('does not cover a card that %s', (_, show) => {
    expect(fouls(show(fouled()))).toBe(2);
  });

  test.each([['oppFoul'], ['foul']])(
    'does not cover a card after a %s that names nobody',
    type => {
      expect(liveMatch().event(type).event('yellow', 7).figures(7).fouls).toBe(
        1,
      );
    },
  );

  test('moves back whole', () => {
    const match = fouled().at('5:05').event('yellow', 7);
    match.run(moveEarlier(match.eventsOf('yellow'), 30_000));
    expect(match.record.events.slice(1)).toMatchObject([
      { type: 'foul', clockMs: ms('4:30') },
      { type: 'yellow', clockMs: ms('4:35'), countsAsFoul: false },
    ]);
  });
});

describe('it was earlier', () => {
  test('a line change gives its players the time and the goal in between, and stays the latest entry', () => {
    const match = liveMatch().at('4:30').event('oppGoal').at('5:00');
    match.lineUp([1, 2, 5, 6, 10]);
    match.run(moveEarlier(match.eventsOf('sub'), ms('1:00')));
    expect([9, 10].map(match.minutes)).toEqual(['4:00', '1:00']);
    expect(match.figures(10).plusMinus).toBe(-1);
    expect(match.record.events.at(-1).type).toBe('sub');
    expect(match.run(undo).minutes(9)).toBe('5:00');
  });

  test('a second yellow takes its red along', () => {
    const match = liveMatch().event('yellow', 7).at('5:00').event('yellow', 7);
    match.run(moveEarlier(match.eventsOf('yellow').slice(1), 30_000));
    expect(match.minutes(7)).toBe('4:30');
  });

  test('nothing moves out of its period', () => {
    const match = liveMatch().nextPeriod().at('0:20').sub(9, 10);
    match.run(moveEarlier(match.eventsOf('sub'), ms('2:00')));
    expect([9, 10].map(match.minutes)).toEqual(['20:00', '0:20']);
  });
});

describe('redo', () => {
  const undone = match => ({
    before: match.record,
    after: match.run(undo).record,
  });

  test('brings back a half that was undone three minutes in, with its clock running', () => {
    const match = liveMatch().nextPeriod().run(startClock).wait(ms('3:00'));
    const steps = [undone(match.goal(9)), undone(match)];
    match.wait(5000).run(redo(steps[1])).run(redo(steps[0]));
    expect([match.clockMs, match.minutes(1)]).toEqual([ms('3:05'), '23:05']);
    expect(match.record.match).toMatchObject({
      clockRunning: true,
      scoreFor: 1,
    });
  });

  test('of an event leaves the clock alone', () => {
    const match = liveMatch().run(startClock).wait(5000).goal(9);
    const step = undone(match);
    match.wait(5000).run(pauseClock).wait(5000).run(redo(step));
    expect([match.clockMs, match.played.score.for]).toEqual([10_000, 1]);
  });

  test.each([
    ['another entry', match => match.goal(9), match => match.goal(7)],
    ['play has gone on', match => match.endPeriod(), match => match.at('6:00')],
  ])('is over after %s', (_, first, next) => {
    const match = first(liveMatch().at('5:00'));
    const step = undone(match);
    expect(said(next(match).attempt(redo(step)))).toBe(
      'There is nothing to redo.',
    );
  });
});

describe('before the clock first starts', () => {
  const changed = () =>
    liveMatch({ guests: [LEO] })
      .sub(9, 20)
      .sub(7, 8);

  test('a change is a substitution until it is made the starting five', () => {
    const match = changed();
    const before = match.record;
    expect(match.eventsOf('sub')).toHaveLength(1);

    match.run(makeStartingFive);
    expect(match.onCourt).toEqual([1, 4, 8, 7, 20]);
    expect(match.played.entries).toEqual([]);
    expect(match.figures(9).appeared).toBe(false);
    expect(match.restart().run(undo).record).toEqual(before);
  });

  test('the match goes back to setup as it stands, and kicks off again', () => {
    const match = changed().run(backToSetup).restart();
    expect(match.record).toMatchObject({
      match: { status: 'setup' },
      events: [],
    });
    match.run(kickOff(match.team.players, match.rules));
    expect(match.onCourt).toEqual([1, 4, 8, 7, 20]);
  });

  test.each([
    ['the clock has started', match => match.run(startClock)],
    ['anything else is entered', match => match.event('oppFoul')],
    ['a period has been played', match => match.nextPeriod()],
  ])('neither is offered once %s', (_, playOn) => {
    const match = playOn(changed());
    expect(canMakeStartingFive(match.record)).toBe(false);
    expect(match.attempt(backToSetup).ok).toBe(false);
  });
});

test('an entry tells of a clock that has never run in its period', () => {
  const match = liveMatch().at('1:00').goal(9).nextPeriod();
  expect(isClockUnstarted(match.record)).toBe(false);
  expect(isClockUnstarted(match.goal(9).record)).toBe(true);
  expect(isClockUnstarted(match.run(startClock).record)).toBe(false);
});

test('a direct free kick turns into a standing warning once play goes on', () => {
  const match = liveMatch({ rules: { foulThreshold: 1 } }).event('oppFoul');
  const advice = ({ record, now }) => freeKickAdvice(record, 'against', now);
  expect(advice(match)).toBeUndefined();
  expect(advice(match.event('oppFoul').sub(9, 10))).toBe('due');
  expect(advice(match.at('0:20'))).toBe('standing');
  expect(advice(match.event('oppFoul'))).toBe('due');
  expect(advice(match.goal(10))).toBe('standing');
});

import { liveMatch, ms } from '../../../../test/builders';
import { said, timeline } from '../../../../test/words';
import { startPeriod } from '../commands/periods';

const lastSub = match => match.eventsOf('sub').at(-1);

test('corrections after the match bring every figure along', () => {
  const match = liveMatch().at('5:00').goal(7).at('8:00').sub(9, 10).finish();
  match.edit(lastSub(match), { clockMs: ms('4:00') });
  match.add('oppGoal', [], '1:00');
  expect([9, 10].map(match.minutes)).toEqual(['4:00', '16:00']);
  expect([9, 10].map(n => match.figures(n).plusMinus)).toEqual([-1, 1]);
  match.delete(...match.eventsOf('goal'));
  expect(match.record.match).toMatchObject({ scoreFor: 0, scoreAgainst: 1 });
});

test('a goal by someone off court is kept, counted and flagged', () => {
  const match = liveMatch().at('5:00');
  match.add('goal', [10, 11], '1:00');
  expect(match.figures(10)).toMatchObject({ goals: 1, appeared: true });
  expect(timeline(match)[0].warning).toBe('Not on court: Mateo, Bruno');
});

describe('a refusal names', () => {
  test('a time that has not been played', () => {
    const match = liveMatch().at('5:00');
    expect(said(match.add('oppGoal', [], '5:01'))).toBe(
      'That time has not been played: 1st half has run for 5:00.',
    );
    expect(said(match.add('oppGoal', [], '0:00', 2))).toBe(
      'That time has not been played: 2nd half has not started.',
    );
  });

  test('a player who was not there to go off', () => {
    expect(said(liveMatch().at('3:00').add('sub', [10, 11], '1:00'))).toBe(
      'Mateo would not be on court for the substitution at 2′. Choose another player or time.',
    );
  });

  test('a sixth player', () => {
    expect(
      said(liveMatch().at('3:00').add('sub', [undefined, 11], '1:00')),
    ).toBe(
      'There would be no empty slot for the substitution at 2′. Choose who made way.',
    );
  });

  test('a substitution of nobody, or of a player for themselves', () => {
    const match = liveMatch().sub(9, 10);
    expect(said(match.add('sub', [], '0:00'))).toBe('Choose a player.');
    expect(said(match.edit(lastSub(match), { playerId: match.id(10) }))).toBe(
      'Choose two different players.',
    );
  });

  test('a timeout moved into a period that has had its own', () => {
    const match = liveMatch().event('timeout').nextPeriod().event('timeout');
    expect(said(match.edit(match.eventsOf('timeout')[1], { period: 1 }))).toBe(
      'No timeouts left this period',
    );
  });

  test('a period marker', () => {
    const match = liveMatch().at('1:00');
    const [start] = match.record.events;
    for (const outcome of [
      match.delete(start),
      match.edit(start, { clockMs: 1000 }),
      match.add('periodEnd', [], '0:30'),
    ]) {
      expect(said(outcome)).toBe(
        'The start and end of a period cannot be changed.',
      );
    }
  });

  test('an event that is already gone', () => {
    const match = liveMatch().goal(9);
    const [goal] = match.eventsOf('goal');
    match.delete(goal);
    for (const outcome of [match.delete(goal), match.edit(goal, {})]) {
      expect(said(outcome)).toBe('That event has already been deleted.');
    }
  });
});

describe('a time typed on the second of a substitution', () => {
  const changedAt12 = () => liveMatch().at('12:00.4').sub(9, 10).at('15:00');

  test.each([9, 10])(
    'puts a goal by number %i where that player was on court',
    scorer => {
      const match = changedAt12();
      match.add('goal', [scorer], '12:00');
      expect(match.figures(scorer).plusMinus).toBe(1);
      expect(timeline(match).some(({ warning }) => warning)).toBe(false);
    },
  );

  test('lets whoever came on go off again', () => {
    const match = changedAt12();
    match.add('sub', [10, 11], '12:00');
    expect(match.onCourt).toEqual([1, 4, 7, 8, 11]);
  });

  test('is in order of entry on the very same millisecond', () => {
    const match = liveMatch().at('12:00').sub(9, 10);
    match.add('oppGoal', [], '12:00');
    expect([9, 10].map(n => match.figures(n).plusMinus)).toEqual([0, -1]);
  });
});

test('a substitution added at the very end of a period holds for the next', () => {
  const match = liveMatch().endPeriod().sub(7, 5).run(startPeriod).at('3:00');
  match.add('sub', [9, 10], '20:00');
  expect([9, 10].map(match.minutes)).toEqual(['20:00', '3:00']);
});

test('who comes on can be edited in a line change that also moved players', () => {
  const match = liveMatch().lineUp([1, 4, 10, 8, 7]);
  match.edit(lastSub(match), { secondPlayerId: match.id(11) });
  expect(match.onCourt).toEqual([1, 4, 11, 8, 7]);
});

test('a substitution names a slot only while it fills an empty one', () => {
  const match = liveMatch().event('red', 7).lineUp([1, 4, 5, 8, 9]);
  match.edit(lastSub(match), { playerId: match.id(9) });
  expect(lastSub(match).slot).toBeUndefined();
  expect(match.onCourt).toEqual([1, 4, undefined, 8, 5]);
  match.edit(lastSub(match), { playerId: undefined });
  expect(lastSub(match).slot).toBe('LW');
});

test('a player whose lone exit is deleted has no need to come back', () => {
  const match = liveMatch().at('3:00').lineUp([1, 4, 7, 8]);
  const exit = lastSub(match);
  match.at('4:00').lineUp([1, 4, 7, 8, 9]).delete(exit);
  expect([match.eventsOf('sub'), match.minutes(9)]).toEqual([[], '4:00']);
});

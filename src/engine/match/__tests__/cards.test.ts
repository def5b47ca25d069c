import { liveMatch, ms } from '../../../../test/builders';
import { said, timeline } from '../../../../test/words';
import { undo } from '../commands/undo';

const teamFouls = match => match.played.periods[0].fouls.for;

/** Number 7, on the left wing, is booked at 2:00 and again at 5:00. */
const twoYellows = () =>
  liveMatch().at('2:00').event('yellow', 7).at('5:00').event('yellow', 7);

const refilled = () =>
  twoYellows().at('7:00').lineUp([1, 4, 5, 8, 9]).at('10:00');

test('a card counts as a foul as the setting stood, until the foul is taken off', () => {
  const match = liveMatch().event('yellow', 7);
  match.event('yellow', 8, { countsAsFoul: false });
  expect(teamFouls(match)).toBe(1);
  match.edit(match.eventsOf('yellow')[0], { countsAsFoul: false });
  expect(teamFouls(match)).toBe(0);
  expect(match.figures(7)).toMatchObject({ yellows: 1, fouls: 0 });
});

test('a second yellow is two yellows and a red, which is no foul', () => {
  const match = twoYellows().at('9:00');
  expect(match.figures(7)).toMatchObject({ yellows: 2, reds: 1, fouls: 2 });
  expect(match.onCourt).toEqual([1, 4, undefined, 8, 9]);
  expect(match.minutes(7)).toBe('5:00');
});

test('one Undo takes back a second yellow, its red and its foul', () => {
  const match = twoYellows().run(undo);
  expect(match.figures(7)).toMatchObject({ yellows: 1, reds: 0 });
  expect(teamFouls(match)).toBe(1);
  expect(match.onCourt).toEqual([1, 4, 7, 8, 9]);
});

test('a red on the bench leaves five on court, and every route refuses the player', () => {
  const match = liveMatch().event('red', 10);
  expect(match.onCourt).toEqual([1, 4, 7, 8, 9]);
  for (const route of [
    () => match.sub(9, 10),
    () => match.lineUp([1, 2, 5, 6, 10]),
    () => match.goal(9, 10),
    () => match.event('yellow', 10),
  ]) {
    expect(route).toThrow('sentOff');
  }
});

describe('the automatic red', () => {
  test.each([0, 1])(
    'goes with yellow %i, and the refill becomes a substitution',
    index => {
      const match = refilled();
      match.delete(match.eventsOf('yellow')[index]);
      expect(match.figures(7)).toMatchObject({ yellows: 1, reds: 0 });
      expect(match.eventsOf('yellow')[0].groupId).toBeUndefined();
      expect(timeline(match).at(-1).title).toBe('Pablo for Iker');
      expect([7, 5].map(match.minutes)).toEqual(['7:00', '3:00']);
    },
  );

  test('follows whichever yellow is later, and stays the same event', () => {
    const match = refilled();
    const [{ id }] = match.eventsOf('red');
    match.edit(match.eventsOf('yellow')[0], { clockMs: ms('6:00') });
    const [later, earlier] = match.eventsOf('yellow');
    expect(match.eventsOf('red')).toMatchObject([
      { id, clockMs: ms('6:00'), groupId: later.groupId, countsAsFoul: false },
    ]);
    expect(earlier.groupId).toBeUndefined();
    expect(match.minutes(7)).toBe('6:00');
  });

  test('comes with a missed yellow, and the player’s later changes go on without them', () => {
    const match = liveMatch()
      .at('5:00')
      .event('yellow', 8)
      .at('9:00')
      .sub(8, 6);
    match.at('12:00').sub(6, 8).at('14:00').sub(8, 5).at('15:00');
    match.add('yellow', [8], '1:00');
    expect([8, 6, 5].map(match.minutes)).toEqual(['5:00', '3:00', '1:00']);
    expect(
      timeline(match)
        .slice(2)
        .map(({ title }) => title),
    ).toEqual(['Sergio on', 'Sergio off', 'Pablo on']);
  });

  test('rules out a third yellow', () => {
    expect(said(twoYellows().add('yellow', [7], '1:00'))).toBe(
      'Iker would already be sent off for the yellow card at 6′. Correct or delete one of that player’s cards first.',
    );
  });
});

describe('a refilled slot', () => {
  test('follows a red that is given to another player on court', () => {
    const match = liveMatch().at('5:00').event('red', 7);
    match.at('7:00').lineUp([1, 4, 5, 8, 9]).at('10:00');
    match.edit(match.eventsOf('red')[0], { playerId: match.id(8) });
    expect(match.onCourt).toEqual([1, 4, 7, 5, 9]);
    expect([7, 8, 5].map(match.minutes)).toEqual(['10:00', '5:00', '3:00']);
  });

  test('is mended through a move into the gap, when the red goes', () => {
    const match = liveMatch().at('5:00').event('red', 7);
    match.lineUp([1, 4, 9, 8]).at('7:00').lineUp([1, 4, 9, 8, 10]);
    match.delete(...match.eventsOf('red'));
    expect(timeline(match).map(({ title }) => title)).toEqual([
      'Dani, Iker',
      'Mateo for Iker',
    ]);
  });

  test.each([
    ['sub', 'red'],
    ['red', 'sub'],
  ])('moves earlier or later with its red: the %s, then the %s', (...order) => {
    for (const [shiftMs, minutes] of [
      [-ms('4:00'), ['1:00', '9:00']],
      [ms('4:00'), ['9:00', '1:00']],
    ]) {
      const match = liveMatch().at('5:00').event('red', 7);
      match.at('7:00').lineUp([1, 4, 5, 8, 9]).at('12:00');
      for (const type of order) {
        const event = match
          .eventsOf(type)
          .find(each => each.secondPlayerId || type === 'red');
        match.edit(event, { clockMs: event.clockMs + shiftMs });
      }
      expect([7, 5].map(match.minutes)).toEqual(minutes);
    }
  });
});

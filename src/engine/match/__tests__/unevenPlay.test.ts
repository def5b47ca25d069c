import { LEO, liveMatch, ms, TIAGO } from '../../../../test/builders';
import { formatDuration, formatScore } from '../../../presenters/figures';
import { turnIntoPlayer } from '../../guests/joining';
import { editGuest } from '../../guests/roster';
import { markFlying } from '../commands/flyingGoalkeeper';
import { startPeriod } from '../commands/periods';
import { correctStints } from '../commands/stints';
import { endsMoved, playedInstead } from '../commands/stints/plans';
import { undo } from '../commands/undo';
import { markableTurn } from '../queries/goalkeeping';
import { stintsOf } from '../queries/stints';
import { unevenPlayOf } from '../queries/unevenPlay';

const uneven = ({ record, now }) =>
  unevenPlayOf(record, now).map(
    ({ situation, playedMs, goals }) =>
      `${situation} ${formatDuration(playedMs)} ${formatScore(goals)}`,
  );

const inPlay = () => liveMatch({ guests: [LEO, TIAGO] }).at('10:00');
const turnOf = ({ record }) => markableTurn(record, record.events);
const mark = (match, flying) =>
  match.run(markFlying(turnOf(match).event.id, flying));

test('an even match has no uneven play', () => {
  expect(uneven(inPlay().goal(9).sub(1, 13).finish())).toEqual([]);
});

test('a player up and a player short compare the numbers on court', () => {
  const match = inPlay().event('oppRed').at('10:20').event('oppGoal');
  match.at('10:30').event('red', 7).at('11:00').goal(9);
  match.at('12:10').event('oppGoal').lineUp([1, 4, 5, 8, 9]).finish();
  expect(uneven(match)).toEqual(['up 0:30 0–1', 'short 0:10 0–1']);
});

describe('a change in goal', () => {
  test.each([
    ['a winger from the bench', match => match.sub(1, 5)],
    ['a guest who is a winger', match => match.sub(1, 20)],
    ['a winger on court, in a line change', m => m.lineUp([7, 4, 5, 8, 10])],
    ['a winger, once the goal is empty', m => m.sub(1).lineUp([5, 4, 7, 8, 9])],
  ])('starts marked for %s', (_, change) => {
    const match = change(inPlay()).at('11:00').goal(8).event('oppGoal');
    match.at('11:30').lineUp([1, 4, 7, 8, 9]).at('12:00').goal(9);
    expect(uneven(match.restart())).toEqual(['flying 1:30 1–1']);
  });

  test.each([
    ['someone with no position', match => match.sub(1, 21)],
    [
      'a sent-off keeper’s stand-in',
      m => m.event('red', 1).lineUp([5, 4, 7, 8, 9]),
    ],
    ['one made at the interval', m => m.endPeriod().sub(1, 5).run(startPeriod)],
    [
      'an outfield keeper’s relief',
      () => liveMatch({ starters: [2, 4, 7, 8, 9] }).sub(2, 5),
    ],
  ])('starts unmarked for %s, and can be marked', (_, change) => {
    const match = change(inPlay());
    expect(match.played.isFlying).toBe(false);
    expect(mark(match, true).played.isFlying).toBe(true);
    expect(match.run(undo).played.isFlying).toBe(false);
  });

  test('is not offered the mark for the reserve goalkeeper', () => {
    expect(turnOf(inPlay().sub(1, 13))).toBeUndefined();
  });

  test.each([1, 5])(
    'loses its mark if %i turns out to have been sent off before',
    number => {
      const match = inPlay().sub(1, 5);
      expect(match.add('red', [number], '9:00').ok).toBe(true);
      expect(match.eventsOf('sub')).toMatchObject([{ flying: undefined }]);
    },
  );

  test('stops flying when that player is sent off', () => {
    const match = inPlay().sub(1, 5).at('11:00').event('red', 5).at('11:20');
    expect(uneven(match)).toEqual(['flying 1:00 0–0', 'short 0:20 0–0']);
  });
});

describe.each([
  ['a mark set by hand', 21, true],
  ['a mark taken off by hand', 5, false],
])('%s survives', (_, number, flying) => {
  const at = time => ({ period: 1, clockMs: ms(time) });
  const between = (from, to) => ({ from: at(from), to: at(to) });
  const played = () =>
    mark(inPlay().lineUp([number, 4, 7, 8, 10]), flying)
      .at('12:00')
      .sub(number, 1)
      .finish();
  const instead = (match, on, off, times) =>
    playedInstead({ onId: match.id(on), offId: match.id(off) }, times);

  test.each([
    [
      'the stint’s ends moving',
      m =>
        endsMoved(
          stintsOf(m.record, m.id(number))[0],
          between('9:00', '13:00'),
        ),
      '4:00',
    ],
    [
      'the stint going to another',
      m => instead(m, 6, number, between('10:00', '12:00')),
      '2:00',
    ],
    [
      'the goalkeeper coming back for a while',
      m => instead(m, 1, number, between('10:30', '11:00')),
      '1:30',
    ],
    [
      'another pair of its line change being corrected',
      m => instead(m, 11, 10, between('10:00', '20:00')),
      '2:00',
    ],
  ])('%s', (__, planFor, time) => {
    const match = played();
    match.run(correctStints(planFor(match)));
    expect(uneven(match)).toEqual(flying ? [`flying ${time} 0–0`] : []);
  });
});

test('a stint in goal that is added afterwards starts marked by the same rule', () => {
  const match = inPlay();
  match.add('sub', [1, 5], '9:00');
  expect(uneven(match)).toEqual(['flying 1:00 0–0']);
  match.edit(match.eventsOf('sub')[0], { secondPlayerId: match.id(13) });
  expect(uneven(match)).toEqual([]);
});

test.each([
  ['a goalkeeper', m => editGuest(m.id(20), { ...LEO, position: 'GK' })],
  ['our reserve keeper', m => turnIntoPlayer(m.id(20), m.team.players.at(-1))],
])('a guest who turns out to be %s was never flying', (_, correction) => {
  const match = inPlay().sub(1, 20).at('11:00');
  expect(uneven(match.run(correction(match)))).toEqual([]);
  expect(uneven(match.run(undo))).toEqual(['flying 1:00 0–0']);
});

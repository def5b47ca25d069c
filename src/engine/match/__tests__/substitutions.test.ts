import fc from 'fast-check';
import { liveMatch } from '../../../../test/builders';
import { said } from '../../../../test/words';
import {
  changeLineup,
  movePlayer,
  planChanges,
} from '../commands/substitutions';
import { undo } from '../commands/undo';

const seats = ({ played, record }) =>
  played.bench.map(id => record.players.find(each => each.id === id).number);

test('the two players trade slot and seat, whichever is dragged', () => {
  for (const match of [liveMatch().sub(9, 5), liveMatch().sub(5, 9)]) {
    expect(match.onCourt).toEqual([1, 4, 7, 8, 5]);
    expect(seats(match)).toEqual([2, 3, 9, 6, 10, 11, 13]);
  }
});

test('anyone may go in goal, and a swap changes no minutes', () => {
  const match = liveMatch().at('3:00').sub(9, 1).at('5:00');
  expect(match.onCourt).toEqual([9, 4, 7, 8, 1]);
  expect([9, 1].map(match.minutes)).toEqual(['5:00', '5:00']);
});

test('a drop that changes nothing is no action', () => {
  const match = liveMatch();
  const before = match.record;
  expect(match.sub(9, 9).sub(2, 3).record).toBe(before);
});

test('a player can go off without replacement, and the slot be filled later', () => {
  const match = liveMatch()
    .at('3:00')
    .run(movePlayer({ slot: 'PIV' }, {}));
  match.at('4:00').run(movePlayer({ personId: match.id(5) }, { slot: 'PIV' }));
  expect([9, 5].map(match.at('6:00').minutes)).toEqual(['3:00', '2:00']);
  expect(seats(match)).toEqual([2, 3, 9, 6, 10, 11, 13]);
});

test('whoever makes way for the reserve goalkeeper takes that seat', () => {
  const match = liveMatch().event('red', 1).lineUp([13, 4, 7, 8]);
  expect(seats(match)).toEqual([2, 3, 5, 6, 10, 11, 9, 1]);
});

test('any line-up leads to any other as one action', () => {
  const anyLineup = fc.shuffledSubarray(
    [1, 2, 4, 5, 7, 8, 9, undefined, undefined],
    { minLength: 5, maxLength: 5 },
  );
  fc.assert(
    fc.property(anyLineup, anyLineup, (from, to) => {
      fc.pre(from.join() !== to.join());
      const match = liveMatch().lineUp(from).lineUp(to);
      expect(match.onCourt).toEqual(to);
      expect(match.run(undo).onCourt).toEqual(from);
    }),
    { seed: 1 },
  );
});

describe('changes planned in the Sub sheet', () => {
  const plan = (match, off, on) =>
    planChanges(match.record, off.map(match.id), on.map(match.id));
  const made = (match, off, on) =>
    match.run(changeLineup(plan(match, off, on).value)).onCourt;

  test('pair up in the order picked', () => {
    expect(made(liveMatch(), [9, 4], [2, 10])).toEqual([1, 10, 7, 8, 2]);
  });

  test('put a goalkeeper into an open goal', () => {
    expect(made(liveMatch(), [9, 1], [13, 10])).toEqual([13, 4, 7, 8, 10]);
    const short = liveMatch().event('red', 1);
    expect(made(short, [9], [13])).toEqual([13, 4, 7, 8, undefined]);
  });

  test('fill an empty slot only with someone left over', () => {
    const short = () => liveMatch().event('red', 7);
    expect(made(short(), [9], [10])).toEqual([1, 4, undefined, 8, 10]);
    expect(made(short(), [9], [10, 5])).toEqual([1, 4, 5, 8, 10]);
  });

  test('never make six', () => {
    expect(said(plan(liveMatch(), [9], [2, 3, 5]))).toBe(
      'Pick 2 more players to come off.',
    );
  });
});

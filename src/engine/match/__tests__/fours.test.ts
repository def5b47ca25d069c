import { buildTeam, LEO, liveMatch, ms } from '../../../../test/builders';
import { removeFromMatch } from '../../guests/roster';
import { offeredFours, reportedFours } from '../queries/fours';
import { onCourt } from '../lineup';

/** With shirt numbers for defender, left wing, right wing and pivot. */
const offered = ({ record, now }, last) =>
  offeredFours(record, last?.record, now).map(({ lineup, ...figures }) => ({
    ...figures,
    four: onCourt(lineup).map(
      id => record.players.find(p => p.id === id).number,
    ),
  }));

const fours = (match, last) => offered(match, last).map(({ four }) => four);

test('fours are offered most used first, in the slots that they last had', () => {
  const match = liveMatch().at('1:00').goal(9).sub(7, 8).at('2:00');
  match.lineUp([1, 2, 5, 6, 10]).at('5:00').event('oppGoal');
  match.lineUp([1, 3, 5, 6, 11]).at('15:00');
  expect(offered(match)).toMatchObject([
    { four: [2, 5, 6, 10], togetherMs: ms('3:00'), plusMinus: -1 },
    { four: [4, 8, 7, 9], togetherMs: ms('2:00'), plusMinus: 1 },
  ]);
});

test('the fours half-way through a run of drags are not offered', () => {
  const match = liveMatch().at('2:00').sub(4, 2).at('2:02').sub(7, 5);
  match.at('2:04').sub(8, 6).at('2:06').sub(9, 10).at('4:00');
  expect(fours(match)).toEqual([[4, 7, 8, 9]]);
});

test('a report lists a passing four only if it had a goal', () => {
  const match = liveMatch().at('2:00').sub(4, 2).at('2:02').sub(7, 5);
  match.at('2:05').event('oppGoal').sub(8, 6).at('5:05');
  expect(reportedFours(match.record)).toMatchObject([
    { togetherMs: ms('3:00') },
    { togetherMs: ms('2:00') },
    { togetherMs: ms('0:03'), goals: { for: 0, against: 1 } },
  ]);
});

test('a four sent on at once is offered though the clock never ran', () => {
  const match = liveMatch().lineUp([1, 2, 5, 6, 10]).lineUp([1, 4, 7, 8, 9]);
  expect(fours(match)).toEqual([[2, 5, 6, 10]]);
});

test('a four is not offered while one of them is sent off or in goal', () => {
  const rested = () => liveMatch().at('2:00').lineUp([1, 2, 5, 6, 10]);
  expect(fours(rested().event('red', 7))).toEqual([]);
  expect(fours(rested().sub(1, 7))).toEqual([]);
});

test('the last match’s fours are offered if all four are here, guests included', () => {
  const team = buildTeam();
  const last = liveMatch({ team, guests: [LEO] }).at('2:00');
  last.lineUp([1, 2, 5, 6, 10]).at('5:00').lineUp([1, 3, 5, 20, 11]).finish();

  expect(offered(liveMatch({ team, guests: [LEO] }), last)).toMatchObject([
    { four: [3, 5, 20, 11], fromLastMatch: true },
    { four: [2, 5, 6, 10], fromLastMatch: true },
  ]);
  const today = liveMatch({ team });
  expect(fours(today, last)).toEqual([[2, 5, 6, 10]]);
  expect(fours(today.run(removeFromMatch(today.id(6))), last)).toEqual([]);
});

test('a four from both matches is offered once, with today’s figures', () => {
  const team = buildTeam();
  const today = liveMatch({ team }).at('2:00').lineUp([1, 2, 5, 6, 10]);
  expect(offered(today, liveMatch({ team }).finish())).toMatchObject([
    { togetherMs: ms('2:00'), fromLastMatch: false },
  ]);
});

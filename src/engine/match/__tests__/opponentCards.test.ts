import { liveMatch, ms } from '../../../../test/builders';
import { said, timeline } from '../../../../test/words';
import { recordEvent } from '../commands/recording';
import { undo } from '../commands/undo';
import { shortHandedLeftMs } from '../queries/advice';
import { knownOpponents, opponentCountdownsMs } from '../queries/opponents';
import { sideCounts } from '../queries/sides';

const card = (match, type, more) => match.event(type, undefined, more);
const theirs = ({ record, now }) => opponentCountdownsMs(record, now);
const ours = ({ record, now }, slot) => shortHandedLeftMs(record, slot, now);
const against = ({ record }) => {
  const { fouls, yellows, reds } = sideCounts(record);
  return [fouls, yellows, reds].map(count => count.against);
};

test('their card is their foul as the setting says, and nothing of ours', () => {
  const match = liveMatch().event('oppYellow');
  card(match.at('1:00'), 'oppRed', { countsAsFoul: false });
  expect(sideCounts(match.record)).toMatchObject({
    fouls: { for: 0, against: 1 },
    yellows: { for: 0, against: 1 },
    reds: { for: 0, against: 1 },
  });
  expect(match.onCourt).toEqual([1, 4, 7, 8, 9]);
});

test('a card straight after Opp. foul adds no second foul', () => {
  const match = liveMatch().at('1:00').event('oppFoul').event('oppYellow');
  expect(against(match)).toEqual([1, 1, 0]);
  expect(against(match.event('foul').event('oppYellow'))).toEqual([2, 2, 0]);
});

test.each([
  [{ oppNumber: 7 }, { oppNumber: 7, oppName: 'Rui' }, 1],
  [{ oppName: 'João' }, { oppName: 'joao' }, 1],
  [{ oppNumber: 7 }, { oppNumber: 8 }, 0],
  [{}, {}, 0],
])('yellows for %j and %j make %i reds', (first, second, reds) => {
  const match = card(liveMatch().event('yellow', 7), 'oppYellow', first);
  card(match.at('5:00'), 'oppYellow', second);
  expect([against(match), theirs(match).length]).toEqual([[2, 2, reds], reds]);
  expect(against(match.run(undo))).toEqual([1, 1, 0]);
});

test('naming a card afterwards brings the red, which then follows its yellow', () => {
  const match = card(liveMatch(), 'oppYellow', { oppNumber: 7 });
  match.at('5:00').event('oppYellow').at('5:30');
  const second = () => match.eventsOf('oppYellow')[1];
  match.edit(second(), { oppNumber: 7 });
  expect(theirs(match)).toEqual([ms('1:30')]);
  expect(timeline(match).map(({ detail }) => detail)).toEqual([
    'No. 7 · Yellow card · +1 team foul',
    'No. 7 · Second yellow, sent off · +1 team foul',
  ]);
  match.edit(second(), { onBench: true });
  expect([against(match), theirs(match)]).toEqual([[2, 2, 1], []]);
  match.edit(second(), { oppNumber: 8 });
  expect(against(match)).toEqual([2, 2, 0]);
});

test('an opponent who was sent off gets no more cards', () => {
  const match = card(liveMatch(), 'oppRed', { oppNumber: 7 });
  expect(
    said(match.attempt(recordEvent({ type: 'oppYellow', oppNumber: 7 }))),
  ).toMatch(/That opponent would already be sent off/);
});

test('their red at the interval adds no foul, keeps our changes, and runs from the restart', () => {
  const match = liveMatch().endPeriod().sub(9, 10).event('oppRed');
  expect([against(match), theirs(match), match.onCourt]).toEqual([
    [0, 0, 1],
    [ms('2:00')],
    [1, 4, 7, 8, 10],
  ]);
});

describe('their two minutes', () => {
  test('are playing time, across the interval', () => {
    const match = liveMatch().at('19:30').event('oppRed').wait(ms('5:00'));
    expect(theirs(match.nextPeriod().at('1:00'))).toEqual([ms('0:30')]);
    expect(theirs(match.at('1:30'))).toEqual([]);
  });

  test('end for one player with each goal of ours, and not with theirs', () => {
    const match = liveMatch().event('oppRed').at('0:30').event('oppRed');
    expect(theirs(match.event('oppGoal'))).toEqual([ms('1:30'), ms('2:00')]);
    expect(theirs(match.goal(9))).toEqual([ms('2:00')]);
    expect(theirs(match.goal(9))).toEqual([]);
  });

  test('and ours both run on after a goal at four a side', () => {
    const match = liveMatch().event('red', 7).event('oppRed').at('0:30');
    match.event('oppGoal').goal(9);
    expect([ours(match, 'LW'), theirs(match)]).toEqual([
      ms('1:30'),
      [ms('1:30')],
    ]);
  });

  test('run on when their four score against our three, which gives us one back', () => {
    const match = liveMatch().event('red', 7).event('red', 9).event('oppRed');
    match.at('0:30').event('oppGoal');
    expect([ours(match, 'LW'), ours(match, 'PIV'), ...theirs(match)]).toEqual([
      0,
      ms('1:30'),
      ms('1:30'),
    ]);
  });
});

test('their stored players are offered with the numbers that this match has given them', () => {
  const match = card(liveMatch(), 'oppGoal', { oppNumber: 5, oppName: 'Rui' });
  card(match, 'oppYellow', { oppNumber: 3 });
  card(match, 'oppYellow', { oppNumber: 10 });
  const squad = [{ name: 'Zé' }, { name: 'Rui' }, { name: 'Léo', number: 10 }];
  expect(knownOpponents(match.record, squad)).toEqual([
    { oppNumber: 3 },
    { oppNumber: 5, oppName: 'Rui' },
    { oppNumber: 10, oppName: 'Léo' },
    { oppName: 'Zé' },
  ]);
});

import { buildTeam, liveMatch } from '../../../../test/builders';
import { digestOf } from '../../history/digest';
import { endMatch } from '../../match/commands/periods';
import { appearancesIn, careerOf } from '../career';
import { figureOf } from '../rankings';

const team = buildTeam();

const formerPlayer = (shirt, matches) =>
  careerOf(
    matches.map(({ record }) => digestOf(record)),
    [],
    {
      teamId: team.team.id,
      playerId: team.players.find(({ number }) => number === shirt).id,
    },
  );

test('a match whose clock never ran does not lower the minutes per match', () => {
  const career = formerPlayer(1, [
    liveMatch({ team }).finish(),
    liveMatch({ team }).goal(9).run(endMatch(0)),
  ]);
  const { totals } = appearancesIn(career, {});
  expect(totals).toMatchObject({ matches: 2, plusMinus: 1 });
  expect(figureOf(totals, 'minutesPerMatch')).toBe(20);
});

test('someone without a position is a goalkeeper if that is where they mostly played', () => {
  const matches = [
    liveMatch({ team }).at('10:00').sub(1, 13).finish(),
    liveMatch({ team, starters: [9, 4, 7, 8, 10] }).finish(),
    liveMatch({ team }).finish(),
  ];
  expect(
    [1, 13, 9].map(shirt => formerPlayer(shirt, matches).keepsGoal),
  ).toEqual([true, true, false]);
});

import {
  buildTeam,
  draftMatch,
  LEO,
  liveMatch,
  SQUAD,
} from '../../../../test/builders';
import { said } from '../../../../test/words';
import { digestOf } from '../../history/digest';
import { changeTeam } from '../commands/draftSquad';
import {
  copyLineup,
  editDetails,
  kickOff,
  lineupProblem,
} from '../commands/setup';

const withInjured = (team, number) => ({
  ...team,
  players: team.players.map(player =>
    player.number === number ? { ...player, availability: 'injured' } : player,
  ),
});

test('available players begin on the bench', () => {
  const match = draftMatch({ team: withInjured(buildTeam(), 7), starters: [] });
  expect(match.played.bench).toHaveLength(SQUAD.length - 1);
  expect(match.id(7)).toBeUndefined();
});

test.each([
  [[], 'Pick a goalkeeper and 4 more players.'],
  [[undefined, 4, 7, 8, 9], 'Pick a goalkeeper.'],
  [[1, 4, 7, 8], 'Pick 1 more player.'],
  [[9, 4, 7, 8, 1], undefined],
])('starters %j: %s', (starters, problem) => {
  expect(said(lineupProblem(draftMatch({ starters }).record))).toBe(problem);
});

describe('kick-off', () => {
  test('takes the settings of that moment, once', () => {
    const match = draftMatch().restart();
    const start = kickOff(match.team.players, {
      ...match.rules,
      periodMin: 25,
    });
    expect(match.run(start).record.match.settingsSnapshot.periodMin).toBe(25);
    expect(said(match.attempt(start))).toBe('This match has already started.');
  });

  test('notices a starter who has been deleted since', () => {
    const match = draftMatch();
    const squad = match.team.players.filter(({ number }) => number !== 1);
    expect(said(match.attempt(kickOff(squad, match.rules)))).toBe(
      'Pick a goalkeeper.',
    );
  });
});

describe('the last line-up', () => {
  const team = buildTeam();
  const last = digestOf(liveMatch({ team }).sub(9, 10).finish().record);
  const copied = starters => {
    const today = withInjured(team, 7);
    const match = draftMatch({ team: today, guests: [LEO], starters });
    return match.run(copyLineup(last, today.players)).onCourt;
  };

  test('is the one that started, less whoever is unavailable', () => {
    expect(copied([])).toEqual([1, 4, undefined, 8, 9]);
    expect(copied([20, 2, 9])).toEqual([1, 4, undefined, 8, 9]);
  });

  test('leaves a guest in a slot that it has nobody for', () => {
    expect(copied([13, 2, 20])).toEqual([1, 4, 20, 8, 9]);
  });
});

describe('choosing a team', () => {
  test('keeps the guests, and holds up kick-off over a number that one shares', () => {
    const other = buildTeam({
      players: [...SQUAD, { name: 'Jon', number: 20 }],
    });
    const match = draftMatch({ guests: [LEO] }).run(changeTeam(other));
    match.lineUp([1, 4, 7, 8, 9]);
    expect(said(match.attempt(kickOff(other.players, match.rules)))).toBe(
      'Jon and Leo (Guest) both wear 20.',
    );
  });

  test('keeps the line-up if it is the same team', () => {
    const match = draftMatch();
    expect(match.run(changeTeam(match.team)).onCourt).toEqual([1, 4, 7, 8, 9]);
  });
});

test('editing details touches nothing else', () => {
  const match = liveMatch().at('3:00').sub(9, 10).finish();
  const before = match.record;
  expect(match.run(editDetails({ venue: 'Pabellón Sur' })).record).toEqual({
    ...before,
    match: { ...before.match, venue: 'Pabellón Sur' },
  });
});

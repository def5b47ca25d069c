import {
  buildTeam,
  draftMatch,
  LEO,
  liveMatch,
  ms,
  SQUAD,
  TIAGO,
} from '../../../../test/builders';
import { said } from '../../../../test/words';
import { unrankedGoalsNote } from '../../../presenters/stats';
import { timelineOf } from '../../../presenters/timeline';
import { digestOf } from '../../history/digest';
import { startClock } from '../../match/commands/clock';
import { addEvent, deleteEvents } from '../../match/commands/corrections';
import { startPeriod } from '../../match/commands/periods';
import { kickOff, lineupProblem } from '../../match/commands/setup';
import { undo } from '../../match/commands/undo';
import { peopleOf } from '../../match/queries/people';
import { playerTotals, teamTotals } from '../../stats/totals';
import {
  addGuest,
  addSquadPlayer,
  editGuest,
  removeFromMatch,
} from '../roster';

const withInjuredJon = () =>
  buildTeam({
    players: [...SQUAD, { name: 'Jon', number: 14, availability: 'injured' }],
  });

test('three players and two guests can kick off, with a guest in goal', () => {
  const team = buildTeam({ players: SQUAD.slice(1, 4) });
  const match = liveMatch({
    team,
    guests: [LEO, TIAGO],
    starters: [21, 2, 3, 4, 20],
  });
  match
    .at('2:00')
    .event('save', 21)
    .goal(20, 21)
    .event('foul', 20)
    .event('yellow', 20)
    .event('yellow', 20)
    .at('5:00');

  expect(match.figures(21)).toMatchObject({ saves: 1, assists: 1 });
  expect(match.figures(20)).toMatchObject({
    goals: 1,
    fouls: 2,
    yellows: 2,
    reds: 1,
  });
  expect([match.minutes(21), match.minutes(20)]).toEqual(['5:00', '2:00']);
});

test('two guests called Leo are two people, and can be told apart', () => {
  const { record } = liveMatch({ guests: [{ name: 'Leo' }, { name: 'Leo' }] });
  const guests = [...peopleOf(record.players).values()].filter(
    ({ isGuest }) => isGuest,
  );
  expect(guests.map(({ shortName }) => shortName)).toEqual(['Leo', 'Leo (2)']);
});

test('a guest added at 8:00 who comes on at 10:00 has 10:00, and the clock never stops', () => {
  const match = liveMatch().run(startClock).wait(ms('8:00')).run(addGuest(LEO));
  expect(match.record.match.clockRunning).toBe(true);
  match.wait(ms('2:00')).sub(9, 20).wait(ms('10:00')).finish();
  expect(match.minutes(20)).toBe('10:00');
});

test('a guest can be added to a finished match and given a missed goal', () => {
  const match = liveMatch().finish().run(addGuest(LEO));
  match.run(
    addEvent(
      { type: 'goal', playerId: match.id(20) },
      { period: 1, clockMs: ms('3:00') },
    ),
  );
  expect(digestOf(match.record).totals.guestGoals).toBe(1);
});

test('a late arrival and a guest can join at the interval', () => {
  const team = withInjuredJon();
  const arrival = addSquadPlayer(team.players.at(-1));
  const match = liveMatch({ team }).endPeriod().run(arrival).run(addGuest(LEO));
  match.sub(9, 14).sub(7, 20).run(startPeriod).at('4:00');
  expect([14, 20].map(match.minutes)).toEqual(['4:00', '4:00']);
  expect(said(match.attempt(arrival))).toBe('Jon is already in this match.');
});

describe('numbers', () => {
  test('the free number is a lower one when none is left above', () => {
    const match = liveMatch({ guests: [{ name: 'Leo', number: 99 }] });
    const { reason } = match.attempt(addGuest({ name: 'Gael', number: 99 }));
    expect(reason.freeNumber).toBe(98);
  });

  test('a clash names the holder and offers a free number', () => {
    expect(
      liveMatch().attempt(addGuest({ name: 'Gael', number: 7 })),
    ).toMatchObject({
      reason: {
        code: 'numberTakenInMatch',
        holder: { shortName: 'Iker' },
        number: 7,
        freeNumber: 12,
      },
    });
  });

  test('a guest may wear an absent player’s number, until that player is added', () => {
    const team = withInjuredJon();
    const match = liveMatch({ team, guests: [{ name: 'Leo', number: 14 }] });
    const refusal = match.attempt(addSquadPlayer(team.players.at(-1)));
    expect(said(refusal)).toBe('Leo (Guest) already wears 14 in this match.');
    expect(refusal.reason.freeNumber).toBe(15);
  });

  test('kick-off checks a draft against the squad’s numbers of today', () => {
    const match = draftMatch({ guests: [LEO] });
    const renumbered = match.team.players.map(player =>
      player.number === 7 ? { ...player, number: 20 } : player,
    );
    expect(lineupProblem(match.record)).toBeUndefined();
    expect(said(match.attempt(kickOff(renumbered, match.rules)))).toBe(
      'Iker and Leo (Guest) both wear 20.',
    );
  });
});

test('an edit shows in the timeline, and a guest keeps their own number through it', () => {
  const match = liveMatch({ guests: [LEO] })
    .sub(9, 20)
    .goal(7, 20);
  match.run(editGuest(match.id(20), { ...LEO, name: 'León' }));
  const rows = timelineOf(match.record, {
    people: peopleOf(match.record.players),
  });
  expect(rows.map(({ title, detail }) => `${title}: ${detail}`)).toEqual([
    'León (Guest) for Dani: Substitution',
    'Iker: Goal · assist León (Guest)',
  ]);
});

describe('removing a guest', () => {
  test('is refused for a starter, and says so', () => {
    const match = liveMatch({ guests: [LEO], starters: [1, 4, 7, 20, 9] });
    expect(said(match.attempt(removeFromMatch(match.id(20))))).toBe(
      'Leo (Guest) cannot be removed: they started this match.',
    );
  });

  test('is refused while an event names them, and can be undone once it goes through', () => {
    const match = liveMatch({ guests: [LEO] })
      .at('6:03')
      .event('yellow', 20);
    const leo = match.id(20);
    expect(said(match.attempt(removeFromMatch(leo)))).toBe(
      'Leo (Guest) cannot be removed: the yellow card at 7′ names them.',
    );
    match
      .run(deleteEvents([match.record.events.at(-1).id]))
      .run(removeFromMatch(leo));
    expect(match.id(20)).toBeUndefined();
    expect(match.run(undo).run(undo).figures(20).yellows).toBe(1);
  });
});

test('season totals keep guests in the team’s record and out of the rankings', () => {
  const match = liveMatch({ guests: [LEO], starters: [1, 4, 7, 20, 9] });
  match
    .goal(20, 9)
    .goal(20)
    .goal(20)
    .goal(9, 20)
    .event('goal', undefined, { ownGoal: true })
    .event('yellow', 20)
    .finish();
  const season = [digestOf(match.record)];
  const players = playerTotals(season, match.team.players);

  expect(teamTotals(season)).toMatchObject({
    wins: 1,
    goalsFor: 5,
    fouls: 1,
    yellows: 1,
  });
  expect(unrankedGoalsNote(teamTotals(season))).toBe(
    'Includes 3 goals by guests and 1 own goal.',
  );
  expect(players.map(({ name }) => name)).not.toContain('Leo');
  expect(players.find(({ number }) => number === 9)).toMatchObject({
    goals: 1,
    assists: 1,
  });
});

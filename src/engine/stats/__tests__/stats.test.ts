import {
  buildOpponent,
  buildTeam,
  draftMatch,
  liveMatch,
} from '../../../../test/builders';
import { groupTitle } from '../../../presenters/matchFacts';
import { digestOf } from '../../history/digest';
import { isReversed } from '../../history/filter';
import { newestFirst, valuesUsed } from '../../history/history';
import { listMatches } from '../../history/listing';
import { statsOverview } from '../overview';
import { figureOf, rankPlayers, topScorers } from '../rankings';
import { seasonFours } from '../teamPlay';
import { recentForm } from '../totals';

const team = buildTeam();
const juniors = buildTeam({ name: 'Alevín' });
const opponent = buildOpponent();

const on = (day, { details, ...more } = {}) => ({
  team,
  opponent,
  ...more,
  details: { dateTime: `2026-${day}T19:30:00+01:00`, ...details },
});
const historyOf = matches =>
  newestFirst(matches.map(({ record }) => digestOf(record)));
const overviewOf = (matches, filter = {}, teams = [team, juniors, opponent]) =>
  statsOverview(
    historyOf(matches),
    new Map(teams.map(each => [each.team.id, each])),
    filter,
  );
const archived = record => ({
  ...record,
  team: { ...record.team, archived: true },
});
const wearing = (players, number) =>
  players.find(player => player.number === number);

describe('the team shown', () => {
  const matches = [
    liveMatch(on('11-01', { team: juniors }))
      .goal(9)
      .finish(),
    liveMatch(on('11-08')).finish(),
    draftMatch(on('11-15', { team: juniors })),
  ];

  test('is the one that played last, until another is chosen', () => {
    expect(overviewOf(matches)).toMatchObject({
      filter: { teamId: team.team.id },
      record: { wins: 0, draws: 1 },
    });
    expect(
      overviewOf(matches, { teamId: juniors.team.id }).record,
    ).toMatchObject({ wins: 1, draws: 0 });
  });

  test('goes back to that one when the chosen team is deleted', () => {
    expect(overviewOf(matches, { teamId: 'gone' }).filter.teamId).toBe(
      team.team.id,
    );
  });

  test('can be archived, like its opponents, who are then offered last', () => {
    const teams = [team, archived(juniors), archived(opponent)];
    expect(overviewOf(matches, {}, teams)).toMatchObject({
      ownTeams: [
        { name: 'Atlético Norte' },
        { name: 'Alevín', archived: true },
      ],
      opponents: [{ name: 'Unión Sur', archived: true }],
    });
  });
});

test('a renamed player goes by today’s name, and a deleted one stays as a former player', () => {
  const matches = [liveMatch(on('11-01')).goal(9, 7).finish()];
  const players = team.players
    .filter(({ number }) => number !== 7)
    .map(each => (each.number === 9 ? { ...each, name: 'Daniel' } : each));
  const shown = overviewOf(matches, {}, [{ ...team, players }]).players;
  expect(wearing(shown, 9)).toMatchObject({
    name: 'Daniel',
    goals: 1,
    isFormer: false,
  });
  expect(wearing(shown, 7)).toMatchObject({
    name: 'Iker Muñoz',
    assists: 1,
    isFormer: true,
  });
});

test('an unused substitute gets no match, though their card counts', () => {
  const { players } = overviewOf([
    liveMatch(on('11-01')).event('yellow', 13).finish(),
  ]);
  expect(wearing(players, 13)).toMatchObject({
    matches: 0,
    yellows: 1,
    fouls: 1,
  });
});

test('minutes are summed in milliseconds and rounded once', () => {
  const cameo = day => liveMatch(on(day)).at('19:35').sub(9, 10).finish();
  const { players } = overviewOf(
    ['11-01', '11-02', '11-03', '11-04'].map(cameo),
  );
  expect(figureOf(wearing(players, 10), 'minutes')).toBe(2);
});

describe('rankings', () => {
  const match = liveMatch(on('11-01'));
  [9, 9, 9, 7, 7, 1, 1, 8, 8, 4].forEach(number => match.goal(number));
  const { players } = overviewOf([match.finish()]);
  const places = ranked =>
    ranked.map(({ rank, player }) => `${rank ?? '-'} ${player.name}`);

  test('ties share a rank, then sort by name whatever its accents, and nothing has no rank', () => {
    expect(places(rankPlayers(players, 'goals')).slice(0, 7)).toEqual([
      '1 Dani Castro',
      '2 Adrián Soler',
      '2 Álex Moreno',
      '2 Iker Muñoz',
      '5 Marcos Vidal',
      '- Bruno Sanz',
      '- Hugo Peña',
    ]);
  });

  test('the top scorers leave out zeroes and keep a tie whole', () => {
    expect(topScorers(players, 10)).toHaveLength(5);
    expect(topScorers(players, 2)).toHaveLength(4);
  });

  test('a figure from little time comes after those that are ranked', () => {
    const cameo = liveMatch(on('11-01'))
      .at('1:00')
      .event('oppGoal')
      .at('18:30')
      .sub(9, 10)
      .goal(10)
      .goal(7)
      .finish();
    const overview = overviewOf([cameo]);
    const ranked = rankPlayers(
      overview.players,
      'plusMinus',
      overview.enoughMs,
    );
    expect(places(ranked).slice(3, 7)).toEqual([
      '1 Marcos Vidal',
      '5 Dani Castro',
      '- Mateo Ruiz',
      '- Bruno Sanz',
    ]);
    expect(ranked.filter(({ hasLittleTime }) => hasLittleTime)).toMatchObject([
      { player: { plusMinus: 2, playedMs: 90_000 } },
    ]);
    expect(seasonFours(overview)).toMatchObject([
      { goals: { for: 0, against: 1 }, hasLittleTime: false },
      { goals: { for: 2, against: 0 }, hasLittleTime: true },
    ]);
  });
});

test('recent form is the last five results, ending with the latest', () => {
  const matches = ['oppGoal', 'goal', 'goal', 'foul', 'goal', 'oppGoal'].map(
    (type, index) =>
      liveMatch(on(`11-1${index}`))
        .event(type)
        .finish(),
  );
  expect(recentForm(overviewOf(matches).record)).toEqual([
    'win',
    'win',
    'draw',
    'win',
    'loss',
  ]);
});

test('only a range that ends before it starts is reversed', () => {
  expect(isReversed({ from: '2026-11-02', to: '2026-11-01' })).toBe(true);
  expect(isReversed({ from: '2026-11-02', to: '2026-11-02' })).toBe(false);
  expect(isReversed({ from: '2026-11-02' })).toBe(false);
});

test('the list has live matches whatever the filter, then drafts, then results by month', () => {
  const inThe = competition => ({ details: { competition } });
  const history = historyOf([
    liveMatch(on('09-01', inThe('Cup'))),
    draftMatch(on('09-02', inThe('División  A'))),
    liveMatch(on('10-03', inThe('division a'))).finish(),
    liveMatch(on('11-04', inThe('Cup'))).finish(),
    liveMatch(on('12-05', inThe('División A'))).finish(),
  ]);
  const { live, groups } = listMatches(history, { competition: 'DIVISION A' });
  expect(live).toMatchObject([{ competition: 'Cup' }]);
  expect(groups.map(groupTitle)).toEqual([
    'Drafts',
    'December 2026',
    'October 2026',
  ]);
  expect(valuesUsed(history, 'competition')).toEqual(['División A', 'Cup']);
});

import {
  buildOpponent,
  buildTeam,
  draftMatch,
  LEO,
  liveMatch,
  SQUAD,
} from '../test/builders';
import { expect, test } from './support/app';

const withJon = () =>
  buildTeam({
    players: [...SQUAD, { name: 'Jon', number: 14, availability: 'injured' }],
  });

async function newMatch(app, data) {
  await app.open(data);
  await app.tap(app.tab('Matches'), app.button('New match').first());
}

test('from a typed opponent and a guest among the five, to a summary and a saved opponent', async ({
  app,
}) => {
  await newMatch(app, { teams: [buildTeam()] });
  await app.tap('Add guest');
  await app.field('Name').fill('Leo');
  await app.field('Number').fill('20');
  await app.picker('Position').selectOption({ label: 'Winger' });
  await app.tap('Add to bench', 'Done', app.id('player-20'), app.id('slot-RW'));
  await app.drag(app.id('player-4'), app.id('slot-DEF'));
  await app.tap(app.id('slot-LW'), app.id('player-7'));
  await app.drag(app.id('player-9'), app.id('slot-PIV'));
  await expect(app.button('Start match')).toBeDisabled();
  await expect(app.text('Pick a goalkeeper.')).toBeVisible();

  await app.drag(app.id('player-1'), app.id('slot-GK'));
  await app.tap('Start match');
  await expect(app.text('Enter or pick an opponent')).toBeVisible();
  await app.field('Opponent').fill('Unión Sur');
  await app.tap('Start match', 'Goal', app.id('pick-20'), 'No assist');
  await app.tap(
    'More',
    'End match',
    'Count the full 20:00',
    app.tab('Players'),
  );
  await expect(app.id('line-20')).toContainText(/Leo.*Guest/);
  await expect(app.id('line-20').getByTestId('goals')).toHaveText('1');
  await expect(app.id('line-20').getByTestId('minutes')).toHaveText('20:00');

  await app.tap('Back', app.tab('Teams'), app.tab('Opponents'));
  await expect(app.button(/Unión Sur/)).toBeVisible();
});

test('a draft keeps its details and line-up, with known spellings, through a restart', async ({
  app,
}) => {
  const team = withJon();
  const last = liveMatch({
    team,
    guests: [LEO],
    starters: [1, 4, 7, 20, 9],
    details: { competition: 'Liga Júnior' },
  });
  await newMatch(app, last.finish().data);
  await app.field('Opponent').fill('  union   SUR ');
  await app.tap(app.button(/^Edit details/));
  await app.field('Competition').fill('liga junior');
  await app.picker('Home or away').selectOption({ label: 'Away' });
  await app.field('Season').fill('');
  await app.tap('Done');
  await expect(app.text('Enter a season')).toBeVisible();
  await app.picker('Choose season').selectOption('2026/27');
  await app.tap('Done', 'Use last line-up', app.id('player-2'), 'Leave out');
  await app.tap('14 Jon · Injured', 'Add anyway', 'Save draft');

  await app.restart();
  await app.tap(app.tab('Matches'), app.id('match-row').first());
  await expect(app.field('Opponent')).toHaveValue('Unión Sur');
  await expect(app.button(/^Edit details/)).toContainText(
    'Liga Júnior · 2026/27 · Away · Today 20:30',
  );
  await expect(app.id(/^slot-/)).toContainText([
    'Dani',
    'Iker',
    'Right wing',
    'Marcos',
    'Álex',
  ]);
  await expect(app.id('player-14')).toBeVisible();
  await expect(app.id('player-20')).toHaveCount(0);
  await expect(app.button('2 Hugo Peña')).toBeVisible();

  await app.tap(app.id('player-14'), app.id('slot-RW'), 'Start match');
  await expect(app.text('Jon is injured.')).toBeVisible();
  await app.tap('Start anyway');
  await expect(app.id('clock')).toHaveText('20:00');
});

test('a draft whose guest now shares a number cannot start until that is mended', async ({
  app,
}) => {
  const { data, team, opponent } = draftMatch({ guests: [LEO] });
  const players = team.players.map(player =>
    player.number === 7 ? { ...player, number: 20 } : player,
  );
  await app.open({ ...data, teams: [{ ...team, players }, opponent] });
  await app.tap(app.tab('Matches'), app.id('match-row'));
  await expect(app.text('Iker and Leo (Guest) both wear 20.')).toBeVisible();
  await expect(app.button('Start match')).toBeDisabled();
  await app.tap(app.button(/^20 Leo/), 'Edit guest', 'Use 21', 'Save guest');
  await expect(app.button('Start match')).toBeEnabled();
});

test('another team and a listed opponent are picked, and leaving asks first', async ({
  app,
}) => {
  const juniors = buildTeam({
    name: 'Juniors',
    players: [{ name: 'Noa', number: 30 }],
  });
  await newMatch(app, { teams: [buildTeam(), juniors, buildOpponent()] });
  await app.picker('Choose opponent').selectOption('Unión Sur');
  await app.picker('Team').selectOption({ label: 'Juniors' });
  await expect(app.id(/^player-/)).toHaveText(['30Noa']);
  await app.tap('Back', 'Keep editing');
  await expect(app.field('Opponent')).toHaveValue('Unión Sur');
  await app.tap('Back', 'Discard');
  await expect(app.tab('Matches')).toBeVisible();
  await expect(app.id('match-row')).toHaveCount(0);
});

import { draftMatch } from '../test/builders';
import { buildJuniors } from '../test/juniors';
import { expect, SIZES, test } from './support/app';
import { pickDate } from './support/pickDate';
import { openTournamentDay, squadOfFourteen } from './support/tournament';

async function newMatchWithTwoTeams(app) {
  await app.open({ teams: [squadOfFourteen(), buildJuniors()] });
  await app.tap(app.tab('Matches'), 'New match');
}

test('two guests from the other team take 4 gestures', async ({ app }) => {
  await newMatchWithTwoTeams(app);
  app.gestures = 0;
  await app.tap('Add guest');
  const place = await app.button('Unai · 16').boundingBox();
  await app.tap('Gael · 15');
  await expect(app.text('Gael is on the bench.')).toBeVisible();
  expect(await app.button('Unai · 16').boundingBox()).toEqual(place);
  await app.tap('Unai · 16', 'Done');
  await expect(app.id('player-15')).toContainText(/Gael.*Guest/);
  await expect(app.id('player-16')).toContainText(/Unai.*Guest/);
  expect(app.gestures).toBe(4);
});

test('from a summary to the next kick-off takes 3 gestures', async ({
  app,
}) => {
  await openTournamentDay(app);
  app.gestures = 0;
  await app.tap('Next match', app.field('Opponent'));
  await app.field('Opponent').fill('Ribera');
  await expect(app.id('player-10').getByTestId('played')).toHaveText(/^7/);
  await app.tap('Start match');
  await expect(app.id('clock')).toHaveText('12:00');
  await expect(app.id('slot-RW')).toContainText(/Leo.*Guest/);
  await expect(app.id('player-3')).toHaveCount(0);
  expect(app.gestures).toBe(3);
  await app.tap('Back');
  await expect(app.id('match-row')).toHaveCount(2);
});

test('with two teams and 14 players, court and bench are in view at every size', async ({
  app,
  page,
}) => {
  await newMatchWithTwoTeams(app);
  for (const size of Object.values(SIZES)) {
    await page.setViewportSize(size);
    for (const part of ['slot-PIV', 'slot-GK', 'player-1', 'player-23']) {
      await expect(app.id(part)).toBeInViewport({ ratio: 0.99 });
    }
  }
});

test('a starter dragged onto an empty seat goes to the bench, and the season follows the date until one is typed', async ({
  app,
}) => {
  await app.open(draftMatch().data);
  await app.tap(app.tab('Matches'), app.id('match-row'));
  await app.drag(app.id('player-9'), app.id('empty-seat').last());
  await expect(app.id('bench')).toContainText('Dani');

  await app.tap(app.button(/^Edit details/));
  await pickDate(app, 'Date', '15/03/2026');
  await expect(app.field('Season')).toHaveValue('2025/26');
  await app.field('Season').fill('Clausura');
  await pickDate(app, 'Date', '15/03/2027');
  await expect(app.field('Season')).toHaveValue('Clausura');
});

import { buildOpponent, buildTeam } from '../test/builders';
import { expect, test } from './support/app';

test('a 5–3 with its scorers takes at most twelve gestures from setup', async ({
  app,
}) => {
  await app.open({ teams: [buildTeam(), buildOpponent()] });
  await app.tap(app.id('team-row'), 'New match');
  app.gestures = 0;
  await app.tap(app.field('Opponent'));
  await app.page.keyboard.insertText('Unión Sur');
  const scorers = ['Dani', 'Dani', 'Iker', 'Mateo', 'Marcos'];
  await app.tap(
    'More',
    'Enter a result',
    ...[...Array(3).fill('Unión Sur'), ...scorers].map(
      name => `One goal more for ${name}`,
    ),
    'Save result',
  );
  await expect(app.text('Match summary')).toBeVisible();
  await expect(app.id('score')).toHaveText('5 – 3');
  expect(app.gestures).toBe(12);
  await app.tap('Back');
  await expect(app.id('match-row')).toHaveCount(1);
});

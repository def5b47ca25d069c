import { expect, test } from './support/app';
import { seasonWithRetypedTeam } from './support/clubs';

test('a retyped team is merged by touch, with a nickname paired by hand', async ({
  app,
}) => {
  await app.open(seasonWithRetypedTeam());
  await app.tap(app.text('is here twice'), 'Same team');
  await expect(app.text('4 of 6 paired')).toBeVisible();
  await app.picker('8 Soli is').selectOption('8 Adrián Soler');
  await app.tap('Merge');
  await expect(app.text('Merged into Atlético Norte')).toBeVisible();

  await app.restart();
  await expect(app.id('team-row')).toHaveText([/Atlético Norte14 players/]);
  await app.tap(app.tab('Stats'));
  await expect(app.id('rank-row').filter({ hasText: 'Sol' })).toHaveCount(1);
});

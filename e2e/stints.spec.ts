import { startClock } from '../src/engine/match/commands/clock';
import { liveMatch } from '../test/builders';
import { nineLineChanges } from '../test/nineLineChanges';
import { expect, test } from './support/app';
import { openMatch } from './support/matches';
import { openSummary } from './support/summary';

const cell = (app, number, name) => app.id(`line-${number}`).getByTestId(name);

test('a wrong player in the first of nine shifts is put right in six gestures', async ({
  app,
}) => {
  await openSummary(app, nineLineChanges().finish());
  app.gestures = 0;
  await app.tap(app.tab('Players'), app.id('line-10'), app.id('stint').first());
  await app.picker('Who played').selectOption({ label: '3 Nico' });
  // One to open the picker, and one to choose.
  app.gestures += 2;
  await expect(app.id('effects')).toContainText(
    'Mateo20:00 becomes 16:00−4:00',
  );
  await app.tap('Save');

  expect(app.gestures).toBeLessThanOrEqual(6);
  await expect(cell(app, 3, 'minutes')).toHaveText('4:00');
  await expect(cell(app, 3, 'goals')).toHaveText('1');
  await expect(cell(app, 3, 'plus-minus')).toHaveText('+1');
  await expect(cell(app, 10, 'minutes')).toHaveText('16:00');

  await app.tap(app.tab('Overview'), app.id('track-3'), 'Undo stint');
  await expect(app.text('No time on court')).toBeVisible();
});

test('in play, a bench scorer’s flag leads to the stint form, and Minutes to any stint', async ({
  app,
}) => {
  await openMatch(app, liveMatch().at('5:00').goal(10).run(startClock));
  await app.tap(app.id('latest').getByText('Not on court'));
  await app.picker('In place of').selectOption({ label: '9 Dani' });
  await app.field('From').fill('330');
  await app.tap(
    app.page.getByRole('dialog').getByRole('button', { name: 'Save' }),
  );
  await expect(app.id('slot-PIV')).toContainText('Mateo');

  await app.tap('More', 'Minutes');
  await expect(cell(app, 10, 'minutes')).toHaveText('1:30');
  await app.tap(app.id('line-10'), app.id('stint'), 'Remove', 'Save');
  await expect(app.id('slot-PIV')).toContainText('Dani');
  await expect(app.button('Pause clock')).toBeVisible();
});

import { expect, test } from './support/app';
import { nineLineChanges } from '../test/nineLineChanges';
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

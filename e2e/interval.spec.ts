import { atHalfTime } from '../test/finishedMatches';
import { expect, SIZES, test } from './support/app';
import { openMatch } from './support/matches';

const overlap = (a, b) =>
  a.x < b.x + b.width &&
  b.x < a.x + a.width &&
  a.y < b.y + b.height &&
  b.y < a.y + a.height;

test('the whole board is in view at every size, with Undo clear of the buttons that lead in and out', async ({
  app,
  page,
}) => {
  await openMatch(app, atHalfTime());
  const undo = app.button(/^Undo/);
  const start = app.button('Start period 2');
  for (const [name, size] of Object.entries(SIZES)) {
    await page.setViewportSize(size);
    await expect(app.id(/^player-/)).toHaveCount(14);
    const buttons = ['Add guest', 'Yellow', 'Red'].map(app.button);
    for (const control of [
      ...(await app.id(/^player-/).all()),
      ...buttons,
      undo,
      start,
    ]) {
      await expect(control, name).toBeInViewport({ ratio: 0.99 });
    }
    const undoBox = await undo.boundingBox();
    expect(overlap(undoBox, await start.boundingBox()), name).toBe(false);
    await app.tap('More', 'End match');
    expect(overlap(undoBox, await app.id('confirm').boundingBox()), name).toBe(
      false,
    );
    await app.tap('Not yet');
  }
});

test('a change and a card at the interval carry into the next period, and add no minutes', async ({
  app,
  page,
}) => {
  await page.setViewportSize(SIZES['phone-landscape']);
  await openMatch(app, atHalfTime());
  await app.drag(app.id('player-21'), app.id('slot-PIV'));
  await app.drag(app.id('player-4'), app.button('Yellow'));
  await app.tap(app.tab('Players'));
  await expect(app.id('line-21')).toContainText(/Tiago.*Guest.*Unused/);
  await expect(app.id('line-4')).toHaveAccessibleName(
    /Minutes 11:00.*Fouls 0, Yellows 1/,
  );

  await app.tap('Start period 2');
  await expect(app.id('clock')).toHaveText('20:00');
  await expect(app.id('slot-PIV')).toContainText('Tiago');
});

test('a match can end at the interval, and reopens there', async ({ app }) => {
  await openMatch(app, atHalfTime());
  await app.tap('More', 'End match', app.id('confirm'));
  await expect(app.text('Full time · Win')).toBeVisible();
  await app.tap('More', 'Reopen match');
  await expect(app.button('Start period 2')).toBeVisible();
});

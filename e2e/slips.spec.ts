import { liveMatch, ms } from '../test/builders';
import { centreOf, expect, SIZES, test } from './support/app';
import { openMatch } from './support/matches';

test('the clock goes to any time in three gestures and its digits, and a held step repeats', async ({
  app,
  page,
}) => {
  await openMatch(app, liveMatch().at('1:00'));
  await app.tap(app.id('clock'), app.field('Clock'));
  await page.keyboard.type('0742');
  await app.tap('Done');
  await expect(app.id('clock')).toHaveText('07:42');
  await expect(app.id('player-9')).toContainText('12:18');
  expect(app.gestures).toBe(3);

  await app.tap(app.id('clock'));
  await app.touch('touchStart', await centreOf(app.button('+1 min')));
  await expect(app.field('Clock')).toHaveValue('20:00');
  await app.touch('touchEnd');
  await app.tap('Done', 'Undo clock change');
  await expect(app.id('clock')).toHaveText('07:42');
});

test('when time runs out during a drag onto Goal, the question waits and has the goal in it', async ({
  app,
}) => {
  await openMatch(app, liveMatch().at('19:58'));
  await app.tap('Start clock');
  await app.drag(app.id('player-9'), app.button('Goal'), async () => {
    await app.advance(ms('0:05'));
    await expect(app.id('clock')).toHaveText('00:00');
  });
  await app.tap(app.id('pick-7'));
  await expect(app.text('1st half is over, at 1–0.')).toBeVisible();
});

test.describe('on its side', () => {
  test.use({ viewport: SIZES['phone-landscape'] });

  test('a substitute is dragged from either end of a long bench onto Yellow', async ({
    app,
  }) => {
    const guests = [20, 21, 22, 23, 24, 25, 26, 27].map(number => ({
      name: `Leo${number}`,
      number,
    }));
    await openMatch(app, liveMatch({ guests }).at('1:00'));
    await app.drag(app.id('player-2'), app.button('Yellow'));
    await expect(app.id('player-2')).toHaveAccessibleName(/booked/);

    await app.tap('Other substitutes');
    await expect(app.id('player-27')).toBeInViewport({ ratio: 0.98 });
    await app.drag(app.id('player-27'), app.button('Yellow'));
    await expect(app.id('player-27')).toHaveAccessibleName(/booked/);
  });
});

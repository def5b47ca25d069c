import { ms } from '../test/builders';
import { expect, SIZES, test } from './support/app';
import { openMatch, secondHalf } from './support/matches';

const framesOfButtons = page =>
  page
    .getByRole('button')
    .evaluateAll(buttons =>
      buttons
        .filter(button => !button.closest('[data-testid="log"]'))
        .map(button => button.getBoundingClientRect().toJSON()),
    );

const overlap = (a, b) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

for (const [size, viewport] of Object.entries(SIZES)) {
  test.describe(size, () => {
    test.use({ viewport });

    test('with 14 players everything is in view, large enough, and stays put', async ({
      app,
      page,
    }) => {
      await openMatch(app, secondHalf());
      await page.evaluate(() => document.fonts.ready);
      const frames = await framesOfButtons(page);
      await expect(app.id(/^player-/)).toHaveCount(14);
      expect(frames.length).toBeGreaterThanOrEqual(30);
      for (const frame of frames) {
        expect(Math.min(frame.width, frame.height)).toBeGreaterThanOrEqual(44);
        expect(
          Math.min(
            frame.left,
            frame.top,
            viewport.width - frame.right,
            viewport.height - frame.bottom,
          ),
        ).toBeGreaterThanOrEqual(0);
        expect(frames.filter(other => overlap(frame, other))).toEqual([frame]);
      }

      for (const target of [
        app.id('player-10'),
        app.id('player-9'),
        'Opp. foul',
        'Opp. goal',
        'Timeout',
        'Start clock',
      ]) {
        await app.tap(target);
        await app.advance(ms('0:50'));
        await expect.poll(() => framesOfButtons(page)).toEqual(frames);
      }

      for (const count of [1, 2]) {
        await app.tap('Red', 'Opponent');
        await expect(app.id('opp-countdown')).toHaveCount(count);
        const countdown = await app
          .id('opp-countdown')
          .last()
          .evaluate(each => each.getBoundingClientRect().toJSON());
        const now = await framesOfButtons(page);
        expect(now.slice(0, 3)).toEqual(frames.slice(0, 3));
        expect(now.filter(frame => overlap(frame, countdown))).toEqual([]);
      }
    });
  });
}

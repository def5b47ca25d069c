import { ms } from '../test/builders';
import { expect, SIZES, test } from './support/app';
import { expectLiveInView, framesOfButtons, overlap } from './support/frames';
import { openMatch, secondHalf } from './support/matches';

for (const [size, viewport] of Object.entries(SIZES)) {
  test.describe(size, () => {
    test.use({ viewport });

    test('with 14 players everything is in view, large enough, and stays put', async ({
      app,
      page,
    }) => {
      await openMatch(app, secondHalf());
      const frames = await expectLiveInView(app);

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

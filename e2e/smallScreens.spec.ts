import { liveMatch } from '../test/builders';
import { atHalfTime } from '../test/finishedMatches';
import { expect, SIZES, test } from './support/app';
import { drawnWords } from './support/drawnText';
import { frameOf, leavesScreen, overlap } from './support/frames';
import { openMatch, secondHalf } from './support/matches';

const SMALL_LANDSCAPE = { width: 640, height: 360 };

for (const viewport of [SIZES.small, SMALL_LANDSCAPE]) {
  test.describe(`at ${viewport.width} × ${viewport.height}`, () => {
    test.use({ viewport });

    test('a toast is clear of Back and the header, on Live and on a page', async ({
      app,
    }) => {
      async function expectClearOf(message, header) {
        const toast = app.page.getByRole('alert').filter({ hasText: message });
        const frame = await frameOf(toast);
        expect(leavesScreen(frame, viewport)).toBe(false);
        const parts = await Promise.all(
          [app.button('Back'), ...header].map(frameOf),
        );
        expect(parts.filter(part => overlap(part, frame))).toEqual([]);
      }
      const topRow = app.button('Back').locator('..');

      await openMatch(app, liveMatch().event('timeout'));
      await app.tap('Timeout');
      await expectClearOf('No timeouts left', [topRow, app.id('clock')]);

      await app.tap(
        'Back',
        app.tab('Teams'),
        app.id('team-row'),
        'Export team',
      );
      await expectClearOf('Team exported', [topRow]);
    });
  });
}

test.describe('at 640 × 360', () => {
  test.use({ viewport: SMALL_LANDSCAPE });

  test('Live’s fouls stay on screen and clear of the clock', async ({
    app,
  }) => {
    await openMatch(app, secondHalf());
    await app.settle();
    const clock = await frameOf(app.id('clock').locator('..'));
    for (const side of ['for', 'against']) {
      // The word, the count and whatever marks follow them.
      const parts = await app
        .id(`fouls-${side}`)
        .locator('..')
        .locator('*')
        .all();
      const frames = await Promise.all(parts.map(frameOf));
      expect(frames.length).toBeGreaterThanOrEqual(2);
      expect(
        frames.filter(
          frame =>
            overlap(frame, clock) || leavesScreen(frame, SMALL_LANDSCAPE),
        ),
      ).toEqual([]);
    }
  });

  test('the interval breaks no team’s name inside a word', async ({
    app,
    page,
  }) => {
    await openMatch(app, atHalfTime());
    await app.settle();
    const names = ['Atlético', 'Norte', 'Unión', 'Sur'];
    const words = (await drawnWords(page.locator('body'))).filter(({ text }) =>
      names.includes(text),
    );
    expect(new Set(words.map(({ text }) => text))).toEqual(new Set(names));
    expect(words.filter(({ boxes }) => boxes.length > 1)).toEqual([]);
  });
});

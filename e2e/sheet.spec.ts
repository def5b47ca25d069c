import { liveMatch } from '../test/builders';
import { centreOf, expect, SIZES, test } from './support/app';
import { openMatch } from './support/matches';

test('a sheet closes by a long pull or a tap outside, and stays for a short pull, a double tap or a turn', async ({
  app,
  page,
}) => {
  await openMatch(app, liveMatch());
  const title = page.getByRole('heading', { name: 'Who scored?' });
  await app.tap('Goal');
  await expect(title).toBeInViewport();
  await app.settle();
  const { x, y } = await centreOf(title);
  await app.drag(title, { x, y: y + 90 }, () =>
    expect.poll(async () => (await centreOf(title)).y).toBeGreaterThan(y),
  );
  await expect.poll(() => centreOf(title)).toEqual({ x, y });
  await app.drag(title, { x, y: y + 380 });
  await expect(title).toBeHidden();

  await app.doubleTap(app.button('More'));
  await expect(app.button('End match')).toBeInViewport();
  await page.setViewportSize(SIZES['phone-landscape']);
  await expect(app.button('End match')).toBeInViewport({ ratio: 1 });
  await app.pause();
  await page.touchscreen.tap(20, 20);
  await expect(app.button('End match')).toBeHidden();
  await expect(app.button('Undo')).toBeDisabled();
});

/** Runs in the page: every height at which a sheet has stood in view, and whether its foot showed. */
function followSheets() {
  window.sheetStates = new Set();
  requestAnimationFrame(function look() {
    const sheet = document.querySelector('[aria-modal]');
    const top = sheet?.getBoundingClientRect().top;
    if (top < innerHeight) {
      const foot = document.elementFromPoint(innerWidth / 2, innerHeight - 4);
      window.sheetStates.add(`${Math.round(top)} ${sheet.contains(foot)}`);
    }
    requestAnimationFrame(look);
  });
}

test('a prompt appears whole and in its place, and never slides under the finger', async ({
  app,
  page,
}) => {
  await openMatch(app, liveMatch());

  await page.evaluate(followSheets);
  // It depends on which measure arrives first, which a slow device makes a matter of chance.
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 3 });
  for (let count = 0; count < 6; count += 1) {
    await app.tap('Sub');
    await app.settle();
    await app.tap('Close');
  }
  expect(await page.evaluate(() => window.sheetStates.size)).toBe(1);
});

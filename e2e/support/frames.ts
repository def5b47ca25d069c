import { expect } from './app';

export const frameOf = locator =>
  locator.evaluate(each => each.getBoundingClientRect().toJSON());

export const framesOfButtons = page =>
  page
    .getByRole('button')
    .evaluateAll(buttons =>
      buttons
        .filter(button => !button.closest('[data-testid="log"]'))
        .map(button => button.getBoundingClientRect().toJSON()),
    );

export const overlap = (a, b) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

export const leavesScreen = ({ left, top, right, bottom }, { width, height }) =>
  Math.min(left, top, width - right, height - bottom) < 0;

/** For a match of 14 players: each button is on screen, large enough and by itself. Returns their frames. */
export async function expectLiveInView({ page, id }) {
  await page.evaluate(() => document.fonts.ready);
  await expect(id(/^player-/)).toHaveCount(14);
  const frames = await framesOfButtons(page);
  expect(frames.length).toBeGreaterThanOrEqual(30);
  expect({
    small: frames.filter(({ width, height }) => Math.min(width, height) < 44),
    outside: frames.filter(frame => leavesScreen(frame, page.viewportSize())),
    overlapping: frames.filter(frame =>
      frames.some(other => other !== frame && overlap(frame, other)),
    ),
  }).toEqual({ small: [], outside: [], overlapping: [] });
  return frames;
}

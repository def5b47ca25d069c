import { test as base, expect } from '@playwright/test';
import { KICK_OFF } from '../../test/builders';
import { deviceWith } from '../../test/storeData';

export { expect };

export const SIZES = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  'phone-landscape': { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
  'tablet-landscape': { width: 1180, height: 820 },
};

const DOUBLE_TAP_MS = 360;
const sleep = duration => new Promise(resolve => setTimeout(resolve, duration));

export async function centreOf(locator) {
  await expect(locator).toBeVisible();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** The app in a browser, used by touch. */
export class App {
  /** Taps and drags so far. */
  gestures = 0;
  errors = [];

  constructor(page) {
    this.page = page;
    page.on('pageerror', error => this.errors.push(error.stack));
    page.on(
      'console',
      message => message.type() === 'error' && this.errors.push(message.text()),
    );
  }

  /** Puts records ({ settings, teams, matches }) straight into the browser's store. */
  async seed(data) {
    await this.write([...(await deviceWith(data)).values]);
  }

  /** Closes the app, and writes [key, text] pairs into its store. */
  async write(entries) {
    await this.page.route('**/closed', route =>
      route.fulfill({
        contentType: 'text/html',
        body: '<link rel="icon" href="data:,">',
      }),
    );
    await this.page.goto('closed');
    await this.page.unroute('**/closed');
    while (entries.length > 0) {
      await this.page.evaluate(
        batch =>
          new Promise(resolve => {
            const opening = indexedDB.open('rombo', 1);
            opening.onupgradeneeded = () =>
              opening.result.createObjectStore('entries');
            opening.onsuccess = () => {
              const transaction = opening.result.transaction(
                'entries',
                'readwrite',
              );
              batch.forEach(([key, text]) =>
                transaction.objectStore('entries').put(text, key),
              );
              transaction.oncomplete = () => resolve(opening.result.close());
            };
          }),
        entries.splice(0, 200),
      );
    }
  }

  /** Opens the app. The device's time stands still at `now` until `advance`; null leaves it real. */
  async open(data, { now = KICK_OFF + 3_600_000 } = {}) {
    if (now !== null) {
      await this.page.addInitScript(start => {
        const time = () => start + Number(localStorage.getItem('advanced'));
        window.Date = class extends Date {
          static now = time;
          constructor(...parts) {
            super(...(parts.length > 0 ? parts : [time()]));
          }
        };
      }, now);
    }
    if (data) {
      await this.seed(data);
    }
    await this.page.goto('./');
  }

  /** Moves the device's time. The screen follows at its next tick. */
  advance(duration) {
    return this.page.evaluate(by => {
      localStorage.setItem(
        'advanced',
        Number(localStorage.getItem('advanced')) + by,
      );
    }, duration);
  }

  /** Kills the app, and opens it again after `duration`. */
  async restart(duration = 0) {
    await sleep(100);
    await this.write([]);
    await this.advance(duration);
    await this.page.goto('./');
  }

  button = name => this.page.getByRole('button', { name, exact: true });
  tab = name => this.page.getByRole('tab', { name, exact: true });
  field = name => this.page.getByRole('textbox', { name, exact: true });
  picker = name => this.page.getByRole('combobox', { name, exact: true });
  id = testID => this.page.getByTestId(testID).filter({ visible: true });
  text = words => this.page.getByText(words).filter({ visible: true });

  /** Taps a locator, or the button of that name. Two taps on one spot are kept apart. */
  async tap(...targets) {
    for (const target of targets) {
      const locator = target.tap ? target : this.button(target);
      await expect(() => locator.scrollIntoViewIfNeeded()).toPass({
        timeout: 15_000,
      });
      const { x, y } = await centreOf(locator);
      if (
        this.lastTap &&
        Math.hypot(x - this.lastTap.x, y - this.lastTap.y) < 30
      ) {
        await sleep(this.lastTap.at + DOUBLE_TAP_MS - Date.now());
      }
      await locator.tap();
      this.lastTap = { x, y, at: Date.now() };
      this.gestures += 1;
    }
  }

  async touch(type, point, more) {
    this.session ??= await this.page.context().newCDPSession(this.page);
    await this.session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: point ? [point] : [],
      ...more,
    });
  }

  /** Two taps stamped 120 ms apart, however busy the machine is. */
  async doubleTap(first, second = first) {
    const points = [await centreOf(first), await centreOf(second)];
    await sleep(DOUBLE_TAP_MS);
    const start = Date.now() / 1000;
    for (const [index, point] of points.entries()) {
      const timestamp = start + index * 0.12;
      await this.touch('touchStart', point, { timestamp });
      await this.touch('touchEnd', undefined, { timestamp: timestamp + 0.03 });
      await sleep(120);
    }
    await sleep(DOUBLE_TAP_MS);
  }

  /** Drags with a real touch, to a locator or a point. `whileHeld` runs before the finger lifts. */
  async drag(from, to, whileHeld) {
    const start = await centreOf(from);
    const end = to.boundingBox ? await centreOf(to) : to;
    // A screen takes drags a moment after it first shows.
    await this.page.evaluate(
      () =>
        new Promise(resolve =>
          requestIdleCallback(() => resolve(), { timeout: 2000 }),
        ),
    );
    await this.touch('touchStart', start);
    for (let step = 1; step <= 10; step += 1) {
      await this.touch('touchMove', {
        x: start.x + ((end.x - start.x) * step) / 10,
        y: start.y + ((end.y - start.y) * step) / 10,
      });
    }
    // Without this pause Chromium sees a fling, and drops the next tap.
    await sleep(200);
    await whileHeld?.();
    await this.touch('touchEnd');
    this.gestures += 1;
  }
}

/** Every test fails if the app logs an error. */
export const test = base.extend({
  app: async ({ page }, provide) => {
    const app = new App(page);
    await provide(app);
    expect(app.errors).toEqual([]);
  },
});

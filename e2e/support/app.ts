import { expect, test as base } from '@playwright/test';
import { LANGUAGES } from '../../src/domain/languages';
import { KICK_OFF } from '../../test/builders';
import { deviceWith } from '../../test/storeData';
import { catalogueOf } from './catalogue';
import {
  comeToRest,
  controlDate,
  controlTouchTime,
  putInStore,
  watchWrites,
} from './inPage';

export { expect };

export const SIZES = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  'phone-landscape': { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
  'tablet-landscape': { width: 1180, height: 820 },
};

const DRAG_STEPS = 10;
const AS_GIVEN = { name: name => name, text: text => text };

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

  /** With a language, the English names that a test gives are looked up in its catalogue. */
  constructor(page, language) {
    this.page = page;
    this.language = language;
    this.prepared = Promise.all(
      [controlTouchTime, watchWrites].map(script => page.addInitScript(script)),
    );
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
      await this.page.evaluate(putInStore, entries.splice(0, 200));
    }
  }

  /** Opens the app. The device's time stands still at `now` until `advance`; null leaves it real. */
  async open(data, { now = KICK_OFF + 3_600_000 } = {}) {
    await this.prepared;
    if (now !== null) {
      await this.page.addInitScript(controlDate, now);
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

  /** Waits until the screen has stopped moving. */
  settle() {
    return this.page.evaluate(comeToRest);
  }

  /** Waits for the app's writes, and returns those made since the last call. */
  async takeWrites() {
    await this.page.waitForFunction(() =>
      window.writes.every(({ state }) => state !== 'pending'),
    );
    return this.page.evaluate(() => window.writes.splice(0));
  }

  /** Kills the app, and opens it again after `duration`. */
  async restart(duration = 0) {
    await this.takeWrites();
    await this.write([]);
    await this.advance(duration);
    await this.page.goto('./');
  }

  get words() {
    return this.language ? catalogueOf(this.language) : AS_GIVEN;
  }

  role = (role, name) =>
    this.page.getByRole(role, { name: this.words.name(name), exact: true });
  button = name => this.role('button', name);
  tab = name => this.role('tab', name);
  field = name => this.role('textbox', name);
  picker = name => this.role('combobox', name);
  id = testID => this.page.getByTestId(testID).filter({ visible: true });
  text = words =>
    this.page.getByText(this.words.text(words)).filter({ visible: true });

  /** Lets a second pass for the finger, so that the next tap is not half of a double tap. */
  pause() {
    return this.page.evaluate(() => (window.skippedMs += 1000));
  }

  /** Taps a locator, or the button of that name. */
  async tap(...targets) {
    for (const target of targets) {
      await this.pause();
      await (target.tap ? target : this.button(target)).tap();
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
    await this.settle();
    const points = [await centreOf(first), await centreOf(second)];
    await this.pause();
    const start = Date.now() / 1000;
    for (const [index, point] of points.entries()) {
      const timestamp = start + index * 0.12;
      await this.touch('touchStart', point, { timestamp });
      await this.touch('touchEnd', undefined, { timestamp: timestamp + 0.03 });
      await this.settle();
    }
  }

  /** Drags with a real touch, to a locator or a point. `whileHeld` runs before the finger lifts. */
  async drag(from, to, whileHeld) {
    await expect(from).toBeVisible();
    await this.settle();
    const start = await centreOf(from);
    const end = to.boundingBox ? await centreOf(to) : to;
    await this.swipe(start, end, whileHeld);
  }

  /** Moves a real touch from one point to another. */
  async swipe(start, end, whileHeld) {
    // Stamped as if the finger then rested. Otherwise Chromium sees a fling, and drops the next tap.
    const earlier = () => ({ timestamp: Date.now() / 1000 - 0.2 });
    await this.touch('touchStart', start, earlier());
    for (let step = 1; step <= DRAG_STEPS; step += 1) {
      const x = start.x + ((end.x - start.x) * step) / DRAG_STEPS;
      const y = start.y + ((end.y - start.y) * step) / DRAG_STEPS;
      await this.touch('touchMove', { x, y }, earlier());
    }
    await whileHeld?.();
    await this.touch('touchEnd');
    this.gestures += 1;
  }
}

/** Every test fails if the app logs an error. */
export const test = base.extend({
  app: async ({ page, locale }, provide) => {
    const app = new App(
      page,
      LANGUAGES.find(language => language === locale),
    );
    await provide(app);
    expect(app.errors).toEqual([]);
  },
});

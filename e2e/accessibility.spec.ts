import { expect, test } from './support/app';
import { addAxe, seriousFaults } from './support/faults';
import { TOURS } from './support/tours';

/** The dark theme changes only colours, so only they are checked again. */
const RULES = { dark: { runOnly: ['color-contrast'] }, light: {} };

for (const [name, tour] of TOURS) {
  test(`axe finds nothing serious in either theme: ${name}`, async ({
    app,
    page,
  }) => {
    await addAxe(page);
    await tour(app, async stop => {
      for (const [colorScheme, rules] of Object.entries(RULES)) {
        await page.emulateMedia({ colorScheme });
        await app.settle();
        expect
          .soft(
            await page.evaluate(seriousFaults, rules),
            `${stop}, ${colorScheme}`,
          )
          .toEqual([]);
      }
    });
  });
}

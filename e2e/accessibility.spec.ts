import { expect, test } from './support/app';
import { TOURS } from './support/tours';

/** The dark theme changes only colours, so only they are checked again. */
const RULES = { dark: { runOnly: ['color-contrast'] }, light: {} };

/** Runs in the page. */
async function seriousFaults(rules) {
  const { violations } = await window.axe.run({
    ...rules,
    resultTypes: ['violations'],
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
}

for (const [name, tour] of TOURS) {
  test(`axe finds nothing serious in either theme: ${name}`, async ({
    app,
    page,
  }) => {
    await page.addInitScript({ path: require.resolve('axe-core/axe.min.js') });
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

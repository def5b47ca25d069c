import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/app';
import { TOURS } from './support/tours';

for (const colorScheme of ['light', 'dark']) {
  test.describe(`${colorScheme} theme`, () => {
    test.use({ colorScheme });

    for (const [name, tour] of TOURS) {
      test(`axe finds nothing serious: ${name}`, async ({ app, page }) => {
        const faults = [];
        await tour(app, async stop => {
          await page.waitForTimeout(250);
          const { violations } = await new AxeBuilder({ page })
            .setLegacyMode()
            .analyze();
          faults.push(
            ...violations
              .filter(
                ({ impact }) => impact === 'serious' || impact === 'critical',
              )
              .flatMap(({ id, nodes }) =>
                nodes.map(({ html, failureSummary }) => ({
                  stop,
                  id,
                  html,
                  failureSummary,
                })),
              ),
          );
        });
        expect(faults).toEqual([]);
      });
    }
  });
}

import { SIZES, test } from '../../e2e/support/app';
import { TOURS } from '../../e2e/support/tours';
import { enlargeText } from './enlargeText';

/** The system bars of a device of each size. */
const INSETS = {
  small: { top: 24 },
  phone: { top: 47, bottom: 34 },
  'phone-landscape': { left: 47, right: 47, bottom: 21 },
  tablet: { top: 24, bottom: 20 },
  'tablet-landscape': { top: 24, bottom: 20 },
};

const LOOKS = {
  light: {},
  dark: { colorScheme: 'dark' },
  'large-text': {},
  // The longest language, unless another is asked for.
  translated: { locale: process.env.ROMBO_LANGUAGE ?? 'es' },
};

for (const [size, viewport] of Object.entries(SIZES)) {
  for (const [look, options] of Object.entries(LOOKS)) {
    test.describe(`[${size} ${look}]`, () => {
      test.use({ viewport, ...options });

      for (const [name, tour] of TOURS) {
        test(name, async ({ app, page }) => {
          const session = await page.context().newCDPSession(page);
          await session.send('Emulation.setSafeAreaInsetsOverride', {
            insets: INSETS[size],
          });
          await tour(app, async stop => {
            await app.settle();
            if (look === 'large-text') {
              await page.evaluate(enlargeText, 1.3);
            }
            await page.screenshot({
              path: `build/screens/${stop}/${size}-${look}.png`,
            });
          });
        });
      }
    });
  }
}

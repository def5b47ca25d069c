import { LANGUAGES } from '../src/domain/languages';
import { ms } from '../test/builders';
import { expect, SIZES, test } from './support/app';
import { addAxe, cutLabels, seriousFaults } from './support/faults';
import { openMatch, secondHalf } from './support/matches';
import { TOURS } from './support/tours';

const TRANSLATED = LANGUAGES.filter(language => language !== 'en');

test.describe('on a Mexican device', () => {
  test.use({ locale: 'es-MX' });

  test('the language changes during a match, and only the one in use is fetched', async ({
    app,
    page,
  }) => {
    const fetched = [];
    page.on('request', request =>
      fetched.push(
        ...LANGUAGES.filter(each => request.url().includes(`/assets/${each}-`)),
      ),
    );
    await openMatch(app, secondHalf());
    await expect(page.locator('html')).toHaveAttribute('lang', 'es');
    await app.tap('Gol rival', 'Atrás', app.tab('Ajustes'));
    await app.picker('Idioma').selectOption('Português (Portugal)');
    await expect(app.tab('Definições')).toHaveAttribute(
      'aria-selected',
      'true',
    );
    await expect(page.locator('html')).toHaveAttribute('lang', 'pt-PT');

    await app.advance(ms('0:42'));
    await app.tap(app.tab('Jogos'), app.button(/Voltar ao jogo$/));
    await app.tap('Anular golo adv.');
    await expect(app.id('score')).toHaveText('3 – 2');
    await expect(app.id('clock')).toHaveText('07:00');
    await app.restart();
    await expect(app.button('Golo')).toBeVisible();
    expect(fetched).toEqual(['es', 'pt-PT', 'pt-PT']);
  });
});

for (const [turn, locale] of TRANSLATED.entries()) {
  for (const [size, viewport] of Object.entries(SIZES)) {
    test.describe(`[${size} ${locale}]`, () => {
      test.use({ locale, viewport });

      test('Live has no label cut', async ({ app }) => {
        const expectWhole = async () => {
          await app.settle();
          expect.soft(await cutLabels(app)).toEqual([]);
        };
        await openMatch(app, secondHalf());
        await expectWhole();
        await app.tap('Opp. foul', 'Yellow', app.id('pick-7'), 'Timeout');
        await expectWhole();
        await app.tap('Start clock');
        await app.advance(ms('8:00'));
        await app.tap('Not yet');
        await expectWhole();
      });
    });
  }

  test.describe(`[small ${locale}]`, () => {
    test.use({ locale, viewport: SIZES.small });

    for (const [place, [name, tour]] of TOURS.entries()) {
      // In `npm test` the languages take turns at the tours.
      const tag = place % TRANSLATED.length === turn ? [] : '@thorough';
      test(
        `passes axe with no label cut: ${name}`,
        { tag },
        async ({ app, page }) => {
          await addAxe(page);
          await tour(app, async stop => {
            await app.settle();
            expect.soft(await cutLabels(app), stop).toEqual([]);
            expect.soft(await page.evaluate(seriousFaults), stop).toEqual([]);
          });
        },
      );
    }
  });
}

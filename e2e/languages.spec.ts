import { LANGUAGES } from '../src/domain/languages';
import { ms } from '../test/builders';
import { lostTie } from '../test/cupTie';
import { unevenMatch } from '../test/finishedMatches';
import { expect, SIZES, test } from './support/app';
import { overprinted } from './support/drawnText';
import { addAxe, cutLabels, seriousFaults } from './support/faults';
import { expectLiveInView } from './support/frames';
import { openMatch, secondHalf, withLongNames } from './support/matches';
import { showExport } from './support/printing';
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

for (const locale of LANGUAGES) {
  const isEnglish = locale === 'en';
  for (const [size, viewport] of Object.entries(SIZES)) {
    test.describe(`[${size} ${locale}]`, () => {
      test.use({ locale, viewport });

      test(
        'Live is all in view, with no overlap and no label cut',
        { tag: isEnglish ? '@thorough' : [] },
        async ({ app }) => {
          const expectWhole = async () => {
            await app.settle();
            expect.soft(await cutLabels(app)).toEqual([]);
            await expectLiveInView(app);
          };
          await openMatch(app, secondHalf());
          await expectWhole();
          await app.tap('Opp. foul', 'Yellow', app.id('pick-7'), 'Timeout');
          await expectWhole();
          await app.tap('Start clock');
          await app.advance(ms('8:00'));
          await app.tap('Not yet');
          await expectWhole();
        },
      );
    });
  }

  test.describe(`[small ${locale}]`, () => {
    test.use({ locale, viewport: SIZES.small });

    for (const [place, [name, tour]] of TOURS.entries()) {
      // In `npm test` the translations take turns at the tours.
      const tag =
        TRANSLATED[place % TRANSLATED.length] === locale ? [] : '@thorough';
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

/** The page's width on iOS and on Android, in CSS pixels. */
const PAGE_WIDTHS = [664, 708];

for (const locale of LANGUAGES) {
  test.describe(`[${locale}]`, () => {
    test.use({ locale });

    test(
      'with very long names, no words run into each other in either PDF',
      { tag: locale === 'pt-BR' ? [] : '@thorough' },
      async ({ app, page }) => {
        async function expectLegible(report) {
          const body = page.locator('body');
          await expect(body).toContainText('de la Santísima Trinidad');
          for (const width of PAGE_WIDTHS) {
            await page.addStyleTag({ content: `body { width: ${width}px }` });
            expect
              .soft(await overprinted(body), `${report}, ${width} px`)
              .toEqual([]);
          }
        }

        const sides = withLongNames();
        const { team, opponent } = sides;
        const details = { dateTime: '2027-01-02T19:30:00+01:00' };
        const matches = [lostTie(sides), unevenMatch({ ...sides, details })];
        const players = team.players.filter(({ number }) => number !== 7);
        await app.open({
          teams: [{ ...team, players }, opponent],
          matches: matches.map(({ record }) => record),
        });
        await showExport(app, [
          app.tab('Matches'),
          app.id('match-row').first(),
          'Export PDF',
        ]);
        await expectLegible('match');

        await app.open();
        await showExport(app, [app.tab('Stats'), 'Export', 'Season PDF']);
        await expectLegible('season');
      },
    );
  });
}

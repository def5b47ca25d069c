import {
  buildOpponent,
  buildTeam,
  LEO,
  liveMatch,
  SQUAD,
  TIAGO,
} from '../test/builders';
import { lostTie } from '../test/cupTie';
import { highScoring, unevenMatch, wonMatch } from '../test/finishedMatches';
import { expect, test } from './support/app';
import { openMatch } from './support/matches';
import { showExport } from './support/printing';
import { openSummary } from './support/summary';

const section = (page, name) =>
  page.locator('section', {
    has: page.getByRole('heading', { name, exact: true }),
  });

const expectWords = (locator, words) =>
  expect(locator).toContainText(words, {
    useInnerText: true,
    ignoreCase: true,
  });

test('the report has the score, goals, charts, players and timeline, on three A4 pages in the app’s type', async ({
  app,
  page,
}) => {
  await openSummary(app, wonMatch());
  await showExport(app);

  await expectWords(
    page.locator('body'),
    'Atlético Norte Full time · Win 4 – 2',
  );
  await expectWords(page.locator('body'), 'Venue Pabellón Norte');
  await expect(section(page, 'Goals').getByRole('listitem')).toHaveCount(6);
  await expectWords(
    section(page, 'Goals'),
    '17′ Iker Goal · assist Marcos 2–1',
  );
  await expectWords(
    section(page, 'Goals over time'),
    'Atlético Norte led by up to 2.',
  );
  await expectWords(
    section(page, 'Rotation and minutes'),
    '7 Iker 17:00 3 stints',
  );
  await expectWords(
    section(page, 'Players'),
    '7 Iker Muñoz Started 17:00 1 1 0 2 2 1 +2',
  );
  await expectWords(section(page, 'Us and them'), '4 Fouls 1');
  await expectWords(section(page, 'Uneven play'), 'A player short 2:00 0–0');
  await expectWords(
    section(page, 'Fours'),
    'Marcos, Iker, Dani, Leo (Guest) 17:00 together 3–1',
  );
  await expectWords(section(page, 'Timeline'), 'Iker Second yellow, sent off');
  await expect(
    section(page, 'Substitutions').getByRole('listitem'),
  ).toHaveCount(6);

  const pdf = (await page.pdf({ preferCSSPageSize: true })).toString('latin1');
  expect(pdf.match(/MediaBox \[0 0 59[45]\S* 84[12]\S*\]/g)).toHaveLength(3);
  expect(new Set(pdf.match(/(?<=FontName \/\w+\+)\S+/g))).toEqual(
    new Set([
      'Barlow-Medium',
      'Barlow-Bold',
      'BarlowCondensed-SemiBold',
      'BarlowCondensed-Bold',
    ]),
  );
});

test('a guest who scores before a restart is marked in the summary and the PDF, beside one who never came on', async ({
  app,
  page,
}) => {
  await openMatch(
    app,
    liveMatch({ guests: [LEO, TIAGO] })
      .at('10:00')
      .sub(9, 20)
      .at('12:00'),
  );
  await app.tap('Goal', app.id('pick-20'), app.id('pick-7'));
  await app.restart();
  await app.tap('More', 'End match', 'Count the full 20:00');

  await expect(
    page.getByRole('img', { name: /Leo \(Guest\): 10:00/ }),
  ).toContainText(/LeoGuest.*TiagoGuest/);
  await expect(app.id('event-row')).toContainText(/LeoGuest.*assist Iker/);
  await app.tap(app.tab('Players'));
  await expect(app.id('line-20')).toContainText('LeoGuest');
  await expect(app.id('line-20').getByTestId('goals')).toHaveText('1');

  await showExport(app);
  for (const name of ['Goals', 'Rotation and minutes', 'Players', 'Timeline']) {
    await expectWords(section(page, name), 'Leo Guest');
  }
  await expectWords(section(page, 'Players'), '21 Tiago Guest Unused');
  await expectWords(section(page, 'Players'), 'Team 20:00 1 1');
  await expectWords(section(page, 'Substitutions'), 'Leo (Guest) for Dani');
});

const everyoneCalled = name => ({
  team: buildTeam({
    name: name(0),
    players: SQUAD.map(player => ({ ...player, name: name(player.number) })),
  }),
  opponent: buildOpponent(name(14)),
  guests: [{ ...LEO, name: name(15) }],
  details: { competition: name(16), venue: name(17) },
});

/** The smaller of the two phones' pages, in CSS pixels. */
const IOS_PAGE = { width: 664, height: 972 };

for (const [name, play] of Object.entries({
  'a red each': unevenMatch,
  'a cup tie': lostTie,
  'many goals': () => highScoring(89, 65, { periods: 4, periodMin: 10 }),
  'the longest names': () =>
    unevenMatch(
      everyoneCalled(index => `Name${index}`.padEnd(80, 'Wolfeschlegel')),
    ),
  'Arabic names': () =>
    unevenMatch(
      everyoneCalled(
        index => `${'محمدعبداللهيوسفخالدحسن'.substr(index, 4)} الأهلي`,
      ),
    ),
})) {
  test(`with ${name}, every page has the match and its number, and holds all that is on it`, async ({
    app,
    page,
  }, testInfo) => {
    await openSummary(app, play());
    await showExport(app);
    await page.addStyleTag({
      content: `@media screen { body { width: ${IOS_PAGE.width}px } }`,
    });
    await page.evaluate(() => document.fonts.ready);
    const sheets = await page.getByRole('article').all();
    for (const [index, sheet] of sheets.entries()) {
      await expectWords(sheet.locator('header'), await page.title());
      await expectWords(sheet, `Page ${index + 1} of ${sheets.length}`);
      const [width, height] = await sheet.evaluate(each => [
        each.scrollWidth,
        each.scrollHeight,
      ]);
      expect(width).toBe(IOS_PAGE.width);
      expect(height).toBeLessThan(IOS_PAGE.height);
    }
    const path = testInfo.outputPath('report.pdf');
    const pdf = await page.pdf({ path, preferCSSPageSize: true });
    expect(pdf.toString('latin1').match(/MediaBox/g)).toHaveLength(
      sheets.length,
    );
  });
}

test('names are printed as they were typed, with the number worn on the day', async ({
  app,
  page,
}) => {
  const changing = (players, fields) =>
    players.map(player =>
      player.number === 7 ? { ...player, ...fields } : player,
    );
  const match = liveMatch({
    team: buildTeam({ players: changing(SQUAD, { name: 'Iñaki <B>' }) }),
    opponent: buildOpponent('Unión Sur A/B'),
    details: { dateTime: '2027-01-09T19:30:00+01:00' },
  });
  match.at('3:00').goal(7).finish();
  match.team.players = changing(match.team.players, { number: 17 });
  await openSummary(app, match);
  const fileName = await showExport(app);

  expect(fileName).toBe('2027-01-09-atletico-norte-v-union-sur-a-b');
  await expect(page).toHaveTitle('Atlético Norte 1–0 Unión Sur A/B');
  await expect(
    section(page, 'Players').getByRole('row', {
      name: /^7 Iñaki <B> Started 20:00 1 /,
    }),
  ).toBeVisible();
});

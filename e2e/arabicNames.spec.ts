import { buildOpponent, buildTeam, liveMatch, SQUAD } from '../test/builders';
import { expect, test } from './support/app';
import { leftToRight } from './support/drawnText';
import { openMatch } from './support/matches';
import { showExport } from './support/printing';

test('Arabic names leave the words around them in order, on Live and in the PDF', async ({
  app,
  page,
}) => {
  const [ALI, OMAR, AHLI] = ['علي', 'عمر', 'الأهلي'];
  const names = { 9: ALI, 10: OMAR };
  const players = SQUAD.map(player => ({
    ...player,
    name: names[player.number] ?? player.name,
  }));
  const match = liveMatch({
    team: buildTeam({ players }),
    opponent: buildOpponent(AHLI),
  });
  await openMatch(app, match.at('2:30').goal(9, 7).at('4:30').sub(9, 10));
  const change = ['5′', OMAR, 'for', ALI];
  expect(await leftToRight(app.id('latest').getByText(OMAR))).toEqual(change);

  await app.tap('More', 'End match', 'Count the full 20:00');
  await showExport(app);
  const row = hasText => page.getByRole('listitem').filter({ hasText }).first();
  for (const [line, words] of [
    [page.locator('header b').first(), ['Atlético', 'Norte', '1–0', AHLI]],
    [row('assist'), ['3′', ALI, 'Goal', '·', 'assist', 'Iker', '1–0']],
    [row(' for ').locator('b'), change.slice(1)],
    [
      page.locator('.rotation tr', { hasText: ALI }),
      ['9', ALI, '4:30', '1', 'stint'],
    ],
  ]) {
    expect.soft(await leftToRight(line)).toEqual(words);
  }
});

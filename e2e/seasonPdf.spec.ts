import { demoSeason } from '../dev/demo/season';
import { KICK_OFF } from '../test/builders';
import { expect, test } from './support/app';
import { showExport } from './support/printing';

test('the season’s report has Stats’ record and every result, no guest, and pages that print as numbered', async ({
  app,
  page,
}) => {
  await app.open(demoSeason({ now: KICK_OFF, finished: 40 }));
  await app.tap(app.tab('Stats'));
  await app.picker('Competition').selectOption('League');
  const goals = await app.id('record-goals').textContent();
  await showExport(app, ['Export', 'Season PDF']);

  await expect(page.locator('.record')).toContainText(goals);
  await expect(page.getByRole('listitem').getByText('League')).toHaveCount(30);
  await expect(page.locator('body')).not.toContainText('Leo');
  const pages = await page.getByText(/Page \d of \d/).count();
  const pdf = (await page.pdf({ preferCSSPageSize: true })).toString('latin1');
  expect(pages).toBeGreaterThan(1);
  expect(pdf.match(/MediaBox/g)).toHaveLength(pages);
});

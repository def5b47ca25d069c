import { buildClub } from '../test/club';
import sound from '../test/fixtures/version1/backup.json';
import { App, expect, test } from './support/app';
import { contentOf, downloadAfter, importFile } from './support/files';

test('a team exported on one device is the same on a fresh one, and a second import asks', async ({
  app,
  browser,
}) => {
  const exportFirstTeam = async device => {
    await device.tap(device.id('team-row').first());
    await expect(device.id('squad-row')).toHaveCount(12);
    return downloadAfter(device, 'Export team', 'Share file');
  };
  await app.open({ teams: buildClub().teams });
  const sent = await exportFirstTeam(app);
  expect(sent.suggestedFilename()).toBe('atletico-norte.json');

  const context = await browser.newContext();
  const other = new App(await context.newPage());
  await other.open();
  await expect(other.text('Create your first team')).toBeVisible();
  await importFile(other, await sent.path());
  expect(await contentOf(await exportFirstTeam(other))).toEqual(
    await contentOf(sent),
  );

  await other.tap(other.tab('Settings'));
  await importFile(other, await sent.path());
  await expect(other.button('Replace')).toBeVisible();
  await other.tap('Keep both');
  await expect(other.text('Atlético Norte (2) imported')).toBeVisible();
  await other.restart();
  await expect(other.id('team-row')).toHaveCount(2);
  expect(other.errors).toEqual([]);
  await context.close();
});

test('restoring a backup over a live match shows at once, and survives a restart', async ({
  app,
}) => {
  const { live } = buildClub();
  await app.open(live.data);
  await app.tap('Back', app.tab('Settings'));
  const backup = await downloadAfter(app, 'Export all data');
  await expect(app.text('Last export')).toBeVisible();
  await app.tap(app.tab('Matches'), app.id('match-row'), 'Opp. goal');
  await expect(app.id('score')).toHaveText('1 – 1');

  await app.tap('Back', app.tab('Settings'));
  await importFile(app, await backup.path());
  await app.tap('Restore');
  await expect(app.text('1 event against Unión Sur, 9 Jan 2027')).toBeVisible();
  await app.tap('Replace', app.tab('Matches'), app.id('match-row'));
  await expect(app.id('score')).toHaveText('1 – 0');
  await app.restart();
  await expect(app.id('score')).toHaveText('1 – 0');
});

test('a file that is refused says why and leaves the device empty', async ({
  app,
}) => {
  const backup = structuredClone(sound);
  backup.events.at(-1).clockMs = -1;
  await app.open();
  await importFile(app, { format: 'shopping-list' });
  await expect(app.text('This file is not a team file')).toBeVisible();
  await app.tap('OK');
  await importFile(app, backup);
  await expect(
    app.text(`Row ${backup.events.length} of events, clockMs`),
  ).toBeVisible();
  await app.restart();
  await expect(app.text('Create your first team')).toBeVisible();
});

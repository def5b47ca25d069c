import sortBy from 'lodash/sortBy';
import { liveMatch } from '../test/builders';
import { buildClub, withLaterWork } from '../test/club';
import sound from '../test/fixtures/version1/backup.json';
import { backupWith } from '../test/storeData';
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
  await expect(app.id('comparison')).toContainText('Score1–11–0');
  await app.tap('Replace', app.tab('Matches'), app.id('match-row'));
  await expect(app.id('score')).toHaveText('1 – 0');
  await app.restart();
  await expect(app.id('score')).toHaveText('1 – 0');
});

test('a file’s fault is named before anything is written', async ({ app }) => {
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
  await app.tap('Close');
  await app.restart();
  await expect(app.text('Create your first team')).toBeVisible();
});

test('Replace names all that it would undo, and each can be put back', async ({
  app,
}) => {
  const club = buildClub();
  const later = withLaterWork(club);
  await app.open(later);
  await app.tap(app.tab('Settings'));
  await importFile(app, await backupWith(club));
  const line = name => app.page.getByRole('group', { name });
  for (const change of [
    'Notes, mine: Press high from the start, file: Trains on Tuesdays',
    'Luis Peral, mine: On the staff, file: None',
    'Hugo Peña, Availability, mine: Injured, file: Available',
    /Goal, Scorer, mine: Marcos Vidal, file: Dani Castro/,
  ]) {
    await expect(line(change)).toBeVisible();
  }
  await expect(app.text('Mine is newer')).toBeVisible();
  await expect(app.id('confirm')).toHaveText('Keep mine');

  await app.tap('Replace', 'Recently deleted');
  for (const kind of ['Team ·', 'Match ·']) {
    const row = app.id('deleted-row').filter({ hasText: kind });
    await app.tap(
      row.getByRole('button', { name: 'Put back' }),
      app.id('confirm'),
    );
    await expect(app.text(`Put back: 1 ${kind.slice(0, -2)}`)).toBeVisible();
  }
  await app.tap('Empty Recently deleted', app.id('confirm'));
  await expect(app.text('Nothing here')).toBeVisible();
  const rowsOf = ({ teams, staff, players, events }) =>
    sortBy([...teams, ...staff, ...players, ...events], 'id');
  const exported = await downloadAfter(app, 'Back', 'Export all data');
  expect(rowsOf(await contentOf(exported))).toEqual(
    rowsOf(await backupWith(later)),
  );
});

test('a backup whose events are gone says what that does to the scores', async ({
  app,
}) => {
  await app.open();
  await importFile(app, { ...(await backupWith(buildClub())), events: [] });
  await expect(
    app.text('The file says 1–0, but its events give 0–0.'),
  ).toBeVisible();
});

test('after five results Matches leads to an export, and is quiet again', async ({
  app,
}) => {
  const { live, teams } = buildClub();
  const matches = [1, 2, 3, 4, 5].map(() => liveMatch(live).finish().record);
  await app.open({ teams, matches: matches.slice(1) });
  await app.tap(app.tab('Matches'));
  await expect(app.id('match-row')).toHaveCount(4);
  await expect(app.id('export-reminder')).toBeHidden();
  await app.open({ matches });
  await downloadAfter(app, app.tab('Matches'), app.id('export-reminder'));
  await expect(app.id('export-reminder')).toBeHidden();
});

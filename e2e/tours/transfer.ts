import { demoSeason } from '../../dev/demo/season';
import { SCHEMA_VERSION } from '../../src/domain/settings';
import { teamFileOf } from '../../src/engine/files/fileContents';
import { keyOf } from '../../src/storage/keys';
import { KICK_OFF } from '../../test/builders';
import { buildClub, withLaterWork } from '../../test/club';
import { backupWith, deviceWith } from '../../test/storeData';
import { expect } from '../support/app';
import { importFile } from '../support/files';

/** From now on the store's writes never finish, or fail. */
const breakWrites = (app, how) =>
  app.page.evaluate(fails => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (...entry) {
      if (fails) {
        throw new DOMException('The disk is full', 'QuotaExceededError');
      }
      const keepBusy = () => (this.count().onsuccess = keepBusy);
      keepBusy();
      return put.apply(this, entry);
    };
  }, how === 'fail');

const stopAt = (app, stop) => async (name, words) => {
  await expect(app.text(words)).toBeVisible();
  await stop(name);
};

export async function importing(app, stop) {
  const at = stopAt(app, stop);
  const club = buildClub();
  const backup = {
    ...(await backupWith(club)),
    exportedAt: '2027-01-09T19:10:00Z',
  };
  const [first, second] = backup.players;
  const teamFile = teamFileOf(club.teams[0], KICK_OFF);
  await app.open();
  await importFile(
    app,
    teamFileOf(
      { ...club.teams[0], players: [first, { ...second, number: 100 }] },
      0,
    ),
  );
  await at('import-bad-row', 'Row 2 of');
  await app.tap('OK');
  await importFile(app, {
    ...backup,
    events: backup.events.with(-1, {
      ...backup.events.at(-1),
      playerId: 'gone',
    }),
  });
  await at('import-restore', 'Will be skipped');

  const later = withLaterWork(club);
  await app.open({
    ...later,
    matches: later.matches.slice(0, 2),
    settings: {},
  });
  await app.tap(app.tab('Settings'));
  teamFile.teams[0].players = teamFile.teams[0].players.slice(1);
  await importFile(app, teamFile);
  await at('import-team', 'Already on this device');
  await app.tap('Close');
  await importFile(app, backup);
  await at('import-clash', 'Restore this backup?');
  await app.text('a second copy').scrollIntoViewIfNeeded();
  await stop('import-choices');
  await breakWrites(app, 'fail');
  await app.tap('Replace');
  await at('import-stopped', 'stopped part-way');

  await app.restart();
  await app.tap(app.tab('Settings'));
  await importFile(app, backup);
  await app.button('Replace').waitFor();
  await breakWrites(app, 'hang');
  await app.tap('Replace');
  await at('import-progress', 'Saving to this device');
}

export async function recentlyDeleted(app, stop) {
  const at = stopAt(app, stop);
  const season = demoSeason({ now: KICK_OFF, finished: 7 });
  const finished = season.matches.filter(
    ({ match }) => match.status === 'finished',
  );
  await app.open({ teams: season.teams, matches: finished });
  await app.tap(app.tab('Settings'), 'Recently deleted');
  await at('deleted-empty', 'Nothing here');

  const club = buildClub();
  const kept = (daysAgo, reason, ...records) =>
    records.map(record => [
      `deleted:${KICK_OFF - daysAgo * 86_400_000}:1:${reason}:${keyOf(record)}`,
      JSON.stringify(record),
    ]);
  await app.write([
    ...kept(0, 'replaced', finished[0]),
    ...kept(6, 'deleted', ...club.matches, club.teams[0]),
    ...kept(28, 'deleted', club.teams[1]),
  ]);
  await app.open();
  await app.tap(app.tab('Matches'));
  await at('export-reminder', 'have no backup');
  await app.tap(app.tab('Settings'));
  await expect(app.button('Recently deleted')).toContainText('3');
  await stop('deleted-in-settings');
  await app.tap('Recently deleted');
  await at('deleted', '2 days left');

  await breakWrites(app, 'fail');
  await app.tap('Back', 'Increase periods', app.tab('Teams'));
  await app.tap(app.id('team-row').first(), 'Edit team', 'Delete team');
  await at('delete-when-full', 'may be full');
}

export async function exporting(app, stop) {
  const at = stopAt(app, stop);
  const club = buildClub();
  const { values } = await deviceWith(club);
  await app.write([...values.set(`match:${club.matches[0].match.id}`, '{')]);
  await app.open();
  await app.tap(app.id('team-row'), 'Export team');
  await at('export-personal', 'birth dates and notes');
  await app.tap('Cancel', app.tab('Settings'), 'Export all data');
  await at('export-left-out', 'will not be in this backup');
}

export async function recovery(app, stop) {
  const at = stopAt(app, stop);
  await app.open({ settings: { schemaVersion: SCHEMA_VERSION + 1 } });
  await at('newer-store', 'Update Rombo');

  await app.page.addInitScript(() => {
    const { getAllKeys } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.getAllKeys = () => {
      IDBObjectStore.prototype.getAllKeys = getAllKeys;
      throw new DOMException('The store is locked');
    };
  });
  await app.open(buildClub());
  await at('stalled', 'could not be read');
  await app.tap('Try again');

  await app.id('team-match').first().waitFor();
  await app.settle();
  // Dates fail, and with them the list of matches.
  await app.page.evaluate(() =>
    Object.assign(Date.prototype, { getMonth: undefined }),
  );
  await app.tap(app.tab('Matches'));
  await at('crashed', 'Something went wrong');
  expect(app.errors.splice(0)).toEqual([expect.stringContaining('getMonth')]);
}

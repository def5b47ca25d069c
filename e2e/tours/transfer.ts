import { SCHEMA_VERSION } from '../../src/domain/settings';
import { buildClub } from '../../test/club';
import { deviceWith } from '../../test/storeData';
import { expect } from '../support/app';
import { contentOf, downloadAfter, importFile } from '../support/files';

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
  await app.open(club);
  const backup = await contentOf(
    await downloadAfter(app, app.tab('Settings'), 'Export all data'),
  );
  const [first, second, ...players] = backup.players;
  await app.open({ ...club.live.goal(20).data, settings: {} });
  await app.tap(app.tab('Settings'));
  await importFile(app, {
    ...backup,
    players: [first, { ...second, number: 100 }],
  });
  await at('import-bad-row', 'Row 2 of players');
  await app.tap('OK');
  await importFile(app, { ...backup, players });
  await at('import-restore', 'Restore this backup?');
  await app.tap('Restore');
  await at('import-clash', 'Already on this device');
  await breakWrites(app, 'fail');
  await app.tap('Replace');
  await at('import-stopped', 'stopped part-way');

  await app.restart();
  await app.tap(app.tab('Settings'));
  await breakWrites(app, 'hang');
  await importFile(app, backup);
  await app.tap('Restore', 'Replace');
  await at('import-progress', 'Saving to this device');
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
  await at('export-left-out', '1 match could not be read');
}

export async function recovery(app, stop) {
  const at = stopAt(app, stop);
  await app.open({ settings: { schemaVersion: SCHEMA_VERSION + 1 } });
  await at('newer-store', 'Update Rombo');

  await app.open(buildClub());
  await app.id('team-row').waitFor();
  // Dates fail, and with them the list of matches.
  await app.page.evaluate(() =>
    Object.assign(Date.prototype, { getMonth: undefined }),
  );
  await app.tap(app.tab('Matches'));
  await at('crashed', 'Something went wrong');
  expect(app.errors.splice(0)).toEqual([expect.stringContaining('getMonth')]);
}

import { answering, saying } from '../../../../test/conversation';
import { memoryRepository } from '../../../../test/memoryRepository';
import { phone } from '../../../../test/phone';
import { enteredResult } from '../../../../test/results';
import { backupWith, dataOn, deviceWith } from '../../../../test/storeData';
import { workbook } from '../../../../test/workbook';
import { loadStores } from '../../../store/startup';
import { importFile } from '../importFile';

async function importOnNewDevice(name, text, ...pressed) {
  const device = await deviceWith();
  await loadStores(memoryRepository(device));
  phone.picked = { name, text };
  const said = await answering(importFile, ...pressed);
  return { said, ...(await dataOn(device)) };
}

const result = enteredResult();

async function restore(change = () => {}) {
  const backup = await backupWith(result.data);
  change(backup);
  return importOnNewDevice('backup.json', JSON.stringify(backup), 'Restore');
}

test('a result from memory comes back from a backup as it was', async () => {
  expect((await restore()).matches).toEqual([result.record]);
});

test.each([
  ['matches', { status: 'live' }],
  ['matches', { clockMs: 60_000 }],
  ['matchPlayers', { role: 'starter' }],
  ['events', { type: 'foul' }],
])('an untimed match whose %s have %j is left out', async (list, fields) => {
  const { teams, matches } = await restore(file =>
    Object.assign(file[list][0], fields),
  );
  expect(teams).toHaveLength(2);
  expect(matches).toEqual([]);
});

test.each([
  ['Squad.CSV', 'Name,Shirt\nGael,20'],
  ['squad.xlsx', workbook({ Squad: [['Gael']] })],
])('Import file points %s to Add a list', async (name, content) => {
  expect((await importOnNewDevice(name, content)).said).toEqual(
    saying('tap Add a list'),
  );
});

import backup from '../../../test/fixtures/version1/backup.json';
import store from '../../../test/fixtures/version1/store.json';
import teamFile from '../../../test/fixtures/version1/team.json';
import { MemoryDevice, memoryRepository } from '../../../test/memoryRepository';
import { dataOn } from '../../../test/storeData';
import { SCHEMA_VERSION } from '../../domain/settings';
import { replay } from '../../engine/match/replay';
import { undo } from '../../engine/match/undo';
import { teamFileOf } from '../../engine/transfer/writeFile';
import { NewerStoreError } from '../errors';
import { migrate } from '../migrations';

// The fixtures are what version 1 wrote. If they stop reading, add a migration: do not edit them.

function version1Device(changes = {}) {
  const device = new MemoryDevice();
  for (const [key, rows] of Object.entries({ ...store, ...changes })) {
    device.values.set(key, JSON.stringify(rows));
  }
  return device;
}

const exportedAt = Date.parse(backup.exportedAt);
afterEach(() => jest.restoreAllMocks());

describe('version 1', () => {
  test('its store opens with every field, and its journal still undoes', async () => {
    const repository = memoryRepository(version1Device());
    expect(await repository.open()).toEqual({
      ...store.settings,
      schemaVersion: SCHEMA_VERSION,
    });
    for (const key of Object.keys(store)) {
      expect(await repository.load(key)).toEqual(store[key]);
    }
    const live = await repository.load('match:cup');
    expect(replay(live).score).toEqual({ for: 1, against: 0 });
    const undone = undo(live, { now: exportedAt }).value;
    expect(replay(undone).score).toEqual({ for: 0, against: 0 });
  });

  test('its store exports as its backup and its team file', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(exportedAt);
    const repository = memoryRepository(version1Device());
    expect((await repository.exportAll()).file).toEqual(backup);
    const team = await repository.load('team:norte');
    expect(teamFileOf(team, exportedAt)).toEqual(teamFile);
  });

  test('its team file imports', async () => {
    const device = new MemoryDevice();
    await memoryRepository(device).importAll(teamFile);
    expect((await dataOn(device)).teams).toEqual([store['team:norte']]);
  });

  test('its backup restores', async () => {
    const device = new MemoryDevice();
    await memoryRepository(device).importAll(backup);
    const { teams, matches } = await dataOn(device);
    expect(teams).toEqual([store['team:norte'], store['team:sur']]);
    expect(matches[0]).toEqual(store['match:league']);
    expect(matches[1].events).toEqual(store['match:cup'].events);
    expect(matches[1].match).toMatchObject({
      clockMs: 150_000,
      clockRunning: false,
    });
  });
});

test('a store from a newer version is refused, and no later call changes it', async () => {
  const device = version1Device({
    settings: { schemaVersion: SCHEMA_VERSION + 1, periodSeconds: 1200 },
    'match:cup': { shape: 'unknown' },
  });
  const before = new Map(device.values);
  const repository = memoryRepository(device);
  await expect(repository.open()).rejects.toThrow(NewerStoreError);
  await expect(repository.load('match:cup')).rejects.toThrow();
  await expect(repository.remove('team:sur')).rejects.toThrow(NewerStoreError);
  expect(device.values).toEqual(before);
});

test('migrations run in order, and start again wherever they are cut off', async () => {
  const steps = [
    (_collection, rows) => ({ second: true, ...rows }),
    (collection, rows) => ({ third: rows.second && collection, ...rows }),
  ];
  const run = device => migrate(device, device.values.get('settings'), steps);
  const whole = version1Device();
  whole.beforeWrite = jest.fn();
  await run(whole);
  for (const [key, text] of whole.values) {
    expect(JSON.parse(text).third).toBe(key);
  }
  expect(JSON.parse(whole.values.get('settings')).schemaVersion).toBe(3);

  for (const cut of whole.beforeWrite.mock.calls.keys()) {
    const device = version1Device();
    let writes = 0;
    device.beforeWrite = () => writes++ === cut && Promise.reject(new Error());
    await expect(run(device)).rejects.toThrow();
    await run(device);
    expect(device.values).toEqual(whole.values);
  }
});

import omit from 'lodash/omit';
import backup from '../../../test/fixtures/version1/backup.json';
import journalled from '../../../test/fixtures/version1/journal.json';
import store from '../../../test/fixtures/version1/store.json';
import teamFile from '../../../test/fixtures/version1/team.json';
import { MemoryDevice, memoryRepository } from '../../../test/memoryRepository';
import { dataOn } from '../../../test/storeData';
import { SCHEMA_VERSION } from '../../domain/settings';
import { teamFileOf } from '../../engine/files/fileContents';
import { undo } from '../../engine/match/commands/undo';
import { replay } from '../../engine/match/replay';
import { actionNoun } from '../../presenters/events';
import { formatScore } from '../../presenters/figures';
import { NewerStoreError } from '../errors';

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
    for (const [key, rows] of Object.entries(omit(store, 'settings'))) {
      const { journal, ...loaded } = await repository.load(key);
      const labelled = journal?.map(({ action, ...entry }) => ({
        ...entry,
        label: actionNoun(action),
      }));
      expect({ ...loaded, journal: labelled }).toEqual(rows);
    }
    const live = await repository.load('match:cup');
    expect(replay(live).score).toEqual({ for: 1, against: 0 });
    const undone = undo(live, { now: exportedAt }).value;
    expect(replay(undone).score).toEqual({ for: 0, against: 0 });
  });

  test('its store exports as its backup and its team file', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(exportedAt);
    const repository = memoryRepository(version1Device());
    expect((await repository.exportAll()).files[0]).toEqual({
      ...backup,
      version: 2,
      settings: { ...backup.settings, schemaVersion: SCHEMA_VERSION },
    });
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

describe('a live match that version 1 left with a journal of every kind of action', () => {
  const { stored, states } = journalled;
  const key = Object.keys(stored).find(each => each.startsWith('match:'));
  const opened = async () => {
    const device = new MemoryDevice();
    device.values = new Map(Object.entries(stored));
    const repository = memoryRepository(device);
    await repository.open();
    return { device, repository, record: await repository.load(key) };
  };

  test('is undone step by step as version 1 undid it, across restarts', async () => {
    let { device, repository, record } = await opened();
    expect(record.journal).toHaveLength(states.length);
    for (const { label, ...state } of states) {
      expect(actionNoun(record.journal.at(-1).action)).toBe(label);
      record = undo(record, { now: journalled.now }).value;
      expect({
        events: record.events.length,
        players: record.players.length,
        score: formatScore(replay(record).score),
        period: record.match.currentPeriod,
        clockMs: record.match.clockMs,
      }).toEqual(state);
      if (record.match.status === 'live') {
        await repository.save(key, record);
        record = await memoryRepository(device).load(key);
      }
    }
  });

  test('opens without a write, and its first change takes the new version along', async () => {
    const { device, repository, record } = await opened();
    expect(Object.fromEntries(device.values)).toEqual(stored);
    device.beforeWrite = jest.fn();
    await repository.save(key, record);
    expect(device.beforeWrite.mock.calls).toEqual([
      [expect.arrayContaining(['settings', key])],
    ]);
    expect(JSON.parse(device.values.get('settings')).schemaVersion).toBe(
      SCHEMA_VERSION,
    );
  });
});

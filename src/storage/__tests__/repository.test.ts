import range from 'lodash/range';
import { buildTeam, liveMatch } from '../../../test/builders';
import { MemoryDevice, memoryRepository } from '../../../test/memoryRepository';
import { dataOn, deviceWith } from '../../../test/storeData';
import { SCHEMA_VERSION } from '../../domain/settings';
import { DamagedError } from '../errors';

const team = buildTeam();
const TEAM = `team:${team.team.id}`;
const renamed = name => ({ ...team, team: { ...team.team, name } });
const { record } = liveMatch({ team }).goal(9).finish();
const MATCH = `match:${record.match.id}`;

const fail = () => Promise.reject(new Error('disk I/O error'));
const copiesAside = device =>
  [...device.values].flatMap(([key, text]) =>
    key.startsWith('unreadable:') ? text : [],
  );

describe('writing', () => {
  test('one write is in flight, and the last change wins', async () => {
    const device = new MemoryDevice();
    const repository = memoryRepository(device);
    const waiting = [];
    device.beforeWrite = () => new Promise(resume => waiting.push(resume));
    const writes = [];
    for (const name of ['First', 'Second', 'Third']) {
      writes.push(repository.save(TEAM, renamed(name)));
      await new Promise(setImmediate);
    }
    expect(waiting).toHaveLength(1);

    device.beforeWrite = () => {};
    waiting[0]();
    await Promise.all(writes);
    expect((await dataOn(device)).teams).toEqual([renamed('Third')]);
  });

  test('failed changes are read back, and go out with the next one', async () => {
    const device = await deviceWith({ matches: [record] });
    const repository = memoryRepository(device);
    device.beforeWrite = fail;
    await expect(repository.save(TEAM, team)).rejects.toThrow('disk');
    await expect(repository.remove(MATCH)).rejects.toThrow('disk');
    expect(await repository.load(TEAM)).toEqual(team);
    expect(await repository.list('team')).toEqual([team.team.id]);
    expect(await repository.list('match')).toEqual([]);
    expect(await repository.loadDigests([record.match.id])).toEqual([
      undefined,
    ]);

    device.beforeWrite = () => {};
    const other = buildTeam();
    await repository.save(`team:${other.team.id}`, other);
    expect(await dataOn(device)).toEqual({ teams: [team, other], matches: [] });
  });

  test('a long queue never parts a match from its digest', async () => {
    const device = new MemoryDevice();
    const repository = memoryRepository(device);
    const calls = [];
    device.beforeWrite = keys => calls.push(keys);
    await Promise.all([
      repository.save(TEAM, team),
      ...range(300).map(id => repository.save(`match:${id}`, record)),
    ]);
    expect(device.values.size).toBe(601);
    for (const keys of calls) {
      const matches = keys.filter(key => key.startsWith('match:'));
      expect(keys).toEqual(
        expect.arrayContaining(matches.map(key => `digest:${key}`)),
      );
    }
  });

  test('the first change takes the store’s version with it', async () => {
    const device = new MemoryDevice();
    const repository = memoryRepository(device);
    device.beforeWrite = jest.fn();
    await repository.open();
    await repository.save(TEAM, team);
    expect(device.beforeWrite.mock.calls).toEqual([[['settings', TEAM]]]);
    expect(JSON.parse(device.values.get('settings')).schemaVersion).toBe(
      SCHEMA_VERSION,
    );
  });
});

describe('a collection that cannot be read', () => {
  test.each(['{"team":{"id"', '', 'null', '{"team":{},"players":7}'])(
    'the text %j is copied aside once, however often it is found',
    async text => {
      const device = new MemoryDevice();
      device.values.set(TEAM, text);
      for (const repository of range(2).map(() => memoryRepository(device))) {
        await expect(repository.load(TEAM)).rejects.toThrow(DamagedError);
        await repository.retry();
      }
      expect(device.values.get(TEAM)).toBe(text);
      expect(copiesAside(device)).toEqual([text]);
    },
  );

  test('it is not replaced until the copy has been made', async () => {
    const device = new MemoryDevice();
    device.values.set(TEAM, '{').set(`unreadable:1:${TEAM}`, 'older damage');
    const repository = memoryRepository(device);
    device.beforeWrite = ([key]) => key.startsWith('unreadable:') && fail();
    await expect(repository.load(TEAM)).rejects.toThrow(DamagedError);
    await expect(repository.save(TEAM, team)).rejects.toThrow('disk');
    expect(device.values.get(TEAM)).toBe('{');

    device.beforeWrite = () => {};
    await repository.retry();
    expect(copiesAside(device)).toEqual(['older damage', '{']);
    expect((await dataOn(device)).teams).toEqual([team]);
  });

  test('a key whose read threw is not written until a read succeeds, while others are', async () => {
    const device = await deviceWith({ teams: [team] });
    const original = device.values.get(TEAM);
    const repository = memoryRepository(device);
    device.beforeRead = keys => keys.includes(TEAM) && fail();
    await expect(repository.load(TEAM)).rejects.toThrow('disk');
    await expect(repository.save(TEAM, renamed('New'))).rejects.toThrow('disk');
    await expect(repository.save(MATCH, record)).rejects.toThrow('disk');
    expect(device.values.get(TEAM)).toBe(original);
    expect(device.values.has(MATCH)).toBe(true);

    device.beforeRead = () => {};
    await repository.retry();
    expect(copiesAside(device)).toEqual([original]);
    expect((await dataOn(device)).teams).toEqual([renamed('New')]);
  });

  test('a match’s digest goes with it', async () => {
    const device = await deviceWith({ matches: [record] });
    device.values.set(MATCH, '{');
    const repository = memoryRepository(device);
    await expect(repository.load(MATCH)).rejects.toThrow(DamagedError);
    await repository.retry();
    expect(await repository.loadDigests([record.match.id])).toEqual([
      undefined,
    ]);
  });

  test('a damaged journal costs Undo, not the match', async () => {
    const device = new MemoryDevice();
    device.values.set(MATCH, JSON.stringify({ ...record, journal: [7] }));
    expect((await dataOn(device)).matches).toEqual([
      { ...record, journal: [] },
    ]);
  });
});

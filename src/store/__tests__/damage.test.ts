import fc from 'fast-check';
import { buildClub } from '../../../test/club';
import { MemoryDevice, memoryRepository } from '../../../test/memoryRepository';
import { copyOf, dataOn, deviceWith } from '../../../test/storeData';
import { isSame } from '../../engine/files/onDevice';
import { digestOf } from '../../engine/history/digest';
import { keyOf } from '../../storage/keys';
import { keepCopies } from '../../storage/recentlyDeleted';
import { loadHistory } from '../history';
import { loadMatch } from '../matches';
import { areChangesSaved, repository } from '../persistence';
import { loadStores } from '../startup';
import { useTeams } from '../teams';

const club = buildClub();
const [result, live] = club.matches;
const RESULT = keyOf(result);

let original;
beforeAll(async () => {
  const settings = { ...club.settings, openMatchId: live.match.id };
  original = await deviceWith({ ...club, settings });
  await keepCopies(memoryRepository(original), 'replaced', [
    result,
    club.teams[0],
  ]).written;
});

function damaged(key, change) {
  const device = copyOf(original);
  device.values.set(key, change(device.values.get(key)));
  expect(device.values.get(key) === original.values.get(key)).toBe(false);
  return device;
}

const flipping = (place, bit) => text => {
  const bytes = Buffer.from(text);
  // eslint-disable-next-line no-bitwise
  bytes[place % bytes.length] ^= 1 << bit;
  return bytes.toString();
};

/** The keys of the wanted records that are not among those found, whole. */
const lacking = (wanted, found) =>
  wanted.filter(record => !found.some(each => isSame(each, record))).map(keyOf);

test.each(['settings', 'team:', 'match:', 'digest:', 'deleted:'])(
  'after each of 1,000 one-bit changes to %s the app opens, and all that is untouched is whole and restores',
  async kind => {
    const keys = [...original.values.keys()].filter(key =>
      key.startsWith(kind),
    );
    const flips = fc.tuple(
      fc.constantFrom(...keys),
      fc.nat(999_983),
      fc.nat(7),
    );
    const property = fc.asyncProperty(
      fc.noBias(flips),
      async ([key, place, bit]) => {
        const device = damaged(key, flipping(place, bit));
        const untouched = records =>
          records.filter(record => keyOf(record) !== key);
        const [teams, matches] = [
          untouched(club.teams),
          untouched(club.matches),
        ];

        const stage = await loadStores(memoryRepository(device));
        const isRaised = /"schemaVersion":[3-9]/.test(
          device.values.get('settings'),
        );
        expect(stage).toBe(isRaised ? 'newerStore' : 'ready');
        if (!isRaised) {
          expect(
            lacking(teams, [...useTeams.getState().teams.values()]),
          ).toEqual([]);
          expect(lacking(matches.map(digestOf), await loadHistory())).toEqual(
            [],
          );
        }

        const { files } = await repository().exportAll();
        const choose = jest.fn(async () => 'replace');
        const restored = await memoryRepository().importAll(
          JSON.parse(JSON.stringify(files[0])),
          { choose },
        );
        expect(choose.mock.lastCall[0].contents.skipped).toEqual([]);
        expect(lacking(teams, restored.teams)).toEqual([]);
        expect(
          lacking(
            matches.map(each => ({ ...each, journal: [] })),
            restored.matches,
          ),
        ).toEqual([]);
      },
    );
    await fc.assert(property, { seed: 12, numRuns: 1000, endOnFailure: true });
  },
);

test('a digest with one digit changed is noticed and rebuilt', async () => {
  const key = `digest:${RESULT}`;
  const device = damaged(key, text =>
    text.replace(/"scoreAgainst":\d/, '"scoreAgainst":9'),
  );
  await loadStores(memoryRepository(device));
  expect(await loadHistory()).toContainEqual(digestOf(result));
  await areChangesSaved();
  expect(JSON.parse(device.values.get(key))).toMatchObject(
    JSON.parse(JSON.stringify(digestOf(result))),
  );
});

test('a digest follows its match once that is opened', async () => {
  const device = damaged(RESULT, text =>
    text.replace('"oppGoal"', '"oppFoul"'),
  );
  await loadStores(memoryRepository(device));
  await loadHistory();
  const opened = await loadMatch(result.match.id);
  expect(digestOf(opened).match.scoreAgainst).toBe(
    result.match.scoreAgainst - 1,
  );
  expect(await loadHistory()).toContainEqual(digestOf(opened));
});

test('a match with a bad digit in an event’s createdAt is mended, and is in the backup', async () => {
  const device = damaged(RESULT, text =>
    text.replace('"createdAt":"2027-01', '"createdAt":"2027-21'),
  );
  const { files } = await memoryRepository(device).exportAll();
  const fresh = new MemoryDevice();
  await memoryRepository(fresh).importAll(files[0]);
  const [first, ...later] = result.events;
  expect((await dataOn(fresh)).matches[0].events).toEqual([
    { ...first, createdAt: '1970-01-01T00:00:00.000Z' },
    ...later,
  ]);
});

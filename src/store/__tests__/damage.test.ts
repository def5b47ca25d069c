import fc from 'fast-check';
import { buildClub } from '../../../test/club';
import { MemoryDevice, memoryRepository } from '../../../test/memoryRepository';
import {
  copyOf,
  dataOn,
  deviceWith,
  importInto,
} from '../../../test/storeData';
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

function flipped(text, place, bit) {
  const bytes = Buffer.from(text);
  // eslint-disable-next-line no-bitwise
  bytes[place % bytes.length] ^= 1 << bit;
  return bytes.toString();
}

/** The keys of the wanted records that are not among those found, whole. */
const lacking = (wanted, found) =>
  wanted.filter(record => !found.some(each => isSame(each, record))).map(keyOf);

const KINDS = ['settings', 'team:', 'match:', 'digest:', 'deleted:'];

test('with one bit changed in each kind of stored value, 1,000 times, all that is untouched is whole and restores', async () => {
  const flipIn = kind =>
    fc.tuple(
      fc.constantFrom(
        ...[...original.values.keys()].filter(key => key.startsWith(kind)),
      ),
      fc.nat(999_983),
      fc.nat(7),
    );
  const property = fc.asyncProperty(
    fc.noBias(fc.tuple(...KINDS.map(flipIn))),
    async flips => {
      const device = copyOf(original);
      const { values } = device;
      flips.forEach(([key, ...where]) =>
        values.set(key, flipped(values.get(key), ...where)),
      );
      const [teams, matches] = [club.teams, club.matches].map(records =>
        records.filter(record => flips.every(([key]) => key !== keyOf(record))),
      );

      // A version that has gone up cannot be told from a newer app's, and leaves only the export.
      const isRaised = /"schemaVersion":[3-9]/.test(values.get('settings'));
      expect(await loadStores(memoryRepository(device))).toBe(
        isRaised ? 'newerStore' : 'ready',
      );
      if (!isRaised) {
        expect(lacking(teams, [...useTeams.getState().teams.values()])).toEqual(
          [],
        );
        expect(lacking(matches.map(digestOf), await loadHistory())).toEqual([]);
      }

      const { files } = await repository().exportAll();
      const file = JSON.parse(JSON.stringify(files[0]));
      const restored = await importInto(new MemoryDevice(), file, 'replace');
      const wanted = [
        ...teams,
        ...matches.map(each => ({ ...each, journal: [] })),
      ];
      expect(restored.preview.contents.skipped).toEqual([]);
      expect(lacking(wanted, [...restored.teams, ...restored.matches])).toEqual(
        [],
      );
    },
  );
  await fc.assert(property, { seed: 12, numRuns: 1000, endOnFailure: true });
});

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

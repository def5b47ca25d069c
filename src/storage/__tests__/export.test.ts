import fc from 'fast-check';
import range from 'lodash/range';
import { LIMITS } from '../../domain/limits';
import { KICK_OFF, liveMatch, ms } from '../../../test/builders';
import { buildClub } from '../../../test/club';
import { MemoryDevice, memoryRepository } from '../../../test/memoryRepository';
import { OPPONENTS, OWN_TEAMS, randomSeason } from '../../../test/randomSeason';
import { backupWith, dataOn, deviceWith } from '../../../test/storeData';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { startClock, withClockPaused } from '../../engine/match/commands/clock';

const NOW = KICK_OFF + ms('12:00');
beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
});

const anyName = fc
  .string({ unit: 'grapheme', maxLength: 12 })
  .map(text => `N${text}`.normalize().trim());

/** The team after some seasons: renamed, perhaps archived, and with players deleted. */
const aged = ({ team, staff, players }) =>
  fc.record({
    team: fc
      .record({ name: anyName, notes: anyName, archived: fc.boolean() })
      .map(changes => ({ ...team, ...changes })),
    staff: fc.constant(staff),
    players: fc.subarray(players),
  });

const randomStore = fc.record({
  settings: fc.record({
    periodMin: fc.integer({ min: 1, max: 60 }),
    timeouts: fc.integer({ min: 0, max: 3 }),
    cardsAsFouls: fc.boolean(),
    theme: fc.constantFrom('system', 'light', 'dark'),
  }),
  teams: fc.tuple(...[...OWN_TEAMS, ...OPPONENTS].map(aged)),
  matches: randomSeason.map(plans => plans.map(({ record }) => record)),
});

test('export then import gives equal data, and importing again changes nothing', async () => {
  const roundTrip = fc.asyncProperty(randomStore, async data => {
    const file = await backupWith(data);
    const device = new MemoryDevice();
    await memoryRepository(device).importAll(file);
    expect(await dataOn(device)).toEqual({
      teams: data.teams,
      matches: data.matches.map(record => ({
        ...withClockPaused(record, NOW),
        journal: [],
      })),
    });
    expect(await memoryRepository(device).open()).toEqual({
      ...DEFAULT_SETTINGS,
      ...data.settings,
    });
    expect(await memoryRepository(device).importAll(file)).toMatchObject({
      teams: [],
      matches: [],
    });
  });
  await fc.assert(roundTrip, { seed: 5, numRuns: 20, endOnFailure: true });
});

test('a running match is exported paused and with no journal, and runs on', async () => {
  const { live } = buildClub();
  const device = await deviceWith(live.run(startClock).data);
  const {
    files: [file],
  } = await memoryRepository(device).exportAll();
  expect(file.matches).toMatchObject([
    { clockMs: ms('12:00'), clockRunning: false, clockStartedAt: undefined },
  ]);
  expect(JSON.stringify(file)).not.toMatch(/journal|openMatchId/);
  expect((await dataOn(device)).matches).toEqual([live.record]);
});

test('an export includes changes that are still unsaved', async () => {
  const { live } = buildClub();
  const device = await deviceWith(live.data);
  const repository = memoryRepository(device);
  device.beforeWrite = () => Promise.reject(new Error('disk full'));
  const { record } = live.goal(20);
  await expect(
    repository.save(`match:${record.match.id}`, record),
  ).rejects.toThrow();
  expect((await repository.exportAll()).files[0].events).toEqual(record.events);
});

describe('when some data cannot be read', () => {
  const club = buildClub();
  const teamId = club.teams[0].team.id;
  const matchId = club.matches[2].match.id;

  async function damagedExport() {
    const device = await deviceWith(club);
    device.values.set(`team:${teamId}`, '{').set('settings', '{');
    device.beforeRead = keys =>
      keys.includes(`match:${matchId}`) && Promise.reject(new Error());
    return memoryRepository(device).exportAll();
  }

  test('the export says what it left out, and the other matches restore under a placeholder', async () => {
    const {
      files: [file],
      leftOut,
    } = await damagedExport();
    expect(leftOut).toEqual({
      teams: [teamId],
      matches: [matchId],
      settings: true,
    });
    const device = new MemoryDevice();
    await memoryRepository(device).importAll(file);
    const { teams, matches } = await dataOn(device);
    expect(teams[1].team).toMatchObject({
      id: teamId,
      kind: 'own',
      name: 'Unknown team',
    });
    expect(matches).toEqual(
      club.matches.slice(0, 2).map(record => ({ ...record, journal: [] })),
    );
  });

  test('that backup never replaces the real team or the settings', async () => {
    const {
      files: [file],
    } = await damagedExport();
    const device = await deviceWith(club);
    const before = new Map(device.values);
    await memoryRepository(device).importAll(file, { choose: () => 'replace' });
    expect(device.values).toEqual(before);
  });
});

test('a history over the limit, in bytes, goes into files that each restore', async () => {
  const club = buildClub();
  const details = { venue: '界'.repeat(80) };
  const matches = range(9).map(
    () => liveMatch({ ...club.live, details }).finish().record,
  );
  const source = await deviceWith({ ...club, matches });
  const whole = JSON.stringify(await backupWith({ ...club, matches }));
  for (const limit of [whole.length, whole.length / 3]) {
    const replaced = jest.replaceProperty(LIMITS, 'fileBytes', limit);
    const { files } = await memoryRepository(source).exportAll();
    replaced.restore();
    expect(files.length).toBeGreaterThan(1);
    const together = new MemoryDevice();
    for (const file of files) {
      expect(Buffer.byteLength(JSON.stringify(file))).toBeLessThanOrEqual(
        limit,
      );
      const alone = await memoryRepository().importAll(file);
      expect(alone.matches).toHaveLength(file.matches.length);
      await memoryRepository(together).importAll(file);
    }
    expect(await dataOn(together)).toEqual(await dataOn(source));
  }
});

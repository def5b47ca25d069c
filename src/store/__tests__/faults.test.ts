import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { demoSeason } from '../../../dev/demo/season';
import { KICK_OFF, liveMatch, TIAGO } from '../../../test/builders';
import { buildClub } from '../../../test/club';
import version1 from '../../../test/fixtures/version1/store.json';
import { MemoryDevice, memoryRepository } from '../../../test/memoryRepository';
import {
  backupWith,
  copyOf,
  dataOn,
  deletedOn,
  deviceWith,
} from '../../../test/storeData';
import { addGuest } from '../../engine/guests/roster';
import { digestOf } from '../../engine/history/digest';
import { pauseClock, startClock } from '../../engine/match/commands/clock';
import {
  endMatch,
  endPeriod,
  startPeriod,
} from '../../engine/match/commands/periods';
import { recordEvent } from '../../engine/match/commands/recording';
import { movePlayer } from '../../engine/match/commands/substitutions';
import { undo } from '../../engine/match/commands/undo';
import { TIME_LIMIT_MS } from '../../storage/device';
import { keyOf } from '../../storage/keys';
import { loadHistory } from '../history';
import { showImported } from '../imported';
import { loadMatch, matchRecord, runOnMatch, saveMatch } from '../matches';
import {
  areChangesSaved,
  repository,
  retryUnsaved,
  usePersistence,
} from '../persistence';
import { deleteRecords } from '../recentlyDeleted';
import { useSettings } from '../settings';
import { loadStores } from '../startup';
import { planTeamDeletion } from '../teamDeletion';
import { useTeams } from '../teams';

beforeEach(() =>
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }),
);
afterEach(() => jest.useRealTimers());

const settle = () => new Promise(setImmediate);
const isMarked = () => usePersistence.getState().hasUnsaved;

async function pass(seconds) {
  await settle();
  for (let passed = 0; passed < seconds; passed += 1) {
    jest.advanceTimersByTime(1000);
    await settle();
  }
}

/** Time passes only while the work is held up. */
async function finishing(work) {
  let isDone = false;
  const done = work.finally(() => (isDone = true));
  for (await settle(); !isDone; await pass(1)) {}
  return done;
}

const FAULTS = {
  fails: () => Promise.reject(new Error('disk I/O error')),
  hangs: () => new Promise(() => {}),
  'answers after the time limit': () =>
    new Promise(resolve => setTimeout(resolve, TIME_LIMIT_MS + 2000)),
  'finds the store full': device => {
    device.capacity = device.used;
  },
};

/** A copy of the device that calls `onCall` before each read and write, with the call's number. */
function watched(original, onCall) {
  const device = copyOf(original);
  let calls = 0;
  device.beforeRead = device.beforeWrite = () => onCall(calls++, device);
  return device;
}

const withFault = (original, fault, at) =>
  watched(original, (call, device) => call === at && FAULTS[fault](device));

/** As a coach would: Try again, if the app says so. */
async function launch(device) {
  const store = memoryRepository(device);
  if ((await loadStores(store)) === 'stalled') {
    expect(await loadStores(store)).toBe('ready');
  }
}

/** The fault is over, and the app leaves the foreground. */
async function recover(device) {
  device.capacity = Infinity;
  device.beforeRead = device.beforeWrite = () => {};
  await pass(7);
  expect(await retryUnsaved()).toBe(true);
}

/** Starts again, and checks that all is readable and that the history agrees with the matches. */
async function restart(killed) {
  const device = copyOf(killed);
  await launch(device);
  const { teams, matches } = await dataOn(device);
  const history = await loadHistory();
  expect(usePersistence.getState().problem).toBeUndefined();
  expect(sortBy(history, 'match.id')).toEqual(
    sortBy(matches, 'match.id').map(digestOf),
  );
  expect([...useTeams.getState().teams.keys()]).toEqual(
    expect.arrayContaining(
      matches.flatMap(({ match }) => [match.teamId, match.opponentId]),
    ),
  );
  return sortBy([...teams, ...matches], keyOf);
}

describe('a match', () => {
  const match = liveMatch();
  const { id } = match.record.match;
  const commands = [
    startClock,
    recordEvent({ type: 'goal', playerId: match.id(9) }),
    addGuest(TIAGO),
    movePlayer({ personId: match.id(10) }, { personId: match.id(9) }),
    recordEvent({ type: 'red', playerId: match.id(7) }),
    undo,
    pauseClock,
    endPeriod(1_200_000),
    startPeriod,
    recordEvent({ type: 'oppGoal' }),
    endMatch(1_200_000),
  ];
  const storedOn = async device => (await dataOn(copyOf(device))).matches[0];
  const asStored = record =>
    record.match.status === 'finished' ? { ...record, journal: [] } : record;

  test.each(Object.keys(FAULTS))(
    'is saved after every action or marked within 5 s, and ends whole, when each call in turn %s',
    async fault => {
      const original = await deviceWith(match.data);
      const READS_AT_LAUNCH = 5;
      let marks = 0;
      for (const at of range(READS_AT_LAUNCH + commands.length)) {
        const device = withFault(original, fault, at);
        await finishing(launch(device).then(() => loadMatch(id)));
        for (const command of commands) {
          const { value } = runOnMatch(id, command);
          await pass(5);
          marks += Number(isMarked());
          expect(isMarked() ? asStored(value) : await storedOn(device)).toEqual(
            asStored(value),
          );
        }
        const played = matchRecord(id);
        await recover(device);
        expect(await restart(device)).toContainEqual(asStored(played));
      }
      expect(marks).toBeGreaterThanOrEqual(commands.length);
    },
  );

  test('played on past a stuck write is whole with no retry, also after that write lands', async () => {
    const device = await deviceWith(match.data);
    await launch(device);
    let land;
    device.beforeWrite = jest
      .fn()
      .mockReturnValueOnce(new Promise(resolve => (land = resolve)));
    for (const command of commands) {
      runOnMatch(id, command);
      await pass(1);
    }
    expect(await storedOn(device)).toEqual(asStored(matchRecord(id)));
    land();
    await settle();
    expect(await storedOn(device)).toEqual(asStored(matchRecord(id)));
    expect(isMarked()).toBe(false);
  });

  test('on a device where every write is late loses its mark, and is not written for ever', async () => {
    const device = await deviceWith(match.data);
    await launch(device);
    device.beforeWrite = jest.fn(FAULTS['answers after the time limit']);
    runOnMatch(id, recordEvent({ type: 'oppGoal' }));
    await pass(5);
    expect(isMarked()).toBe(true);
    await pass(20);
    expect([isMarked(), device.beforeWrite.mock.calls.length]).toEqual([
      false,
      1,
    ]);
  });
});

const restoring = choice => async () => {
  const club = buildClub();
  const more = range(21).map(() => liveMatch(club.live));
  const recordsOf = matches => matches.map(({ record }) => record);
  const file = await backupWith({ ...club, matches: recordsOf(more) });
  file.teams[0].notes = 'As it was';
  const changed = more.slice(0, 2).map(match => match.finish());
  return {
    original: await deviceWith({
      settings: {},
      teams: club.teams,
      matches: recordsOf([...changed, liveMatch(club.live)]),
    }),
    async job() {
      await loadHistory();
      await repository()
        .importAll(file, { choose: async () => choice })
        .then(showImported, () => {});
    },
  };
};

const JOBS = {
  'a restore with Keep mine': restoring('keepMine'),
  'a restore with Replace': restoring('replace'),
  'a restore with Keep both': restoring('keepBoth'),
  async 'a deletion'() {
    const club = buildClub();
    return {
      original: await deviceWith(club),
      async job() {
        const plan = await planTeamDeletion(club.teams[0].team);
        deleteRecords(plan.value?.records ?? [], 'recoverably');
      },
    };
  },
  async 'the migration'() {
    const texts = Object.entries(version1).map(([key, rows]) => [
      key,
      JSON.stringify(rows),
    ]);
    return {
      original: Object.assign(new MemoryDevice(), { values: new Map(texts) }),
      async job() {
        await loadHistory();
        saveMatch((await loadMatch('cup')) ?? (await loadMatch('cup')));
      },
    };
  },
};

describe.each(Object.keys(JOBS))('%s', name => {
  let original, job, before, whole, settings;
  /** The device as it was at each call of a run with no fault. */
  let moments;

  const runOn = device =>
    finishing(launch(device).then(job).then(areChangesSaved));

  /** Nothing that was there is lost or half done, and doing the job again completes it. */
  async function expectNoHarm(device) {
    const found = await restart(device);
    const texts = records => records.map(record => JSON.stringify(record));
    const kept = texts([...found, ...(await deletedOn(copyOf(device)))]);
    expect(kept).toEqual(expect.arrayContaining(texts(before)));
    expect(texts([...before, ...whole])).toEqual(
      expect.arrayContaining(texts(found)),
    );
    const again = copyOf(device);
    await runOn(again);
    const { teams, matches } = await dataOn(again);
    expect(texts(sortBy([...teams, ...matches], keyOf))).toEqual(texts(whole));
    expect(await memoryRepository(again).open()).toEqual(settings);
  }

  beforeAll(async () => {
    ({ original, job } = await JOBS[name]());
    before = await restart(original);
    moments = [];
    const faultless = watched(original, (_call, device) =>
      moments.push(copyOf(device)),
    );
    await runOn(faultless);
    whole = await restart(faultless);
    settings = useSettings.getState();
  });

  test('does no harm when the app is killed at each call in turn', async () => {
    expect(moments.length).toBeGreaterThan(8);
    for (const device of moments) {
      await expectNoHarm(device);
    }
  });

  test.each(Object.keys(FAULTS))(
    'does no harm when each call in turn %s',
    async fault => {
      for (const at of moments.keys()) {
        const device = withFault(original, fault, at);
        await runOn(device);
        await recover(device);
        await expectNoHarm(device);
      }
    },
  );
});

test('60 matches of 150 events stay whole on a store that cannot read values over 2 MB', async () => {
  const data = demoSeason({ now: KICK_OFF, finished: 60, liveEvents: 150 });
  expect(JSON.stringify(data).length).toBeGreaterThan(2 * 1024 * 1024);
  const device = await deviceWith(data);
  await launch(device);
  const scored = runOnMatch(
    data.settings.openMatchId,
    recordEvent({ type: 'goal' }),
  );
  await settle();
  await restart(device);
  const { matches } = await dataOn(device);
  expect(matches).toEqual([scored.value, ...data.matches.slice(1)]);
  expect(matches[0].match.scoreFor).toBe(data.matches[0].match.scoreFor + 1);
});

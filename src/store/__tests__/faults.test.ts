import range from 'lodash/range';
import { demoSeason } from '../../../dev/demo/season';
import { KICK_OFF, liveMatch, TIAGO } from '../../../test/builders';
import { buildClub } from '../../../test/club';
import { MemoryDevice, memoryRepository } from '../../../test/memoryRepository';
import { backupWith, dataOn, deviceWith } from '../../../test/storeData';
import { useToast } from '../../design-system/overlays/toast';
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
import { loadHistory } from '../history';
import { showImported } from '../imported';
import { matchRecord, runOnMatch } from '../matches';
import { repository, retryUnsaved, usePersistence } from '../persistence';
import { useSettings } from '../settings';
import { loadStores } from '../startup';
import { useTeams } from '../teams';

const settle = () => new Promise(setImmediate);

const FAULTS = {
  fails: () => Promise.reject(new Error('disk I/O error')),
  'is delayed': () => settle().then(settle).then(settle),
  // The app is killed while it waits.
  'is cut off': () => new Promise(() => {}),
};

const copyOf = ({ values }) =>
  Object.assign(new MemoryDevice(), { values: new Map(values) });

/** Starts the app on a copy of the device, whose write number `at` meets the fault. */
async function startWith(original, fault, at) {
  const device = copyOf(original);
  await loadStores(memoryRepository(device));
  let writes = 0;
  const met = new Promise(resolve => {
    device.beforeWrite = () => writes++ === at && (resolve(), FAULTS[fault]());
  });
  return { device, met };
}

/** Starts again, and checks that all is readable and that the history agrees with the matches. */
async function restart(device) {
  device.beforeWrite = () => {};
  useToast.setState({ toast: undefined });
  await loadStores(memoryRepository(device));
  const data = await dataOn(device);
  const history = await loadHistory();
  expect(useToast.getState().toast).toBeUndefined();
  expect(history).toHaveLength(data.matches.length);
  for (const record of data.matches) {
    const { id, teamId, opponentId } = record.match;
    expect(history.find(({ match }) => match.id === id)).toEqual(
      digestOf(record),
    );
    expect([...useTeams.getState().teams.keys()]).toEqual(
      expect.arrayContaining([teamId, opponentId]),
    );
  }
  return data;
}

describe.each(Object.keys(FAULTS))('when each write in turn %s', fault => {
  test('a match reopens with every action that was saved', async () => {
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
    const original = await deviceWith(match.data);
    for (const at of commands.keys()) {
      const { device, met } = await startWith(original, fault, at);
      const states = [matchRecord(id)];
      for (const [index, command] of commands.entries()) {
        states.push(runOnMatch(id, command).value);
        await settle();
        expect(usePersistence.getState().hasUnsaved).toBe(
          fault === 'fails' && index === at,
        );
      }
      await (fault === 'is cut off' ? met : retryUnsaved());
      await restart(device);
      expect(matchRecord(id)).toEqual(
        fault === 'is cut off' ? states[at] : { ...states.at(-1), journal: [] },
      );
    }
  });

  test.each(['replace', 'keepBoth'])(
    'a restore with %s loses nothing, leaves nothing half done, and can be run again',
    async choice => {
      const club = buildClub();
      const more = range(22).map(() => liveMatch(club.live).goal(9));
      const recordsOf = matches => matches.map(({ record }) => record);
      const file = await backupWith({
        ...club,
        matches: [...club.matches, ...recordsOf(more)],
      });
      file.teams[0].notes = 'As it was';
      const changed = more.slice(0, 6).map(match => match.finish());
      const original = await deviceWith({
        settings: {},
        teams: club.teams,
        matches: recordsOf([...changed, liveMatch(club.live)]),
      });
      const before = await dataOn(original);
      const restore = async () => {
        await loadHistory();
        const imported = await repository().importAll(file, {
          choose: async () => choice,
        });
        await showImported(imported);
        return imported;
      };

      const { device: faultless } = await startWith(original);
      const writes = (faultless.beforeWrite = jest.fn());
      await memoryRepository(faultless).importAll(file, {
        choose: () => choice,
      });
      const whole = await dataOn(faultless);
      expect(writes.mock.calls.length).toBeGreaterThan(3);

      for (const at of writes.mock.calls.keys()) {
        const { device, met } = await startWith(original, fault, at);
        const restoring = restore();
        const { outcome } =
          (await (fault === 'is cut off' ? met : restoring)) ?? {};
        expect(outcome).toBe(
          { fails: 'writeFailed', 'is delayed': 'done' }[fault],
        );

        const found = await restart(device);
        for (const kind of ['teams', 'matches']) {
          expect(found[kind].length).toBeGreaterThanOrEqual(
            before[kind].length,
          );
          found[kind].forEach((record, index) =>
            expect([before[kind][index], whole[kind][index]]).toContainEqual(
              record,
            ),
          );
        }
        await restore();
        expect(await restart(device)).toEqual(whole);
        expect(useSettings.getState()).toMatchObject(club.settings);
      }
    },
  );
});

test('60 matches of 150 events stay whole on a store that cannot read values over 2 MB', async () => {
  const data = demoSeason({ now: KICK_OFF, finished: 60, liveEvents: 150 });
  expect(JSON.stringify(data).length).toBeGreaterThan(2 * 1024 * 1024);
  const device = await deviceWith(data);
  await restart(device);
  const scored = runOnMatch(
    data.settings.openMatchId,
    recordEvent({ type: 'goal' }),
  );
  await settle();
  const { matches } = await restart(device);
  expect(matches).toEqual([scored.value, ...data.matches.slice(1)]);
  expect(matches[0].match.scoreFor).toBe(data.matches[0].match.scoreFor + 1);
});

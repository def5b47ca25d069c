import { renderHook, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildClub } from '../../../test/club';
import { memoryRepository } from '../../../test/memoryRepository';
import { backupWith, dataOn, deviceWith } from '../../../test/storeData';
import { useToast } from '../../design-system/overlays/toast';
import { recordEvent } from '../../engine/match/commands/recording';
import { warnOfStorageProblems } from '../../flows/storageWarnings';
import { loadHistory } from '../history';
import { showImported } from '../imported';
import { deleteMatch, loadMatch, matchRecord, runOnMatch } from '../matches';
import { usePersistence } from '../persistence';
import { updateSettings, useSettings } from '../settings';
import { loadStores, useStartup } from '../startup';
import { removeTeam, useTeams } from '../teams';

const club = buildClub();
const [resultId, liveId] = club.matches.map(({ match }) => match.id);

const fail = () => Promise.reject(new Error('disk I/O error'));
const settle = () => new Promise(setImmediate);
const isMarked = () => usePersistence.getState().hasUnsaved;
const storedSettings = () => JSON.parse(device.values.get('settings'));
const start = () => loadStores(memoryRepository(device));

async function concede() {
  await loadMatch(liveId);
  runOnMatch(liveId, recordEvent({ type: 'oppGoal' }));
  await settle();
}

let device, toasts;
warnOfStorageProblems();
useToast.subscribe(({ toast }) => toast && toasts.push(toast.message));
beforeEach(async () => {
  device = await deviceWith(club);
  toasts = [];
});

describe('after a failed write', () => {
  test('the state is kept, with one toast and a mark, until the next change saves it all', async () => {
    await start();
    device.beforeWrite = fail;
    await concede();
    await concede();
    expect(matchRecord(liveId).match.scoreAgainst).toBe(2);
    expect(toasts).toEqual([expect.stringContaining('Could not save')]);
    expect(isMarked()).toBe(true);

    device.beforeWrite = () => {};
    updateSettings({ timeouts: 2 });
    await settle();
    expect(isMarked()).toBe(false);
    expect((await dataOn(device)).matches[1].match.scoreAgainst).toBe(2);
  });

  test('leaving the foreground tries again', async () => {
    const repository = memoryRepository(device);
    const { result } = await renderHook(() => useStartup(repository));
    await waitFor(() => expect(result.current.stage).toBe('ready'));
    device.beforeWrite = fail;
    await concede();

    device.beforeWrite = () => {};
    AppState.addEventListener.mock.lastCall[1]('background');
    await settle();
    expect((await dataOn(device)).matches[1].match.scoreAgainst).toBe(1);
  });
});

describe('what cannot be read', () => {
  test('a team shows as missing with a toast, and everything else opens', async () => {
    device.values.set(`team:${club.teams[1].team.id}`, '{');
    await start();
    expect(toasts).toEqual([
      expect.stringContaining('A team could not be read'),
    ]);
    expect([...useTeams.getState().teams.values()]).toEqual([club.teams[0]]);
    expect(await loadHistory()).toHaveLength(3);
  });

  test('a match leaves the history once it is found out, and stays out after a restart', async () => {
    device.values.set(`match:${resultId}`, '{');
    await start();
    await loadHistory();
    expect(await loadMatch(resultId)).toBeNull();
    expect(await loadHistory()).toHaveLength(2);
    await settle();
    await start();
    expect(await loadHistory()).toHaveLength(2);
  });

  test('damaged settings are copied aside, and start afresh', async () => {
    device.values.set('settings', '{"periodMin":25');
    await start();
    updateSettings({ timeouts: 2 });
    await settle();
    expect(toasts).toEqual([expect.stringContaining('The settings could not')]);
    expect(device.values.get('unreadable:1:settings')).toBe('{"periodMin":25');
    expect(storedSettings()).toMatchObject({ periodMin: 20, timeouts: 2 });
  });

  test('settings whose read threw are not replaced by defaults', async () => {
    device.beforeRead = keys => keys.includes('settings') && fail();
    await start();
    updateSettings({ openMatchId: liveId });
    await concede();
    expect(isMarked()).toBe(false);
    updateSettings({ timeouts: 2 });
    await concede();
    expect(isMarked()).toBe(true);
    expect(storedSettings()).toMatchObject({ periodMin: 25, timeouts: 1 });

    device.beforeRead = () => {};
    await concede();
    const merged = { periodMin: 25, timeouts: 2, openMatchId: liveId };
    expect(storedSettings()).toMatchObject(merged);
    expect(useSettings.getState()).toMatchObject(merged);
    expect(isMarked()).toBe(false);
  });
});

test('a restore shows at once in the teams, the history, the settings and opened matches', async () => {
  const file = await backupWith(club);
  await start();
  const history = await loadHistory();
  await concede();
  deleteMatch(resultId);
  removeTeam(club.teams[1].team.id);
  updateSettings({ periodMin: 10 });

  await showImported(
    await usePersistence
      .getState()
      .repository.importAll(file, { choose: async () => 'replace' }),
  );
  expect([...useTeams.getState().teams.values()]).toEqual(club.teams);
  expect(new Set(await loadHistory())).toEqual(new Set(history));
  expect(useSettings.getState().periodMin).toBe(25);
  expect([resultId, liveId].map(matchRecord)).toEqual(
    club.matches.slice(0, 2).map(record => ({ ...record, journal: [] })),
  );
});

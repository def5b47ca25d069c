import { millisecondsInDay } from 'date-fns/constants';
import { buildClub } from '../../../test/club';
import { answering, saying } from '../../../test/conversation';
import { memoryRepository } from '../../../test/memoryRepository';
import { dataOn, deletedOn, deviceWith } from '../../../test/storeData';
import { recordEvent } from '../../engine/match/commands/recording';
import { loadHistory } from '../../store/history';
import { loadMatch, runOnMatch, saveMatch } from '../../store/matches';
import { areChangesSaved, repository } from '../../store/persistence';
import {
  deleteRecords,
  loadRecentlyDeleted,
} from '../../store/recentlyDeleted';
import { loadStores } from '../../store/startup';
import { askHowToDelete, deleteAndTell } from '../deleting';
import { askToPutBack } from '../recentlyDeleted';

const club = buildClub();
const [own, opponent] = club.teams;
const [result, live, draft] = club.matches;

let device, before;
const restart = () => loadStores(memoryRepository(device));
beforeEach(async () => {
  device = await deviceWith(club);
  before = await dataOn(device);
  await restart();
});
afterEach(() => jest.restoreAllMocks());

async function deleteResult() {
  const way = await askHowToDelete({ title: 'Delete?', confirm: 'Delete' });
  return way && deleteAndTell([result], way, 'Deleted');
}

async function deleted(...records) {
  deleteRecords(records, 'recoverably');
  await areChangesSaved();
}

async function expectAsBefore() {
  const { teams, matches } = await dataOn(device);
  expect(new Set([...teams, ...matches])).toEqual(
    new Set([...before.teams, ...before.matches]),
  );
  expect(await deletedOn(device)).toEqual([]);
}

test('a team and its matches are one item, in no history or export, and come back whole', async () => {
  await deleted(...club.matches, own);
  await restart();
  const { files } = await repository().exportAll();
  expect([await loadHistory(), files[0].matches, files[0].players]).toEqual([
    [],
    [],
    [],
  ]);

  const [item, ...others] = await loadRecentlyDeleted();
  expect(others).toEqual([]);
  expect(await answering(() => askToPutBack(item))).toEqual([
    'Put back: 1 team and 3 matches',
  ]);
  expect(await loadHistory()).toHaveLength(3);
  await expectAsBefore();
});

test('a deleted match that is on the device again is not put over it unasked', async () => {
  await deleted(result);
  saveMatch({ ...result, match: { ...result.match, notes: 'Since' } });
  const [item] = await loadRecentlyDeleted();
  expect(await answering(() => askToPutBack(item))).toEqual(
    saying('Put back this version'),
  );
  expect((await loadMatch(result.match.id)).match.notes).toBe('Since');
});

test('a match brings back the opponent that was deleted after it', async () => {
  await deleted(...club.matches, own);
  await deleted(opponent);
  const item = (await loadRecentlyDeleted()).find(
    ({ keys }) => keys.length > 1,
  );
  await answering(() => askToPutBack(item));
  await expectAsBefore();
});

test('an item is kept for 30 days and no longer', async () => {
  const now = jest.spyOn(Date, 'now').mockReturnValue(0);
  await deleted(result);
  now.mockReturnValue(30 * millisecondsInDay - 1);
  expect(await loadRecentlyDeleted()).toHaveLength(1);
  now.mockReturnValue(30 * millisecondsInDay);
  expect(await loadRecentlyDeleted()).toEqual([]);
  await areChangesSaved();
  expect(await deletedOn(device)).toEqual([]);
});

test('what cannot be stored again stays in Recently deleted', async () => {
  await deleted(result);
  device.capacity = device.used;
  const [item] = await loadRecentlyDeleted();
  expect(await answering(() => askToPutBack(item))).toEqual(
    saying('Could not save'),
  );
  expect(await deletedOn(device)).toEqual([before.matches[0]]);
});

describe('on a full device', () => {
  async function concedeUnsaved() {
    device.capacity = device.used;
    await loadMatch(live.match.id);
    runOnMatch(live.match.id, recordEvent({ type: 'oppGoal' }));
    expect(await areChangesSaved()).toBe(false);
  }
  const storedScores = async () =>
    (await dataOn(device)).matches.map(
      ({ match }) => `${match.status} ${match.scoreAgainst}`,
    );

  test('removing for good goes first, and makes room for the unsaved goal', async () => {
    await concedeUnsaved();
    expect(await answering(deleteResult, 'Remove for good')).toEqual(
      saying('may be full', '^Deleted$'),
    );
    expect(await storedScores()).toEqual(['live 1', 'setup 0']);
    expect(await deletedOn(device)).toEqual([]);
  });

  test('Delete offers to empty Recently deleted, which may be enough', async () => {
    await deleted(draft);
    await concedeUnsaved();
    expect(
      await answering(deleteResult, 'Empty Recently deleted', 'Cancel'),
    ).toEqual(saying('may be full', 'you can put it back'));
    expect((await storedScores()).slice(1)).toEqual(['live 1']);
    expect(await deletedOn(device)).toEqual([]);
  });

  test('a deletion with no room for its copy is not claimed, and does not hold up a goal', async () => {
    device.capacity = device.used + 1000;
    expect(await answering(deleteResult, 'Delete', 'Not now')).toEqual(
      saying('^Delete', '^Not deleted yet', '^Could not save'),
    );
    await loadMatch(live.match.id);
    runOnMatch(live.match.id, recordEvent({ type: 'oppGoal' }));
    await areChangesSaved();
    expect((await storedScores()).slice(1)).toEqual(['live 1', 'setup 0']);
  });

  test('that deletion can be made for good', async () => {
    device.capacity = device.used;
    expect(
      await answering(deleteResult, 'Delete', 'Remove for good'),
    ).toContain('Deleted');
    expect(await storedScores()).toEqual(['live 0', 'setup 0']);
  });
});

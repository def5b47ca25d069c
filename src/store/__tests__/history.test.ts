import omit from 'lodash/omit';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { liveMatch } from '../../../test/builders';
import { memoryRepository } from '../../../test/memoryRepository';
import { deviceWith } from '../../../test/storeData';
import { digestKey } from '../../storage/keys';
import { forgetHistory, loadHistory, useHistory } from '../history';
import { deleteMatch, saveMatch } from '../matches';
import { repository } from '../persistence';
import { loadStores } from '../startup';

const playedOn = (day, venue) =>
  liveMatch({
    details: { dateTime: `2027-01-${day}T19:30:00+01:00`, venue },
  }).finish().record;
const movedTo = (record, venue) => ({
  ...record,
  match: { ...record.match, venue },
});
const keyOf = ({ match }) => `match:${match.id}`;
const venues = history => history?.map(({ match }) => match.venue);

const [north, south, east] = [
  playedOn(10, 'North'),
  playedOn(11, 'South'),
  playedOn(12, 'East'),
];

let device;
beforeEach(async () => {
  device = await deviceWith({ matches: [north, south] });
  await loadStores(memoryRepository(device));
});

/** Resolves once `key` has been read, with a function that lets the answer arrive. */
function holdAnswer(key) {
  const getMany = device.getMany.bind(device);
  return new Promise(held => {
    device.getMany = async keys => {
      const answer = await getMany(keys);
      if (keys.includes(key)) {
        device.getMany = getMany;
        await new Promise(held);
      }
      return answer;
    };
  });
}

test('the history is read once, newest first, with no match’s events', async () => {
  const read = [];
  device.beforeRead = keys => read.push(...keys);
  const [first, second] = await Promise.all([loadHistory(), loadHistory()]);
  expect(venues(first)).toEqual(['South', 'North']);
  expect(second).toBe(first);
  expect(await loadHistory()).toBe(first);
  expect(read).toEqual([north, south].map(keyOf).map(digestKey));
});

test('changes made during the first read are in its result, in order', async () => {
  const held = holdAnswer(digestKey(keyOf(north)));
  const loading = loadHistory();
  const release = await held;
  saveMatch(movedTo(north, 'Annex'));
  saveMatch(movedTo(north, 'Arena'));
  deleteMatch(south.match.id);
  saveMatch(east);
  await repository().retry();
  release();
  expect(venues(await loading)).toEqual(['East', 'Arena']);
});

test('a read that an import overtakes gives way to a new one', async () => {
  const held = holdAnswer(digestKey(keyOf(north)));
  const loading = loadHistory();
  const release = await held;
  saveMatch(movedTo(north, 'Edited'));
  await repository().save(keyOf(north), movedTo(north, 'Imported'));
  await repository().save(keyOf(east), east);
  forgetHistory();
  release();
  expect(venues(await loading)).toEqual(['East', 'South', 'Imported']);
});

test('a screen that shows the history reads it again after an import', async () => {
  const { result } = await renderHook(() => useHistory());
  await waitFor(() => expect(result.current).toHaveLength(2));
  await repository().save(keyOf(east), east);
  await act(async () => forgetHistory());
  await waitFor(() =>
    expect(venues(result.current)).toEqual(['East', 'South', 'North']),
  );
});

test('a missing or damaged digest is rebuilt from its match, and stored', async () => {
  const whole = new Map(device.values);
  device.values.delete(digestKey(keyOf(north)));
  device.values.set(digestKey(keyOf(south)), '{"version":0');
  expect(venues(await loadHistory())).toEqual(['South', 'North']);
  await repository().retry();
  for (const [key, text] of whole) {
    // A checksum follows the order of the fields, which reading changes.
    expect(JSON.parse(device.values.get(key))).toMatchObject(
      omit(JSON.parse(text), 'checksum'),
    );
  }
});

test('rebuilding a digest does not bring back a match that was deleted meanwhile', async () => {
  device.values.delete(digestKey(keyOf(north)));
  const held = holdAnswer(keyOf(north));
  const loading = loadHistory();
  const release = await held;
  deleteMatch(north.match.id);
  release();
  expect(venues(await loading)).toEqual(['South']);
  expect(await repository().list('match')).toEqual([south.match.id]);
});

test('a match that cannot be read leaves the others listed, and is not overwritten', async () => {
  device.values.delete(digestKey(keyOf(north)));
  device.values.set(keyOf(north), 'damaged');
  expect(venues(await loadHistory())).toEqual(['South']);
  await repository().retry();
  expect(device.values.get(keyOf(north))).toBe('damaged');
});

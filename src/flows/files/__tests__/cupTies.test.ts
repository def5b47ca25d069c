import { answering } from '../../../../test/conversation';
import {
  intoShootout,
  kicks,
  levelTie,
  lostTie,
} from '../../../../test/cupTie';
import { memoryRepository } from '../../../../test/memoryRepository';
import { phone } from '../../../../test/phone';
import { backupWith, dataOn, deviceWith } from '../../../../test/storeData';
import { loadStores } from '../../../store/startup';
import { importFile } from '../importFile';

async function restored({ data }, { change, onto, answer = 'Restore' } = {}) {
  const backup = await backupWith(data);
  change?.(backup.matches[0]);
  const device = await deviceWith(onto);
  await loadStores(memoryRepository(device));
  phone.picked = { name: 'backup.json', text: JSON.stringify(backup) };
  await answering(importFile, answer);
  return (await dataOn(device)).matches;
}

const tie = lostTie({ details: { notes: 'They press high.' } });

test.each([
  ['finished', tie],
  ['during its kicks', kicks(intoShootout(levelTie()), '+9 -')],
])('a tie comes back from a backup as it was, %s', async (_state, match) => {
  expect(await restored(match)).toEqual([{ ...match.record, journal: [] }]);
});

test('under Keep both, each copy’s takers are its own players', async () => {
  const matches = await restored(tie, {
    change: match => (match.venue = 'Another hall'),
    onto: tie.data,
    answer: 'Keep both',
  });
  const firstTakers = matches.map(
    ({ match, players }) =>
      players.find(({ id }) => id === match.shootout.kicks[1].playerId)?.number,
  );
  expect(firstTakers).toEqual([9, 9]);
});

test.each([
  [
    'a kick after the last',
    ({ shootout }) => shootout.kicks.push({ scored: true }),
  ],
  ['nobody kicking first', ({ shootout }) => delete shootout.first],
  ['an unknown taker', ({ shootout }) => (shootout.kicks[1].playerId = 'x')],
  [
    'our player on their kick',
    ({ shootout }) => (shootout.kicks[0] = shootout.kicks[1]),
  ],
  [
    'level totals',
    match => (match.shootout = { totals: { for: 3, against: 3 } }),
  ],
  ['periods of an extra time that it lacks', match => delete match.extraTime],
])('a match with %s is left out', async (_fault, change) => {
  expect(await restored(tie, { change })).toEqual([]);
});

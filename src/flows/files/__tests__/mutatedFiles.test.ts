import { fireEvent, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep';
import sumBy from 'lodash/sumBy';
import { buildClub } from '../../../../test/club';
import {
  MemoryDevice,
  memoryRepository,
} from '../../../../test/memoryRepository';
import { phone } from '../../../../test/phone';
import { renderApp } from '../../../../test/renderApp';
import { backupWith, dataOn } from '../../../../test/storeData';
import { teamFileOf } from '../../../engine/files/fileContents';
import { FileProblem } from '../../../engine/files/problems';
import { digestOf } from '../../../engine/history/digest';
import { offeredFours } from '../../../engine/match/queries/fours';
import { peopleOf } from '../../../engine/match/queries/people';
import { replay } from '../../../engine/match/replay';
import { matchReport } from '../../../pdf/matchReport';
import { identityOf } from '../../../presenters/teamIdentity';

const ODD_VALUES = [
  ...[undefined, null, true, false, [], {}, [[]], { toString: 1 }],
  ...[0, -1, 1, 2, 3, 0.5, 100, 1e21],
  ...['', ' ', '7', '__proto__', 'constructor', '<b>', '\ud83e', 'GK', 'red'],
  ...['x'.repeat(81), '0000-01-01', '2027-02-30', '9999-12-31T23:59:59-23:59'],
];

const mutation = fc.record({
  kind: fc.constantFrom(
    'odd',
    'odd',
    'borrow',
    'borrow',
    'drop',
    'repeat',
    'move',
  ),
  odd: fc.constantFrom(...ODD_VALUES),
  picks: fc.array(fc.noBias(fc.nat(9999)), { minLength: 4, maxLength: 4 }),
});

/** Changes one field or one row, in any list of the file. */
function mutated(original, { kind, odd, picks }) {
  const file = cloneDeep(original);
  const pick = (items, turn) => items[picks[turn] % items.length];
  const lists = [file, ...file.teams].flatMap(Object.values);
  const list = pick([[file, file.settings], ...lists.filter(Array.isArray)], 0);
  const [row, other] = [pick(list, 1), pick(list, 2)];
  const field = pick(Object.keys({ ...row, ...other }), 3);
  const drop = () => list.splice(list.indexOf(row), 1);
  const changes = {
    odd: () => Reflect.set(Object(row), field, odd),
    borrow: () =>
      row !== file.settings && Reflect.set(Object(row), field, other?.[field]),
    drop,
    repeat: () => list.push({ ...row, id: `again-${picks[3]}` }),
    move: () => list.splice(list.indexOf(other), 0, ...drop()),
  };
  changes[kind]();
  return JSON.parse(JSON.stringify(file));
}

/** What a fresh device holds after the import; undefined if any of the file is refused. */
async function importFresh(file) {
  const device = new MemoryDevice();
  try {
    const { outcome } = await memoryRepository(device).importAll(file, {
      choose: ({ contents }) => contents.skipped.length === 0 && 'replace',
    });
    if (outcome === 'cancelled') {
      return undefined;
    }
  } catch (error) {
    if (error instanceof FileProblem && device.values.size === 0) {
      return undefined;
    }
    throw error;
  }
  return dataOn(device);
}

function expectSoundMatch(record, teams) {
  const [team, opponent] = [record.match.teamId, record.match.opponentId].map(
    id => teams.find(each => each.team.id === id),
  );
  const { match, squad, totals } = digestOf(record);
  const goals = record.events.filter(({ type }) => type === 'goal').length;
  expect([match.scoreFor, record.match.scoreFor]).toEqual([goals, goals]);
  expect(
    sumBy(squad, 'goals') +
      totals.guestGoals +
      totals.ownGoals +
      totals.unknownGoals,
  ).toBe(goals);
  expect(replay(record).entries.filter(entry => entry.obstacle)).toEqual([]);
  expect(offeredFours(record, record, 0)).toBeInstanceOf(Array);
  const report = matchReport(
    {
      record,
      people: peopleOf(record.players, team.players),
      team: identityOf(team.team),
      opponent: identityOf(opponent.team),
    },
    { marginPt: 0, fontUrl: () => '' },
  );
  expect(JSON.stringify(report)).not.toMatch(/NaN|Infinity|undefined/);
}

const club = buildClub();

test.each([
  ['team file', 400, async () => teamFileOf(club.teams[0], 0)],
  ['backup', 300, () => backupWith(club)],
])(
  'a mutated %s is imported whole, or its fault is named',
  async (_name, numRuns, make) => {
    const original = await make();
    let accepted = 0;
    const property = fc.asyncProperty(mutation, async change => {
      const file = mutated(original, change);
      const data = await importFresh(file);
      if (data) {
        accepted += 1;
        const again = await backupWith(data);
        const players =
          file.players ?? file.teams.flatMap(team => team.players ?? []);
        for (const list of ['teams', 'players', 'matches', 'matchPlayers']) {
          expect(again[list]).toHaveLength(
            { ...file, players }[list]?.length ?? 0,
          );
        }
        expect(again.events.length).toBeGreaterThanOrEqual(
          file.events?.length ?? 0,
        );
        data.matches.forEach(record => expectSoundMatch(record, data.teams));
        expect(await importFresh(again)).toEqual(data);
      }
    });
    await fc.assert(property, { seed: 11, numRuns, endOnFailure: true });
    expect(accepted / numRuns).toBeGreaterThan(0.2);
    expect(accepted / numRuns).toBeLessThan(0.8);
  },
);

test.each([1, 2])(
  'every screen opens on a backup with all the mutations that got through, seed %i',
  async seed => {
    let file = await backupWith(club);
    for (const change of fc.sample(mutation, { seed, numRuns: 200 })) {
      const next = mutated(file, change);
      const statuses = (await importFresh(next))?.matches.map(
        ({ match }) => match.status,
      );
      file = String(statuses) === 'finished,live,setup' ? next : file;
    }
    const press = async (name, role = 'button') =>
      fireEvent.press(await screen.findByRole(role, { name }));
    async function openMatch(index) {
      await press('Matches', 'tab');
      await fireEvent.press((await screen.findAllByTestId('match-row'))[index]);
    }

    phone.picked = { name: 'backup.json', text: JSON.stringify(file) };
    await renderApp();
    await press('Import file');
    await press('Restore');
    await screen.findByText(/Backup restored/);
    await press('Stats', 'tab');
    expect(await screen.findByTestId('record-goals')).toHaveTextContent(
      /^\d+–\d+$/,
    );
    await openMatch(0);
    expect(await screen.findByTestId('clock')).toHaveTextContent(/^\d\d:\d\d$/);
    await press('Back');
    await openMatch(1);
    await screen.findByRole('button', { name: 'Start match' });
    await press('Back');
    await openMatch(2);
    await press('Players', 'tab');
    await press('Timeline', 'tab');
    expect(screen.getByTestId('score')).toHaveTextContent(/^\d+ – \d+$/);
  },
);

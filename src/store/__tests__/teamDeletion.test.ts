import {
  buildOpponent,
  buildTeam,
  draftMatch,
  liveMatch,
} from '../../../test/builders';
import { memoryRepository } from '../../../test/memoryRepository';
import { deviceWith } from '../../../test/storeData';
import { said } from '../../../test/words';
import { peopleOf } from '../../engine/match/queries/people';
import { playerTotals } from '../../engine/stats/totals';
import { putPlayer } from '../../engine/teams/players';
import { loadHistory } from '../history';
import { loadMatch } from '../matches';
import { retryUnsaved } from '../persistence';
import {
  deleteRecords,
  loadRecentlyDeleted,
  putBackItem,
} from '../recentlyDeleted';
import { loadStores } from '../startup';
import { planPlayerDeletion, planTeamDeletion } from '../teamDeletion';
import { runOnTeam, useTeams } from '../teams';

const team = buildTeam();
const opponent = buildOpponent();
const sides = { team, opponent };
const dani = team.players.find(({ number }) => number === 9);
const squad = () => useTeams.getState().teams.get(team.team.id).players;

let device;

async function restart() {
  await retryUnsaved();
  await loadStores(memoryRepository(device));
}

async function openWith(...matches) {
  device = await deviceWith({
    teams: [team, opponent, ...matches.map(match => match.team)],
    matches: matches.map(({ record }) => record),
  });
  await restart();
}

test('a player who is renamed and then deleted stays in history under the last name', async () => {
  const match = liveMatch(sides).at('3:00').goal(9).finish();
  await openWith(match);
  const renamed = { ...dani, name: 'Daniel Castro', number: 19 };
  runOnTeam(team.team.id, putPlayer(renamed));
  (await planPlayerDeletion(renamed)).value.carryOut();
  await restart();

  expect(squad()).toHaveLength(11);
  const stored = await loadMatch(match.record.match.id);
  expect(stored.events).toEqual(match.record.events);
  expect(peopleOf(stored.players, squad()).get(match.id(9))).toMatchObject({
    name: 'Daniel Castro',
    number: 9,
  });
  expect(playerTotals(await loadHistory(), squad())).toContainEqual(
    expect.objectContaining({
      name: 'Daniel Castro',
      isFormer: true,
      goals: 1,
    }),
  );
});

test('a live match keeps even a substitute from being deleted, and a draft does not', async () => {
  const substitute = team.players.find(({ number }) => number === 13);
  await openWith(liveMatch(sides));
  expect(said(await planPlayerDeletion(substitute))).toMatch(
    'Raúl Gil is in a match that is being played',
  );
  await openWith(draftMatch(sides));
  expect((await planPlayerDeletion(substitute)).ok).toBe(true);
});

test('an own team takes its matches with it, and nothing else', async () => {
  const other = liveMatch({ team: buildTeam(), opponent }).finish();
  await openWith(liveMatch(sides).finish(), draftMatch(sides), other);
  const { value: plan } = await planTeamDeletion(team.team);
  expect(plan.matches).toHaveLength(2);
  deleteRecords(plan.records, 'recoverably');
  await restart();

  expect([...useTeams.getState().teams.keys()]).toEqual([
    opponent.team.id,
    other.team.team.id,
  ]);
  expect((await loadHistory()).map(({ match }) => match.id)).toEqual([
    other.record.match.id,
  ]);

  await putBackItem((await loadRecentlyDeleted())[0]);
  expect(await loadHistory()).toHaveLength(3);
});

test('an opponent can be deleted only while no match, even a draft, names it', async () => {
  await openWith();
  expect((await planTeamDeletion(opponent.team)).value.matches).toEqual([]);
  await openWith(draftMatch(sides));
  expect(said(await planTeamDeletion(opponent.team))).toBe(
    'Unión Sur cannot be deleted: it is the opponent in 1 match.',
  );
});

test('nothing is deleted while a match cannot be read, and it counts once it can', async () => {
  await openWith(liveMatch(sides).finish());
  device.beforeRead = () => Promise.reject(new Error('disk I/O error'));
  for (const plan of [
    await planTeamDeletion(team.team),
    await planTeamDeletion(opponent.team),
    await planPlayerDeletion(dani),
  ]) {
    expect(said(plan)).toMatch('a match could not be read');
  }

  device.beforeRead = () => {};
  expect((await planTeamDeletion(team.team)).value.matches).toHaveLength(1);
});

test('a damaged match does not block deletions for ever, and its text is kept', async () => {
  await openWith(liveMatch(sides).finish());
  for (const key of device.values.keys()) {
    if (key.includes('match:')) {
      device.values.set(key, '{"match":');
    }
  }
  const { value: plan } = await planTeamDeletion(opponent.team);
  deleteRecords(plan.records, 'forGood');
  await restart();

  expect(useTeams.getState().teams.has(opponent.team.id)).toBe(false);
  expect([...device.values.values()]).toContain('{"match":');
});

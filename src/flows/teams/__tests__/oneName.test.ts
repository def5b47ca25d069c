import {
  buildOpponent,
  buildTeam,
  liveMatch,
  SQUAD,
} from '../../../../test/builders';
import { answering, saying } from '../../../../test/conversation';
import { memoryRepository } from '../../../../test/memoryRepository';
import { phone } from '../../../../test/phone';
import { backupWith, dataOn, deviceWith } from '../../../../test/storeData';
import { teamFileOf } from '../../../engine/files/fileContents';
import { digestOf } from '../../../engine/history/digest';
import { startClock } from '../../../engine/match/commands/clock';
import { addEvent } from '../../../engine/match/commands/corrections';
import { twinsAmong } from '../../../engine/merging/twins';
import { playerTotals } from '../../../engine/stats/totals';
import { teamsOfKind } from '../../../engine/teams/listing';
import { runOnMatch } from '../../../store/matches';
import {
  deleteRecords,
  loadRecentlyDeleted,
  putBackItem,
} from '../../../store/recentlyDeleted';
import { loadStores } from '../../../store/startup';
import { useTeams } from '../../../store/teams';
import { importFile } from '../../files/importFile';
import { askToMerge } from '../mergeTeams';
import { saveUnderOneName, settleTwins } from '../sameName';

const teams = () => [...useTeams.getState().teams.values()];
const names = () =>
  teams()
    .map(({ team }) => team.name)
    .sort();

/** Starts the app on a device with these records, or on what had reached another when it was killed. */
async function start(data) {
  const device = await deviceWith(data.values ? {} : data);
  device.values = new Map(data.values ?? device.values);
  await loadStores(memoryRepository(device));
  return device;
}

function importing(file, ...pressed) {
  phone.picked = { name: 'rombo.json', text: JSON.stringify(file) };
  return answering(importFile, ...pressed);
}

/** A season in a backup, and what was retyped and played on a new phone before it was restored. */
function seasons(matchesEach = 1) {
  const season = (players, more) => {
    const sides = { team: buildTeam({ players }), opponent: buildOpponent() };
    const play = () => liveMatch(sides).at('3:00').goal(9, 7).finish().record;
    return {
      teams: Object.values(sides),
      matches: Array.from({ length: matchesEach + more }, play),
    };
  };
  const firstNames = SQUAD.map(each => ({
    ...each,
    name: each.name.split(' ')[0],
  }));
  return {
    old: season(SQUAD, 1),
    retyped: season([...firstNames, { name: 'Gael', number: 12 }], 0),
  };
}

async function scorers(device) {
  const data = await dataOn(device);
  const squads = data.teams.flatMap(({ players }) => players);
  return playerTotals(data.matches.map(digestOf), squads)
    .filter(({ goals }) => goals > 0)
    .map(({ name, goals, isFormer }) => ({ name, goals, isFormer }));
}

const SAME_TEAMS = ['Restore', 'Same team', 'Merge', 'Same team'];

test('a retyped team is merged with its backup, nobody’s figures are split, and that backup then settles', async () => {
  const { old, retyped } = seasons();
  const backup = await backupWith(old);
  const device = await start(retyped);
  await importing(backup, ...SAME_TEAMS);
  expect(names()).toEqual(['Atlético Norte', 'Unión Sur']);
  expect(teams().flatMap(({ players }) => players)).toHaveLength(13);
  expect(await scorers(device)).toEqual([
    { name: 'Dani Castro', goals: 3, isFormer: false },
  ]);

  const merged = await dataOn(device);
  const unmerged = {
    teams: [...old.teams, ...retyped.teams],
    matches: [...old.matches, ...retyped.matches],
  };
  await importing(backup, 'Keep mine');
  await importing(await backupWith(retyped), 'Keep mine');
  await importing(await backupWith(unmerged), 'Restore');
  expect(await dataOn(device)).toEqual(merged);

  // The merge goes to the next phone with its backup, and outlives Replace.
  const next = await start({});
  await importing(await backupWith(merged), 'Restore');
  await importing(backup, 'Replace');
  await importing(await backupWith(retyped), 'Keep mine');
  expect(names()).toEqual(['Atlético Norte', 'Unión Sur']);
  expect(await scorers(next)).toEqual(await scorers(device));
  await importing(backup, 'Keep both');
  expect(
    teamsOfKind(teams(), 'own').map(({ team }) => team.merges?.length),
  ).toEqual([1, undefined]);
});

test('a merge that is cut off at any write loses nothing, and can be finished', async () => {
  const { old, retyped } = seasons(21);
  const whole = await deviceWith({
    teams: [...old.teams, ...retyped.teams],
    matches: [...old.matches, ...retyped.matches],
  });
  const ownTwins = () => twinsAmong(teamsOfKind(teams(), 'own'));
  const settle = twins =>
    answering(
      () => settleTwins(twins),
      ...(twins.begun ? ['Finish merging'] : ['Same team', 'Merge']),
    );
  let finished = 0;
  for (let allowed = 0, left = -1; left < 0; allowed += 1) {
    const failing = await start(whole);
    left = allowed;
    failing.beforeWrite = () => {
      if ((left -= 1) < 0) {
        throw new Error('disk is full');
      }
    };
    const said = await settle(ownTwins()[0]);
    expect(said.includes('Merged into Atlético Norte')).toBe(left >= 0);

    const device = await start(failing);
    const backup = await backupWith(await dataOn(device));
    expect(backup.matches).toHaveLength(43);
    expect(backup.teams.filter(({ placeholder }) => placeholder)).toEqual([]);
    for (const twins of ownTwins()) {
      finished += twins.begun ? 1 : 0;
      await settle(twins);
    }
    expect(
      teamsOfKind(teams(), 'own').map(({ players }) => players.length),
    ).toEqual([13]);
    expect(await scorers(device)).toEqual([
      { name: 'Dani Castro', goals: 43, isFormer: false },
    ]);
  }
  expect(finished).toBeGreaterThanOrEqual(3);
});

test('a live match follows its team with the clock running', async () => {
  const { old } = seasons();
  const live = liveMatch().at('2:00').goal(9).run(startClock);
  const device = await start({
    teams: [...old.teams, live.team, live.opponent],
    matches: [...old.matches, live.record],
  });
  const [staying] = old.teams;
  await answering(() => askToMerge(live.team, staying), 'Merge');
  const moved = (await dataOn(device)).matches.find(
    ({ match }) => match.status === 'live',
  );
  expect(moved.match).toEqual({
    ...live.record.match,
    teamId: staying.team.id,
  });
  expect(moved.journal).toEqual(live.record.journal);
  expect(moved.players.map(each => each.playerId).sort()).toEqual(
    staying.players.map(({ id }) => id),
  );
});

describe('Recently deleted', () => {
  test('undoes a merge of two squads', async () => {
    const { old, retyped } = seasons();
    const device = await start({
      teams: [...old.teams, ...retyped.teams],
      matches: [...old.matches, ...retyped.matches],
    });
    const before = await dataOn(device);
    await answering(() => askToMerge(old.teams[0], retyped.teams[0]), 'Merge');
    for (const item of await loadRecentlyDeleted()) {
      await putBackItem(item);
    }
    const after = await dataOn(device);
    expect(after.matches).toEqual(before.matches);
    expect(after.teams).toEqual(expect.arrayContaining(before.teams));
  });

  test('keeps what was entered in a match between a merge and its undoing', async () => {
    const { old, retyped } = seasons();
    const device = await start({
      teams: [...old.teams, ...retyped.teams],
      matches: [...old.matches, ...retyped.matches],
    });
    await answering(() => askToMerge(old.teams[0], retyped.teams[0]), 'Merge');
    const [{ match, players }] = retyped.matches;
    runOnMatch(
      match.id,
      addEvent({ type: 'oppGoal' }, { period: 1, clockMs: 1000 }),
    );
    await putBackItem(
      (await loadRecentlyDeleted()).find(({ reason }) => reason === 'deleted'),
    );
    expect((await dataOn(device)).matches.at(-1)).toMatchObject({
      match: { teamId: match.teamId, scoreFor: 1, scoreAgainst: 1 },
      players: players.map(({ playerId }) => ({ playerId })),
    });
  });

  async function mergedOpponents(before) {
    const { old, retyped } = seasons();
    const device = await start({
      teams: [...old.teams, ...retyped.teams],
      matches: [...old.matches, ...retyped.matches],
    });
    before?.(retyped.matches);
    await answering(() => askToMerge(old.teams[1], retyped.teams[1]), 'Merge');
    const opponentIds = async () =>
      (await dataOn(device)).matches.map(({ match }) => match.opponentId);
    const putBackThe = async kind =>
      putBackItem(
        (await loadRecentlyDeleted()).find(({ original }) =>
          original.startsWith(kind),
        ),
      );
    return {
      opponentIds,
      putBackThe,
      ids: [old, retyped].map(each => each.teams[1].team.id),
    };
  }

  test('gives a merged team its matches back', async () => {
    const {
      opponentIds,
      putBackThe,
      ids: [staying, going],
    } = await mergedOpponents();
    expect(await opponentIds()).toEqual([staying, staying, staying]);
    await putBackThe('team');
    expect(await opponentIds()).toEqual([staying, staying, going]);
    const opponents = () => teamsOfKind(teams(), 'opponent');
    await answering(() => settleTwins(twinsAmong(opponents())[0]), 'Keep both');
    expect(twinsAmong(opponents())).toEqual([]);
  });

  test('puts a match that was deleted before a merge under the team that stayed', async () => {
    const {
      opponentIds,
      putBackThe,
      ids: [staying],
    } = await mergedOpponents(matches => deleteRecords(matches, 'recoverably'));
    await putBackThe('match');
    expect(await opponentIds()).toEqual([staying, staying, staying]);
    expect(teamsOfKind(teams(), 'opponent')).toHaveLength(1);
  });
});

describe('a name that is there', () => {
  test('a new team goes into the one that has it, which comes out of the archive', async () => {
    const known = buildOpponent();
    known.team.archived = true;
    await start({ teams: [known] });
    const typed = buildTeam({
      kind: 'opponent',
      name: 'union  SUR',
      notes: 'Press high',
      players: [],
    });
    expect(await answering(() => saveUnderOneName(typed), 'Same team')).toEqual(
      saying('among the archived'),
    );
    expect(teams()).toMatchObject([
      {
        team: {
          id: known.team.id,
          name: 'Unión Sur',
          notes: 'Press high',
          archived: false,
        },
      },
    ]);
  });

  test('an opponent may share its name with an own team', async () => {
    await start({ teams: [buildTeam()] });
    expect(
      await answering(() => saveUnderOneName(buildOpponent('Atlético Norte'))),
    ).toEqual([]);
    expect(teams()).toHaveLength(2);
  });

  test('a team file’s namesake can be kept beside it, under another name', async () => {
    await start({ teams: [buildOpponent()] });
    await importing(teamFileOf(buildOpponent(), 0), 'Keep both');
    expect(names()).toEqual(['Unión Sur', 'Unión Sur (2)']);
  });

  test('a backup’s opponents take one question between them', async () => {
    const league = () => ({
      teams: ['Ribera', 'Olivos', 'Puerto'].map(name => buildOpponent(name)),
    });
    await start(league());
    await importing(await backupWith(league()), 'Restore', 'Same teams');
    expect(names()).toEqual(['Olivos', 'Puerto', 'Ribera']);
  });
});

import fc from 'fast-check';
import keyBy from 'lodash/keyBy';
import { memoryRepository } from '../../../test/memoryRepository';
import {
  OPPONENTS,
  OWN_TEAMS,
  randomFilter,
  randomSeason,
} from '../../../test/randomSeason';
import { deviceWith } from '../../../test/storeData';
import {
  addEvent,
  deleteEvents,
} from '../../engine/match/commands/corrections';
import { timeOnCourtMs } from '../../engine/match/replay/figures';
import { endMatch, reopenMatch } from '../../engine/match/commands/periods';
import { timePlayedMs } from '../../engine/match/queries/reading';
import { replay } from '../../engine/match/replay';
import { editDetails } from '../../engine/match/commands/setup';
import { statsOverview } from '../../engine/stats/overview';
import { loadHistory } from '../history';
import { deleteMatch, loadMatch, matchRecord, runOnMatch } from '../matches';
import { repository } from '../persistence';
import { loadStores } from '../startup';
import { useTeams } from '../teams';

const COUNTS = ['goals', 'assists', 'saves', 'fouls', 'yellows', 'reds'];
const zeroes = keys => Object.fromEntries(keys.map(key => [key, 0]));

/** Decided from the plans, with no folding of text and no reading of dates. */
const passes = (plan, filter) =>
  plan.record?.match.status === 'finished' &&
  plan.team === filter.team &&
  plan.opponent === (filter.opponent ?? plan.opponent) &&
  plan.season.row === (filter.season ?? plan.season).row &&
  plan.competition.row === (filter.competition ?? plan.competition).row &&
  plan.day >= (filter.from ?? plan.day) &&
  plan.day <= (filter.to ?? plan.day);

function sumOfReplays(records) {
  const team = zeroes([
    ...['wins', 'draws', 'losses', 'goalsFor', 'goalsAgainst'],
    ...['fouls', 'yellows', 'reds', 'guestGoals', 'ownGoals', 'unknownGoals'],
  ]);
  const players = {};
  for (const record of records) {
    const { score, figures, periods, ownGoals, unknownGoals } = replay(record);
    team[
      ['losses', 'draws', 'wins'][Math.sign(score.for - score.against) + 1]
    ] += 1;
    team.goalsFor += score.for;
    team.goalsAgainst += score.against;
    team.ownGoals += ownGoals;
    team.unknownGoals += unknownGoals;
    periods.forEach(({ fouls }) => (team.fouls += fouls.for));
    for (const { id, playerId, isGuest } of record.players) {
      const own = figures.get(id);
      team.yellows += own.yellows;
      team.reds += own.reds;
      if (isGuest) {
        team.guestGoals += own.goals;
        continue;
      }
      players[playerId] ??= zeroes([...COUNTS, 'matches', 'playedMs']);
      COUNTS.forEach(key => (players[playerId][key] += own[key]));
      players[playerId].matches += Number(own.appeared);
      players[playerId].playedMs += timeOnCourtMs(own, timePlayedMs(record));
    }
  }
  return { team, players };
}

/** Returns how many matches were counted. */
async function expectSumOfReplays(season, filter) {
  const counted = season.filter(plan => passes(plan, filter));
  const { team, players } = sumOfReplays(counted.map(({ record }) => record));
  const shown = statsOverview(await loadHistory(), useTeams.getState().teams, {
    teamId: filter.team.team.id,
    opponentId: filter.opponent?.team.id,
    season: filter.season?.text,
    competition: filter.competition?.text,
    from: filter.from,
    to: filter.to,
  });
  expect(shown.record).toMatchObject(team);
  expect(shown.players).toHaveLength(Object.keys(players).length);
  expect(keyBy(shown.players, 'playerId')).toMatchObject(players);
  return counted.length;
}

async function openWith(season) {
  const device = await deviceWith({
    teams: [...OWN_TEAMS, ...OPPONENTS],
    matches: season.map(({ record }) => record),
  });
  await loadStores(memoryRepository(device));
  await loadHistory();
  return device;
}

test('Stats equal the sum of the matches’ replays under every filter', async () => {
  let counted = 0;
  const filters = fc.array(randomFilter, { minLength: 40, maxLength: 40 });
  await fc.assert(
    fc.asyncProperty(randomSeason, filters, async (season, tried) => {
      await openWith(season);
      for (const filter of tried) {
        counted += await expectSumOfReplays(season, filter);
      }
    }),
    { seed: 2027, numRuns: 25, endOnFailure: true },
  );
  expect(counted).toBeGreaterThan(1000);
});

const CHANGES = {
  delete: id => deleteMatch(id),
  reopen: id => runOnMatch(id, reopenMatch),
  end: id => runOnMatch(id, endMatch(0)),
  addGoal: id =>
    runOnMatch(id, addEvent({ type: 'oppGoal' }, { period: 1, clockMs: 0 })),
  deleteEvent: (id, { record }) =>
    runOnMatch(id, deleteEvents([record.events[1]?.id])),
  move(id, plan) {
    Object.assign(plan, { day: '2026-12-31', opponent: OPPONENTS[0] });
    const dateTime = `${plan.day}T23:59:00-03:00`;
    runOnMatch(
      id,
      editDetails({ dateTime, opponentId: plan.opponent.team.id }),
    );
  },
};

test('Stats follow at once when a match is edited, reopened or deleted, and a restart changes nothing', async () => {
  const changes = fc.array(
    fc.tuple(fc.constantFrom(...Object.keys(CHANGES)), fc.nat(), randomFilter),
    { minLength: 12, maxLength: 12 },
  );
  await fc.assert(
    fc.asyncProperty(randomSeason, changes, async (season, made) => {
      const device = await openWith(season);
      for (const [change, index, filter] of made) {
        const left = season.filter(({ record }) => record);
        const plan = left[index % left.length];
        const { id } = plan.record.match;
        await loadMatch(id);
        CHANGES[change](id, plan);
        plan.record = matchRecord(id);
        await expectSumOfReplays(season, { team: plan.team });
        await expectSumOfReplays(season, filter);
      }
      await repository().retry();
      await loadStores(memoryRepository(device));
      for (const team of OWN_TEAMS) {
        await expectSumOfReplays(season, { team });
      }
    }),
    { seed: 2027, numRuns: 15, endOnFailure: true },
  );
});

import fc from 'fast-check';
import mapValues from 'lodash/mapValues';
import sumBy from 'lodash/sumBy';
import Papa from 'papaparse';
import { seasonOf } from '../../../../test/season';
import { matchesCsv, playersCsv } from '../../../presenters/season/csv';
import { digestOf } from '../../history/digest';
import { matching } from '../../history/filter';
import { meetingsWith, recordsAgainst } from '../../history/meetings';
import { appearancesIn, careerOf } from '../career';
import { figureOf } from '../rankings';
import { goalsByBand, seasonFours, seasonUnevenPlay } from '../teamPlay';
import { naiveSeason } from './naiveSeason';
import { seededSeason } from './seededSeason';

const rolls = fc.array(fc.noBias(fc.nat()), {
  minLength: 2003,
  maxLength: 2003,
});
const CASES = fc
  .sample(rolls, { seed: 2027, numRuns: 6 })
  .map(seededSeason)
  .flatMap(({ team, opponent, records }) =>
    [undefined, 'Cup'].map(competition => ({
      squad: team.players,
      opponentId: opponent.team.id,
      history: matching(records.map(digestOf), { competition }),
      ...seasonOf(records, [team, opponent], { competition }),
      naive: naiveSeason(
        records.filter(
          ({ match }) =>
            match.status === 'finished' &&
            match.competition === (competition ?? match.competition),
        ),
      ),
    })),
  );

const tableOf = (rows, entryOf) => Object.fromEntries(rows.map(entryOf));
const asRow = ({ playedMs, matches, goals }) => ({
  ms: playedMs,
  matches,
  ...goals,
});
const rowsIn = csv =>
  Papa.parse(csv, { header: true, dynamicTyping: true }).data;

const COLUMNS = {
  goals: 'Goals',
  assists: 'Assists',
  saves: 'Saves',
  fouls: 'Fouls',
  yellows: 'Yellow cards',
  reds: 'Red cards',
  plusMinus: 'Plus-minus',
  conceded: 'Goals conceded',
};

test('the seasons have all that could go wrong', () => {
  const missing = Object.entries({
    guests: ({ overview }) => overview.record.guestGoals > 0,
    fromMemory: ({ overview }) =>
      overview.record.timed < overview.counted.length,
    former: ({ overview }) =>
      overview.players.some(each => each.isFormer && each.goals > 0),
    extraTime: ({ naive }) => naive.bands.extra,
    unended: ({ overview }) => overview.unended.length > 0,
    uneven: ({ naive }) => Object.keys(naive.uneven).length === 3,
  }).filter(([, has]) => !CASES.some(has));
  expect(missing).toEqual([]);
});

describe.each(CASES)('season %#', season => {
  const { overview, naive, squad, opponentId, history } = season;

  test('each player’s figures are the scorekeeper’s', () => {
    expect(
      tableOf(overview.players, player => [
        player.playerId,
        {
          ...mapValues(COLUMNS, (_, key) => player[key] ?? 0),
          ms: player.playedMs,
          matches: player.matches,
          average: figureOf(player, 'minutesPerMatch'),
        },
      ]),
    ).toEqual(
      mapValues(naive.players, ({ timed, ...line }) => ({
        ...line,
        average: timed ? Math.round(line.ms / 60_000 / timed) : undefined,
      })),
    );
  });

  test('so are the fours, uneven play and the bands', () => {
    const keyOf = ({ members }) =>
      members
        .map(each => each.playerId)
        .sort()
        .join();
    expect(
      tableOf(seasonFours(overview), four => [keyOf(four), asRow(four)]),
    ).toEqual(naive.fours);
    expect(
      tableOf(seasonUnevenPlay(overview), each => [
        each.situation,
        asRow(each),
      ]),
    ).toEqual(naive.uneven);

    const { bands, withoutTime } = goalsByBand(overview);
    const { none = { for: 0, against: 0 }, ...timed } = naive.bands;
    const scoring = bands.filter(({ goals }) => goals.for + goals.against > 0);
    expect(
      tableOf(scoring, ({ minutes, goals }) => [
        minutes?.first ?? 'extra',
        goals,
      ]),
    ).toEqual(timed);
    expect(withoutTime).toBe(none.for + none.against);
  });

  test('so is the record against the opponent', () => {
    expect(recordsAgainst(history)).toMatchObject(naive.opponents);
    expect(meetingsWith(history, opponentId).totals).toMatchObject(
      naive.opponents[opponentId],
    );
  });

  test('so is each player’s time in each match', () => {
    const timesOf = ({ playerId }) => {
      const { played, filter } = overview;
      const career = careerOf(played, squad, { ...filter, playerId });
      const { appearances } = appearancesIn(career, filter);
      return tableOf(
        appearances.filter(({ line }) => line.playedMs > 0),
        ({ match, line }) => [match.id, line.playedMs],
      );
    };
    expect(
      tableOf(overview.players, player => [player.playerId, timesOf(player)]),
    ).toEqual(naive.msByMatch);
  });

  test('a player’s page, Stats and both CSVs agree', () => {
    const [players, matches] = [playersCsv, matchesCsv].map(csvOf =>
      rowsIn(csvOf(season)),
    );
    expect(new Set([...players, ...matches].map(row => row.Player))).toEqual(
      new Set(overview.players.map(({ name }) => name)),
    );
    for (const player of overview.players) {
      const career = careerOf(overview.played, squad, {
        ...overview.filter,
        ...player,
      });
      expect(player).toEqual({
        ...career.member,
        ...appearancesIn(career, overview.filter).totals,
      });

      const row = players.find(({ Player }) => Player === player.name);
      const own = matches.filter(({ Player }) => Player === player.name);
      const summed = heading => sumBy(own, each => each[heading] ?? 0);
      for (const [key, heading] of Object.entries(COLUMNS)) {
        expect([row[heading] ?? 0, summed(heading)]).toEqual([
          player[key] ?? 0,
          player[key] ?? 0,
        ]);
      }
      expect([row.Matches, summed('Played')]).toEqual([
        player.matches,
        player.matches,
      ]);
      expect(row.Minutes).toBe(figureOf(player, 'minutes') ?? null);
      expect(row['Minutes per match']).toBe(
        figureOf(player, 'minutesPerMatch') ?? null,
      );
      expect(summed('Minutes')).toBeCloseTo(player.playedMs / 60_000, 1);
    }
  });
});

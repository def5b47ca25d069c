// Adds up the scorekeeper's sheets. Like the scorekeeper, it knows no replay and no digest.
import { naiveCount } from '../../match/__tests__/model/naiveCount';

function addTo(table, key, row) {
  table[key] ??= {};
  for (const [column, amount] of Object.entries(row)) {
    table[key][column] = (table[key][column] ?? 0) + Number(amount);
  }
}

function bandOf({ period, clockMs }, { periods, periodMin }) {
  if (clockMs === 0 || period > periods) {
    return clockMs === 0 ? 'none' : 'extra';
  }
  const minutesGone =
    (period - 1) * periodMin +
    Math.min(Math.floor(clockMs / 60_000), periodMin - 1);
  return minutesGone - (minutesGone % 5) + 1;
}

function resultOn({ periods }) {
  const [goalsFor, goalsAgainst] = ['for', 'against'].map(side =>
    periods.reduce((sum, { goals }) => sum + goals[side], 0),
  );
  return {
    wins: goalsFor > goalsAgainst,
    draws: goalsFor === goalsAgainst,
    losses: goalsFor < goalsAgainst,
    goalsFor,
    goalsAgainst,
  };
}

export function naiveSeason(records) {
  const season = {
    players: {},
    fours: {},
    uneven: {},
    bands: {},
    opponents: {},
    msByMatch: {},
  };
  const happened = rows =>
    Object.entries(rows).filter(
      ([, row]) => row.ms + row.for + row.against > 0,
    );
  for (const record of records) {
    const { match, players, events } = record;
    const sheet = naiveCount(record, 0);
    const squadIdOf = id => players.find(each => each.id === id).playerId;
    for (const { id, playerId } of players.filter(({ isGuest }) => !isGuest)) {
      const { appeared, ...line } = sheet.lines[id];
      addTo(season.players, playerId, {
        ...line,
        matches: Boolean(appeared || match.untimed),
        timed: line.ms > 0,
        conceded: sheet.beatenKeepers.filter(keeper => keeper === id).length,
      });
      addTo(
        season.msByMatch,
        playerId,
        line.ms > 0 ? { [match.id]: line.ms } : {},
      );
    }
    addTo(season.opponents, match.opponentId, resultOn(sheet));
    for (const [ids, row] of happened(sheet.fours)) {
      const four = ids.split(',').map(squadIdOf);
      if (four.every(Boolean)) {
        addTo(season.fours, four.sort().join(), { ...row, matches: 1 });
      }
    }
    for (const [situation, row] of match.untimed
      ? []
      : happened(sheet.uneven)) {
      addTo(season.uneven, situation, { ...row, matches: 1 });
    }
    for (const goal of events.filter(({ type }) =>
      /^(goal|oppGoal)$/.test(type),
    )) {
      addTo(season.bands, bandOf(goal, match.settingsSnapshot), {
        for: goal.type === 'goal',
        against: goal.type === 'oppGoal',
      });
    }
  }
  return season;
}

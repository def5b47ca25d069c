import { LIMITS } from '../../domain/limits';
import type { Match, MatchEvent, MatchRecord } from '../../domain/match';
import type { Team, TeamRecord } from '../../domain/team';
import { withAutomaticReds } from '../match/cards';
import { pausedAt, withClockPaused } from '../match/clock';
import { withCaches } from '../match/command';
import { periodLengthMs } from '../match/time';
import { idsFrom } from './derivedIds';
import { checkPlayable, readEvents } from './readEvents';
import { readRoster } from './readRoster';
import { fault, valuesOf, type Row } from './rows';

type MatchRows = { players: Row[]; slots: Row[]; events: Row[] };

function teamIn(
  row: Row<Match>,
  kind: Team['kind'],
  teams: Map<string, TeamRecord>,
) {
  const field = kind === 'own' ? 'teamId' : 'opponentId';
  const record = teams.get(row.value[field]);
  if (!record) {
    throw fault(row, field, 'the file has no such team');
  }
  if (record.team.kind !== kind) {
    const wanted = kind === 'own' ? 'an own team' : 'an opponent';
    throw fault(row, field, `${record.team.name} is not ${wanted}`);
  }
  return record;
}

function checkPeriod(row: Row<Match>) {
  const { status, currentPeriod, settingsSnapshot } = row.value;
  const { periods } = settingsSnapshot;
  if (status !== 'setup' && (currentPeriod < 1 || currentPeriod > periods)) {
    throw fault(row, 'currentPeriod', `it must be from 1 to ${periods}`);
  }
}

/** The end of the last period is the end of the match. */
function statusAfter(
  { status, settingsSnapshot }: Match,
  events: MatchEvent[],
) {
  const isOver = events.some(
    ({ type, period }) =>
      type === 'periodEnd' && period === settingsSnapshot.periods,
  );
  return status === 'live' && isOver ? 'finished' : status;
}

/** One match as the app itself would have stored it, paused at the time of the export. */
export function readMatch(
  row: Row<Match>,
  rows: MatchRows,
  teams: Map<string, TeamRecord>,
  exportedAt: number,
): MatchRecord {
  const squad = teamIn(row, 'own', teams).players;
  teamIn(row, 'opponent', teams);
  checkPeriod(row);
  if (rows.events.length > LIMITS.events) {
    throw fault(row, 'events', 'a match holds at most 2,000 events');
  }
  const players = readRoster(row.value, squad, rows.players, rows.slots);
  const eventRows = readEvents(rows.events, players);
  const events = valuesOf(eventRows);
  const match = { ...row.value, status: statusAfter(row.value, events) };
  const asWritten = { match, players, events, slots: [], journal: [] };
  const record = {
    ...asWritten,
    events: withAutomaticReds(asWritten, events, {
      now: exportedAt,
      newId: idsFrom(`${events.length} ${match.id}`),
    }),
  };
  checkPlayable(record, eventRows);
  const cached = withCaches(record);
  const clockMs = Math.min(
    withClockPaused(record, exportedAt).match.clockMs,
    periodLengthMs(match.settingsSnapshot),
  );
  return { ...cached, match: pausedAt(cached.match, clockMs) };
}

import { LIMITS } from '../../domain/limits';
import type { Match, MatchEvent, MatchRecord } from '../../domain/match';
import { currentPeriodOf, periodAfter, periodsOf } from '../../domain/periods';
import type { Team, TeamRecord } from '../../domain/team';
import { withAutomaticReds } from '../match/commands/automaticReds';
import { pausedAt, withClockPaused } from '../match/commands/clock';
import { withCaches } from '../match/commands/command';
import { checkShootout } from './checkShootout';
import { checkUntimed } from './checkUntimed';
import { idsFrom } from './derivedIds';
import { checkPlayable, readEvents } from './readEvents';
import { readRoster } from './readRoster';
import { fault, valuesOf, type FileRow } from './rows';

type MatchRows = { players: FileRow[]; slots: FileRow[]; events: FileRow[] };

function teamIn(
  row: FileRow<Match>,
  kind: Team['kind'],
  teams: Map<string, TeamRecord>,
) {
  const field = kind === 'own' ? 'teamId' : 'opponentId';
  const record = teams.get(row.value[field]);
  if (!record) {
    throw fault(row, field, { code: 'noSuchTeam' });
  }
  if (record.team.kind !== kind) {
    throw fault(row, field, {
      code: 'wrongKind',
      name: record.team.name,
      wanted: kind,
    });
  }
  return record;
}

function checkPeriod(row: FileRow<Match>) {
  const { status, currentPeriod } = row.value;
  const last = periodsOf(row.value).length;
  if (status !== 'setup' && (currentPeriod < 1 || currentPeriod > last)) {
    throw fault(row, 'currentPeriod', { code: 'noSuchPeriod', last });
  }
}

/** The end of the last period is the end of the match, unless a shoot-out follows. */
function statusAfter(match: Match, events: MatchEvent[]) {
  const isOver = events.some(
    ({ type, period }) => type === 'periodEnd' && !periodAfter(match, period),
  );
  return match.status === 'live' && isOver && !match.shootout
    ? 'finished'
    : match.status;
}

/** One match as the app itself would have stored it, paused at the time of the export. */
export function readMatch(
  row: FileRow<Match>,
  rows: MatchRows,
  teams: Map<string, TeamRecord>,
  exportedAt: number,
): MatchRecord {
  const squad = teamIn(row, 'own', teams).players;
  teamIn(row, 'opponent', teams);
  checkPeriod(row);
  if (rows.events.length > LIMITS.events) {
    throw fault(row, 'events', { code: 'tooManyEvents', limit: LIMITS.events });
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
  checkUntimed(row, record);
  checkShootout(row, record);
  checkPlayable(record, eventRows);
  const cached = withCaches(record);
  const clockMs = Math.min(
    withClockPaused(record, exportedAt).match.clockMs,
    currentPeriodOf(match).lengthMs,
  );
  return { ...cached, match: pausedAt(cached.match, clockMs) };
}

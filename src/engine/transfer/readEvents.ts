import countBy from 'lodash/countBy';
import {
  matchEventSchema,
  type EventType,
  type MatchEvent,
  type MatchPlayer,
  type MatchRecord,
} from '../../domain/match';
import type { Obstacle } from '../match/board';
import { isChange, isPeriodMarker } from '../match/events';
import { nameInMatch } from '../match/people';
import { phaseOf } from '../match/reading';
import { replay } from '../match/replay';
import { formatElapsed, periodLengthMs } from '../match/time';
import { mendEvent } from './mend';
import { checkUnique, fault, parseRows, type Row } from './rows';

const PEOPLE_FIELDS = ['playerId', 'secondPlayerId'] as const;

/** How many of our people each type of event can name. */
const PEOPLE_NAMED: Partial<Record<EventType, number>> = {
  goal: 2,
  sub: 2,
  swap: 2,
  foul: 1,
  save: 1,
  yellow: 1,
  red: 1,
};

function checkPeople(row: Row<MatchEvent>, known: Set<string>) {
  const event = row.value;
  PEOPLE_FIELDS.forEach((field, place) => {
    const personId = event[field];
    if (personId && !known.has(personId)) {
      throw fault(row, field, 'the match has no such player');
    }
    if (personId && place >= (PEOPLE_NAMED[event.type] ?? 0)) {
      // It would show in the timeline as that player's doing.
      event[field] = undefined;
    }
  });
  if (event.playerId && event.playerId === event.secondPlayerId) {
    throw fault(row, 'secondPlayerId', 'it names the same player twice');
  }
}

/** One match's events, each sound in itself. */
export function readEvents(eventRows: Row[], players: MatchPlayer[]) {
  const rows = parseRows(matchEventSchema, eventRows, mendEvent);
  const known = new Set(players.map(({ id }) => id));
  checkUnique(rows, 'id');
  rows.forEach(row => checkPeople(row, known));
  const ofType = (type: EventType) =>
    rows.filter(({ value }) => value.type === type);
  checkUnique(ofType('periodStart'), 'period');
  checkUnique(ofType('periodEnd'), 'period');
  const yellows = countBy(ofType('yellow'), ({ value }) => value.playerId);
  for (const { value: red } of ofType('red')) {
    // A second yellow and its red are one offence.
    red.countsAsFoul &&= yellows[String(red.playerId)] !== 2;
  }
  return rows;
}

function checkTime(record: MatchRecord, row: Row<MatchEvent>) {
  const { match } = record;
  const event = row.value;
  const span = replay(record).periods[event.period - 1];
  if (!span) {
    const isPlanned =
      phaseOf(record) === 'interval' &&
      isChange(event) &&
      event.period === match.currentPeriod + 1 &&
      event.clockMs === 0;
    if (!isPlanned) {
      throw fault(row, 'period', `period ${event.period} was not played`);
    }
    return;
  }
  if (event.type === 'periodStart' && event.clockMs > 0) {
    throw fault(row, 'clockMs', 'a period starts at 0');
  }
  const lengthMs =
    span.toMs === undefined
      ? periodLengthMs(match.settingsSnapshot)
      : span.toMs - span.fromMs;
  if (event.clockMs > lengthMs && !isPeriodMarker(event)) {
    const end = formatElapsed(lengthMs);
    throw fault(row, 'clockMs', `period ${event.period} ends at ${end}`);
  }
}

const OBSTACLES: Record<Obstacle['reason'], (name: string) => string> = {
  notOnCourt: name => `${name} is not on court at that time`,
  alreadyOnCourt: name => `${name} is already on court`,
  sentOff: name => `${name} has already been sent off`,
  slotTaken: name => `${name} is still in that slot`,
  nobody: () => 'it is missing',
};

/** Refuses an event that could not have happened in this match. */
export function checkPlayable(record: MatchRecord, rows: Row<MatchEvent>[]) {
  rows.forEach(row => checkTime(record, row));
  for (const { obstacle, event } of replay(record).entries) {
    const row = obstacle && rows.find(({ value }) => value.id === event.id);
    if (row) {
      const { reason, personId } = obstacle;
      const field = PEOPLE_FIELDS.find(each => event[each] === personId);
      const name = nameInMatch(record.players, personId);
      throw fault(row, field ?? 'slot', OBSTACLES[reason](name));
    }
  }
}

import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import {
  cardIn,
  isChange,
  isPeriodMarker,
  kindOf,
  namesOpponent,
  type EventType,
} from '../../domain/eventKinds';
import {
  matchEventSchema,
  type MatchEvent,
  type MatchPlayer,
  type MatchRecord,
} from '../../domain/match';
import { periodOf } from '../../domain/periods';
import { offenderIn } from '../match/events';
import { personIn } from '../match/queries/people';
import { phaseOf } from '../match/queries/reading';
import { replay } from '../match/replay';
import { mendEvent } from './mend';
import { checkUnique, fault, parseRows, type FileRow } from './rows';

const PEOPLE_FIELDS = ['playerId', 'secondPlayerId'] as const;

function checkPeople(row: FileRow<MatchEvent>, known: Set<string>) {
  const event = row.value;
  PEOPLE_FIELDS.forEach((field, place) => {
    const personId = event[field];
    if (personId && !known.has(personId)) {
      throw fault(row, field, { code: 'notInMatch' });
    }
    if (personId && !kindOf(event).people[place]) {
      // It would show in the timeline as that player's doing.
      event[field] = undefined;
    }
  });
  if (event.playerId && event.playerId === event.secondPlayerId) {
    throw fault(row, 'secondPlayerId', { code: 'namedTwice' });
  }
}

/** One match's events, each sound in itself. */
export function readEvents(eventRows: FileRow[], players: MatchPlayer[]) {
  const rows = parseRows(matchEventSchema, eventRows, mendEvent);
  const known = new Set(players.map(({ id }) => id));
  checkUnique(rows, 'id');
  rows.forEach(row => checkPeople(row, known));
  const ofType = (type: EventType) =>
    rows.filter(({ value }) => value.type === type);
  checkUnique(ofType('periodStart'), 'period');
  checkUnique(ofType('periodEnd'), 'period');
  const named = rows.map(({ value }) => value).filter(offenderIn);
  const cards = groupBy(named, cardIn);
  const yellows = countBy(cards.yellow, offenderIn);
  for (const red of cards.red ?? []) {
    // A second yellow and its red are one offence.
    red.countsAsFoul &&= yellows[offenderIn(red)!] !== 2;
  }
  return rows;
}

function checkTime(record: MatchRecord, row: FileRow<MatchEvent>) {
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
      throw fault(row, 'period', {
        code: 'periodNotPlayed',
        period: event.period,
      });
    }
    return;
  }
  if (event.type === 'periodStart' && event.clockMs > 0) {
    throw fault(row, 'clockMs', { code: 'lateStart' });
  }
  const lengthMs =
    span.toMs === undefined
      ? periodOf(match, event.period).lengthMs
      : span.toMs - span.fromMs;
  if (event.clockMs > lengthMs && !isPeriodMarker(event)) {
    throw fault(row, 'clockMs', {
      code: 'afterPeriodEnd',
      period: event.period,
      endMs: lengthMs,
    });
  }
}

/** Refuses an event that could not have happened in this match. */
export function checkPlayable(
  record: MatchRecord,
  rows: FileRow<MatchEvent>[],
) {
  rows.forEach(row => checkTime(record, row));
  for (const { obstacle, event } of replay(record).entries) {
    const row = obstacle && rows.find(({ value }) => value.id === event.id);
    if (row) {
      const { reason, personId } = obstacle;
      const field = namesOpponent(event)
        ? 'oppNumber'
        : PEOPLE_FIELDS.find(each => event[each] === personId);
      const who = personIn(record.players, personId);
      throw fault(row, field ?? 'slot', {
        code: 'impossible',
        obstacle: reason,
        who,
      });
    }
  }
}

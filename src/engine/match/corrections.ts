import { EVENT_LABELS } from '../../domain/labels';
import type { MatchEvent, MatchRecord } from '../../domain/match';
import { refuse } from '../outcome';
import type { Command } from './command';
import { createEvents, isCard, isPeriodMarker, type Happening } from './events';
import { readClock } from './reading';
import { SCORER_CANNOT_ASSIST } from './recording';
import { replay } from './replay';
import { reviseEvents } from './revise';
import { formatElapsed, periodName, type Moment } from './time';

/** How much of a period has been played, if it has started. */
function playedInPeriodMs(record: MatchRecord, period: number, now: number) {
  const span = replay(record).periods[period - 1];
  if (!span) {
    return undefined;
  }
  return span.toMs === undefined
    ? readClock(record, now)
    : span.toMs - span.fromMs;
}

export function refusalIfUnplayed(
  record: MatchRecord,
  { period, clockMs }: Moment,
  now: number,
) {
  const name = periodName(period, record.match.settingsSnapshot);
  const playedMs = playedInPeriodMs(record, period, now);
  if (playedMs === undefined) {
    return refuse(`That time has not been played: ${name} has not started.`);
  }
  return clockMs < 0 || clockMs > playedMs
    ? refuse(
        `That time has not been played: ${name} has run for ${formatElapsed(playedMs)}.`,
      )
    : undefined;
}

function refusalIfMiscast(happening: Happening) {
  const { type, playerId, secondPlayerId } = happening;
  if (!playerId && (type === 'save' || isCard(happening))) {
    return refuse('Choose a player.');
  }
  if (playerId && playerId === secondPlayerId) {
    return type === 'goal'
      ? SCORER_CANNOT_ASSIST
      : refuse('Choose two different players.');
  }
  return undefined;
}

const MARKERS_ARE_FIXED = refuse(
  'The start and end of a period cannot be changed.',
);

/** Adds an event that was missed, during the match or after it. */
export const addEvent =
  (happening: Happening, at: Moment): Command =>
  (record, context) => {
    if (isPeriodMarker(happening)) {
      return MARKERS_ARE_FIXED;
    }
    const created = createEvents(record.match.id, at, [happening], context);
    const label = `added ${EVENT_LABELS[happening.type].toLowerCase()}`;
    return (
      refusalIfUnplayed(record, at, context.now) ??
      refusalIfMiscast(happening) ??
      reviseEvents(record, [...record.events, ...created], label, context)
    );
  };

/** Replaces events by id, as one action. */
export const editEvents =
  (edited: MatchEvent[]): Command =>
  (record, context) => {
    const events: MatchEvent[] = [];
    for (const event of record.events) {
      const edit = edited.find(({ id }) => id === event.id);
      if (edit) {
        const moved =
          edit.period !== event.period || edit.clockMs !== event.clockMs;
        const refusal =
          (isPeriodMarker(event) && MARKERS_ARE_FIXED) ||
          (moved && refusalIfUnplayed(record, edit, context.now)) ||
          refusalIfMiscast(edit);
        if (refusal) {
          return refusal;
        }
      }
      events.push(edit ?? event);
    }
    return reviseEvents(record, events, 'edit', context);
  };

export const deleteEvents =
  (ids: string[]): Command =>
  (record, context) => {
    const doomed = record.events.filter(({ id }) => ids.includes(id));
    if (doomed.length === 0) {
      return refuse('That event has already been deleted.');
    }
    const kept = record.events.filter(event => !doomed.includes(event));
    return doomed.some(isPeriodMarker)
      ? MARKERS_ARE_FIXED
      : reviseEvents(record, kept, 'deletion', context);
  };

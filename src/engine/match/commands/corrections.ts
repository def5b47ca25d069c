import { isPeriodMarker } from '../../../domain/eventKinds';
import type { MatchEvent, MatchRecord } from '../../../domain/match';
import { isSameMoment, type Moment } from '../../../domain/time';
import { refuse } from '../../outcome';
import {
  createEvents,
  isIntervalCard,
  tidyEvent,
  type Happening,
} from '../events';
import { readClock } from '../queries/reading';
import { replay } from '../replay';
import type { Command } from './command';
import { reviseWithTypedTimes } from './placing';
import { refusalOfPeopleNamed } from './recording';
import { reviseEvents } from './revise';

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
  const format = record.match;
  const playedMs = playedInPeriodMs(record, period, now);
  if (playedMs === undefined) {
    return refuse({ code: 'periodNotStarted', format, period });
  }
  return clockMs < 0 || clockMs > playedMs
    ? refuse({ code: 'timeNotPlayed', format, period, playedMs })
    : undefined;
}

const ALREADY_DELETED = refuse({ code: 'eventGone' });
const MARKERS_ARE_FIXED = refuse({ code: 'markerIsFixed' });

/** Adds an event that was missed, during the match or after it. */
export const addEvent =
  (happening: Happening, at: Moment): Command =>
  (record, context) => {
    if (isPeriodMarker(happening)) {
      return MARKERS_ARE_FIXED;
    }
    const created = createEvents(record.match.id, at, [happening], context);
    return (
      refusalIfUnplayed(record, at, context.now) ??
      refusalOfPeopleNamed(record, happening) ??
      reviseWithTypedTimes(
        record,
        [...record.events, ...created],
        created,
        { code: 'added', type: happening.type },
        context,
      )
    );
  };

function refusalOfEdit(
  record: MatchRecord,
  event: MatchEvent,
  edit: MatchEvent,
  now: number,
) {
  if (isPeriodMarker(event) || isPeriodMarker(edit)) {
    return MARKERS_ARE_FIXED;
  }
  if (!isSameMoment(event, edit)) {
    return (
      refusalIfUnplayed(record, edit, now) ?? refusalOfPeopleNamed(record, edit)
    );
  }
  const gainsFoul = edit.countsAsFoul && !event.countsAsFoul;
  return gainsFoul && isIntervalCard(record.events, event)
    ? refuse({ code: 'intervalCardIsNoFoul' })
    : refusalOfPeopleNamed(record, edit);
}

/** Replaces events by id, as one action. */
export const editEvents =
  (edited: MatchEvent[]): Command =>
  (record, context) => {
    const events = [...record.events];
    const moved = new Set<MatchEvent>();
    for (const edit of edited.map(tidyEvent)) {
      const index = events.findIndex(({ id }) => id === edit.id);
      const event = record.events[index];
      if (!event) {
        return ALREADY_DELETED;
      }
      const refusal = refusalOfEdit(record, event, edit, context.now);
      if (refusal) {
        return refusal;
      }
      events[index] = edit;
      if (!isSameMoment(event, edit)) {
        moved.add(edit);
      }
    }
    const timed = events.filter(event => moved.has(event));
    return reviseWithTypedTimes(
      record,
      events,
      timed,
      { code: 'edit' },
      context,
    );
  };

export const deleteEvents =
  (ids: string[]): Command =>
  (record, context) => {
    const doomed = record.events.filter(({ id }) => ids.includes(id));
    if (doomed.length === 0) {
      return ALREADY_DELETED;
    }
    const kept = record.events.filter(event => !doomed.includes(event));
    return doomed.some(isPeriodMarker)
      ? MARKERS_ARE_FIXED
      : reviseEvents(record, kept, { code: 'deletion' }, context);
  };

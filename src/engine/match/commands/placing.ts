import max from 'lodash/max';
import type { Action } from '../../../domain/actions';
import { isPeriodMarker } from '../../../domain/eventKinds';
import type { MatchEvent, MatchRecord } from '../../../domain/match';
import { isSameMoment, wholeSecondsMs } from '../../../domain/time';
import type { Context, Outcome } from '../../outcome';
import { replay } from '../replay';
import { reviseEvents } from './revise';

/** On a period's first or last instant, order of entry is what tells play from the interval. */
function keptInPlay(events: MatchEvent[], event: MatchEvent) {
  const markers = events.filter(
    each => isPeriodMarker(each) && isSameMoment(each, event),
  );
  if (markers.length === 0) {
    return events;
  }
  const whistle = markers.find(({ type }) => type === 'periodEnd');
  const others = events.filter(each => each !== event);
  return whistle
    ? others.flatMap(each => (each === whistle ? [event, whistle] : each))
    : [...others, event];
}

function lastInItsSecond(events: MatchEvent[], event: MatchEvent) {
  const sameSecond = events.filter(
    ({ period, clockMs }) =>
      period === event.period &&
      wholeSecondsMs(clockMs) === wholeSecondsMs(event.clockMs),
  );
  const clockMs = max(sameSecond.map(each => each.clockMs)) ?? event.clockMs;
  const moved = { ...event, clockMs };
  return keptInPlay([...events.filter(each => each !== event), moved], moved);
}

/**
 * Commits an event list in which the `timed` events have a time that was typed.
 * That names only a second, so they go after whatever else happened in it if
 * they do not fit before: a player who came on at 12:00.4 can score at 12:00.
 */
export function reviseWithTypedTimes(
  record: MatchRecord,
  events: MatchEvent[],
  timed: MatchEvent[],
  action: Action,
  context: Context,
): Outcome<MatchRecord> {
  const attempt = (place: typeof keptInPlay) =>
    reviseEvents(record, timed.reduce(place, events), action, context);
  const fits = (outcome: Outcome<MatchRecord>) =>
    outcome.ok &&
    !replay(outcome.value).entries.some(
      ({ event, offCourt }) =>
        offCourt.length > 0 && timed.some(({ id }) => id === event.id),
    );

  const asTyped = attempt(keptInPlay);
  if (timed.length === 0 || fits(asTyped)) {
    return asTyped;
  }
  const later = attempt(lastInItsSecond);
  return fits(later) ? later : asTyped;
}

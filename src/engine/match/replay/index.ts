import takeWhile from 'lodash/takeWhile';
import { isChange, isPeriodMarker } from '../../../domain/eventKinds';
import type { Match, MatchEvent, MatchRecord } from '../../../domain/match';
import { periodOf } from '../../../domain/periods';
import { inMatchOrder } from '../events';
import { onCourt } from '../lineup';
import { countEvent } from './counting';
import { followLineup, leaveCourt, takeCourt } from './spells';
import {
  blankPeriod,
  blankReplay,
  figuresOf,
  latestPeriod,
  type Replay,
} from './state';

export type { Entry, Spell, Tally } from './state';
export { figuresOf, latestPeriod, type Replay };

/** The clock at which a period ended; undefined while it is being played. */
function finalClockMs(match: Match, period: number, events: MatchEvent[]) {
  const whistle = events.find(({ type }) => type === 'periodEnd');
  if (whistle) {
    return whistle.clockMs;
  }
  // A file from elsewhere may have no period markers.
  if (period < match.currentPeriod) {
    return periodOf(match, period).lengthMs;
  }
  return match.status === 'finished' ? match.clockMs : undefined;
}

const comingPeriod = (state: Replay) =>
  blankPeriod(state.periods.length + 1, latestPeriod(state).toMs ?? 0);

function playPeriod(state: Replay, match: Match, ordered: MatchEvent[]) {
  const period = comingPeriod(state);
  const events = ordered.filter(event => event.period === period.period);
  const finalMs = finalClockMs(match, period.period, events);
  const scheduled = periodOf(match, period.period);
  const lengthMs = Math.min(finalMs ?? Infinity, scheduled.lengthMs);
  if (scheduled.isExtra) {
    period.teamFouls = { ...latestPeriod(state).teamFouls };
  }
  state.periods.push(period);

  // Changes made at the interval were entered before the period's start.
  const start = events.findIndex(({ type }) => type === 'periodStart');
  const planned = takeWhile(events, (each, at) => at < start && isChange(each));
  planned.forEach(event => countEvent(state, period, event, period.fromMs));

  takeCourt(state, period.fromMs);
  for (const event of events.slice(planned.length)) {
    if (!isPeriodMarker(event)) {
      period.lastEventMs = Math.min(event.clockMs, lengthMs);
      const playedMs = period.fromMs + period.lastEventMs;
      countEvent(state, period, event, playedMs);
      followLineup(state, playedMs, event);
    }
  }
  if (finalMs !== undefined) {
    period.toMs = period.fromMs + lengthMs;
    leaveCourt(state, period.toMs);
  }
}

function replayFromKickOff({ match, players, events }: MatchRecord): Replay {
  const state = blankReplay(players);
  if (match.status === 'setup') {
    return state;
  }
  // A result from memory has no line-up, and lists only those who played.
  const playing = match.untimed
    ? players.map(({ id }) => id)
    : onCourt(state.lineup);
  for (const personId of playing) {
    figuresOf(state, personId).appeared = true;
  }
  const ordered = inMatchOrder(events);
  while (state.periods.length < match.currentPeriod) {
    playPeriod(state, match, ordered);
  }
  // Changes for a period that has not started move the players and count for nothing yet.
  const next = comingPeriod(state);
  ordered
    .filter(event => event.period > match.currentPeriod && isChange(event))
    .forEach(event => countEvent(state, next, event, next.fromMs));
  return state;
}

const playsOutAlike = (a: MatchRecord, b: MatchRecord) =>
  a.players === b.players &&
  a.match.settingsSnapshot === b.match.settingsSnapshot &&
  a.match.extraTime === b.match.extraTime &&
  a.match.currentPeriod === b.match.currentPeriod &&
  a.match.status === b.match.status &&
  (a.match.status !== 'finished' || a.match.clockMs === b.match.clockMs);

const replays = new WeakMap<
  MatchEvent[],
  { of: MatchRecord; result: Replay }
>();

/**
 * Every figure of a match, from its kick-off line-up and its events.
 * The result is shared, and stays the same object when only the clock changes.
 */
export function replay(record: MatchRecord): Replay {
  const known = replays.get(record.events);
  if (known && playsOutAlike(known.of, record)) {
    return known.result;
  }
  const result = replayFromKickOff(record);
  replays.set(record.events, { of: record, result });
  return result;
}

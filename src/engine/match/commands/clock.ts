import clamp from 'lodash/clamp';
import partition from 'lodash/partition';
import { isPeriodMarker } from '../../../domain/eventKinds';
import type { Match, MatchEvent, MatchRecord } from '../../../domain/match';
import { currentPeriodOf } from '../../../domain/periods';
import type { Moment } from '../../../domain/time';
import { accept, refuse } from '../../outcome';
import { inMatchOrder } from '../events';
import {
  isTimeUp,
  phaseOf,
  readClock,
  unclampedClock,
} from '../queries/reading';
import { commit, type Command } from './command';
import { withEntriesCaughtUp } from './forgottenClock';
import { progressOf } from './journal';

export const NOT_IN_PLAY = refuse({ code: 'notInPlay' });

export const pausedAt = (match: Match, clockMs: number): Match => ({
  ...match,
  clockMs,
  clockRunning: false,
  clockStartedAt: undefined,
});

const runningFrom = (match: Match, clockMs: number, now: number): Match => ({
  ...match,
  clockMs,
  clockRunning: true,
  clockStartedAt: new Date(now).toISOString(),
});

/** Moves the clock within the period, leaving it running or paused as it was. */
export function shiftedClock(
  record: MatchRecord,
  deltaMs: number,
  now: number,
): Match {
  const { match } = record;
  const { lengthMs } = currentPeriodOf(match);
  const clockMs = clamp(readClock(record, now) + deltaMs, 0, lengthMs);
  return match.clockRunning && clockMs < lengthMs
    ? runningFrom(match, clockMs, now)
    : pausedAt(match, clockMs);
}

/**
 * Pauses a clock that has reached the period's length, and stores the reading of
 * one whose device time has moved back. Otherwise it returns the same record.
 */
export function settleClock(record: MatchRecord, now: number): MatchRecord {
  const needsSettling =
    phaseOf(record) === 'playing' &&
    ((record.match.clockRunning && isTimeUp(record, now)) ||
      unclampedClock(record, now) < readClock(record, now));
  return needsSettling
    ? { ...record, match: shiftedClock(record, 0, now) }
    : record;
}

/** Carries the clock's reading over a change of the device's time, from `wasNow` to `now`. */
export function withDeviceTimeChanged(
  record: MatchRecord,
  wasNow: number,
  now: number,
): MatchRecord {
  const lostMs = readClock(record, wasNow) - readClock(record, now);
  return { ...record, match: shiftedClock(record, lostMs, now) };
}

export const withClockPaused = (record: MatchRecord, now: number) =>
  record.match.clockRunning
    ? { ...record, match: pausedAt(record.match, readClock(record, now)) }
    : record;

export const startClock: Command = (record, { now }) => {
  if (phaseOf(record) !== 'playing') {
    return NOT_IN_PLAY;
  }
  if (isTimeUp(record, now)) {
    return refuse({ code: 'timeUp' });
  }
  const match = runningFrom(record.match, readClock(record, now), now);
  return accept({ ...record, match });
};

export const pauseClock: Command = (record, { now }) =>
  accept(withClockPaused(record, now));

const isLaterInPeriod = (at: Moment) => (event: MatchEvent) =>
  event.period === at.period &&
  event.clockMs > at.clockMs &&
  !isPeriodMarker(event);

/** Moves the period's later events back to this moment, keeping their order. */
export function pulledBackTo(at: Moment, events: MatchEvent[]) {
  const [later, others] = partition(events, isLaterInPeriod(at));
  const pulled = inMatchOrder(later).map(event => ({ ...event, ...at }));
  return [...others, ...pulled];
}

/** Sets the elapsed time, as one action. Going back past events pulls them back too, in order. */
export const setClock =
  (playedMs: number): Command =>
  (record, { now }) => {
    if (phaseOf(record) !== 'playing') {
      return NOT_IN_PLAY;
    }
    const wasMs = readClock(record, now);
    const match = shiftedClock(record, playedMs - wasMs, now);
    const at = { period: match.currentPeriod, clockMs: match.clockMs };
    const events = record.events.some(isLaterInPeriod(at))
      ? pulledBackTo(at, record.events)
      : withEntriesCaughtUp(record, at.clockMs, now);
    // Set to the period's end, a running clock stops. Undo then lets it run on as if untouched.
    const wayBack =
      match.clockRunning === record.match.clockRunning
        ? { clockShiftMs: wasMs - at.clockMs }
        : { progress: progressOf(record) };
    return commit(record, { match, events }, { code: 'clockChange' }, wayBack);
  };

/** Adds to the elapsed time. */
export const adjustClock =
  (deltaMs: number): Command =>
  (record, context) =>
    setClock(readClock(record, context.now) + deltaMs)(record, context);

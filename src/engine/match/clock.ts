import clamp from 'lodash/clamp';
import partition from 'lodash/partition';
import type { Match, MatchRecord } from '../../domain/match';
import { accept, refuse } from '../outcome';
import { commit, type Command } from './command';
import { inMatchOrder } from './events';
import { isTimeUp, phaseOf, readClock, unclampedClock } from './reading';
import { periodLengthMs } from './time';

export const NOT_IN_PLAY = refuse('No period is being played.');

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
  const lengthMs = periodLengthMs(match.settingsSnapshot);
  const clockMs = clamp(readClock(record, now) + deltaMs, 0, lengthMs);
  return match.clockRunning && clockMs < lengthMs
    ? runningFrom(match, clockMs, now)
    : pausedAt(match, clockMs);
}

/**
 * Pauses a clock that has reached the period's length, and keeps one going
 * whose device time has moved back. Otherwise it returns the same record.
 */
export function settleClock(record: MatchRecord, now: number): MatchRecord {
  const needsSettling =
    record.match.clockRunning &&
    (isTimeUp(record, now) ||
      unclampedClock(record, now) < readClock(record, now));
  return needsSettling
    ? { ...record, match: shiftedClock(record, 0, now) }
    : record;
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
    return refuse('Time is up. End the period, or adjust the clock.');
  }
  const match = runningFrom(record.match, readClock(record, now), now);
  return accept({ ...record, match });
};

export const pauseClock: Command = (record, { now }) =>
  accept(withClockPaused(record, now));

/** Adds to the elapsed time. Going back past events pulls them back too, in order. */
export const adjustClock =
  (deltaMs: number): Command =>
  (record, { now }) => {
    if (phaseOf(record) !== 'playing') {
      return NOT_IN_PLAY;
    }
    const match = shiftedClock(record, deltaMs, now);
    const { clockMs, currentPeriod } = match;
    const [ahead, others] = partition(
      record.events,
      event => event.period === currentPeriod && event.clockMs > clockMs,
    );
    if (ahead.length === 0) {
      return accept({ ...record, match });
    }
    const pulled = inMatchOrder(ahead).map(event => ({ ...event, clockMs }));
    return commit(
      record,
      { match, events: [...others, ...pulled] },
      'clock change',
      { clockShiftMs: readClock(record, now) - clockMs },
    );
  };

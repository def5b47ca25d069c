import findLast from 'lodash/findLast';
import {
  isGoal,
  isPeriodMarker,
  isTimeout,
  sideOf,
  type Side,
} from '../../../domain/eventKinds';
import type { MatchRecord, Slot } from '../../../domain/match';
import { currentPeriodOf } from '../../../domain/periods';
import { instantMs, MINUTE, SECOND } from '../../../domain/time';
import { onCourt } from '../lineup';
import { latestPeriod, replay } from '../replay';
import { shortUntilMs } from '../replay/gaps';
import { hasClockRun, isTimeUp, readClock, timePlayedMs } from './reading';
import { standstillOf } from './standstill';

const TIMEOUT_MS = MINUTE;
const LONGEST_STOPPAGE_MS = TIMEOUT_MS + 15 * SECOND;
const FREE_KICK_MS = 20 * SECOND;
const FEWEST_PLAYERS = 3;

export type FoulLevel = 'below' | 'at' | 'above';

export function foulLevel(record: MatchRecord, side: Side): FoulLevel {
  const count = latestPeriod(replay(record)).teamFouls[side];
  const { foulThreshold } = record.match.settingsSnapshot;
  if (count === foulThreshold) {
    return 'at';
  }
  return count > foulThreshold ? 'above' : 'below';
}

/**
 * Above the threshold, a side's foul gives a kick that is `due` until play has moved on.
 * What is left after that is a `standing` warning.
 */
export function freeKickAdvice(record: MatchRecord, side: Side, now: number) {
  if (foulLevel(record, side) !== 'above') {
    return undefined;
  }
  const latest = findLast(
    replay(record).entries,
    ({ event, teamFouls }) =>
      teamFouls !== undefined || isGoal(event) || event.type === 'save',
  );
  const isDue =
    latest?.teamFouls !== undefined &&
    sideOf(latest.event) === side &&
    timePlayedMs(record, now) - latest.playedMs < FREE_KICK_MS;
  return isDue ? 'due' : 'standing';
}

export const hasTimeoutLeft = (record: MatchRecord, side: Side) =>
  latestPeriod(replay(record)).timeouts[side] <
  currentPeriodOf(record.match).timeouts;

/** What is left of a timeout's minute, until the clock starts again. */
export function timeoutLeftMs(record: MatchRecord, now: number) {
  const { match } = record;
  const { entries } = replay(record);
  const timeout = findLast(entries, ({ event }) => isTimeout(event))?.event;
  if (
    match.clockRunning ||
    timeout?.period !== match.currentPeriod ||
    // One that was added afterwards, for an earlier time, is long over.
    readClock(record, now) - timeout.clockMs > TIMEOUT_MS / 2
  ) {
    return undefined;
  }
  const leftMs = instantMs(timeout.createdAt) + TIMEOUT_MS - now;
  return leftMs > 0 && leftMs <= TIMEOUT_MS ? leftMs : undefined;
}

/** Playing time until a sent-off player's slot may be filled; zero once it may. */
export function shortHandedLeftMs(
  record: MatchRecord,
  slot: Slot,
  now: number,
) {
  const untilMs = shortUntilMs(replay(record).gaps, slot);
  return untilMs === undefined
    ? undefined
    : Math.max(untilMs - timePlayedMs(record, now), 0);
}

/** A save means that the ball is in play, and no stoppage lasts much longer than a timeout. */
export const isClockForgotten = (record: MatchRecord, now: number) =>
  !record.match.clockRunning &&
  !isTimeUp(record, now) &&
  standstillOf(record, now).entries.some(
    ({ type, createdAt }) =>
      type === 'save' || now - instantMs(createdAt) > LONGEST_STOPPAGE_MS,
  );

/** Something has been entered in a period whose clock has never run. */
export function isClockUnstarted(record: MatchRecord) {
  const last = record.events.at(-1);
  return last !== undefined && !isPeriodMarker(last) && !hasClockRun(record);
}

export const hasTooFewPlayers = (record: MatchRecord) =>
  onCourt(replay(record).lineup).length < FEWEST_PLAYERS;

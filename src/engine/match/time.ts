import type { MatchEvent } from '../../domain/match';
import type { MatchRules, Settings } from '../../domain/settings';
import { ordinal } from '../text';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;

/** A point in the match: a period and the time elapsed in it. */
export type Moment = Pick<MatchEvent, 'period' | 'clockMs'>;

export const isSameMoment = (a: Moment, b: Moment) =>
  a.period === b.period && a.clockMs === b.clockMs;

export const wholeSecondsMs = (ms: number) => ms - (ms % SECOND);

export const periodLengthMs = (rules: MatchRules) => rules.periodMin * MINUTE;

/** 6:03 is the 7th minute; a period's last instant stays in its last minute. */
export const matchMinute = ({ period, clockMs }: Moment, rules: MatchRules) =>
  (period - 1) * rules.periodMin +
  Math.min(Math.floor(clockMs / MINUTE) + 1, rules.periodMin);

const minutesAndSeconds = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** A finished total, to the nearest second: "12:34". */
export const formatDuration = (ms: number) =>
  minutesAndSeconds(Math.round(ms / SECOND));

/** A time that is still growing shows only its completed seconds, like the clock. */
export const formatElapsed = (ms: number) =>
  minutesAndSeconds(Math.floor(ms / SECOND));

/** A countdown shows zero only once it has run out. */
export const formatRemaining = (ms: number) =>
  minutesAndSeconds(Math.ceil(ms / SECOND));

/** The scoreboard's reading: "07:42". */
export const formatClock = (
  clockMs: number,
  rules: MatchRules,
  direction: Settings['clockDirection'],
) =>
  (direction === 'up'
    ? formatElapsed(clockMs)
    : formatRemaining(periodLengthMs(rules) - clockMs)
  ).padStart(5, '0');

export const periodName = (period: number, rules: MatchRules) =>
  rules.periods === 2 ? `${ordinal(period)} half` : `Period ${period}`;

export const intervalName = (period: number, rules: MatchRules) =>
  rules.periods === 2 ? 'Half-time' : `End of period ${period}`;

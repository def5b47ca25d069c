import clamp from 'lodash/clamp';
import times from 'lodash/times';
import type { Match } from './match';
import { MINUTE, type Moment } from './time';

/** What decides a match's periods. */
export type Format = Pick<Match, 'settingsSnapshot' | 'extraTime'>;

export type Period = {
  /** From 1. */
  number: number;
  lengthMs: number;
  /** Where the match's minutes stand as it starts: 20:00 for a second half. */
  startMs: number;
  /** Each team's allowance. */
  timeouts: number;
  /** Part of extra time, into which the fouls carry on. */
  isExtra: boolean;
};

/** The match's periods, played or not. Nothing else may assume that they are equal. */
export function periodsOf({ settingsSnapshot, extraTime }: Format): Period[] {
  const { periods, periodMin, timeouts } = settingsSnapshot;
  const normal = times(periods, index => ({
    number: index + 1,
    lengthMs: periodMin * MINUTE,
    startMs: index * periodMin * MINUTE,
    timeouts,
    isExtra: false,
  }));
  if (!extraTime) {
    return normal;
  }
  const extra = times(extraTime.periods, index => ({
    number: periods + index + 1,
    lengthMs: extraTime.periodMin * MINUTE,
    startMs: (periods * periodMin + index * extraTime.periodMin) * MINUTE,
    timeouts: 0,
    isExtra: true,
  }));
  return [...normal, ...extra];
}

/** A number outside the match gives the nearest period. */
export function periodOf(format: Format, number: number) {
  const periods = periodsOf(format);
  return periods[clamp(number, 1, periods.length) - 1]!;
}

export const currentPeriodOf = (match: Match) =>
  periodOf(match, match.currentPeriod);

/** The match's extra time, once it has kicked off. */
export const startedExtraTime = (match: Match) =>
  currentPeriodOf(match).isExtra ? match.extraTime : undefined;

/** What follows a period: the next one, or nothing when it ends the match. */
export const periodAfter = (
  format: Format,
  number: number,
): Period | undefined => periodsOf(format)[number];

export const isLastPeriod = (match: Match) =>
  !periodAfter(match, match.currentPeriod);

/** 6:03 is the 7th minute; a period's last instant stays in its last minute. */
export function matchMinute({ period, clockMs }: Moment, format: Format) {
  const { startMs, lengthMs } = periodOf(format, period);
  return Math.floor((startMs + Math.min(clockMs, lengthMs - 1)) / MINUTE) + 1;
}

/** A time too long for its period is the match's own: 25:00 in a second half of 20 minutes is its 5:00. */
export function momentMeant(
  format: Format,
  period: number,
  typedMs: number,
): Moment {
  const { startMs, lengthMs } = periodOf(format, period);
  const isMatchTime =
    typedMs > lengthMs && typedMs >= startMs && typedMs <= startMs + lengthMs;
  return { period, clockMs: isMatchTime ? typedMs - startMs : typedMs };
}

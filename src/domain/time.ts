import { parseISO } from 'date-fns/parseISO';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;

/** A point in the match: a period and the time elapsed in it. */
export type Moment = { period: number; clockMs: number };

export const KICK_OFF_MOMENT: Moment = { period: 1, clockMs: 0 };

export const isSameMoment = (a: Moment, b: Moment) =>
  a.period === b.period && a.clockMs === b.clockMs;

/** Below zero if `a` comes first. */
export const compareMoments = (a: Moment, b: Moment) =>
  a.period - b.period || a.clockMs - b.clockMs;

/** No earlier than its period's start. */
export const earlierBy = <At extends Moment>(at: At, ms: number): At => ({
  ...at,
  clockMs: Math.max(at.clockMs - ms, 0),
});

export const wholeSecondsMs = (ms: number) => ms - (ms % SECOND);

/** Whether a moment falls in the second that a typed time names. */
export const isInSecond = ({ period, clockMs }: Moment, typed: Moment) =>
  isSameMoment({ period, clockMs: wholeSecondsMs(clockMs) }, typed);

/** A time left on its second keeps its milliseconds, and so its place among the other events. */
export const asTyped = (typed: Moment, was?: Moment): Moment =>
  was && isInSecond(was, typed) ? { ...typed, clockMs: was.clockMs } : typed;

/** A stored time in milliseconds, read by the library that checked it. */
export const instantMs = (isoTime: string) => parseISO(isoTime).getTime();

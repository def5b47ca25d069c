import { periodOf, type Format } from '../domain/periods';
import type { Settings } from '../domain/settings';
import { SECOND, type Moment } from '../domain/time';
import type { Tally } from '../engine/match/replay';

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
  { period, clockMs }: Moment,
  format: Format,
  direction: Settings['clockDirection'],
) =>
  (direction === 'up'
    ? formatElapsed(clockMs)
    : formatRemaining(periodOf(format, period).lengthMs - clockMs)
  ).padStart(5, '0');

/** Ours first: "3–2" in a line of text, and "3 – 2" where it stands alone. */
export const formatScore = (
  score: Tally,
  spacing: 'tight' | 'wide' = 'tight',
) => [score.for, score.against].join(spacing === 'wide' ? ' – ' : '–');

export const signed = (value: number) =>
  value > 0 ? `+${value}` : String(value).replace('-', '−');

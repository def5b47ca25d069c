import { t } from '@lingui/core/macro';
import { MINUTE, SECOND } from '../domain/time';
import { formatDuration, formatElapsed, signed } from './figures';

const isInMinutes = (ms: number) => ms % MINUTE === 0;

/** "30 s" or "2 min". */
export function stepInWords(
  ms: number,
  write: (count: number) => string = String,
) {
  const count = write(ms / (isInMinutes(ms) ? MINUTE : SECOND));
  return isInMinutes(ms) ? t`${count} min` : t`${count} s`;
}

/** "+10″" or "−1′". */
export const stepAsFigure = (ms: number) =>
  isInMinutes(ms) ? `${signed(ms / MINUTE)}′` : `${signed(ms / SECOND)}″`;

/** What setting the clock to `playedMs` would do. */
export function clockChangeText({
  playedMs,
  deltaMs,
  movesEntries,
}: {
  playedMs: number;
  deltaMs: number;
  movesEntries?: boolean;
}) {
  const played = formatElapsed(playedMs);
  const change = formatDuration(Math.abs(deltaMs));
  if (Math.round(deltaMs / SECOND) === 0) {
    return t`${played} played. Tap the time to type it.`;
  }
  if (movesEntries) {
    return t`${played} played. What you entered while the clock stood moves to when you entered it.`;
  }
  return deltaMs > 0
    ? t`${played} played. Those on court gain ${change}.`
    : t`${played} played, ${change} less. Any later event moves back too.`;
}

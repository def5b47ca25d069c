import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import type { MatchRecord } from '../../domain/match';
import { periodOf } from '../../domain/periods';
import { MINUTE } from '../../domain/time';
import { timePlayedMs } from '../../engine/match/queries/reading';
import { latestPeriod, replay } from '../../engine/match/replay';
import { spanMs } from '../../engine/match/replay/figures';
import type { PeriodFigures } from '../../engine/match/replay/state';
import { formatElapsed } from '../figures';
import type { Label } from './drawing';

const STEPS_MS = [1, 2, 5, 10, 20, 30, 60].map(minutes => minutes * MINUTE);
const MOST_STEPS = 9;
/** The least distance between two labels. */
const LABEL_PITCH = 30;
/** The last label stands to the left of its tick, by about this much for each character. */
const CHARACTER_WIDTH = 6;

/**
 * The periods' time, laid out from `left` to `right`. Time that was not played takes
 * no room, and labels keep the timeline's minutes: a second half starts at 20′.
 */
export function timeAxis(
  record: MatchRecord,
  left: number,
  right: number,
  periods = replay(record).periods,
) {
  const totalMs = timePlayedMs(record);
  const last = periods.at(-1) ?? latestPeriod(replay(record));
  const startMs = periods[0]?.fromMs ?? 0;
  const lengthMs = Math.max((last.toMs ?? totalMs) - startMs, 1);
  const xOf = (playedMs: number) =>
    left + ((right - left) * (playedMs - startMs)) / lengthMs;

  function tick({ period, fromMs }: PeriodFigures, clockMs: number) {
    const time = formatElapsed(
      periodOf(record.match, period).startMs + clockMs,
    );
    return { x: xOf(fromMs + clockMs), text: time.replace(/:00$/, '′') };
  }

  function labels(y: number): Label[] {
    const end = tick(last, spanMs(last, totalMs));
    const endOverhang = Math.max(end.text.length - 3, 0) * CHARACTER_WIDTH;
    const pitch = Math.max(LABEL_PITCH, (right - left) / MOST_STEPS);
    const stepMs =
      STEPS_MS.find(step => xOf(step) - left >= pitch) ?? Math.max(...STEPS_MS);
    // The starts of periods come first, so that they are the ones kept in a crowd.
    const candidates = [
      ...periods.map(period => tick(period, 0)),
      ...periods.flatMap(period =>
        range(stepMs, spanMs(period, totalMs), stepMs).map(clockMs =>
          tick(period, clockMs),
        ),
      ),
    ].filter(({ x }) => end.x - x >= LABEL_PITCH + endOverhang);
    const kept: Label[] = [{ ...end, y, anchor: 'end' }];
    for (const { x, text } of candidates) {
      if (kept.every(other => Math.abs(other.x - x) >= LABEL_PITCH)) {
        kept.push({ x, y, text, anchor: x === left ? 'start' : 'middle' });
      }
    }
    return sortBy(kept, 'x');
  }

  return { totalMs, xOf, labels };
}

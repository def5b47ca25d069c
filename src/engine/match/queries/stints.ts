import findLast from 'lodash/findLast';
import type { MatchEvent, MatchRecord } from '../../../domain/match';
import {
  isSameMoment,
  KICK_OFF_MOMENT,
  type Moment,
} from '../../../domain/time';
import { slotOf, startingLineup } from '../lineup';
import { figuresOf, replay } from '../replay';

/** With no end, it lasts until now. */
export type Times = { from: Moment; to?: Moment };

export type Stint = Times & { personId: string };

/** Undefined until the period is over. */
export function endOfPeriod(
  record: MatchRecord,
  period: number,
): Moment | undefined {
  const span = replay(record).periods[period - 1];
  return span?.toMs === undefined
    ? undefined
    : { period, clockMs: span.toMs - span.fromMs };
}

export const isPeriodEnd = (record: MatchRecord, { period, clockMs }: Moment) =>
  endOfPeriod(record, period)?.clockMs === clockMs;

/** A player's stints by the clock. A start is one even if no time passed, so that it can be corrected. */
export function stintsOf(record: MatchRecord, personId: string): Stint[] {
  const played = replay(record);
  const stints = figuresOf(played, personId).stints.map(({ fromMs, toMs }) => {
    const during = findLast(played.periods, each => each.fromMs <= fromMs)!;
    const at = (playedMs: number) => ({
      period: during.period,
      clockMs: playedMs - during.fromMs,
    });
    return {
      personId,
      from: at(fromMs),
      to: toMs === undefined ? undefined : at(toMs),
    };
  });
  const isStartUntimed =
    slotOf(startingLineup(record.players), personId) &&
    !stints.some(({ from }) => isSameMoment(from, KICK_OFF_MOMENT));
  return isStartUntimed
    ? [{ personId, from: KICK_OFF_MOMENT, to: KICK_OFF_MOMENT }, ...stints]
    : stints;
}

/** The last of the stints for which a player stayed on, through every interval, after `to`. */
export function stayedOnFor(
  record: MatchRecord,
  { personId, to }: Omit<Stint, 'from'>,
): Stint | undefined {
  const next =
    to && isPeriodEnd(record, to)
      ? stintsOf(record, personId).find(({ from }) =>
          isSameMoment(from, { period: to.period + 1, clockMs: 0 }),
        )
      : undefined;
  return next && (stayedOnFor(record, next) ?? next);
}

/** From the substitution before an event to the one after it, within its period. */
export function timesAround(
  record: MatchRecord,
  { id, period }: MatchEvent,
): Times {
  const events = replay(record)
    .entries.map(({ event }) => event)
    .filter(
      each => each.id === id || (each.type === 'sub' && each.period === period),
    );
  const index = events.findIndex(each => each.id === id);
  const next = events[index + 1];
  return {
    from: { period, clockMs: events[index - 1]?.clockMs ?? 0 },
    to: next ? { period, clockMs: next.clockMs } : endOfPeriod(record, period),
  };
}

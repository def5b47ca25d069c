import type { Match, MatchRecord } from '../../../domain/match';
import {
  currentPeriodOf,
  isLastPeriod,
  periodOf,
  periodsOf,
  startedExtraTime,
  type Format,
} from '../../../domain/periods';
import { accept, refuse, type Context } from '../../outcome';
import { phaseOf, readClock } from '../queries/reading';
import { endOfPeriod } from '../queries/stints';
import { replay } from '../replay';
import type { PeriodFigures } from '../replay/state';
import { pausedAt, pulledBackTo, shiftedClock } from './clock';
import { commit, type Command } from './command';
import { progressOf } from './journal';
import { eventAfter, eventsEndingAt } from './periodLength';
import { isOverfull, TOO_MANY_EVENTS } from './revise';

/** Why a period that has started does not fit the format. */
function refusalIfCutOff(
  record: MatchRecord,
  wanted: Format,
  { period, timeouts }: PeriodFigures,
) {
  const where = { format: record.match, period };
  const planned = periodsOf(wanted)[period - 1];
  if (planned?.isExtra !== periodOf(record.match, period).isExtra) {
    return refuse({ code: 'periodHasStarted', ...where });
  }
  const late = eventAfter(record, { period, clockMs: planned.lengthMs });
  if (late) {
    const { type, clockMs } = late;
    return refuse({ code: 'eventCutOff', ...where, type, clockMs });
  }
  const taken = Math.max(timeouts.for, timeouts.against);
  return taken > planned.timeouts
    ? refuse({ code: 'timeoutsTaken', ...where, taken })
    : undefined;
}

/** A period that ran its full length runs the new one. One that was ended early is only ever cut. */
function withEndsMoved(record: MatchRecord, wanted: Format, context: Context) {
  let { events, match } = record;
  for (const { period } of replay(record).periods) {
    const endMs = endOfPeriod(record, period)?.clockMs;
    const { lengthMs } = periodOf(wanted, period);
    const at = { period, clockMs: lengthMs };
    if (endMs === undefined) {
      const isOver = readClock(record, context.now) >= lengthMs;
      events = isOver ? pulledBackTo(at, events) : events;
      match = isOver
        ? pausedAt(match, lengthMs)
        : shiftedClock(record, 0, context.now);
    } else if (
      endMs !== lengthMs &&
      endMs >= Math.min(lengthMs, periodOf(match, period).lengthMs)
    ) {
      events = eventsEndingAt({ ...record, events }, at, context);
      match =
        period === match.currentPeriod ? pausedAt(match, lengthMs) : match;
    }
  }
  return { events, match };
}

/** Extra time that has not started was agreed for the old end of the match. */
const extraTimeIn = (format: Format, match: Match) =>
  format.settingsSnapshot.periods === match.settingsSnapshot.periods
    ? match.extraTime && (format.extraTime ?? match.extraTime)
    : startedExtraTime(match);

/** Gives one match a format of its own, as far as what has been played allows. */
export const changeFormat =
  (format: Format): Command =>
  (record, context) => {
    const wanted = {
      settingsSnapshot: format.settingsSnapshot,
      extraTime: extraTimeIn(format, record.match),
      ownFormat: true,
    };
    if (record.match.status === 'setup') {
      return accept({ ...record, match: { ...record.match, ...wanted } });
    }
    const refusal = replay(record)
      .periods.map(period => refusalIfCutOff(record, wanted, period))
      .find(Boolean);
    if (refusal) {
      return refusal;
    }
    const moved = withEndsMoved(record, wanted, context);
    const match = { ...moved.match, ...wanted };
    // An interval with no period to follow goes back into the last one, for the coach to end the match.
    const events =
      phaseOf(record) === 'interval' && isLastPeriod(match)
        ? moved.events.filter(({ type, period }) =>
            type === 'periodEnd'
              ? period < match.currentPeriod
              : period <= match.currentPeriod,
          )
        : moved.events;
    if (isOverfull({ ...record, match, events })) {
      return TOO_MANY_EVENTS;
    }
    const movesClock =
      phaseOf(record) !== 'playing' ||
      readClock(record, context.now) >= currentPeriodOf(match).lengthMs;
    return commit(
      record,
      { match, events },
      { code: 'format' },
      movesClock ? { progress: progressOf(record) } : undefined,
    );
  };

import findLast from 'lodash/findLast';
import partition from 'lodash/partition';
import pick from 'lodash/pick';
import type { MatchRecord } from '../../../domain/match';
import { periodOf } from '../../../domain/periods';
import { wholeSecondsMs, type Moment } from '../../../domain/time';
import { refuse, type Context } from '../../outcome';
import { createEvents, inMatchOrder, isIntervalCard } from '../events';
import { endOfPeriod } from '../queries/stints';
import { pulledBackTo } from './clock';
import { commit, type Command } from './command';
import { progressOf } from './journal';

/** A period's whistle with the cards shown after it, and all other events. */
const splitAtWhistle = ({ events }: MatchRecord, period: number) =>
  partition(
    events,
    event =>
      event.period === period &&
      (event.type === 'periodEnd' || isIntervalCard(events, event)),
  );

/** The period's last event in play, if it falls in a later second than this one. */
export function eventAfter(record: MatchRecord, { period, clockMs }: Moment) {
  const [, others] = splitAtWhistle(record, period);
  const last = findLast(inMatchOrder(others), { period });
  return last && wholeSecondsMs(last.clockMs) > clockMs ? last : undefined;
}

/** The events, with a finished period's end moved to this moment. */
export function eventsEndingAt(
  record: MatchRecord,
  at: Moment,
  context: Context,
) {
  const [closing, others] = splitAtWhistle(record, at.period);
  const [earlier, later] = partition(
    others,
    event => event.period <= at.period,
  );
  return [
    ...pulledBackTo(at, earlier),
    // A file from elsewhere may have no period markers.
    ...(closing.length > 0
      ? closing.map(event => ({ ...event, ...at }))
      : createEvents(record.match.id, at, [{ type: 'periodEnd' }], context)),
    ...later,
  ];
}

/** Moves the end of a finished period. Those on court at the whistle gain or lose the time. */
export const correctPeriodEnd =
  ({ period, clockMs }: Moment): Command =>
  (record, context) => {
    const { match } = record;
    const { lengthMs } = periodOf(match, period);
    if (!endOfPeriod(record, period)) {
      return refuse({ code: 'periodNotOver' });
    }
    if (clockMs > lengthMs) {
      return refuse({ code: 'periodTooLong', lengthMs });
    }
    const at = { period, clockMs };
    const late = eventAfter(record, at);
    if (late) {
      return refuse({
        code: 'periodTooShort',
        ...pick(late, 'type', 'clockMs'),
      });
    }
    const events = eventsEndingAt(record, at, context);
    const action = { code: 'periodLength' } as const;
    return period === match.currentPeriod
      ? commit(record, { events, match: { ...match, clockMs } }, action, {
          progress: progressOf(record),
        })
      : commit(record, { events }, action);
  };

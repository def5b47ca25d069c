import findLast from 'lodash/findLast';
import partition from 'lodash/partition';
import pick from 'lodash/pick';
import { periodOf } from '../../../domain/periods';
import { wholeSecondsMs, type Moment } from '../../../domain/time';
import { refuse } from '../../outcome';
import { createEvents, inMatchOrder, isIntervalCard } from '../events';
import { endOfPeriod } from '../queries/stints';
import { pulledBackTo } from './clock';
import { commit, type Command } from './command';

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
    const [closing, others] = partition(
      record.events,
      event =>
        event.period === period &&
        (event.type === 'periodEnd' || isIntervalCard(record.events, event)),
    );
    const last = findLast(inMatchOrder(others), { period });
    if (last && wholeSecondsMs(last.clockMs) > clockMs) {
      return refuse({
        code: 'periodTooShort',
        ...pick(last, 'type', 'clockMs'),
      });
    }
    const at = { period, clockMs };
    const events = [
      ...pulledBackTo(
        at,
        others.filter(event => event.period <= period),
      ),
      // A file from elsewhere may have no period markers.
      ...(closing.length > 0
        ? closing.map(event => ({ ...event, clockMs }))
        : createEvents(match.id, at, [{ type: 'periodEnd' }], context)),
      ...others.filter(event => event.period > period),
    ];
    const action = { code: 'periodLength' } as const;
    return period === match.currentPeriod
      ? commit(record, { events, match: { ...match, clockMs } }, action, {
          progress: pick(match, 'status', 'currentPeriod', 'clockMs'),
        })
      : commit(record, { events }, action);
  };

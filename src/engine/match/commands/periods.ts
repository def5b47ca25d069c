import clamp from 'lodash/clamp';
import type { Action } from '../../../domain/actions';
import type { Match, MatchEvent, MatchRecord } from '../../../domain/match';
import {
  currentPeriodOf,
  isLastPeriod,
  startedExtraTime,
} from '../../../domain/periods';
import { wholeSecondsMs } from '../../../domain/time';
import { refuse, type Context } from '../../outcome';
import { penaltiesOf } from '../../shootout/standing';
import { createEvents } from '../events';
import { isTimeUp, phaseOf, readClock } from '../queries/reading';
import { latestPeriod, replay } from '../replay';
import { NOT_IN_PLAY, pausedAt, pulledBackTo } from './clock';
import { commit, type Command } from './command';
import { withEntriesCaughtUp } from './forgottenClock';

type Progress = Pick<
  Match,
  'status' | 'currentPeriod' | 'clockMs' | 'extraTime' | 'shootout'
>;

function moveOn(
  record: MatchRecord,
  { now }: Context,
  action: Action,
  progress: Partial<Progress>,
  events: MatchEvent[],
) {
  const { status, currentPeriod } = record.match;
  const before = { status, currentPeriod, clockMs: readClock(record, now) };
  const { clockMs } = { ...before, ...progress };
  const match = pausedAt({ ...record.match, ...progress }, clockMs);
  return commit(record, { match, events }, action, { progress: before });
}

const latestWhistle = ({ match, events }: MatchRecord) =>
  events.find(
    ({ type, period }) =>
      type === 'periodEnd' && period === match.currentPeriod,
  );

/** Ends the period at this clock time, or on the second of its last event, unless it is over already. */
export const stopPlay =
  (atMs: number, action: Action, next: Partial<Progress>): Command =>
  (record, context) => {
    const { id, currentPeriod: period } = record.match;
    if (latestWhistle(record)) {
      // Changes made for a period that never starts never happened.
      const played = record.events.filter(event => event.period <= period);
      return moveOn(record, context, action, next, played);
    }
    const { lengthMs } = currentPeriodOf(record.match);
    const clockMs = clamp(
      atMs,
      wholeSecondsMs(latestPeriod(replay(record)).lastEventMs),
      lengthMs,
    );
    const at = { period, clockMs };
    const endsPlay = next.status === 'finished' || next.shootout;
    const cutShort = endsPlay && clockMs < lengthMs ? true : undefined;
    return moveOn(record, context, action, { ...next, clockMs }, [
      // An event at 18:40.6 must not turn "Count 18:40 played" into 18:41.
      ...pulledBackTo(at, withEntriesCaughtUp(record, clockMs, context.now)),
      ...createEvents(id, at, [{ type: 'periodEnd', cutShort }], context),
    ]);
  };

/** Extra time that has not started, and a shoot-out with no kick, are dropped. */
export const endMatch =
  (atMs: number): Command =>
  (record, context) => {
    const { match } = record;
    const finished = {
      status: 'finished',
      extraTime: startedExtraTime(match),
      shootout: penaltiesOf(match) && match.shootout,
    } as const;
    return match.status === 'live'
      ? stopPlay(atMs, { code: 'matchEnd' }, finished)(record, context)
      : NOT_IN_PLAY;
  };

/** The last period ends the match. */
export const endPeriod =
  (atMs: number): Command =>
  (record, context) => {
    if (phaseOf(record) !== 'playing') {
      return NOT_IN_PLAY;
    }
    const end = isLastPeriod(record.match)
      ? endMatch(atMs)
      : stopPlay(atMs, { code: 'periodEnd' }, {});
    return end(record, context);
  };

export const startPeriod: Command = (record, context) => {
  if (phaseOf(record) !== 'interval' || isLastPeriod(record.match)) {
    return refuse({ code: 'noPeriodToStart' });
  }
  const at = { period: record.match.currentPeriod + 1, clockMs: 0 };
  const progress = { currentPeriod: at.period, clockMs: 0 };
  return moveOn(record, context, { code: 'periodStart' }, progress, [
    ...record.events,
    ...createEvents(record.match.id, at, [{ type: 'periodStart' }], context),
  ]);
};

/** Goes back to the interval if play stopped there, else into the last period, paused. */
export const resumePlay =
  (action: Action, next: Partial<Progress>): Command =>
  (record, context) => {
    const whistle = latestWhistle(record);
    const wasCutShort = whistle?.cutShort && !isTimeUp(record, context.now);
    const events =
      isLastPeriod(record.match) || wasCutShort
        ? record.events.filter(event => event !== whistle)
        : record.events;
    return moveOn(record, context, action, next, events);
  };

/** A match that ended in a shoot-out goes back into that. */
export const reopenMatch: Command = (record, context) => {
  const { match } = record;
  if (match.status !== 'finished') {
    return refuse({ code: 'notFinished' });
  }
  if (match.untimed) {
    return refuse({ code: 'untimed' });
  }
  const action = { code: 'reopening' } as const;
  const live = { status: 'live' } as const;
  return match.shootout
    ? stopPlay(match.clockMs, action, live)(record, context)
    : resumePlay(action, live)(record, context);
};

import clamp from 'lodash/clamp';
import type { Action } from '../../../domain/actions';
import type { Match, MatchEvent, MatchRecord } from '../../../domain/match';
import { currentPeriodOf, isLastPeriod } from '../../../domain/periods';
import { wholeSecondsMs } from '../../../domain/time';
import { refuse, type Context } from '../../outcome';
import { createEvents } from '../events';
import { isTimeUp, phaseOf, readClock } from '../queries/reading';
import { latestPeriod, replay } from '../replay';
import { NOT_IN_PLAY, pausedAt, pulledBackTo } from './clock';
import { commit, type Command } from './command';

type Progress = Pick<Match, 'status' | 'currentPeriod' | 'clockMs'>;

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

const close =
  (atMs: number, status: Match['status']): Command =>
  (record, context) => {
    if (phaseOf(record) !== 'playing') {
      return NOT_IN_PLAY;
    }
    const { id, currentPeriod: period } = record.match;
    const clockMs = clamp(
      atMs,
      wholeSecondsMs(latestPeriod(replay(record)).lastEventMs),
      currentPeriodOf(record.match).lengthMs,
    );
    const at = { period, clockMs };
    const code = status === 'finished' ? 'matchEnd' : 'periodEnd';
    return moveOn(record, context, { code }, { status, clockMs }, [
      // An event at 18:40.6 must not turn "Count 18:40 played" into 18:41.
      ...pulledBackTo(at, record.events),
      ...createEvents(id, at, [{ type: 'periodEnd' }], context),
    ]);
  };

/** Ends the period at this clock time, or on the second of its last event. The last period ends the match. */
export const endPeriod =
  (atMs: number): Command =>
  (record, context) =>
    close(atMs, isLastPeriod(record.match) ? 'finished' : 'live')(
      record,
      context,
    );

export const endMatch =
  (atMs: number): Command =>
  (record, context) => {
    if (phaseOf(record) !== 'interval') {
      return close(atMs, 'finished')(record, context);
    }
    // Changes made for a period that never starts never happened.
    const played = record.events.filter(
      ({ period }) => period <= record.match.currentPeriod,
    );
    return moveOn(
      record,
      context,
      { code: 'matchEnd' },
      { status: 'finished' },
      played,
    );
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

/** Goes back to the interval if the match ended there, else into its last period, paused. */
export const reopenMatch: Command = (record, context) => {
  const { match, events } = record;
  if (match.status !== 'finished') {
    return refuse({ code: 'notFinished' });
  }
  if (match.untimed) {
    return refuse({ code: 'untimed' });
  }
  const whistle = events.find(
    ({ type, period }) =>
      type === 'periodEnd' && period === match.currentPeriod,
  );
  const wasCutShort =
    !isTimeUp(record, context.now) &&
    record.journal.some(
      entry =>
        entry.action.code === 'matchEnd' &&
        entry.events.remove.some(id => id === whistle?.id),
    );
  const kept =
    isLastPeriod(match) || wasCutShort
      ? events.filter(event => event !== whistle)
      : events;
  return moveOn(
    record,
    context,
    { code: 'reopening' },
    { status: 'live' },
    kept,
  );
};

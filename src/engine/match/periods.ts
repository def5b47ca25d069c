import clamp from 'lodash/clamp';
import type { Match, MatchEvent, MatchRecord } from '../../domain/match';
import { refuse, type Context } from '../outcome';
import { NOT_IN_PLAY, pausedAt } from './clock';
import { commit, type Command } from './command';
import { createEvents } from './events';
import { phaseOf, readClock } from './reading';
import { periodLengthMs } from './time';
import { latestPeriod, replay } from './replay';

type Progress = Pick<Match, 'status' | 'currentPeriod' | 'clockMs'>;

export const isLastPeriod = ({ currentPeriod, settingsSnapshot }: Match) =>
  currentPeriod >= settingsSnapshot.periods;

function moveOn(
  record: MatchRecord,
  { now }: Context,
  label: string,
  progress: Partial<Progress>,
  events: MatchEvent[],
) {
  const { status, currentPeriod } = record.match;
  const before = { status, currentPeriod, clockMs: readClock(record, now) };
  const { clockMs } = { ...before, ...progress };
  const match = pausedAt({ ...record.match, ...progress }, clockMs);
  return commit(record, { match, events }, label, { progress: before });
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
      latestPeriod(replay(record)).lastEventMs,
      periodLengthMs(record.match.settingsSnapshot),
    );
    const label = status === 'finished' ? 'end of match' : 'end of period';
    return moveOn(record, context, label, { status, clockMs }, [
      ...record.events,
      ...createEvents(
        id,
        { period, clockMs },
        [{ type: 'periodEnd' }],
        context,
      ),
    ]);
  };

/** Ends the period at this clock time, or at its last event. The last period ends the match. */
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
      'end of match',
      { status: 'finished' },
      played,
    );
  };

export const startPeriod: Command = (record, context) => {
  if (phaseOf(record) !== 'interval' || isLastPeriod(record.match)) {
    return refuse('There is no period to start.');
  }
  const at = { period: record.match.currentPeriod + 1, clockMs: 0 };
  const progress = { currentPeriod: at.period, clockMs: 0 };
  return moveOn(record, context, 'start of period', progress, [
    ...record.events,
    ...createEvents(record.match.id, at, [{ type: 'periodStart' }], context),
  ]);
};

/** Goes back to the interval if the match ended there, else into its last period, paused. */
export const reopenMatch: Command = (record, context) => {
  const { match, events } = record;
  if (match.status !== 'finished') {
    return refuse('This match is not finished.');
  }
  const endedAtInterval =
    !isLastPeriod(match) &&
    readClock(record, context.now) === periodLengthMs(match.settingsSnapshot);
  const kept = events.filter(
    ({ type, period }) =>
      endedAtInterval || type !== 'periodEnd' || period !== match.currentPeriod,
  );
  return moveOn(record, context, 'reopening', { status: 'live' }, kept);
};

import uniqBy from 'lodash/uniqBy';
import type { MatchRecord } from '../../domain/match';
import { goalsOf } from '../../engine/match/queries/actions';
import { timePlayedMs } from '../../engine/match/queries/reading';
import { replay, type Entry } from '../../engine/match/replay';
import { periodName } from '../periods';
import type { Label } from './drawing';
import { timeAxis } from './timeAxis';

const goalsIn = (record: MatchRecord, period: number) =>
  goalsOf(record).filter(({ event }) => event.period === period);

/** The periods whose goals show that the clock stood still: they share an instant, or all are at 0:00. */
export const periodsWithoutClock = (record: MatchRecord) =>
  replay(record).periods.filter(({ period }) => {
    const goals = goalsIn(record, period);
    return (
      uniqBy(goals, 'playedMs').length < goals.length ||
      goals.at(-1)?.event.clockMs === 0
    );
  });

function byTime(...stretch: Parameters<typeof timeAxis>) {
  const { xOf, labels } = timeAxis(...stretch);
  return { xOf, xOfGoal: ({ playedMs }: Entry) => xOf(playedMs), labels };
}

function byOrder(
  record: MatchRecord,
  left: number,
  right: number,
  period: number,
) {
  const goals = goalsIn(record, period);
  const text = periodName(period, record.match);
  return {
    xOfGoal: (goal: Entry) =>
      left + ((right - left) * (goals.indexOf(goal) + 1)) / (goals.length + 1),
    labels: (y: number): Label[] => [
      { x: (left + right) / 2, y, text, anchor: 'middle' },
    ],
  };
}

/** Where each goal stands. If a period had no clock, all get equal room, and its goals are spaced evenly. */
export function goalsAxis(record: MatchRecord, left: number, right: number) {
  const { periods } = replay(record);
  const unclocked = periodsWithoutClock(record);
  if (unclocked.length === 0 && timePlayedMs(record) > 0) {
    const { xOf, ...axis } = byTime(record, left, right);
    return { ...axis, periodStarts: periods.map(({ fromMs }) => xOf(fromMs)) };
  }
  const edge = (index: number) =>
    left + ((right - left) * index) / periods.length;
  const isTimed = periods.map(
    period => !unclocked.includes(period) && period.toMs !== period.fromMs,
  );
  const axes = periods.map((period, index) =>
    isTimed[index]
      ? byTime(record, edge(index), edge(index + 1), [period])
      : byOrder(record, edge(index), edge(index + 1), period.period),
  );
  return {
    xOfGoal: (goal: Entry) => axes[goal.event.period - 1]!.xOfGoal(goal),
    periodStarts: periods.map((_, index) => edge(index)),
    // Where two timed periods meet, the second one's start stands for both.
    labels: (y: number) =>
      axes.flatMap((axis, index) =>
        axis
          .labels(y)
          .filter(({ anchor }) => anchor !== 'end' || !isTimed[index + 1]),
      ),
  };
}

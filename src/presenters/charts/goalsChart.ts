import { t } from '@lingui/core/macro';
import range from 'lodash/range';
import { sideOf, type Side } from '../../domain/eventKinds';
import type { MatchRecord } from '../../domain/match';
import { goalsOf } from '../../engine/match/queries/actions';
import { timePlayedMs } from '../../engine/match/queries/reading';
import { replay, type Entry } from '../../engine/match/replay';
import { formatScore } from '../figures';
import { periodScores } from '../matchFacts';
import { periodName } from '../periods';
import type { Cast } from '../timeline';
import {
  box,
  diamond,
  drawing,
  path,
  type Drawing,
  type Label,
  type Legend,
  type Point,
  type Shape,
} from './drawing';
import { timeAxis } from './timeAxis';

const MARGIN = { left: 24, right: 8, top: 10, foot: 24 };
const MOST_GRID_STEPS = 5;
/** Beyond this many goals, their marks would hide the lines. */
const MOST_MARKS = 30;
/** Level scores are drawn this far to either side, so that both lines show. */
const NUDGE = { for: -1.25, against: 1.25 };
const PENS = {
  for: {
    line: { stroke: 'action', strokeWidth: 3 },
    mark: { fill: 'action', stroke: 'action', strokeWidth: 2 },
  },
  against: {
    line: { stroke: 'textSecond', strokeWidth: 2, dashes: '5 3' },
    mark: { fill: 'card', stroke: 'textSecond', strokeWidth: 2 },
  },
} as const;

function hasGoalTimes(record: MatchRecord) {
  const goals = goalsOf(record);
  return goals.length > 0
    ? goals.some(({ event }) => event.clockMs > 0)
    : timePlayedMs(record) > 0;
}

function byTime(record: MatchRecord, left: number, right: number) {
  const { xOf, labels } = timeAxis(record, left, right);
  return {
    xOfGoal: ({ playedMs }: Entry) => xOf(playedMs),
    periodStarts: replay(record).periods.map(({ fromMs }) => xOf(fromMs)),
    labels,
  };
}

/** Without a clock, periods get equal room and their goals are spaced evenly. */
function byOrder(record: MatchRecord, left: number, right: number) {
  const { periods } = replay(record);
  const goals = goalsOf(record);
  const xOf = (period: number, share: number) =>
    left + ((right - left) * (period - 1 + share)) / periods.length;
  return {
    xOfGoal(goal: Entry) {
      const { period } = goal.event;
      const peers = goals.filter(({ event }) => event.period === period);
      return xOf(period, (peers.indexOf(goal) + 1) / (peers.length + 1));
    },
    periodStarts: periods.map(({ period }) => xOf(period, 0)),
    labels: (y: number) =>
      periods.map(({ period }): Label => ({
        x: xOf(period, 0.5),
        y,
        text: periodName(period, record.match),
        anchor: 'middle',
      })),
  };
}

/** Round counts from zero, the last of which is no less than `most`. */
function gridCounts(most: number) {
  const step =
    [1, 2, 5, 10, 20, 50, 100].find(each => most <= each * MOST_GRID_STEPS) ??
    500;
  return range(0, Math.max(most, 2) + step, step);
}

const series = (side: Side, line: string, marks: Point[], radius = 4) => [
  { ...PENS[side].line, d: line },
  { ...PENS[side].mark, d: marks.map(at => diamond(at, radius)).join('') },
];

const sample = (side: Side) =>
  drawing(28, 12, series(side, 'M0 6H28', [{ x: 14, y: 6 }]));

export const goalsLegend = ({ teamName, opponentName }: Cast): Legend => [
  { label: teamName, sample: sample('for') },
  { label: opponentName, sample: sample('against') },
];

/** Each side's score as a stepped line, with the lead shaded between them. */
export function goalsChart(
  record: MatchRecord,
  width: number,
  height: number,
): Drawing {
  const { left, top } = MARGIN;
  const [right, foot] = [width - MARGIN.right, height - MARGIN.foot];
  const { score: final } = replay(record);
  const counts = gridCounts(Math.max(final.for, final.against));
  const yOf = (count: number) =>
    foot - ((foot - top) * count) / Math.max(...counts);
  const axis = (hasGoalTimes(record) ? byTime : byOrder)(record, left, right);
  const goals = goalsOf(record).map(goal => {
    const side = sideOf(goal.event);
    const y = yOf(goal.score[side]) + NUDGE[side];
    return { x: axis.xOfGoal(goal), y, side, score: goal.score };
  });

  const lead = (sign: number) =>
    goals
      .map(({ x, score }, index) =>
        Math.sign(score.for - score.against) === sign
          ? box(
              x,
              yOf(score.for),
              goals[index + 1]?.x ?? right,
              yOf(score.against),
            )
          : '',
      )
      .join('');
  function scoreLine(side: Side) {
    const own = goals.filter(goal => goal.side === side);
    const steps = own.map(({ x, y }) => path`H${x}V${y}`).join('');
    return series(
      side,
      path`M${left} ${foot + NUDGE[side]}` + steps + path`H${right}`,
      goals.length > MOST_MARKS ? [] : own,
      goals.length > MOST_MARKS / 2 ? 2.5 : undefined,
    );
  }
  const grid = counts.map(count => path`M${left} ${yOf(count)}H${right}`);
  const intervals = axis.periodStarts
    .slice(1)
    .map(x => path`M${x} ${top - 6}V${foot + 6}`);
  const shapes: Shape[] = [
    { d: lead(1), fill: 'actionTint' },
    { d: lead(-1), fill: 'redTint' },
    { d: grid.join(''), stroke: 'hairline' },
    { d: intervals.join(''), stroke: 'textSecond', dashes: '2 3' },
    ...scoreLine('against'),
    ...scoreLine('for'),
  ];
  const countLabels = counts.map((count): Label => ({
    x: left - 7,
    y: yOf(count) + 4,
    text: String(count),
    anchor: 'end',
  }));
  return drawing(width, height, shapes, [
    ...countLabels,
    ...axis.labels(height - 3),
  ]);
}

/** Says so when the chart is not drawn to time. */
export const goalsCaveat = (record: MatchRecord) =>
  goalsOf(record).length > 0 && !hasGoalTimes(record)
    ? t`The clock was not running, so goals are shown in order.`
    : undefined;

/** The chart's facts in words. */
export function goalsSummary(record: MatchRecord, cast: Cast) {
  const leads = goalsOf(record).map(({ score }) => score.for - score.against);
  if (leads.length === 0) {
    return t`Neither team scored.`;
  }
  const led = (name: string, most: number) =>
    most > 0 ? t`${name} led by up to ${most}.` : t`${name} never led.`;
  return [
    `${cast.teamName} ${formatScore(replay(record).score)} ${cast.opponentName}.`,
    ...periodScores(record).map(({ name, score }) => `${name}: ${score}.`),
    led(cast.teamName, Math.max(...leads)),
    led(cast.opponentName, -Math.min(...leads)),
  ].join(' ');
}

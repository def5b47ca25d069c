import { t } from '@lingui/core/macro';
import range from 'lodash/range';
import { sideOf, type Side } from '../../domain/eventKinds';
import type { MatchRecord } from '../../domain/match';
import { goalsOf } from '../../engine/match/queries/actions';
import { replay } from '../../engine/match/replay';
import { isolated, listInWords } from '../../i18n/phrases';
import { periodScores, scoreLine } from '../matchFacts';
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
import { goalsAxis, periodsWithoutClock } from './goalsAxis';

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
  const axis = goalsAxis(record, left, right);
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
  function steppedLine(side: Side) {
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
    ...steppedLine('against'),
    ...steppedLine('for'),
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
export function goalsCaveat(record: MatchRecord) {
  const names = periodsWithoutClock(record).map(({ period }) =>
    periodName(period, record.match),
  );
  return names.length > 0
    ? t`${listInWords(names)}: the clock was not running, so goals are shown in order.`
    : undefined;
}

/** The chart's facts in words. */
export function goalsSummary(record: MatchRecord, cast: Cast) {
  const leads = goalsOf(record).map(({ score }) => score.for - score.against);
  if (leads.length === 0) {
    return t`Neither team scored.`;
  }
  const led = (name: string, most: number) =>
    most > 0 ? t`${name} led by up to ${most}.` : t`${name} never led.`;
  return [
    `${scoreLine(record, cast)}.`,
    ...periodScores(record).map(({ name, score }) => `${name}: ${score}.`),
    led(isolated(cast.teamName), Math.max(...leads)),
    led(isolated(cast.opponentName), -Math.min(...leads)),
  ].join(' ');
}

import { plural, t } from '@lingui/core/macro';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { SLOTS, type MatchRecord } from '../../domain/match';
import type { Person } from '../../engine/match/queries/people';
import type { PlayerLine } from '../../engine/match/queries/playerLines';
import { replay } from '../../engine/match/replay';
import type { Span } from '../../engine/match/replay/figures';
import { formatDuration } from '../figures';
import { nameInText } from '../people';
import {
  box,
  diamond,
  drawing,
  path,
  type Legend,
  type Shape,
} from './drawing';
import { timeAxis } from './timeAxis';

const HEIGHT = 16;
const SCALE_BASELINE = HEIGHT - 4;
const MARK_RADIUS = 5;
/** Room at both ends for a goal's mark. */
const MARGIN = MARK_RADIUS + 1;
/** The shortest stint still shows. */
const THINNEST_BAR = 1;

export const noMinutesNote = () =>
  t`The clock never ran, so there are no stints to show.`;

/** One player's stints, `top` points down the drawing. */
type Lane = { person: Person; stints: Span[]; top: number };

export type TrackChange = { person: Person; was: Span[]; is: Span[] };

const topInRow = (index: number, rowHeight: number) =>
  (index + 0.5) * rowHeight - HEIGHT / 2;

const goalMarks = (places: { x: number; top: number }[]): Shape => ({
  d: places
    .map(({ x, top }) => diamond({ x, y: top + HEIGHT / 2 }, MARK_RADIUS))
    .join(''),
  fill: 'signal',
  stroke: 'ink',
  strokeWidth: 1.25,
});

export const rotationLegend = (): Legend => [
  {
    label: t`On court`,
    sample: drawing(18, 10, [{ d: box(0, 0, 18, 10), fill: 'blue' }]),
  },
  {
    label: t`Goal`,
    sample: drawing(2 * MARGIN, HEIGHT, [goalMarks([{ x: MARGIN, top: 0 }])]),
  },
];

/** The parts of `spans` that none of `others` covers. */
const uncovered = (spans: Span[], others: Span[], endMs: number) =>
  others.reduce(
    (left, { fromMs: cutFromMs, toMs: cutToMs = endMs }) =>
      left
        .flatMap(({ fromMs, toMs = endMs }) => [
          { fromMs, toMs: Math.min(toMs, cutFromMs) },
          { fromMs: Math.max(fromMs, cutToMs), toMs },
        ])
        .filter(({ fromMs, toMs }) => fromMs < toMs),
    spans,
  );

/** A scale of minutes, and under it a track of stints and goals for any player. */
export function rotationChart(record: MatchRecord, width: number) {
  const { periods, entries } = replay(record);
  const { totalMs, xOf, labels } = timeAxis(record, MARGIN, width - MARGIN);
  const goals = entries.filter(({ event }) => event.type === 'goal');
  const bar = ({ fromMs, toMs = totalMs }: Span, top: number) =>
    box(
      xOf(fromMs),
      top,
      Math.max(xOf(toMs), xOf(fromMs) + THINNEST_BAR),
      top + HEIGHT,
    );
  const outlines = (spans: Span[], others: Span[], top: number) =>
    uncovered(spans, others, totalMs)
      .map(({ fromMs, toMs = totalMs }) =>
        box(xOf(fromMs), top + 1, xOf(toMs), top + HEIGHT - 1),
      )
      .join('');
  const stintBars = (lanes: Lane[]) =>
    lanes
      .flatMap(({ stints, top }) => stints.map(span => bar(span, top)))
      .join('');
  const intervals = ({ top }: Lane) =>
    periods
      .slice(1)
      .map(({ fromMs }) => path`M${xOf(fromMs)} ${top}V${top + HEIGHT}`);
  function tracks(lanes: Lane[]): Shape[] {
    const [guests, squad] = partition(lanes, ({ person }) => person.isGuest);
    return [
      {
        d: lanes.map(({ top }) => bar({ fromMs: 0 }, top)).join(''),
        fill: 'inset',
      },
      { d: stintBars(squad), fill: 'blue' },
      { d: stintBars(guests), fill: 'guest' },
      {
        d: lanes.flatMap(intervals).join(''),
        stroke: 'card',
        strokeWidth: 1.5,
      },
    ];
  }
  const withGoals = (lanes: Lane[]) => [
    ...tracks(lanes),
    goalMarks(
      lanes.flatMap(({ person, top }) =>
        goals
          .filter(({ event }) => event.playerId === person.id)
          .map(({ playedMs }) => ({ x: xOf(playedMs), top })),
      ),
    ),
  ];

  return {
    /** Tracks after a correction, with the time gained and lost marked, over the scale. */
    changes(changes: TrackChange[], rowHeight: number) {
      const lanes = changes.map(({ person, was, is }, index) => ({
        person,
        was,
        stints: is,
        top: topInRow(index, rowHeight),
      }));
      const foot = changes.length * rowHeight;
      return drawing(
        width,
        foot + HEIGHT,
        [
          ...tracks(lanes),
          {
            d: lanes
              .map(({ was, stints, top }) => outlines(was, stints, top))
              .join(''),
            stroke: 'textSecond',
            strokeWidth: 1.5,
            dashes: '4 3',
          },
          {
            d: lanes
              .map(({ was, stints, top }) => outlines(stints, was, top))
              .join(''),
            fill: 'signal',
            stroke: 'ink',
            strokeWidth: 2,
          },
        ],
        labels(foot + SCALE_BASELINE),
      );
    },
    scale: drawing(width, HEIGHT, [], labels(SCALE_BASELINE)),
    trackOf: ({ person, stints }: PlayerLine) =>
      drawing(width, HEIGHT, withGoals([{ person, stints, top: 0 }])),
    /** The scale and every track as one drawing, each in the middle of a row. */
    stacked(lines: PlayerLine[], rowHeight: number) {
      const lanes = lines.map(({ person, stints }, index) => ({
        person,
        stints,
        top: topInRow(index + 1, rowHeight),
      }));
      return drawing(
        width,
        (lines.length + 1) * rowHeight,
        withGoals(lanes),
        labels(topInRow(0, rowHeight) + SCALE_BASELINE),
      );
    },
  };
}

/** Starters from the goal outward, then the rest as they came on, so that a four reads as a block. */
export const inOrderOfPlay = (lines: PlayerLine[]) =>
  sortBy(lines, [
    ({ startSlot }) => startSlot && SLOTS.indexOf(startSlot),
    ({ stints }) => stints[0]?.fromMs,
  ]);

/** The chart's facts in words. */
export const rotationSummary = (lines: PlayerLine[]) =>
  lines
    .map(({ person, appeared, playedMs, stints }) =>
      appeared
        ? t`${nameInText(person)}: ${formatDuration(playedMs)} in ${plural(stints.length, { one: '# stint', other: '# stints' })}.`
        : t`${nameInText(person)} did not play.`,
    )
    .join(' ');

import { plural, t } from '@lingui/core/macro';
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
const MARK_RADIUS = 5;
/** Room at both ends for a goal's mark. */
const MARGIN = MARK_RADIUS + 1;
/** The shortest stint still shows. */
const THINNEST_BAR = 1;

export const noMinutesNote = () =>
  t`The clock never ran, so there are no stints to show.`;

const goalMarks = (xs: number[]): Shape => ({
  d: xs.map(x => diamond({ x, y: HEIGHT / 2 }, MARK_RADIUS)).join(''),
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
    sample: drawing(2 * MARGIN, HEIGHT, [goalMarks([MARGIN])]),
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
  const bar = ({ fromMs, toMs = totalMs }: Span) =>
    box(
      xOf(fromMs),
      0,
      Math.max(xOf(toMs), xOf(fromMs) + THINNEST_BAR),
      HEIGHT,
    );
  const outlines = (spans: Span[], others: Span[]) =>
    uncovered(spans, others, totalMs)
      .map(({ fromMs, toMs = totalMs }) =>
        box(xOf(fromMs), 1, xOf(toMs), HEIGHT - 1),
      )
      .join('');
  const intervals = periods
    .slice(1)
    .map(({ fromMs }) => path`M${xOf(fromMs)} 0V${HEIGHT}`);
  const track = ({ isGuest }: Person, stints: Span[]): Shape[] => [
    { d: bar({ fromMs: 0 }), fill: 'inset' },
    { d: stints.map(bar).join(''), fill: isGuest ? 'guest' : 'blue' },
    { d: intervals.join(''), stroke: 'card', strokeWidth: 1.5 },
  ];

  return {
    /** A track after a correction, with the time gained and lost marked. */
    changeOf: (person: Person, was: Span[], is: Span[]) =>
      drawing(width, HEIGHT, [
        ...track(person, is),
        {
          d: outlines(was, is),
          stroke: 'textSecond',
          strokeWidth: 1.5,
          dashes: '4 3',
        },
        { d: outlines(is, was), fill: 'signal', stroke: 'ink', strokeWidth: 2 },
      ]),
    scale: drawing(width, HEIGHT, [], labels(HEIGHT - 4)),
    trackOf: ({ person, stints }: PlayerLine) =>
      drawing(width, HEIGHT, [
        ...track(person, stints),
        goalMarks(
          goals
            .filter(({ event }) => event.playerId === person.id)
            .map(({ playedMs }) => xOf(playedMs)),
        ),
      ]),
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

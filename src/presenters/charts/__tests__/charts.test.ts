import fc from 'fast-check';
import { liveMatch, ms } from '../../../../test/builders';
import {
  atHalfTime,
  halfWithoutClock,
  highScoring,
  withoutClock,
  wonMatch,
} from '../../../../test/finishedMatches';
import { peopleOf } from '../../../engine/match/queries/people';
import {
  endMatch,
  endPeriod,
  startPeriod,
} from '../../../engine/match/commands/periods';
import { playerLines } from '../../../engine/match/queries/playerLines';
import { goalsCaveat, goalsChart, goalsSummary } from '../goalsChart';
import {
  inOrderOfPlay,
  rotationChart,
  rotationSummary,
} from '../rotationChart';
import { timeAxis } from '../timeAxis';

const NAMES = { teamName: 'Norte', opponentName: 'Sur' };

const linesOf = ({ record }) => playerLines(record, peopleOf(record.players));
const texts = labels => labels.map(({ text }) => text);

/** The corners of each figure in a path. */
function figuresIn({ d = '' } = {}) {
  return d
    .split('M')
    .slice(1)
    .map(figure => {
      let at;
      return `L${figure}`.match(/[LHV][^LHVZ]+/g).map(step => {
        const [first, second] = step.slice(1).split(' ').map(Number);
        const moves = {
          L: { x: first, y: second },
          H: { x: first },
          V: { y: first },
        };
        return (at = { ...at, ...moves[step[0]] });
      });
    });
}

const filled = ({ shapes }, ink) =>
  figuresIn(shapes.find(({ fill }) => fill === ink));

const endedEarly = () =>
  liveMatch()
    .at('6:00')
    .goal(9)
    .run(endPeriod(ms('12:00')))
    .run(startPeriod)
    .at('10:00')
    .goal(7)
    .run(endMatch(ms('18:00')));

describe.each([
  ['0–0', () => liveMatch().nextPeriod().finish()],
  ['15–12', () => highScoring(15, 12)],
  [
    '89–65 in four periods',
    () => highScoring(89, 65, { periods: 4, periodMin: 10 }),
  ],
  [
    'four periods of an hour',
    () => highScoring(2, 3, { periods: 4, periodMin: 60 }),
  ],
  ['periods ended early', endedEarly],
  [
    'three seconds of play',
    () => liveMatch().at('0:03').goal(9).run(endMatch(0)),
  ],
  [
    'goals at the first and last instant',
    () => liveMatch().goal(9).at('20:00').goal(9).finish(),
  ],
  ['half-time', atHalfTime],
  ['one half without a clock', () => halfWithoutClock('20:00')],
  ['a clock that never ran', () => withoutClock()],
  ['full halves counted with no clock', () => withoutClock('20:00')],
])('with %s', (_, play) => {
  const match = play();

  test('everything is drawn inside its chart, and no two labels meet', () => {
    fc.assert(
      fc.property(fc.integer({ min: 240, max: 900 }), fullWidth => {
        const { scale, trackOf, stacked } = rotationChart(
          match.record,
          fullWidth / 2,
        );
        const drawings = [
          goalsChart(match.record, fullWidth, 144),
          scale,
          ...linesOf(match).map(trackOf),
          stacked(linesOf(match), 32),
        ];
        for (const { width, height, shapes, labels } of drawings) {
          const outside = [
            ...shapes.flatMap(figuresIn).flat(),
            ...labels,
          ].filter(
            ({ x, y }) => !(x >= 0 && x <= width && y >= 0 && y <= height),
          );
          const crowded = labels.filter(one =>
            labels.some(
              other =>
                other !== one &&
                Math.abs(other.x - one.x) < 29 &&
                Math.abs(other.y - one.y) < 14,
            ),
          );
          expect([outside, crowded]).toEqual([[], []]);
        }
      }),
      { seed: 4, numRuns: 15 },
    );
  });

  test('each side’s line climbs a step a goal, to its final score on the scale', () => {
    const { shapes, labels } = goalsChart(match.record, 340, 144);
    const grid = figuresIn(shapes.find(({ stroke }) => stroke === 'hairline'));
    const [foot, top] = [grid[0][0].y, grid.at(-1)[0].y];
    const most = Number(labels[grid.length - 1].text);
    const [theirs, ours] = shapes
      .filter(({ fill, strokeWidth }) => !fill && strokeWidth)
      .flatMap(figuresIn);
    for (const [side, line] of Object.entries({ for: ours, against: theirs })) {
      const goals = match.played.score[side];
      expect(line).toHaveLength(2 + 2 * goals);
      expect(
        Math.abs(line.at(-1).y - (foot - ((foot - top) * goals) / most)),
      ).toBeLessThan(1.5);
    }
  });
});

describe('the time axis', () => {
  test('gives unplayed time no room, and keeps the timeline’s minutes', () => {
    const labels = timeAxis(endedEarly().record, 0, 600).labels(0);
    expect(labels.map(({ x, text }) => `${text} at ${x}`)).toEqual([
      '0′ at 0',
      '5′ at 100',
      '10′ at 200',
      '20′ at 240',
      '25′ at 340',
      '30′ at 440',
      '35′ at 540',
      '38′ at 600',
    ]);
  });

  test('ends on the second at which play stopped', () => {
    const { record } = liveMatch().run(endMatch(ms('18:40')));
    expect(texts(timeAxis(record, 0, 300).labels(0))).toEqual([
      '0′',
      '5′',
      '10′',
      '15′',
      '18:40',
    ]);
  });
});

describe('goals over time', () => {
  // 400 points between the margins: ten to a minute.
  const chartOf = ({ record }) => goalsChart(record, 432, 144);
  const minuteAt = ({ x }) => Math.round(x - 24) / 10;

  test('marks each goal at its time, and shades who was ahead', () => {
    const chart = chartOf(wonMatch());
    const starts = ink =>
      filled(chart, ink).map(([corner]) => minuteAt(corner));
    expect(starts('action')).toEqual([4.2, 16.5, 30.8, 38.3]);
    expect(starts('card')).toEqual([2.5, 25.7]);
    expect(starts('actionTint')).toEqual([16.5, 30.8, 38.3]);
    expect(starts('redTint')).toEqual([2.5]);
  });

  test.each(['0:00', '20:00'])(
    'spaces untimed goals in order and says so, with halves ended at %s',
    endsAt => {
      const match = withoutClock(endsAt);
      const chart = chartOf(match);
      const marks = [...filled(chart, 'action'), ...filled(chart, 'card')];
      expect(marks.map(([corner]) => minuteAt(corner))).toEqual([
        6.7, 13.3, 30,
      ]);
      expect(texts(chart.labels).slice(-2)).toEqual(['1st half', '2nd half']);
      expect(goalsCaveat(match.record)).toMatch('shown in order');
    },
  );

  test.each(['0:00', '20:00'])(
    'keeps one half’s times, and spaces out the goals of the other, whose clock never ran and which ended at %s',
    endsAt => {
      const match = halfWithoutClock(endsAt);
      const chart = chartOf(match);
      const marks = [...filled(chart, 'action'), ...filled(chart, 'card')];
      expect(marks.map(([corner]) => minuteAt(corner))).toEqual([
        5, 25, 35, 30,
      ]);
      expect(texts(chart.labels).slice(-2)).toEqual(['20′', '2nd half']);
      expect(goalsCaveat(match.record)).toMatch(/^2nd half: the clock/);
    },
  );

  test('is told in words', () => {
    const { record } = wonMatch();
    expect(goalsSummary(record, NAMES)).toBe(
      'Norte 4–2 Sur. 1st half: 2–1. 2nd half: 2–1. Norte led by up to 2. Sur led by up to 1.',
    );
    expect(goalsCaveat(record)).toBeUndefined();
    expect(goalsSummary(endedEarly().record, NAMES)).toMatch('Sur never led.');
    expect(goalsSummary(liveMatch().finish().record, NAMES)).toBe(
      'Neither team scored.',
    );
  });
});

describe('the rotation', () => {
  const match = wonMatch();
  const lineOf = number =>
    linesOf(match).find(({ person }) => person.number === number);
  const { trackOf, stacked, changes } = rotationChart(match.record, 412);
  const minuteAt = ({ x }) => Math.round(x - 6) / 10;
  const bars = (number, ink) =>
    filled(trackOf(lineOf(number)), ink).map(corners =>
      corners.slice(0, 2).map(minuteAt).join('–'),
    );

  test('draws each stint, up to a sending-off', () => {
    expect(bars(7, 'blue')).toEqual(['0–5', '14–20', '26–32']);
  });

  test('draws a guest in the guests’ colour, with their goal', () => {
    expect(bars(20, 'guest')).toEqual(['0–5', '14–20', '26–34']);
    expect(
      filled(trackOf(lineOf(20)), 'signal').map(([top]) => minuteAt(top)),
    ).toEqual([30.8]);
  });

  const inRows = (drawing, ink) =>
    filled(drawing, ink).map(
      ([first, second]) =>
        `${Math.floor(first.y / 30)}: ${minuteAt(first)}–${minuteAt(second)}`,
    );

  test('stacks each player’s stints and goals in their own row, under the scale', () => {
    const drawing = stacked([7, 20].map(lineOf), 30);
    expect(inRows(drawing, 'blue')).toEqual(['1: 0–5', '1: 14–20', '1: 26–32']);
    expect(inRows(drawing, 'guest')).toEqual([
      '2: 0–5',
      '2: 14–20',
      '2: 26–34',
    ]);
    expect(inRows(drawing, 'signal').at(-1)).toMatch(/^2: 30.8–/);
  });

  test('marks the time that a correction gives, in the row of whoever gains it', () => {
    const [giver, taker] = [7, 21].map(lineOf);
    const [given, ...kept] = giver.stints;
    const drawing = changes(
      [
        { ...giver, was: giver.stints, is: kept },
        { ...taker, was: [], is: [given] },
      ],
      30,
    );
    expect(inRows(drawing, 'blue')).toEqual(['0: 14–20', '0: 26–32']);
    expect(inRows(drawing, 'signal')).toEqual(['1: 0–5']);
  });

  test('lists starters, then substitutes as they came on, then the unused', () => {
    expect(
      inOrderOfPlay(linesOf(match)).map(({ person }) => person.number),
    ).toEqual([1, 4, 7, 20, 9, 2, 5, 8, 10, 3, 6, 11, 13, 21]);
  });

  test('is told in words, which name guests as guests', () => {
    expect(rotationSummary([3, 20, 21].map(lineOf))).toBe(
      'Nico: 4:00 in 1 stint. Leo (Guest): 19:00 in 3 stints. Tiago (Guest) did not play.',
    );
  });
});

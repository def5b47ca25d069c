import { LEO, liveMatch, SQUAD, TIAGO } from '../../../../../test/builders';
import { pauseClock, startClock } from '../../commands/clock';
import { startPeriod } from '../../commands/periods';

export const EVERYONE = [...SQUAD, LEO, TIAGO].map(({ number }) => number);

const BEATS_IN_PERIOD = 14;
const BEAT_MS = 80_000;

/**
 * What really happened, as plain data. Each beat has a time, perhaps an event,
 * and the shirt numbers on court after it.
 */
export function trueMatch(dice, periods) {
  const booked = new Set();
  const sentOff = new Set();
  let five = [1, 4, 7, 20, 9];

  const change = slots => () => {
    const resting = EVERYONE.filter(n => !five.includes(n) && !sentOff.has(n));
    const next = () => resting.splice(dice.upTo(resting.length - 1), 1)[0];
    const changed = slots();
    five = five.map((n, slot) =>
      !n || changed.includes(slot) ? (next() ?? n) : n,
    );
  };
  const by = type => () => ({ type, number: dice.pick(five.filter(Boolean)) });
  const card = () => {
    const event = by(dice.oneIn(5) ? 'red' : 'yellow')();
    if (event.type === 'red' || booked.has(event.number)) {
      sentOff.add(event.number);
      five = five.map(n => (n === event.number ? undefined : n));
    }
    booked.add(event.number);
    return event;
  };
  const swap = () => {
    five = [five[0], ...five.slice(1).reverse()];
  };
  const happenings = [
    change(() => [dice.upTo(4)]),
    change(() => [1, 2, 3, 4]),
    by('goal'),
    by('foul'),
    () => ({ type: 'oppGoal' }),
    card,
    swap,
  ];

  return Array.from({ length: periods * BEATS_IN_PERIOD }, (_, index) => {
    const beat = index % BEATS_IN_PERIOD;
    const event = dice.pick(beat > 0 ? happenings : happenings.slice(0, 2))();
    return {
      period: 1 + Math.floor(index / BEATS_IN_PERIOD),
      clockMs: beat && beat * BEAT_MS + dice.upTo(30_000),
      event,
      five,
    };
  });
}

/** Enters beats as a coach would, through the live commands. */
export function entered(beats) {
  const match = liveMatch({
    guests: [LEO, TIAGO],
    starters: beats[0].five,
    rules: { periods: beats.at(-1).period },
  });
  for (const { clockMs, event, five } of beats.slice(1)) {
    if (clockMs === 0) {
      match.endPeriod().lineUp(five).run(startPeriod);
      continue;
    }
    match
      .run(startClock)
      .wait(clockMs - match.clockMs)
      .run(pauseClock);
    if (event) {
      match.event(event.type, event.number);
    }
    match.lineUp(five);
  }
  return match.finish();
}

/** Every stint, with the beats from `start` up to `end` that it covers. */
export const stintsIn = beats =>
  beats.flatMap(({ five, period, clockMs }, start) =>
    five
      .filter(n => n && (clockMs === 0 || !beats[start - 1].five.includes(n)))
      .map(number => {
        let end = start;
        while (
          beats[end]?.period === period &&
          beats[end].five.includes(number)
        ) {
          end += 1;
        }
        return { number, start, end };
      }),
  );

import { LEO, liveMatch, TIAGO } from './builders';

const LINES = [
  [1, 4, 7, 20, 9],
  [1, 2, 5, 8, 10],
];

/** Two lines, changed every four minutes. Number 10 scores in the first shift off the bench. */
export function nineLineChanges(options = {}) {
  const match = liveMatch({
    guests: [LEO, TIAGO],
    starters: LINES[0],
    ...options,
  });
  for (let change = 1; change <= 9; change += 1) {
    const minute = (change * 4) % 20;
    (minute === 0 ? match.nextPeriod() : match.at(`${minute}:00`)).lineUp(
      LINES[change % 2],
    );
    if (change === 1) {
      match.at('6:30').goal(10, 5);
    }
  }
  return match;
}

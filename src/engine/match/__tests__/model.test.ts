import fc from 'fast-check';
import { Bench } from './model/Bench';
import { corrections } from './model/corrections';
import { cupMoves } from './model/cupMoves';
import { diceFrom } from './model/dice';
import { checkInvariants } from './model/invariants';
import { liveMoves } from './model/liveMoves';
import { roundTrips } from './model/roundTrips';

// For a longer hunt: MODEL_SEED=2 MODEL_MATCHES=1000 npx jest model.test
const { MODEL_SEED = 1, MODEL_MATCHES = 40 } = process.env;

const MOVES = { ...liveMoves, ...cupMoves, ...corrections, ...roundTrips };

const WEIGHTS = {
  wait: 10,
  changeLine: 14,
  edit: 12,
  correctStint: 8,
  giveRedAway: 4,
  card: 7,
  opponentCard: 4,
  markKeeper: 2,
  add: 6,
  remove: 6,
  undo: 6,
  startClock: 6,
  adjustClock: 6,
  reopen: 8,
  startPeriod: 5,
  goal: 4,
  otherEntry: 4,
  changeRoster: 5,
  endPeriod: 3,
  changeFormat: 3,
  goToExtraTime: 3,
  goToPenalties: 2,
  deviceJumpsBack: 2,
  correctLength: 2,
  endMatch: 2,
  removePenalties: 5,
  pauseClock: 2,
  sendOnFour: 2,
};

const RARE_STATES = [
  'a red at the interval for someone in the planned changes',
  'an automatic red moved',
  'an automatic red gone',
  'a refill made ordinary',
  'a refill followed the gap',
  'a line change with swaps edited',
  'an event added at the very end of a period',
  'a correction refused',
  'a stint given to another',
  'a stint’s ends moved',
  'a starter corrected',
  'a change followed a red',
  'a known four sent on',
  'a second yellow for an opponent',
  'a red each',
  'a flying goalkeeper marked',
  'device time moved back under a running clock',
  'reopened to playing',
  'reopened to interval',
  'reopened to shootout',
  'a format refused',
  'a kick taken',
  'extra time through a backup',
  'a full journal',
  'fewer than three on court',
  ...[
    'added guest',
    'added player',
    'assist',
    'clock change',
    'deletion',
    'edit',
    'end of match',
    'end of period',
    'extra time',
    'format',
    'guest edit',
    'line change',
    'penalties',
    'period length',
    'removal',
    'reopening',
    'start of period',
    'stint',
  ].map(action => `undo ${action}`),
];

const anyRules = fc.record({
  periodMin: fc.integer({ min: 1, max: 4 }),
  periods: fc.constantFrom(2, 1, 3, 4, 4),
  timeouts: fc.integer({ min: 0, max: 2 }),
});

/** A move carries its own rolls, so that a failing match shrinks to the moves that matter. */
const anyMove = fc.tuple(
  fc.oneof(
    ...Object.keys(MOVES).map(name => ({
      arbitrary: fc.constant(name),
      weight: WEIGHTS[name] ?? 1,
    })),
  ),
  fc.noShrink(fc.array(fc.nat(), { minLength: 12, maxLength: 12 })),
);

test('every figure stays right through random actions, corrections, undos, clock jumps and restarts', () => {
  const reached = new Set();
  const reach = state => reached.add(state);
  let made = 0;

  const playsSoundly = (rules, moves) => {
    const bench = new Bench(rules, reach);
    for (const [name, rolls] of moves) {
      const { record, clockMs } = bench.match;
      MOVES[name](bench, diceFrom(rolls));
      if (bench.match.record === record && bench.match.clockMs === clockMs) {
        continue;
      }
      checkInvariants(bench.match);
      made += 1;
      if (bench.past.length === 50) {
        reach('a full journal');
      }
      if (bench.court.length < 3) {
        reach('fewer than three on court');
      }
    }
    // Every match also goes through a backup, and is undone as far as Undo reaches.
    roundTrips.exportAndImport(bench);
    while (bench.past.length > 0) {
      bench.undo();
    }
    checkInvariants(bench.match);
  };
  fc.assert(
    fc.property(
      anyRules,
      fc.array(anyMove, { maxLength: 350, size: 'max' }),
      playsSoundly,
    ),
    {
      seed: Number(MODEL_SEED),
      numRuns: Number(MODEL_MATCHES),
      unbiased: true,
    },
  );

  expect(made).toBeGreaterThan(2500);
  expect(RARE_STATES.filter(state => !reached.has(state))).toEqual([]);
});

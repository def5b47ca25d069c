import fc from 'fast-check';
import { recordEvent } from '../src/engine/match/commands/recording';
import { movePlayer } from '../src/engine/match/commands/substitutions';
import { startClock } from '../src/engine/match/commands/clock';
import {
  buildOpponent,
  buildTeam,
  draftMatch,
  LEO,
  liveMatch,
} from './builders';

export const OWN_TEAMS = [buildTeam(), buildTeam({ name: 'Norte Juvenil' })];
export const OPPONENTS = [buildOpponent(), buildOpponent('CD Ribera')];

/** Each row is one season or competition, in the ways that it has been typed. */
const SEASONS = [['2026/27'], ['Otoño 2026', 'otono  2026']];
const COMPETITIONS = [['Liga Ñ', 'LIGA N', 'liga  ñ'], ['Cup'], [undefined]];
const DAYS = ['2026-11-30', '2026-12-01', '2026-12-31', '2027-01-01'];

const spelt = rows =>
  fc
    .constantFrom(...rows)
    .chain(row => fc.constantFrom(...row).map(text => ({ text, row })));
const sometimes = arbitrary =>
  fc.option(arbitrary, { nil: undefined, freq: 2 });
const shirt = fc.constantFrom(1, 2, 4, 7, 8, 9, 10, 20);

const step = fc.record({
  afterMs: fc.integer({ min: 0, max: 59_999 }),
  type: fc.constantFrom(
    ...[
      'goal',
      'goal',
      'ownGoal',
      'unknownGoal',
      'oppGoal',
      'oppGoal',
      'oppGoal',
    ],
    ...['foul', 'oppFoul', 'save', 'yellow', 'red', 'sub', 'sub'],
  ),
  shirts: fc.uniqueArray(shirt, { minLength: 2, maxLength: 2 }),
  countsAsFoul: fc.boolean(),
});

function commandFor(match, { type, shirts, countsAsFoul }) {
  const [playerId, secondPlayerId] = shirts.map(match.id);
  if (type === 'sub') {
    return movePlayer({ personId: playerId }, { personId: secondPlayerId });
  }
  const happenings = {
    goal: { type, playerId, secondPlayerId },
    ownGoal: { type: 'goal', ownGoal: true },
    unknownGoal: { type: 'goal' },
    oppGoal: { type },
    oppFoul: { type },
  };
  return recordEvent(happenings[type] ?? { type, playerId, countsAsFoul });
}

function play({ team, opponent, season, competition, day, time, ...plan }) {
  const details = {
    season: season.text,
    competition: competition.text,
    dateTime: `${day}T${time}`,
  };
  if (plan.status === 'setup') {
    return draftMatch({ team, opponent, details }).record;
  }
  const match = liveMatch({ team, opponent, details, guests: [LEO] });
  match.run(startClock);
  for (const each of plan.steps) {
    match.wait(each.afterMs).attempt(commandFor(match, each));
  }
  return (plan.status === 'finished' ? match.finish() : match).record;
}

const plannedMatch = fc
  .record({
    team: fc.constantFrom(...OWN_TEAMS),
    opponent: fc.constantFrom(...OPPONENTS),
    season: spelt(SEASONS),
    competition: spelt(COMPETITIONS),
    day: fc.constantFrom(...DAYS),
    // In UTC the first two fall on another day.
    time: fc.constantFrom('00:15:00+13:00', '23:45:00-10:00', '12:00:00Z'),
    status: fc.constantFrom(
      'finished',
      'finished',
      'finished',
      'live',
      'setup',
    ),
    steps: fc.array(step, { maxLength: 20, size: 'max' }),
  })
  .map(plan => ({ ...plan, record: play(plan) }));

/** Matches played through the engine, each beside the plan that it was made from. */
export const randomSeason = fc.array(plannedMatch, {
  minLength: 16,
  maxLength: 24,
});

/** A filter in the terms of those plans. */
export const randomFilter = fc.record({
  team: fc.constantFrom(...OWN_TEAMS),
  opponent: sometimes(fc.constantFrom(...OPPONENTS)),
  season: sometimes(spelt(SEASONS)),
  competition: sometimes(spelt(COMPETITIONS.slice(0, -1))),
  from: sometimes(fc.constantFrom(...DAYS)),
  to: sometimes(fc.constantFrom(...DAYS)),
});

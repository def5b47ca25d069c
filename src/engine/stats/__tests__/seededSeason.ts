import range from 'lodash/range';
import {
  buildOpponent,
  buildTeam,
  LEO,
  liveMatch,
  TIAGO,
} from '../../../../test/builders';
import { intoExtraTime } from '../../../../test/cupTie';
import { enteredResult } from '../../../../test/results';
import { isLastPeriod } from '../../../domain/periods';
import { diceFrom } from '../../match/__tests__/model/dice';
import { startClock } from '../../match/commands/clock';
import { recordEvent } from '../../match/commands/recording';
import { movePlayer } from '../../match/commands/substitutions';

const MATCHES = 10;
const SHIRTS = [2, 4, 5, 7, 8, 9, 10, 13, 20];
const HAPPENINGS = [
  ...['sub', 'sub', 'sub', 'sub', 'sub', 'keeper', 'goal', 'goal'],
  ...['oppGoal', 'oppGoal', 'save', 'foul', 'card'],
];

function commandFor(match, dice) {
  const type = dice.pick(HAPPENINGS);
  const [playerId, secondPlayerId] = [1, 2].map(() =>
    match.id(dice.pick(SHIRTS)),
  );
  if (type === 'sub' || type === 'keeper') {
    const personId = type === 'sub' ? secondPlayerId : match.played.lineup.GK;
    return movePlayer({ personId: playerId }, { personId });
  }
  const card = dice.pick(['yellow', 'yellow', 'yellow', 'red', 'oppRed']);
  return recordEvent(
    {
      goal: { type, playerId, secondPlayerId },
      oppGoal: { type },
      card:
        card === 'oppRed'
          ? { type: card }
          : { type: card, playerId, countsAsFoul: dice.oneIn(2) },
    }[type] ?? { type, playerId },
  );
}

/** Now and then the clock is forgotten for a whole period. */
function playPeriods(match, dice) {
  if (!dice.oneIn(8)) {
    match.run(startClock);
  }
  for (let step = 0; step < 14; step += 1) {
    match.wait(dice.upTo(170_000)).attempt(commandFor(match, dice));
  }
  return isLastPeriod(match.record.match)
    ? match
    : playPeriods(match.nextPeriod(), dice);
}

function playMatch(options, dice) {
  if (dice.oneIn(5)) {
    return enteredResult(options);
  }
  const rules = { periodMin: dice.pick([20, 20, 12, 25]) };
  const match = playPeriods(
    liveMatch({ ...options, rules, guests: [LEO, TIAGO] }),
    dice,
  );
  if (dice.oneIn(4)) {
    playPeriods(intoExtraTime(match), dice);
  }
  return dice.oneIn(10) ? match : match.finish();
}

/** A season with guests, extra time, results from memory and unended matches, after which two players have left. */
export function seededSeason(rolls) {
  const dice = diceFrom(rolls);
  const [team, opponent] = [buildTeam(), buildOpponent()];
  const records = range(MATCHES).map(day => {
    const details = {
      dateTime: `2026-11-1${day}T19:30:00+01:00`,
      competition: dice.pick(['League', 'Cup']),
    };
    return playMatch({ team, opponent, details }, dice).record;
  });
  const players = team.players.filter(
    ({ number }) => number !== 7 && number !== 10,
  );
  return { team: { ...team, players }, opponent, records };
}

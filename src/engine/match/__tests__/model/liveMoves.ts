import clamp from 'lodash/clamp';
import isEmpty from 'lodash/isEmpty';
import isMatch from 'lodash/isMatch';
import { SLOTS } from '../../../../domain/match';
import {
  absentees,
  addGuest,
  addSquadPlayer,
  editGuest,
  removeFromMatch,
} from '../../../guests/roster';
import { hasTimeoutLeft } from '../../queries/advice';
import { adjustClock, pauseClock, startClock } from '../../commands/clock';
import { markFlying } from '../../commands/flyingGoalkeeper';
import { turnsInGoal } from '../../queries/goalkeeping';
import { offeredFours } from '../../queries/fours';
import { exchange, onCourt } from '../../lineup';
import {
  endMatch,
  endPeriod,
  reopenMatch,
  startPeriod,
} from '../../commands/periods';
import { momentAt } from '../../queries/reading';
import { recordAssist, recordEvent } from '../../commands/recording';
import { changeLineup } from '../../commands/substitutions';

// Each move says for itself whether the engine must accept it.

function pass({ match, lengthMs }, ms) {
  const runMs = match.record.match.clockRunning ? ms : 0;
  const expected = Math.min(match.clockMs + runMs, lengthMs);
  expect(match.wait(ms).clockMs).toBe(expected);
}

function sendOn(bench, lineup) {
  const isLegal = bench.isUnderWay && !onCourt(lineup).some(bench.isSentOff);
  expect(bench.attempt(changeLineup(lineup))).toBe(isLegal);
  if (isLegal) {
    expect(bench.match.played.lineup).toEqual(lineup);
  }
}

function enter(bench, dice, happening, isAllowed = bench.phase === 'playing') {
  const firstTap = momentAt(bench.match.record, bench.match.now);
  pass(bench, dice.upTo(2000));
  const isLegal = isAllowed && !bench.isSentOff(happening.playerId);
  expect(bench.attempt(recordEvent(happening, firstTap))).toBe(isLegal);
  return isLegal;
}

export function end(bench, dice, command, isLegal) {
  const { clockMs } = bench.match;
  const atMs = dice.pick([clockMs - (clockMs % 1000), bench.lengthMs]);
  const finalMs = bench.phase === 'playing' ? atMs : clockMs;
  expect(bench.attempt(command(atMs), finalMs)).toBe(isLegal);
}

export const liveMoves = {
  wait: (bench, dice) => pass(bench, dice.upTo(dice.pick([900, 25_000]))),

  deviceJumpsForward: (bench, dice) => pass(bench, dice.upTo(400_000)),

  deviceJumpsBack(bench, dice) {
    const { match } = bench;
    const [storedMs, shownMs] = [match.record.match.clockMs, match.clockMs];
    match.wait(-dice.upTo(dice.pick([20_000, 3_600_000])));
    expect(match.clockMs).toBe(clamp(match.clockMs, storedMs, shownMs));
    if (match.clockMs < shownMs) {
      bench.hasLostTime = true;
      bench.reach('device time moved back under a running clock');
    }
  },

  startClock(bench) {
    const isLegal =
      bench.phase === 'playing' && bench.match.clockMs < bench.lengthMs;
    expect(bench.attempt(startClock)).toBe(isLegal);
  },

  pauseClock: bench => bench.attempt(pauseClock),

  adjustClock(bench, dice) {
    const deltaMs = dice.pick([-10_000, -10_000, -1000, 1000, 10_000]);
    const clockMs = clamp(bench.match.clockMs + deltaMs, 0, bench.lengthMs);
    expect(bench.attempt(adjustClock(deltaMs), clockMs)).toBe(
      bench.phase === 'playing',
    );
  },

  goal(bench, dice) {
    const playerId = dice.pick([...bench.court, ...bench.everyone, undefined]);
    if (enter(bench, dice, { type: 'goal', playerId }) && playerId) {
      if (dice.oneIn(5)) {
        bench.attempt(addGuest({ name: 'Gael' }));
      }
      const assistId = dice.pick([...bench.court, bench.everyone.at(-1)]);
      expect(bench.attempt(recordAssist(assistId))).toBe(
        assistId !== playerId && !bench.isSentOff(assistId),
      );
    }
  },

  otherEntry(bench, dice) {
    const playerId = dice.pick(bench.everyone);
    const happenings = [
      { type: 'oppGoal' },
      { type: 'oppFoul' },
      { type: 'goal', ownGoal: true },
      { type: 'foul' },
      { type: 'foul', playerId },
      { type: 'save', playerId },
    ];
    enter(bench, dice, dice.pick(happenings));
  },

  timeout(bench, dice) {
    const side = dice.pick(['for', 'against']);
    const type = side === 'for' ? 'timeout' : 'oppTimeout';
    const isAllowed =
      bench.phase === 'playing' && hasTimeoutLeft(bench.match.record, side);
    if (enter(bench, dice, { type }, isAllowed)) {
      expect(bench.match.record.match.clockRunning).toBe(false);
    }
  },

  card(bench, dice) {
    const { events, match } = bench.match.record;
    const booked = events.flatMap(e => (e.type === 'yellow' ? e.playerId : []));
    const inPlans = events
      .filter(({ period }) => period > match.currentPeriod)
      .flatMap(({ playerId, secondPlayerId }) => [playerId, secondPlayerId]);
    const playerId =
      dice.pick(inPlans) ??
      dice.pick(dice.pick([booked, bench.court, []])) ??
      dice.pick(bench.everyone);
    const type = dice.oneIn(bench.phase === 'interval' ? 2 : 6)
      ? 'red'
      : 'yellow';
    const card = { type, playerId, countsAsFoul: dice.oneIn(2) };
    const others = bench.court.filter(id => id !== playerId);
    if (enter(bench, dice, card, bench.isUnderWay)) {
      // Only someone who was due on for the player can lose a place.
      expect(
        others.filter(id => !bench.court.includes(id)).length,
      ).toBeLessThanOrEqual(inPlans.includes(playerId) ? 1 : 0);
      if (inPlans.includes(playerId) && bench.isSentOff(playerId)) {
        bench.reach('a red at the interval for someone in the planned changes');
      }
    }
  },

  opponentCard(bench, dice) {
    const who = dice.pick([
      {},
      { oppNumber: 7 },
      { oppNumber: 9 },
      { oppName: 'Rui' },
    ]);
    const redsOfTheirs = () =>
      bench.match
        .eventsOf('oppRed')
        .filter(red => !isEmpty(who) && isMatch(red, who));
    const card = {
      ...who,
      type: dice.pick(['oppYellow', 'oppYellow', 'oppRed']),
      onBench: dice.oneIn(5),
      countsAsFoul: dice.oneIn(2),
    };
    const isAllowed = bench.isUnderWay && redsOfTheirs().length === 0;
    if (enter(bench, dice, card, isAllowed)) {
      if (card.type === 'oppYellow' && redsOfTheirs().length > 0) {
        bench.reach('a second yellow for an opponent');
      }
      if (card.type === 'oppRed' && bench.match.played.sentOff.length > 0) {
        bench.reach('a red each');
      }
    }
  },

  markKeeper(bench, dice) {
    const turn = dice.pick(turnsInGoal(bench.match.record));
    if (turn) {
      expect(bench.attempt(markFlying(turn.event.id, !turn.event.flying))).toBe(
        true,
      );
      bench.reach('a flying goalkeeper marked');
    }
  },

  changeLine(bench, dice) {
    let { lineup } = bench.match.played;
    for (let moves = dice.pick([1, 1, 2, 4]); moves > 0; moves -= 1) {
      const gap = dice.oneIn(2) && SLOTS.find(slot => !lineup[slot]);
      const personId = dice.oneIn(12) ? undefined : dice.pick(bench.everyone);
      lineup = exchange(
        lineup,
        { slot: gap || dice.pick(SLOTS) },
        { personId },
      );
    }
    sendOn(bench, lineup);
  },

  sendOnFour(bench, dice) {
    const { record, played, now } = bench.match;
    const four = dice.pick(offeredFours(record, undefined, now));
    if (four) {
      expect(onCourt(four.lineup).filter(bench.isSentOff)).toEqual([]);
      sendOn(bench, { ...played.lineup, ...four.lineup });
      bench.reach('a known four sent on');
    }
  },

  changeRoster(bench, dice) {
    const guest = { name: 'Leo', number: dice.pick([undefined, 2, 3, 20, 30]) };
    const { record, team } = bench.match;
    const commands = [
      addGuest(guest),
      editGuest(dice.pick(bench.everyone.slice(-4)), guest),
      addSquadPlayer(
        dice.pick(absentees(record, team.players)) ?? team.players[0],
      ),
      removeFromMatch(dice.pick(bench.everyone.slice(0, 3))),
      removeFromMatch(dice.pick(bench.everyone)),
    ];
    bench.attempt(dice.pick(commands));
  },

  endPeriod: (bench, dice) =>
    end(bench, dice, endPeriod, bench.phase === 'playing'),

  endMatch: (bench, dice) =>
    end(bench, dice, endMatch, bench.phase !== 'finished'),

  startPeriod(bench) {
    const isLegal = bench.phase === 'interval';
    expect(bench.attempt(startPeriod, 0)).toBe(isLegal);
  },

  reopen(bench) {
    const isLegal = bench.phase === 'finished';
    expect(bench.attempt(reopenMatch)).toBe(isLegal);
    if (isLegal) {
      bench.reach(`reopened to ${bench.phase}`);
    }
  },

  undo(bench, dice) {
    for (let times = dice.pick([1, 1, 2, 6]); times > 0; times -= 1) {
      bench.undo();
    }
  },
};

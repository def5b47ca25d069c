import range from 'lodash/range';
import { timeline } from '../../../../../test/words';
import { cardIn, isCard, isChange } from '../../../../domain/eventKinds';
import { turnIntoPlayer } from '../../../guests/joining';
import {
  addEvent,
  deleteEvents,
  editEvents,
  moveEarlier,
} from '../../commands/corrections';
import { correctPeriodEnd } from '../../commands/periodLength';
import { correctStints } from '../../commands/stints';
import { endsMoved, playedInstead } from '../../commands/stints/plans';
import { fillsEmptySlot } from '../../events';
import { onCourt } from '../../lineup';
import { stintsOf } from '../../queries/stints';

const PLAYERS_NAMED = {
  goal: 2,
  sub: 2,
  swap: 2,
  foul: 1,
  save: 1,
  yellow: 1,
  red: 1,
  oppGoal: 0,
  oppFoul: 0,
  oppYellow: 0,
  oppRed: 0,
  timeout: 0,
  oppTimeout: 0,
};

/** A whole second, as typed. It is often another event's, or the first or last of a period. */
function typedTime({ match, lengthMs }, dice) {
  const { period, clockMs } = dice.oneIn(3)
    ? { period: 1 + dice.upTo(2), clockMs: dice.upTo(lengthMs) }
    : dice.pick(match.record.events);
  return { period, clockMs: clockMs - (clockMs % 1000) };
}

function someCast(bench, dice, type) {
  const someone = likely =>
    dice.pick(dice.pick([likely, likely, bench.everyone, bench.everyone, []]));
  const named = PLAYERS_NAMED[type];
  return {
    playerId: named > 0 ? someone(bench.court) : undefined,
    secondPlayerId: named > 1 ? someone(bench.everyone) : undefined,
  };
}

/** The events of one row of the log. Cards and changes come up most, since most hangs on them. */
function someAction({ match }, dice) {
  const actions = timeline(match).map(({ events }) => events);
  const isWanted = dice.pick([isCard, isCard, isChange, Boolean]);
  return dice.pick(actions.filter(([lead]) => lead && isWanted(lead)));
}

/** Tries a correction, which may change nothing else but automatic reds and changes. */
function correct(bench, command, targets = []) {
  const { match, reach } = bench;
  const before = match.played.entries;
  if (!bench.attempt(command)) {
    reach('a correction refused');
    return false;
  }
  const after = new Map(match.record.events.map(event => [event.id, event]));
  for (const { event, secondYellow } of before) {
    const now = after.get(event.id);
    if (now === event || targets.includes(event)) {
      continue;
    }
    if (cardIn(event) === 'yellow') {
      expect(now).toEqual({ ...event, groupId: now.groupId });
    } else if (secondYellow) {
      reach(now ? 'an automatic red moved' : 'an automatic red gone');
    } else if (fillsEmptySlot(event)) {
      reach(now?.slot ? 'a refill followed the gap' : 'a refill made ordinary');
    } else {
      expect(isChange(event)).toBe(true);
      if (targets.some(isCard)) {
        reach('a change followed a red');
      }
    }
  }
  return true;
}

const gist = ({ type, playerId, period, clockMs }) =>
  [type, type !== 'sub' && playerId, period, Math.floor(clockMs / 1000)].join();

/** Who was on court in the middle of each second that lies clear of the moments given. */
function courtOutside({ played }, moments) {
  const times = moments.map(at =>
    at ? played.periods[at.period - 1].fromMs + at.clockMs : Infinity,
  );
  const lastMs = played.entries.at(-1)?.playedMs ?? 0;
  return range(500, lastMs, 1000)
    .filter(ms => ms < Math.min(...times) || ms > Math.max(...times) + 1000)
    .map(ms =>
      onCourt(played.spells.findLast(({ fromMs }) => fromMs <= ms).lineup)
        .sort()
        .join(),
    );
}

export const corrections = {
  correctStint(bench, dice) {
    const { record, played } = bench.match;
    const stint = dice.pick(bench.everyone.flatMap(id => stintsOf(record, id)));
    const typed = {
      ...stint,
      [dice.pick(['from', 'to'])]: typedTime(bench, dice),
    };
    const isGiven = dice.oneIn(2);
    const times = isGiven ? dice.pick([stint, typed]) : typed;
    const replacement = {
      onId: dice.pick(bench.everyone),
      offId: stint.personId,
    };
    const plan = isGiven
      ? playedInstead(replacement, times)
      : endsMoved(stint, times);
    if (correct(bench, correctStints(plan))) {
      const ends = [times, isGiven ? times : stint].flatMap(({ from, to }) => [
        from,
        to,
      ]);
      const [was, is] = [{ played }, bench.match].map(each =>
        courtOutside(each, ends),
      );
      expect(is.slice(0, was.length)).toEqual(was.slice(0, is.length));
      bench.reach(
        isGiven ? 'a stint given to another' : 'a stint’s ends moved',
      );
      if (bench.match.record.players !== record.players) {
        bench.reach('a starter corrected');
      }
    }
  },

  wasEarlier(bench, dice) {
    const events = timeline(bench.match).findLast(
      row => row.events.length > 0,
    )?.events;
    if (events) {
      bench.attempt(moveEarlier(events, dice.pick([10_000, 30_000, 120_000])));
    }
  },

  guestWasAPlayer(bench, dice) {
    const { record, team } = bench.match;
    const guest = dice.pick(record.players.filter(({ isGuest }) => isGuest));
    bench.attempt(turnIntoPlayer(guest?.id, dice.pick(team.players)));
  },

  giveRedAway(bench, dice) {
    const red = dice.pick(
      bench.match.played.entries.filter(
        ({ event, secondYellow }) => event.type === 'red' && !secondYellow,
      ),
    );
    if (red) {
      const playerId = dice.pick(onCourt(red.lineup));
      correct(bench, editEvents([{ ...red.event, playerId }]), [red.event]);
    }
  },

  correctLength(bench, dice) {
    const at = {
      ...typedTime(bench, dice),
      clockMs: bench.lengthMs - dice.upTo(9) * 1000,
    };
    const isCurrent = at.period === bench.match.record.match.currentPeriod;
    bench.attempt(correctPeriodEnd(at), isCurrent ? at.clockMs : undefined);
  },

  add(bench, dice) {
    const type = dice.pick([...Object.keys(PLAYERS_NAMED), 'sub', 'yellow']);
    const happening = { type, ...someCast(bench, dice, type) };
    const at = typedTime(bench, dice);
    if (correct(bench, addEvent({ ...happening, countsAsFoul: true }, at))) {
      const { events } = bench.match.record;
      expect(events.map(gist)).toContain(gist({ ...happening, ...at }));
      if (events.map(gist).includes(gist({ type: 'periodEnd', ...at }))) {
        bench.reach('an event added at the very end of a period');
      }
    }
  },

  edit(bench, dice) {
    const events = someAction(bench, dice);
    if (!events) {
      return;
    }
    const chosen = dice.pick(events);
    const cast = someCast(bench, dice, chosen.type);
    const role = dice.pick(['playerId', 'playerId', 'secondPlayerId']);
    const at = typedTime(bench, dice);
    const change = dice.pick([
      () => at,
      event => event === chosen && { [role]: cast[role] },
      event => (isCard(event) ? { countsAsFoul: !event.countsAsFoul } : at),
    ]);
    const edited = events.map(event => ({ ...event, ...change(event) }));
    if (correct(bench, editEvents(edited), events)) {
      expect(bench.match.record.events.map(gist)).toEqual(
        expect.arrayContaining(edited.filter(e => !isChange(e)).map(gist)),
      );
      if (new Set(events.map(({ type }) => type)).size > 1) {
        bench.reach('a line change with swaps edited');
      }
    }
  },

  remove(bench, dice) {
    const events = someAction(bench, dice) ?? [];
    const ids = events.map(({ id }) => id);
    if (correct(bench, deleteEvents(ids), events)) {
      const left = bench.match.record.events;
      expect(left.filter(({ id }) => ids.includes(id))).toEqual([]);
    }
  },
};

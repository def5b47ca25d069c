import { timeline } from '../../../../../test/words';
import { isCard, isChange } from '../../../../domain/eventKinds';
import { addEvent, deleteEvents, editEvents } from '../../commands/corrections';
import { fillsEmptySlot } from '../../events';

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

/** Tries a correction, which may change nothing else but automatic reds and refills. */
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
    if (event.type === 'yellow') {
      expect(now).toEqual({ ...event, groupId: now.groupId });
    } else if (secondYellow) {
      reach(now ? 'an automatic red moved' : 'an automatic red gone');
    } else {
      expect(fillsEmptySlot(event)).toBe(true);
      reach(now?.slot ? 'a refill followed the gap' : 'a refill made ordinary');
    }
  }
  return true;
}

const gist = ({ type, playerId, period, clockMs }) =>
  [type, type !== 'sub' && playerId, period, Math.floor(clockMs / 1000)].join();

export const corrections = {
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
        expect.arrayContaining(edited.map(gist)),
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

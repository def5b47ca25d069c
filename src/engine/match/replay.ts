import type { MatchEvent, MatchRecord } from '../../domain/match';
import {
  endShortHanded,
  kickOffBoard,
  sendOff,
  substitute,
  swap,
  type Board,
  type Obstacle,
} from './board';
import {
  addsFoul,
  inMatchOrder,
  isCard,
  isChange,
  isGoal,
  isPeriodMarker,
  isTimeout,
  peopleIn,
  sideOf,
  type Side,
} from './events';
import { blankFigures, type PlayerFigures, type Span } from './figures';
import { onCourt, slotOf, type Lineup } from './lineup';
import { periodLengthMs } from './time';

export type Tally = Record<Side, number>;

export type PeriodFigures = Span & {
  period: number;
  goals: Tally;
  fouls: Tally;
  timeouts: Tally;
  /** The clock at the period's latest event. */
  lastEventMs: number;
};

/** An event with what the replay knew as it happened. */
export type Entry = {
  event: MatchEvent;
  playedMs: number;
  score: Tally;
  /** Its side's count in the period, if the event added a foul. */
  teamFouls?: number;
  /** Who was credited with it while off court. */
  offCourt: string[];
  /** Set on a second yellow, and on the red that follows from it. */
  secondYellow: boolean;
  /** Set if the event could not have happened; it then changes nothing. */
  obstacle?: Obstacle;
};

/** A stretch with one line-up. */
export type Spell = Span & {
  lineup: Lineup;
  plusMinus: number;
  /** The event that brought the line-up about, unless a period began with it. */
  cause?: MatchEvent;
};

export type Replay = Board & {
  score: Tally;
  ownGoals: number;
  unknownGoals: number;
  /** The periods that have started. */
  periods: PeriodFigures[];
  figures: Map<string, PlayerFigures>;
  spells: Spell[];
  /** Every event but the period markers, in match order. */
  entries: Entry[];
};

const blankTally = (): Tally => ({ for: 0, against: 0 });

const blankPeriod = (period: number, fromMs: number): PeriodFigures => ({
  period,
  fromMs,
  goals: blankTally(),
  fouls: blankTally(),
  timeouts: blankTally(),
  lastEventMs: 0,
});

export const figuresOf = ({ figures }: Replay, personId = '') =>
  figures.get(personId) ?? blankFigures();

/** The period being played, or the last one played. */
export const latestPeriod = ({ periods }: Replay) =>
  periods.at(-1) ?? blankPeriod(1, 0);

/** Ends the stints of those who have left, and starts those of the newcomers. */
function changeSpell(
  state: Replay,
  atMs: number,
  lineup: Lineup | undefined,
  cause?: MatchEvent,
) {
  const last = state.spells.at(-1);
  const ending = last?.toMs === undefined ? last : undefined;
  const before = onCourt(ending?.lineup ?? {});
  const after = onCourt(lineup ?? {});
  for (const id of before.filter(each => !after.includes(each))) {
    const { stints } = figuresOf(state, id);
    const stint = stints.pop();
    if (stint && stint.fromMs < atMs) {
      stints.push({ fromMs: stint.fromMs, toMs: atMs });
    }
  }
  for (const id of after.filter(each => !before.includes(each))) {
    const figures = figuresOf(state, id);
    figures.appeared = true;
    figures.stints.push({ fromMs: atMs });
  }
  if (ending) {
    ending.toMs = atMs;
  }
  // The line-ups half-way through one action never took the court.
  if (cause?.groupId && cause.groupId === ending?.cause?.groupId) {
    state.spells.pop();
  }
  if (lineup) {
    state.spells.push({ fromMs: atMs, lineup, plusMinus: 0, cause });
  }
}

function countGoal(state: Replay, event: MatchEvent, playedMs: number) {
  const side = sideOf(event);
  const swing = side === 'for' ? 1 : -1;
  state.score = { ...state.score, [side]: state.score[side] + 1 };
  const present = onCourt(state.lineup).map(id => figuresOf(state, id));
  for (const holder of [...present, ...state.spells.slice(-1)]) {
    holder.plusMinus += swing;
  }
  if (side === 'against') {
    endShortHanded(state, playedMs);
    return;
  }
  figuresOf(state, event.secondPlayerId).assists += 1;
  if (event.playerId) {
    figuresOf(state, event.playerId).goals += 1;
  } else {
    state[event.ownGoal ? 'ownGoals' : 'unknownGoals'] += 1;
  }
}

function applyEvent(
  state: Replay,
  event: MatchEvent,
  playedMs: number,
): Obstacle | undefined {
  const { type, playerId } = event;
  if (isChange(event)) {
    return type === 'sub' ? substitute(state, event) : swap(state, event);
  }
  if (isGoal(event)) {
    countGoal(state, event, playedMs);
  } else if (type === 'save') {
    figuresOf(state, playerId).saves += 1;
  } else if (isCard(event)) {
    if (!playerId || state.sentOff.includes(playerId)) {
      return { reason: playerId ? 'sentOff' : 'nobody', personId: playerId };
    }
    figuresOf(state, playerId)[type === 'red' ? 'reds' : 'yellows'] += 1;
    if (type === 'red') {
      sendOff(state, playerId, playedMs);
    }
  }
  return undefined;
}

function enter(state: Replay, period: PeriodFigures, event: MatchEvent) {
  const playedMs = Math.min(
    period.fromMs + event.clockMs,
    period.toMs ?? Infinity,
  );
  const side = sideOf(event);
  const obstacle = applyEvent(state, event, playedMs);
  const isFoul = !obstacle && addsFoul(event);
  period.goals[side] += Number(isGoal(event));
  period.fouls[side] += Number(isFoul);
  figuresOf(state, event.playerId).fouls += Number(isFoul && side === 'for');
  period.timeouts[side] += Number(isTimeout(event));
  period.lastEventMs = event.clockMs;
  state.entries.push({
    event,
    playedMs,
    score: state.score,
    teamFouls: isFoul ? period.fouls[side] : undefined,
    offCourt:
      isChange(event) || isCard(event)
        ? []
        : peopleIn(event).filter(id => !slotOf(state.lineup, id)),
    secondYellow: isCard(event) && figuresOf(state, event.playerId).yellows > 1,
    obstacle,
  });
  return playedMs;
}

function playPeriod(
  state: Replay,
  period: PeriodFigures,
  events: MatchEvent[],
) {
  // Changes made at the interval were entered before the period's start.
  const startIndex = events.findIndex(({ type }) => type === 'periodStart');
  const inPlay = events.splice(Math.max(startIndex, 0));
  events.forEach(event => enter(state, period, event));

  changeSpell(state, period.fromMs, state.lineup);
  for (const event of inPlay.filter(each => !isPeriodMarker(each))) {
    const { lineup } = state;
    const playedMs = enter(state, period, event);
    if (state.lineup !== lineup) {
      changeSpell(state, playedMs, state.lineup, event);
    }
  }
  if (period.toMs !== undefined) {
    changeSpell(state, period.toMs, undefined);
  }
}

function replayFromKickOff({ match, players, events }: MatchRecord): Replay {
  const state: Replay = {
    ...kickOffBoard(players),
    score: blankTally(),
    ownGoals: 0,
    unknownGoals: 0,
    periods: [],
    figures: new Map(players.map(({ id }) => [id, blankFigures()])),
    spells: [],
    entries: [],
  };
  if (match.status === 'setup') {
    return state;
  }
  const ordered = inMatchOrder(events);
  const fullMs = periodLengthMs(match.settingsSnapshot);
  let playedMs = 0;
  for (let number = 1; number <= match.currentPeriod; number += 1) {
    const period = blankPeriod(number, playedMs);
    const own = ordered.filter(event => event.period === number);
    const end = own.find(({ type }) => type === 'periodEnd');
    const isPast = number < match.currentPeriod;
    if (end || isPast || match.status === 'finished') {
      const lengthMs = end?.clockMs ?? (isPast ? fullMs : match.clockMs);
      playedMs += Math.min(lengthMs, fullMs);
      period.toMs = playedMs;
    }
    state.periods.push(period);
    playPeriod(state, period, own);
  }
  // Changes for a period that has not started move the board and count for nothing yet.
  const next = blankPeriod(match.currentPeriod + 1, playedMs);
  ordered
    .filter(event => event.period > match.currentPeriod && isChange(event))
    .forEach(event => enter(state, next, event));
  return state;
}

let latest: { inputs: unknown[]; result: Replay } | undefined;
const replays = new WeakMap<MatchRecord, Replay>();

/**
 * Every figure of a match, from its kick-off line-up and its events.
 * The result is shared, and stays the same object when only the clock changes.
 */
export function replay(record: MatchRecord): Replay {
  const known = replays.get(record);
  if (known) {
    return known;
  }
  const { match } = record;
  const inputs = [
    record.events,
    record.players,
    match.settingsSnapshot,
    match.currentPeriod,
    match.status === 'finished' ? match.clockMs : match.status,
  ];
  if (!latest?.inputs.every((input, index) => input === inputs[index])) {
    latest = { inputs, result: replayFromKickOff(record) };
  }
  replays.set(record, latest.result);
  return latest.result;
}

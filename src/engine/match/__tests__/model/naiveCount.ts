// A scorekeeper with a stopwatch and a pencil. It imports nothing, so that it
// cannot share a mistake with the replay, and it knows no stints, and no slot but the goal.

function impossibleUnless(condition, event) {
  if (!condition) {
    throw new Error(`Impossible event: ${JSON.stringify(event)}`);
  }
}

const tally = () => ({ for: 0, against: 0 });
const blankRow = () => ({ ms: 0, ...tally() });

const theirNumbers = sheet =>
  5 - sheet.theirWatches.filter(ms => ms > 0).length;

/** The rows of the sheet to which the time, or a goal, goes just now. */
function openRows(sheet) {
  const { court, keeper, uneven, fours } = sheet;
  const outfield = [...court].filter(id => id !== keeper).sort();
  return [
    sheet.isFlying && uneven.flying,
    court.size > theirNumbers(sheet) && uneven.up,
    court.size < theirNumbers(sheet) && uneven.short,
    outfield.length === 4 && (fours[outfield.join()] ??= blankRow()),
  ].filter(Boolean);
}

function stopLongest(watches) {
  const longest = watches.findIndex(ms => ms > 0);
  return watches.map((ms, index) => (index === longest ? 0 : ms));
}

/** Who is in goal once the event has happened. */
function keeperAfter({ keeper }, { type, playerId, secondPlayerId, slot }) {
  const leaves = keeper && keeper === playerId;
  if (
    type === 'swap' &&
    (slot === 'GK' || (keeper && keeper === secondPlayerId))
  ) {
    return playerId;
  }
  const isReplaced =
    ['sub', 'swap', 'red'].includes(type) && (leaves || slot === 'GK');
  return isReplaced ? secondPlayerId : keeper;
}

function noteTheirCard(sheet, event) {
  const { type, oppNumber, oppName, onBench } = event;
  const who = oppNumber ?? oppName;
  const cards = who ? (sheet.theirCards[who] ??= []) : [];
  impossibleUnless(!cards.includes('oppRed'), event);
  cards.push(type);
  sheet.theirTotals[type] += 1;
  if (type === 'oppRed' && !onBench) {
    sheet.theirWatches.push(120_000);
  }
}

function note(sheet, period, event) {
  const { type, playerId: first, secondPlayerId: second } = event;
  const { court, sentOff, lines } = sheet;
  const add = (id, column, amount = 1) => {
    if (id) {
      lines[id][column] += amount;
    }
  };
  const side = type.startsWith('opp') ? 'against' : 'for';

  if (type === 'goal' || type === 'oppGoal') {
    period.goals[side] += 1;
    court.forEach(id => add(id, 'plusMinus', side === 'for' ? 1 : -1));
    add(first, 'goals');
    add(second, 'assists');
    openRows(sheet).forEach(row => (row[side] += 1));
  }
  if (type === 'oppGoal') {
    sheet.beatenKeepers.push(sheet.keeper);
  }
  if (type === 'goal' && court.size > theirNumbers(sheet)) {
    sheet.theirWatches = stopLongest(sheet.theirWatches);
  }
  if (type === 'oppGoal' && court.size < theirNumbers(sheet)) {
    sheet.ourWatches = stopLongest(sheet.ourWatches);
  }
  if (type === 'oppYellow' || type === 'oppRed') {
    noteTheirCard(sheet, event);
  }
  if (keeperAfter(sheet, event) !== sheet.keeper) {
    sheet.keeper = keeperAfter(sheet, event);
    sheet.isFlying = sheet.keeper && event.flying;
  }
  if (type === 'foul' || type === 'oppFoul' || event.countsAsFoul) {
    period.fouls[side] += 1;
    add(first, 'fouls');
  }
  if (type === 'timeout' || type === 'oppTimeout') {
    period.timeouts[side] += 1;
  }
  if (['goal', 'save', 'foul'].includes(type)) {
    [first, second].filter(Boolean).forEach(id => (lines[id].appeared = true));
  }
  if (type === 'save') {
    add(first, 'saves');
  }
  if (type === 'yellow' || type === 'red') {
    impossibleUnless(first && !sentOff.has(first), event);
    add(first, `${type}s`);
  }
  if (type === 'red') {
    sentOff.add(first);
    if (court.delete(first)) {
      sheet.ourWatches.push(120_000);
    }
  }
  if (type === 'swap') {
    const hasPartner = second ? court.has(second) : court.size < 5;
    impossibleUnless(court.has(first) && hasPartner && first !== second, event);
  }
  if (type === 'sub') {
    impossibleUnless(first !== second, event);
    impossibleUnless(!first || court.delete(first), event);
    if (second) {
      impossibleUnless(!court.has(second) && !sentOff.has(second), event);
      impossibleUnless(court.add(second).size <= 5, event);
    }
    const serving = sheet.ourWatches.filter(ms => ms > 0).length;
    sheet.hasRefilledEarly ||= court.size + serving > 5;
  }
  if (type === 'periodStart' || type === 'periodEnd') {
    sheet.isInPlay = type === 'periodStart';
  }
  if (sheet.isInPlay) {
    court.forEach(id => (lines[id].appeared = true));
  }
}

function countPeriod(sheet, events, lengthMs) {
  const period = { goals: tally(), fouls: tally(), timeouts: tally() };
  const waiting = [...events].sort((a, b) => a.clockMs - b.clockMs);
  let watchMs = 0;
  const runTo = ms => {
    const soonestMs = sheet.theirWatches.find(leftMs => leftMs > 0);
    if (watchMs + soonestMs < ms) {
      runTo(watchMs + soonestMs);
      return runTo(ms);
    }
    sheet.court.forEach(id => (sheet.lines[id].ms += ms - watchMs));
    sheet.shortMs += (5 - sheet.court.size) * (ms - watchMs);
    sheet.playedMs += ms - watchMs;
    openRows(sheet).forEach(row => (row.ms += ms - watchMs));
    for (const side of ['ourWatches', 'theirWatches']) {
      sheet[side] = sheet[side].map(leftMs => leftMs - (ms - watchMs));
    }
    watchMs = ms;
  };
  do {
    const nextSecondMs = Math.min(watchMs + 1000, lengthMs);
    while (waiting[0]?.clockMs <= nextSecondMs) {
      runTo(waiting[0].clockMs);
      note(sheet, period, waiting.shift());
    }
    runTo(nextSecondMs);
  } while (watchMs < lengthMs);
  impossibleUnless(waiting.length === 0, waiting[0]);
  return period;
}

/** Counts a match second by second, up to `clockMs` in its latest period. */
export function naiveCount({ match, players, events }, clockMs) {
  const sheet = {
    court: new Set(players.filter(p => p.role === 'starter').map(p => p.id)),
    keeper: players.find(p => p.startSlot === 'GK')?.id,
    sentOff: new Set(),
    // What is left of each red's two minutes.
    ourWatches: [],
    theirWatches: [],
    theirCards: {},
    theirTotals: { oppYellow: 0, oppRed: 0 },
    uneven: { flying: blankRow(), up: blankRow(), short: blankRow() },
    fours: {},
    beatenKeepers: [],
    lines: {},
    periods: [],
    playedMs: 0,
    shortMs: 0,
  };
  for (const { id } of players) {
    sheet.lines[id] = {
      ms: 0,
      goals: 0,
      assists: 0,
      saves: 0,
      fouls: 0,
      yellows: 0,
      reds: 0,
      plusMinus: 0,
      appeared: false,
    };
  }
  for (let period = 1; period <= match.currentPeriod; period += 1) {
    const own = events.filter(event => event.period === period);
    const end = own.find(({ type }) => type === 'periodEnd');
    sheet.periods.push(countPeriod(sheet, own, end?.clockMs ?? clockMs));
  }
  return sheet;
}

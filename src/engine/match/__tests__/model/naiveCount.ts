// A scorekeeper with a stopwatch and a pencil. It imports nothing, so that it
// cannot share a mistake with the replay, and it knows nothing of slots or stints.

function impossibleUnless(condition, event) {
  if (!condition) {
    throw new Error(`Impossible event: ${JSON.stringify(event)}`);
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
    court.delete(first);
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
  }
  if (type === 'periodStart' || type === 'periodEnd') {
    sheet.isInPlay = type === 'periodStart';
  }
  if (sheet.isInPlay) {
    court.forEach(id => (lines[id].appeared = true));
  }
}

function countPeriod(sheet, events, lengthMs) {
  const tally = () => ({ for: 0, against: 0 });
  const period = { goals: tally(), fouls: tally(), timeouts: tally() };
  const waiting = [...events].sort((a, b) => a.clockMs - b.clockMs);
  let watchMs = 0;
  const runTo = ms => {
    sheet.court.forEach(id => (sheet.lines[id].ms += ms - watchMs));
    sheet.shortMs += (5 - sheet.court.size) * (ms - watchMs);
    sheet.playedMs += ms - watchMs;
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
    sentOff: new Set(),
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

import pickBy from 'lodash/pickBy';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import { SLOTS } from '../../../../domain/match';
import { digestOf } from '../../../history/digest';
import { spanMs, timeOnCourtMs } from '../../replay/figures';
import { onCourt } from '../../lineup';
import { shortHandedLeftMs } from '../../queries/advice';
import { foursOf } from '../../queries/fours';
import { opponentCountdownsMs } from '../../queries/opponents';
import { sideCounts } from '../../queries/sides';
import { unevenPlayOf } from '../../queries/unevenPlay';
import { timePlayedMs } from '../../queries/reading';
import { naiveCount } from './naiveCount';

function checkFigures({ record, played, now }, naive) {
  const playedMs = timePlayedMs(record, now);
  const lines = {};
  for (const [id, { stints, ...counts }] of played.figures) {
    lines[id] = { ...counts, ms: timeOnCourtMs({ stints }, playedMs) };
  }
  const { totals, squad } = digestOf(record);
  const scored = sumBy(naive.periods, 'goals.for');
  const conceded = sumBy(naive.periods, 'goals.against');

  expect({
    lines,
    periods: played.periods.map(({ goals, fouls, timeouts }) => ({
      goals,
      fouls,
      timeouts,
    })),
    score: [played.score.for, played.score.against],
    storedScore: [record.match.scoreFor, record.match.scoreAgainst],
    goalsByScorer:
      sumBy(squad, 'goals') +
      sum([totals.guestGoals, totals.ownGoals, totals.unknownGoals]),
    playersMs: sumBy(Object.values(lines), 'ms'),
    spellsMs: sumBy(played.spells, spell => spanMs(spell, playedMs)),
    spellsPlusMinus: record.players.map(({ id }) =>
      sumBy(played.spells, ({ lineup, goals }) =>
        onCourt(lineup).includes(id) ? goals.for - goals.against : 0,
      ),
    ),
    sentOff: played.sentOff,
  }).toEqual({
    lines: naive.lines,
    periods: naive.periods,
    score: [scored, conceded],
    storedScore: [scored, conceded],
    goalsByScorer: scored,
    playersMs: 5 * naive.playedMs - naive.shortMs,
    spellsMs: naive.playedMs,
    spellsPlusMinus: record.players.map(({ id }) => naive.lines[id].plusMinus),
    sentOff: [...naive.sentOff],
  });
}

const used = rows => pickBy(rows, row => row.ms + row.for + row.against > 0);
const running = watches => sortBy(watches.filter(ms => ms > 0));

function checkBothSides({ record, now }, naive) {
  const overPeriods = count => ({
    for: sumBy(naive.periods, `${count}.for`),
    against: sumBy(naive.periods, `${count}.against`),
  });
  const ours = count => sumBy(Object.values(naive.lines), count);
  expect({
    counts: sideCounts(record),
    uneven: Object.fromEntries(
      unevenPlayOf(record, now).map(({ situation, playedMs, goals }) => [
        situation,
        { ms: playedMs, ...goals },
      ]),
    ),
    fours: used(
      Object.fromEntries(
        foursOf(record, now).map(({ personIds, togetherMs, goals }) => [
          sortBy(personIds).join(),
          { ms: togetherMs, ...goals },
        ]),
      ),
    ),
    theirCountdowns: opponentCountdownsMs(record, now),
  }).toEqual({
    counts: {
      fouls: overPeriods('fouls'),
      timeouts: overPeriods('timeouts'),
      yellows: { for: ours('yellows'), against: naive.theirTotals.oppYellow },
      reds: { for: ours('reds'), against: naive.theirTotals.oppRed },
    },
    uneven: used(naive.uneven),
    fours: used(naive.fours),
    theirCountdowns: running(naive.theirWatches),
  });
  // The laws do not say what becomes of a countdown that a team has ignored.
  if (!naive.hasRefilledEarly && naive.isInPlay) {
    expect(
      running(SLOTS.map(slot => shortHandedLeftMs(record, slot, now))),
    ).toEqual(running(naive.ourWatches));
  }
}

const isUnique = list => new Set(list).size === list.length;
const sorted = ids => [...ids].sort().join();

/** The rules of a well-formed match, by name. */
function rulesKept({ record, played }, naive) {
  const { events, players, slots, match } = record;
  const rules = match.settingsSnapshot;
  const court = onCourt(played.lineup);
  const hasPlans = events.some(({ period }) => period > match.currentPeriod);
  const yellowsOf = ({ playerId }) => naive.lines[playerId].yellows;
  const isPair = (yellow, red) =>
    yellow.type === 'yellow' &&
    red?.type === 'red' &&
    yellow.groupId &&
    !red.countsAsFoul &&
    ['groupId', 'playerId', 'period', 'clockMs'].every(
      key => yellow[key] === red[key],
    );
  return {
    'everyone is in one place':
      sorted([...court, ...played.bench]) === sorted(players.map(p => p.id)),
    'the right people are on court':
      hasPlans || sorted(court) === sorted(naive.court),
    'nobody is on court after a red': court.every(id => !naive.sentOff.has(id)),
    'the stored slots follow the events': slots.every(
      ({ slot, matchPlayerId }) => played.lineup[slot] === matchPlayerId,
    ),
    'every event could have happened': played.entries.every(e => !e.obstacle),
    'event ids are unique': isUnique(events.map(({ id }) => id)),
    'numbers are unique': isUnique(players.flatMap(p => p.number ?? [])),
    'two yellows make one red': Object.values(naive.lines).every(
      ({ yellows, reds }) => yellows < 2 || (yellows === 2 && reds === 1),
    ),
    'two yellows for an opponent make one red': Object.values(
      naive.theirCards,
    ).every(cards => cards[1] !== 'oppYellow' || cards[2] === 'oppRed'),
    'a second yellow and its red are one offence': events.every(
      (event, index) =>
        event.type === 'red'
          ? yellowsOf(event) < 2 || isPair(events[index - 1], event)
          : event.type !== 'yellow' ||
            !event.groupId ||
            isPair(event, events[index + 1]),
    ),
    'only a change into an empty slot names one': events.every(
      ({ type, playerId, secondPlayerId, slot }) =>
        Boolean(slot) ===
        ((type === 'sub' && !playerId) || (type === 'swap' && !secondPlayerId)),
    ),
    'timeouts keep to the limit': naive.periods.every(
      ({ timeouts }, index) =>
        Math.max(timeouts.for, timeouts.against) <=
        (index < rules.periods ? rules.timeouts : 0),
    ),
    'fouls start again each period, but for extra time': played.periods.every(
      ({ teamFouls }, index) => {
        const counted = naive.periods.slice(
          Math.min(index, rules.periods - 1),
          index + 1,
        );
        return (
          teamFouls.for === sumBy(counted, 'fouls.for') &&
          teamFouls.against === sumBy(counted, 'fouls.against')
        );
      },
    ),
    'the journal holds 50 actions at most': record.journal.length <= 50,
  };
}

export function checkInvariants(match) {
  const naive = naiveCount(match.record, match.clockMs);
  checkFigures(match, naive);
  checkBothSides(match, naive);
  const kept = rulesKept(match, naive);
  expect(Object.keys(kept).filter(rule => !kept[rule])).toEqual([]);
}

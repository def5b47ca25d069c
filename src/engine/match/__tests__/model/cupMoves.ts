import { setOrder, takeKick } from '../../../shootout/kicks';
import { changeFormat } from '../../commands/format';
import { goOnTo, removePenalties } from '../../commands/tiebreak';
import { lengthOf } from './Bench';
import { end, liveMoves } from './liveMoves';

/** Whether anything recorded in play would fall outside the format. */
function cutsOff({ match, events }, wanted) {
  const [was, now] = [match, wanted].map(each => each.settingsSnapshot.periods);
  const taken = ({ type, period }) =>
    events.filter(each => each.type === type && each.period === period).length;
  const movesWithWhistle = (event, index) =>
    /periodEnd|yellow|red/i.test(event.type) &&
    events
      .slice(0, index + 1)
      .some(
        ({ type, period, clockMs }) =>
          type === 'periodEnd' &&
          period === event.period &&
          clockMs === event.clockMs,
      );
  return (
    (match.currentPeriod > was ? now !== was : now < match.currentPeriod) ||
    events.some(
      (event, index) =>
        (event.clockMs >= lengthOf(wanted, event.period) + 1000 &&
          !movesWithWhistle(event, index)) ||
        (/timeout/i.test(event.type) &&
          taken(event) > wanted.settingsSnapshot.timeouts),
    )
  );
}

const isAtEnd = ({ match }) =>
  match.currentPeriod >= match.settingsSnapshot.periods && !match.shootout;

export const cupMoves = {
  changeFormat(bench, dice) {
    const { record, clockMs } = bench.match;
    const { match } = record;
    const change = dice.pick([
      { periodMin: 1 + dice.upTo(3) },
      { periodMin: 1 + dice.upTo(3) },
      { periods: 1 + dice.upTo(3) },
      { timeouts: dice.upTo(2) },
    ]);
    const wanted = {
      settingsSnapshot: { ...match.settingsSnapshot, ...change },
      extraTime:
        match.extraTime && !change.periods
          ? { periods: 2, periodMin: 1 + dice.upTo(2) }
          : match.extraTime,
    };
    const lengthMs = lengthOf(wanted, match.currentPeriod);
    const ranFull = bench.phase !== 'playing' && clockMs === bench.lengthMs;
    const isLegal = !cutsOff(record, wanted);
    expect(
      bench.attempt(
        changeFormat(wanted),
        ranFull ? lengthMs : Math.min(clockMs, lengthMs),
      ),
    ).toBe(isLegal);
    if (!isLegal) {
      bench.reach('a format refused');
    }
  },

  goToExtraTime(bench, dice) {
    const { record } = bench.match;
    const isLegal = isAtEnd(record) && !record.match.extraTime;
    end(bench, dice, atMs => goOnTo('extraTime', atMs), isLegal);
  },

  goToPenalties(bench, dice) {
    const isLegal = isAtEnd(bench.match.record) || bench.phase === 'finished';
    end(bench, dice, atMs => goOnTo('penalties', atMs), isLegal);
    const first = dice.pick(['for', 'against']);
    bench.attempt(setOrder({ first, kicksEach: 3 }));
    for (let left = dice.upTo(5); left > 0; left -= 1) {
      const playerId = dice.pick(bench.everyone);
      if (bench.attempt(takeKick({ scored: dice.oneIn(2), playerId }))) {
        bench.reach('a kick taken');
      }
    }
    if (bench.phase === 'shootout' && dice.oneIn(2)) {
      liveMoves.endMatch(bench, dice);
    }
  },

  removePenalties(bench) {
    const isLegal = Boolean(bench.match.record.match.shootout);
    expect(bench.attempt(removePenalties)).toBe(isLegal);
  },
};

import { startPeriod } from '../src/engine/match/commands/periods';
import { goOnTo } from '../src/engine/match/commands/tiebreak';
import { setOrder, takeKick } from '../src/engine/shootout/kicks';
import { LEO, liveMatch } from './builders';

/** A cup tie: 4–4, with 38:38 played. */
export function levelTie(options = {}) {
  const match = liveMatch({
    guests: [LEO],
    details: { competition: 'Cup' },
    ...options,
  });
  match.at('6:16').goal(9, 7).at('8:03').event('oppGoal');
  match.at('10:59').goal(7).sub(8, 20).nextPeriod();
  match.at('1:24').goal(20, 4).at('13:46').event('oppGoal');
  match.at('16:32').goal(9).at('17:30').event('oppGoal');
  return match.at('18:38').event('oppGoal');
}

/** These count the period that they end at its full length. */
export const intoExtraTime = match =>
  match.run(goOnTo('extraTime', Infinity)).run(startPeriod);

export const intoShootout = (match, first = 'for', kicksEach = 5) =>
  match.run(goOnTo('penalties', Infinity)).run(setOrder({ first, kicksEach }));

/** "+9 - +" is a kick that 9 scores, then a miss, then one scored by nobody named. */
export function kicks(match, script) {
  for (const [sign, ...number] of script.split(' ')) {
    const playerId = match.id(Number(number.join('')));
    match.run(takeKick({ scored: sign === '+', playerId }));
  }
  return match;
}

/** The whole tie: goalless extra time, then lost 3–4 on the tenth kick. */
export function lostTie(options) {
  const match = intoExtraTime(levelTie(options)).nextPeriod();
  return kicks(
    intoShootout(match, 'against'),
    '+ +9 + +7 + +20 + -4 - -',
  ).finish();
}

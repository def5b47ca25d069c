import { plural, t } from '@lingui/core/macro';
import compact from 'lodash/compact';
import type { Measure } from '../engine/stats/rankings';
import { knowsFouls, type TeamTotals } from '../engine/stats/totals';
import { listInWords } from '../i18n/phrases';
import { signed } from './figures';

export const figureInWords = (count: number, measure: Measure) =>
  FIGURES[measure](count);

const FIGURES: Record<Measure, (count: number) => string> = {
  goals: count => plural(count, { one: '# goal', other: '# goals' }),
  assists: count => plural(count, { one: '# assist', other: '# assists' }),
  saves: count => plural(count, { one: '# save', other: '# saves' }),
  fouls: count => plural(count, { one: '# foul', other: '# fouls' }),
  yellows: count =>
    plural(count, { one: '# yellow card', other: '# yellow cards' }),
  reds: count => plural(count, { one: '# red card', other: '# red cards' }),
  minutes: count => plural(count, { one: '# minute', other: '# minutes' }),
  matches: count => plural(count, { one: '# match', other: '# matches' }),
  plusMinus: count => t`plus-minus ${signed(count)}`,
  minutesPerMatch: count =>
    plural(count, { one: '# minute per match', other: '# minutes per match' }),
};

export const conductInWords = (totals: TeamTotals) => [
  knowsFouls(totals) && figureInWords(totals.fouls, 'fouls'),
  figureInWords(totals.yellows, 'yellows'),
  figureInWords(totals.reds, 'reds'),
];

/** Explains the goals that are in the team's total and in no player's line. */
export function unrankedGoalsNote({
  guestGoals = 0,
  ownGoals = 0,
  unknownGoals = 0,
}) {
  const goals = listInWords(
    compact([
      guestGoals > 0 &&
        plural(guestGoals, {
          one: '# goal by a guest',
          other: '# goals by guests',
        }),
      ownGoals > 0 &&
        plural(ownGoals, { one: '# own goal', other: '# own goals' }),
      unknownGoals > 0 &&
        plural(unknownGoals, {
          one: '# goal by an unknown scorer',
          other: '# goals by unknown scorers',
        }),
    ]),
  );
  return goals ? t`Includes ${goals}.` : undefined;
}

/** What stands under each of a record's counts. */
export const resultLabels = ({ wins, draws, losses }: TeamTotals) => ({
  wins: plural(wins, { one: 'Win', other: 'Wins' }),
  draws: plural(draws, { one: 'Draw', other: 'Draws' }),
  losses: plural(losses, { one: 'Loss', other: 'Losses' }),
});

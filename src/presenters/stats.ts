import { msg, plural, t } from '@lingui/core/macro';
import compact from 'lodash/compact';
import type { Measure, Ranked } from '../engine/stats/rankings';
import { listInWords, wordsFor } from '../i18n/phrases';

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
};

export const measureNoun = wordsFor<Measure>({
  goals: msg`goals`,
  assists: msg`assists`,
  saves: msg`saves`,
  fouls: msg`fouls`,
  yellows: msg`yellow cards`,
  reds: msg`red cards`,
  minutes: msg`minutes`,
  matches: msg`matches`,
});

export function scorersInWords(ranked: Ranked[]) {
  const scorers = listInWords(
    ranked.map(({ player: { name, goals } }) =>
      plural(goals, {
        one: `${name} with # goal`,
        other: `${name} with # goals`,
      }),
    ),
  );
  return t`Top scorers: ${scorers}.`;
}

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

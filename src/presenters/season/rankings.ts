import { msg, plural, t } from '@lingui/core/macro';
import { figureOf, type Measure } from '../../engine/stats/rankings';
import type { Totals } from '../../engine/stats/totals';
import { dotted, wordsFor } from '../../i18n/phrases';
import { formatDuration, signed } from '../figures';
import { figureInWords } from '../stats';

export const measureNoun = wordsFor<Measure>({
  goals: msg`goals`,
  assists: msg`assists`,
  matches: msg`matches`,
  minutes: msg`minutes`,
  plusMinus: msg`plus-minus`,
  minutesPerMatch: msg`minutes per match`,
  saves: msg`saves`,
  fouls: msg`fouls`,
  yellows: msg`yellow cards`,
  reds: msg`red cards`,
});

export const measureName = wordsFor<Measure>({
  goals: msg`Goals`,
  assists: msg`Assists`,
  matches: msg`Matches`,
  minutes: msg`Minutes`,
  plusMinus: msg`Plus-minus`,
  minutesPerMatch: msg`Minutes per match`,
  saves: msg`Saves`,
  fouls: msg`Fouls`,
  yellows: msg`Yellow cards`,
  reds: msg`Red cards`,
});

const lettersOf = wordsFor({
  goals: msg({ message: 'G', context: 'goals' }),
  assists: msg({ message: 'A', context: 'assists' }),
  matches: msg({ message: 'MP', context: 'matches played' }),
  minutes: msg({ message: 'MIN', context: 'minutes' }),
  plusMinus: msg({ message: '+/-', context: 'plus-minus' }),
  minutesPerMatch: msg({ message: 'AVG', context: 'minutes per match' }),
  saves: msg({ message: 'SV', context: 'saves' }),
  fouls: msg({ message: 'F', context: 'fouls' }),
});

/** A column is headed by a few letters, or by a referee's card. */
export const measureHeading = (
  measure: Measure,
): { letters?: string; card?: 'yellow' | 'red' } =>
  measure === 'yellows' || measure === 'reds'
    ? { card: measure === 'reds' ? 'red' : 'yellow' }
    : { letters: lettersOf(measure) };

/** What the letters over these columns stand for. */
export const measuresKey = (measures: readonly Measure[]) =>
  dotted(
    ...measures.map(measure => {
      const { letters } = measureHeading(measure);
      const meaning =
        measure === 'plusMinus'
          ? t`goals for less goals against while on court`
          : measureNoun(measure);
      return letters && `${letters}\u00A0${meaning}`;
    }),
  );

export function figureText(totals: Totals, measure: Measure) {
  const figure = figureOf(totals, measure);
  if (figure === undefined) {
    return '–';
  }
  return measure === 'plusMinus' ? signed(figure) : String(figure);
}

/** "2 goals", "1 assist": those of these figures that are not nothing. */
export const figuresInWords = (totals: Totals, measures: readonly Measure[]) =>
  measures.flatMap(measure => {
    const figure = figureOf(totals, measure);
    return figure ? figureInWords(figure, measure) : [];
  });

export function littleTimeNote(enoughMs: number) {
  const time = formatDuration(enoughMs);
  return t`Less than ${time} on court is too little to rank.`;
}

export const concededInWords = ({ conceded }: { conceded?: number }) =>
  conceded !== undefined &&
  plural(conceded, { one: '# conceded', other: '# conceded' });

import { t } from '@lingui/core/macro';
import type { Match } from '../domain/match';
import type { Counts, PlayerLine } from '../engine/match/queries/playerLines';
import { formatDuration, signed } from './figures';

export type Column = {
  key: keyof Counts;
  testID: string;
  name: string;
  /** Its heading: a few letters, or a referee's card. */
  letters?: string;
  card?: 'yellow' | 'red';
};

const allColumns = (): Column[] => [
  {
    key: 'playedMs',
    testID: 'minutes',
    name: t`Minutes`,
    letters: t({ message: 'MIN', context: 'minutes' }),
  },
  {
    key: 'goals',
    testID: 'goals',
    name: t`Goals`,
    letters: t({ message: 'G', context: 'goals' }),
  },
  {
    key: 'assists',
    testID: 'assists',
    name: t`Assists`,
    letters: t({ message: 'A', context: 'assists' }),
  },
  {
    key: 'saves',
    testID: 'saves',
    name: t`Saves`,
    letters: t({ message: 'SV', context: 'saves' }),
  },
  {
    key: 'fouls',
    testID: 'fouls',
    name: t`Fouls`,
    letters: t({ message: 'F', context: 'fouls' }),
  },
  { key: 'yellows', testID: 'yellows', name: t`Yellows`, card: 'yellow' },
  { key: 'reds', testID: 'reds', name: t`Reds`, card: 'red' },
  {
    key: 'plusMinus',
    testID: 'plus-minus',
    name: t`Plus-minus`,
    letters: '+/-',
  },
];

const ENTERED: Column['key'][] = ['goals', 'assists', 'yellows', 'reds'];

/** The player table's columns, on screen and on paper. A result from memory has only those that were entered. */
export const playerColumns = ({ untimed }: Match) =>
  allColumns().filter(({ key }) => !untimed || ENTERED.includes(key));

export const columnsKey = ({ untimed }: Match) =>
  untimed
    ? t`G goals · A assists`
    : t`G goals · A assists · SV saves · F fouls · +/- goals for less goals against while on court`;

export function cellText(counts: Counts, { key }: Column) {
  const value = counts[key];
  if (key === 'playedMs') {
    return formatDuration(value);
  }
  return key === 'plusMinus' ? signed(value) : String(value);
}

export function partPlayed({ startSlot, appeared, stints }: PlayerLine) {
  if (startSlot) {
    return t`Started`;
  }
  if (stints.length > 0) {
    return t`Came on`;
  }
  return appeared
    ? t({ message: 'Played', context: 'a player, in a match' })
    : t`Unused`;
}

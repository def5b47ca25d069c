import { formatDuration } from '../match/time';
import type { Counts } from './playerLines';

export type Column = {
  key: keyof Counts;
  name: string;
  /** Its heading: a few letters, or a referee's card. */
  letters?: string;
  card?: 'yellow' | 'red';
};

/** The player table's columns, on screen and on paper. */
export const COLUMNS: Column[] = [
  { key: 'playedMs', name: 'Minutes', letters: 'MIN' },
  { key: 'goals', name: 'Goals', letters: 'G' },
  { key: 'assists', name: 'Assists', letters: 'A' },
  { key: 'saves', name: 'Saves', letters: 'SV' },
  { key: 'fouls', name: 'Fouls', letters: 'F' },
  { key: 'yellows', name: 'Yellows', card: 'yellow' },
  { key: 'reds', name: 'Reds', card: 'red' },
  { key: 'plusMinus', name: 'Plus-minus', letters: '+/-' },
];

export const COLUMNS_KEY =
  'G goals · A assists · SV saves · F fouls · +/- goals for less goals against while on court';

export function cellText(counts: Counts, { key }: Column) {
  const value = counts[key];
  if (key === 'playedMs') {
    return formatDuration(value);
  }
  return key === 'plusMinus' && value > 0 ? `+${value}` : String(value);
}

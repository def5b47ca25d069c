import { plural, t } from '@lingui/core/macro';
import compact from 'lodash/compact';
import { listInWords } from '../../i18n/phrases';

const MOST_NAMES = 5;

export const few = (names: string[]) =>
  listInWords(
    names.length > MOST_NAMES
      ? [...names.slice(0, MOST_NAMES), t`${names.length - MOST_NAMES} more`]
      : names,
  );

/** "2 teams", "12 players" and "1 match", leaving out any zero. */
export const counted = ({ teams = 0, players = 0, matches = 0 }) =>
  compact([
    teams && plural(teams, { one: '# team', other: '# teams' }),
    players && plural(players, { one: '# player', other: '# players' }),
    matches && plural(matches, { one: '# match', other: '# matches' }),
  ]);

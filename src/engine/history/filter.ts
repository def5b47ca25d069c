import memoize from 'lodash/memoize';
import type { Match } from '../../domain/match';
import { dayAsWritten } from '../dates';
import { foldText } from '../text';

/** Whatever is left out lets every match through. */
export type MatchFilter = {
  teamId?: string;
  season?: string;
  competition?: string;
  opponentId?: string;
  /** The first and last day, as YYYY-MM-DD. Both are included. */
  from?: string;
  to?: string;
};

/** Each spelling is folded once, however many matches have it. */
const sameTextAs = (wanted = '') => {
  const folded = foldText(wanted);
  const isSame = memoize((text: string = '') => foldText(text) === folded);
  isSame.cache = new Map();
  return isSame;
};

export function matching<Item extends { match: Match }>(
  history: Item[],
  filter: MatchFilter,
) {
  const { teamId, opponentId, from, to, season, competition } = filter;
  const isSeason = sameTextAs(season);
  const isCompetition = sameTextAs(competition);
  return history.filter(
    ({ match }) =>
      (!teamId || match.teamId === teamId) &&
      (!opponentId || match.opponentId === opponentId) &&
      (!from || dayAsWritten(match.dateTime) >= from) &&
      (!to || dayAsWritten(match.dateTime) <= to) &&
      (!season || isSeason(match.season)) &&
      (!competition || isCompetition(match.competition)),
  );
}

export const isReversed = ({ from, to }: MatchFilter) =>
  Boolean(from && to && from > to);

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
const sameTextAs = (wanted: string | undefined) =>
  memoize(
    (text: string = '') => !wanted || foldText(text) === foldText(wanted),
  );

export function matching<Item extends { match: Match }>(
  history: Item[],
  filter: MatchFilter,
) {
  const { teamId, opponentId, from, to } = filter;
  const isSeason = sameTextAs(filter.season);
  const isCompetition = sameTextAs(filter.competition);
  return history.filter(
    ({ match }) =>
      (!teamId || match.teamId === teamId) &&
      (!opponentId || match.opponentId === opponentId) &&
      (!from || dayAsWritten(match.dateTime) >= from) &&
      (!to || dayAsWritten(match.dateTime) <= to) &&
      isSeason(match.season) &&
      isCompetition(match.competition),
  );
}

export const isReversed = ({ from, to }: MatchFilter) =>
  Boolean(from && to && from > to);

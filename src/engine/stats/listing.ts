import groupBy from 'lodash/groupBy';
import type { MatchDigest } from '../../domain/digest';
import type { Match } from '../../domain/match';
import { formatAsWritten, monthAsWritten } from '../dates';
import { withStatus } from '../match/history';
import { matching, type MatchFilter } from './filter';

export type MatchGroup = { key: string; data: Match[] };

const DRAFTS = 'Drafts';

const matchesIn = (digests: MatchDigest[], status: Match['status']) =>
  withStatus(digests, status).map(({ match }) => match);

/** Live matches whatever the filter; then the drafts, and the results month by month. */
export function listMatches(history: MatchDigest[], filter: MatchFilter) {
  const shown = matching(history, filter);
  const results = matchesIn(shown, 'finished');
  const groups: MatchGroup[] = Object.entries({
    [DRAFTS]: matchesIn(shown, 'setup'),
    ...groupBy(results, ({ dateTime }) => monthAsWritten(dateTime)),
  })
    .map(([key, data]) => ({ key, data }))
    .filter(({ data }) => data.length > 0);
  return { live: matchesIn(history, 'live'), groups, results };
}

export type MatchListing = ReturnType<typeof listMatches>;

export const groupTitle = ({ data: [first] }: MatchGroup) =>
  first?.status === 'finished'
    ? formatAsWritten(first.dateTime, 'MMMM yyyy')
    : DRAFTS;

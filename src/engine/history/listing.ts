import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import type { MatchDigest } from '../../domain/digest';
import type { Match } from '../../domain/match';
import { monthAsWritten } from '../dates';
import { matching, type MatchFilter } from './filter';
import { withStatus } from './history';

export type MatchGroup = { key: string; data: Match[] };

const matchesIn = (digests: MatchDigest[], status: Match['status']) =>
  withStatus(digests, status).map(({ match }) => match);

/** Live matches whatever the filter; then the drafts, and the results month by month. */
export function listMatches(history: MatchDigest[], filter: MatchFilter) {
  const shown = matching(history, filter);
  const results = matchesIn(shown, 'finished');
  const groups: MatchGroup[] = Object.entries({
    drafts: matchesIn(shown, 'setup'),
    ...groupBy(results, ({ dateTime }) => monthAsWritten(dateTime)),
  })
    .map(([key, data]) => ({ key, data }))
    .filter(({ data }) => data.length > 0);
  const teamIds = [...new Set(history.map(({ match }) => match.teamId))];
  return { live: matchesIn(history, 'live'), groups, results, teamIds };
}

export type MatchListing = ReturnType<typeof listMatches>;

/** Whether a filter hides a draft or result that has been saved between two states of the history. */
export function hidesSavedMatch(
  filter: MatchFilter,
  before: MatchDigest[],
  after: MatchDigest[],
) {
  const saved = difference(after, before).filter(
    ({ match }) => match.status !== 'live',
  );
  return matching(saved, filter).length < saved.length;
}

/** A match that has been finished between two states of the history. */
export function newResult(before: MatchDigest[], after: MatchDigest[]) {
  const known = new Set(matchesIn(before, 'finished').map(({ id }) => id));
  return matchesIn(after, 'finished').find(({ id }) => !known.has(id));
}

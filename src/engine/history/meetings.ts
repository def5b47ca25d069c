import findLast from 'lodash/findLast';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import type { MatchDigest } from '../../domain/digest';
import { dayAsWritten } from '../dates';
import { teamTotals } from '../stats/totals';
import { matching } from './filter';
import { withStatus } from './history';

/** The record against each opponent that has been played, by their id. */
export const recordsAgainst = (history: MatchDigest[]) =>
  mapValues(
    groupBy(withStatus(history, 'finished'), ({ match }) => match.opponentId),
    digests => teamTotals(digests),
  );

/** The matches against one opponent, newest first, and the record in those that are finished. */
export function meetingsWith(
  history: MatchDigest[],
  opponentId: string,
  teamId?: string,
) {
  const all = matching(history, { opponentId });
  const teamIds = [...new Set(all.map(({ match }) => match.teamId))];
  // A team whose last meeting has been deleted no longer narrows anything.
  const chosenId = teamIds.find(id => id === teamId);
  const shown = matching(all, { teamId: chosenId });
  return {
    teamIds,
    chosenId,
    matches: shown.map(({ match }) => match),
    totals: teamTotals(shown),
  };
}

/** Where an own team stands: its record this season, and its live, next and last matches. `today` is YYYY-MM-DD. */
export function outlookOf(
  history: MatchDigest[],
  teamId: string,
  today: string,
) {
  const own = matching(history, { teamId });
  const results = withStatus(own, 'finished');
  const drafts = withStatus(own, 'setup').map(({ match }) => match);
  const last = results[0]?.match;
  return {
    live: withStatus(own, 'live').map(({ match }) => match),
    next:
      findLast(drafts, ({ dateTime }) => dayAsWritten(dateTime) >= today) ??
      drafts.find(({ undated }) => undated),
    last,
    season: teamTotals(matching(results, { season: last?.season })),
  };
}

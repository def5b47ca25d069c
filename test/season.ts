import { digestOf } from '../src/engine/history/digest';
import { newestFirst } from '../src/engine/history/history';
import { statsOverview } from '../src/engine/stats/overview';
import { identityOf } from '../src/presenters/teamIdentity';
import { decodeDigest, encodeDigest } from '../src/storage/digests';

/** What Stats know of these matches, by way of their stored digests. */
export function seasonOf(records, teamRecords, filter = {}) {
  const teams = new Map(teamRecords.map(each => [each.team.id, each]));
  const history = newestFirst(
    records.map(record => decodeDigest(encodeDigest(digestOf(record)))),
  );
  return {
    overview: statsOverview(history, teams, filter),
    teamOf: id => identityOf(teams.get(id)?.team),
  };
}

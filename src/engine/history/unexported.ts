import takeWhile from 'lodash/takeWhile';
import type { MatchDigest } from '../../domain/digest';
import type { Settings } from '../../domain/settings';
import { instantMs } from '../../domain/time';
import { withStatus } from './history';

/** How many results no backup holds. Dates miss one that was back-dated, and the count one that took a deleted one's place. */
export function resultsSinceExport(
  history: MatchDigest[],
  {
    lastExportAt,
    resultsAtExport,
  }: Pick<Settings, 'lastExportAt' | 'resultsAtExport'>,
  now: number,
) {
  const results = withStatus(history, 'finished');
  if (!lastExportAt) {
    return results.length;
  }
  const exportedAt = instantMs(lastExportAt);
  const playedSince = takeWhile(
    results,
    ({ match }) => instantMs(match.dateTime) > exportedAt,
  ).filter(({ match }) => instantMs(match.dateTime) <= now);
  return Math.max(
    playedSince.length,
    results.length - (resultsAtExport ?? results.length),
  );
}

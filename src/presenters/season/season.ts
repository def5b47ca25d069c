import compact from 'lodash/compact';
import type { StatsOverview } from '../../engine/stats/overview';
import { fileSlug } from '../fileName';
import type { TeamIdentity } from '../teamIdentity';

/** All that an export from Stats knows. It is given no squad, so it cannot show birth dates or notes. */
export type Season = {
  overview: StatsOverview;
  teamOf: (teamId?: string) => TeamIdentity;
};

/** "atletico-norte-2026-27-league". */
export function fileStem({ overview: { filter }, teamOf }: Season) {
  const { teamId, season, competition, opponentId, from, to } = filter;
  const opponent = opponentId && teamOf(opponentId).name;
  return compact([teamOf(teamId).name, season, competition, opponent, from, to])
    .map(fileSlug)
    .join('-');
}

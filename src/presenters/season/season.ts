import { t } from '@lingui/core/macro';
import compact from 'lodash/compact';
import type { StatsOverview } from '../../engine/stats/overview';
import { dotted, isolated } from '../../i18n/phrases';
import { fileSlug } from '../fileName';
import { formatAsWritten } from '../matchFacts';
import type { TeamIdentity } from '../teamIdentity';

/** All that an export from Stats knows. It is given no squad, so it cannot show birth dates or notes. */
export type Season = {
  overview: StatsOverview;
  teamOf: (teamId?: string) => TeamIdentity;
};

/** "2026/27 · League · Against Unión Sur". */
export function filterInWords({ overview: { filter }, teamOf }: Season) {
  const [from, to] = [filter.from, filter.to].map(
    day => day && formatAsWritten(day, 'date'),
  );
  const opponent =
    filter.opponentId && isolated(teamOf(filter.opponentId).name);
  return dotted(
    filter.season ?? (!from && !to && t`All seasons`),
    filter.competition,
    opponent && t`Against ${opponent}`,
    from && t`From ${from}`,
    to && t`To ${to}`,
  );
}

/** "atletico-norte-2026-27-league". */
export function fileStem({ overview: { filter }, teamOf }: Season) {
  const { teamId, season, competition, opponentId, from, to } = filter;
  const opponent = opponentId && teamOf(opponentId).name;
  return compact([teamOf(teamId).name, season, competition, opponent, from, to])
    .map(fileSlug)
    .join('-');
}

import { t } from '@lingui/core/macro';
import compact from 'lodash/compact';
import type { MatchFilter } from '../../engine/history/filter';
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

/** The words for each part of a filter that is not its own name: "Against Unión Sur". */
export function limitsInWords(filter: MatchFilter, opponentName: string) {
  const [from, to] = [filter.from, filter.to].map(
    day => day && formatAsWritten(day, 'date'),
  );
  const opponent = isolated(opponentName);
  return {
    opponentId: filter.opponentId && t`Against ${opponent}`,
    from: from && t`From ${from}`,
    to: to && t`To ${to}`,
  };
}

/** "2026/27 · League · Against Unión Sur". */
export const filterInWords = ({ overview: { filter }, teamOf }: Season) =>
  dotted(
    filter.season ?? (!filter.from && !filter.to && t`All seasons`),
    filter.competition,
    ...Object.values(limitsInWords(filter, teamOf(filter.opponentId).name)),
  );

/** "atletico-norte-2026-27-league". */
export function fileStem({ overview: { filter }, teamOf }: Season) {
  const { teamId, season, competition, opponentId, from, to } = filter;
  const opponent = opponentId && teamOf(opponentId).name;
  return compact([teamOf(teamId).name, season, competition, opponent, from, to])
    .map(fileSlug)
    .join('-');
}

import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { Crest } from '../../design-system';
import type { Team } from '../../domain/team';
import type { TeamTotals } from '../../engine/stats/totals';
import { dotted } from '../../i18n/phrases';
import { meetingsLine } from '../../presenters/meetings';
import { useTeamIdentity } from '../../store/teams';
import { Banner } from '../Banner';
import { RecordFigures } from '../history/RecordFigures';

type Props = { team: Team; detail: string; children?: ReactNode };

export function TeamBanner({ team, detail, children }: Props) {
  return (
    <Banner
      mark={<Crest team={useTeamIdentity(team.id)} size={64} onSlab />}
      title={team.name}
      detail={dotted(team.archived && t`Archived`, detail)}
    >
      {children}
    </Banner>
  );
}

/** An opponent's banner, with the record against them once that is known. */
export const OpponentBanner = ({
  team,
  totals,
}: {
  team: Team;
  totals?: TeamTotals;
}) => (
  <TeamBanner team={team} detail={totals ? meetingsLine(totals) : ''}>
    {totals && totals.results.length > 0 && <RecordFigures totals={totals} />}
  </TeamBanner>
);

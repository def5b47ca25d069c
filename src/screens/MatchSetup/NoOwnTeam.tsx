import { t } from '@lingui/core/macro';
import orderBy from 'lodash/orderBy';
import { Button, EmptyState } from '../../design-system';
import { teamsOfKind } from '../../engine/teams/listing';
import { restoreTeam } from '../../flows/teams/archiveTeam';
import { useAllTeams } from '../../store/teams';

/** With no team in use, offers the one that was archived last, and a new one. */
export function NoOwnTeam({ onNewTeam }: { onNewTeam: () => void }) {
  const archived = orderBy(
    teamsOfKind(useAllTeams(), 'own'),
    'team.updatedAt',
    'desc',
  );
  const team = archived[0]?.team;
  const words = team
    ? {
        title: t`Your team is archived`,
        message: t`Restore ${team.name} to play with its squad again.`,
      }
    : {
        title: t`First, your team`,
        message: t`A match needs a team of your own to play it.`,
      };
  return (
    <EmptyState {...words}>
      {team && (
        <Button
          label={t`Restore`}
          tone="primary"
          icon="restore"
          onPress={() => restoreTeam(team)}
        />
      )}
      <Button
        label={t`New team`}
        tone={team ? 'plain' : 'primary'}
        icon="add"
        onPress={onNewTeam}
      />
    </EmptyState>
  );
}

import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { Icon, ListCard, ListRow } from '../../design-system';
import type { Team, TeamRecord } from '../../domain/team';
import { teamsOfKind } from '../../engine/teams/listing';
import { restoreTeam } from '../../flows/teams/archiveTeam';
import { askToDelete } from '../../flows/teams/askToDeleteTeam';
import { useAllTeams } from '../../store/teams';
import { MergeWith } from './MergeWith';

type Props = {
  team: Team;
  onMerge: (other: TeamRecord) => void;
  onArchive: () => void;
  onDeleted: () => void;
};

/** What can become of a stored team. */
export function TeamActions({ team, onMerge, onArchive, onDeleted }: Props) {
  const [isChoosing, setChoosing] = useState(false);
  const others = teamsOfKind(useAllTeams(), team.kind).filter(
    other => other.team.id !== team.id,
  );

  async function remove() {
    const decision = await askToDelete(team);
    if (decision === 'deleted') {
      onDeleted();
    } else if (decision === 'archive') {
      onArchive();
    }
  }

  return (
    <>
      <ListCard>
        {others.length > 0 && (
          <ListRow
            label={t`Merge with another team`}
            title={t`Merge with another team`}
            detail={t`For one club that has been entered twice`}
            leading={<Icon name="merge" />}
            onPress={() => setChoosing(true)}
          />
        )}
        {team.archived ? (
          <ListRow
            label={t`Restore team`}
            title={t`Restore team`}
            detail={t`Offers it for new matches again`}
            leading={<Icon name="restore" />}
            onPress={() => restoreTeam(team)}
          />
        ) : (
          <ListRow
            label={t`Archive team`}
            title={t`Archive team`}
            detail={t`Keeps its history, and hides it from new matches`}
            leading={<Icon name="archive" />}
            onPress={onArchive}
          />
        )}
        <ListRow
          title={t`Delete team`}
          titleColor="danger"
          leading={<Icon name="delete" color="danger" />}
          onPress={remove}
        />
      </ListCard>
      {isChoosing && (
        <MergeWith
          others={others}
          onChoose={onMerge}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

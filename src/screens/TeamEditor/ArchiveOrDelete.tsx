import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { Icon, ListCard, ListRow } from '../../design-system';
import type { Team } from '../../domain/team';
import { archiveTeam, restoreTeam } from '../../flows/teams/archiveTeam';
import { askToDelete } from '../../flows/teams/askToDeleteTeam';

type Props = { team: Team; onDeleted: () => void };

export function ArchiveOrDelete({ team, onDeleted }: Props) {
  const navigation = useNavigation();

  async function remove() {
    const decision = await askToDelete(team);
    if (decision === 'deleted') {
      onDeleted();
    } else if (decision === 'archived') {
      navigation.goBack();
    }
  }

  return (
    <ListCard>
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
          onPress={() => {
            archiveTeam(team);
            navigation.goBack();
          }}
        />
      )}
      <ListRow
        title={t`Delete team`}
        titleColor="danger"
        leading={<Icon name="delete" color="danger" />}
        onPress={remove}
      />
    </ListCard>
  );
}

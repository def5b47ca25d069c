import { useNavigation } from '@react-navigation/native';
import { archiveTeam, restoreTeam } from '../../components/teams/archiveTeam';
import { Icon, ListCard, ListRow } from '../../design-system';
import type { Team } from '../../domain/team';
import { askToDelete } from './askToDelete';

type Props = { team: Team; onDeleted: () => void };

export function ArchiveOrDelete({ team, onDeleted }: Props) {
  const navigation = useNavigation();

  async function remove() {
    const fate = await askToDelete(team);
    if (fate === 'deleted') {
      onDeleted();
    } else if (fate === 'archived') {
      navigation.goBack();
    }
  }

  return (
    <ListCard>
      {team.archived ? (
        <ListRow
          label="Restore team"
          title="Restore team"
          detail="Offers it for new matches again"
          leading={<Icon name="restore" />}
          onPress={() => restoreTeam(team)}
        />
      ) : (
        <ListRow
          label="Archive team"
          title="Archive team"
          detail="Keeps its history, and hides it from new matches"
          leading={<Icon name="archive" />}
          onPress={() => {
            archiveTeam(team);
            navigation.goBack();
          }}
        />
      )}
      <ListRow
        title="Delete team"
        titleColor="danger"
        leading={<Icon name="delete" color="danger" />}
        onPress={remove}
      />
    </ListCard>
  );
}

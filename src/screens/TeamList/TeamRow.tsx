import { StyleSheet, View } from 'react-native';
import { Crest, ListRow, space } from '../../design-system';
import type { TeamRecord } from '../../domain/team';
import { useTeamNavigation } from '../../flows/teams/teamNavigation';
import { useTeamIdentity } from '../../store/teams';

type Props = {
  record: TeamRecord;
  detail: string;
  /** The team whose page is beside the list, on a wide screen. */
  selected?: TeamRecord;
};

export function TeamRow({ record, detail, selected }: Props) {
  const { team } = record;
  const { showTeam } = useTeamNavigation();
  return (
    <ListRow
      testID="team-row"
      title={team.name}
      titleColor={team.archived ? 'textSecond' : 'text'}
      detail={detail}
      leading={
        <View style={styles.crest}>
          <Crest team={useTeamIdentity(team.id)} size={44} />
        </View>
      }
      leadsOn={!selected}
      selected={selected && record === selected}
      onPress={() => showTeam(team)}
    />
  );
}

const styles = StyleSheet.create({ crest: { paddingVertical: space.sm } });

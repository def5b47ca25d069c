import { t } from '@lingui/core/macro';
import partition from 'lodash/partition';
import { StyleSheet, View } from 'react-native';
import {
  Crest,
  Icon,
  ListCard,
  ListRow,
  Section,
  space,
} from '../../design-system';
import type { TeamRecord } from '../../domain/team';
import { useTeamNavigation } from '../../flows/teams/teamNavigation';
import { identityOf } from '../../presenters/teamIdentity';
import { squadLine } from '../../presenters/teams';

type Props = { teams: TeamRecord[]; selected?: TeamRecord };

/** The teams in use, and then the archived ones. */
export function TeamRows({ teams, selected }: Props) {
  const { showTeam } = useTeamNavigation();
  const [archived, active] = partition(teams, ({ team }) => team.archived);
  const row = (record: TeamRecord) => (
    <ListRow
      key={record.team.id}
      testID="team-row"
      title={record.team.name}
      titleColor={record.team.archived ? 'textSecond' : 'text'}
      detail={squadLine(record)}
      leading={
        <View style={styles.crest}>
          <Crest team={identityOf(record.team)} size={44} />
        </View>
      }
      trailing={!selected && <Icon name="forward" color="textSecond" />}
      selected={selected && record === selected}
      onPress={() => showTeam(record.team)}
    />
  );
  return (
    <>
      {active.length > 0 && <ListCard>{active.map(row)}</ListCard>}
      {archived.length > 0 && (
        <Section title={t`Archived`} style={styles.archive}>
          <ListCard>{archived.map(row)}</ListCard>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  crest: { paddingVertical: space.sm },
  archive: { marginTop: space.sm },
});

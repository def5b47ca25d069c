import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Crest,
  IconButton,
  LinkButton,
  ListCard,
  ListRow,
  Row,
  Section,
  Text,
} from '../../design-system';
import type { TeamRecord } from '../../domain/team';
import { exportTeam } from '../../flows/files/exportFiles';
import { restoreTeam } from '../../flows/teams/archiveTeam';
import { dotted } from '../../i18n/phrases';
import { identityOf } from '../../presenters/teamIdentity';
import { squadLine } from '../../presenters/teams';
import { Banner } from '../Banner';
import { Columns } from '../Columns';
import { Squad } from './Squad';

type Props = {
  record: TeamRecord;
  /** There is room for the staff beside the squad. */
  roomy?: boolean;
};

function useOpenEditor(teamId: string) {
  const navigation = useNavigation();
  return () => navigation.navigate('TeamEditor', { teamId });
}

export function EditTeamButton({ teamId }: { teamId: string }) {
  const edit = useOpenEditor(teamId);
  return <IconButton icon="edit" label={t`Edit team`} onPress={edit} />;
}

function Actions({ record: { team, players }, roomy }: Props) {
  const navigation = useNavigation();
  const restore = team.archived && (
    <Button
      label={t`Restore`}
      tone="primary"
      icon="restore"
      onPress={() => restoreTeam(team)}
      style={styles.action}
    />
  );
  const newMatch = team.kind === 'own' && (
    <Button
      label={t`New match`}
      tone={players.length > 0 ? 'primary' : 'plain'}
      icon="play"
      onPress={() => navigation.navigate('MatchSetup', { teamId: team.id })}
      style={styles.action}
    />
  );
  const share = (
    <Button
      label={t`Export team`}
      icon="share"
      onPress={() => exportTeam(team.id)}
      style={styles.action}
    />
  );
  const [first, second] = [restore || newMatch, share].filter(Boolean);
  return roomy ? (
    <Columns beside first={first} second={second} />
  ) : (
    <Row gap="md" wrap>
      {first}
      {second}
    </Row>
  );
}

function StaffAndNotes({ record: { team, staff } }: { record: TeamRecord }) {
  const edit = useOpenEditor(team.id);
  return (
    <>
      <Section
        title={t`Staff`}
        action={<LinkButton label={t`Edit staff`} onPress={edit} />}
      >
        <ListCard>
          {staff.length === 0 && (
            <ListRow title={t`No staff yet`} titleColor="textSecond" />
          )}
          {staff.map(({ id, name, role }) => (
            <ListRow key={id} title={name} detail={role} testID="staff-row" />
          ))}
        </ListCard>
      </Section>
      {team.notes ? (
        <Section title={t`Notes`}>
          <Card>
            <Text selectable>{team.notes}</Text>
          </Card>
        </Section>
      ) : null}
    </>
  );
}

/** All about one team: a screen of its own on a phone, and beside the list on a tablet. */
export function TeamProfile({ record, roomy = false }: Props) {
  const { team } = record;
  return (
    <>
      <Banner
        mark={<Crest team={identityOf(team)} size={64} onSlab />}
        title={team.name}
        detail={dotted(team.archived && t`Archived`, squadLine(record))}
      />
      <Actions record={record} roomy={roomy} />
      <Columns
        beside={roomy}
        first={<Squad record={record} />}
        second={<StaffAndNotes record={record} />}
      />
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });

import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button, Row } from '../../design-system';
import { exportTeam } from '../../flows/files/exportFiles';
import { restoreTeam } from '../../flows/teams/archiveTeam';
import { Columns } from '../Columns';
import type { ProfileProps } from './profileProps';

export function TeamButtons({
  record: { team, players },
  roomy,
}: Pick<ProfileProps, 'record' | 'roomy'>) {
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

const styles = StyleSheet.create({ action: { flexGrow: 1 } });

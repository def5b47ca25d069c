import { StyleSheet } from 'react-native';
import { Crest, Stack, Text, useLayout } from '../../design-system';
import { useTeamIdentity } from '../../store/teams';

/** The crest's share of the screen's height. */
const CREST_SHARE = 0.12;

type Props = { teamId: string; title: string; message: string };

/** Stands where our takers do, while the other team kicks and once there is a winner. */
export function Spotlight({ teamId, title, message }: Props) {
  const team = useTeamIdentity(teamId);
  const { height } = useLayout();
  return (
    <Stack gap="sm" style={styles.centre}>
      <Crest team={team} size={Math.round(height * CREST_SHARE)} />
      <Text variant="display" align="center" numberOfLines={2}>
        {title}
      </Text>
      <Text color="textSecond" align="center">
        {message}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});

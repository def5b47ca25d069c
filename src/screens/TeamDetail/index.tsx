import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { EditTeamButton, TeamSheet } from '../../components/teams/TeamSheet';
import { Header, Screen } from '../../design-system';
import type { TeamsStackParams } from '../../routes';
import { useTeam } from '../../store/teams';

export function TeamDetail({
  route,
  navigation,
}: NativeStackScreenProps<TeamsStackParams, 'TeamDetail'>) {
  const { teamId } = route.params;
  const record = useTeam(teamId);
  return (
    <Screen
      aboveTabs
      narrow
      header={
        <Header
          title={record?.team.kind === 'opponent' ? 'Opponent' : 'Team'}
          onBack={() => navigation.goBack()}
          actions={record && <EditTeamButton teamId={teamId} />}
        />
      }
    >
      {record && <TeamSheet record={record} />}
    </Screen>
  );
}

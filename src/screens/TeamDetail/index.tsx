import { t } from '@lingui/core/macro';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import {
  EditTeamButton,
  TeamProfile,
} from '../../components/teams/TeamProfile';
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
      scrolls={false}
      header={
        <Header
          title={record?.team.kind === 'opponent' ? t`Opponent` : t`Team`}
          onBack={() => navigation.goBack()}
          actions={record && <EditTeamButton teamId={teamId} />}
        />
      }
    >
      {record && <TeamProfile record={record} />}
    </Screen>
  );
}

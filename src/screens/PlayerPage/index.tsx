import { t } from '@lingui/core/macro';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback, useMemo } from 'react';
import { ReadingHistory } from '../../components/history/ReadingHistory';
import { Header, IconButton, Screen } from '../../design-system';
import { careerOf } from '../../engine/stats/career';
import type { PlayerPageParams } from '../../routes';
import { useHistory } from '../../store/history';
import { useSquad } from '../../store/teams';
import { Profile } from './Profile';

export function PlayerPage({
  route: { params },
}: NativeStackScreenProps<PlayerPageParams, 'Player'>) {
  const { teamId, playerId, ...filter } = params;
  const navigation = useNavigation();

  const history = useHistory(navigation);
  const squad = useSquad(teamId);
  const player = squad.find(({ id }) => id === playerId);
  const career = useMemo(
    () => history && careerOf(history, squad, params),
    [history, squad, params],
  );

  // Someone who is deleted before they have played leaves nothing to show.
  const isGone = Boolean(history) && !career;
  useFocusEffect(
    useCallback(() => {
      if (isGone) {
        navigation.goBack();
      }
    }, [isGone, navigation]),
  );

  return (
    <Screen
      aboveTabs
      scrolls={false}
      header={
        <Header
          title={t`Player`}
          onBack={() => navigation.goBack()}
          actions={
            player && (
              <IconButton
                icon="edit"
                label={t`Edit player`}
                onPress={() =>
                  navigation.navigate('PlayerEditor', { teamId, playerId })
                }
              />
            )
          }
        />
      }
    >
      {career && (
        <Profile career={career} player={player} initialFilter={filter} />
      )}
      {!history && <ReadingHistory />}
    </Screen>
  );
}

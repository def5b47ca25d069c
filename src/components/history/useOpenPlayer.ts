import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { PlayerPageParams } from '../../routes';

/** Opens a player's page in the tab that is showing. */
export function useOpenPlayer() {
  const navigation = useNavigation<NavigationProp<PlayerPageParams>>();
  return (params: PlayerPageParams['Player']) =>
    navigation.navigate('Player', params);
}

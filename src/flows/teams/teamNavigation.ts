import {
  CommonActions,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import { create } from 'zustand';
import { useLayout } from '../../design-system';
import type { Team } from '../../domain/team';
import type { TeamsStackParams } from '../../routes';

/** The segment that Teams shows, and the team beside its list on a wide screen. */
export const useTeamChoice = create<{ kind: Team['kind']; teamId?: string }>(
  () => ({ kind: 'own' }),
);

type Page = { screen: keyof TeamsStackParams; params?: { teamId: string } };

/** The ways into the Teams tab, from inside it or from an editor. */
export function useTeamNavigation() {
  const navigation = useNavigation();
  const { isWide } = useLayout();
  function open({ screen, params }: Page) {
    // The way round through the root draws every navigator twice.
    navigation.dispatch(
      navigation.getState()?.routeNames.includes(screen)
        ? CommonActions.navigate(screen, params, { pop: true })
        : StackActions.popTo('Tabs', {
            screen: 'Teams',
            params: { screen, params, initial: false, pop: true },
          }),
    );
  }
  const showList = () => open({ screen: 'TeamList' });

  function showTeam({ kind, id: teamId }: Team) {
    useTeamChoice.setState({ kind, teamId });
    if (isWide) {
      showList();
    } else {
      open({ screen: 'TeamDetail', params: { teamId } });
    }
  }
  return { showList, showTeam };
}

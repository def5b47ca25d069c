import { StackActions, useNavigation } from '@react-navigation/native';
import { create } from 'zustand';
import { useLayout } from '../../design-system';
import type { Team } from '../../domain/team';
import type { RootParams, TabParams } from '../../routes';

/** The segment that Teams shows, and the team beside its list on a wide screen. */
export const useTeamChoice = create<{ kind: Team['kind']; teamId?: string }>(
  () => ({ kind: 'own' }),
);

/** The ways into the Teams tab, from inside it or from an editor. */
export function useTeamNavigation() {
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const open = (params: TabParams['Teams']) => {
    const tab: RootParams['Tabs'] = { screen: 'Teams', params };
    navigation.dispatch(StackActions.popTo('Tabs', tab));
  };
  const showList = () => open({ screen: 'TeamList', pop: true });

  function showTeam({ kind, id: teamId }: Team) {
    useTeamChoice.setState({ kind, teamId });
    if (isWide) {
      showList();
    } else {
      const params = { teamId };
      open({ screen: 'TeamDetail', params, initial: false, pop: true });
    }
  }
  return { showList, showTeam };
}

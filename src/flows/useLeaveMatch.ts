import {
  CommonActions,
  StackActions,
  useNavigation,
  useRoute,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';
import { useCallback } from 'react';
import { useSystemBack } from './useSystemBack';

export const TO_MATCHES = StackActions.popTo('Tabs', { screen: 'Matches' });

/** Opens a match with only the tabs under it, so that setups and a day's summaries do not pile up. */
export const toMatchAlone =
  (matchId: string) =>
  ({ routes }: NavigationState) =>
    CommonActions.reset({
      routes: [
        ...routes.filter(({ name }) => name === 'Tabs'),
        { name: 'Match' as const, params: { matchId } },
      ] as PartialState<NavigationState>['routes'],
    });

/** Leads to the list that opened a match, or else to Matches, also when the app opened straight into it. */
export function useWayOut() {
  const navigation = useNavigation();
  const { params = {} } = useRoute();
  const isFromList = 'fromList' in params && params.fromList;
  return useCallback(
    () =>
      navigation.dispatch(isFromList ? StackActions.popTo('Tabs') : TO_MATCHES),
    [navigation, isFromList],
  );
}

/** The way out of a match's screen, which the system's back button takes too. */
export function useLeaveMatch() {
  const leave = useWayOut();
  useSystemBack(leave);
  return leave;
}

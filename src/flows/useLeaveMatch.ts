import {
  CommonActions,
  StackActions,
  useNavigation,
  useRoute,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';
import { useCallback } from 'react';
import type { RootScreenProps } from '../routes';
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

/** Leaves a match for the list that opened it, or else for Matches, also when the app opened straight into it. */
export function useLeaveMatch() {
  const navigation = useNavigation();
  const { fromList } = useRoute<RootScreenProps<'Match'>['route']>().params;
  const leave = useCallback(
    () =>
      navigation.dispatch(fromList ? StackActions.popTo('Tabs') : TO_MATCHES),
    [navigation, fromList],
  );
  useSystemBack(leave);
  return leave;
}

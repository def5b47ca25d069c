import {
  CommonActions,
  StackActions,
  useFocusEffect,
  useNavigation,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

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

/** Leaves a match for the Matches tab, also when the app opened straight into it. */
export function useLeaveMatch() {
  const navigation = useNavigation();
  const leave = useCallback(
    () => navigation.dispatch(TO_MATCHES),
    [navigation],
  );
  useFocusEffect(
    useCallback(() => {
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        leave();
        return true;
      });
      return () => back.remove();
    }, [leave]),
  );
  return leave;
}

import {
  StackActions,
  useFocusEffect,
  useNavigation,
} from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

export const TO_MATCHES = StackActions.popTo('Tabs', { screen: 'Matches' });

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

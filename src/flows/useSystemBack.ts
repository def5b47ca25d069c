import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/** Takes over Android's back button, while the screen is in view and there is something for it to do. */
export function useSystemBack(onBack: (() => void) | undefined) {
  useFocusEffect(
    useCallback(() => {
      const back =
        onBack &&
        BackHandler.addEventListener('hardwareBackPress', () => {
          onBack();
          return true;
        });
      return () => back?.remove();
    }, [onBack]),
  );
}

import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { updateSettings, useSettings } from '../store/settings';

function remember(openMatchId?: string) {
  if (useSettings.getState().openMatchId !== openMatchId) {
    updateSettings({ openMatchId });
  }
}

/**
 * The app reopens into this match until the coach leaves the screen.
 * Unmounting is no sign of that: Android unmounts everything when it destroys the activity.
 */
export function useReopenInto(matchId: string | undefined) {
  const navigation = useNavigation();
  useEffect(() => {
    remember(matchId);
    return navigation.addListener('beforeRemove', () => remember(undefined));
  }, [matchId, navigation]);
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { askToDiscard } from '../design-system';

/** Asks before a changed form is left. Call the returned function once it has been saved. */
export function useLeaveGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const isReleased = useRef(false);
  usePreventRemove(isDirty, async ({ data }) => {
    if (isReleased.current || (await askToDiscard())) {
      navigation.dispatch(data.action);
    }
  });
  return () => {
    isReleased.current = true;
  };
}

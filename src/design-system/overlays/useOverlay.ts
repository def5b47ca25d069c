import { useEffect, useEffectEvent, useId, useLayoutEffect } from 'react';
import { BackHandler } from 'react-native';
import { create } from 'zustand';

/** The open sheets, forms and dialogs, lowest first. */
const useOverlays = create<{ open: string[] }>(() => ({ open: [] }));

export const useIsOverlayOpen = () =>
  useOverlays(({ open }) => open.length > 0);

/**
 * For anything drawn over the screen: Android's back button closes it, and what
 * lies under it is hidden from screen readers. Returns whether it is itself covered.
 */
export function useOverlay(onClose: () => void) {
  const id = useId();
  const close = useEffectEvent(onClose);
  useLayoutEffect(() => {
    useOverlays.setState(({ open }) => ({ open: [...open, id] }));
    return () =>
      useOverlays.setState(({ open }) => ({
        open: open.filter(each => each !== id),
      }));
  }, [id]);
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => back.remove();
  }, []);
  return useOverlays(({ open }) => open.includes(id) && open.at(-1) !== id);
}

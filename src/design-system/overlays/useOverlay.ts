import { useEffectEvent, useId, useLayoutEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { create } from 'zustand';
import { leaveToastBehind } from './toast';

/** The open sheets, forms and dialogs, lowest first. */
const useOverlays = create<{ open: string[] }>(() => ({ open: [] }));

export const useIsOverlayOpen = () =>
  useOverlays(({ open }) => open.length > 0);

/** Whether something holds with no overlay open. While it does not hold, overlays cause no redraw. */
export const useUnlessCovered = (holds: boolean) =>
  useOverlays(({ open }) => holds && open.length === 0);

/**
 * For anything drawn over the screen: the keyboard and a toast make way, Android's back button closes it,
 * and what lies under it is hidden from screen readers. Returns whether it is itself covered.
 */
export function useOverlay(onClose: () => void) {
  const id = useId();
  const close = useEffectEvent(onClose);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    leaveToastBehind();
    useOverlays.setState(({ open }) => ({ open: [...open, id] }));
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => {
      back.remove();
      useOverlays.setState(({ open }) => ({
        open: open.filter(each => each !== id),
      }));
    };
  }, [id]);
  return useOverlays(({ open }) => open.includes(id) && open.at(-1) !== id);
}

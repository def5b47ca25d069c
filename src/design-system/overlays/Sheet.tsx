import { createContext, use, useId, useLayoutEffect } from 'react';
import { create } from 'zustand';
import type { PanelProps } from './Panel';
import { useOverlay } from './useOverlay';

type Hosted = { panel: PanelProps; isWaiting: boolean; isCovered: boolean };

export const useSheets = create<Record<string, Hosted>>(() => ({}));

export const IsWaiting = createContext(false);

/**
 * Shows its content in the app's one bottom sheet for as long as it is rendered.
 * The content is drawn at the root, outside the screen's contexts.
 * Forms with text fields go in a FormModal.
 */
export function Sheet(panel: PanelProps) {
  const id = useId();
  const isWaiting = use(IsWaiting);
  const isCovered = useOverlay(panel.onClose, !isWaiting);
  useLayoutEffect(() => {
    useSheets.setState({ [id]: { panel, isWaiting, isCovered } });
  }, [id, panel, isWaiting, isCovered]);
  useLayoutEffect(
    () => () =>
      useSheets.setState(({ [id]: _gone, ...others }) => others, true),
    [id],
  );
  return null;
}

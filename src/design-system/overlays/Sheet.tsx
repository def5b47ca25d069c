import { useLayoutEffect } from 'react';
import { create } from 'zustand';
import type { PanelProps } from './Panel';
import { useOverlay } from './useOverlay';

export const useSheet = create<{ panel?: PanelProps; isCovered?: boolean }>(
  () => ({}),
);

/**
 * Shows its content in the app's one bottom sheet for as long as it is rendered.
 * The content is drawn at the root, outside the screen's contexts.
 * Forms with text fields go in a FormModal.
 */
export function Sheet(panel: PanelProps) {
  const isCovered = useOverlay(panel.onClose);
  useLayoutEffect(() => {
    useSheet.setState({ panel, isCovered });
    return () => useSheet.setState({}, true);
  }, [panel, isCovered]);
  return null;
}

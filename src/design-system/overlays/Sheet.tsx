import { useLayoutEffect } from 'react';
import { create } from 'zustand';
import type { PanelProps } from './Panel';
import { useOverlay } from './useOverlay';

export const useShownSheet = create<{
  sheet?: PanelProps;
  isCovered?: boolean;
}>(() => ({}));

/**
 * Shows its content in the app's one bottom sheet for as long as it is rendered.
 * The content is drawn at the root, outside the screen's contexts.
 * Forms with text fields go in a FormModal.
 */
export function Sheet(sheet: PanelProps) {
  const isCovered = useOverlay(sheet.onClose);
  useLayoutEffect(() => {
    useShownSheet.setState({ sheet, isCovered });
    return () => useShownSheet.setState({ sheet: undefined });
  }, [sheet, isCovered]);
  return null;
}

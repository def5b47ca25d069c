import { useId, useLayoutEffect } from 'react';
import { create } from 'zustand';
import type { PanelProps } from './Panel';
import { useOverlay } from './useOverlay';

type SheetProps = PanelProps & {
  /** Drawn in the background and kept out of sight, so that it can show at once. */
  isWaiting?: boolean;
};

export const useSheets = create<
  Record<string, SheetProps & { isCovered: boolean }>
>(() => ({}));

/**
 * Shows its content in the app's one bottom sheet for as long as it is rendered.
 * The content is drawn at the root, outside the screen's contexts.
 * Forms with text fields go in a FormModal.
 */
export function Sheet(sheet: SheetProps) {
  const id = useId();
  const isCovered = useOverlay(sheet.onClose, !sheet.isWaiting);
  useLayoutEffect(() => {
    useSheets.setState({ [id]: { ...sheet, isCovered } });
  }, [id, sheet, isCovered]);
  useLayoutEffect(
    () => () =>
      useSheets.setState(({ [id]: _gone, ...others }) => others, true),
    [id],
  );
  return null;
}

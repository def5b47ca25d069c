import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const USUAL_PHONE_WIDTH = 380;
const TABLET_SIDE = 600;
const TWO_PANE_WIDTH = 760;
const THREE_COLUMN_WIDTH = 1100;

/** The named breakpoints. */
export function useLayout() {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const isTablet = Math.min(width, height) >= TABLET_SIDE;
  return {
    width,
    height,
    isLandscape,
    isTablet,
    /** A small phone, upright. */
    isNarrow: width < USUAL_PHONE_WIDTH,
    /** A phone on its side. */
    isLow: isLandscape && !isTablet,
    /** Room for two panes side by side: any tablet, or a phone on its side. */
    isWide: width >= TWO_PANE_WIDTH,
    /** Room for a list, and two columns beside it. */
    isVeryWide: width >= THREE_COLUMN_WIDTH,
  };
}

/** The window's height between the status bar and the home bar. */
export function useClearHeight() {
  const { top, bottom } = useSafeAreaInsets();
  return useWindowDimensions().height - top - bottom;
}

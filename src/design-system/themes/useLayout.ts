import { useWindowDimensions } from 'react-native';

const TABLET_SIDE = 600;
const TWO_PANE_WIDTH = 760;

/** The named breakpoints. */
export function useLayout() {
  const { width, height } = useWindowDimensions();
  return {
    width,
    height,
    isLandscape: width > height,
    isTablet: Math.min(width, height) >= TABLET_SIDE,
    /** Room for two panes side by side: any tablet, or a phone on its side. */
    isWide: width >= TWO_PANE_WIDTH,
  };
}

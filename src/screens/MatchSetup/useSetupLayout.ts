import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, useLayout } from '../../design-system';

/** What the page needs for the fixture in full above the court and three rows of bench. */
const ROOMY_HEIGHT = 700;

/** How setup shares out the screen, so that court and bench are both in view. */
export function useSetupLayout() {
  const { height, isTablet, isLandscape } = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  return {
    /** The details line goes under the bench, and the bench has no heading. */
    isCompact: height - top - bottom < ROOMY_HEIGHT,
    /** The details are fields on the page. */
    showsDetails: isTablet && isLandscape,
    seatHeight: isTablet ? 62 : size.touch,
    benchRows: isTablet ? 4 : 3,
  };
}

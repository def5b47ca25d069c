import { useLayout } from '../../design-system';

export function useReportLayout() {
  const { isTablet, isWide, isLandscape } = useLayout();
  return {
    /** A pane has room for a chart beside a table. */
    hasTwoColumns: isTablet && isWide,
    /** A phone on its side, which is too low to stack the slab on the pane. */
    isSideways: isLandscape && !isTablet,
  };
}

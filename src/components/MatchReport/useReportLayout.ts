import { createContext, use } from 'react';
import { useLayout } from '../../design-system';

/** True where a list leaves the report only part of a tablet's width. */
export const IsNarrowPane = createContext(false);

export function useReportLayout() {
  const { isTablet, isWide, isLandscape } = useLayout();
  return {
    /** A pane has room for a chart beside a table. */
    hasTwoColumns: isTablet && isWide && !use(IsNarrowPane),
    /** A phone on its side, which is too low to stack the slab on the pane. */
    isSideways: isLandscape && !isTablet,
  };
}

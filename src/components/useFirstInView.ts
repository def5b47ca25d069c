import { useDeferredValue, useState } from 'react';
import { useLayout } from '../design-system';

/** About how many points of rows are ready on either side of those in view. */
const DRAWN_AHEAD = 800;

/**
 * For a list that a filter changes while its start is in view. The first rows follow at once,
 * and the others keep what they held until those are drawn.
 */
export function useFirstInView<Row>(
  rows: Row[],
  rowsInView: number,
  idOf: (row: Row) => string,
) {
  const inView = Math.max(1, rowsInView);
  const earlier = useDeferredValue(rows);
  const { height } = useLayout();
  const [mostInView, setMostInView] = useState(inView);
  if (inView > mostInView) {
    setMostInView(inView);
  }
  return {
    data:
      earlier === rows
        ? rows
        : [...rows.slice(0, inView), ...earlier.slice(inView, rows.length)],
    initialNumToRender: mostInView,
    windowSize: 1 + 2 * Math.ceil(DRAWN_AHEAD / height),
    // Redrawing the rows that are there is quicker than replacing them.
    keyExtractor: (row: Row, index: number) =>
      index < mostInView ? String(index) : idOf(row),
  };
}

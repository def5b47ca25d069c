import { useDeferredValue } from 'react';
import { size, useLayout } from '../design-system';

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
  const mostInView = Math.max(inView, useLayout().height / size.row);
  return {
    data:
      earlier === rows
        ? rows
        : [...rows.slice(0, inView), ...earlier.slice(inView, rows.length)],
    initialNumToRender: inView,
    windowSize: 3,
    // Redrawing the rows that are there is quicker than replacing them.
    keyExtractor: (row: Row, index: number) =>
      index < mostInView ? String(index) : idOf(row),
  };
}

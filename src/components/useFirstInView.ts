import { useDeferredValue } from 'react';

/**
 * For a list that a filter changes while its start is in view. The first rows follow at once,
 * and the others keep what they held until those are drawn.
 */
export function useFirstInView<Row>(
  rows: Row[],
  inView: number,
  idOf: (row: Row) => string,
) {
  const earlier = useDeferredValue(rows);
  return {
    data:
      earlier === rows
        ? rows
        : rows.map((row, index) => (index >= inView && earlier[index]) || row),
    initialNumToRender: Math.max(1, inView),
    // Redrawing the rows that are there is quicker than replacing them.
    keyExtractor: (row: Row, index: number) =>
      index < inView ? String(index) : idOf(row),
  };
}

import memoize from 'lodash/memoize';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const GAP_PERCENT = 2;

/** The style that gives a tile its share of a row. */
export const cellIn = memoize(
  (columns: number) =>
    StyleSheet.create({
      // A hair under the full width, so that rounding cannot wrap the last tile.
      cell: {
        flexGrow: 0,
        width: `${(99.8 + GAP_PERCENT) / columns - GAP_PERCENT}%`,
      },
    }).cell,
);

/** Tiles styled by `cellIn`, row after row. */
export const TileGrid = ({ children }: { children: ReactNode }) => (
  <View style={styles.grid}>{children}</View>
);

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: `${GAP_PERCENT}%`,
    rowGap: 10,
  },
});

import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const GAP = 6;

type Props = { columns: number; children: ReactNode };

/** Equal cells, row after row. Cells are kept by position, so a change of player is cheap. */
export function TileGrid({ columns, children }: Props) {
  const cell = [styles.cell, { width: `${100 / columns}%` as const }];
  return (
    <View style={styles.grid}>
      {Children.toArray(children).map((child, position) => (
        <View key={position} style={cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -GAP / 2,
    rowGap: 10,
  },
  cell: { paddingHorizontal: GAP / 2 },
});

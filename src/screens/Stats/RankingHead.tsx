import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { View } from 'react-native';
import {
  CardMark,
  ListCardSlice,
  makeStyles,
  size,
  space,
  Text,
  Touchable,
} from '../../design-system';
import type { Measure } from '../../engine/stats/rankings';
import { measureHeading, measureNoun } from '../../presenters/season/rankings';
import { useTableStyles, type TableLayout } from './tableStyles';

type Props = TableLayout & { onSort: (measure: Measure) => void };

export const RankingHead = memo(
  ({ measures, sortedBy, nameWidth, onSort }: Props) => {
    const table = useTableStyles();
    const styles = useStyles();
    const headings = measures.map(measure => {
      const isSorted = measure === sortedBy;
      const { letters, card } = measureHeading(measure);
      return (
        <Touchable
          key={measure}
          repeatable
          label={
            isSorted
              ? t`Sorted by ${measureNoun(measure)}`
              : t`Sort by ${measureNoun(measure)}`
          }
          onPress={() => onSort(measure)}
          style={[table.column, isSorted && table.sorted]}
        >
          {card ? (
            <CardMark card={card} />
          ) : (
            <Text variant="eyebrow">{letters}</Text>
          )}
          {isSorted && <View style={styles.underline} />}
        </Touchable>
      );
    });
    return (
      <View style={styles.backing}>
        <ListCardSlice isFirst isLast={false}>
          <View style={[table.line, styles.head]}>
            <View style={[table.who, styles.who, { width: nameWidth }]}>
              <Text variant="eyebrow" color="textSecond">{t`Player`}</Text>
            </View>
            {headings}
          </View>
        </ListCardSlice>
      </View>
    );
  },
);

const useStyles = makeStyles(colors => ({
  // Rows pass under the rounded corners.
  backing: { backgroundColor: colors.page },
  head: {
    minHeight: size.touch + size.frame,
    borderBottomWidth: size.frame,
    borderColor: colors.frame,
    backgroundColor: colors.inset,
  },
  who: { paddingLeft: space.md },
  underline: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    height: 4,
    backgroundColor: colors.action,
  },
}));

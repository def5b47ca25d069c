import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { View } from 'react-native';
import {
  makeStyles,
  radius,
  size,
  space,
  Stack,
  Text,
} from '../../design-system';
import {
  figureOf,
  MEASURES,
  type Measure,
  type Ranked,
} from '../../engine/stats/rankings';
import { ordinal } from '../../i18n/phrases';
import { figureInWords } from '../../presenters/stats';
import { useTableStyles, type TableLayout } from './tableStyles';

/** Figures from here up are set smaller, and do not grow with the system's text, to stay inside their column. */
const LONG_FIGURE = 1000;
const COLUMN_PERCENT = 100 / MEASURES.length;

type CellProps = { measure: Measure; figure: number; isSorted: boolean };

const Cell = memo(({ measure, figure, isSorted }: CellProps) => {
  const styles = useStyles();
  const isLong = figure >= LONG_FIGURE;
  return (
    <Text
      testID={measure}
      variant={isSorted ? 'figureSmall' : 'time'}
      color={figure > 0 ? 'text' : 'textSecond'}
      align="center"
      allowFontScaling={!isLong}
      style={[styles.figure, isLong && styles.longFigure]}
    >
      {figure}
    </Text>
  );
});

type Props = Ranked & TableLayout & { sortedBy: Measure };

export function RankRow({ rank, player, sortedBy, isStacked }: Props) {
  const table = useTableStyles();
  const styles = useStyles();
  const leads = rank === 1 && figureOf(player, sortedBy) > 0;
  const left = `${MEASURES.indexOf(sortedBy) * COLUMN_PERCENT}%` as const;
  const spoken = [
    ordinal(rank),
    player.isFormer ? t`${player.name}, former player` : player.name,
    ...MEASURES.map(each => figureInWords(figureOf(player, each), each)),
  ];
  return (
    <View
      testID="rank-row"
      accessible
      role="group"
      aria-label={spoken.join(', ')}
      style={isStacked ? styles.stacked : [table.line, styles.line]}
    >
      <View style={[table.who, !isStacked && table.whoBeside]}>
        <Text
          variant="figureSmall"
          color={leads ? 'ink' : 'textSecond'}
          align="center"
          style={[styles.rank, leads && styles.leader]}
        >
          {ordinal(rank)}
        </Text>
        <Stack fill>
          <Text variant="name" numberOfLines={2} testID="name">
            {player.name}
          </Text>
          {player.isFormer && (
            <Text variant="tag" color="textSecond">{t`Former player`}</Text>
          )}
        </Stack>
      </View>
      <View style={[table.figures, !isStacked && table.figuresBeside]}>
        <View
          style={[
            styles.band,
            isStacked && styles.pill,
            table.sorted,
            { left },
          ]}
        />
        {MEASURES.map(measure => (
          <Cell
            key={measure}
            measure={measure}
            figure={figureOf(player, measure)}
            isSorted={measure === sortedBy}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  line: { minHeight: size.control },
  stacked: { gap: 2, paddingTop: space.sm, paddingBottom: space.xs + 2 },
  rank: {
    minWidth: 30,
    paddingHorizontal: 2,
    flexShrink: 0,
    fontSize: 14,
    borderRadius: radius.tag,
    overflow: 'hidden',
  },
  band: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: `${COLUMN_PERCENT}%`,
  },
  pill: { transform: [{ scaleX: 0.86 }], borderRadius: radius.control },
  leader: { backgroundColor: colors.signal },
  figure: { flex: 1, fontSize: 17, lineHeight: 26 },
  longFigure: { fontSize: 15 },
}));

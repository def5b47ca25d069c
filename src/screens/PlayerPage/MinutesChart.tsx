import { t } from '@lingui/core/macro';
import clamp from 'lodash/clamp';
import { memo, useMemo } from 'react';
import { FlatList, View } from 'react-native';
import {
  Card,
  makeStyles,
  Section,
  size,
  space,
  Text,
  useLayout,
  useSize,
} from '../../design-system';
import { MINUTE } from '../../domain/time';
import { resultOf, storedScore } from '../../engine/match/queries/result';
import type { Appearance } from '../../engine/stats/career';
import { spokenList } from '../../i18n/phrases';
import { formatAsWritten } from '../../presenters/matchFacts';
import { resultLetter } from '../../presenters/names';
import { figureInWords } from '../../presenters/stats';

const [NARROWEST, WIDEST] = [24, 56];
const TALLEST = { phone: 56, tablet: 140 };

const minutesOf = ({ line }: Appearance) => Math.round(line.playedMs / MINUTE);

type ColumnProps = Appearance & { width: number; pointsPerMinute: number };

const Column = memo(
  ({ width, pointsPerMinute, ...appearance }: ColumnProps) => {
    const styles = useStyles();
    const { match } = appearance;
    const minutes = minutesOf(appearance);
    return (
      <View
        testID="minutes-bar"
        accessible
        role="img"
        aria-label={spokenList(
          formatAsWritten(match.dateTime, 'day'),
          figureInWords(minutes, 'minutes'),
        )}
        style={[styles.column, { width }]}
      >
        <Text variant="time" align="center">
          {minutes}
        </Text>
        <View style={[styles.bar, { height: minutes * pointsPerMinute }]} />
        <Text variant="time" color="textSecond" align="center">
          {resultLetter(resultOf(storedScore(match)))}
        </Text>
      </View>
    );
  },
);

/** A bar for each timed match, ending with the latest. Earlier ones scroll in from the side. */
export function MinutesChart({ appearances }: { appearances: Appearance[] }) {
  const styles = useStyles();
  const { isTablet, width: windowWidth } = useLayout();
  const { size: room, measured } = useSize({
    width:
      Math.min(windowWidth, size.readable) -
      2 * (space.lg + size.frame + space.sm),
    height: 0,
  });
  const timed = useMemo(
    () =>
      appearances.filter(({ match, line }) => line.appeared && !match.untimed),
    [appearances],
  );
  if (timed.length === 0) {
    return null;
  }
  const width = clamp(Math.floor(room.width / timed.length), NARROWEST, WIDEST);
  const most = Math.max(1, ...timed.map(minutesOf));
  const tallest = TALLEST[isTablet ? 'tablet' : 'phone'];
  return (
    <Section title={t`Minutes in each match`}>
      <Card style={styles.chart}>
        <View {...measured} />
        <FlatList
          horizontal
          inverted
          tabIndex={0}
          data={timed}
          keyExtractor={(_, index) => String(index)}
          initialNumToRender={Math.ceil(room.width / width)}
          windowSize={3}
          getItemLayout={(_, index) => ({
            index,
            length: width,
            offset: index * width,
          })}
          contentContainerStyle={[styles.columns, { minHeight: tallest + 40 }]}
          renderItem={({ item }) => (
            <Column {...item} width={width} pointsPerMinute={tallest / most} />
          )}
        />
      </Card>
    </Section>
  );
}

const useStyles = makeStyles(colors => ({
  chart: { padding: space.sm },
  columns: { flexGrow: 1, justifyContent: 'center' },
  column: { justifyContent: 'flex-end', gap: 2 },
  bar: { minHeight: 1, marginHorizontal: 3, backgroundColor: colors.blue },
}));

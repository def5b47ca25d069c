import { t } from '@lingui/core/macro';
import chunk from 'lodash/chunk';
import { memo, useMemo } from 'react';
import { FlatList, View } from 'react-native';
import { useFirstInView } from '../../components/useFirstInView';
import { useRewind } from '../../components/useRewind';
import {
  Card,
  makeStyles,
  Section,
  size,
  space,
  Text,
  useLayout,
} from '../../design-system';
import { MINUTE } from '../../domain/time';
import { resultOf, storedScore } from '../../engine/match/queries/result';
import type { Appearance } from '../../engine/stats/career';
import { dotted } from '../../i18n/phrases';
import { resultLetter } from '../../presenters/names';
import { measureName } from '../../presenters/season/rankings';

const [NARROWEST, WIDEST] = [32, 56];
const TALLEST = { phone: 56, tablet: 140 };

const minutesOf = ({ line }: Appearance) => Math.round(line.playedMs / MINUTE);

/** As many bars as fit in view, oldest first. */
type Stretch = { shown: Appearance[]; width: number; pointsPerMinute: number };

const Bars = memo(({ shown, width, pointsPerMinute }: Stretch) => {
  const styles = useStyles();
  const minutes = shown.map(minutesOf);
  return (
    <View
      testID="minutes-bars"
      accessible
      role="img"
      aria-label={`${measureName('minutes')}: ${minutes.join(', ')}`}
      style={[styles.stretch, { width: width * shown.length }]}
    >
      <View style={styles.line}>
        {minutes.map((count, index) => (
          <Text
            key={index}
            variant="time"
            allowFontScaling={false}
            style={[
              styles.bar,
              {
                borderBottomWidth: Math.max(
                  1,
                  Math.round(count * pointsPerMinute),
                ),
              },
            ]}
          >
            {count}
          </Text>
        ))}
      </View>
      <View style={styles.line}>
        {shown.map(({ match }, index) => (
          <Text
            key={index}
            variant="time"
            color="textSecond"
            style={styles.result}
          >
            {resultLetter(resultOf(storedScore(match)))}
          </Text>
        ))}
      </View>
    </View>
  );
});

const renderBars = ({ item }: { item: Stretch }) => <Bars {...item} />;

type Props = { appearances: Appearance[]; width: number };

/** A bar for each match with minutes, ending with the latest. Earlier ones scroll in from the side. */
export function MinutesChart({ appearances, width }: Props) {
  const styles = useStyles();
  const room = width - 2 * (size.frame + space.sm);
  const tallest = TALLEST[useLayout().isTablet ? 'tablet' : 'phone'];
  const stretches = useMemo(() => {
    const timed = appearances.filter(({ line }) => line.playedMs > 0);
    const scale = {
      width: Math.min(
        WIDEST,
        room / Math.min(timed.length, Math.floor(room / NARROWEST)),
      ),
      pointsPerMinute: tallest / Math.max(1, ...timed.map(minutesOf)),
    };
    return chunk(timed, room / NARROWEST).map(shown => ({
      shown: shown.reverse(),
      ...scale,
    }));
  }, [appearances, room, tallest]);
  const listing = useFirstInView(
    stretches,
    1,
    ({ shown }) => shown[0]!.match.id,
  );
  const list = useRewind<Stretch>(appearances);
  return (
    stretches.length > 0 && (
      <Section
        title={dotted(
          t`Minutes in each match`,
          stretches.length > 1 && t`Swipe for more`,
        )}
      >
        <Card style={styles.chart}>
          <FlatList
            {...listing}
            ref={list}
            horizontal
            inverted
            tabIndex={0}
            contentContainerStyle={[
              styles.columns,
              { minHeight: tallest + 40 },
            ]}
            renderItem={renderBars}
          />
        </Card>
      </Section>
    )
  );
}

const useStyles = makeStyles(colors => ({
  chart: { padding: space.sm },
  columns: { flexGrow: 1, justifyContent: 'center' },
  stretch: { justifyContent: 'flex-end', gap: 2 },
  line: { flexDirection: 'row', alignItems: 'flex-end' },
  // A bar is its figure's lower border, which halves the views to draw.
  bar: {
    flex: 1,
    marginHorizontal: 3,
    paddingBottom: 2,
    borderColor: colors.blue,
    textAlign: 'center',
  },
  result: { flex: 1, textAlign: 'center' },
}));

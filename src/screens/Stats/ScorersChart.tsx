import { t } from '@lingui/core/macro';
import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import {
  Card,
  Row,
  Section,
  space,
  Text,
  useSize,
  useTheme,
} from '../../design-system';
import { topScorers, type Ranked } from '../../engine/stats/rankings';
import type { PlayerTotals } from '../../engine/stats/totals';
import { scorersInWords } from '../../presenters/stats';

const BAR_HEIGHT = 16;
/** Up to this many goals, a bar is notched once for each. */
const MOST_NOTCHES = 20;

type BarProps = { goals: number; most: number; width: number };

function Bar({ goals, most, width }: BarProps) {
  const { colors } = useTheme();
  // A point at each end leaves room for the outline.
  const lengthOf = (count: number) => ((width - 2) * count) / most;
  const notches = (most <= MOST_NOTCHES ? range(1, goals) : []).map(
    count => `M${1 + lengthOf(count)} 1V${BAR_HEIGHT - 1}`,
  );
  return (
    <Svg width={width} height={BAR_HEIGHT}>
      <Rect width={width} height={BAR_HEIGHT} rx={3} fill={colors.inset} />
      <Path
        d={`M1 1h${lengthOf(goals)}V${BAR_HEIGHT - 1}H1Z${notches.join('')}`}
        fill={goals === most ? colors.signal : colors.action}
        stroke={colors.ink}
        strokeWidth={1.25}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

function Bars({ scorers, most }: { scorers: Ranked[]; most: number }) {
  const { size, measured } = useSize({ width: 0, height: 0 });
  return (
    <>
      <View {...measured} />
      {scorers.map(({ player }, place) => (
        <View key={place}>
          <Row gap="sm" style={styles.caption}>
            <Text variant="label" numberOfLines={1}>
              {player.name}
            </Text>
            <Text variant="figureSmall">{player.goals}</Text>
          </Row>
          <Bar goals={player.goals} most={most} width={size.width} />
        </View>
      ))}
    </>
  );
}

type Props = { players: PlayerTotals[]; places: number };

export function ScorersChart({ players, places }: Props) {
  const scorers = topScorers(players, places);
  const most = scorers[0]?.player.goals;
  return (
    <Section title={t`Top scorers`}>
      {most ? (
        <Card
          accessible
          role="img"
          aria-label={scorersInWords(scorers)}
          style={styles.chart}
        >
          <Bars scorers={scorers} most={most} />
        </Card>
      ) : (
        <Card>
          <Text color="textSecond">{t`No squad player scored in these matches.`}</Text>
        </Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.xs, paddingTop: space.xs },
  caption: { justifyContent: 'space-between', paddingHorizontal: 1 },
});

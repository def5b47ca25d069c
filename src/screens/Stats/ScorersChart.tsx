import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { Card, Row, Section, space, Text, useTheme } from '../../design-system';
import { scorersInWords, topScorers } from '../../engine/stats/rankings';
import type { PlayerTotals } from '../../engine/stats/totals';

const BAR_HEIGHT = 16;
/** Up to this many goals, a bar is notched once for each. */
const MOST_NOTCHES = 20;

function Bar({ goals, most }: { goals: number; most: number }) {
  const { colors } = useTheme();
  // Half a per cent at each end leaves room for the outline.
  const share = (count: number) => (99 * count) / most;
  const notches = most <= MOST_NOTCHES ? range(1, goals) : [];
  return (
    <Svg width="100%" height={BAR_HEIGHT}>
      <Rect width="100%" height={BAR_HEIGHT} rx={3} fill={colors.inset} />
      <Rect
        x="0.5%"
        y={1}
        width={`${share(goals)}%`}
        height={BAR_HEIGHT - 2}
        rx={2}
        fill={goals === most ? colors.signal : colors.action}
        stroke={colors.ink}
        strokeWidth={1.5}
      />
      {notches.map(count => {
        const x = `${0.5 + share(count)}%`;
        return (
          <Line
            key={count}
            x1={x}
            x2={x}
            y1={1}
            y2={BAR_HEIGHT - 1}
            stroke={colors.ink}
          />
        );
      })}
    </Svg>
  );
}

type Props = { players: PlayerTotals[]; places: number };

export function ScorersChart({ players, places }: Props) {
  const scorers = topScorers(players, places);
  const most = scorers[0]?.player.goals;
  return (
    <Section title="Top scorers">
      {most ? (
        <Card
          accessible
          role="img"
          aria-label={scorersInWords(scorers)}
          style={styles.chart}
        >
          {scorers.map(({ player }) => (
            <View key={player.playerId}>
              <Row gap="sm" style={styles.caption}>
                <Text variant="label" numberOfLines={1}>
                  {player.name}
                </Text>
                <Text variant="figureSmall">{player.goals}</Text>
              </Row>
              <Bar goals={player.goals} most={most} />
            </View>
          ))}
        </Card>
      ) : (
        <Card>
          <Text color="textSecond">
            No squad player scored in these matches.
          </Text>
        </Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.xs, paddingTop: space.sm },
  caption: { justifyContent: 'space-between', paddingHorizontal: 1 },
});

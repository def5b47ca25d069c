import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  GuestTag,
  Row,
  Section,
  space,
  Text,
  Touchable,
  useSize,
  useTheme,
} from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import type { People } from '../../engine/match/queries/people';
import {
  playerLines,
  type PlayerLine,
} from '../../engine/match/queries/playerLines';
import { timePlayedMs } from '../../engine/match/queries/reading';
import {
  inOrderOfPlay,
  noMinutesNote,
  rotationChart,
  rotationLegend,
  rotationSummary,
} from '../../presenters/charts/rotationChart';
import { formatDuration } from '../../presenters/figures';
import { openCorrection } from '../corrections/openCorrection';
import { ChartCard } from './ChartCard';
import { ChartDrawing } from './ChartDrawing';

const ROW_HEIGHT = 32;

const inkOf = ({ appeared }: PlayerLine) => (appeared ? 'text' : 'textSecond');

function Tracks({
  record,
  lines,
}: {
  record: MatchRecord;
  lines: PlayerLine[];
}) {
  const { size, measured } = useSize({ width: 0, height: 0 });
  const chart = size.width > 0 && rotationChart(record, size.width);
  return (
    <View {...measured} style={styles.tracks}>
      {chart && <ChartDrawing {...chart.stacked(lines, ROW_HEIGHT)} />}
    </View>
  );
}

type Props = { record: MatchRecord; people: People };

export function RotationChart({ record, people }: Props) {
  const { colors } = useTheme();
  const [pressedId, setPressedId] = useState<string>();
  if (timePlayedMs(record) === 0) {
    return (
      <Section title={t`Rotation and minutes`}>
        <Card>
          <Text color="textSecond">{noMinutesNote()}</Text>
        </Card>
      </Section>
    );
  }
  const lines = inOrderOfPlay(playerLines(record, people));
  return (
    <ChartCard
      title={t`Rotation and minutes`}
      summary={rotationSummary(lines)}
      legend={rotationLegend()}
    >
      <Row align="stretch" style={styles.chart}>
        <View style={[styles.underScale, styles.names]}>
          {lines.map(line => (
            <Row key={line.person.id} gap="xs" style={styles.row}>
              <Text variant="time" color="textSecond" style={styles.number}>
                {line.person.number}
              </Text>
              <Text variant="label" color={inkOf(line)} numberOfLines={1}>
                {line.person.shortName}
              </Text>
              {line.person.isGuest && <GuestTag />}
            </Row>
          ))}
        </View>
        <Tracks record={record} lines={lines} />
        <View style={styles.underScale}>
          {lines.map(line => (
            <Text
              key={line.person.id}
              variant="figureSmall"
              color={inkOf(line)}
              align="right"
              allowFontScaling={false}
              style={styles.minutes}
            >
              {formatDuration(line.playedMs)}
            </Text>
          ))}
        </View>
        <View style={[StyleSheet.absoluteFill, styles.underScale]}>
          {lines.map(({ person }) => (
            // A screen reader hears the chart as one picture, and reaches the stints from the table.
            <Touchable
              key={person.id}
              testID={`track-${person.number ?? person.id}`}
              role="none"
              aria-hidden
              tabIndex={-1}
              onPress={() =>
                openCorrection(record.match.id, {
                  of: 'player',
                  personId: person.id,
                })
              }
              onPressIn={() => setPressedId(person.id)}
              onPressOut={() => setPressedId(undefined)}
              style={[
                styles.row,
                person.id === pressedId && { backgroundColor: colors.card },
              ]}
            />
          ))}
        </View>
      </Row>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  chart: { marginTop: -space.sm },
  row: { height: ROW_HEIGHT },
  underScale: { paddingTop: ROW_HEIGHT },
  names: { maxWidth: '40%' },
  number: { minWidth: 16 },
  tracks: { flex: 1, minWidth: 0 },
  minutes: { height: ROW_HEIGHT, lineHeight: ROW_HEIGHT },
});

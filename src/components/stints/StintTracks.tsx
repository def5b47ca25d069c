import { StyleSheet, View } from 'react-native';
import { Card, Row, space, Text, useSize } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { withClockPaused } from '../../engine/match/commands/clock';
import { timePlayedMs } from '../../engine/match/queries/reading';
import {
  rotationChart,
  type TrackChange,
} from '../../presenters/charts/rotationChart';
import { numbered } from '../../presenters/people';
import { ChartDrawing } from '../MatchReport/ChartDrawing';

const [ROW_HEIGHT, SCALE_HEIGHT] = [26, 18];

/** Players' stints over the match, with the time that they gain in yellow and the time that they lose dashed. */
export function StintTracks({
  record,
  tracks,
}: {
  record: MatchRecord;
  tracks: TrackChange[];
}) {
  const { size, measured } = useSize({ width: 0, height: 0 });
  if (timePlayedMs(record, Date.now()) === 0) {
    return null;
  }
  const chart =
    size.width > 0 &&
    rotationChart(withClockPaused(record, Date.now()), size.width);
  return (
    <Card aria-hidden style={styles.card}>
      <Row gap="xs" align="stretch">
        <View style={styles.names}>
          {tracks.map(({ person }) => (
            <Row key={person.id} style={styles.row}>
              <Text variant="label" numberOfLines={1}>
                {numbered(person.number, person.shortName)}
              </Text>
            </Row>
          ))}
        </View>
        <View {...measured} style={styles.tracks}>
          {chart && <ChartDrawing {...chart.changes(tracks, ROW_HEIGHT)} />}
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm, paddingRight: space.sm },
  names: { width: '24%', paddingBottom: SCALE_HEIGHT },
  tracks: { flex: 1, minWidth: 0 },
  row: { height: ROW_HEIGHT },
});

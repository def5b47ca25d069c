import { StyleSheet, View } from 'react-native';
import { Card, Row, space, Text, useSize } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { withClockPaused } from '../../engine/match/commands/clock';
import type { Person } from '../../engine/match/queries/people';
import { timePlayedMs } from '../../engine/match/queries/reading';
import type { Span } from '../../engine/match/replay/figures';
import { rotationChart } from '../../presenters/charts/rotationChart';
import { numbered } from '../../presenters/people';
import { ChartDrawing } from '../MatchReport/ChartDrawing';

export type Track = { person: Person; was: Span[]; is: Span[] };

/** Players' stints over the match, with the time that they gain in yellow and the time that they lose dashed. */
export function StintTracks({
  record,
  tracks,
}: {
  record: MatchRecord;
  tracks: Track[];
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
      <Row gap="xs" align="top">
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
          {tracks.map(({ person, was, is }) => (
            <Row key={person.id} style={styles.row}>
              {chart && <ChartDrawing {...chart.changeOf(person, was, is)} />}
            </Row>
          ))}
          <Row style={styles.scale}>
            {chart && <ChartDrawing {...chart.scale} />}
          </Row>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm, paddingRight: space.sm },
  names: { width: '24%' },
  tracks: { flex: 1, minWidth: 0 },
  row: { height: 26 },
  scale: { height: 18 },
});

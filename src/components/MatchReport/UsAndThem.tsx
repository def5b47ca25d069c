import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import {
  Card,
  makeStyles,
  Row,
  Section,
  space,
  Text,
} from '../../design-system';
import type { Side } from '../../domain/eventKinds';
import type { MatchRecord } from '../../domain/match';
import { sideRows } from '../../presenters/matchFigures';

type BarProps = { row: ReturnType<typeof sideRows>[number]; side: Side };

function CountAndBar({ row, side }: BarProps) {
  const styles = useStyles();
  const mirrored = side === 'against' && styles.mirrored;
  return (
    <Row fill gap="sm" style={mirrored}>
      <Text
        variant="figure"
        color={row.tally[side] > 0 ? 'text' : 'textSecond'}
        align="center"
        style={styles.count}
      >
        {row.tally[side]}
      </Text>
      <Row fill style={[styles.track, mirrored]}>
        <View style={[styles[side], { width: `${row.percent[side]}%` }]} />
      </Row>
    </Row>
  );
}

export function UsAndThem({ record }: { record: MatchRecord }) {
  const styles = useStyles();
  return (
    <Section title={t`Us and them`}>
      <Card style={styles.card}>
        {sideRows(record).map(row => (
          <Row
            key={row.key}
            testID={`sides-${row.key}`}
            accessible
            role="img"
            aria-label={t`${row.name}: us ${row.tally.for}, them ${row.tally.against}`}
          >
            <CountAndBar row={row} side="for" />
            <Text
              variant="eyebrow"
              color="textSecond"
              align="center"
              style={styles.name}
            >
              {row.name}
            </Text>
            <CountAndBar row={row} side="against" />
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = makeStyles(colors => ({
  card: { gap: space.sm },
  mirrored: { flexDirection: 'row-reverse' },
  count: { minWidth: 28 },
  name: { width: 96 },
  track: { justifyContent: 'flex-end' },
  for: { height: 12, backgroundColor: colors.action },
  against: { height: 12, backgroundColor: colors.textSecond },
}));

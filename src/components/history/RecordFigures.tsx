import { t } from '@lingui/core/macro';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, radius, Row, Stack, Text } from '../../design-system';
import type { TeamTotals } from '../../engine/stats/totals';
import { formatScore } from '../../presenters/figures';
import { resultLabels } from '../../presenters/stats';

type FigureProps = { label: string; value: number | string; testID: string };

function Figure({ label, value, testID }: FigureProps) {
  const styles = useStyles();
  return (
    <View accessible style={styles.figure}>
      <Text variant="clock" color="onSlab" testID={testID}>
        {value}
      </Text>
      <Text variant="eyebrow" color="onSlabSecond">
        {label}
      </Text>
    </View>
  );
}

type Props = { totals: TeamTotals; style?: StyleProp<ViewStyle> };

/** Wins, draws, losses and goals on a slab, over a bar of their shares. */
export function RecordFigures({ totals, style }: Props) {
  const styles = useStyles();
  const labels = resultLabels(totals);
  const goals = formatScore({
    for: totals.goalsFor,
    against: totals.goalsAgainst,
  });
  return (
    <Stack gap="md" style={style}>
      <Row gap="sm" wrap>
        <Figure label={labels.wins} value={totals.wins} testID="record-wins" />
        <Figure
          label={labels.draws}
          value={totals.draws}
          testID="record-draws"
        />
        <Figure
          label={labels.losses}
          value={totals.losses}
          testID="record-losses"
        />
        <Figure label={t`Goals`} value={goals} testID="record-goals" />
      </Row>
      <Row align="stretch" style={styles.shares}>
        {(['wins', 'draws', 'losses'] as const).map(
          key =>
            totals[key] > 0 && (
              <View key={key} style={[styles[key], { flex: totals[key] }]} />
            ),
        )}
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles(colors => ({
  figure: { flexGrow: 1, alignItems: 'center' },
  shares: { height: 10, gap: 2, borderRadius: radius.tag, overflow: 'hidden' },
  wins: { backgroundColor: colors.actionOnSlab },
  draws: { backgroundColor: colors.onSlabSecond },
  losses: { backgroundColor: colors.alarm },
}));

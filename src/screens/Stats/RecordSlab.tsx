import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { ResultBadge } from '../../components/history/ResultBadge';
import {
  CardMark,
  makeStyles,
  radius,
  Row,
  Slab,
  space,
  Stack,
  Text,
} from '../../design-system';
import { recentForm, type TeamTotals } from '../../engine/stats/totals';
import { resultName } from '../../presenters/names';
import { figureInWords, unrankedGoalsNote } from '../../presenters/stats';

type Props = { totals: TeamTotals };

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

function Shares({ totals }: Props) {
  const styles = useStyles();
  return (
    <Row align="stretch" style={styles.shares}>
      {(['wins', 'draws', 'losses'] as const).map(
        key =>
          totals[key] > 0 && (
            <View key={key} style={[styles[key], { flex: totals[key] }]} />
          ),
      )}
    </Row>
  );
}

function Form({ totals }: Props) {
  const styles = useStyles();
  const form = recentForm(totals);
  const spoken = form.map(result => resultName(result)).join(', ');
  return (
    <Stack
      gap="xs"
      accessible
      role="img"
      aria-label={t`Recent form, latest last: ${spoken}`}
      style={styles.form}
    >
      <Text variant="eyebrow" color="onSlabSecond">{t`Recent form`}</Text>
      <Row gap="xs" align="top">
        {form.map((result, index) => (
          <View key={index} style={index === form.length - 1 && styles.latest}>
            <ResultBadge result={result} />
          </View>
        ))}
      </Row>
    </Stack>
  );
}

function Discipline({ totals }: Props) {
  const styles = useStyles();
  const spoken = (['fouls', 'yellows', 'reds'] as const)
    .map(key => figureInWords(totals[key], key))
    .join(', ');
  const count = (value: number, testID?: string) => (
    <Text variant="figure" color="onSlab" testID={testID}>
      {value}
    </Text>
  );
  return (
    <Row
      gap="lg"
      align="top"
      accessible
      role="img"
      aria-label={spoken}
      style={styles.discipline}
    >
      <Stack gap="xs">
        <Text variant="eyebrow" color="onSlabSecond">{t`Fouls`}</Text>
        {count(totals.fouls, 'record-fouls')}
      </Stack>
      <Stack gap="xs">
        <Text variant="eyebrow" color="onSlabSecond">{t`Cards`}</Text>
        <Row gap="sm">
          <Row gap="xs">
            <CardMark card="yellow" />
            {count(totals.yellows)}
          </Row>
          <Row gap="xs">
            <CardMark card="red" />
            {count(totals.reds)}
          </Row>
        </Row>
      </Stack>
    </Row>
  );
}

export function RecordSlab({ totals }: Props) {
  const styles = useStyles();
  const note = unrankedGoalsNote(totals);
  return (
    <Stack gap="sm">
      <Slab style={styles.slab}>
        <Stack gap="md" style={styles.results}>
          <Row gap="sm" wrap>
            <Figure label={t`Wins`} value={totals.wins} testID="record-wins" />
            <Figure
              label={t`Draws`}
              value={totals.draws}
              testID="record-draws"
            />
            <Figure
              label={t`Losses`}
              value={totals.losses}
              testID="record-losses"
            />
            <Figure
              label={t`Goals`}
              value={`${totals.goalsFor}–${totals.goalsAgainst}`}
              testID="record-goals"
            />
          </Row>
          <Shares totals={totals} />
        </Stack>
        <Row gap="sm" wrap align="top" style={styles.conduct}>
          <Form totals={totals} />
          <Discipline totals={totals} />
        </Row>
      </Slab>
      {note && (
        <Text variant="caption" color="textSecond">
          {note}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(colors => ({
  // The two halves stand side by side where they fit.
  slab: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: space.md,
    columnGap: space.xxl,
  },
  results: { flexGrow: 4, flexShrink: 1, flexBasis: 320 },
  conduct: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
  // Fouls and cards spread out only when they have a line to themselves.
  form: { flexGrow: 100 },
  discipline: { flexGrow: 1, justifyContent: 'space-between' },
  figure: { flexGrow: 1, alignItems: 'center' },
  shares: { height: 10, gap: 2, borderRadius: radius.tag, overflow: 'hidden' },
  wins: { backgroundColor: colors.actionOnSlab },
  draws: { backgroundColor: colors.onSlabSecond },
  losses: { backgroundColor: colors.alarm },
  latest: {
    paddingBottom: 2,
    borderBottomWidth: 2,
    borderColor: colors.onSlab,
  },
}));

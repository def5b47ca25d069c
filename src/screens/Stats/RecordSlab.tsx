import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import { FormBadges } from '../../components/history/FormBadges';
import { RecordFigures } from '../../components/history/RecordFigures';
import { CardMark, Row, Slab, space, Stack, Text } from '../../design-system';
import {
  knowsFouls,
  recentForm,
  type TeamTotals,
} from '../../engine/stats/totals';
import { spokenList } from '../../i18n/phrases';
import { formInWords } from '../../presenters/meetings';
import { conductInWords, unrankedGoalsNote } from '../../presenters/stats';

type Props = { totals: TeamTotals };

function Form({ totals }: Props) {
  const form = recentForm(totals);
  return (
    <Stack
      gap="xs"
      accessible
      role="img"
      aria-label={formInWords(form)}
      style={styles.form}
    >
      <Text variant="eyebrow" color="onSlabSecond">{t`Recent form`}</Text>
      <FormBadges form={form} onSlab />
    </Stack>
  );
}

function Discipline({ totals }: Props) {
  return (
    <Row
      gap="lg"
      align="top"
      accessible
      role="img"
      aria-label={spokenList(...conductInWords(totals))}
      style={styles.discipline}
    >
      <Stack gap="xs">
        <Text variant="eyebrow" color="onSlabSecond">{t`Fouls`}</Text>
        <Text variant="figure" color="onSlab" testID="record-fouls">
          {knowsFouls(totals) ? totals.fouls : '–'}
        </Text>
      </Stack>
      <Stack gap="xs">
        <Text variant="eyebrow" color="onSlabSecond">{t`Cards`}</Text>
        <Row gap="xs">
          <CardMark card="yellow" />
          <Text variant="figure" color="onSlab" style={styles.yellows}>
            {totals.yellows}
          </Text>
          <CardMark card="red" />
          <Text variant="figure" color="onSlab">
            {totals.reds}
          </Text>
        </Row>
      </Stack>
    </Row>
  );
}

export function RecordSlab({ totals }: Props) {
  const note = unrankedGoalsNote(totals);
  return (
    <Stack gap="sm">
      <Slab style={styles.slab}>
        <RecordFigures totals={totals} style={styles.results} />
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

const styles = StyleSheet.create({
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
  form: { flexGrow: 100, alignItems: 'flex-start' },
  discipline: { flexGrow: 1, justifyContent: 'space-between' },
  yellows: { marginRight: space.xs },
});

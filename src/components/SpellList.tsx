import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { LinkButton, ListCard, ListRow, Section, Text } from '../design-system';
import { formatScore } from '../presenters/figures';
import type { SpellRow } from '../presenters/matchFigures';

const FIRST_ROWS = 4;

type Props = { title: string; rows: SpellRow[]; rowTestID: string };

/** Fours or uneven play: the time, and the goals each way. Nothing at all for no rows. */
export function SpellList({ title, rows, rowTestID }: Props) {
  const [limit, setLimit] = useState(FIRST_ROWS);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <ListCard>
        {rows.slice(0, limit).map(({ goals, ...words }, place) => (
          <ListRow
            key={place}
            {...words}
            testID={rowTestID}
            trailing={<Text variant="figure">{formatScore(goals)}</Text>}
          />
        ))}
        {rows.length > limit && (
          <LinkButton
            label={t`Show all ${rows.length}`}
            icon="expand"
            onPress={() => setLimit(Infinity)}
          />
        )}
      </ListCard>
    </Section>
  );
}

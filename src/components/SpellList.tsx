import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { LinkButton, ListCard, ListRow, Section, Text } from '../design-system';
import { formatScore } from '../presenters/figures';
import type { SpellRow } from '../presenters/matchFigures';

/** A season can have hundreds of fours. */
const MOST_ADDED = 30;

type Props = {
  title: string;
  rows: SpellRow[];
  rowTestID: string;
  firstRows?: number;
};

/** Fours or uneven play: the time, and the goals each way. Nothing at all for no rows. */
export function SpellList({ title, rows, rowTestID, firstRows = 4 }: Props) {
  const [limit, setLimit] = useState(firstRows);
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
            label={
              rows.length > limit + MOST_ADDED
                ? t`Show more`
                : t`Show all ${rows.length}`
            }
            icon="expand"
            onPress={() => setLimit(limit + MOST_ADDED)}
          />
        )}
      </ListCard>
    </Section>
  );
}

import { t } from '@lingui/core/macro';
import { useMemo } from 'react';
import { PickerChip } from '../../design-system';
import type { Match } from '../../domain/match';
import type { MatchFilter } from '../../engine/history/filter';
import { knownSpelling, valuesUsed } from '../../engine/history/history';

type Props = {
  by: 'season' | 'competition';
  /** The matches whose seasons or competitions are offered. */
  history: { match: Match }[];
  filter: MatchFilter;
  onChange: (filter: MatchFilter) => void;
};

/** The chip that filters by season or by competition. */
export function TextFilter({ by, history, filter, onChange }: Props) {
  const known = useMemo(() => valuesUsed(history, by), [history, by]);
  const chosen = filter[by];
  return (
    <PickerChip
      label={by === 'season' ? t`Season` : t`Competition`}
      blank={by === 'season' ? t`All seasons` : t`All competitions`}
      options={known.map(value => ({ value, label: value }))}
      value={chosen && knownSpelling(chosen, known)}
      onChange={value => onChange({ ...filter, [by]: value })}
    />
  );
}

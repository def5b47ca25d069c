import { useMemo } from 'react';
import { PickerChip } from '../../design-system';
import type { MatchDigest } from '../../domain/digest';
import { knownSpelling, valuesUsed } from '../../engine/match/history';
import type { MatchFilter } from '../../engine/stats/filter';

type Props = {
  by: keyof typeof WORDS;
  /** The matches whose seasons or competitions are offered. */
  history: MatchDigest[];
  filter: MatchFilter;
  onChange: (filter: MatchFilter) => void;
};

const WORDS = {
  season: { label: 'Season', blank: 'All seasons' },
  competition: { label: 'Competition', blank: 'All competitions' },
};

/** The chip that filters by season or by competition. */
export function TextFilter({ by, history, filter, onChange }: Props) {
  const known = useMemo(() => valuesUsed(history, by), [history, by]);
  const chosen = filter[by];
  return (
    <PickerChip
      {...WORDS[by]}
      options={known.map(value => ({ value, label: value }))}
      value={chosen && knownSpelling(chosen, known)}
      onChange={value => onChange({ ...filter, [by]: value })}
    />
  );
}

import omit from 'lodash/omit';
import { Chip } from '../../design-system';
import type { MatchFilter } from '../../engine/history/filter';
import { limitsInWords } from '../../presenters/season/season';
import { useTeamIdentity } from '../../store/teams';

type Props = { filter: MatchFilter; onChange: (filter: MatchFilter) => void };

/** The opponent and dates that came from Stats. A tap drops one. */
export function LimitChips({ filter, onChange }: Props) {
  const opponent = useTeamIdentity(filter.opponentId ?? '');
  return Object.entries(limitsInWords(filter, opponent.name)).map(
    ([key, label]) =>
      label && (
        <Chip
          key={key}
          label={label}
          icon="close"
          selected
          onPress={() => onChange(omit(filter, key))}
        />
      ),
  );
}

import { t } from '@lingui/core/macro';
import { useBoardState } from '../../components/LineupBoard/boardContext';
import { Text } from '../../design-system';
import type { Refusal } from '../../engine/outcome';
import { refusalText } from '../../presenters/refusals';

/** What keeps the match from starting, or how to go on with the substitute who has been tapped. */
export function LineupHint({ problem }: { problem: Refusal }) {
  const name = useBoardState(({ selected }) =>
    selected?.place?.slot ? undefined : selected?.person?.shortName,
  );
  return (
    <Text
      variant="label"
      color={name ? 'action' : 'textSecond'}
      align="center"
      numberOfLines={1}
      aria-live="polite"
    >
      {name ? t`Now tap a position for ${name}` : refusalText(problem)}
    </Text>
  );
}

import { memo, useDeferredValue, type ReactNode } from 'react';
import type { MatchRecord } from '../../domain/match';
import { useMatch } from '../../store/matchHooks';

type Props = { matchId: string; children: (record: MatchRecord) => ReactNode };

const Drawn = memo(
  ({
    record,
    children,
  }: Pick<Props, 'children'> & { record?: MatchRecord | null }) =>
    record ? children(record) : null,
);

/** Redraws its children on each entry, and leaves the screen around them alone. */
export function WithRecord({ matchId, children }: Props) {
  return <Drawn record={useMatch(matchId)}>{children}</Drawn>;
}

/** The same a frame later, for whatever the eye does not go to first. */
export function WithRecordNext({ matchId, children }: Props) {
  return <Drawn record={useDeferredValue(useMatch(matchId))}>{children}</Drawn>;
}

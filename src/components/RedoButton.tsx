import { t } from '@lingui/core/macro';
import type { MatchRecord } from '../domain/match';
import { actionNoun } from '../presenters/events';
import { redoLast, useUndoneAction } from '../store/undoing';
import { OfferButton, type Offer } from './OfferButton';

export function useRedoOffer(record: MatchRecord): Offer | undefined {
  const undone = useUndoneAction(record);
  const action = undone && actionNoun(undone);
  return action === undefined
    ? undefined
    : {
        label: t`Redo`,
        note: action,
        hint: t`Brings back what Undo took: ${action}`,
        take: () => redoLast(record.match.id),
      };
}

/** Shows from an Undo until the next action. */
export function RedoButton({ record }: { record: MatchRecord }) {
  const offer = useRedoOffer(record);
  return offer && <OfferButton {...offer} note={undefined} />;
}

import * as v from 'valibot';
import { EVENT_TYPES } from './eventKinds';

/** What an entry in the undo journal would take back. */
export const actionSchema = v.variant('code', [
  v.object({
    code: v.picklist(['entered', 'added']),
    type: v.picklist(EVENT_TYPES),
  }),
  v.object({
    code: v.picklist([
      'assist',
      'lineChange',
      'edit',
      'deletion',
      'stint',
      'startingFive',
      'periodLength',
      'clockChange',
      'periodStart',
      'periodEnd',
      'format',
      'extraTime',
      'penalties',
      'kickOrder',
      'kick',
      'totals',
      'matchEnd',
      'reopening',
      'guestAdded',
      'playerAdded',
      'guestEdit',
      'removal',
    ]),
  }),
]);

export type Action = v.InferOutput<typeof actionSchema>;

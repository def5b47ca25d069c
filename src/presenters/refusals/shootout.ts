import { plural, t } from '@lingui/core/macro';
import type { ShootoutReason } from '../../engine/shootout/reasons';
import type { Sentences } from '../../i18n/phrases';
import { nameInText } from '../people';

export const SHOOTOUT_REFUSALS: Sentences<ShootoutReason> = {
  noShootout: () => t`No shoot-out is being taken.`,
  orderUnknown: () => t`Choose who kicks first.`,
  shootoutDecided: () => t`The shoot-out is already decided.`,
  decidedEarlier: ({ kick }) =>
    plural(kick, {
      other:
        'The shoot-out would have been over after # kicks. Delete the later ones, or correct another kick first.',
    }),
  kickGone: () => t`That kick has already been deleted.`,
  tooManyKicks: ({ limit }) =>
    plural(limit, { other: 'A shoot-out holds at most # kicks each.' }),
  levelTotals: () => t`A shoot-out cannot end level. Check both totals.`,
  tookKick: ({ who }) =>
    t`${nameInText(who)} cannot be removed: they took a kick in the shoot-out.`,
};

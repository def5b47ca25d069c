import type { Person } from '../match/queries/people';

/** Why a shoot-out cannot go on, or be changed, in that way. */
export type ShootoutReason =
  | { code: 'noShootout' }
  | { code: 'orderUnknown' }
  | { code: 'shootoutDecided' }
  | { code: 'decidedEarlier'; kick: number }
  | { code: 'kickGone' }
  | { code: 'tooManyKicks'; limit: number }
  | { code: 'levelTotals' }
  | { code: 'tookKick'; who?: Person };

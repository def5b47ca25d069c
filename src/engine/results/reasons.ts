import type { Person } from '../match/queries/people';

/** Why a result from memory cannot be as it was entered. */
export type ResultReason =
  | { code: 'goalsHaveScorers' }
  | { code: 'tooManyAssists' }
  | { code: 'ownAssist' | 'hasCredits'; who?: Person }
  | { code: 'scoreTooHigh'; limit: number }
  | { code: 'untimed' };

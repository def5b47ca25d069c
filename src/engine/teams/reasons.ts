import type { Player } from '../../domain/team';
import type { NumberClash } from '../shirtNumbers';

/** Why a team or its squad cannot be changed. */
export type TeamReason =
  | ({ code: 'numberTakenInSquad' } & NumberClash<Player>)
  | { code: 'teamGone' }
  | { code: 'mergedSquadTooLarge'; limit: number }
  | { code: 'mergedNotesTooLong'; name: string; limit: number }
  | { code: 'mergeNotStarted' }
  | { code: 'mergeCutOff' }
  | { code: 'squadFull'; limit: number }
  | { code: 'opponentInUse'; name: string; matches: number }
  | { code: 'playerInLiveMatch'; name: string }
  | { code: 'unreadMatchMayDepend'; name: string };

import type { RosterReason } from './guests/reasons';
import type { ListReason } from './lists/reasons';
import type { MatchReason } from './match/reasons';
import type { ResultReason } from './results/reasons';
import type { ShootoutReason } from './shootout/reasons';
import type { TeamReason } from './teams/reasons';

export type Reason =
  | ListReason
  | MatchReason
  | ResultReason
  | RosterReason
  | ShootoutReason
  | TeamReason;

/** Why a command was not carried out. */
export type Refusal<Why extends Reason = Reason> = { ok: false; reason: Why };

export type Outcome<Value> = { ok: true; value: Value } | Refusal;

/** The engine is pure, so time and ids are handed to it. */
export type Context = { now: number; newId: () => string };

export const accept = <Value>(value: Value): Outcome<Value> => ({
  ok: true,
  value,
});

export const refuse = <Why extends Reason>(reason: Why): Refusal<Why> => ({
  ok: false,
  reason,
});

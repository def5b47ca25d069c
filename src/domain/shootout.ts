import * as v from 'valibot';
import { SIDES } from './eventKinds';
import * as field from './fields';
import { LIMITS } from './limits';

const KICKS_EACH = [5, 3] as const;

const kickSchema = v.object({
  scored: v.boolean(),
  /** Our taker, as a match player, if one was named. */
  playerId: field.optional(field.id),
});

const total = field.wholeNumber(0, LIMITS.kicksEach);

export const shootoutSchema = v.object({
  /** Before sudden death. */
  kicksEach: v.nullish(v.picklist(KICKS_EACH), KICKS_EACH[0]),
  /** Absent until it has been chosen. */
  first: field.optional(v.picklist(SIDES)),
  /** In the order taken, so the sides alternate. */
  kicks: v.nullish(v.array(kickSchema), []),
  /** Typed in place of the kicks. */
  totals: field.optional(v.object({ for: total, against: total })),
});

export type Kick = v.InferOutput<typeof kickSchema>;
export type Shootout = v.InferOutput<typeof shootoutSchema>;

export const NO_KICKS_YET: Shootout = { kicksEach: KICKS_EACH[0], kicks: [] };

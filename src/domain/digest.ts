import * as v from 'valibot';
import * as field from './fields';
import { matchPlayerSchema, matchSchema } from './match';

/** Raise this when the replay counts differently: older digests are then rebuilt. */
export const DIGEST_VERSION = 2;

const { guestIdentity, number, position, startSlot } =
  matchPlayerSchema.entries;

/** What lists and Stats need from one match's replay, so that they read no events. */
export const matchDigestSchema = v.object({
  version: v.literal(DIGEST_VERSION),
  match: matchSchema,
  totals: v.object({
    fouls: v.number(),
    yellows: v.number(),
    reds: v.number(),
    guestGoals: v.number(),
    ownGoals: v.number(),
    unknownGoals: v.number(),
  }),
  squad: v.array(
    v.object({
      playerId: field.id,
      guestIdentity,
      name: v.string(),
      number,
      startSlot,
      appeared: v.boolean(),
      playedMs: v.number(),
      goals: v.number(),
      assists: v.number(),
      saves: v.number(),
      fouls: v.number(),
      yellows: v.number(),
      reds: v.number(),
    }),
  ),
  guests: v.array(
    v.object({ guestIdentity, name: v.string(), number, position, startSlot }),
  ),
});

export type MatchDigest = v.InferOutput<typeof matchDigestSchema>;

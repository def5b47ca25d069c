import * as v from 'valibot';
import * as field from './fields';
import { matchPlayerSchema, matchSchema } from './match';

/** Raise this when the replay counts differently: older digests are then rebuilt. */
export const DIGEST_VERSION = 3;

const { guestIdentity, number, position, startSlot } =
  matchPlayerSchema.entries;

/** For, then against. Every digest is held in memory, so what a match has many of goes without field names. */
const goals = [v.number(), v.number()] as const;

const place = v.number();
const playedMs = v.number();

/** What lists and Stats need from one match's replay, so that they read no events. */
export const matchDigestSchema = v.object({
  version: v.literal(DIGEST_VERSION),
  match: matchSchema,
  totals: v.object({
    playedMs,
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
      playedMs,
      goals: v.number(),
      assists: v.number(),
      saves: v.number(),
      fouls: v.number(),
      yellows: v.number(),
      reds: v.number(),
      plusMinus: v.number(),
      /** Only for someone who was in goal. */
      conceded: v.optional(v.number()),
    }),
  ),
  /** Each four that had no guest, by their places in `squad`. */
  fours: v.array(v.tuple([playedMs, ...goals, place, place, place, place])),
  /** By situation. */
  uneven: v.record(v.string(), v.tuple([playedMs, ...goals])),
  /** In each five minutes of normal time. */
  bands: v.array(v.tuple(goals)),
  extraTime: v.optional(v.tuple(goals)),
  guests: v.array(
    v.object({ guestIdentity, name: v.string(), number, position, startSlot }),
  ),
});

export type MatchDigest = v.InferOutput<typeof matchDigestSchema>;

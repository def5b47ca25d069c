import * as v from 'valibot';
import { actionSchema } from './actions';
import { EVENT_TYPES } from './eventKinds';
import * as field from './fields';
import {
  EXTRA_TIME_RANGES,
  extraTimeSchema,
  matchRulesSchema,
  RULE_RANGES,
} from './settings';
import { shootoutSchema } from './shootout';
import { positionSchema } from './team';

export const SLOTS = ['GK', 'DEF', 'LW', 'RW', 'PIV'] as const;

const MOST_PERIODS = RULE_RANGES.periods[1] + EXTRA_TIME_RANGES.periods[1];

const slot = v.picklist(SLOTS);
const period = field.wholeNumber(1, MOST_PERIODS);
const count = v.pipe(v.number(), v.integer(), v.minValue(0));

export const matchSchema = v.object({
  id: field.id,
  teamId: field.id,
  opponentId: field.id,
  season: field.requiredText({ code: 'noSeason' }),
  competition: field.optional(field.shortText),
  dateTime: field.instant,
  homeAway: v.picklist(['home', 'away']),
  venue: field.optional(field.shortText),
  notes: field.optional(field.notes),
  status: v.picklist(['setup', 'live', 'finished']),
  currentPeriod: field.wholeNumber(0, MOST_PERIODS),
  clockMs: count,
  clockRunning: v.boolean(),
  clockStartedAt: field.optional(field.instant),
  scoreFor: count,
  scoreAgainst: count,
  settingsSnapshot: matchRulesSchema,
  /** The snapshot's format is this match's own, so kick-off does not take it from Settings. */
  ownFormat: field.optional(v.boolean()),
  /** Set when the match goes on to extra time. */
  extraTime: field.optional(extraTimeSchema),
  shootout: field.optional(shootoutSchema),
  /** A draft for which no date has been chosen. It takes the time of kick-off. */
  undated: field.optional(v.boolean()),
  /** Entered from memory: its people are those who played, and its events have no times. */
  untimed: field.optional(v.boolean()),
  /** Typing the opponent's name in this match created that team. */
  createdOpponent: field.optional(v.boolean()),
  /** The squad players who were left out in setup, as against those who have joined since. */
  leftOut: field.optional(v.array(field.id)),
});

export const matchPlayerSchema = v.object({
  id: field.id,
  matchId: field.id,
  playerId: field.optional(field.id),
  nameSnapshot: field.optional(field.shortText),
  guestName: field.optional(field.shortText),
  /** Who a guest is from match to match. It stays with one who joins the squad. */
  guestIdentity: field.optional(field.id),
  number: field.optional(field.shirtNumber),
  /** A squad player's number is for this match only, so a draft does not follow the squad's. */
  ownNumber: field.optional(v.boolean()),
  position: field.optional(positionSchema),
  isGuest: v.boolean(),
  role: v.picklist(['starter', 'bench']),
  startSlot: field.optional(slot),
  captain: field.optional(v.boolean()),
});

export const courtSlotSchema = v.object({
  matchId: field.id,
  slot,
  matchPlayerId: field.optional(field.id),
});

export const matchEventSchema = v.object({
  id: field.id,
  matchId: field.id,
  type: v.picklist(EVENT_TYPES),
  period,
  clockMs: count,
  playerId: field.optional(field.id),
  secondPlayerId: field.optional(field.id),
  countsAsFoul: v.boolean(),
  createdAt: field.timestamp,
  groupId: field.optional(field.id),
  slot: field.optional(slot),
  ownGoal: field.optional(v.boolean()),
  /** Their scorer, or whom their card was shown to, as on the day. */
  oppNumber: field.optional(field.shirtNumber),
  oppName: field.optional(field.shortText),
  /** Their card was shown on the bench, so a sending-off leaves them no player short. */
  onBench: field.optional(v.boolean()),
  /** Whoever this change puts in goal plays there as a flying goalkeeper. */
  flying: field.optional(v.boolean()),
  /** The period ended here only because the match did, so reopening goes back into it. */
  cutShort: field.optional(v.boolean()),
});

const listPatch = <Row extends v.GenericSchema>(row: Row) =>
  v.object({
    remove: v.array(field.id),
    restore: v.array(v.object({ index: count, row })),
  });

/** The fields of a match that say how it is played and settled, and that Undo restores. */
const courseSchema = v.pick(matchSchema, [
  'settingsSnapshot',
  'ownFormat',
  'extraTime',
  'shootout',
]);

/** What it takes to put a match back as it was before one action. */
const journalEntrySchema = v.object({
  action: actionSchema,
  events: listPatch(matchEventSchema),
  players: listPatch(matchPlayerSchema),
  progress: v.optional(
    v.pick(matchSchema, [
      'status',
      'currentPeriod',
      'clockMs',
      'clockStartedAt',
    ]),
  ),
  course: v.optional(courseSchema),
  clockShiftMs: v.optional(v.number()),
});

/** One match as it is stored: with its players, slots, events and undo journal. */
export const matchRecordSchema = v.object({
  match: matchSchema,
  players: v.array(matchPlayerSchema),
  slots: v.array(courtSlotSchema),
  events: v.array(matchEventSchema),
  // Losing Undo is better than losing the match.
  journal: v.fallback(v.array(journalEntrySchema), []),
});

export type Slot = (typeof SLOTS)[number];
export type Match = v.InferOutput<typeof matchSchema>;
export type Course = v.InferOutput<typeof courseSchema>;
export type MatchPlayer = v.InferOutput<typeof matchPlayerSchema>;
export type MatchEvent = v.InferOutput<typeof matchEventSchema>;
export type JournalEntry = v.InferOutput<typeof journalEntrySchema>;
export type MatchRecord = v.InferOutput<typeof matchRecordSchema>;

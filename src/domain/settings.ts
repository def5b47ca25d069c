import * as v from 'valibot';
import * as field from './fields';
import { LANGUAGES } from './languages';

export const SCHEMA_VERSION = 2;

export const RULE_RANGES = {
  periodMin: [1, 60],
  periods: [1, 4],
  timeouts: [0, 3],
  foulThreshold: [1, 10],
} as const;

export const EXTRA_TIME_RANGES = {
  periodMin: [1, 15],
  periods: [1, 2],
} as const;

export const extraTimeSchema = v.object({
  periodMin: field.wholeNumber(...EXTRA_TIME_RANGES.periodMin),
  periods: field.wholeNumber(...EXTRA_TIME_RANGES.periods),
});

/** The settings that a match takes a snapshot of at kick-off. */
export const matchRulesSchema = v.object({
  periodMin: field.wholeNumber(...RULE_RANGES.periodMin),
  periods: field.wholeNumber(...RULE_RANGES.periods),
  timeouts: field.wholeNumber(...RULE_RANGES.timeouts),
  foulThreshold: field.wholeNumber(...RULE_RANGES.foulThreshold),
  cardsAsFouls: v.boolean(),
});

export const settingsSchema = v.object({
  ...matchRulesSchema.entries,
  clockDirection: v.picklist(['up', 'down']),
  theme: v.nullish(v.picklist(['system', 'light', 'dark']), 'system'),
  /** With none, the device's. */
  language: v.fallback(v.optional(v.picklist(LANGUAGES)), undefined),
  schemaVersion: v.pipe(v.number(), v.integer(), v.minValue(1)),
  openMatchId: field.optional(field.id),
  lastExportAt: field.optional(field.instant),
  /** How many finished matches the device held at that export. */
  resultsAtExport: field.optional(v.number()),
});

export type ExtraTime = v.InferOutput<typeof extraTimeSchema>;
export type MatchRules = v.InferOutput<typeof matchRulesSchema>;
export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  periodMin: 20,
  periods: 2,
  timeouts: 1,
  foulThreshold: 5,
  cardsAsFouls: true,
  clockDirection: 'down',
  theme: 'system',
  schemaVersion: SCHEMA_VERSION,
};

export const DEFAULT_EXTRA_TIME: ExtraTime = { periodMin: 5, periods: 2 };

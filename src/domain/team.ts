import * as v from 'valibot';
import { asMessage } from './fieldProblems';
import * as field from './fields';

export const POSITIONS = ['GK', 'DEF', 'WING', 'PIV'] as const;
export const FEET = ['L', 'R', 'B'] as const;
export const AVAILABILITIES = [
  'available',
  'injured',
  'suspended',
  'unavailable',
] as const;

export const positionSchema = v.picklist(POSITIONS);

/** A team that has become part of another, and the id that each of its people has there. */
const mergeSchema = v.object({
  teamId: field.id,
  ids: v.record(field.id, field.id),
});

export const teamSchema = v.object({
  id: field.id,
  kind: v.picklist(['own', 'opponent']),
  name: field.name,
  shortName: field.optional(field.shortText),
  colour: field.optional(
    v.pipe(
      v.string(),
      v.regex(/^(#([\da-f]{3}){1,2})?$/i, asMessage({ code: 'colourShape' })),
    ),
  ),
  notes: field.optional(field.notes),
  archived: v.boolean(),
  /** So that an older file, which still has those teams, does not bring them back. */
  merges: field.optional(v.array(mergeSchema)),
  createdAt: field.timestamp,
  updatedAt: field.timestamp,
});

export const staffMemberSchema = v.object({
  id: field.id,
  teamId: field.id,
  name: field.name,
  role: field.shortText,
});

export const playerSchema = v.object({
  id: field.id,
  teamId: field.id,
  name: field.name,
  number: field.optional(field.shirtNumber),
  position: field.optional(positionSchema),
  foot: field.optional(v.picklist(FEET)),
  availability: v.picklist(AVAILABILITIES),
  captain: v.boolean(),
  birthDate: field.optional(field.calendarDate),
  notes: field.optional(field.notes),
  /** The guest that this player was before joining. */
  guestIdentity: field.optional(field.id),
});

/** One team as it is stored: with its staff and players. */
export const teamRecordSchema = v.object({
  team: teamSchema,
  staff: v.array(staffMemberSchema),
  players: v.array(playerSchema),
});

export type Position = (typeof POSITIONS)[number];
export type Availability = (typeof AVAILABILITIES)[number];
export type Merge = v.InferOutput<typeof mergeSchema>;
export type Team = v.InferOutput<typeof teamSchema>;
export type StaffMember = v.InferOutput<typeof staffMemberSchema>;
export type Player = v.InferOutput<typeof playerSchema>;
export type TeamRecord = v.InferOutput<typeof teamRecordSchema>;

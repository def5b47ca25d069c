import * as v from 'valibot';
import type { Match, MatchEvent, MatchPlayer, MatchRecord } from './match';
import { settingsSchema } from './settings';
import type { Player, StaffMember, Team } from './team';

/** The version that each format is written in. Every earlier one is still read. */
export const FILE_VERSIONS = { 'futsal-team': 1, 'futsal-backup': 2 } as const;

export type FileFormat = keyof typeof FILE_VERSIONS;

/** The language, the open match and the record of the last export belong to the device. */
export const exportedSettingsSchema = v.omit(settingsSchema, [
  'language',
  'openMatchId',
  'lastExportAt',
  'resultsAtExport',
]);

export type ExportedSettings = v.InferOutput<typeof exportedSettingsSchema>;

type Heading<Name extends FileFormat> = {
  format: Name;
  version: (typeof FILE_VERSIONS)[Name];
  exportedAt: string;
};

export type TeamFile = Heading<'futsal-team'> & {
  teams: (Team & { staff: StaffMember[]; players: Player[] })[];
};

export type BackupFile = Heading<'futsal-backup'> & {
  settings?: ExportedSettings;
  /** A placeholder stands for a team that could not be read, so that its matches still restore. */
  teams: (Team & { placeholder?: true })[];
  staff: StaffMember[];
  players: Player[];
  matches: Match[];
  matchPlayers: MatchPlayer[];
  courtSlots: MatchRecord['slots'];
  events: MatchEvent[];
};

/** Part of the format, and so the same in every language. */
export const PLACEHOLDER_NAME = 'Unknown team';

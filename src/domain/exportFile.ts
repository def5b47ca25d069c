import * as v from 'valibot';
import type { Match, MatchEvent, MatchPlayer, MatchRecord } from './match';
import { settingsSchema } from './settings';
import type { Player, StaffMember, Team } from './team';

export const FILE_VERSION = 1;

/** The open match and the date of the last export belong to the device. */
export const exportedSettingsSchema = v.omit(settingsSchema, [
  'openMatchId',
  'lastExportAt',
]);

export type ExportedSettings = v.InferOutput<typeof exportedSettingsSchema>;

type Heading<Format> = {
  format: Format;
  version: typeof FILE_VERSION;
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

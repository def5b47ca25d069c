import * as v from 'valibot';
import {
  exportedSettingsSchema,
  FILE_VERSIONS,
  type BackupFile,
  type FileFormat,
  type TeamFile,
} from '../../domain/exportFile';
import { LIMITS } from '../../domain/limits';
import type { MatchRecord } from '../../domain/match';
import type { Settings } from '../../domain/settings';
import type { TeamRecord } from '../../domain/team';
import { withClockPaused } from '../match/commands/clock';
import type { Contents } from './contents';
import { readable, type OnDevice } from './onDevice';
import { placeholdersFor } from './placeholders';
import { bytesAsJson } from './rows';

const heading = <Name extends FileFormat>(format: Name, now: number) => ({
  format,
  version: FILE_VERSIONS[format],
  exportedAt: new Date(now).toISOString(),
});

export const teamFileOf = (
  { team, staff, players }: TeamRecord,
  now: number,
): TeamFile => ({
  ...heading('futsal-team', now),
  teams: [{ ...team, staff, players }],
});

/** What a team's file would tell about people, beyond their names and numbers. */
export const privateDetailsIn = ({ team, players }: TeamRecord) => ({
  birthDates: players.some(({ birthDate }) => birthDate),
  notes: [team, ...players].some(({ notes }) => notes),
});

type Exportable = Pick<Contents, 'teams' | 'matches' | 'placeholderIds'>;

const backupFile = (
  { teams, matches, placeholderIds }: Exportable,
  settings: Settings | undefined,
  now: number,
): BackupFile => ({
  ...heading('futsal-backup', now),
  settings: settings && v.parse(exportedSettingsSchema, settings),
  teams: teams.map(({ team }) =>
    placeholderIds.has(team.id) ? { ...team, placeholder: true } : team,
  ),
  staff: teams.flatMap(({ staff }) => staff),
  players: teams.flatMap(({ players }) => players),
  matches: matches.map(({ match }) => match),
  matchPlayers: matches.flatMap(({ players }) => players),
  courtSlots: matches.flatMap(({ slots }) => slots),
  events: matches.flatMap(({ events }) => events),
});

/** Everything that could be read, not yet checked, with running clocks paused and no undo journals. */
export function backupOf(
  held: OnDevice,
  settings: Settings | undefined,
  now: number,
) {
  const teams = readable(held.teams);
  const matches = readable(held.matches).map(record =>
    withClockPaused(record, now),
  );
  const placeholders = placeholdersFor({ teams, matches }, now);
  const placeholderIds = new Set(placeholders.map(({ team }) => team.id));
  return backupFile(
    { teams: [...teams, ...placeholders], matches, placeholderIds },
    settings,
    now,
  );
}

/** As few files as can each be imported. All have every team, and they share out the matches. */
export function backupsWithinLimit(
  sound: Exportable,
  settings: Settings | undefined,
  now: number,
) {
  const fileWith = (matches: MatchRecord[]) =>
    backupFile({ ...sound, matches }, settings, now);
  const room = LIMITS.fileBytes - bytesAsJson(fileWith([]));
  let share: MatchRecord[] = [];
  const shares = [share];
  let used = 0;
  for (const record of sound.matches) {
    const bytes = bytesAsJson(record);
    if (used > 0 && used + bytes > room) {
      share = [];
      shares.push(share);
      used = 0;
    }
    share.push(record);
    used += bytes;
  }
  return shares.map(fileWith);
}

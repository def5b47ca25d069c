import * as v from 'valibot';
import {
  exportedSettingsSchema,
  FILE_VERSIONS,
  PLACEHOLDER_NAME,
  type BackupFile,
  type FileFormat,
  type TeamFile,
} from '../../domain/exportFile';
import type { MatchRecord } from '../../domain/match';
import type { Settings } from '../../domain/settings';
import type { Team, TeamRecord } from '../../domain/team';
import { withClockPaused } from '../match/commands/clock';
import { withCaches } from '../match/commands/command';
import { createTeam } from '../teams/createTeam';
import { readable, type OnDevice } from './onDevice';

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

function placeholders(
  teams: TeamRecord[],
  matches: MatchRecord[],
  now: number,
) {
  const kinds = new Map<string, Team['kind']>();
  for (const { match } of matches) {
    kinds.set(match.teamId, 'own').set(match.opponentId, 'opponent');
  }
  teams.forEach(({ team }) => kinds.delete(team.id));
  return [...kinds].map(([id, kind]) => ({
    ...createTeam({ kind, name: PLACEHOLDER_NAME }, { now, newId: () => id })
      .team,
    placeholder: true as const,
  }));
}

/** Everything that could be read, with running clocks paused and no undo journals. */
export function backupOf(
  held: OnDevice,
  settings: Settings | undefined,
  now: number,
): BackupFile {
  const teams = readable(held.teams);
  const matches = readable(held.matches).map(record =>
    withCaches(withClockPaused(record, now)),
  );
  return {
    ...heading('futsal-backup', now),
    settings: settings && v.parse(exportedSettingsSchema, settings),
    teams: [
      ...teams.map(({ team }) => team),
      ...placeholders(teams, matches, now),
    ],
    staff: teams.flatMap(({ staff }) => staff),
    players: teams.flatMap(({ players }) => players),
    matches: matches.map(({ match }) => match),
    matchPlayers: matches.flatMap(({ players }) => players),
    courtSlots: matches.flatMap(({ slots }) => slots),
    events: matches.flatMap(({ events }) => events),
  };
}

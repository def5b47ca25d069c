import * as v from 'valibot';
import {
  exportedSettingsSchema,
  FILE_VERSION,
  type BackupFile,
  type TeamFile,
} from '../../domain/exportFile';
import type { MatchRecord } from '../../domain/match';
import type { Settings } from '../../domain/settings';
import type { Team, TeamRecord } from '../../domain/team';
import { withClockPaused } from '../match/clock';
import { withCaches } from '../match/command';
import { createTeam, identityOf } from '../teams/identity';
import { readable, type Held } from './shelf';

const headingAt = (now: number) =>
  ({ version: FILE_VERSION, exportedAt: new Date(now).toISOString() }) as const;

export const teamFileOf = (
  { team, staff, players }: TeamRecord,
  now: number,
): TeamFile => ({
  format: 'futsal-team',
  ...headingAt(now),
  teams: [{ ...team, staff, players }],
});

/** What a team's file would tell about people, beyond their names and numbers. */
export const privateDetailsIn = ({ team, players }: TeamRecord) =>
  [
    players.some(({ birthDate }) => birthDate) && 'birth dates',
    [team, ...players].some(({ notes }) => notes) && 'notes',
  ].filter(detail => detail !== false);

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
  const { name } = identityOf();
  return [...kinds].map(([id, kind]) => ({
    ...createTeam({ kind, name }, { now, newId: () => id }).team,
    placeholder: true as const,
  }));
}

/** Everything that could be read, with running clocks paused and no undo journals. */
export function backupOf(
  held: Held,
  settings: Settings | undefined,
  now: number,
): BackupFile {
  const teams = readable(held.teams);
  const matches = readable(held.matches).map(record =>
    withCaches(withClockPaused(record, now)),
  );
  return {
    format: 'futsal-backup',
    ...headingAt(now),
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

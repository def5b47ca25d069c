import pick from 'lodash/pick';
import {
  exportedSettingsSchema,
  FILE_VERSIONS,
  type ExportedSettings,
} from '../../domain/exportFile';
import { LIMITS } from '../../domain/limits';
import { matchSchema, type MatchRecord } from '../../domain/match';
import { DEFAULT_SETTINGS, SCHEMA_VERSION } from '../../domain/settings';
import { teamSchema, type Team, type TeamRecord } from '../../domain/team';
import { instantMs } from '../../domain/time';
import { anyTimestamp, mendMatch, mendTeam } from './mend';
import { FileProblem } from './problems';
import { readMatch } from './readMatch';
import { readTeam } from './readTeam';
import {
  byOwner,
  checkUnique,
  fault,
  givenFields,
  isFields,
  optionalRowsOf,
  parseFields,
  parseRows,
  rowsOf,
  type Fields,
  type FileRow,
} from './rows';

/** A file that has passed every check, as records ready to be stored. */
export type Contents = {
  isBackup: boolean;
  teams: TeamRecord[];
  /** The teams that the exporting device could not read. */
  placeholderIds: Set<unknown>;
  matches: MatchRecord[];
  settings?: Partial<ExportedSettings>;
};

export function parseJson(text: string): unknown {
  try {
    // A byte-order mark counts as white space.
    return JSON.parse(text.trimStart());
  } catch {
    throw new FileProblem({ code: 'notOurs' });
  }
}

/** Only those that the file gives, so that the device keeps the rest. */
function readSettings({ settings }: Fields) {
  if (!isFields(settings)) {
    return undefined;
  }
  const given = givenFields(exportedSettingsSchema, settings);
  const { schemaVersion, ...checked } = parseFields(
    exportedSettingsSchema,
    { ...DEFAULT_SETTINGS, ...given },
    (field, problem) => new FileProblem({ code: 'badSetting', field, problem }),
  );
  if (schemaVersion > SCHEMA_VERSION) {
    throw new FileProblem({ code: 'newer' });
  }
  return pick(checked, Object.keys(given));
}

/** A phone can write a larger value, but not read it back. */
function storable<Item>(record: Item, row: FileRow<object>) {
  const bytes = new TextEncoder().encode(JSON.stringify(record)).length;
  if (bytes > LIMITS.storedBytes) {
    throw fault(row, 'size', {
      code: 'tooLargeToStore',
      limitKb: LIMITS.storedBytes / 1024,
    });
  }
  return record;
}

/** A team file lists people inside their team, so they need not name it. */
const nestedRows = (file: Fields, list: string) =>
  rowsOf(file, 'teams').flatMap(({ value: team }) =>
    optionalRowsOf(team, list).map(row => {
      if ((row.value.teamId || team.id) !== team.id) {
        throw fault(row, 'teamId', { code: 'otherTeam' });
      }
      return { ...row, value: { ...row.value, teamId: team.id } };
    }),
  );

function readTeams(
  rows: FileRow<Team>[],
  staff: FileRow[],
  players: FileRow[],
) {
  const staffOf = byOwner(staff, 'team', rows);
  const playersOf = byOwner(players, 'team', rows);
  return rows.map(row => {
    const { id } = row.value;
    return storable(readTeam(row.value, staffOf(id), playersOf(id)), row);
  });
}

function* readMatches(file: Fields, teams: TeamRecord[]) {
  const rows = parseRows(matchSchema, rowsOf(file, 'matches'), mendMatch);
  checkUnique(rows, 'id');
  const playersOf = byOwner(rowsOf(file, 'matchPlayers'), 'match', rows);
  const slotsOf = byOwner(optionalRowsOf(file, 'courtSlots'), 'match', rows);
  const eventsOf = byOwner(rowsOf(file, 'events'), 'match', rows);
  const teamsById = new Map(teams.map(record => [record.team.id, record]));
  const exportedAt = instantMs(anyTimestamp(file.exportedAt)) || 0;
  const matches: MatchRecord[] = [];
  for (const row of rows) {
    yield matches.length / rows.length;
    const { id } = row.value;
    const own = {
      players: playersOf(id),
      slots: slotsOf(id),
      events: eventsOf(id),
    };
    matches.push(storable(readMatch(row, own, teamsById, exportedAt), row));
  }
  return matches;
}

/**
 * Checks a whole team file or backup, and throws a FileProblem at its first fault.
 * Between matches it yields the share that is done.
 */
export function* checkFile(file: unknown): Generator<number, Contents> {
  if (
    !isFields(file) ||
    (file.format !== 'futsal-team' && file.format !== 'futsal-backup')
  ) {
    throw new FileProblem({ code: 'notOurs' });
  }
  const version =
    typeof file.version === 'string' ? Number(file.version) : file.version;
  if (
    typeof version !== 'number' ||
    !Number.isInteger(version) ||
    version < 1
  ) {
    throw new FileProblem({ code: 'notOurs' });
  }
  if (version > FILE_VERSIONS[file.format]) {
    throw new FileProblem({ code: 'newer' });
  }
  const isBackup = file.format === 'futsal-backup';
  const settings = isBackup ? readSettings(file) : undefined;
  const given = rowsOf(file, 'teams');
  const rows = parseRows(teamSchema, given, mendTeam);
  checkUnique(rows, 'id');
  if (!isBackup && rows.length === 0) {
    throw new FileProblem({ code: 'noTeam' });
  }
  const teams = isBackup
    ? readTeams(rows, optionalRowsOf(file, 'staff'), rowsOf(file, 'players'))
    : readTeams(rows, nestedRows(file, 'staff'), nestedRows(file, 'players'));
  const placeholders = given.filter(
    ({ value }) => isBackup && value.placeholder === true,
  );
  return {
    isBackup,
    settings,
    teams,
    placeholderIds: new Set(placeholders.map(({ value }) => value.id)),
    matches: isBackup ? yield* readMatches(file, teams) : [],
  };
}

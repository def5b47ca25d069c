import { FILE_VERSIONS } from '../../domain/exportFile';
import { instantMs } from '../../domain/time';
import type { Contents } from './contents';
import { anyTimestamp } from './mend';
import { FileProblem } from './problems';
import { readBackup, type Source } from './readBackup';
import { readTeam } from './readTeam';
import {
  fault,
  firstWithItsId,
  isFields,
  optionalRowsOf,
  rowsOf,
  type Fields,
} from './rows';

export function parseJson(text: string): unknown {
  try {
    // A byte-order mark counts as white space.
    return JSON.parse(text.trimStart());
  } catch {
    const isOurs = /"format"\s*:\s*"futsal-|^\s*$/.test(text);
    throw new FileProblem({ code: isOurs ? 'incomplete' : 'notOurs' });
  }
}

/** A team file lists people inside their team, so they need not name it. */
const nestedRows = (team: Fields, list: string) =>
  optionalRowsOf(team, list).map(row => {
    if ((row.value.teamId || team.id) !== team.id) {
      throw fault(row, 'teamId', { code: 'otherTeam' });
    }
    return { ...row, value: { ...row.value, teamId: team.id } };
  });

function readTeamFile(file: Fields) {
  const teams = rowsOf(file, 'teams')
    .map(firstWithItsId())
    .map(row =>
      readTeam(
        row,
        nestedRows(row.value, 'staff'),
        nestedRows(row.value, 'players'),
      ),
    );
  if (teams.length === 0) {
    throw new FileProblem({ code: 'noTeam' });
  }
  const placeholderIds = new Set<string>();
  return { teams, matches: [], placeholderIds, skipped: [], rescored: [] };
}

/**
 * Checks a whole file. A team file's first fault is thrown as a FileProblem; a backup's
 * unsound teams and matches are skipped. Between matches it yields the share that is done.
 */
export function* checkFile(
  file: unknown,
  source: Source = 'file',
): Generator<number, Contents> {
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
  const exportedAt = instantMs(anyTimestamp(file.exportedAt)) || undefined;
  const records = isBackup
    ? yield* readBackup(file, source, exportedAt)
    : readTeamFile(file);
  return { ...records, isBackup, exportedAt };
}

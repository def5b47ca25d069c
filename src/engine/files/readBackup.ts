import pick from 'lodash/pick';
import uniqBy from 'lodash/uniqBy';
import * as v from 'valibot';
import { exportedSettingsSchema } from '../../domain/exportFile';
import * as field from '../../domain/fields';
import { matchSchema, type MatchRecord } from '../../domain/match';
import { DEFAULT_SETTINGS, SCHEMA_VERSION } from '../../domain/settings';
import { teamSchema, type TeamRecord } from '../../domain/team';
import { storedScore } from '../match/queries/result';
import type { Contents } from './contents';
import { mendMatch } from './mend';
import { isSame } from './onDevice';
import { placeholderTeam } from './placeholders';
import { FileProblem, type Skipped } from './problems';
import { readMatch } from './readMatch';
import { readTeam } from './readTeam';
import {
  byOwner,
  fault,
  firstWithItsId,
  givenFields,
  isFields,
  optionalRowsOf,
  parseFields,
  parseRow,
  rowsOf,
  storable,
  type Fields,
  type FileRow,
} from './rows';

const ifSound = <Schema extends v.GenericSchema>(
  schema: Schema,
  value: unknown,
) =>
  v.parse(v.fallback(v.optional(schema), undefined), value) as
    v.InferOutput<Schema> | undefined;

/** Reads a backup's lists, and notes what has to be skipped in place of refusing the file. */
function salvaging(file: Fields) {
  const skipped: Skipped[] = [];
  const skipRow = (problem: FileProblem) =>
    skipped.push({ kind: 'rows', fault: problem.fault });
  return {
    skipped,
    rows: (list: string) => rowsOf(file, list, skipRow),
    optionalRows: (list: string) => optionalRowsOf(file, list, skipRow),

    /** Notes the rows of each team or match that is not in the file, once. */
    noteStrays(
      owner: 'team' | 'match',
      owners: FileRow[],
      ...lists: FileRow[][]
    ) {
      const key = `${owner}Id`;
      const known = new Set(owners.map(({ value }) => value.id));
      const strays = lists.flat().filter(({ value }) => !known.has(value[key]));
      const code = owner === 'team' ? 'noSuchTeam' : 'noSuchMatch';
      uniqBy(strays, ({ value }) => value[key]).forEach(row =>
        skipRow(fault(row, key, { code })),
      );
    },

    attempt<Item>(what: () => Omit<Skipped, 'fault'>, read: () => Item) {
      try {
        return read();
      } catch (error) {
        if (!(error instanceof FileProblem) || error.fault.code === 'newer') {
          throw error;
        }
        skipped.push({ ...what(), fault: error.fault });
        return undefined;
      }
    },
  };
}

type Salvage = ReturnType<typeof salvaging>;

/** Only those that the file gives, so that the device keeps the rest. */
function readSettings({ settings }: Fields) {
  if (!isFields(settings)) {
    return undefined;
  }
  const given = givenFields(exportedSettingsSchema, settings);
  const { schemaVersion, ...checked } = parseFields(
    exportedSettingsSchema,
    { ...DEFAULT_SETTINGS, ...given },
    (name, problem) =>
      new FileProblem({ code: 'badSetting', field: name, problem }),
  );
  if (schemaVersion > SCHEMA_VERSION) {
    throw new FileProblem({ code: 'newer' });
  }
  return pick(checked, Object.keys(given));
}

/** For a team that is skipped and has matches: a placeholder, under its name if that is sound. */
function standIn({ value }: FileRow, matches: FileRow[]) {
  const id = ifSound(teamSchema.entries.id, value.id);
  const isNamedAs = (side: string) =>
    matches.some(row => row.value[side] === id);
  const kind = isNamedAs('teamId') ? 'own' : 'opponent';
  return id && (kind === 'own' || isNamedAs('opponentId'))
    ? placeholderTeam({ id, kind, name: ifSound(field.name, value.name) }, 0)
    : undefined;
}

function readTeams(salvage: Salvage, matches: FileRow[]) {
  const rows = salvage.rows('teams');
  const [staff, players] = [
    salvage.optionalRows('staff'),
    salvage.rows('players'),
  ];
  salvage.noteStrays('team', rows, staff, players);
  const [staffOf, playersOf] = [
    byOwner(staff, 'team'),
    byOwner(players, 'team'),
  ];
  const unique = firstWithItsId();
  const teams = new Map<string, TeamRecord>();
  const placeholderIds = new Set<string>();
  for (const row of rows) {
    const { id, name, placeholder } = row.value;
    const sound = salvage.attempt(
      () => ({ kind: 'team', name: ifSound(field.name, name) }),
      () => readTeam(unique(row), staffOf(id), playersOf(id)),
    );
    const record = sound ?? standIn(row, matches);
    if (record && !teams.has(record.team.id)) {
      teams.set(record.team.id, record);
      if (!sound || placeholder === true) {
        placeholderIds.add(record.team.id);
      }
    }
  }
  return { teams, placeholderIds };
}

/** The score that a match's row claims, if its events give another. */
function otherScore({ value }: FileRow, record: MatchRecord) {
  const claimed = ifSound(
    v.pick(matchSchema, ['scoreFor', 'scoreAgainst']),
    value,
  );
  const written = claimed && storedScore({ ...record.match, ...claimed });
  return written && !isSame(written, storedScore(record.match))
    ? [{ match: record.match, written }]
    : [];
}

/** A backup that is being made from the store need not have each event's fields checked twice. */
export type Source = 'file' | 'store';

/** Every sound team and match of a backup. Between matches it yields the share that is done. */
export function* readBackup(
  file: Fields,
  source: Source,
  exportedAt = 0,
): Generator<number, Omit<Contents, 'isBackup' | 'exportedAt'>> {
  const salvage = salvaging(file);
  const settings = salvage.attempt(
    () => ({ kind: 'settings' }),
    () => readSettings(file),
  );
  const rows = salvage.rows('matches');
  const { teams, placeholderIds } = readTeams(salvage, rows);
  const [players, events] = [
    salvage.rows('matchPlayers'),
    salvage.rows('events'),
  ];
  if (source === 'store') {
    [...players, ...events].forEach(row => (row.isParsed = true));
  }
  salvage.noteStrays('match', rows, players, events);
  const [playersOf, eventsOf] = [
    byOwner(players, 'match'),
    byOwner(events, 'match'),
  ];
  const slotsOf = byOwner(salvage.optionalRows('courtSlots'), 'match');
  const unique = firstWithItsId();
  const matches: MatchRecord[] = [];
  const rescored: Contents['rescored'] = [];
  for (const row of rows) {
    yield row.index / rows.length;
    const { id, opponentId, dateTime } = row.value;
    const record = salvage.attempt(
      () => ({
        kind: 'match',
        name: teams.get(ifSound(field.id, opponentId) ?? '')?.team.name,
        dateTime: ifSound(field.instant, dateTime),
      }),
      () => {
        const match = parseRow(matchSchema, unique(row), mendMatch);
        const own = {
          players: playersOf(id),
          slots: slotsOf(id),
          events: eventsOf(id),
        };
        return storable(readMatch(match, own, teams, exportedAt), row);
      },
    );
    if (record) {
      matches.push(record);
      rescored.push(...otherScore(row, record));
    }
  }
  const { skipped } = salvage;
  return {
    settings,
    teams: [...teams.values()],
    placeholderIds,
    matches,
    skipped,
    rescored,
  };
}

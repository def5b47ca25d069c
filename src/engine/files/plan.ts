import differenceBy from 'lodash/differenceBy';
import type { MatchRecord } from '../../domain/match';
import type { TeamRecord } from '../../domain/team';
import type { Contents } from './checkFile';
import { copiesOf } from './copies';
import {
  isSame,
  isSameMatch,
  type OnDevice,
  type StoredById,
} from './onDevice';
import { FileProblem } from './problems';

/** The same id in the file and on the device. */
type Clash<Item> = { theirs: Item; ours: Item };

type Comparison<Item> = {
  missing: Item[];
  clashes: Clash<Item>[];
  /** How many the device holds and cannot read. They are left alone. */
  unreachable: number;
};

export type Preview = {
  contents: Contents;
  teams: Comparison<TeamRecord>;
  matches: Comparison<MatchRecord>;
};

export type Choice = 'replace' | 'keepBoth';

/** What to store. */
export type Plan = Pick<Contents, 'teams' | 'matches' | 'settings'> & {
  unreachable: number;
};

function compare<Item extends object>(
  items: [id: string, Item][],
  stored: StoredById<Item>,
  isSettled: (theirs: Item, ours: Item) => boolean,
) {
  const found: Comparison<Item> = { missing: [], clashes: [], unreachable: 0 };
  for (const [id, theirs] of items) {
    const ours = stored.get(id);
    if (ours === 'unreachable') {
      found.unreachable += 1;
    } else if (ours === undefined || ours === 'damaged') {
      found.missing.push(theirs);
    } else if (!isSettled(theirs, ours)) {
      found.clashes.push({ theirs, ours });
    }
  }
  return found;
}

/** Holds a file against the device. A team file clashes even with an identical team, which may be wanted twice. */
export function previewImport(contents: Contents, held: OnDevice): Preview {
  const teams = compare(
    contents.teams.map(record => [record.team.id, record]),
    held.teams,
    (theirs, ours) => {
      if (theirs.team.kind !== ours.team.kind) {
        throw new FileProblem({ code: 'kindDiffers', name: ours.team.name });
      }
      return (
        contents.placeholderIds.has(theirs.team.id) ||
        (contents.isBackup && isSame(theirs, ours))
      );
    },
  );
  const matches = compare(
    contents.matches.map(record => [record.match.id, record]),
    held.matches,
    isSameMatch,
  );
  return { contents, teams, matches };
}

/** The device's players that Replace would remove. */
export const playersLost = ({ teams }: Preview) =>
  teams.clashes.flatMap(({ ours, theirs }) =>
    differenceBy(ours.players, theirs.players, 'id'),
  );

/** The device's matches from which Replace would take events. */
export const eventsLost = ({ matches }: Preview) =>
  matches.clashes
    .map(({ ours, theirs }) => ({
      match: ours.match,
      count: differenceBy(ours.events, theirs.events, 'id').length,
    }))
    .filter(({ count }) => count > 0);

const fromFile = <Item>({ clashes }: Comparison<Item>) =>
  clashes.map(({ theirs }) => theirs);

function keptBeside({ contents, teams, matches }: Preview, held: OnDevice) {
  // A copied match goes to a copy of its team, even an unchanged one: Stats would otherwise count it twice.
  const wanted = new Set([
    ...fromFile(teams).map(({ team }) => team.id),
    ...fromFile(matches).map(({ match }) => match.teamId),
  ]);
  // The file may itself hold copies, whose ids and names are then taken.
  const taken = { teams: new Map(held.teams), matches: new Map(held.matches) };
  teams.missing.forEach(record => taken.teams.set(record.team.id, record));
  matches.missing.forEach(record => taken.matches.set(record.match.id, record));
  return copiesOf(
    contents.teams.filter(({ team }) => wanted.has(team.id)),
    fromFile(matches),
    taken,
    contents.isBackup,
  );
}

export function planImport(
  preview: Preview,
  held: OnDevice,
  choice: Choice,
): Plan {
  const { contents, teams, matches } = preview;
  const settled =
    choice === 'keepBoth'
      ? keptBeside(preview, held)
      : { teams: fromFile(teams), matches: fromFile(matches) };
  return {
    teams: [...teams.missing, ...settled.teams],
    matches: [...matches.missing, ...settled.matches],
    settings: contents.settings,
    unreachable: teams.unreachable + matches.unreachable,
  };
}

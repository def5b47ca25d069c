import type { MatchRecord } from '../../domain/match';
import type { Settings } from '../../domain/settings';
import type { Player, TeamRecord } from '../../domain/team';
import type { Contents } from './contents';
import {
  differencesIn,
  fieldDifferences,
  type Clash,
  type Difference,
} from './differences';
import type { OnDevice, StoredById } from './onDevice';
import { planOverwrite } from './overwrite';
import { isUntouchedPlaceholder } from './placeholders';
import { FileProblem } from './problems';

type Comparison<Item> = {
  /** What is taken whatever the choice: the device lacks it, or has only its draft or placeholder. */
  missing: Item[];
  clashes: Clash<Item>[];
  /** How many the device holds and cannot read. They are left alone. */
  unreachable: number;
};

export type Preview = {
  contents: Contents;
  teams: Comparison<TeamRecord>;
  matches: Comparison<MatchRecord>;
  /** The ids of the matches that take the place of their own draft. */
  drafted: Set<string>;
  /** None on a device with no teams, which simply takes the file's. */
  settings: Difference[];
  /** Whom Replace would keep in their squad, though the file lacks them. */
  staying: Player[];
};

type Verdict = 'settled' | 'missing' | 'clash';

function compare<Item extends object>(
  items: [id: string, Item][],
  stored: StoredById<Item>,
  judge: (clash: Clash<Item>) => Verdict,
) {
  const found: Comparison<Item> = { missing: [], clashes: [], unreachable: 0 };
  for (const [id, theirs] of items) {
    const ours = stored.get(id);
    const clash = typeof ours === 'object' ? { theirs, ours } : undefined;
    const verdict = clash ? judge(clash) : 'missing';
    if (ours === 'unreachable') {
      found.unreachable += 1;
    } else if (verdict === 'missing') {
      found.missing.push(theirs);
    } else if (clash && verdict === 'clash') {
      found.clashes.push(clash);
    }
  }
  return found;
}

const isDraft = (record?: MatchRecord | string) =>
  typeof record === 'object' && record.match.status === 'setup';

function judgeMatch(clash: Clash<MatchRecord>): Verdict {
  if (isDraft(clash.ours) !== isDraft(clash.theirs)) {
    return isDraft(clash.ours) ? 'missing' : 'settled';
  }
  return differencesIn(clash).length > 0 ? 'clash' : 'settled';
}

/** A team file clashes even with an identical team, which may be wanted twice. */
function judgeTeam(clash: Clash<TeamRecord>, contents: Contents): Verdict {
  const { ours, theirs } = clash;
  if (contents.placeholderIds.has(theirs.team.id)) {
    return 'settled';
  }
  if (theirs.team.kind !== ours.team.kind) {
    throw new FileProblem({ code: 'kindDiffers', name: ours.team.name });
  }
  if (contents.isBackup && differencesIn(clash).length === 0) {
    return 'settled';
  }
  return isUntouchedPlaceholder(ours) ? 'missing' : 'clash';
}

/** No file archives a team that is in use here, and a team file is sent to be used. */
function asArriving(record: TeamRecord, isBackup: boolean, held: OnDevice) {
  const ours = held.teams.get(record.team.id);
  const isActive =
    !isBackup || (typeof ours === 'object' && !ours.team.archived);
  return isActive
    ? { ...record, team: { ...record.team, archived: false } }
    : record;
}

export const compareWithDevice = (contents: Contents, held: OnDevice) => ({
  teams: compare(
    contents.teams.map(record => [
      record.team.id,
      asArriving(record, contents.isBackup, held),
    ]),
    held.teams,
    clash => judgeTeam(clash, contents),
  ),
  matches: compare(
    contents.matches.map(record => [record.match.id, record]),
    held.matches,
    judgeMatch,
  ),
});

export const fromFile = <Item>({ clashes }: Comparison<Item>) =>
  clashes.map(({ theirs }) => theirs);

/** All that Replace would store. */
export const allFromFile = ({
  teams,
  matches,
}: Pick<Preview, 'teams' | 'matches'>) => ({
  teams: [...teams.missing, ...fromFile(teams)],
  matches: [...matches.missing, ...fromFile(matches)],
});

/** Holds a file against the device. */
export function previewImport(
  contents: Contents,
  held: OnDevice,
  settings: Settings,
): Preview {
  const [skipped] = contents.skipped;
  if (skipped && contents.teams.length === 0) {
    throw new FileProblem(skipped.fault);
  }
  const compared = compareWithDevice(contents, held);
  const arriving = compared.matches.missing.map(({ match }) => match.id);
  return {
    ...compared,
    contents,
    drafted: new Set(arriving.filter(id => isDraft(held.matches.get(id)))),
    settings:
      held.teams.size > 0
        ? fieldDifferences(settings, { ...settings, ...contents.settings })
        : [],
    staying: planOverwrite(allFromFile(compared), held).staying,
  };
}

export const hasClashes = ({ teams, matches }: Preview) =>
  teams.clashes.length + matches.clashes.length > 0;

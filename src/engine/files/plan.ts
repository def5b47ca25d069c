import sumBy from 'lodash/sumBy';
import unionBy from 'lodash/unionBy';
import { copiesOf, withoutOwnCopies } from './copies';
import { isSame, type OnDevice } from './onDevice';
import { planOverwrite, type Plan } from './overwrite';
import { withPeopleAdded } from './people';
import {
  allFromFile,
  compareWithDevice,
  fromFile,
  type Preview,
} from './preview';

export type Choice = 'keepMine' | 'replace' | 'keepBoth';

/** A copied match goes to a copy of its team, even an unchanged one: Stats would otherwise count it twice. */
const disputedTeamIds = ({ teams, matches }: Preview) =>
  new Set([
    ...fromFile(teams).map(({ team }) => team.id),
    ...fromFile(matches).map(({ match }) => match.teamId),
  ]);

/** The other device may have kept both already. Its copy of this device's version is not news here. */
function withoutEchoes(preview: Preview, held: OnDevice): Preview {
  const contents = {
    ...preview.contents,
    ...withoutOwnCopies(preview.contents, disputedTeamIds(preview), held),
  };
  return { ...preview, ...compareWithDevice(contents, held), contents };
}

function keepingBoth(preview: Preview, held: OnDevice) {
  const { contents, teams, matches } = preview;
  const wanted = disputedTeamIds(preview);
  // The file may itself hold copies, whose ids and names are then taken.
  const taken = { teams: new Map(held.teams), matches: new Map(held.matches) };
  teams.missing.forEach(record => taken.teams.set(record.team.id, record));
  matches.missing.forEach(record => taken.matches.set(record.match.id, record));
  const copies = copiesOf(
    unionBy(fromFile(teams), contents.teams, 'team.id').filter(({ team }) =>
      wanted.has(team.id),
    ),
    fromFile(matches),
    taken,
    contents.isBackup,
  );
  return planOverwrite(
    {
      teams: [...teams.missing, ...copies.teams],
      matches: [...matches.missing, ...copies.matches],
    },
    held,
  );
}

function keepingMine({ teams, matches }: Preview, held: OnDevice): Plan {
  const plan = planOverwrite(
    { teams: teams.missing, matches: matches.missing },
    held,
  );
  const completed = teams.clashes
    .map(({ ours, theirs }) => ({ ours, whole: withPeopleAdded(ours, theirs) }))
    .filter(({ ours, whole }) => !isSame(ours, whole));
  return {
    ...plan,
    amended: { ...plan.amended, teams: completed.map(({ whole }) => whole) },
    playersAdded: sumBy(
      completed,
      ({ ours, whole }) => whole.players.length - ours.players.length,
    ),
  };
}

export function planImport(
  preview: Preview,
  held: OnDevice,
  choice: Choice,
): Plan {
  const { contents, teams, matches } = preview;
  const plan = {
    replace: () => planOverwrite(allFromFile(preview), held),
    keepBoth: () => keepingBoth(withoutEchoes(preview, held), held),
    keepMine: () => keepingMine(withoutEchoes(preview, held), held),
  }[choice]();
  return {
    ...plan,
    settings: choice === 'keepMine' ? undefined : contents.settings,
    unreachable: teams.unreachable + matches.unreachable,
  };
}

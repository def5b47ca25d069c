import { plural, t } from '@lingui/core/macro';
import compact from 'lodash/compact';
import upperFirst from 'lodash/upperFirst';
import type { TeamRecord } from '../../domain/team';
import { privateDetailsIn } from '../../engine/files/fileContents';
import { eventsLost, playersLost, type Preview } from '../../engine/files/plan';
import { listInWords, paragraphs } from '../../i18n/phrases';
import type { Exported, Imported } from '../../storage/transfer';
import { formatAsWritten } from '../matchFacts';
import { identityOf } from '../teamIdentity';

const MOST_NAMES = 5;

const bullets = (lines: string[]) => lines.map(line => `• ${line}`).join('\n');

const few = (names: string[]) =>
  listInWords(
    names.length > MOST_NAMES
      ? [...names.slice(0, MOST_NAMES), t`${names.length - MOST_NAMES} more`]
      : names,
  );

/** "2 teams, 12 players and 1 match", with nothing for an empty list. */
function counted(
  teams: unknown[],
  matches: unknown[],
  players: unknown[] = [],
) {
  return [
    teams.length > 0 &&
      plural(teams.length, { one: '# team', other: '# teams' }),
    players.length > 0 &&
      plural(players.length, { one: '# player', other: '# players' }),
    matches.length > 0 &&
      plural(matches.length, { one: '# match', other: '# matches' }),
  ].filter(part => part !== false);
}

export function restoreQuestion({ contents, teams, matches }: Preview) {
  const players = contents.teams.flatMap(record => record.players);
  const held = listInWords(counted(contents.teams, contents.matches, players));
  const added = listInWords(counted(teams.missing, matches.missing));
  return {
    title: t`Restore this backup?`,
    message: paragraphs(
      held ? t`It holds ${held}.` : t`It holds no teams or matches.`,
      bullets([
        added ? t`${added} will be added.` : t`No team or match is new.`,
        ...(contents.settings ? [t`Its settings will be used.`] : []),
        t`No team or match will be deleted.`,
      ]),
    ),
    confirm: t`Restore`,
  };
}

type Teams = ReadonlyMap<string, TeamRecord>;

function costOfReplacing(preview: Preview, known: Teams) {
  const players = playersLost(preview).map(({ name }) => name);
  const losses = eventsLost(preview).map(({ match, count }) => {
    const { name } = identityOf(known.get(match.opponentId)?.team);
    const day = formatAsWritten(match.dateTime, 'date');
    return plural(count, {
      one: `# event against ${name}, ${day}`,
      other: `# events against ${name}, ${day}`,
    });
  });
  if (players.length > 0) {
    losses.unshift(
      t`${plural(players.length, { one: '# player', other: '# players' })}: ${few(players)}`,
    );
  }
  return losses.length > 0
    ? [t`Replacing yours would remove:`, bullets(losses)].join('\n')
    : t`Replacing yours would remove no players or events.`;
}

/** Undefined when nothing clashes. */
export function clashQuestion(preview: Preview, known: Teams) {
  const { contents, teams, matches } = preview;
  const clashing = listInWords(counted(teams.clashes, matches.clashes));
  if (!clashing) {
    return undefined;
  }
  const names = few(teams.clashes.map(({ ours }) => ours.team.name));
  return {
    title: t`Already on this device`,
    message: paragraphs(
      contents.isBackup
        ? t`The backup has another version of ${clashing}.`
        : t`You already have ${names}.`,
      costOfReplacing(preview, known),
      matches.clashes.length > 0
        ? t`Keeping both adds the file’s matches to a second copy of their team.`
        : t`Keeping both adds the file’s version as a second team.`,
    ),
    confirm: t`Replace`,
    destructive: true,
    alternative: t`Keep both`,
  };
}

export function successMessage({ isBackup, teams, matches }: Imported) {
  if (!isBackup) {
    return t`${few(teams.map(({ team }) => team.name))} imported`;
  }
  const restored = listInWords(counted(teams, matches));
  return restored
    ? t`Backup restored: ${restored}`
    : t`Backup restored. Its teams and matches were already here.`;
}

/** Undefined unless part of the file did not get in. */
export function shortfallNotice({ outcome, unreachable, isBackup }: Imported) {
  if (outcome === 'writeFailed') {
    return isBackup
      ? {
          title: t`The restore stopped part-way`,
          message: t`This device could not save everything. No team or match is left half done. Free some space and import the file again: nothing will be doubled.`,
        }
      : {
          title: t`The team is not saved yet`,
          message: t`It is kept while Rombo is open, and will be tried again with your next change. Check that the device has free space.`,
        };
  }
  return unreachable > 0
    ? {
        title: t`Not everything was imported`,
        message: t`This device could not read its own version of ${plural(unreachable, { one: '# team or match', other: '# teams or matches' })} in the file, and has overwritten nothing there. Restart Rombo and import the file again.`,
      }
    : undefined;
}

/** Undefined when the backup is complete. */
export function leftOutQuestion({
  teams,
  matches,
  settings,
}: Exported['leftOut']) {
  const missing = listInWords([
    ...counted(teams, matches),
    ...(settings ? [t`the settings`] : []),
  ]);
  return missing
    ? {
        title: t`Some data is left out`,
        message: paragraphs(
          t`${upperFirst(missing)} could not be read, and will not be in this backup. Keep your earlier backups.`,
          teams.length > 0 &&
            t`The matches of such a team are kept, under “${identityOf().name}”.`,
        ),
        confirm: t`Export the rest`,
      }
    : undefined;
}

export const tooLargeQuestion = () => ({
  title: t`This backup is too large to restore`,
  message: t`Rombo imports files of up to 100 MB, or about 2,000 matches. Keep this one as an archive, then delete old matches and export again.`,
  confirm: t`Export anyway`,
});

/** Undefined for a team file that tells nothing personal. */
export function privacyQuestion({
  birthDates,
  notes,
}: ReturnType<typeof privateDetailsIn>) {
  const details = listInWords(
    compact([birthDates && t`birth dates`, notes && t`notes`]),
  );
  return details
    ? {
        title: t`Share personal details?`,
        message: t`This file holds ${details}. Anyone who gets it can read them.`,
        confirm: t`Share file`,
      }
    : undefined;
}

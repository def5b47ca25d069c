import upperFirst from 'lodash/upperFirst';
import { formatAsWritten } from '../../engine/dates';
import { identityOf } from '../../engine/teams/identity';
import { listInWords, plural } from '../../engine/text';
import {
  eventsLost,
  playersLost,
  type Preview,
} from '../../engine/transfer/plan';
import type { Exported, Imported } from '../../storage/transfer';
import { useTeams } from '../../store/teams';

const MOST_NAMES = 5;

const paragraphs = (...parts: (string | false | undefined)[]) =>
  parts.filter(Boolean).join('\n\n');

const bullets = (lines: string[]) => lines.map(line => `• ${line}`).join('\n');

const few = (names: string[]) =>
  listInWords(
    names.length > MOST_NAMES
      ? [...names.slice(0, MOST_NAMES), `${names.length - MOST_NAMES} more`]
      : names,
  );

/** "2 teams, 12 players and 1 match", with nothing for an empty list. */
function counted(
  teams: unknown[],
  matches: unknown[],
  players: unknown[] = [],
) {
  return [
    teams.length > 0 && plural(teams.length, 'team'),
    players.length > 0 && plural(players.length, 'player'),
    matches.length > 0 && plural(matches.length, 'match', 'matches'),
  ].filter(part => part !== false);
}

export function restoreQuestion({ contents, teams, matches }: Preview) {
  const players = contents.teams.flatMap(record => record.players);
  const held = listInWords(counted(contents.teams, contents.matches, players));
  const added = listInWords(counted(teams.missing, matches.missing));
  return {
    title: 'Restore this backup?',
    message: paragraphs(
      `It holds ${held || 'no teams or matches'}.`,
      bullets([
        added ? `${added} will be added.` : 'No team or match is new.',
        ...(contents.settings ? ['Its settings will be used.'] : []),
        'No team or match will be deleted.',
      ]),
    ),
    confirm: 'Restore',
  };
}

function costOfReplacing(preview: Preview) {
  const players = playersLost(preview).map(({ name }) => name);
  const losses = eventsLost(preview).map(({ match, count }) => {
    const opponent = useTeams.getState().teams.get(match.opponentId)?.team;
    const day = formatAsWritten(match.dateTime, 'd MMM yyyy');
    return `${plural(count, 'event')} against ${identityOf(opponent).name}, ${day}`;
  });
  if (players.length > 0) {
    losses.unshift(`${plural(players.length, 'player')}: ${few(players)}`);
  }
  return losses.length > 0
    ? `Replacing yours would remove:\n${bullets(losses)}`
    : 'Replacing yours would remove no players or events.';
}

/** Undefined when nothing clashes. */
export function clashQuestion(preview: Preview) {
  const { contents, teams, matches } = preview;
  const clashing = listInWords(counted(teams.clashes, matches.clashes));
  if (!clashing) {
    return undefined;
  }
  const names = few(teams.clashes.map(({ ours }) => ours.team.name));
  return {
    title: 'Already on this device',
    message: paragraphs(
      contents.isBackup
        ? `The backup has another version of ${clashing}.`
        : `You already have ${names}.`,
      costOfReplacing(preview),
      matches.clashes.length > 0
        ? 'Keeping both adds the file’s matches to a second copy of their team.'
        : 'Keeping both adds the file’s version as a second team.',
    ),
    confirm: 'Replace',
    destructive: true,
    alternative: 'Keep both',
  };
}

export function successMessage({ isBackup, teams, matches }: Imported) {
  if (!isBackup) {
    return `${few(teams.map(({ team }) => team.name))} imported`;
  }
  const restored = listInWords(counted(teams, matches));
  return restored
    ? `Backup restored: ${restored}`
    : 'Backup restored. Its teams and matches were already here.';
}

/** Undefined unless part of the file did not get in. */
export function shortfallNotice({ outcome, unreachable, isBackup }: Imported) {
  if (outcome === 'writeFailed') {
    return isBackup
      ? {
          title: 'The restore stopped part-way',
          message:
            'This device could not save everything. No team or match is left half done. Free some space and import the file again: nothing will be doubled.',
        }
      : {
          title: 'The team is not saved yet',
          message:
            'It is kept while Rombo is open, and will be tried again with your next change. Check that the device has free space.',
        };
  }
  return unreachable > 0
    ? {
        title: 'Not everything was imported',
        message: `This device could not read its own version of ${plural(unreachable, 'team or match', 'teams or matches')} in the file, and has overwritten nothing there. Restart Rombo and import the file again.`,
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
    ...(settings ? ['the settings'] : []),
  ]);
  return missing
    ? {
        title: 'Some data is left out',
        message: paragraphs(
          `${upperFirst(missing)} could not be read, and will not be in this backup. Keep your earlier backups.`,
          teams.length > 0 &&
            `The matches of such a team are kept, under “${identityOf().name}”.`,
        ),
        confirm: 'Export the rest',
      }
    : undefined;
}

export const TOO_LARGE_TO_RESTORE = {
  title: 'This backup is too large to restore',
  message:
    'Rombo imports files of up to 100 MB, or about 2,000 matches. Keep this one as an archive, then delete old matches and export again.',
  confirm: 'Export anyway',
};

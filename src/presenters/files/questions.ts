import { plural, t } from '@lingui/core/macro';
import compact from 'lodash/compact';
import upperFirst from 'lodash/upperFirst';
import { privateDetailsIn } from '../../engine/files/fileContents';
import { listInWords, paragraphs } from '../../i18n/phrases';
import type { Exported } from '../../storage/exportAll';
import type { Imported } from '../../storage/importAll';
import { counted, few } from './counts';
import { skippedLine } from './problems';

export function successMessage(imported: Imported) {
  const { isBackup, teams, matches, amended, playersAdded, settings } =
    imported;
  const added = listInWords(
    counted({
      teams: teams.length,
      players: playersAdded,
      matches: matches.length,
    }),
  );
  if (!isBackup && teams.length > 0) {
    return t`${few(teams.map(({ team }) => team.name))} imported`;
  }
  if (added) {
    return isBackup ? t`Backup restored: ${added}` : t`Added ${added}`;
  }
  if (amended.teams.length > 0) {
    return t`Staff added`;
  }
  return settings
    ? t`Backup restored. Its teams and matches were already here.`
    : t`Nothing was missing, so nothing has changed.`;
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
export function leftOutQuestion({ leftOut, unsound }: Exported) {
  const { teams, matches, settings } = leftOut;
  const unread = listInWords([
    ...counted({ teams: teams.length, matches: matches.length }),
    ...(settings ? [t`the settings`] : []),
  ]);
  const damaged = unsound.map(each => `• ${skippedLine(each).title}`);
  const lacksTeam =
    teams.length > 0 || unsound.some(({ kind }) => kind === 'team');
  return unread || damaged.length > 0
    ? {
        title: t`Some data is left out`,
        message: paragraphs(
          unread &&
            t`${upperFirst(unread)} could not be read, and will not be in this backup.`,
          damaged.length > 0 &&
            [
              plural(damaged.length, {
                one: 'This is damaged, and would not restore:',
                other: 'These are damaged, and would not restore:',
              }),
              ...damaged,
            ].join('\n'),
          lacksTeam &&
            t`A team that is left out still has its matches in the backup.`,
          t`Keep your earlier backups.`,
        ),
        confirm: t`Export the rest`,
      }
    : undefined;
}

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

/** Undefined for a backup that fits in one file. */
export const severalFilesQuestion = (files: number) =>
  files > 1
    ? {
        title: plural(files, { other: 'This backup takes # files' }),
        message: t`Each restores by itself, with every team and a share of the matches. Keep them all.`,
        confirm: plural(files, { other: 'Export # files' }),
      }
    : undefined;

import { t } from '@lingui/core/macro';
import compact from 'lodash/compact';
import { ask, showError, showToast } from '../../design-system';
import type { BackupFile } from '../../domain/exportFile';
import { toDay } from '../../engine/dates';
import { privateDetailsIn, teamFileOf } from '../../engine/files/fileContents';
import { fileSlug } from '../../presenters/fileName';
import {
  leftOutQuestion,
  privacyQuestion,
  severalFilesQuestion,
} from '../../presenters/files/questions';
import type { OnProgress } from '../../storage/records';
import { noteInHistory } from '../../store/history';
import { repository } from '../../store/persistence';
import { noteExport } from '../../store/settings';
import { useTeams } from '../../store/teams';
import { hideProgress, showProgress } from './progress';
import { sendFile, showExportFailure } from './sendFile';

/** Reading and checking each take this much of the bar. */
const STAGE_SHARE = 0.45;

export async function exportTeam(teamId: string) {
  const record = useTeams.getState().teams.get(teamId);
  if (!record) {
    return;
  }
  const question = privacyQuestion(privateDetailsIn(record));
  const isAgreed = !question || (await ask(question));
  if (isAgreed) {
    const isSent = await sendFile({
      title: t`Export team`,
      name: `${fileSlug(record.team.name)}.json`,
      type: 'application/json',
      text: JSON.stringify(teamFileOf(record, Date.now()), null, 2),
      purpose: 'send',
    });
    if (isSent) {
      showToast(t`Team exported`);
    }
  }
}

const onProgress: OnProgress = (stage, done) =>
  showProgress({
    title: t`Exporting`,
    step:
      stage === 'reading'
        ? t`Reading your matches`
        : t`Checking that they will restore`,
    share: (stage === 'reading' ? done : 1 + done) * STAGE_SHARE,
  });

/** Stops at the first file that is not known to have arrived. */
async function sendInTurn(files: BackupFile[]) {
  const count = files.length;
  const stem = `rombo-backup-${toDay(new Date())}`;
  for (const [index, file] of files.entries()) {
    const place = index + 1;
    const isSent = await sendFile({
      title: count > 1 ? t`File ${place} of ${count}` : t`Export all data`,
      name: count > 1 ? `${stem}-${place}-of-${count}.json` : `${stem}.json`,
      type: 'application/json',
      text: JSON.stringify(file),
      purpose: 'keep',
    });
    if (!isSent) {
      if (index > 0) {
        showError(
          t`The backup is incomplete: ${index} of ${count} files were exported.`,
        );
      }
      return false;
    }
  }
  return true;
}

async function sendBackup() {
  const exported = await repository()
    .exportAll(onProgress)
    .finally(hideProgress);
  const { files, leftOut } = exported;
  leftOut.matches.forEach(id => noteInHistory(id));
  for (const doubt of compact([
    leftOutQuestion(exported),
    severalFilesQuestion(files.length),
  ])) {
    if (!(await ask(doubt))) {
      return;
    }
  }
  if (await sendInTurn(files)) {
    noteExport(files.flatMap(({ matches }) => matches));
    showToast(t`Backup exported`);
  }
}

export const exportAllData = () => sendBackup().catch(showExportFailure);

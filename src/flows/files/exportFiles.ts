import { t } from '@lingui/core/macro';
import { ask, showToast } from '../../design-system';
import { LIMITS } from '../../domain/limits';
import { toDateTime, toDay } from '../../engine/dates';
import { privateDetailsIn, teamFileOf } from '../../engine/files/fileContents';
import { fileSlug } from '../../presenters/fileName';
import {
  leftOutQuestion,
  privacyQuestion,
  tooLargeQuestion,
} from '../../presenters/files/questions';
import { noteInHistory } from '../../store/history';
import { repository } from '../../store/persistence';
import { updateSettings } from '../../store/settings';
import { useTeams } from '../../store/teams';
import { hideProgress, showProgress } from './progress';
import { sendFile, showExportFailure } from './sendFile';

const READING_SHARE = 0.8;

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

/** The backup's text, unless the coach thinks better of it. */
async function writeBackup() {
  const report = (step: string, share: number) =>
    showProgress({ title: t`Exporting`, step, share });
  const { file, leftOut } = await repository().exportAll((_stage, share) =>
    report(t`Reading your matches`, share * READING_SHARE),
  );
  leftOut.matches.forEach(id => noteInHistory(id));
  const text = JSON.stringify(file);
  const doubts = [
    leftOutQuestion(leftOut),
    text.length > LIMITS.fileBytes ? tooLargeQuestion() : undefined,
  ];
  for (const doubt of doubts.filter(each => each !== undefined)) {
    hideProgress();
    if (!(await ask(doubt))) {
      return undefined;
    }
  }
  return text;
}

async function sendBackup() {
  const text = await writeBackup().finally(hideProgress);
  const isSent =
    text &&
    (await sendFile({
      title: t`Export all data`,
      name: `rombo-backup-${toDay(new Date())}.json`,
      type: 'application/json',
      text,
      purpose: 'keep',
    }));
  if (isSent) {
    updateSettings({ lastExportAt: toDateTime(new Date()) });
    showToast(t`Backup exported`);
  }
}

export const exportAllData = () => sendBackup().catch(showExportFailure);

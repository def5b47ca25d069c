import { t } from '@lingui/core/macro';
import { ask, showError, showToast } from '../../design-system';
import { LIMITS } from '../../domain/limits';
import { toDateTime, toDay } from '../../engine/dates';
import { privateDetailsIn, teamFileOf } from '../../engine/files/fileContents';
import { writeCacheFile } from '../../platform/files';
import { shareFile } from '../../platform/share';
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

const READING_SHARE = 0.8;

const shareJson = (path: string) =>
  shareFile({ path, type: 'application/json' });

async function shareTeam(teamId: string) {
  const record = useTeams.getState().teams.get(teamId);
  if (!record) {
    return;
  }
  const question = privacyQuestion(privateDetailsIn(record));
  const isAgreed = !question || (await ask(question));
  if (isAgreed) {
    const name = `${fileSlug(record.team.name)}.json`;
    const text = JSON.stringify(teamFileOf(record, Date.now()), null, 2);
    if (await shareJson(await writeCacheFile(name, text))) {
      showToast(t`Team exported`);
    }
  }
}

/** The backup's path, unless the coach thinks better of it. */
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
  await report(t`Writing the file`, READING_SHARE);
  const name = `rombo-backup-${toDay(new Date())}.json`;
  return writeCacheFile(name, text);
}

async function shareBackup() {
  const path = await writeBackup().finally(hideProgress);
  if (path && (await shareJson(path))) {
    updateSettings({ lastExportAt: toDateTime(new Date()) });
    showToast(t`Backup exported`);
  }
}

const showFailure = () =>
  showError(
    t`Could not export. Check that the device has free space, and try again.`,
  );

export const exportTeam = (teamId: string) =>
  shareTeam(teamId).catch(showFailure);

export const exportAllData = () => shareBackup().catch(showFailure);

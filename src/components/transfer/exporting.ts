import { format } from 'date-fns/format';
import { ask, showToast } from '../../design-system';
import { LIMITS } from '../../domain/limits';
import { toDateTime } from '../../engine/dates';
import { fileSlug } from '../../engine/fileName';
import { listInWords } from '../../engine/text';
import { privateDetailsIn, teamFileOf } from '../../engine/transfer/writeFile';
import { writeCacheFile } from '../../platform/files';
import { shareFile } from '../../platform/share';
import { updateSettings } from '../../store/settings';
import { useTeams } from '../../store/teams';
import { exportData } from '../../store/transfer';
import { hideProgress, showProgress } from './progress';
import { leftOutQuestion, TOO_LARGE_TO_RESTORE } from './wording';

const READING_SHARE = 0.8;

const shareJson = (path: string) =>
  shareFile({ path, type: 'application/json' });

export async function shareTeam(teamId: string) {
  const record = useTeams.getState().teams.get(teamId);
  if (!record) {
    return;
  }
  const details = listInWords(privateDetailsIn(record));
  const isAgreed =
    !details ||
    (await ask({
      title: 'Share personal details?',
      message: `This file holds ${details}. Anyone who gets it can read them.`,
      confirm: 'Share file',
    }));
  if (isAgreed) {
    const name = `${fileSlug(record.team.name)}.json`;
    const text = JSON.stringify(teamFileOf(record, Date.now()), null, 2);
    if (await shareJson(await writeCacheFile(name, text))) {
      showToast('Team exported');
    }
  }
}

/** The backup's path, unless the coach thinks better of it. */
async function writeBackup() {
  const report = (step: string, share: number) =>
    showProgress({ title: 'Exporting', step, share });
  const { file, leftOut } = await exportData((_stage, share) =>
    report('Reading your matches', share * READING_SHARE),
  );
  const text = JSON.stringify(file);
  const doubts = [
    leftOutQuestion(leftOut),
    text.length > LIMITS.fileBytes ? TOO_LARGE_TO_RESTORE : undefined,
  ];
  for (const doubt of doubts.filter(each => each !== undefined)) {
    hideProgress();
    if (!(await ask(doubt))) {
      return undefined;
    }
  }
  await report('Writing the file', READING_SHARE);
  const name = `rombo-backup-${format(Date.now(), 'yyyy-MM-dd')}.json`;
  return writeCacheFile(name, text);
}

export async function shareBackup() {
  const path = await writeBackup().finally(hideProgress);
  if (path && (await shareJson(path))) {
    updateSettings({ lastExportAt: toDateTime(new Date()) });
    showToast('Backup exported');
  }
}

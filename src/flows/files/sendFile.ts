import { t } from '@lingui/core/macro';
import { ask, showError } from '../../design-system';
import { writeCacheFile } from '../../platform/files';
import {
  isSharingConfirmed,
  saveToFolder,
  shareFile,
} from '../../platform/share';
import { hideProgress, showProgress } from './progress';

type OutgoingFile = {
  /** Heads the question, where there is one: "Export team". */
  title: string;
  /** ASCII, with its extension. */
  name: string;
  /** Its MIME type. */
  type: string;
  text: string;
  /** A file to keep goes to a folder by preference, and it matters whether it arrived. */
  purpose: 'keep' | 'send';
};

const WRITING_SHARE = 0.9;

async function chooseWay({ title, name, purpose }: OutgoingFile) {
  if (isSharingConfirmed()) {
    return 'share';
  }
  const labels = { save: t`Save to a folder`, share: t`Share` };
  const [first, second] =
    purpose === 'keep'
      ? (['save', 'share'] as const)
      : (['share', 'save'] as const);
  const answer = await ask({
    title,
    message: t`Keep ${name} on this device or a drive, or pass it to another app.`,
    confirm: labels[first],
    alternative: labels[second],
  });
  return answer && (answer === 'confirm' ? first : second);
}

/** It is waiting when the coach comes back from the other app. */
const askIfArrived = async () =>
  Boolean(
    await ask({
      title: t`Did the file get there?`,
      message: t`Rombo cannot see whether the other app saved or sent it.`,
      confirm: t`Yes, it did`,
      cancel: t`No`,
    }),
  );

export const showExportFailure = () =>
  showError(
    t`Could not export. Check that the device has free space, and try again.`,
  );

/** Takes a text file out of the app, and tells of a failure. True only if it is known to have arrived. */
export async function sendFile(file: OutgoingFile) {
  const { name, type, text, purpose } = file;
  const way = await chooseWay(file);
  if (!way) {
    return false;
  }
  try {
    const step = t`Writing the file`;
    await showProgress({ title: t`Exporting`, step, share: WRITING_SHARE });
    const path = await writeCacheFile(name, text).finally(hideProgress);
    if (way === 'save') {
      return await saveToFolder({ path, type });
    }
    return (
      (await shareFile({ path, type })) &&
      (isSharingConfirmed() || (purpose === 'keep' && (await askIfArrived())))
    );
  } catch {
    showExportFailure();
    return false;
  }
}

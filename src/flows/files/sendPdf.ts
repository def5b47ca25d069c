import { msg, t } from '@lingui/core/macro';
import { ask } from '../../design-system';
import { wordsFor } from '../../i18n/phrases';
import { PdfFailure } from '../../platform/PdfFailure';

const failureText = wordsFor<PdfFailure['code']>({
  tooSlow: msg`It took too long.`,
  notWritten: msg`The file was not written. The device may be full.`,
});

/** Runs a PDF's export. If it fails, says why and offers another try. */
export async function sendPdf(
  exportIt: () => Promise<void>,
  showBusy: (isBusy: boolean) => void,
) {
  showBusy(true);
  try {
    await exportIt();
  } catch (error) {
    ask({
      title: t`The PDF could not be exported`,
      message:
        error instanceof PdfFailure ? failureText(error.code) : undefined,
      confirm: t`Try again`,
    }).then(answer => answer && sendPdf(exportIt, showBusy));
  } finally {
    showBusy(false);
  }
}

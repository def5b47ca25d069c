import { t } from '@lingui/core/macro';
import { showError, showToast } from '../design-system';
import type { MatchRecord } from '../domain/match';
import { shareText } from '../platform/share';
import { resultMessage } from '../presenters/resultMessage';
import type { Cast } from '../presenters/timeline';

export async function shareResult(record: MatchRecord, cast: Cast) {
  try {
    if ((await shareText(resultMessage(record, cast))) === 'clipboard') {
      showToast(t`Result copied. Paste it into your chat.`);
    }
  } catch {
    showError(t`The result could not be shared. Try again.`);
  }
}

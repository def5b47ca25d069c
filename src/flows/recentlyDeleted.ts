import { t } from '@lingui/core/macro';
import { ask, showError, showToast, tell } from '../design-system';
import { listInWords } from '../i18n/phrases';
import { counted } from '../presenters/files/counts';
import { saveFailedText } from '../presenters/storage';
import type { DeletedItem } from '../storage/recentlyDeleted';
import {
  isPlaceTaken,
  keysOf,
  putBackItem,
  removeForGood,
} from '../store/recentlyDeleted';
import { hideProgress, showProgress } from './files/progress';
import { tellOnceSaved } from './storageWarnings';

export async function askToPutBack(item: DeletedItem, name: string) {
  const wasDeleted = item.reason === 'deleted';
  const isSure =
    (wasDeleted && !(await isPlaceTaken(item))) ||
    (await ask({
      title: t`Put back this version?`,
      message: wasDeleted
        ? t`${name} will be as it was when it was deleted. The version that you have now comes here in its place.`
        : t`${name} will be as it was before it was replaced. The version that you have now comes here in its place.`,
      confirm: t`Put back`,
    }));
  if (!isSure) {
    return;
  }
  await showProgress({ title: t`Putting back`, step: name, share: 0.5 });
  const done = await putBackItem(item)
    .catch(() => undefined)
    .finally(hideProgress);
  if (!done || done.unreachable > 0) {
    await tell({
      title: t`Not everything is back`,
      message: t`Some of it could not be read, and stays in Recently deleted. Restart Rombo and try again.`,
    });
  } else if (done.outcome === 'writeFailed') {
    showError(saveFailedText());
  } else {
    const { teams, matches } = done;
    const what = listInWords(
      counted({ teams: teams.length, matches: matches.length }),
    );
    showToast(t`Put back: ${what}`);
  }
}

async function askToRemove(
  items: DeletedItem[],
  title: string,
  message: string,
) {
  if (
    await ask({
      title,
      message,
      confirm: t`Remove for good`,
      destructive: true,
    })
  ) {
    await removeForGood(keysOf(items));
    await tellOnceSaved(t`Removed for good`);
  }
}

export const askToRemoveForGood = (item: DeletedItem, name: string) =>
  askToRemove(
    [item],
    t`Remove for good?`,
    t`${name} will be gone. This cannot be undone.`,
  );

export const askToEmpty = (items: DeletedItem[]) =>
  askToRemove(
    items,
    t`Empty Recently deleted?`,
    t`Everything here will be gone. This cannot be undone.`,
  );

import { plural, t } from '@lingui/core/macro';
import { ask } from '../design-system';
import type { TeamOrMatch } from '../engine/files/onDevice';
import { paragraphs } from '../i18n/phrases';
import { DAYS_KEPT } from '../storage/recentlyDeleted';
import {
  areChangesSaved,
  retryUnsaved,
  usePersistence,
} from '../store/persistence';
import {
  deleteRecords,
  keysOf,
  loadRecentlyDeleted,
  removeForGood,
  type WayToDelete,
} from '../store/recentlyDeleted';
import { tellOnceSaved } from './storageWarnings';

type Question = { title: string; message?: string; confirm: string };

export const keptForAWhile = () =>
  plural(DAYS_KEPT, {
    other: 'For # days you can put it back from Recently deleted, in Settings.',
  });

export const areWritesFailing = async () =>
  usePersistence.getState().hasUnsaved && !(await retryUnsaved());

/** Asks before a deletion. While writes are failing, it offers the ways that make room. */
export async function askHowToDelete(
  question: Question,
): Promise<WayToDelete | undefined> {
  if (!(await areWritesFailing())) {
    const message = paragraphs(question.message, keptForAWhile());
    return (
      (await ask({ ...question, message, destructive: true })) && 'recoverably'
    );
  }
  const items = await loadRecentlyDeleted();
  const answer = await ask({
    title: question.title,
    message: paragraphs(
      question.message,
      t`This device is not saving, and may be full. Removing for good makes room, and cannot be undone.`,
    ),
    confirm: t`Remove for good`,
    destructive: true,
    alternative: items.length > 0 ? t`Empty Recently deleted` : undefined,
    destructiveAlternative: true,
  });
  if (answer === 'alternative') {
    await removeForGood(keysOf(items));
    return askHowToDelete(question);
  }
  return answer && 'forGood';
}

/** Deletes at once, and says so only when the device has done it. */
export async function deleteAndTell(
  records: TeamOrMatch[],
  way: WayToDelete,
  done: string,
) {
  const copies = deleteRecords(records, way);
  const isStuck = copies.length > 0 && !(await areChangesSaved());
  const makesRoom =
    isStuck &&
    (await ask({
      title: t`Not deleted yet`,
      message: t`This device could not move it to Recently deleted, and may be full. Removing for good makes room, and cannot be undone.`,
      confirm: t`Remove for good`,
      destructive: true,
      cancel: t`Not now`,
    }));
  if (makesRoom) {
    await removeForGood(copies);
  }
  await tellOnceSaved(done);
}

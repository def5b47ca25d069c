import { showError, showToast } from '../design-system';
import { saveFailedText, unreadableText } from '../presenters/storage';
import { areChangesSaved, usePersistence } from '../store/persistence';

/** Shows a toast for each problem with the device's storage, until the returned function is called. */
export const warnOfStorageProblems = () =>
  usePersistence.subscribe(({ problem }, before) => {
    if (problem && problem !== before.problem) {
      showError(
        problem.code === 'saveFailed'
          ? saveFailedText()
          : unreadableText(problem.what),
      );
    }
  });

/** Claims success only once the changes made so far are on the device. */
export async function tellOnceSaved(message: string) {
  if (await areChangesSaved()) {
    showToast(message);
  } else {
    showError(saveFailedText());
  }
}

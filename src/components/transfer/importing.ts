import { ask, showToast } from '../../design-system';
import { LIMITS } from '../../domain/limits';
import type { Choice, Preview } from '../../engine/transfer/plan';
import { FileProblem, notOurFile } from '../../engine/transfer/problems';
import { parseJson } from '../../engine/transfer/readFile';
import type { PickedFile } from '../../platform/picker';
import type { Stage } from '../../storage/transfer';
import { importData } from '../../store/transfer';
import { hideProgress, showProgress } from './progress';
import {
  clashQuestion,
  restoreQuestion,
  shortfallNotice,
  successMessage,
} from './wording';

/** Each stage's words, and its stretch of the bar. */
const STAGES: Record<Stage, [step: string, from: number, to: number]> = {
  checking: ['Checking the file', 0, 0.45],
  reading: ['Comparing with this device', 0.45, 0.6],
  saving: ['Saving to this device', 0.6, 1],
};

function onProgress(stage: Stage, done: number) {
  const [step, from, to] = STAGES[stage];
  const share = from + (to - from) * done;
  return showProgress({ title: 'Importing', step, share });
}

async function readJson(picked: PickedFile) {
  const reading = await picked.readUpTo(LIMITS.fileBytes).catch(() => {
    throw new FileProblem(
      'This file could not be read',
      'Save it to this device, then import it again.',
    );
  });
  if (reading === 'tooLarge') {
    throw new FileProblem(
      'This file is too large',
      'Rombo imports files of up to 100 MB.',
    );
  }
  if (reading === 'notUtf8') {
    throw notOurFile('If it is one that has been edited, save it as UTF-8.');
  }
  return parseJson(reading.text);
}

async function choose(preview: Preview): Promise<Choice | undefined> {
  hideProgress();
  if (preview.contents.isBackup && !(await ask(restoreQuestion(preview)))) {
    return undefined;
  }
  const clash = clashQuestion(preview);
  const answer = clash ? await ask(clash) : 'alternative';
  return answer && (answer === 'confirm' ? 'replace' : 'keepBoth');
}

async function run(picked: PickedFile) {
  await onProgress('checking', 0);
  return importData(await readJson(picked), { choose, onProgress });
}

const tell = (title: string, message: string) =>
  ask({ title, message, confirm: 'OK', cancel: null });

export async function importPicked(picked: PickedFile) {
  try {
    const imported = await run(picked).finally(hideProgress);
    const shortfall = shortfallNotice(imported);
    if (shortfall) {
      await tell(shortfall.title, shortfall.message);
    } else if (imported.outcome === 'done') {
      showToast(successMessage(imported));
    }
  } catch (error) {
    if (!(error instanceof FileProblem)) {
      throw error;
    }
    await tell(error.title, `${error.message}\n\nNothing has been changed.`);
  }
}

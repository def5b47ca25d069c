import { msg, t } from '@lingui/core/macro';
import sortBy from 'lodash/sortBy';
import { showError, showToast, tell } from '../../design-system';
import { LIMITS } from '../../domain/limits';
import type { TeamRecord } from '../../domain/team';
import { parseJson } from '../../engine/files/checkFile';
import type { Choice } from '../../engine/files/plan';
import { hasClashes, type Preview } from '../../engine/files/preview';
import { FileProblem } from '../../engine/files/problems';
import { paragraphs, wordsFor } from '../../i18n/phrases';
import { pickFile, type PickedFile } from '../../platform/picker';
import { fileFaultNotice } from '../../presenters/files/problems';
import {
  shortfallNotice,
  successMessage,
} from '../../presenters/files/questions';
import type { Stage } from '../../storage/records';
import { loadHistory } from '../../store/history';
import { showImported } from '../../store/imported';
import { repository } from '../../store/persistence';
import { useTeams } from '../../store/teams';
import { settleArrivals } from '../teams/sameName';
import { useTeamChoice } from '../teams/teamNavigation';
import { askHowToImport } from './askHowToImport';
import { hideProgress, showProgress } from './progress';

/** Each stage's stretch of the bar. */
const STAGES: Record<Stage, [from: number, to: number]> = {
  checking: [0, 0.45],
  reading: [0.45, 0.6],
  saving: [0.6, 1],
};

const stageName = wordsFor<Stage>({
  checking: msg`Checking the file`,
  reading: msg`Comparing with this device`,
  saving: msg`Saving to this device`,
});

function onProgress(stage: Stage, done: number) {
  const [from, to] = STAGES[stage];
  const share = from + (to - from) * done;
  return showProgress({ title: t`Importing`, step: stageName(stage), share });
}

const SPREADSHEET = /\.([ct]sv|xls[xm]?|ods|numbers)$/i;

async function readJson(picked: PickedFile) {
  if (SPREADSHEET.test(picked.name)) {
    throw new FileProblem({ code: 'spreadsheet' });
  }
  const reading = await picked
    .readUpTo(LIMITS.fileBytes)
    .catch(() => 'unreadable' as const);
  if (typeof reading === 'string') {
    throw new FileProblem({
      code: reading,
      limitMb: LIMITS.fileBytes / 2 ** 20,
    });
  }
  return parseJson(reading.text);
}

async function choose(preview: Preview): Promise<Choice | undefined> {
  hideProgress();
  return preview.contents.isBackup || hasClashes(preview)
    ? askHowToImport(preview)
    : 'replace';
}

/** Turns Teams to the list that the newcomer is in. */
function pointOutNewcomer(teams: TeamRecord[]) {
  const [first] = sortBy(teams, ({ team }) => team.kind !== 'own');
  if (first) {
    useTeamChoice.setState({ kind: first.team.kind, teamId: first.team.id });
  }
}

/** Call it straight from a tap: a browser opens its picker for nothing else. */
export async function importFile() {
  try {
    const picked = await pickFile();
    if (!picked) {
      return;
    }
    await onProgress('checking', 0);
    const file = await readJson(picked);
    // A read of the history may store a match again, which must not land on top of the import.
    await loadHistory();
    const before = useTeams.getState().teams;
    const imported = await repository().importAll(file, { choose, onProgress });
    await showImported(imported);
    pointOutNewcomer(
      imported.teams.filter(
        ({ team }) => !imported.isBackup || !before.has(team.id),
      ),
    );
    hideProgress();
    const shortfall = shortfallNotice(imported);
    if (shortfall) {
      await tell(shortfall);
    } else if (imported.outcome === 'done') {
      showToast(successMessage(imported));
      await settleArrivals(before);
    }
  } catch (error) {
    hideProgress();
    if (error instanceof FileProblem) {
      const { title, message } = fileFaultNotice(error.fault);
      await tell({
        title,
        message: paragraphs(message, t`Nothing has been changed.`),
      });
    } else {
      showError(t`Could not import. Restart Rombo and try again.`);
    }
  }
}

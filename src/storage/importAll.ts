import chunk from 'lodash/chunk';
import noop from 'lodash/noop';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { sortRecords, type TeamOrMatch } from '../engine/files/onDevice';
import {
  planOverwrite,
  playersLeaving,
  type Plan,
} from '../engine/files/overwrite';
import { planImport, type Choice } from '../engine/files/plan';
import { previewImport, type Preview } from '../engine/files/preview';
import { afterMerges } from '../engine/merging/olderRecords';
import type { Collections } from './collections';
import { keyOf } from './keys';
import { keepCopies } from './recentlyDeleted';
import {
  checkInSteps,
  readMatches,
  readTeams,
  RECORDS_PER_STEP,
  tryLoad,
  type OnProgress,
} from './records';

export type ImportOptions = {
  /** Asked once, before any write. No choice cancels. */
  choose?: (preview: Preview) => Promise<Choice | undefined>;
  onProgress?: OnProgress;
};

/** As much of a plan as was taken in. After a failed write, the last of it is still unsaved. */
export type CarriedOut = Plan & {
  outcome: 'done' | 'cancelled' | 'writeFailed';
};

export type Imported = CarriedOut & { isBackup: boolean };

/** Teams go before their matches, so that wherever it stops, what is stored is whole. */
export async function carryOut(
  store: Collections,
  plan: Plan,
  report: OnProgress = noop,
): Promise<CarriedOut> {
  const { amended } = plan;
  const taken: Plan = { ...plan, teams: [], matches: [], settings: undefined };
  const replaced = new Map(plan.replaced.map(each => [keyOf(each), each]));
  const save = (records: TeamOrMatch[]) =>
    Promise.all([
      keepCopies(
        store,
        'replaced',
        records.flatMap(record => replaced.get(keyOf(record)) ?? []),
      ).written,
      ...records.map(record => store.save(keyOf(record), record)),
    ]);
  try {
    await save([...amended.teams, ...amended.matches]);
    taken.teams = plan.teams;
    await save(plan.teams);
    for (const some of chunk(plan.matches, RECORDS_PER_STEP)) {
      await report('saving', taken.matches.length / plan.matches.length);
      taken.matches.push(...some);
      await save(some);
    }
    if (plan.settings) {
      taken.settings = plan.settings;
      const own = await tryLoad(store, 'settings');
      if (own !== 'unreachable') {
        const base = own && own !== 'damaged' ? own : DEFAULT_SETTINGS;
        await store.save('settings', { ...base, ...plan.settings });
      }
    }
    return { ...taken, outcome: 'done' };
  } catch {
    return { ...taken, outcome: 'writeFailed' };
  }
}

export async function importAll(
  store: Collections,
  file: unknown,
  { choose = async () => 'keepBoth', onProgress = noop }: ImportOptions = {},
): Promise<Imported> {
  const checked = await checkInSteps(file, onProgress);
  const teams = await readTeams(store);
  const contents = afterMerges(checked, teams);
  const { isBackup } = contents;
  const matches =
    isBackup || playersLeaving(contents.teams, teams).length > 0
      ? await readMatches(store, { onProgress })
      : new Map();
  const held = { teams, matches };
  const settings = await tryLoad(store, 'settings');
  const preview = previewImport(
    contents,
    held,
    typeof settings === 'object' ? settings : DEFAULT_SETTINGS,
  );
  const choice = await choose(preview);
  if (!choice) {
    return {
      ...planOverwrite(sortRecords([]), held),
      outcome: 'cancelled',
      isBackup,
    };
  }
  await onProgress('saving', 0);
  const plan = planImport(preview, held, choice);
  return { ...(await carryOut(store, plan, onProgress)), isBackup };
}

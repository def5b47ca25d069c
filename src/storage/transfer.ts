import chunk from 'lodash/chunk';
import noop from 'lodash/noop';
import type { BackupFile } from '../domain/exportFile';
import { DEFAULT_SETTINGS } from '../domain/settings';
import {
  planImport,
  previewImport,
  type Choice,
  type Plan,
  type Preview,
} from '../engine/files/plan';
import { checkFile, type Contents } from '../engine/files/checkFile';
import type { StoredById } from '../engine/files/onDevice';
import { backupOf } from '../engine/files/fileContents';
import type { Collection, Collections, RowsOf } from './collections';
import { DamagedError } from './errors';

/** Large enough to be quick, and small enough for progress to move. */
const COLLECTIONS_PER_STEP = 20;

export type Stage = 'checking' | 'reading' | 'saving';

/** `share` runs from 0 to 1 in each stage. The work waits for it, so that it can let a frame be drawn. */
export type OnProgress = (stage: Stage, share: number) => void | Promise<void>;

export type Exported = {
  file: BackupFile;
  leftOut: { teams: string[]; matches: string[]; settings: boolean };
};

export type ImportOptions = {
  /** Asked once, before any write. No choice cancels. */
  choose?: (preview: Preview) => Promise<Choice | undefined>;
  onProgress?: OnProgress;
};

/** What was taken in. After a failed write, the last of it is still unsaved. */
export type Imported = Plan & {
  outcome: 'done' | 'cancelled' | 'writeFailed';
  isBackup: boolean;
};

async function tryLoad<Name extends Collection>(
  store: Collections,
  collection: Name,
) {
  try {
    return await store.load(collection);
  } catch (error) {
    return error instanceof DamagedError ? 'damaged' : 'unreachable';
  }
}

async function readAll<Kind extends 'team' | 'match'>(
  store: Collections,
  kind: Kind,
  onProgress: OnProgress = noop,
) {
  const ids = await store.list(kind);
  const stored: StoredById<RowsOf<`${Kind}:${string}`>> = new Map();
  for (const some of chunk(ids, COLLECTIONS_PER_STEP)) {
    await onProgress('reading', stored.size / ids.length);
    const found = await Promise.all(
      some.map(id => tryLoad(store, `${kind}:${id}` as const)),
    );
    some.forEach((id, index) => found[index] && stored.set(id, found[index]));
  }
  return stored;
}

const unreadableIds = (stored: StoredById<object>) =>
  [...stored.keys()].filter(id => typeof stored.get(id) === 'string');

export async function exportAll(
  store: Collections,
  onProgress?: OnProgress,
): Promise<Exported> {
  const stored = (await tryLoad(store, 'settings')) ?? DEFAULT_SETTINGS;
  const settings = typeof stored === 'string' ? undefined : stored;
  const teams = await readAll(store, 'team');
  const matches = await readAll(store, 'match', onProgress);
  return {
    file: backupOf({ teams, matches }, settings, Date.now()),
    leftOut: {
      teams: unreadableIds(teams),
      matches: unreadableIds(matches),
      settings: !settings,
    },
  };
}

async function check(file: unknown, onProgress: OnProgress): Promise<Contents> {
  const reading = checkFile(file);
  let step = reading.next();
  while (!step.done) {
    await onProgress('checking', step.value);
    step = reading.next();
  }
  return step.value;
}

/** Teams go before their matches, so that wherever it stops, what is stored is whole. */
async function carryOut(store: Collections, plan: Plan, report: OnProgress) {
  const taken: Plan = { ...plan, matches: [], settings: undefined };
  try {
    await Promise.all(
      plan.teams.map(record => store.save(`team:${record.team.id}`, record)),
    );
    for (const some of chunk(plan.matches, COLLECTIONS_PER_STEP)) {
      await report('saving', taken.matches.length / plan.matches.length);
      taken.matches.push(...some);
      await Promise.all(
        some.map(record => store.save(`match:${record.match.id}`, record)),
      );
    }
    if (plan.settings) {
      taken.settings = plan.settings;
      const own = await tryLoad(store, 'settings');
      if (own !== 'unreachable') {
        const base = own && own !== 'damaged' ? own : DEFAULT_SETTINGS;
        await store.save('settings', { ...base, ...plan.settings });
      }
    }
    return { ...taken, outcome: 'done' as const };
  } catch {
    return { ...taken, outcome: 'writeFailed' as const };
  }
}

export async function importAll(
  store: Collections,
  file: unknown,
  { choose = async () => 'keepBoth', onProgress = noop }: ImportOptions = {},
): Promise<Imported> {
  const contents = await check(file, onProgress);
  const { isBackup } = contents;
  const held = {
    teams: await readAll(store, 'team'),
    matches: isBackup ? await readAll(store, 'match', onProgress) : new Map(),
  };
  const preview = previewImport(contents, held);
  const choice = await choose(preview);
  if (!choice) {
    const nothing = { teams: [], matches: [], unreachable: 0 };
    return { ...nothing, outcome: 'cancelled', isBackup };
  }
  await onProgress('saving', 0);
  const plan = planImport(preview, held, choice);
  return { ...(await carryOut(store, plan, onProgress)), isBackup };
}

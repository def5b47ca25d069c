import chunk from 'lodash/chunk';
import noop from 'lodash/noop';
import { checkFile } from '../engine/files/checkFile';
import type { Contents } from '../engine/files/contents';
import { readable, type StoredById } from '../engine/files/onDevice';
import type { Source } from '../engine/files/readBackup';
import { withClockPaused } from '../engine/match/commands/clock';
import type { Collections, RowsOf } from './collections';
import { DamagedError } from './errors';
import type { Collection } from './keys';

/** Large enough to be quick, and small enough for progress to move. */
export const RECORDS_PER_STEP = 20;

export type Stage = 'checking' | 'reading' | 'saving';

/** `share` runs from 0 to 1 in each stage. The work waits for it, so that it can let a frame be drawn. */
export type OnProgress = (stage: Stage, share: number) => void | Promise<void>;

export async function tryLoad<Name extends Collection>(
  store: Collections,
  collection: Name,
) {
  try {
    return await store.load(collection);
  } catch (error) {
    return error instanceof DamagedError ? 'damaged' : 'unreachable';
  }
}

type Reading = { ids?: string[]; onProgress?: OnProgress };

async function readMany<Kind extends 'team' | 'match'>(
  store: Collections,
  kind: Kind,
  { ids, onProgress = noop }: Reading,
) {
  const wanted = ids ?? (await store.list(kind));
  const stored: StoredById<RowsOf<`${Kind}:${string}`>> = new Map();
  for (const some of chunk(wanted, RECORDS_PER_STEP)) {
    await onProgress('reading', stored.size / wanted.length);
    const found = await Promise.all(
      some.map(id => tryLoad(store, `${kind}:${id}` as const)),
    );
    some.forEach((id, index) => found[index] && stored.set(id, found[index]));
  }
  return stored;
}

export const readTeams = (store: Collections) => readMany(store, 'team', {});

/** These matches or else all, with running clocks paused as a file would have them. */
export async function readMatches(store: Collections, reading: Reading = {}) {
  const matches = await readMany(store, 'match', reading);
  const now = Date.now();
  for (const record of readable(matches)) {
    matches.set(record.match.id, withClockPaused(record, now));
  }
  return matches;
}

export async function checkInSteps(
  file: unknown,
  onProgress: OnProgress,
  source?: Source,
): Promise<Contents> {
  const reading = checkFile(file, source);
  let step = reading.next();
  while (!step.done) {
    await onProgress('checking', step.value);
    step = reading.next();
  }
  return step.value;
}

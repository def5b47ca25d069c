import { create } from 'zustand';
import { deviceRepository } from '../storage/deviceRepository';
import { NoAnswerError } from '../storage/errors';
import type { Repository } from '../storage/repository';

export type StorageProblem =
  | { code: 'saveFailed' }
  | { code: 'unreadable'; what: 'settings' | 'team' | 'match' | 'list' };

type Persistence = {
  repository: Repository;
  /** True from a failed write until one succeeds. */
  hasUnsaved: boolean;
  /** Set while the app starts, and kept if something stops it: a read that gives no answer, or a newer version's store. */
  launch?: 'loading' | 'stalled' | 'newerStore';
  /** The latest thing that the coach should hear about. */
  problem?: StorageProblem;
};

export const usePersistence = create<Persistence>(() => ({
  repository: deviceRepository,
  hasUnsaved: false,
}));

export const repository = () => usePersistence.getState().repository;

async function follow(write: Promise<unknown>) {
  const hasUnsaved = await write.then(
    () => false,
    () => true,
  );
  // While the mark shows, a warning for every tap would only hide the scoreboard.
  if (hasUnsaved && !usePersistence.getState().hasUnsaved) {
    usePersistence.setState({ problem: { code: 'saveFailed' } });
  }
  usePersistence.setState({ hasUnsaved });
  return !hasUnsaved;
}

let lastWrite = Promise.resolve(true);

/** Follows a write, and says whether it succeeded. The app keeps its state either way. */
export const persist = (write: Promise<unknown>) => (lastWrite = follow(write));

/** Whether the changes made so far reach the device. */
export const areChangesSaved = () => lastWrite;

export const retryUnsaved = () => persist(repository().retry());

export function noteUnreadable(
  what: Extract<StorageProblem, { code: 'unreadable' }>['what'],
  error: unknown,
) {
  // Opening without it would look like an empty app, or a lost match.
  const stallsLaunch =
    usePersistence.getState().launch &&
    (what === 'list' || error instanceof NoAnswerError);
  usePersistence.setState(
    stallsLaunch
      ? { launch: 'stalled' }
      : { problem: { code: 'unreadable', what } },
  );
}

/** What cannot be read shows as empty, and is noted as a problem. */
export async function loadOrWarn<Kind extends 'team' | 'match'>(
  kind: Kind,
  id: string,
) {
  try {
    return await repository().load(`${kind}:${id}` as const);
  } catch (error) {
    noteUnreadable(kind, error);
    return undefined;
  }
}

export async function listOrWarn(kind: 'team' | 'match') {
  try {
    return await repository().list(kind);
  } catch (error) {
    noteUnreadable('list', error);
    return [];
  }
}

import { create } from 'zustand';
import { deviceRepository } from '../storage/deviceRepository';
import type { Repository } from '../storage/repository';

export type StorageProblem =
  | { code: 'saveFailed' }
  | { code: 'unreadable'; what: 'settings' | 'team' | 'match' | 'list' };

type Persistence = {
  repository: Repository;
  /** True from a failed write until one succeeds. */
  hasUnsaved: boolean;
  /** The store was written by a newer version of the app, and is left alone. */
  isFromNewerVersion?: boolean;
  /** The latest thing that the coach should hear about. */
  problem?: StorageProblem;
};

export const usePersistence = create<Persistence>(() => ({
  repository: deviceRepository,
  hasUnsaved: false,
}));

export const repository = () => usePersistence.getState().repository;

/** Follows a write. The app keeps its state either way. */
export async function persist(write: Promise<void>) {
  const hasUnsaved = await write.then(
    () => false,
    () => true,
  );
  // While the mark shows, a warning for every tap would only hide the scoreboard.
  if (hasUnsaved && !usePersistence.getState().hasUnsaved) {
    usePersistence.setState({ problem: { code: 'saveFailed' } });
  }
  usePersistence.setState({ hasUnsaved });
}

export const retryUnsaved = () => persist(repository().retry());

export const noteUnreadable = (
  what: Extract<StorageProblem, { code: 'unreadable' }>['what'],
) => usePersistence.setState({ problem: { code: 'unreadable', what } });

/** What cannot be read shows as empty, and is noted as a problem. */
export async function loadOrWarn<Kind extends 'team' | 'match'>(
  kind: Kind,
  id: string,
) {
  try {
    return await repository().load(`${kind}:${id}` as const);
  } catch {
    noteUnreadable(kind);
    return undefined;
  }
}

export async function listOrWarn(kind: 'team' | 'match') {
  try {
    return await repository().list(kind);
  } catch {
    noteUnreadable('list');
    return [];
  }
}

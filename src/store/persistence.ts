import { create } from 'zustand';
import { showError } from '../design-system';
import type { Collection } from '../storage/collections';
import { deviceRepository } from '../storage/deviceRepository';
import type { Repository } from '../storage/repository';

type Persistence = {
  repository: Repository;
  /** True from a failed write until one succeeds. */
  hasUnsaved: boolean;
  /** The store was written by a newer version of the app, and is left alone. */
  isFromNewerVersion?: boolean;
  /** A write that has to wait for a read. It is tried after every other. */
  heldBack?: () => Promise<void>;
};

export const usePersistence = create<Persistence>(() => ({
  repository: deviceRepository,
  hasUnsaved: false,
}));

export const repository = () => usePersistence.getState().repository;

/** Follows a write. The app keeps its state either way. */
export async function persist(write: Promise<void>) {
  const hasUnsaved = await write
    .then(() => usePersistence.getState().heldBack?.())
    .then(
      () => false,
      () => true,
    );
  // While the mark shows, a toast for every tap would only hide the scoreboard.
  if (hasUnsaved && !usePersistence.getState().hasUnsaved) {
    showError('Could not save. Your changes are kept and will be tried again.');
  }
  usePersistence.setState({ hasUnsaved });
}

export const retryUnsaved = () => persist(repository().retry());

export const warnOfUnreadable = (what: string) =>
  showError(`${what} could not be read. Nothing has been overwritten.`);

/** What cannot be read shows as empty, with a toast. */
export async function loadOrWarn<Name extends Collection>(
  collection: Name,
  what: string,
) {
  try {
    return await repository().load(collection);
  } catch {
    warnOfUnreadable(what);
    return undefined;
  }
}

export async function listOrWarn(kind: 'team' | 'match') {
  try {
    return await repository().list(kind);
  } catch {
    warnOfUnreadable('Your data');
    return [];
  }
}

import { create } from 'zustand';
import { showError } from '../design-system';
import type { Collection } from '../storage/collections';
import { deviceRepository } from '../storage/deviceRepository';
import type { Repository } from '../storage/repository';

export const usePersistence = create(() => ({
  repository: deviceRepository,
  /** True from a failed write until one succeeds. */
  hasUnsaved: false,
}));

export const repository = (): Repository =>
  usePersistence.getState().repository;

/** Follows a write. The app keeps its state either way. */
export async function persist(write: Promise<void>) {
  try {
    await write;
    usePersistence.setState({ hasUnsaved: false });
  } catch {
    usePersistence.setState({ hasUnsaved: true });
    showError('Could not save. Your changes are kept and will be tried again.');
  }
}

export const retryUnsaved = () => persist(repository().retry());

/** What cannot be read shows as empty, with a toast. */
export async function loadOrWarn<Name extends Collection>(
  collection: Name,
  what: string,
) {
  try {
    return await repository().load(collection);
  } catch {
    showError(`${what} could not be read. Nothing has been overwritten.`);
    return undefined;
  }
}

export async function listOrWarn(kind: 'team' | 'match') {
  try {
    return await repository().list(kind);
  } catch {
    showError('Your data could not be read. Nothing has been overwritten.');
    return [];
  }
}

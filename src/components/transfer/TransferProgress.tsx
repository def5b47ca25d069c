import { deferred } from '../../design-system';
import { useProgress } from './progress';

const ProgressDialog = deferred(
  async () => (await import('./ProgressDialog')).ProgressDialog,
);

/** Covers the app while a file is being read or written, so that the data holds still. */
export function TransferProgress() {
  const progress = useProgress(state => state.progress);
  return progress ? <ProgressDialog {...progress} /> : null;
}

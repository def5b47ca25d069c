import { cachedFiles } from './files.web';
import type * as native from './share';

/** A browser gives no sign of when it has finished reading a download. */
const DOWNLOAD_MS = 60_000;

export const shareFile: typeof native.shareFile = async ({ path, type }) => {
  const file = cachedFiles.get(path);
  if (!file) {
    throw new Error(`No such file: ${path}`);
  }
  cachedFiles.delete(path);
  const href = URL.createObjectURL(new Blob([file], { type }));
  Object.assign(document.createElement('a'), { href, download: path }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
  return true;
};

export const shareText: typeof native.shareText = async text => {
  // Most desktop browsers have no share sheet.
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'clipboard';
  }
  await navigator.share({ text }).catch((error: Error) => {
    if (error.name !== 'AbortError') {
      throw error;
    }
  });
  return 'sheet';
};

export const saveToFolder: typeof native.saveToFolder = file => shareFile(file);

export const isSharingConfirmed: typeof native.isSharingConfirmed = () => true;

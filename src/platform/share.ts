import {
  errorCodes,
  isErrorWithCode,
  saveDocuments,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import Share from 'react-native-share';

type CachedFile = {
  /** In the cache directory, with an ASCII name. */
  path: string;
  /** Its MIME type. */
  type: string;
};

/**
 * iOS's sheet can save to Files, and answers once the file has gone.
 * Android's cannot, and answers as soon as an app is chosen.
 */
export const isSharingConfirmed = () => Platform.OS !== 'android';

/** Opens the share sheet. False if it is closed without sharing. */
export async function shareFile({ path, type }: CachedFile): Promise<boolean> {
  const { success } = await Share.open({
    // Android shares a bare path as text.
    url: `file://${path}`,
    type,
    failOnCancel: false,
  });
  return success;
}

/** Hands a message on, and says where it went. */
export async function shareText(
  message: string,
): Promise<'sheet' | 'clipboard'> {
  await Share.open({ message, failOnCancel: false });
  return 'sheet';
}

/** Opens the system's "save as". False if it is cancelled. */
export async function saveToFolder({ path, type }: CachedFile) {
  try {
    const [{ error }] = await saveDocuments({
      sourceUris: [encodeURI(`file://${path}`)],
      fileName: path.split('/').at(-1),
      mimeType: type,
    });
    // A file that could not be written resolves too.
    if (error) {
      throw new Error(error);
    }
    return true;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return false;
    }
    throw error;
  }
}

import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import noop from 'lodash/noop';
import { deleteFile, fileSize, readText } from './files';

type Reading = { text: string } | 'tooLarge' | 'notUtf8';

export type PickedFile = { readUpTo(bytes: number): Promise<Reading> };

async function readCopy(uri: string, bytes: number): Promise<Reading> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import.json' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  const path = decodeURIComponent(copy.localUri);
  try {
    // Some providers do not tell the picker a file's size.
    return (await fileSize(path)) > bytes
      ? 'tooLarge'
      : { text: await readText(path) };
  } catch (error) {
    if (error instanceof URIError) {
      return 'notUtf8';
    }
    throw error;
  } finally {
    await deleteFile(path).catch(noop);
  }
}

/** Opens the system's file picker. Undefined if it is cancelled. */
export async function pickFile(): Promise<PickedFile | undefined> {
  try {
    // A JSON filter would grey out files that a messenger has marked as binary.
    const [{ uri, size }] = await pick({ type: [types.allFiles] });
    return {
      readUpTo: async bytes =>
        (size ?? 0) > bytes ? 'tooLarge' : readCopy(uri, bytes),
    };
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return undefined;
    }
    throw error;
  }
}

import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import noop from 'lodash/noop';
import { deleteFile, fileSize, readBytes, readText } from './files';

type Reading = { text: string } | 'tooLarge' | 'notUtf8';

export type PickedFile = {
  name: string;
  readUpTo(bytes: number): Promise<Reading>;
  readBytesUpTo(bytes: number): Promise<Uint8Array | 'tooLarge'>;
};

async function textIn(path: string): Promise<Reading> {
  try {
    return { text: await readText(path) };
  } catch (error) {
    if (error instanceof URIError) {
      return 'notUtf8';
    }
    throw error;
  }
}

async function readCopy<Content>(
  { uri, size }: DocumentPickerResponse,
  bytes: number,
  read: (path: string) => Promise<Content>,
): Promise<Content | 'tooLarge'> {
  if ((size ?? 0) > bytes) {
    return 'tooLarge';
  }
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
    return (await fileSize(path)) > bytes ? 'tooLarge' : await read(path);
  } finally {
    await deleteFile(path).catch(noop);
  }
}

/** Opens the system's file picker. Undefined if it is cancelled. */
export async function pickFile(): Promise<PickedFile | undefined> {
  try {
    // A JSON filter would grey out files that a messenger has marked as binary.
    const [file] = await pick({ type: [types.allFiles] });
    return {
      name: file.name ?? '',
      readUpTo: bytes => readCopy(file, bytes, textIn),
      readBytesUpTo: bytes => readCopy(file, bytes, readBytes),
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

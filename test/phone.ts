import { Platform } from 'react-native';

const CACHE = '/data/cache';

const blankPhone = () => ({
  /** The text or bytes of each file, by path. */
  files: new Map(),
  /** The files that were shared, as `{ name, type, text }`. */
  shared: [],
  /** What happens in the share sheet: 'shares', 'cancels', 'fails', or 'backsOut' of the chosen app. */
  shareSheet: 'shares',
  /** The files that were saved to a folder, like `shared`. */
  saved: [],
  /** What happens in "save as": 'saves', 'cancels', 'fails' or 'writesNothing'. */
  saveDialog: 'saves',
  /** The file chosen in the picker, as `{ name, text, size?, copyError? }`. None cancels it. */
  picked: undefined,
  isDiskFull: false,
});

/** The phone's files, share sheet and picker. It is reset before each test. */
export const phone = blankPhone();
export const resetPhone = () => {
  Object.assign(phone, blankPhone());
};

const failure = (code, message) => Object.assign(new Error(message), { code });
const bare = path => path.replace(/^file:\/\//, '');

function existing(path) {
  if (!phone.files.has(bare(path))) {
    throw failure('ENOENT', `ENOENT: no such file or directory, '${path}'`);
  }
  return phone.files.get(bare(path));
}

const bytesOf = path => Buffer.from(existing(path));

function store(path, ...parts) {
  if (phone.isDiskFull) {
    throw failure('ENOSPC', 'ENOSPC (No space left on device)');
  }
  phone.files.set(bare(path), Buffer.concat(parts));
}

/** Stands in for react-native-fs, which does not decode percent signs in a path. */
export const fileSystem = {
  CachesDirectoryPath: CACHE,
  exists: async path => phone.files.has(bare(path)),
  stat: async path => ({ size: bytesOf(path).length }),
  readFile: async (path, encoding) => bytesOf(path).toString(encoding),
  async read(path, length, start, encoding) {
    if (Platform.OS === 'ios') {
      throw new Error('Objective C type NSInteger is unsupported.');
    }
    return bytesOf(path).toString(encoding, start, start + length);
  },
  writeFile: async (path, content, encoding) =>
    store(path, Buffer.from(content, encoding)),
  appendFile: async (path, content, encoding) =>
    store(path, bytesOf(path), Buffer.from(content, encoding)),
  async moveFile(path, destination) {
    if (phone.files.has(bare(destination))) {
      throw failure('EEXIST', 'An item with the same name already exists.');
    }
    phone.files.set(bare(destination), existing(path));
    phone.files.delete(bare(path));
  },
  async unlink(path) {
    existing(path);
    phone.files.delete(bare(path));
  },
};

/** Stands in for react-native-share, with Android's rules for paths. */
export const shareSheet = {
  async open({ url, message, type, failOnCancel = true }) {
    if (phone.shareSheet === 'fails') {
      throw new Error('not_available');
    }
    // Android answers when an app is chosen, and iOS when that app has finished.
    if (phone.shareSheet === 'backsOut' && Platform.OS === 'android') {
      return { success: true, message: 'org.example.chat/.ShareActivity' };
    }
    if (phone.shareSheet !== 'shares') {
      if (failOnCancel) {
        throw new Error('User did not share');
      }
      return { success: false, dismissedAction: true, message: '' };
    }
    if (!url?.startsWith('file://')) {
      phone.shared.push({ type: 'text/plain', text: url ?? message });
    } else if (url.startsWith(`file://${CACHE}/`)) {
      const name = url.split('/').at(-1);
      phone.shared.push({ name, type, text: bytesOf(url).toString() });
    } else {
      throw new Error(`Failed to find configured root that contains ${url}`);
    }
    return { success: true, message: '' };
  },
};

/** Stands in for @react-native-documents/picker, with a file that a messenger has marked as binary. */
export const documentPicker = {
  types: { allFiles: '*/*', json: 'application/json' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  async pick({ type }) {
    if (!phone.picked || !type.includes('*/*')) {
      throw failure('OPERATION_CANCELED', 'user canceled the document picker');
    }
    const { name, text, size = Buffer.byteLength(text) } = phone.picked;
    return [{ name, size, uri: `content://files/${encodeURI(name)}` }];
  },
  async saveDocuments({ sourceUris: [uri], fileName: name, mimeType: type }) {
    if (!type) {
      throw failure(
        'OTHER_PRESENTING_ERROR',
        'MIME type could not be determined',
      );
    }
    const target = { uri: `content://downloads/${name}`, name, error: null };
    switch (phone.saveDialog) {
      case 'cancels':
        throw failure(
          'OPERATION_CANCELED',
          'user canceled the document picker',
        );
      case 'fails':
        throw failure('EUNSPECIFIED', 'write failed: ENOSPC');
      case 'writesNothing':
        return [
          { ...target, error: 'No data was copied to the destination file' },
        ];
      default:
        phone.saved.push({
          name,
          type,
          text: bytesOf(decodeURI(uri)).toString(),
        });
        return [target];
    }
  },
  async keepLocalCopy({ files: [{ uri: sourceUri, fileName }] }) {
    const { text, copyError } = phone.picked;
    if (copyError) {
      return [{ status: 'error', sourceUri, copyError }];
    }
    const path = `${CACHE}/Picked files/${fileName}`;
    phone.files.set(path, text);
    const localUri = `file://${encodeURI(path)}`;
    return [{ status: 'success', sourceUri, localUri }];
  },
};

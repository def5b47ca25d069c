import { Platform } from 'react-native';
import {
  appendFile,
  CachesDirectoryPath,
  exists,
  moveFile,
  read,
  readFile,
  stat,
  unlink,
  writeFile,
} from 'react-native-fs';

const BYTES_PER_CALL = 1024 * 1024;

// The library's own UTF-8 is JavaScript that needs sixty times a file's size in memory.
// These use the engine's built-ins, on strings that hold one byte in each character.
const NOT_ASCII = /[\x80-\uffff]+/g;
const toBytes = (text: string) =>
  text.replace(NOT_ASCII, run => unescape(encodeURIComponent(run)));
const toText = (bytes: string) =>
  bytes.replace(NOT_ASCII, run => decodeURIComponent(escape(run)));

export const fileExists = (path: string) => exists(path);
export const fileSize = async (path: string) => (await stat(path)).size;
export const deleteFile = (path: string) => unlink(path);

/** iOS does not move a file onto another. */
async function vacantCachePath(name: string) {
  const path = `${CachesDirectoryPath}/${name}`;
  if (await exists(path)) {
    await unlink(path);
  }
  return path;
}

/** Writes a file that can be shared, and returns its path. */
export async function writeCacheFile(name: string, text: string) {
  const path = await vacantCachePath(name);
  const bytes = toBytes(text);
  await writeFile(path, '', 'base64');
  for (let start = 0; start < bytes.length; start += BYTES_PER_CALL) {
    const part = bytes.slice(start, start + BYTES_PER_CALL);
    await appendFile(path, btoa(part), 'base64');
  }
  return path;
}

/** Moves a file to where it can be shared, and returns its new path. */
export async function moveToCache(path: string, name: string) {
  const destination = await vacantCachePath(name);
  await moveFile(path, destination);
  return destination;
}

/** One byte in each character. */
async function readWhole(path: string) {
  // Under the New Architecture iOS cannot read a part, and Android's heap cannot hold a large whole.
  if (Platform.OS === 'ios') {
    return atob(await readFile(path, 'base64'));
  }
  const size = await fileSize(path);
  const parts: string[] = [];
  for (let start = 0; start < size; start += BYTES_PER_CALL) {
    parts.push(atob(await read(path, BYTES_PER_CALL, start, 'base64')));
  }
  return parts.join('');
}

/** Rejects with a URIError if the file is not UTF-8. */
export const readText = async (path: string) => toText(await readWhole(path));

export const readBytes = async (path: string) =>
  Uint8Array.from(await readWhole(path), byte => byte.charCodeAt(0));

import {
  appendFile,
  CachesDirectoryPath,
  exists,
  readFile,
  stat,
  unlink,
  writeFile,
} from 'react-native-fs';

/**
 * Writes a file that can be shared, and returns its path. It goes in parts,
 * since the library encodes text in JavaScript at many times its size.
 */
export async function writeCacheFile(name: string, parts: Iterable<string>) {
  const path = `${CachesDirectoryPath}/${name}`;
  // Android does not always cut a longer file of the same name short.
  if (await exists(path)) {
    await unlink(path);
  }
  await writeFile(path, '', 'utf8');
  for (const part of parts) {
    await appendFile(path, part, 'utf8');
  }
  return path;
}

export const fileExists = (path: string) => exists(path);
export const fileSize = async (path: string) => (await stat(path)).size;
export const readText = (path: string) => readFile(path, 'utf8');
export const deleteFile = (path: string) => unlink(path);

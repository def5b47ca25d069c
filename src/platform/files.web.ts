import type * as native from './files';

/** A page has no cache directory, so files wait here until they are downloaded. */
export const cachedFiles = new Map<string, Blob>();

export const writeCacheFile: typeof native.writeCacheFile = async (
  name,
  text,
) => {
  cachedFiles.set(name, new Blob([text]));
  return name;
};

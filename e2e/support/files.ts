import { readFile } from 'node:fs/promises';

/** Taps Import file, and picks a file: a path, or anything else as JSON. */
export async function importFile(app, file) {
  const opening = app.page.waitForEvent('filechooser');
  await app.tap('Import file');
  await (
    await opening
  ).setFiles(
    typeof file === 'string'
      ? file
      : {
          name: 'Atlético Norte (1).json',
          mimeType: 'application/octet-stream',
          buffer: Buffer.from(JSON.stringify(file)),
        },
  );
}

/** The download that follows these taps. */
export async function downloadAfter(app, ...taps) {
  const download = app.page.waitForEvent('download', { timeout: 0 });
  await app.tap(...taps);
  return download;
}

export const contentOf = async download =>
  JSON.parse(await readFile(await download.path(), 'utf8'));

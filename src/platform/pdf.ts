import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import { fileExists, moveToCache } from './files';
import { PdfFailure } from './PdfFailure';
import { A4, MARGIN_PT } from './pdfPage';
import { shareFile } from './share';

/** What a page's HTML has to know of the device that prints it. */
export type Paper = {
  /** The margin that the page's own CSS must give. */
  marginPt: number;
  fontUrl: (family: string) => string;
};

/** `name` is a slug, with no extension. */
type Page = { html: string; name: string };

const TIMEOUT_MS = 30_000;

export const PAPER: Paper = {
  // iOS takes its margin from `padding`, which Android ignores.
  marginPt: Platform.OS === 'ios' ? 0 : MARGIN_PT,
  // The app's own fonts: beside `baseURL` on Android, and in the bundle, which is always the base, on iOS.
  fontUrl: family => `${family}.ttf`,
};

async function convert({ html, name }: Page) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const { filePath } = await Promise.race([
    generatePDF({
      ...A4,
      html,
      fileName: name,
      padding: MARGIN_PT,
      bgColor: '#FFFFFF',
      baseURL: 'file:///android_asset/fonts/',
    }),
    new Promise<never>((_, reject) => {
      timer = setTimeout(() => reject(new PdfFailure('tooSlow')), TIMEOUT_MS);
    }),
  ]).finally(() => clearTimeout(timer));
  // iOS reports success whether or not it could write.
  if (!(await fileExists(filePath))) {
    throw new PdfFailure('notWritten');
  }
  // Android adds random digits to the name.
  return moveToCache(filePath, `${name}.pdf`);
}

let lastConversion: Promise<unknown> = Promise.resolve();

/** Turns a page into a PDF and opens the share sheet on it. */
export async function exportPdf(page: Page) {
  // One at a time: on iOS a second call would lose the first.
  const conversion = lastConversion.then(() => convert(page));
  lastConversion = Promise.allSettled([conversion]);
  await shareFile({ path: await conversion, type: 'application/pdf' });
}

import { Platform } from 'react-native';
import { fileSystem, phone } from './phone';

const blankPrinter = () => ({
  /** The options of each call. */
  jobs: [],
  /** Can throw to fail a call, or wait to delay it. */
  beforePrinting: () => {},
});

/** The phone's PDF printer. It is reset before each test. */
export const printer = blankPrinter();
export const resetPrinter = () => {
  Object.assign(printer, blankPrinter());
};

function pathOf({ fileName, directory }) {
  if (Platform.OS === 'ios') {
    return `/data/${directory ?? 'tmp'}/${fileName}.pdf`;
  }
  if (fileName.includes('/')) {
    throw new Error('RNHTMLtoPDF error: Invalid fileName parameter.');
  }
  return directory
    ? `/storage/${directory}/${fileName}.pdf`
    : `${fileSystem.CachesDirectoryPath}/${fileName}8071529463301847725.pdf`;
}

/** Stands in for react-native-html-to-pdf. The file's text is the HTML. */
export async function generatePDF(options) {
  const filePath = pathOf(options);
  printer.jobs.push(options);
  await printer.beforePrinting();
  // On iOS a later call takes over, and the earlier one never answers.
  if (printer.jobs.at(-1) !== options) {
    return new Promise(() => {});
  }
  // Nor does it notice that a file could not be written.
  if (!phone.isDiskFull && !options.fileName.includes('/')) {
    phone.files.set(filePath, options.html);
  }
  return { filePath };
}

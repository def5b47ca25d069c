import { unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import readXlsxFile from 'read-excel-file/universal';
import { LIMITS } from '../../domain/limits';
import { accept, refuse, type Outcome } from '../outcome';
import { listTooLarge } from './readList';

/** One sheet of a workbook, or a whole text file. */
export type Sheet = { name: string; text: string };

/** The first bytes of a zip archive (.xlsx, .ods, .numbers), and of an .xls or locked workbook. */
const SIGNATURES = ['80,75,3,4', '208,207,17,224'];
const MOST_UNPACKED_BYTES = 30 * LIMITS.listBytes;

export const isWorkbook = (bytes: Uint8Array) =>
  SIGNATURES.includes(bytes.subarray(0, 4).join());

/** A cell's date is held as midnight UTC. */
const asText = (cell: unknown) =>
  cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? '');

/** Each sheet of an .xlsx file, as the text that copying its cells would give. */
export async function readWorkbook(
  bytes: Uint8Array,
): Promise<Outcome<Sheet[]>> {
  try {
    let unpackedBytes = 0;
    const parts = unzipSync(bytes, {
      filter({ originalSize }) {
        unpackedBytes += originalSize;
        return unpackedBytes <= MOST_UNPACKED_BYTES;
      },
    });
    if (unpackedBytes > MOST_UNPACKED_BYTES) {
      return listTooLarge();
    }
    // The reader would inflate a large part in a Worker, which Hermes lacks, so it gets them inflated.
    const sheets = await readXlsxFile(zipSync(parts, { level: 0 }).buffer);
    return accept(
      sheets.map(({ sheet, data }) => ({
        name: sheet,
        text: Papa.unparse(
          data.map(row => row.map(asText)),
          { delimiter: '\t' },
        ),
      })),
    );
  } catch {
    return refuse({ code: 'otherSpreadsheet' });
  }
}

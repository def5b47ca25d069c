import { LIMITS } from '../../domain/limits';
import { listTooLarge } from '../../engine/lists/readList';
import {
  isWorkbook,
  readWorkbook,
  type Sheet,
} from '../../engine/lists/workbook';
import { accept, refuse, type Outcome } from '../../engine/outcome';
import { pickFile, type PickedFile } from '../../platform/picker';

export type ListFile = { name: string; sheets: Sheet[] };

async function sheetsIn(picked: PickedFile): Promise<Outcome<Sheet[]>> {
  const bytes = await picked.readBytesUpTo(LIMITS.listBytes);
  if (bytes === 'tooLarge') {
    return listTooLarge();
  }
  if (isWorkbook(bytes)) {
    return readWorkbook(bytes);
  }
  const reading = await picked.readUpTo(LIMITS.listBytes);
  // UTF-16 without accents is sound UTF-8, with a null after each letter.
  return typeof reading === 'string' || reading.text.includes('\0')
    ? refuse({ code: 'listNotUtf8' })
    : accept([{ name: picked.name, text: reading.text }]);
}

/** Call it straight from a tap. Undefined if the picker is cancelled. */
export async function pickList(): Promise<Outcome<ListFile> | undefined> {
  try {
    const picked = await pickFile();
    if (!picked) {
      return undefined;
    }
    const read = await sheetsIn(picked);
    if (!read.ok) {
      return read;
    }
    const sheets = read.value.filter(({ text }) => text.trim());
    return sheets.length > 0
      ? accept({ name: picked.name, sheets })
      : refuse({ code: 'listEmpty' });
  } catch {
    return refuse({ code: 'listUnreadable' });
  }
}

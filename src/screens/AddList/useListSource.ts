import { t } from '@lingui/core/macro';
import maxBy from 'lodash/maxBy';
import { useState } from 'react';
import { tell } from '../../design-system';
import { countFacts } from '../../engine/lists/readList';
import { pickList, type ListFile } from '../../flows/teams/pickList';
import { refusalText } from '../../presenters/refusals';

/** Where the list comes from: the field, or a sheet of a file. What was typed waits under a file. */
export function useListSource() {
  const [typed, type] = useState('');
  const [file, setFile] = useState<ListFile>();
  const [sheetName, chooseSheet] = useState<string>();
  const sheet =
    file?.sheets.find(({ name }) => name === sheetName) ?? file?.sheets[0];

  async function pickFile() {
    const picked = await pickList();
    if (picked?.ok) {
      const { sheets } = picked.value;
      setFile(picked.value);
      chooseSheet(
        maxBy(sheets, ({ text }) => countFacts(text, Date.now()))?.name,
      );
    } else if (picked) {
      await tell({
        title: t`The list was not read`,
        message: refusalText(picked),
      });
    }
  }

  return {
    text: sheet?.text ?? typed,
    file,
    sheet,
    type,
    pickFile,
    chooseSheet,
    removeFile: () => setFile(undefined),
  };
}

export type ListSource = ReturnType<typeof useListSource>;

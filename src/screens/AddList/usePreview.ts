import { useCallback, useMemo, useState } from 'react';
import type { Player } from '../../domain/team';
import {
  previewOf,
  withRowChange,
  type RowChange,
  type RowChanges,
} from '../../engine/lists/preview';
import {
  readList,
  type List,
  type Readings,
} from '../../engine/lists/readList';

const NO_LIST: List = { entries: [], open: {}, ignoredColumns: [] };

/** The list as it reads, with the coach's answers and changes. */
export function usePreview(text: string, teamId: string, squad: Player[]) {
  const [chosen, setChosen] = useState<Readings>({});
  const [changes, setChanges] = useState<RowChanges>(new Map());
  const read = useMemo(
    () => readList(text, chosen, Date.now()),
    [text, chosen],
  );
  const { entries, open, ignoredColumns } = read.ok ? read.value : NO_LIST;
  return {
    refusal: read.ok ? undefined : read,
    open,
    ignoredColumns,
    rows: useMemo(
      () => previewOf(entries, { id: teamId, squad }, changes),
      [entries, teamId, squad, changes],
    ),
    choose: (reading: Readings) => setChosen({ ...chosen, ...reading }),
    change: useCallback(
      (rowId: string, change: RowChange) =>
        setChanges(all => withRowChange(all, rowId, change)),
      [],
    ),
  };
}

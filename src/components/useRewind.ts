import { useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';

/** The ref for a list that goes back to its start whenever `filter` changes. */
export function useRewind<Row>(filter: unknown) {
  const list = useRef<FlatList<Row>>(null);
  const shown = useRef(filter);
  useEffect(() => {
    if (shown.current !== filter) {
      shown.current = filter;
      list.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [filter]);
  return list;
}

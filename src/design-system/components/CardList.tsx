import { createContext, use, useMemo } from 'react';
import { FlatList, type FlatListProps, type ViewProps } from 'react-native';
import { ListCardSlice } from './Card';

const Slices = createContext<{ lastIndex?: number; rowProps?: ViewProps }>({});

type CellProps = Pick<ViewProps, 'onLayout' | 'onFocusCapture' | 'children'> & {
  index: number;
};

function Cell({ index, onLayout, onFocusCapture, children }: CellProps) {
  const { lastIndex, rowProps } = use(Slices);
  return (
    <ListCardSlice
      {...rowProps}
      isFirst={index === 0}
      isLast={index === lastIndex}
      onLayout={onLayout}
      onFocusCapture={onFocusCapture}
    >
      {children}
    </ListCardSlice>
  );
}

type Props<Row> = FlatListProps<Row> & {
  data: Row[];
  /** The footer holds the card's last slice. */
  isOpenEnded?: boolean;
  /** For the view that holds each row. */
  rowProps?: ViewProps;
};

/** A ListCard of any length. The view that a list puts around each row is that row's slice of the frame. */
export function CardList<Row>({ isOpenEnded, rowProps, ...list }: Props<Row>) {
  const lastIndex = isOpenEnded ? undefined : list.data.length - 1;
  const slices = useMemo(
    () => ({ lastIndex, rowProps }),
    [lastIndex, rowProps],
  );
  return (
    <Slices value={slices}>
      <FlatList {...list} CellRendererComponent={Cell} />
    </Slices>
  );
}

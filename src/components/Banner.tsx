import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Slab, space, Stack, Text } from '../design-system';

/** A longer title is set smaller, to keep the slab in proportion. */
const LONGEST_LARGE_TITLE = 28;

type Props = {
  mark: ReactNode;
  title: string;
  detail: string;
  /** Keeps its height whatever the words, for a banner above the field that they come from. */
  oneLine?: boolean;
};

/** The black slab that opens a page: a mark, a title and a line under it. */
export function Banner({ mark, title, detail, oneLine }: Props) {
  return (
    <Slab style={styles.slab}>
      {mark}
      <Stack fill>
        <Text
          role="heading"
          variant={title.length > LONGEST_LARGE_TITLE ? 'title' : 'display'}
          color="onSlab"
          numberOfLines={oneLine ? 1 : undefined}
        >
          {title}
        </Text>
        <Text
          variant="label"
          color="onSlabSecond"
          numberOfLines={oneLine ? 1 : 3}
        >
          {detail}
        </Text>
      </Stack>
    </Slab>
  );
}

const styles = StyleSheet.create({
  slab: {
    minHeight: 96,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
  },
});

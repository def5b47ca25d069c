import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Slab, space, Stack, Text } from '../design-system';

/** A longer title is set smaller, to keep the slab in proportion. */
const LONGEST_LARGE_TITLE = 28;

type Props = {
  mark: ReactNode;
  title: string;
  detail: string;
  /** Keeps its height whatever the words, for a banner above the field that they come from. */
  oneLine?: boolean;
  /** Figures, across the foot of the slab. */
  children?: ReactNode;
};

/** The black slab that opens a page: a mark, a title and a line under it. */
export function Banner({ mark, title, detail, oneLine, children }: Props) {
  return (
    <Slab style={styles.slab}>
      <Row gap="lg">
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
      </Row>
      {children}
    </Slab>
  );
}

const styles = StyleSheet.create({
  slab: {
    minHeight: 96,
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
});

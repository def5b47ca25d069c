import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row, size, space, useLayout } from '../design-system';

const styles = StyleSheet.create({
  pane: { flex: 1 },
  page: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.readable,
    alignSelf: 'center',
    padding: space.lg,
    paddingTop: space.md,
  },
});

const SCROLLING = {
  tabIndex: 0,
  keyboardShouldPersistTaps: 'handled',
  style: styles.pane,
  contentContainerStyle: styles.page,
} as const;

type Props = {
  lead: ReactNode;
  /** Draws the list with these props, under the lead if it is given one. */
  children: (scrolling: typeof SCROLLING, lead: ReactNode) => ReactNode;
};

/** Where the lead stands, and the width that it has there. */
export function useLeadLayout() {
  const { isLandscape, isWide, width } = useLayout();
  const { left, right } = useSafeAreaInsets();
  const isBeside = isLandscape && isWide;
  const paneWidth = (width - left - right) / (isBeside ? 2 : 1);
  return { isBeside, width: Math.min(paneWidth, size.readable) - 2 * space.lg };
}

/** A long list with what leads into it: above it, or beside it on a screen on its side. */
export function LeadAndList({ lead, children }: Props) {
  const { isBeside } = useLeadLayout();
  return (
    <Row fill align="stretch">
      {isBeside && <ScrollView {...SCROLLING}>{lead}</ScrollView>}
      {children(SCROLLING, !isBeside && lead)}
    </Row>
  );
}

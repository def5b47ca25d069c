import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { makeStyles, space } from '../../design-system';

const HEADING_INDEX = [1];

type Props = {
  gap: number;
  /** The slab and the segments. */
  top: ReactNode;
  /** The top of the pane, which stays in view while the rest scrolls under it. */
  heading: ReactNode;
  children: ReactNode;
};

export function ReportScroll({ gap, top, heading, children }: Props) {
  const styles = useStyles();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      stickyHeaderIndices={HEADING_INDEX}
      style={styles.pane}
      contentContainerStyle={[styles.content, { paddingVertical: gap }]}
    >
      <View style={{ gap, paddingBottom: gap }}>{top}</View>
      <View style={styles.heading}>{heading}</View>
      <View style={[styles.body, { gap }]}>{children}</View>
    </ScrollView>
  );
}

const useStyles = makeStyles(colors => ({
  pane: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: space.lg },
  heading: { backgroundColor: colors.page },
  body: { flexGrow: 1 },
}));

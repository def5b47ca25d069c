import { useCallback, useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { makeStyles, size, space, type ViewRef } from '../../design-system';
import { ShowInPane } from '../showInPane';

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
  const pane = useRef<ComponentRef<typeof ScrollView>>(null);
  const show = useCallback((view: ViewRef) => {
    const content = pane.current?.getInnerViewRef();
    if (content) {
      view.measureLayout(content, (_x, y) =>
        pane.current?.scrollTo({ y: y - 2 * size.row, animated: false }),
      );
    }
  }, []);
  return (
    <ScrollView
      ref={pane}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      stickyHeaderIndices={HEADING_INDEX}
      style={styles.pane}
      contentContainerStyle={[styles.content, { paddingVertical: gap }]}
    >
      <View style={{ gap, paddingBottom: gap }}>{top}</View>
      <View style={styles.heading}>{heading}</View>
      <View style={[styles.body, { gap }]}>
        <ShowInPane value={show}>{children}</ShowInPane>
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles(colors => ({
  pane: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: space.lg },
  heading: { backgroundColor: colors.page },
  body: { flexGrow: 1 },
}));

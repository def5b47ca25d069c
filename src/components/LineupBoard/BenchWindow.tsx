import { t } from '@lingui/core/macro';
import { useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { OpenSeat, Row, size, type useSize } from '../../design-system';
import { DragArea } from './DragArea';
import { SEAT_GAP, type benchLayout } from './seating';

/** Marks stand this far above a seat, and a scroll view would clip them. */
const MARK_ROOM = 10;

type Props = {
  /** For the part in view. */
  measured: ReturnType<typeof useSize>['measured'];
  layout: ReturnType<typeof benchLayout>;
  /** A long bench moves by a button, and a swipe from a player is a drag. */
  isPaged?: boolean;
  children: ReactNode;
};

/** Shows the bench, or as much of a long one as fits. */
export function BenchWindow({ measured, layout, isPaged, children }: Props) {
  const { scrolls, width, height, pages } = layout;
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const page = useRef(0);

  function turnPage() {
    page.current = (page.current + 1) % pages.length;
    scroller.current?.scrollTo({ x: pages[page.current] });
  }

  const seats = (
    <DragArea
      name="bench"
      scrolls={scrolls && !isPaged}
      style={[scrolls && styles.underMarks, { width, height }]}
    >
      {children}
    </DragArea>
  );
  return (
    <Row align="stretch" testID="bench" style={{ height }}>
      <View {...measured} style={styles.window}>
        {scrolls ? (
          <ScrollView
            ref={scroller}
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.scroller}
          >
            {seats}
          </ScrollView>
        ) : (
          seats
        )}
      </View>
      {scrolls && isPaged && (
        <OpenSeat
          label={t`Other substitutes`}
          icon="forward"
          repeatable
          onPress={turnPage}
          style={styles.pager}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, minWidth: 0 },
  scroller: { marginTop: -MARK_ROOM },
  underMarks: { marginTop: MARK_ROOM },
  pager: { flexGrow: 0, width: size.touch, marginLeft: SEAT_GAP },
});

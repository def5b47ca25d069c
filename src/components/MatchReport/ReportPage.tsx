import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  Header,
  IconButton,
  Row,
  Screen,
  size,
  space,
  useLayout,
} from '../../design-system';
import { useLeaveMatch } from '../../flows/useLeaveMatch';
import { ReportScroll } from './ReportScroll';
import { useReportLayout } from './useReportLayout';

/** On a screen lower than this, blocks stand closer together. */
const ROOMY_HEIGHT = 700;

type Props = {
  title: string;
  onMore: () => void;
  slab: ReactNode;
  segments: ReactNode;
  heading?: ReactNode;
  /** The chosen pane. */
  children: ReactNode;
  /** Follows the pane, or stands beside it on a phone on its side. */
  aside?: ReactNode;
  mainButton: ReactNode;
};

/** The page that the summary and the interval share. */
export function ReportPage(props: Props) {
  const { title, onMore, slab, segments, children, aside, mainButton } = props;
  const gap = useLayout().height < ROOMY_HEIGHT ? space.sm : space.md;
  const header = (
    <Header
      title={title}
      onBack={useLeaveMatch()}
      actions={<IconButton icon="more" label={t`More`} onPress={onMore} />}
    />
  );
  const { isSideways } = useReportLayout();
  // The pane keeps its place in the tree, so that a form opened from it survives a turn of the phone.
  return (
    <Screen
      header={header}
      scrolls={false}
      footer={!isSideways && <View style={styles.readable}>{mainButton}</View>}
    >
      <Row fill align="stretch">
        <ReportScroll
          gap={gap}
          top={
            <>
              {!isSideways && slab}
              <View style={styles.readable}>{segments}</View>
            </>
          }
          heading={props.heading}
        >
          {children}
          {!isSideways && aside}
        </ReportScroll>
        {isSideways && (
          <View style={styles.side}>
            <ScrollView
              tabIndex={0}
              contentContainerStyle={[
                styles.sideContent,
                { gap, paddingVertical: gap },
              ]}
            >
              {slab}
              {aside}
            </ScrollView>
            <View style={styles.sideButton}>{mainButton}</View>
          </View>
        )}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  readable: { width: '100%', maxWidth: size.readable, alignSelf: 'center' },
  side: { width: '45%' },
  sideContent: { flexGrow: 1, paddingRight: space.lg },
  sideButton: {
    paddingTop: space.xs,
    paddingRight: space.lg,
    paddingBottom: space.md,
  },
});

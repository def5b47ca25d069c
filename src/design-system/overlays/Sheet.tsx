import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetHandle,
  BottomSheetView,
  type BottomSheetBackdropProps,
  type BottomSheetHandleProps,
} from '@gorhom/bottom-sheet';
import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../themes/theme';
import { useLayout } from '../themes/useLayout';
import { size, space } from '../tokens/measures';
import {
  Outside,
  PANEL_WIDTH,
  PanelBody,
  scrim,
  usePanelStyles,
  type PanelProps,
} from './Panel';
import { useOverlay } from './useOverlay';

const HANDLE_HEIGHT = 10;
/** Further than a tap wanders, and than a list needs to start scrolling. */
const PULL_SLOP = 20;
/** Whatever `animateOnMount` says, the library springs in if the content is measured after its container. */
const AT_ONCE = { duration: 0 };
const NO_OFFSET = { top: 0, right: 0, bottom: 0, left: 0 };
/** The panel names itself and has a Close button, so a screen reader skips the library's parts. */
const UNSPOKEN = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
};

const CloseContext = createContext(() => {});

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      {...UNSPOKEN}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      pressBehavior="none"
      style={scrim}
    >
      <Outside onPress={use(CloseContext)} />
    </BottomSheetBackdrop>
  );
}

function Handle(props: BottomSheetHandleProps) {
  const styles = useStyles();
  return (
    <BottomSheetHandle
      {...props}
      {...UNSPOKEN}
      style={styles.handle}
      indicatorStyle={styles.grip}
    />
  );
}

/**
 * A bottom sheet, for as long as it is rendered. It appears without sliding, since play goes on.
 * The content is drawn at the root, outside the screen's contexts.
 * Forms with text fields go in a FormModal.
 */
export function Sheet(panel: PanelProps) {
  const { onClose } = panel;
  const styles = useStyles();
  const { frame } = usePanelStyles();
  const isCovered = useOverlay(onClose);
  const { width, height } = useLayout();
  const { top, left, right } = useSafeAreaInsets();
  const marginHorizontal = Math.max(left, right, (width - PANEL_WIDTH) / 2);
  // Told the height at once, the library has one measure less to wait for.
  const container = useSharedValue({ height, offset: NO_OFFSET });
  const maxHeight = height - top - space.sm - HANDLE_HEIGHT;
  return (
    <Portal>
      <View
        testID="sheet"
        collapsable={false}
        aria-hidden={isCovered}
        style={StyleSheet.absoluteFill}
      >
        <CloseContext value={onClose}>
          <BottomSheet
            {...UNSPOKEN}
            animateOnMount={false}
            animationConfigs={AT_ONCE}
            containerLayoutState={container}
            enablePanDownToClose
            enableOverDrag={false}
            overDragResistanceFactor={0}
            activeOffsetY={PULL_SLOP}
            onClose={onClose}
            backdropComponent={Backdrop}
            handleComponent={Handle}
            backgroundComponent={null}
            style={[frame, styles.sheet, { marginHorizontal }]}
          >
            <BottomSheetView style={{ maxHeight }}>
              <PanelBody {...panel} />
            </BottomSheetView>
          </BottomSheet>
        </CloseContext>
      </View>
    </Portal>
  );
}

const useStyles = makeStyles(colors => ({
  // The library measures what is inside the frame.
  sheet: { marginTop: -size.frame },
  handle: { height: HANDLE_HEIGHT, padding: 0, justifyContent: 'flex-end' },
  grip: { width: 40, backgroundColor: colors.hairline },
}));

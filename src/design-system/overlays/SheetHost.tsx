import BottomSheet, { useBottomSheet } from '@gorhom/bottom-sheet';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { Panel, scrim } from './Panel';
import { useSheet } from './Sheet';

// The sheet is clear and fills the screen, with the panel at its foot, so no content waits to be measured.
// The library ignores a position of exactly zero, so it stops just short of a top that is just off screen.
const FULL_HEIGHT = { snapPoints: ['99.9%'], topInset: -2 };
const QUICK = { duration: 100 };
const PULL_TO_CLOSE = 64;

/** Lies over a panel's title. Pulled down, it takes the sheet along and closes it. */
const Handle = memo(() => {
  const { animatedPosition, snapToIndex } = useBottomSheet();
  const pull = useMemo((): PanGestureConfig => {
    const release = (distance: number) => {
      if (distance > PULL_TO_CLOSE) {
        useSheet.getState().panel?.onClose();
      }
      snapToIndex(0);
    };
    return {
      activeOffsetY: 8,
      onUpdate: ({ translationY }) => {
        'worklet';
        animatedPosition.set(Math.max(translationY, 0));
      },
      onDeactivate: ({ translationY }) => {
        'worklet';
        scheduleOnRN(release, translationY);
      },
    };
  }, [animatedPosition, snapToIndex]);
  return (
    <GestureDetector gesture={usePanGesture(pull)}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});

const HANDLE = <Handle />;

function HostedPanel() {
  const panel = useSheet(sheet => sheet.panel);
  return panel && <Panel {...panel} handle={HANDLE} />;
}

const STANDING_SHEET = (
  <BottomSheet
    {...FULL_HEIGHT}
    animationConfigs={QUICK}
    animateOnMount={false}
    enableContentPanningGesture={false}
    enableDynamicSizing={false}
    overDragResistanceFactor={0}
    handleComponent={null}
    backgroundComponent={null}
    accessible={false}
    accessibilityRole={null}
    accessibilityLabel={null}
  >
    <HostedPanel />
  </BottomSheet>
);

/**
 * The one bottom sheet. It stands ready, since mounting it takes several frames.
 * While it shows nothing it is off screen and takes no touches.
 */
export function SheetHost() {
  const isCovered = useSheet(sheet => sheet.isCovered);
  return (
    <View
      collapsable={false}
      aria-hidden={isCovered ?? true}
      style={[scrim, isCovered === undefined && styles.away]}
    >
      {STANDING_SHEET}
    </View>
  );
}

const styles = StyleSheet.create({
  away: {
    opacity: 0,
    pointerEvents: 'none',
    transform: [{ translateX: '-100%' }],
  },
});

import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import noop from 'lodash/noop';
import { memo, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';
import { Panel, panelStyles } from './Panel';
import { useShownSheet } from './Sheet';

// The sheet is clear and fills the screen, and the panel sits at its foot, so no content waits to be measured.
// The library ignores a position of exactly zero, so it stops just short of a top that is just off screen.
const FULL_HEIGHT = { snapPoints: ['99.9%'], topInset: -2 };
const QUICK = { duration: 100 };

function SheetContent() {
  const sheet = useShownSheet(state => state.sheet);
  return (
    <Panel title="" onClose={noop} {...sheet}>
      <BottomSheetScrollView
        tabIndex={0}
        style={panelStyles.scroller}
        contentContainerStyle={panelStyles.content}
      >
        {sheet?.children}
      </BottomSheetScrollView>
    </Panel>
  );
}

const StandingSheet = memo(() => {
  const [generation, renew] = useReducer((count: number) => count + 1, 0);
  return (
    <BottomSheet
      key={generation}
      {...FULL_HEIGHT}
      animationConfigs={QUICK}
      overDragResistanceFactor={0}
      animateOnMount={false}
      enableDynamicSizing={false}
      enableOverDrag={false}
      enablePanDownToClose
      activeOffsetY={16}
      handleComponent={null}
      backgroundComponent={null}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      onClose={() => {
        useShownSheet.getState().sheet?.onClose();
        renew();
      }}
    >
      <SheetContent />
    </BottomSheet>
  );
});

/**
 * The one bottom sheet. It stands ready, since mounting it takes several frames.
 * While empty it lies behind the app, where it cannot take a touch.
 */
export function SheetHost() {
  const isShown = useShownSheet(({ sheet }) => sheet !== undefined);
  const isCovered = useShownSheet(state => state.isCovered);
  return (
    <View
      collapsable={false}
      aria-hidden={!isShown || isCovered}
      style={[panelStyles.scrim, !isShown && styles.empty]}
    >
      <StandingSheet />
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { opacity: 0, zIndex: -1 },
});

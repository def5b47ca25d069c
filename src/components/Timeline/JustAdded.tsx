import { use, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, type ViewRef } from '../../design-system';
import { ShowInPane } from '../showInPane';

/** Marks a new row, and brings it into view once it has its place. */
export function JustAdded({ children }: { children: ReactNode }) {
  const show = use(ShowInPane);
  const view = useRef<ViewRef>(null);
  const isShown = useRef(false);
  function showOnce() {
    if (view.current && !isShown.current) {
      isShown.current = true;
      show?.(view.current);
    }
  }
  return (
    <View
      ref={view}
      testID="added-row"
      onLayout={showOnce}
      style={useStyles().added}
    >
      {children}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  added: { backgroundColor: colors.actionTint },
}));

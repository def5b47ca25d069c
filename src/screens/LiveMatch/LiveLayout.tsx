import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  makeStyles,
  size,
  space,
  ToastSpot,
  useLayout,
} from '../../design-system';

const ROOMY_HEIGHT = 720;
const EDGE = 6;

/** How large the seats and buttons can be while everything stays in view. */
export function useLiveMeasures() {
  const { height, isTablet } = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  if (isTablet) {
    return {
      seatHeight: 70,
      keyHeight: 66,
      gap: space.sm + 2,
      margin: space.lg,
    };
  }
  return height - top - bottom < ROOMY_HEIGHT
    ? {
        seatHeight: size.touch,
        keyHeight: size.touch,
        gap: 6,
        margin: space.sm + 2,
      }
    : { seatHeight: 54, keyHeight: 54, gap: space.sm, margin: space.md };
}

type Props = {
  scoreboard: ReactNode;
  /** The court, and whatever lies over it. */
  court: ReactNode;
  bench: ReactNode;
  /** Goes in a row above the pad. */
  strip: ReactNode;
  pad: ReactNode;
  /** Shown on a tablet. */
  log: ReactNode;
};

/**
 * One column upright and two on its side. Only the tablet's log scrolls.
 * A turn changes styles alone, so that no part loses its state or a finger.
 */
export function LiveLayout({
  scoreboard,
  court,
  bench,
  strip,
  pad,
  log,
}: Props) {
  const styles = useStyles();
  const { width, isLandscape, isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const { gap, margin } = useLiveMeasures();
  const isFocused = useIsFocused();
  const left = Math.max(insets.left, margin);
  const right = Math.max(insets.right, margin);
  const bottom = Math.max(insets.bottom, isTablet ? margin : EDGE);
  const top = Math.max(insets.top, bottom - insets.bottom, EDGE);
  const boardWidth = (width - left - right - margin) * (isTablet ? 0.6 : 0.5);
  const sides = { marginLeft: left, marginRight: right };
  const placed = isLandscape
    ? {
        page: {
          paddingTop: top,
          paddingLeft: left + boardWidth + margin,
          paddingRight: right,
        },
        board: [styles.aside, { top, bottom, left, width: boardWidth }],
        controls: styles.fill,
        keys: !isTablet && styles.fill,
      }
    : {
        board: [styles.fill, sides, { marginTop: gap }],
        controls: [sides, isTablet && styles.besideLog],
        keys: isTablet && styles.fill,
      };

  return (
    <View style={[styles.page, placed.page, { paddingBottom: bottom }]}>
      {isFocused && !isLandscape && <StatusBar barStyle="light-content" />}
      {scoreboard}
      <View style={[placed.board, { gap }]}>
        <View style={styles.fill}>{court}</View>
        {bench}
        <ToastSpot edge="top" />
      </View>
      <View style={placed.controls}>
        {isTablet && (
          <View testID="log" style={styles.fill}>
            <View style={StyleSheet.absoluteFill}>{log}</View>
          </View>
        )}
        <View style={placed.keys}>
          <View style={styles.strip}>{strip}</View>
          {pad}
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  aside: { position: 'absolute' },
  besideLog: { flexDirection: 'row', gap: space.lg, paddingTop: space.sm },
  strip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
}));

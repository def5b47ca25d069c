import type { ReactNode } from 'react';
import { StatusBar, StyleSheet, View, type ViewStyle } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  makeStyles,
  size,
  space,
  ToastSpot,
  useLayout,
} from '../../design-system';

const ROOMY_HEIGHT = 720;

/** How large the seats and buttons can be while everything stays in view. */
export function useLiveMeasures() {
  const { height, isTablet } = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  if (isTablet) {
    return {
      seatHeight: 62,
      keyHeight: 66,
      gap: space.sm + 2,
      margin: space.lg,
    };
  }
  return height - top - bottom < ROOMY_HEIGHT
    ? {
        seatHeight: size.touch,
        keyHeight: size.touch,
        gap: 7,
        margin: space.sm + 2,
      }
    : { seatHeight: 54, keyHeight: 54, gap: space.sm, margin: space.md };
}

type Props = {
  scoreboard: (style?: ViewStyle) => ReactNode;
  court: ReactNode;
  bench: ReactNode;
  strip: ReactNode;
  pad: ReactNode;
  /** Shown on a tablet. */
  log: ReactNode;
};

/** One column upright and two on its side. Only the tablet's log scrolls. */
export function LiveLayout({
  scoreboard,
  court,
  bench,
  strip,
  pad,
  log,
}: Props) {
  const styles = useStyles();
  const { isLandscape, isTablet } = useLayout();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const { gap, margin } = useLiveMeasures();
  const isFocused = useIsFocused();
  const edges = {
    paddingLeft: Math.max(left, margin),
    paddingRight: Math.max(right, margin),
    paddingBottom: Math.max(bottom, isTablet ? margin : space.xs + 2),
  };
  const logPane = isTablet && (
    <View testID="log" style={styles.fill}>
      <View style={StyleSheet.absoluteFill}>{log}</View>
    </View>
  );

  if (isLandscape) {
    return (
      <View
        style={[
          styles.page,
          styles.columns,
          edges,
          {
            gap: margin,
            paddingTop: Math.max(top, edges.paddingBottom - bottom, 6),
          },
        ]}
      >
        <View style={[isTablet ? styles.wider : styles.fill, { gap }]}>
          {court}
          {bench}
          <ToastSpot edge="top" />
        </View>
        <View style={[styles.fill, styles.spread]}>
          {scoreboard()}
          {logPane}
          {strip}
          {pad}
        </View>
      </View>
    );
  }
  return (
    <View style={styles.page}>
      {isFocused && <StatusBar barStyle="light-content" />}
      {scoreboard({ paddingTop: top, borderRadius: 0, borderWidth: 0 })}
      <View style={[styles.fill, edges]}>
        <View style={[styles.fill, { gap, paddingTop: gap }]}>
          {court}
          {bench}
          <ToastSpot edge="top" />
        </View>
        <View style={isTablet && [styles.columns, styles.besideLog]}>
          {logPane}
          <View style={isTablet && styles.fill}>
            {strip}
            {pad}
          </View>
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
  columns: { flexDirection: 'row' },
  fill: { flex: 1 },
  wider: { flex: 1.5 },
  spread: { justifyContent: 'space-between' },
  besideLog: { gap: space.lg, paddingTop: space.sm },
}));

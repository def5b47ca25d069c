import { NavigationRouteContext } from '@react-navigation/native';
import { use, useEffect, useLayoutEffect, useState } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../primitives/Icon';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { makeStyles, solidShadow } from '../themes/theme';
import { useLayout } from '../themes/useLayout';
import { radius, size, space } from '../tokens/measures';
import { hideToast, useToast, type Toast } from './toast';
import { useIsOverlayOpen } from './useOverlay';

const SETTLE_MS = 400;
/** Below a header, the scoreboard, and the title of a sheet that fills the screen. */
const OVERLAY_DROP = 112;

const readingTimeMs = (message: string) => 2500 + message.length * 45;

type LaneProps = Toast & {
  place: ViewStyle;
  /** Over the court, it hides as little as it can. */
  isSlim?: boolean;
};

function Lane({ message, isError, place, isSlim }: LaneProps) {
  const styles = useStyles();
  return (
    <View style={[styles.lane, isSlim && styles.slimLane, place]}>
      <Row
        role="alert"
        gap="sm"
        style={[styles.toast, isSlim && styles.slim, isError && styles.error]}
      >
        <Icon
          name={isError ? 'warning' : 'check'}
          color="ink"
          size={isSlim ? 16 : 20}
        />
        <Text
          variant={isSlim ? 'label' : 'name'}
          color="ink"
          style={styles.message}
        >
          {message}
        </Text>
      </Row>
    </View>
  );
}

/** Times a toast, and draws it while a sheet or dialog covers the screen's own spot. */
function TimedToast(toast: Toast) {
  const top = useSafeAreaInsets().top + OVERLAY_DROP;
  useEffect(() => {
    const timers = [
      setTimeout(() => useToast.setState({ isSettled: true }), SETTLE_MS),
      setTimeout(hideToast, readingTimeMs(toast.message)),
    ];
    return () => timers.forEach(clearTimeout);
  }, [toast.message]);
  // A form that closes with the toast counts as open until this first drawing is over.
  const [isMounted, setMounted] = useState(false);
  useLayoutEffect(() => setMounted(true), []);

  return useIsOverlayOpen() && isMounted && <Lane {...toast} place={{ top }} />;
}

export function ToastView() {
  const toast = useToast(state => state.toast);
  return toast && <TimedToast key={toast.id} {...toast} />;
}

type SpotProps = { edge: 'top' | 'bottom' };

function ToastAtEdge({ edge, ...toast }: Toast & SpotProps) {
  // On its side, a screen keeps its buttons on the right.
  const alignItems = useLayout().isLandscape ? 'flex-start' : 'center';
  return (
    !useIsOverlayOpen() && (
      <Lane
        {...toast}
        isSlim={edge === 'top'}
        place={{ [edge]: 0, alignItems }}
      />
    )
  );
}

/** Where a screen shows toasts: over one edge of the view that holds this. They take no touch. */
export function ToastSpot({ edge }: SpotProps) {
  const route = use(NavigationRouteContext);
  const toast = useToast(
    state => (!route || route.key === state.screenKey) && state.toast,
  );
  return toast && <ToastAtEdge key={toast.id} {...toast} edge={edge} />;
}

const useStyles = makeStyles(colors => ({
  lane: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    pointerEvents: 'none',
  },
  toast: {
    ...solidShadow(colors.ink),
    maxWidth: '100%',
    width: 360,
    paddingHorizontal: space.md,
    paddingVertical: space.sm + 2,
    borderWidth: size.frame,
    borderColor: colors.ink,
    borderRadius: radius.control,
    backgroundColor: colors.signal,
  },
  slimLane: { marginTop: -space.xs, paddingHorizontal: 0, paddingVertical: 0 },
  slim: { width: 'auto', paddingHorizontal: space.sm, paddingVertical: 2 },
  error: { backgroundColor: colors.alarm },
  message: { flexShrink: 1 },
}));

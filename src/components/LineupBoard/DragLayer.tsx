import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { makeStyles, PlayerToken, radius } from '../../design-system';
import { useBoard, useBoardState } from './boardContext';
import { LIFT } from './createBoard';
import { zoneAt } from './dropZones';

const TOKEN = { width: 136, height: 52 };
const RING = 5;

function DraggedToken() {
  const dragged = useBoardState(state => state.dragged);
  const hovered = useBoardState(state => state.hovered);
  return dragged?.person ? (
    <PlayerToken shirt={dragged.person} height={TOKEN.height}>
      {hovered?.key === dragged.key ? '' : hovered?.caption}
    </PlayerToken>
  ) : null;
}

/** The token under the finger and the ring round its target, both moved on the UI thread. */
export function DragLayer() {
  const styles = useStyles();
  const { state, spots, zones, fingerX, fingerY } = useBoard();
  const targetKey = useDerivedValue(
    () => zoneAt(zones.get(), fingerX.get(), fingerY.get())?.key ?? '',
  );
  const hover = (key: string) => state.setState({ hovered: spots.get(key) });
  useAnimatedReaction(
    () => targetKey.get(),
    key => scheduleOnRN(hover, key),
  );
  const ring = useAnimatedStyle(() => {
    const zone = zones.get().find(({ key }) => key === targetKey.get());
    return zone
      ? {
          opacity: 1,
          width: zone.width + 2 * RING,
          height: zone.height + 2 * RING,
          transform: [
            { translateX: zone.x - RING },
            { translateY: zone.y - RING },
          ],
        }
      : { opacity: 0 };
  });
  const token = useAnimatedStyle(() => ({
    transform: [
      { translateX: fingerX.get() - TOKEN.width / 2 },
      { translateY: fingerY.get() - TOKEN.height / 2 - LIFT },
      { rotate: '-4deg' },
    ],
  }));
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <Animated.View style={[styles.ring, ring]} />
      <Animated.View testID="dragged" style={[styles.token, token]}>
        <DraggedToken />
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  layer: { pointerEvents: 'none', overflow: 'hidden' },
  ring: {
    position: 'absolute',
    borderWidth: RING,
    borderColor: colors.signal,
    borderRadius: radius.control + RING,
  },
  token: { position: 'absolute', ...TOKEN },
}));

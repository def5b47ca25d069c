import type { GestureResponderEvent } from 'react-native';

const WITHIN_MS = 350;
const WITHIN_POINTS = 20;

// One memory for the whole app, so that a second tap cannot land on what the first one opened.
let lastTap: ReturnType<typeof tapOf>;

export type TapHandlers = {
  onPress?: () => void;
  /** Every tap counts, as on a stepper. */
  repeatable?: boolean;
  /** Called instead of `onPress` for each tap that follows too soon. */
  onSwallowedTap?: () => void;
};

/** A press from a keyboard or a screen reader has no place, and always counts. */
function tapOf(event?: GestureResponderEvent) {
  const point = event?.nativeEvent.changedTouches?.[0] ?? event?.nativeEvent;
  if (!event || !point?.pageX) {
    return undefined;
  }
  // A phone stamps the event when JavaScript gets to it, and the touch when it happened.
  // A browser's click has only the one time, which is the touch's.
  const at = point.timestamp ?? event.timeStamp;
  return { x: point.pageX, y: point.pageY, at };
}

/** Typing or dragging between two taps shows that they were separate. */
export function forgetTap() {
  lastTap = undefined;
}

/** A press handler that acts once for a burst of taps on one spot, however long. */
export const guardTap =
  ({ onPress, repeatable, onSwallowedTap }: TapHandlers) =>
  (event?: GestureResponderEvent) => {
    const tap = tapOf(event);
    if (
      tap &&
      lastTap &&
      Math.abs(tap.at - lastTap.at) < WITHIN_MS &&
      Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) < WITHIN_POINTS
    ) {
      lastTap = tap;
      onSwallowedTap?.();
      return;
    }
    lastTap = repeatable ? undefined : tap;
    onPress?.();
  };

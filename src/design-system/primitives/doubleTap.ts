import type { GestureResponderEvent } from 'react-native';

const WITHIN_MS = 350;
const WITHIN_POINTS = 20;

// One memory for the whole app, so that a second tap cannot land on what the first one opened.
let lastTap: { x: number; y: number; at: number } | undefined;

export type TapHandlers = {
  onPress?: () => void;
  /** Every tap counts, as on a stepper. */
  repeatable?: boolean;
  /** Called instead of `onPress` for the second half of a double tap. */
  onEcho?: () => void;
};

/** Typing or dragging between two taps shows that they were separate. */
export function forgetTap() {
  lastTap = undefined;
}

/** A press handler that acts once for a double tap. */
export const guardTap =
  ({ onPress, repeatable, onEcho }: TapHandlers) =>
  (event?: GestureResponderEvent) => {
    // A press from a keyboard or a screen reader has no place, and always counts.
    const tap = event?.nativeEvent.pageX
      ? {
          x: event.nativeEvent.pageX,
          y: event.nativeEvent.pageY,
          at: event.timeStamp,
        }
      : undefined;
    if (
      tap &&
      lastTap &&
      Math.abs(tap.at - lastTap.at) < WITHIN_MS &&
      Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) < WITHIN_POINTS
    ) {
      onEcho?.();
      return;
    }
    lastTap = repeatable ? undefined : tap;
    onPress?.();
  };

import { useMemo, useRef } from 'react';
import {
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { useBoard, useBoardState, useSpot, type Spot } from './boardContext';

/** A tap may wander this far before it becomes a drag; Android starts scrolling at 8. */
const SLOP = 6;

/**
 * Makes a slot or seat something to tap, drag and drop on.
 * On a bench that scrolls, sideways movement is left to the scroll.
 */
export function usePlace(spot: Spot, scrolls = false) {
  const { key } = spot;
  const { heldKey, fingerX, fingerY, tap, pickUp, drop } = useBoard();
  const ref = useSpot(spot);
  const isSelected = useBoardState(({ selected }) => selected?.key === key);
  const isDragged = useBoardState(({ dragged }) => dragged?.key === key);
  const hasMoved = useRef(false);
  const enabled = spot.person !== undefined;

  const config = useMemo((): PanGestureConfig => {
    const begin = () => {
      hasMoved.current = true;
      pickUp(key);
    };
    const follow = (finger: { absoluteX: number; absoluteY: number }) => {
      'worklet';
      if (heldKey.get() === key) {
        fingerX.set(finger.absoluteX);
        fingerY.set(finger.absoluteY);
      }
    };
    return {
      testID: `drag-${key}`,
      enabled,
      maxPointers: 1,
      activeOffsetY: [-SLOP, SLOP],
      ...(scrolls
        ? { failOffsetX: [-4 * SLOP, 4 * SLOP] }
        : { activeOffsetX: [-SLOP, SLOP] }),
      onActivate: finger => {
        'worklet';
        heldKey.set(key);
        follow(finger);
        scheduleOnRN(begin);
      },
      onUpdate: follow,
      onDeactivate: ({ absoluteX, absoluteY, canceled }) => {
        'worklet';
        if (heldKey.get() === key) {
          scheduleOnRN(drop, absoluteX, absoluteY, canceled);
        }
      },
    };
  }, [key, enabled, scrolls, heldKey, fingerX, fingerY, pickUp, drop]);

  return {
    gesture: usePanGesture(config),
    isSelected,
    isDragged,
    touch: {
      ref,
      accessibilityHint: 'Select two places to exchange their players',
      onPressIn: () => {
        hasMoved.current = false;
      },
      onPress: () => {
        if (!hasMoved.current) {
          tap(key);
        }
        hasMoved.current = false;
      },
    },
  };
}

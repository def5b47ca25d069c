import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { useBoard } from './boardContext';

/** A tap may wander this far before it becomes a drag; Android starts scrolling at 8. */
const SLOP = 6;

type Props = {
  spotKey: string;
  /** On a bench that scrolls, sideways movement is left to the scroll. */
  scrolls: boolean;
};

/** Lies over a player, and follows the finger on the UI thread. */
export const DragSurface = memo(({ spotKey, scrolls }: Props) => {
  const { heldKey, fingerX, fingerY, pickUp, drop } = useBoard();
  const config = useMemo((): PanGestureConfig => {
    const follow = (finger: { absoluteX: number; absoluteY: number }) => {
      'worklet';
      if (heldKey.get() === spotKey) {
        fingerX.set(finger.absoluteX);
        fingerY.set(finger.absoluteY);
      }
    };
    return {
      testID: `drag-${spotKey}`,
      maxPointers: 1,
      activeOffsetY: [-SLOP, SLOP],
      ...(scrolls
        ? { failOffsetX: [-4 * SLOP, 4 * SLOP] }
        : { activeOffsetX: [-SLOP, SLOP] }),
      onActivate: finger => {
        'worklet';
        heldKey.set(spotKey);
        follow(finger);
        scheduleOnRN(pickUp, spotKey);
      },
      onUpdate: follow,
      onDeactivate: ({ absoluteX, absoluteY, canceled }) => {
        'worklet';
        if (heldKey.get() === spotKey) {
          scheduleOnRN(drop, absoluteX, absoluteY, canceled);
        }
      },
    };
  }, [spotKey, scrolls, heldKey, fingerX, fingerY, pickUp, drop]);
  return (
    <GestureDetector
      gesture={usePanGesture(config)}
      touchAction={scrolls ? 'pan-x' : 'none'}
    >
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});

import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useBoard } from './boardContext';

/** A tap may wander this far before it becomes a drag; Android starts scrolling at 8. */
const SLOP = 6;

type Props = {
  name: 'court' | 'bench';
  /** On a bench that scrolls, sideways movement is left to the scroll. */
  scrolls?: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

/**
 * One gesture for all the players in it, which follows the finger on the UI thread.
 * A touch between them passes through, and can scroll the page.
 */
export function DragArea({ name, scrolls, style, children }: Props) {
  const { heldArea, fingerX, fingerY, pickUp, drop } = useBoard();
  const landed = useSharedValue({ x: 0, y: 0 });
  const follow = (finger: { absoluteX: number; absoluteY: number }) => {
    'worklet';
    if (heldArea.get() === name) {
      fingerX.set(finger.absoluteX);
      fingerY.set(finger.absoluteY);
    }
  };
  const pan = usePanGesture({
    testID: `drag-${name}`,
    maxPointers: 1,
    activeOffsetY: [-SLOP, SLOP],
    activeOffsetX: scrolls ? undefined : [-SLOP, SLOP],
    failOffsetX: scrolls ? [-4 * SLOP, 4 * SLOP] : undefined,
    onBegin: ({ absoluteX, absoluteY }) => {
      'worklet';
      landed.set({ x: absoluteX, y: absoluteY });
    },
    onActivate: finger => {
      'worklet';
      heldArea.set(name);
      follow(finger);
      scheduleOnRN(pickUp, landed.get().x, landed.get().y);
    },
    onUpdate: follow,
    onDeactivate: ({ absoluteX, absoluteY, canceled }) => {
      'worklet';
      if (heldArea.get() === name) {
        scheduleOnRN(drop, absoluteX, absoluteY, canceled);
      }
    },
  });
  return (
    <GestureDetector gesture={pan} touchAction={scrolls ? 'pan-x' : 'none'}>
      <View collapsable={false} style={[styles.area, style]}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { pointerEvents: 'box-none' } });

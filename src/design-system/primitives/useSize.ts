import { useLayoutEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { ViewRef } from './Touchable';

export type Size = { width: number; height: number };

/** A view's size, measured before the first paint. Spread `measured` on the view. */
export function useSize(initial: Size) {
  const ref = useRef<ViewRef>(null);
  const [size, setSize] = useState(initial);
  const update = (next?: Partial<Size>) => {
    const width = Math.round(next?.width ?? 0);
    const height = Math.round(next?.height ?? 0);
    // A hidden screen measures as nothing, and keeps the size that it had.
    setSize(old =>
      width === 0 || (old.width === width && old.height === height)
        ? old
        : { width, height },
    );
  };
  useLayoutEffect(() => {
    update({
      width: ref.current?.offsetWidth,
      height: ref.current?.offsetHeight,
    });
  }, []);
  const onLayout = (event: LayoutChangeEvent) =>
    update(event.nativeEvent.layout);
  return { size, measured: { ref, onLayout } };
}

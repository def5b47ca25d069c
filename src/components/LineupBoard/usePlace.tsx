import { useMemo } from 'react';
import { AfterFirstPaint } from '../../design-system';
import { useBoard, useBoardState, useSpot, type Spot } from './boardContext';
import { DragSurface } from './DragSurface';

/**
 * Makes a slot or seat something to tap, drag and drop on.
 * Spread `touch` on its Touchable, and put `surface` last inside it.
 */
export function usePlace(spot: Spot, scrolls = false) {
  const { key } = spot;
  const { tap } = useBoard();
  const surface = useMemo(
    () => (
      <AfterFirstPaint>
        <DragSurface spotKey={key} scrolls={scrolls} />
      </AfterFirstPaint>
    ),
    [key, scrolls],
  );
  return {
    touch: {
      ref: useSpot(spot),
      accessibilityHint: 'Select two places to exchange their players',
      onPress: () => tap(key),
    },
    surface: spot.person && surface,
    isSelected: useBoardState(({ selected }) => selected?.key === key),
    isDragged: useBoardState(({ dragged }) => dragged?.key === key),
  };
}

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
  const { tap, pickUp } = useBoard();
  const ref = useSpot(spot);
  const isSelected = useBoardState(({ selected }) => selected?.key === key);
  const isDragged = useBoardState(({ dragged }) => dragged?.key === key);

  const { touch, surface } = useMemo(() => {
    let hasMoved = false;
    const onPickUp = () => {
      hasMoved = true;
      pickUp(key);
    };
    return {
      surface: (
        <AfterFirstPaint>
          <DragSurface spotKey={key} scrolls={scrolls} onPickUp={onPickUp} />
        </AfterFirstPaint>
      ),
      touch: {
        ref,
        accessibilityHint: 'Select two places to exchange their players',
        onPressIn: () => {
          hasMoved = false;
        },
        onPress: () => {
          if (!hasMoved) {
            tap(key);
          }
          hasMoved = false;
        },
      },
    };
  }, [key, scrolls, ref, tap, pickUp]);

  return { touch, surface: spot.person && surface, isSelected, isDragged };
}

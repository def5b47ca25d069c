import { t } from '@lingui/core/macro';
import { useBoard, useBoardState, useSpot, type Spot } from './boardContext';
import { DragSurface } from './DragSurface';

/**
 * Makes a slot or seat something to tap, drag and drop on.
 * Spread `touch` on its Touchable, and put `surface` last inside it.
 */
export function usePlace(spot: Spot, scrolls = false) {
  const { key } = spot;
  const { tap } = useBoard();

  return {
    touch: {
      ref: useSpot(spot),
      accessibilityHint: t`Select two places to exchange their players`,
      onPress: () => tap(key),
    },
    surface: spot.person && <DragSurface spotKey={key} scrolls={scrolls} />,
    isSelected: useBoardState(({ selected }) => selected?.key === key),
    isDragged: useBoardState(({ dragged }) => dragged?.key === key),
  };
}

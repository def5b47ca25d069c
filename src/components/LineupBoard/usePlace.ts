import { t } from '@lingui/core/macro';
import { useBoard, useBoardState, useSpot, type Spot } from './boardContext';

/** Makes a slot or seat something to tap, drag and drop on. Spread `touch` on its Touchable. */
export function usePlace(spot: Spot) {
  const { key } = spot;
  const { tap } = useBoard();

  return {
    touch: {
      ref: useSpot(spot),
      accessibilityHint: t`Select two places to exchange their players`,
      onPress: () => tap(key),
    },
    isSelected: useBoardState(({ selected }) => selected?.key === key),
    isDragged: useBoardState(({ dragged }) => dragged?.key === key),
  };
}

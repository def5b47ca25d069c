import { Fragment, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import type { Slot } from '../../domain/match';
import { useSize, type Size } from '../primitives/useSize';
import { inkFrame, makeStyles, useTheme } from '../themes/theme';
import { radius } from '../tokens/measures';
import { courtLayout, lineInset } from './courtLayout';

/** From the far end, as a screen reader should meet them. */
const READING_ORDER: Slot[] = ['PIV', 'LW', 'RW', 'DEF', 'GK'];

function Lines({ width, height }: Size) {
  const { colors } = useTheme();
  const inset = lineInset({ width, height });
  const [middle, foot] = [width / 2, height - inset];
  const area = { x: Math.min(width * 0.34, height * 0.62), y: height * 0.3 };
  const circle = Math.min(width, height) * 0.06;
  const line = { stroke: colors.courtLine, strokeWidth: 2, fill: 'none' };
  return (
    <Svg
      width={width}
      height={height}
      style={StyleSheet.absoluteFill}
      aria-hidden
    >
      <Path
        {...line}
        fill={colors.courtArea}
        d={`M${middle - area.x} ${foot} a${area.x * 0.8} ${area.y} 0 0 1 ${area.x * 0.8} ${-area.y} h${area.x * 0.4} a${area.x * 0.8} ${area.y} 0 0 1 ${area.x * 0.8} ${area.y}`}
      />
      <Path
        {...line}
        d={`M${middle - circle} ${inset} a${circle} ${circle} 0 0 0 ${2 * circle} 0`}
      />
      <Rect
        {...line}
        x={inset}
        y={inset}
        width={width - 2 * inset}
        height={foot - inset}
      />
      <Circle cx={middle} cy={height * 0.47} r={2.5} fill={colors.white} />
    </Svg>
  );
}

type Props = {
  /** Draws a slot's token, to fill a box of this height. */
  renderSlot: (slot: Slot, height: number) => ReactNode;
  /** Wraps the five slots. */
  Slots?: ComponentType<{ children: ReactNode }>;
  style?: StyleProp<ViewStyle>;
};

/** Our half of the court, with the diamond's five slots. It takes the size that it is given. */
export function Court({ renderSlot, Slots = Fragment, style }: Props) {
  const styles = useStyles();
  const { size, measured } = useSize({ width: 340, height: 320 });
  const boxes = courtLayout(size);
  return (
    <View style={[styles.court, style]}>
      <View {...measured} style={StyleSheet.absoluteFill}>
        <Lines {...size} />
        <Slots>
          {READING_ORDER.map(slot => (
            <View
              key={slot}
              testID={`slot-${slot}`}
              style={[styles.slot, boxes[slot]]}
            >
              {renderSlot(slot, boxes[slot].height)}
            </View>
          ))}
        </Slots>
      </View>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  court: {
    ...inkFrame(colors),
    minHeight: 150,
    borderRadius: radius.card,
    backgroundColor: colors.court,
  },
  slot: { position: 'absolute' },
}));

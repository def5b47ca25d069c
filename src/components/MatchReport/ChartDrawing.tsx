import Svg, { Path, Text } from 'react-native-svg';
import { fonts, useTheme } from '../../design-system';
import { LABEL_SIZE, type Drawing } from '../../presenters/charts/drawing';

/** Decoration only: whatever holds a drawing carries the words. */
export function ChartDrawing({ width, height, shapes, labels }: Drawing) {
  const { colors } = useTheme();
  return (
    <Svg width={width} height={height} aria-hidden>
      {shapes.map(({ d, fill, stroke, strokeWidth, dashes }, index) => (
        <Path
          key={index}
          d={d}
          fill={fill ? colors[fill] : 'none'}
          stroke={stroke && colors[stroke]}
          strokeWidth={strokeWidth}
          strokeDasharray={dashes}
        />
      ))}
      {labels.map(({ x, y, text, anchor }, index) => (
        <Text
          key={index}
          x={x}
          y={y}
          textAnchor={anchor}
          fontFamily={fonts.condensed}
          fontSize={LABEL_SIZE}
          fill={colors.textSecond}
        >
          {text}
        </Text>
      ))}
    </Svg>
  );
}

import Svg, { Circle, Polygon, Rect } from 'react-native-svg';
import { useTheme } from '../themes/theme';
import { lightColors } from '../tokens/colors';

/** The app's mark: the diamond formation, four dots and a keeper. */
export function RomboMark({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect
        x={1}
        y={1}
        width={98}
        height={98}
        rx={22}
        fill={colors.slab}
        stroke={colors.slabEdge}
        strokeWidth={2}
      />
      <Polygon
        points="50,18 76,42 50,66 24,42"
        fill={lightColors.court}
        stroke={colors.onSlab}
        strokeWidth={3}
      />
      <Circle cx={50} cy={18} r={7} fill={colors.signal} />
      <Circle cx={24} cy={42} r={7} fill={colors.onSlab} />
      <Circle cx={76} cy={42} r={7} fill={colors.onSlab} />
      <Circle cx={50} cy={66} r={7} fill={colors.onSlab} />
      <Circle cx={50} cy={85} r={6} fill={colors.actionOnSlab} />
    </Svg>
  );
}

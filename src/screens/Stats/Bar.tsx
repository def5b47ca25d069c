import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { space, Text, useTheme, type ColorRole } from '../../design-system';

const HEIGHT = 20;
const DIGIT_WIDTH = 12;

type Props = {
  count: number;
  /** The count that fills the width. */
  most: number;
  color: ColorRole;
  leftwards?: boolean;
};

const Block = memo(({ color }: Pick<Props, 'color'>) => {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height={HEIGHT}>
      <Rect
        width="100%"
        height="100%"
        fill={colors[color]}
        stroke={colors.ink}
        strokeWidth={2.5}
      />
    </Svg>
  );
});

/** One bar of a chart, with its count at its end. */
export function Bar({ count, most, color, leftwards }: Props) {
  const width = String(most).length * DIGIT_WIDTH + space.md;
  return (
    <View style={[styles.track, leftwards && styles.leftwards]}>
      {count > 0 && (
        <View style={{ flex: count }}>
          <Block color={color} />
        </View>
      )}
      <Text
        variant="figureSmall"
        color={count > 0 ? 'text' : 'textSecond'}
        align={leftwards ? 'right' : undefined}
        style={[styles.count, { width }]}
      >
        {count}
      </Text>
      <View style={{ flex: most - count }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  leftwards: { flexDirection: 'row-reverse' },
  count: { paddingHorizontal: space.md / 2 },
});

import { StyleSheet } from 'react-native';
import { Text } from '../primitives/Text';
import { useTheme } from '../themes/theme';
import type { ColorRole } from '../tokens/colors';
import { radius } from '../tokens/measures';

type Props = {
  label: string;
  fill?: ColorRole;
  color?: ColorRole;
  large?: boolean;
  small?: boolean;
};

export function Tag({
  label,
  fill = 'inset',
  color = 'textSecond',
  large,
  small,
}: Props) {
  const { colors } = useTheme();
  return (
    <Text
      variant="tag"
      maxFontSizeMultiplier={large ? 1.3 : 1}
      color={color}
      style={[
        styles.tag,
        large && styles.large,
        small && styles.small,
        { backgroundColor: colors[fill] },
      ]}
    >
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: 4,
    borderRadius: radius.tag,
    flexShrink: 0,
  },
  large: { fontSize: 14, lineHeight: 22, paddingHorizontal: 6 },
  small: { fontSize: 11, lineHeight: 12, paddingHorizontal: 3 },
});

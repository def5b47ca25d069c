import { StyleSheet } from 'react-native';
import { Icon } from '../primitives/Icon';
import type { IconName } from '../primitives/icons';
import { Text } from '../primitives/Text';
import { Touchable, type TouchableProps } from '../primitives/Touchable';
import type { ColorRole } from '../tokens/colors';
import { size, space } from '../tokens/measures';

type Props = TouchableProps & {
  label: string;
  icon?: IconName;
  color?: ColorRole;
};

/** A button with no frame, for a section's own action. */
export function LinkButton({ icon, color = 'action', style, ...props }: Props) {
  const ink = props.disabled ? 'textSecond' : color;
  return (
    <Touchable {...props} style={[styles.link, style]}>
      {icon && <Icon name={icon} size={18} color={ink} />}
      <Text variant="button" color={ink} numberOfLines={1} style={styles.text}>
        {props.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: size.touch,
    minWidth: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  text: { fontSize: 16 },
});

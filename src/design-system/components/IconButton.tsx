import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../primitives/Icon';
import type { IconName } from '../primitives/icons';
import { Touchable, type TouchableProps } from '../primitives/Touchable';
import type { ColorRole } from '../tokens/colors';
import { size } from '../tokens/measures';

type Props = TouchableProps & {
  label: string;
  icon: IconName;
  color?: ColorRole;
};

export const IconButton = memo(({ icon, color, style, ...props }: Props) => (
  <Touchable
    {...props}
    style={[styles.button, props.disabled && styles.disabled, style]}
  >
    <Icon name={icon} size={22} color={color} />
  </Touchable>
));

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
});

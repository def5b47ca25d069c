import type { ComponentRef, ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { sunk } from '../themes/theme';
import { guardTap, type TapHandlers } from './doubleTap';

export type ViewRef = ComponentRef<typeof View>;

export type TouchableProps = TapHandlers &
  Omit<PressableProps, 'onPress' | 'style' | 'children'> & {
    /** What a screen reader says; without it, the text inside. */
    label?: string;
    /** How it shows a press: by dimming, or by sinking into its shadow. */
    feedback?: 'dim' | 'sink';

    style?: StyleProp<ViewStyle>;
    ref?: Ref<ViewRef>;
    children?: ReactNode;
  };

export function Touchable({
  label,
  feedback = 'dim',
  onPress,
  onSwallowedTap,
  repeatable,

  style,
  ...props
}: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...props}
      onPress={guardTap({ onPress, onSwallowedTap, repeatable })}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
    />
  );
}

const styles = StyleSheet.create({ dim: { opacity: 0.6 }, sink: sunk });

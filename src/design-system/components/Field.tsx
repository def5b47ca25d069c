import type { ReactNode, Ref } from 'react';
import {
  View,
  type StyleProp,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { Chevron } from '../primitives/Chevron';
import { Icon } from '../primitives/Icon';
import type { IconName } from '../primitives/icons';
import { Text } from '../primitives/Text';
import type { ViewRef } from '../primitives/Touchable';
import { inkFrame, makeStyles } from '../themes/theme';
import { radius, size, space } from '../tokens/measures';

export type FieldProps = {
  label: string;
  /** A message, or true where the message is shown elsewhere. */
  error?: string | boolean;
  style?: StyleProp<ViewStyle>;
};

export function FieldError({
  message,
  style,
}: {
  message?: string;
  style?: StyleProp<TextStyle>;
}) {
  return message ? (
    <Text
      variant="label"
      color="danger"
      role="alert"
      aria-live="polite"
      style={style}
    >
      {message}
    </Text>
  ) : null;
}

/** A control with its label above and its error below. */
export function Field({
  label,
  error,
  style,
  errorStyle,
  ref,
  children,
}: FieldProps & {
  errorStyle?: StyleProp<TextStyle>;
  ref?: Ref<ViewRef>;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View ref={ref} style={[styles.field, style]}>
      {label ? (
        <Text
          variant="eyebrow"
          color="textSecond"
          numberOfLines={1}
          aria-hidden
        >
          {label}
        </Text>
      ) : null}
      {children}
      {typeof error === 'string' && (
        <FieldError message={error} style={errorStyle} />
      )}
    </View>
  );
}

type FaceProps = { text: string; isBlank?: boolean; icon: IconName };

/** Looks like a text field, for controls that open something. */
export function FieldFace({ text, isBlank, icon }: FaceProps) {
  const styles = useStyles();
  return (
    <View style={styles.face}>
      <Text color={isBlank ? 'textSecond' : 'text'} numberOfLines={1}>
        {text}
      </Text>
      <Icon name={icon} size={18} />
    </View>
  );
}

/** Looks like a text field, and opens a list. Its child takes the touch, and carries the words. */
export function MenuFace({
  text,
  isBlank,
  children,
}: Omit<FaceProps, 'icon'> & { children: ReactNode }) {
  return (
    <View style={useStyles().face}>
      <Text
        color={isBlank ? 'textSecond' : 'text'}
        numberOfLines={1}
        aria-hidden
      >
        {text}
      </Text>
      <Chevron points="down" />
      {children}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  field: { gap: space.xs },
  face: {
    ...inkFrame(colors),
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
}));

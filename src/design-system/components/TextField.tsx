import { use, useRef, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { forgetTap } from '../primitives/doubleTap';
import type { ViewRef } from '../primitives/Touchable';
import { makeStyles, useTheme } from '../themes/theme';
import { radius, size, space } from '../tokens/measures';
import { fonts, typography } from '../tokens/typography';
import { Field, type FieldProps } from './Field';
import { FieldInUse } from './fieldInUse';

export type TextFieldProps = FieldProps &
  Omit<ComponentProps<typeof TextInput>, keyof FieldProps> & {
    /** A control inside the field's right end. */
    accessory?: ReactNode;
    /** For a card's row, whose own words and frame stand in for the field's. */
    frameless?: boolean;
    /** One large figure, which the form's title names. */
    asFigure?: boolean;
    /** A field of many lines scrolls at this height instead of growing. */
    height?: number;
  };

export function TextField({
  label,
  error,
  style,
  accessory,
  frameless,
  asFigure,
  height,
  onChangeText,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const field = useRef<ViewRef>(null);
  const inUse = use(FieldInUse);
  return (
    <Field
      ref={field}
      label={frameless || asFigure ? '' : label}
      error={error}
      errorStyle={frameless && styles.indented}
      style={style}
    >
      <View>
        <TextInput
          mode="outlined"
          aria-label={label}
          autoCorrect={false}
          disableFullscreenUI
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textSecond}
          maxFontSizeMultiplier={asFigure ? 1 : undefined}
          {...input}
          error={Boolean(error)}
          onChangeText={text => {
            forgetTap();
            onChangeText?.(text);
          }}
          onFocus={event => {
            inUse?.enter(field);
            onFocus?.(event);
          }}
          onBlur={event => {
            inUse?.leave(field);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            !input.multiline && styles.oneLine,
            frameless && styles.largeInput,
            asFigure && styles.figureInput,
          ]}
          contentStyle={[
            styles.text,
            frameless && Boolean(input.value) && styles.boldText,
            asFigure && styles.figure,
            input.multiline && styles.manyLines,
            height !== undefined && { minHeight: height, maxHeight: height },
            Boolean(accessory) && styles.besideAccessory,
          ]}
          outlineStyle={frameless ? styles.noOutline : styles.outline}
        />
        {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
      </View>
    </Field>
  );
}

const useStyles = makeStyles(colors => ({
  input: { backgroundColor: colors.card, fontSize: 16 },
  oneLine: { height: size.control },
  manyLines: { minHeight: 96, paddingTop: space.md, paddingBottom: space.md },
  text: { fontFamily: fonts.medium, minWidth: 0 },
  besideAccessory: { marginRight: space.xxl },
  accessory: { position: 'absolute', top: 0, right: 0 },
  largeInput: { backgroundColor: 'transparent', fontSize: 18 },
  boldText: { fontFamily: fonts.bold },
  figureInput: { height: 72, fontSize: typography.score.fontSize },
  figure: { ...typography.score, lineHeight: undefined, textAlign: 'center' },
  indented: {
    marginLeft: space.lg,
    marginTop: -space.md,
    marginBottom: space.sm,
  },
  noOutline: { borderWidth: 0 },
  outline: { borderWidth: size.frame, borderRadius: radius.control },
}));

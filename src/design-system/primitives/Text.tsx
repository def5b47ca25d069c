import mapValues from 'lodash/mapValues';
import { memo } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { makeStyles } from '../themes/theme';
import type { ColorRole } from '../tokens/colors';
import { typography, type TextVariant } from '../tokens/typography';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'center' | 'right';
};

/** Most words on a screen stay the same when it is redrawn. */
export const Text = memo(
  ({ variant = 'body', color = 'text', align, style, ...props }: Props) => {
    const inks = useInks();
    return (
      <NativeText
        maxFontSizeMultiplier={largestScale(variant)}
        {...props}
        style={[
          faces[variant],
          inks[color],
          align && styles[align],
          props.numberOfLines ? styles.shrinks : undefined,
          style,
        ]}
      />
    );
  },
);

/** Reading text follows the system's size furthest; figures that are large already do not grow. */
function largestScale(variant: TextVariant) {
  if (typography[variant].fontSize >= 30) {
    return 1;
  }
  return variant === 'body' || variant === 'caption' ? 2 : 1.3;
}

const faces = StyleSheet.create(typography);
const useInks = makeStyles(colors => mapValues(colors, color => ({ color })));
const styles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  shrinks: { flexShrink: 1 },
});

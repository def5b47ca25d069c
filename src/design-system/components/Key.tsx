import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../primitives/Text';
import { Touchable, type TouchableProps } from '../primitives/Touchable';
import { size, space } from '../tokens/measures';
import { TONES, useBlockStyles, type Tone } from './tones';

type Props = TouchableProps & {
  label: string;
  /** What is printed on it, where that differs from its spoken name. */
  text?: string;
  tone?: Tone;
  /** An icon or a card, before the words. */
  mark?: ReactNode;
  large?: boolean;
  /** Its cell has no room to spare, so long words are set smaller. */
  narrow?: boolean;
};

const FULL_SIZE_LETTERS = { marked: 6, plain: 7, large: 14 };

/** A button for entries during play: it fills its cell, and is far cheaper to draw than Paper's. */
export function Key({
  label,
  text = label,
  tone = 'plain',
  mark,
  large,
  narrow,
  style,
  ...props
}: Props) {
  const blocks = useBlockStyles();
  const face = large ? 'large' : mark ? 'marked' : 'plain';
  const isLong =
    narrow &&
    text.split('\n').some(line => line.length > FULL_SIZE_LETTERS[face]);
  return (
    <Touchable
      {...props}
      label={label}
      feedback="sink"
      style={[blocks[props.disabled ? 'disabled' : tone], styles.key, style]}
    >
      {mark}
      <Text
        variant={large ? 'title' : 'button'}
        color={props.disabled ? 'textSecond' : TONES[tone].text}
        align="center"
        maxFontSizeMultiplier={1}
        selectable={false}
        style={[!large && styles.text, isLong && tighter[face]]}
      >
        {text}
      </Text>
    </Touchable>
  );
}

const tighter = StyleSheet.create({
  marked: { fontSize: 14, letterSpacing: 0 },
  plain: { fontSize: 16, letterSpacing: 0 },
  large: { fontSize: 19, letterSpacing: 0 },
});

const styles = StyleSheet.create({
  key: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  text: { fontSize: 17, lineHeight: 18, letterSpacing: 0.2 },
});

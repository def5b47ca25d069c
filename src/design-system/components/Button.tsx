import { memo, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import useLatestCallback from 'use-latest-callback';
import { guardTap } from '../primitives/doubleTap';
import { Icon } from '../primitives/Icon';
import type { IconName } from '../primitives/icons';
import { sunk, useTheme } from '../themes/theme';
import { radius, size, space } from '../tokens/measures';
import { typography } from '../tokens/typography';
import { TONES, useBlockStyles, type Tone } from './tones';

type Props = {
  label: string;
  /** What is printed on it, where that is shorter than its spoken name. */
  text?: string;
  onPress: () => void;
  tone?: Tone;
  icon?: IconName;
  /** Shown after the label, and left out of its spoken name. */
  note?: string;
  disabled?: boolean;
  busy?: boolean;
  /** Its share of a row's width. */
  flex?: number;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

type FaceProps = Omit<Props, 'flex' | 'style'> & {
  onHold: (isHeld: boolean) => void;
};

/** Paper's is slow to draw, so it is left alone until what it shows changes. */
const Face = memo(
  ({
    label,
    text = label,
    onPress,
    onHold,
    tone = 'plain',
    icon,
    note,
    disabled,
    busy,
    testID,
  }: FaceProps) => {
    const { colors } = useTheme();
    const ink = disabled ? 'textSecond' : TONES[tone].text;
    const drawIcon = icon && (() => <Icon name={icon} size={18} color={ink} />);
    return (
      <PaperButton
        compact
        accessibilityLabel={label}
        testID={testID}
        icon={drawIcon}
        loading={busy}
        disabled={disabled || busy}
        onPress={guardTap({ onPress })}
        onPressIn={() => onHold(true)}
        onPressOut={() => onHold(false)}
        rippleColor="transparent"
        maxFontSizeMultiplier={1.15}
        style={styles.button}
        contentStyle={styles.content}
        labelStyle={[styles.label, { color: colors[ink] }]}
      >
        {note ? `${text} · ${note}` : text}
      </PaperButton>
    );
  },
);

export function Button({ flex, style, onPress, ...face }: Props) {
  const [isHeld, setHeld] = useState(false);
  const blocks = useBlockStyles();
  const { disabled, tone = 'plain' } = face;
  const press = useLatestCallback(onPress);
  return (
    <View
      style={[
        blocks[disabled ? 'disabled' : tone],
        isHeld && styles.pressed,
        { flex },
        style,
      ]}
    >
      <Face {...face} onPress={press} onHold={setHeld} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.tag },
  content: { minHeight: size.touch + 2, paddingHorizontal: 2 },
  label: { ...typography.button, flexShrink: 1, marginHorizontal: space.sm },
  pressed: sunk,
});

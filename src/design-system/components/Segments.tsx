import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { View } from 'react-native';
import { SegmentedButtons } from 'react-native-paper';
import useLatestCallback from 'use-latest-callback';
import { makeStyles, useTheme } from '../themes/theme';
import { radius, size, space } from '../tokens/measures';
import { typography } from '../tokens/typography';
import type { Option } from './Picker';

type Props<Value> = {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Paper's are slow to draw, so they are left alone until what they show changes. */
const Buttons = memo(({ label, options, value, onChange }: Props<string>) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const isCrowded = options.length > 3;
  return (
    <View role="tablist" aria-label={label}>
      <SegmentedButtons
        value={value}
        onValueChange={onChange}
        style={isCrowded ? styles.tightGroup : styles.group}
        buttons={options.map(option => ({
          ...option,
          accessibilityLabel: option.label,
          checkedColor: colors.onAction,
          uncheckedColor: colors.text,
          labelMaxFontSizeMultiplier: 1.15,
          labelStyle: [styles.label, isCrowded && styles.smallLabel],
          style: [styles.segment, option.value === value && styles.chosen],
        }))}
      />
    </View>
  );
}, isEqual);

export function Segments<Value extends string>({
  onChange,
  ...props
}: Props<Value>) {
  const choose = useLatestCallback((value: string) => onChange(value as Value));
  return <Buttons {...props} onChange={choose} />;
}

const useStyles = makeStyles(colors => ({
  group: { gap: space.sm },
  tightGroup: { gap: space.xs },
  smallLabel: { fontSize: 15 },
  segment: {
    minWidth: size.touch,
    borderWidth: size.frame,
    borderEndWidth: size.frame,
    borderColor: colors.hairline,
    borderRadius: radius.pill,
    borderTopLeftRadius: radius.pill,
    borderTopRightRadius: radius.pill,
    borderBottomLeftRadius: radius.pill,
    borderBottomRightRadius: radius.pill,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  chosen: { backgroundColor: colors.action, borderColor: colors.frame },
  // The line height makes a 44-point target; the margin wins back Paper's side padding.
  label: {
    ...typography.button,
    fontSize: 17,
    lineHeight: 26,
    marginHorizontal: -space.md,
    maxWidth: size.readable,
  },
}));

import { t } from '@lingui/core/macro';
import isEqual from 'fast-deep-equal';
import { memo, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import PickerSelect from 'react-native-picker-select';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import { useTheme } from '../themes/theme';
import { size, space } from '../tokens/measures';
import { MenuChip } from './Chip';
import { Field, MenuFace, type FieldProps } from './Field';

export type Option<Value> = { value: Value; label: string };

type Props<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
  /** The words for no choice. Without them, a choice is required. */
  blank?: string;
};

const NO_CHOICE = '';
const NO_PLACEHOLDER = {};

type NativeProps = {
  label: string;
  items: Option<string>[];
  value: string;
  onChange: (value: string) => void;
  isInFrame?: boolean;
};

const NativePicker = memo(
  ({ label, items, value, onChange, isInFrame }: NativeProps) => {
    const { isDark } = useTheme();
    const spoken = `${label}, ${items.find(item => item.value === value)?.label}`;
    // iOS reports each row that its wheel rests on. Only the one that it closes on is a choice.
    const [onWheel, setOnWheel] = useState<string>();
    // The library also reports the value that it has just been given.
    const choose = (next = value) => next !== value && onChange(next);
    const doneBar = {
      justifyContent: 'flex-end',
      paddingRight: useSafeAreaInsets().right + space.sm,
    } as const;
    const cover = isInFrame ? styles.overFrame : StyleSheet.absoluteFill;
    return (
      <PickerSelect
        items={items.map(item => ({ ...item, key: `:${item.value}` }))}
        value={onWheel ?? value}
        placeholder={NO_PLACEHOLDER}
        darkTheme={isDark}
        fixAndroidTouchableBug
        doneText={t`Done`}
        onOpen={() => setOnWheel(value)}
        onValueChange={next =>
          onWheel === undefined ? choose(next) : setOnWheel(next)
        }
        onClose={() => {
          setOnWheel(undefined);
          choose(onWheel);
        }}
        pickerProps={{
          accessibilityLabel: Platform.OS === 'android' ? spoken : label,
          prompt: label,
        }}
        touchableWrapperProps={{
          accessibilityLabel: spoken,
          accessibilityRole: 'button',
          importantForAccessibility: 'no',
          // Android has no container around this.
          style: Platform.OS === 'android' ? cover : styles.fill,
        }}
        style={{
          ...styles,
          viewContainer: cover,
          modalViewMiddle: doneBar,
          modalViewMiddleDark: doneBar,
        }}
      >
        <View />
      </PickerSelect>
    );
  },
  isEqual,
);

/** The platform's own picker, laid invisibly over the view that holds it. */
function Target<Value extends string>({
  label,
  options,
  value,
  onChange,
  blank,
  isInFrame,
}: Props<Value> & Pick<NativeProps, 'isInFrame'>) {
  const current = value ?? NO_CHOICE;
  const items: Option<string>[] = [
    ...(blank ? [{ value: NO_CHOICE, label: blank }] : []),
    ...options,
  ];
  // The library picks the first item by itself when the value is not among them.
  if (!items.some(item => item.value === current)) {
    items.unshift({ value: current, label: current });
  }
  const choose = useLatestCallback((next: string) =>
    onChange(next === NO_CHOICE ? undefined : (next as Value)),
  );
  return (
    <NativePicker
      label={label}
      items={items}
      value={current}
      onChange={choose}
      isInFrame={isInFrame}
    />
  );
}

/** A picker with any face. */
export function Picker<Value extends string>({
  children,
  ...props
}: Props<Value> & { children: ReactNode }) {
  return (
    <View>
      <View aria-hidden>{children}</View>
      <Target {...props} />
    </View>
  );
}

const labelOf = <Value extends string>({ options, value }: Props<Value>) =>
  options.find(option => option.value === value)?.label ?? value;

/** A picker in a form. */
export function PickerField<Value extends string>({
  error,
  style,
  ...props
}: Props<Value> & FieldProps) {
  const chosen = labelOf(props);
  return (
    <Field label={props.label} error={error} style={style}>
      <MenuFace text={chosen ?? props.blank ?? t`Choose`} isBlank={!chosen}>
        <Target {...props} isInFrame />
      </MenuFace>
    </Field>
  );
}

/** A picker as a filter: it shows its label until something is chosen. */
export function PickerChip<Value extends string>({
  usual,
  ...props
}: Props<Value> & {
  /** A choice that does not stand out. */
  usual?: Value;
}) {
  const chosen = labelOf(props);
  return (
    <MenuChip
      label={chosen ?? props.label}
      selected={Boolean(chosen) && props.value !== usual}
    >
      <Target {...props} isInFrame />
    </MenuChip>
  );
}

export const optionsFrom = <Value extends string>(
  values: readonly Value[],
  nameOf: (value: Value) => string,
) => values.map(value => ({ value, label: nameOf(value) }));

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overFrame: { ...StyleSheet.absoluteFill, margin: -size.frame },
  headlessAndroidContainer: { height: '100%' },
  // TalkBack skips a view that is wholly transparent.
  headlessAndroidPicker: { opacity: 0.02 },
  chevronContainer: { display: 'none' },
  inputWeb: { flex: 1, opacity: 0 },
});

import { t } from '@lingui/core/macro';
import isEqual from 'lodash/isEqual';
import { memo, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import PickerSelect from 'react-native-picker-select';
import useLatestCallback from 'use-latest-callback';
import { useTheme } from '../themes/theme';
import { ChipFace } from './Chip';
import { Field, FieldFace, type FieldProps } from './Field';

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
};

const NativePicker = memo(({ label, items, value, onChange }: NativeProps) => {
  const { isDark } = useTheme();
  const spoken = `${label}, ${items.find(item => item.value === value)?.label}`;
  return (
    <View style={StyleSheet.absoluteFill}>
      <PickerSelect
        items={items.map(item => ({ ...item, key: `:${item.value}` }))}
        value={value}
        placeholder={NO_PLACEHOLDER}
        darkTheme={isDark}
        fixAndroidTouchableBug
        // It also reports the value that it has just been given.
        onValueChange={next => next !== value && onChange(next)}
        pickerProps={{
          accessibilityLabel: Platform.OS === 'android' ? spoken : label,
          prompt: label,
        }}
        touchableWrapperProps={{
          accessibilityLabel: spoken,
          accessibilityRole: 'button',
          importantForAccessibility: 'no',
          style: styles.viewContainer,
        }}
        style={styles}
      >
        <View />
      </PickerSelect>
    </View>
  );
}, isEqual);

/** The platform's own picker, laid invisibly over a face in the app's style. */
export function Picker<Value extends string>({
  label,
  options,
  value,
  onChange,
  blank,
  children,
}: Props<Value> & { children: ReactNode }) {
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
    <View>
      <View aria-hidden>{children}</View>
      <NativePicker
        label={label}
        items={items}
        value={current}
        onChange={choose}
      />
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
      <Picker {...props}>
        <FieldFace
          text={chosen ?? props.blank ?? t`Choose`}
          isBlank={!chosen}
          icon="expand"
        />
      </Picker>
    </Field>
  );
}

/** A picker as a filter: it shows its label until something is chosen. */
export function PickerChip<Value extends string>(props: Props<Value>) {
  const chosen = labelOf(props);
  return (
    <Picker {...props}>
      <ChipFace
        label={chosen ?? props.label}
        selected={Boolean(chosen)}
        endIcon="expand"
      />
    </Picker>
  );
}

export const optionsFrom = <Value extends string>(
  values: readonly Value[],
  nameOf: (value: Value) => string,
) => values.map(value => ({ value, label: nameOf(value) }));

const styles = StyleSheet.create({
  viewContainer: { flex: 1 },
  headlessAndroidContainer: { height: '100%' },
  // TalkBack skips a view that is wholly transparent.
  headlessAndroidPicker: { opacity: 0.02 },
  chevronContainer: { display: 'none' },
  modalViewMiddle: { justifyContent: 'flex-end' },
  modalViewMiddleDark: { justifyContent: 'flex-end' },
  inputWeb: { flex: 1, opacity: 0 },
});

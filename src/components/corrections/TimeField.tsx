import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormText } from '../forms/FormText';

/** Minutes and seconds in one field, for `typedTime` to read. */
export function TimeField<Values extends FieldValues, Parsed>(
  props: ComponentProps<typeof FormText<Values, Parsed>>,
) {
  return (
    <FormText
      inputMode="decimal"
      selectTextOnFocus
      style={styles.field}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ field: { flex: 1, minWidth: 0 } });

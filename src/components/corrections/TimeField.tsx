import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Stack } from '../../design-system';
import { FormText } from '../forms/FormText';

/** Minutes and seconds in one field, for `typedTime` to read. */
export function TimeField<Values extends FieldValues, Parsed>(
  props: ComponentProps<typeof FormText<Values, Parsed>>,
) {
  return (
    <Stack fill>
      <FormText inputMode="decimal" selectTextOnFocus {...props} />
    </Stack>
  );
}

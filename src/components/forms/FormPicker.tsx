import type { ComponentProps } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { PickerField } from '../../design-system';

type Props<Values extends FieldValues, Parsed> = Omit<
  ComponentProps<typeof PickerField>,
  'value' | 'onChange'
> & {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  /** Called before the choice is stored. */
  onPick?: (value?: string) => void;
};

/** A picker bound to a form. No choice is null there, since undefined would bring back the default. */
export function FormPicker<Values extends FieldValues, Parsed>({
  control,
  name,
  onPick,
  ...props
}: Props<Values, Parsed>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <PickerField
      {...props}
      error={fieldState.error?.message}
      value={field.value ?? undefined}
      onChange={value => {
        onPick?.(value);
        field.onChange(value ?? null);
      }}
    />
  );
}

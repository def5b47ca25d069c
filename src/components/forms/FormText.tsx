import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {
  ComboField,
  type Suggestions,
  type TextFieldProps,
} from '../../design-system';

type Props<Values extends FieldValues, Parsed> = TextFieldProps & {
  control: Control<Values, unknown, Parsed>;
  name: FieldPathByValue<Values, string | null | undefined>;
  /** Earlier entries, to pick instead of typing. */
  suggestions?: Suggestions;
};

/** A text field bound to a form, with the form's error beside it. */
export function FormText<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: Props<Values, Parsed>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <ComboField
      error={fieldState.error?.message}
      {...props}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
    />
  );
}

import { t } from '@lingui/core/macro';
import { useFormContext } from 'react-hook-form';
import { FormText } from './FormText';

/** The notes of the form in the nearest FormProvider. */
export function NotesField() {
  const { control } = useFormContext<{ notes: string }>();
  return (
    <FormText
      control={control}
      name="notes"
      label={t`Notes`}
      multiline
      autoCorrect
    />
  );
}

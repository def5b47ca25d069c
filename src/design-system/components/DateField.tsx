import { format } from 'date-fns/format';
import { useState } from 'react';
import { deferred } from '../primitives/deferred';
import { Touchable } from '../primitives/Touchable';
import type { DateDialogProps } from './DateDialog';
import { Field, FieldFace, type FieldProps } from './Field';

const DateDialog = deferred(
  async () => (await import('./DateDialog')).DateDialog,
);

type Props = FieldProps &
  Omit<DateDialogProps, 'onClose'> & {
    /** The words for no date. */
    blank?: string;
  };

export function DateField({
  error,
  style,
  blank = 'Not set',
  ...dialog
}: Props) {
  const [isOpen, setOpen] = useState(false);
  const { label, mode, value } = dialog;
  const text = value
    ? format(value, mode === 'date' ? 'd MMM yyyy' : 'HH:mm')
    : blank;
  return (
    <Field label={label} error={error} style={style}>
      <Touchable label={`${label}, ${text}`} onPress={() => setOpen(true)}>
        <FieldFace
          text={text}
          isBlank={!value}
          icon={mode === 'date' ? 'calendar' : 'clock'}
        />
      </Touchable>
      {isOpen && <DateDialog {...dialog} onClose={() => setOpen(false)} />}
    </Field>
  );
}

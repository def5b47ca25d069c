import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { formatDate } from '../../i18n/dates';
import { Touchable } from '../primitives/Touchable';
import { DateDialog, type DateDialogProps } from './DateDialog';
import { Field, FieldFace, type FieldProps } from '../components/Field';

type Props = FieldProps &
  Omit<DateDialogProps, 'onClose'> & {
    /** The words for no date. */
    blank?: string;
  };

export function DateField({
  error,
  style,
  blank = t`Not set`,
  ...dialog
}: Props) {
  const [isOpen, setOpen] = useState(false);
  const { label, mode, value } = dialog;
  const text = value ? formatDate(value, mode) : blank;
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

import { t } from '@lingui/core/macro';
import { use } from 'react';
import { formatDate } from '../../i18n/dates';
import { Field, FieldFace, type FieldProps } from '../components/Field';
import { ShowDialog } from '../overlays/hostedDialog';
import { Touchable } from '../primitives/Touchable';
import { DateDialog } from './DateDialog';
import { TimeDialog } from './TimeDialog';
import type { PickerProps } from './useEntry';

type Props = FieldProps &
  Omit<PickerProps, 'onClose'> & {
    mode: 'date' | 'time';
    /** The words for no date. */
    blank?: string;
  };

export function DateField({
  mode,
  error,
  style,
  blank = t`Not set`,
  ...dialog
}: Props) {
  const show = use(ShowDialog);
  const { label, value } = dialog;
  const Dialog = mode === 'date' ? DateDialog : TimeDialog;
  const text = value ? formatDate(value, mode) : blank;
  const open = () => show(<Dialog {...dialog} onClose={() => show(null)} />);
  return (
    <Field label={label} error={error} style={style}>
      <Touchable label={`${label}, ${text}`} onPress={open}>
        <FieldFace
          text={text}
          isBlank={!value}
          icon={mode === 'date' ? 'calendar' : 'clock'}
        />
      </Touchable>
    </Field>
  );
}

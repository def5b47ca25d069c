import { set } from 'date-fns/set';
import {
  DatePickerModal,
  enGB,
  registerTranslation,
  TimePickerModal,
} from 'react-native-paper-dates';

const LOCALE = 'en-GB';
registerTranslation(LOCALE, enGB);

export type DateDialogProps = {
  mode: 'date' | 'time';
  label: string;
  value: Date | undefined;
  onChange: (value: Date) => void;
  onClose: () => void;
};

/** Changes the day or the hour of `value`, and keeps the other. */
export function DateDialog({
  mode,
  label,
  value,
  onChange,
  onClose,
}: DateDialogProps) {
  const base = value ?? new Date();
  const shared = { visible: true, locale: LOCALE, label, onDismiss: onClose };
  const choose = (parts: Parameters<typeof set>[1]) => {
    onClose();
    onChange(set(base, parts));
  };
  return mode === 'time' ? (
    <TimePickerModal
      {...shared}
      use24HourClock
      hours={base.getHours()}
      minutes={base.getMinutes()}
      onConfirm={choose}
    />
  ) : (
    <DatePickerModal
      {...shared}
      mode="single"
      startWeekOnMonday
      date={value}
      onConfirm={({ date }) =>
        date
          ? choose({
              year: date.getFullYear(),
              month: date.getMonth(),
              date: date.getDate(),
            })
          : onClose()
      }
    />
  );
}

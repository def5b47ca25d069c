import { useState } from 'react';
import { formatDate } from '../../i18n/dates';
import { readTypedDate, readTypedTime } from '../../i18n/typedDates';
import { forgetTap } from '../primitives/doubleTap';

export type PickerProps = {
  label: string;
  value: Date | undefined;
  onChange: (value: Date) => void;
  onClose: () => void;
};

type Draft = {
  /** The last one that was tapped or could be read. */
  date: Date;
  typed?: string;
  /** Told at Done, since half-typed text is no mistake. */
  problem?: string;
};

const READERS = { typedDate: readTypedDate, time: readTypedTime };

/** A date or time on its way to being chosen, by typing or by tapping. */
export function useEntry(
  style: keyof typeof READERS,
  { value, onChange, onClose }: PickerProps,
) {
  const [draft, setDraft] = useState((): Draft => ({
    date: value ?? new Date(),
  }));
  const read = (typed: string) => READERS[style](typed, draft.date);
  const text = draft.typed ?? formatDate(draft.date, style);
  const reading = read(text);
  const choose = (date: Date) => {
    onClose();
    onChange(date);
  };
  return {
    text,
    date: draft.date,
    problem: draft.problem,
    isTyped: draft.typed !== undefined,
    isReadable: Boolean(reading.date),
    type(typed: string) {
      forgetTap();
      setDraft({ typed, date: read(typed).date ?? draft.date });
    },
    show: (date: Date) => setDraft({ date }),
    choose,
    submit: () =>
      reading.date
        ? choose(reading.date)
        : setDraft({ ...draft, problem: reading.problem }),
    close: onClose,
  };
}

export type Entry = ReturnType<typeof useEntry>;

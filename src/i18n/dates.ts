import { msg } from '@lingui/core/macro';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import chunk from 'lodash/chunk';
import times from 'lodash/times';
import { activeCalendar } from './language';
import { wordsFor } from './phrases';

const inLanguage = () => ({ locale: activeCalendar() });

export const patternOf = wordsFor({
  weekday: msg({ message: 'EEEEEE', context: 'date-fns pattern' }),
  day: msg({ message: 'd MMM', context: 'date-fns pattern' }),
  date: msg({ message: 'd MMM yyyy', context: 'date-fns pattern' }),
  longDate: msg({ message: 'd MMMM yyyy', context: 'date-fns pattern' }),
  fullDate: msg({ message: 'EEEE d MMMM yyyy', context: 'date-fns pattern' }),
  typedDate: msg({
    message: 'dd/MM/yyyy',
    context: 'date-fns pattern',
    comment: 'A typed date is read in this order too.',
  }),
  month: msg({ message: 'MMMM yyyy', context: 'date-fns pattern' }),
  time: msg({ message: 'HH:mm', context: 'date-fns pattern' }),
  dayAndTime: msg({ message: 'd MMM, HH:mm', context: 'date-fns pattern' }),
  dateAndTime: msg({
    message: 'EEE d MMM yyyy, HH:mm',
    context: 'date-fns pattern',
  }),
});

export type DateStyle = Parameters<typeof patternOf>[0];

export const formatDate = (date: Date, style: DateStyle) =>
  format(date, patternOf(style), inLanguage());

/** The six weeks that hold any month, so that a calendar never changes height. */
export function weeksAround(month: Date) {
  const first = startOfWeek(startOfMonth(month), inLanguage());
  return chunk(
    times(6 * 7, days => addDays(first, days)),
    7,
  );
}

import { msg } from '@lingui/core/macro';
import { format } from 'date-fns/format';
import { wordsFor } from './phrases';

const patternOf = wordsFor({
  day: msg({ message: 'd MMM', context: 'date-fns pattern' }),
  date: msg({ message: 'd MMM yyyy', context: 'date-fns pattern' }),
  longDate: msg({ message: 'd MMMM yyyy', context: 'date-fns pattern' }),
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
  format(date, patternOf(style));

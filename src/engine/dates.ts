import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

const JULY = 6;

/** "2026/27", turning on 1 July, local time. */
export function seasonOf(date: Date) {
  const first = date.getFullYear() - (date.getMonth() < JULY ? 1 : 0);
  return `${first}/${String(first + 1).slice(-2)}`;
}

/** A match's `dateTime`: local time with its offset. */
export const toDateTime = (date: Date) => formatISO(date);

/** The local day, as YYYY-MM-DD. */
export const toDay = (date: Date) =>
  formatISO(date, { representation: 'date' });

/** The day and hour as they were written, whatever zone the device is in now. */
export const asWritten = (dateTime: string) => parseISO(dateTime.slice(0, 19));

/** A season follows its match's date, unless another one was typed. */
export const seasonAfterMove = (
  { season, dateTime }: { season: string; dateTime: string },
  movedTo: string,
) =>
  season === seasonOf(asWritten(dateTime))
    ? seasonOf(asWritten(movedTo))
    : season;

/** "2027-01-09", which sorts and compares as text. */
export const dayAsWritten = (dateTime: string) => dateTime.slice(0, 10);

export const monthAsWritten = (dateTime: string) => dateTime.slice(0, 7);

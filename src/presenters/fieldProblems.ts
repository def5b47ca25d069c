import { t } from '@lingui/core/macro';
import truncate from 'lodash/truncate';
import type { FieldProblem } from '../domain/fieldProblems';
import { sentenceFor } from '../i18n/phrases';

/** Text from a file, cut to a length that a message can hold. */
export const excerpt = (text: string) =>
  truncate(text, { length: 40, omission: '…' });

export const fieldProblemText = sentenceFor<FieldProblem>({
  missing: () => t`It is missing`,
  unexpected: ({ expected, found }) => {
    const choices = expected.reduce((one, other) => t`${one} or ${other}`);
    return t`Expected ${choices}, found ${excerpt(found)}`;
  },
  quotedNumber: ({ found }) =>
    t`Expected a number, found the text ${excerpt(found)}`,
  wholeNumber: ({ min, max }) => t`Enter a whole number from ${min} to ${max}`,
  tooLong: ({ limit }) => t`Use at most ${limit} characters`,
  reservedId: () => t`That word cannot be an id`,
  noName: () => t`Enter a name`,
  noSeason: () => t`Enter a season`,
  noOpponent: () => t`Enter or pick an opponent`,
  colourShape: () => t`Write the colour as #RRGGBB`,
  dateShape: () => t`Write the date as YYYY-MM-DD`,
  timeShape: () => t`Write the time as 2027-01-09T19:30:00+01:00`,
  noSuchDate: () => t`Enter a date that exists`,
  partOfDate: () => t`Enter the day, month and year, or leave all three blank`,
  shortYear: () => t`Write the year with four digits`,
  yearTooEarly: ({ earliest }) => t`Enter a year from ${earliest} on`,
  bornInFuture: () => t`A birth date cannot be in the future`,
  noPlayer: () => t`Choose a player`,
  noMinutes: () => t`Enter the minutes played`,
  clockShape: () => t`Enter minutes and seconds, such as 7:42 or 742`,
  countUpTo: ({ most }) => t`Enter 0 to ${most}`,
});

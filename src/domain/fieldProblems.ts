import trim from 'lodash/trim';
import * as v from 'valibot';

/** What is wrong with one field, in a form or in a file. */
export type FieldProblem =
  | { code: 'missing' }
  | { code: 'unexpected'; expected: string[]; found: string }
  | { code: 'quotedNumber'; found: string }
  | { code: 'wholeNumber'; min: number; max: number }
  | { code: 'tooLong'; limit: number }
  | { code: 'reservedId' }
  | { code: 'noName' }
  | { code: 'noSeason' }
  | { code: 'noOpponent' }
  | { code: 'colourShape' }
  | { code: 'dateShape' }
  | { code: 'timeShape' }
  | { code: 'noSuchDate' }
  | { code: 'partOfDate' }
  | { code: 'shortYear' }
  | { code: 'yearTooEarly'; earliest: number }
  | { code: 'bornInFuture' }
  | { code: 'noPlayer' }
  | { code: 'noMinutes' }
  | { code: 'clockShape' }
  | { code: 'countUpTo'; most: number };

/** A schema's message has to be text, so a problem travels through it as JSON. */
export const asMessage = (problem: FieldProblem) => JSON.stringify(problem);

/** Gives the checks that name no problem of their own a general one. */
export const WITH_PROBLEMS: v.Config<v.GenericIssue> = {
  abortPipeEarly: true,
  message: ({ input, expected, received }) =>
    asMessage(
      input === undefined
        ? { code: 'missing' }
        : {
            code: 'unexpected',
            expected: trim(expected ?? '', '()').split(' | '),
            found: received,
          },
    ),
};

/** For an issue from a parse that was given `WITH_PROBLEMS`. */
export const problemOf = (issue: v.GenericIssue): FieldProblem =>
  JSON.parse(issue.message);

import { toNestErrors } from '@hookform/resolvers';
import uniqBy from 'lodash/uniqBy';
import type { FieldValues, Resolver } from 'react-hook-form';
import * as v from 'valibot';
import { problemOf, WITH_PROBLEMS } from '../../domain/fieldProblems';
import { fieldProblemText } from '../../presenters/fieldProblems';

/** Checks a form by a schema, and words each field's first problem. */
export const resolverFor =
  <Typed extends FieldValues, Parsed>(
    schema: v.GenericSchema<Typed, Parsed>,
  ): Resolver<Typed, unknown, Parsed> =>
  (typed, _context, options) => {
    const { success, output, issues } = v.safeParse(
      schema,
      typed,
      WITH_PROBLEMS,
    );
    if (success) {
      return { values: output, errors: {} };
    }
    const errors = uniqBy(issues, v.getDotPath).map(issue => [
      v.getDotPath(issue),
      { type: issue.type, message: fieldProblemText(problemOf(issue)) },
    ]);
    return {
      values: {},
      errors: toNestErrors(Object.fromEntries(errors), options),
    };
  };

import * as v from 'valibot';
import { problemOf, WITH_PROBLEMS } from '../src/domain/fieldProblems';
import { peopleOf } from '../src/engine/match/queries/people';
import { fieldProblemText } from '../src/presenters/fieldProblems';
import { refusalText } from '../src/presenters/refusals';
import { timelineOf } from '../src/presenters/timeline';

/** What the coach would be told, if the outcome is a refusal. */
export const said = outcome =>
  outcome?.reason ? refusalText(outcome) : undefined;

/** A parse's output, or else its first problem in words, with the field. */
export function parsed(schema, input) {
  const { output, issues } = v.safeParse(schema, input, WITH_PROBLEMS);
  return issues
    ? {
        field: v.getDotPath(issues[0]),
        problem: fieldProblemText(problemOf(issues[0])),
      }
    : { output };
}

export const castOf = ({ record, team, opponent }) => ({
  people: peopleOf(record.players),
  teamName: team.team.name,
  opponentName: opponent.team.name,
});

/** The rows of a scripted match's timeline. */
export const timeline = match => timelineOf(match.record, castOf(match));

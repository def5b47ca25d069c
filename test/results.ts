import { matchFrom, scoresheetOf } from '../src/engine/results/asMatch';
import {
  stepCredit,
  stepScore,
  toggleCard,
} from '../src/engine/results/scoresheet';
import { draftMatch, KICK_OFF, LEO, newId } from './builders';

export const CONTEXT = { now: KICK_OFF, newId };

/** The sheet after changes that must all be accepted. */
export const changed = (sheet, ...changes) =>
  changes.reduce((current, change) => {
    const outcome = change(current);
    if (!outcome.ok) {
      throw new Error(outcome.reason.code);
    }
    return outcome.value;
  }, sheet);

/** A 5–3 from memory: two by 9, one each by 7 and the guest 20, and one that nobody recalls. */
export function enteredResult(options = {}) {
  const match = draftMatch({ guests: [LEO], ...options });
  const sheet = changed(
    scoresheetOf(match.record),
    ...[9, 9, 7, 20].map(number => stepCredit(match.id(number), 'goals', 1)),
    stepScore('for', 1),
    stepScore('against', 3),
    stepCredit(match.id(7), 'assists', 2),
    toggleCard(match.id(4), 'secondYellow'),
    toggleCard(match.id(2), 'yellow'),
  );
  match.record = matchFrom(sheet, CONTEXT).value;
  return match;
}

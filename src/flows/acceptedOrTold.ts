import { showError } from '../design-system';
import type { Outcome, Refusal } from '../engine/outcome';
import { refusalText } from '../presenters/refusals';

export const showRefusal = (refusal: Refusal) =>
  showError(refusalText(refusal));

/** Whether a command went through. If it did not, the coach is told why. */
export function acceptedOrTold<Value>(
  outcome: Outcome<Value>,
): outcome is { ok: true; value: Value } {
  if (!outcome.ok) {
    showRefusal(outcome);
  }
  return outcome.ok;
}

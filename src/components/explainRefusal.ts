import { showError } from '../design-system';
import type { Outcome } from '../engine/outcome';

/** Says why a command was refused, if it was. Returns whether it went through. */
export function explainRefusal<Value>(
  outcome: Outcome<Value>,
): outcome is { ok: true; value: Value } {
  if (!outcome.ok) {
    showError(outcome.message);
  }
  return outcome.ok;
}

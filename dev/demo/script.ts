import type { MatchRecord } from '../../src/domain/match';
import type { Context, Outcome } from '../../src/engine/outcome';

/** A refusal is a mistake in the demo's script. */
export function accepted<Value>(outcome: Outcome<Value>) {
  if (!outcome.ok) {
    throw new Error(`The engine refused the demo: ${outcome.reason.code}`);
  }
  return outcome.value;
}

export const afterSteps = <Value>(
  start: Value,
  steps: ((value: Value, context: Context) => Outcome<Value>)[],
  context: Context,
) => steps.reduce((value, step) => accepted(step(value, context)), start);

export const wearerOf = ({ players }: MatchRecord, shirt?: number) =>
  players.find(({ number }) => shirt && number === shirt)?.id;

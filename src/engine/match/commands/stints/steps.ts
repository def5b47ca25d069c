import { isPeriodMarker, type EventType } from '../../../../domain/eventKinds';
import type { MatchEvent, MatchRecord } from '../../../../domain/match';
import {
  compareMoments,
  KICK_OFF_MOMENT,
  type Moment,
} from '../../../../domain/time';
import { accept, type Context, type Outcome } from '../../../outcome';
import { inMatchOrder } from '../../events';
import { startingLineup, type Lineup } from '../../lineup';
import { actionsOf } from '../../queries/actions';
import { replay } from '../../replay';

/** One action or whistle, and who should be on court after it. */
export type Step = { at: Moment; events: MatchEvent[]; lineup: Lineup };

/** A correction, as the line-ups that it wants. The substitutions are worked out from those. */
export type Plan = (record: MatchRecord, context: Context) => Outcome<Step[]>;

export type Amendment = (steps: Step[]) => Outcome<Step[]>;

/** The match as it is recorded. The first step holds the starting five. */
export function stepsOf(record: MatchRecord): Step[] {
  const actions = actionsOf(record);
  const steps: Step[] = [
    { at: KICK_OFF_MOMENT, events: [], lineup: startingLineup(record.players) },
  ];
  let taken = 0;
  const take = (at: Moment, events: MatchEvent[]) =>
    steps.push({
      at,
      events,
      lineup: actions[taken]?.[0].lineup ?? replay(record).lineup,
    });
  for (const event of inMatchOrder(record.events)) {
    const action = actions[taken];
    if (action?.[0].event === event) {
      taken += 1;
      take(
        event,
        action.map(entry => entry.event),
      );
    } else if (isPeriodMarker(event)) {
      take(event, [event]);
    }
  }
  return steps;
}

export const has = (type: EventType) => (step: Step) =>
  step.events.some(event => event.type === type);

/** The first step from `start` on that passes the test, or else the end of the list. */
export function firstFrom(
  steps: Step[],
  start: number,
  test: (step: Step) => boolean,
) {
  const found = steps.findIndex((step, index) => index >= start && test(step));
  return found < 0 ? steps.length : found;
}

/** Makes room for a change: last in its instant, or before the first step there that it `precedes`. */
export function withStepAt(
  steps: Step[],
  at: Moment,
  precedes: (step: Step) => boolean,
) {
  const index = firstFrom(steps, 1, step => {
    const order = compareMoments(step.at, at);
    return order > 0 || (order === 0 && precedes(step));
  });
  const room = { at, events: [], lineup: steps[index - 1]!.lineup };
  return {
    steps: [...steps.slice(0, index), room, ...steps.slice(index)],
    index,
  };
}

export const withEvents = (
  steps: Step[],
  index: number,
  events: MatchEvent[],
) => steps.map((step, each) => (each === index ? { ...step, events } : step));

/** Makes one amendment after another, up to the first that is refused. */
export const inTurn = (steps: Step[], amendments: Amendment[]) =>
  amendments.reduce(
    (outcome, amend) => (outcome.ok ? amend(outcome.value) : outcome),
    accept(steps),
  );

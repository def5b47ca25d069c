import isEqual from 'lodash/isEqual';
import type { Action } from '../../../../domain/actions';
import type { MatchEvent } from '../../../../domain/match';
import { accept, refuse } from '../../../outcome';
import { onCourt, withStarters } from '../../lineup';
import type { Handover } from '../../queries/effects';
import { replay } from '../../replay';
import type { Command } from '../command';
import { withMarksKept } from '../flyingGoalkeeper';
import { reviseEvents } from '../revise';
import { eventsFor } from './rewrite';
import type { Plan, Step } from './steps';

function handedOver(event: MatchEvent, { fromId, toId }: Handover) {
  const role = event.playerId === fromId ? 'playerId' : 'secondPlayerId';
  return { ...event, [role]: toId };
}

/** A whole step changes hands, so that a second yellow takes its red along. */
function withHandovers(step: Step, handovers: Handover[]): Step {
  const own = handovers.filter(({ event }) => event.id === step.events[0]?.id);
  return {
    ...step,
    events: step.events.map(event => own.reduce(handedOver, event)),
  };
}

/**
 * Corrects who was on court. The substitutions, or the starting five, are rewritten
 * at both ends of what the plan changes, and outside that the line-ups stay as they were.
 */
export const correctStints =
  (
    plan: Plan,
    handovers: Handover[] = [],
    action: Action = { code: 'stint' },
  ): Command =>
  (record, context) => {
    const planned = plan(record, context);
    if (!planned.ok) {
      return planned;
    }
    const steps = planned.value.map(step => withHandovers(step, handovers));
    const { figures } = replay(record);
    if (
      !steps.every(({ lineup }) => onCourt(lineup).every(id => figures.has(id)))
    ) {
      return refuse({ code: 'personGone' });
    }
    const players = withStarters(record.players, steps[0]!.lineup);
    const events = withMarksKept(record, {
      ...record,
      players,
      events: eventsFor(record, steps, context),
    });
    return players === record.players && isEqual(events, record.events)
      ? accept(record)
      : reviseEvents(record, events, action, context, players);
  };

import sortBy from 'lodash/sortBy';
import { isChange } from '../../../../domain/eventKinds';
import {
  SLOTS,
  type MatchEvent,
  type MatchRecord,
} from '../../../../domain/match';
import type { Moment } from '../../../../domain/time';
import { accept, type Context, type Outcome } from '../../../outcome';
import { createEvents } from '../../events';
import { changesBetween, exchange, slotOf, type Lineup } from '../../lineup';
import { placementOf, substitute, swap } from '../../replay/placement';
import { refusalOfObstacle } from '../command';
import type { Step } from './steps';

/** The line-up that changes lead to, or why one of them cannot be made. */
export function lineupAfter(
  record: MatchRecord,
  lineup: Lineup,
  changes: MatchEvent[],
): Outcome<Lineup> {
  const placement = placementOf(record.players, lineup);
  for (const event of changes) {
    const obstacle =
      event.type === 'sub'
        ? substitute(placement, event, 0)
        : swap(placement, event);
    if (obstacle) {
      return refusalOfObstacle(record, event, obstacle);
    }
  }
  return accept(placement.lineup);
}

const holdsAll = (one: Lineup, other: Lineup) =>
  SLOTS.every(
    slot =>
      one[slot] === other[slot] || !other[slot] || slotOf(one, other[slot]),
  );

const hasSamePlayers = (one: Lineup, other: Lineup) =>
  holdsAll(one, other) && holdsAll(other, one);

/** A step's events as they stand if they lead to its players, and otherwise with the changes that do. */
function played(
  record: MatchRecord,
  before: Lineup,
  step: Step,
  context: Context,
): Step {
  const changesFrom = (lineup: Lineup) =>
    createEvents(
      record.match.id,
      step.at,
      changesBetween(lineup, step.lineup),
      context,
    );
  if (!step.events.some(isChange)) {
    const red = step.events.find(({ type }) => type === 'red');
    const lineup = red
      ? exchange(before, { personId: red.playerId }, {})
      : before;
    return hasSamePlayers(lineup, step.lineup)
      ? { ...step, lineup }
      : { ...step, events: [...step.events, ...changesFrom(lineup)] };
  }
  const after = lineupAfter(record, before, step.events);
  return after.ok && hasSamePlayers(after.value, step.lineup)
    ? { ...step, lineup: after.value }
    : { ...step, events: changesFrom(before) };
}

const instantOf = ({ period, clockMs }: Moment) => `${period} ${clockMs}`;

/** Events stay in order of entry, but for the instants in which a change is new. */
function inOrderOfEntry(entered: MatchEvent[], events: MatchEvent[]) {
  const byEvent = new Map(entered.map((event, index) => [event, index]));
  const byInstant = new Map(
    entered.map((event, index) => [instantOf(event), index]),
  );
  const touched = new Set(
    events.filter(event => !byEvent.has(event)).map(instantOf),
  );
  return sortBy(events, event =>
    touched.has(instantOf(event))
      ? (byInstant.get(instantOf(event)) ?? entered.length)
      : byEvent.get(event),
  );
}

/** The events that put each step's players on court. */
export function eventsFor(
  record: MatchRecord,
  steps: Step[],
  context: Context,
) {
  let { lineup } = steps[0]!;
  const events = steps.flatMap(wanted => {
    const step = played(record, lineup, wanted, context);
    lineup = step.lineup;
    return step.events;
  });
  return inOrderOfEntry(record.events, events);
}

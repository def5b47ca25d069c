import groupBy from 'lodash/groupBy';
import { CARD_TYPES, cardIn, sideOf } from '../../../domain/eventKinds';
import type { MatchEvent, MatchRecord } from '../../../domain/match';
import type { Context } from '../../outcome';
import { inMatchOrder, offenderIn } from '../events';
import { replay } from '../replay';

function secondYellowsIn(events: MatchEvent[]) {
  const yellows = inMatchOrder(
    events.filter(event => cardIn(event) === 'yellow' && offenderIn(event)),
  );
  return Object.values(groupBy(yellows, offenderIn)).map(own => own[1]);
}

const SHARED = ['groupId', 'period', 'clockMs', 'oppName', 'onBench'] as const;

/** It is one offence, so the red is never a foul. A red that only moves keeps its id. */
function withItsRed(
  yellow: MatchEvent,
  red: MatchEvent | undefined,
  { newId }: Context,
): MatchEvent[] {
  if (red && SHARED.every(field => red[field] === yellow[field])) {
    return [yellow, red];
  }
  const grouped = { ...yellow, groupId: yellow.groupId ?? newId() };
  const id = red?.id ?? newId();
  const type = CARD_TYPES[sideOf(yellow)].red;
  return [grouped, { ...grouped, id, type, countsAsFoul: false }];
}

/** Works out the reds that follow from second yellows afresh, for a changed list of `before`'s events. */
export function withAutomaticReds(
  before: MatchRecord,
  events: MatchEvent[],
  context: Context,
): MatchEvent[] {
  const secondYellows = secondYellowsIn(events);
  const oldReds = replay(before)
    .entries.filter(each => each.secondYellow && cardIn(each.event) === 'red')
    .map(({ event }) => event);

  return events.flatMap(event => {
    const card = cardIn(event);
    if (!card) {
      return event;
    }
    if (card === 'red') {
      return oldReds.some(({ id }) => id === event.id) ? [] : event;
    }
    if (secondYellows.includes(event)) {
      const red = oldReds.find(each => offenderIn(each) === offenderIn(event));
      return withItsRed(event, red, context);
    }
    const hasLostItsRed =
      event.groupId && oldReds.some(({ groupId }) => groupId === event.groupId);
    return hasLostItsRed ? { ...event, groupId: undefined } : event;
  });
}

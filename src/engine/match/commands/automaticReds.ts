import groupBy from 'lodash/groupBy';
import type { MatchEvent, MatchRecord } from '../../../domain/match';
import type { Context } from '../../outcome';
import { inMatchOrder } from '../events';
import { replay } from '../replay';
import { isSameMoment } from '../../../domain/time';

function secondYellowsIn(events: MatchEvent[]) {
  const yellows = inMatchOrder(events.filter(({ type }) => type === 'yellow'));
  return Object.values(groupBy(yellows, 'playerId')).map(own => own[1]);
}

/** It is one offence, so the red is never a foul. A red that only moves keeps its id. */
function withItsRed(
  yellow: MatchEvent,
  red: MatchEvent | undefined,
  { newId }: Context,
): MatchEvent[] {
  if (red && red.groupId === yellow.groupId && isSameMoment(red, yellow)) {
    return [yellow, red];
  }
  const grouped = { ...yellow, groupId: yellow.groupId ?? newId() };
  const id = red?.id ?? newId();
  return [grouped, { ...grouped, id, type: 'red', countsAsFoul: false }];
}

/** Works out the reds that follow from second yellows afresh, for a changed list of `before`'s events. */
export function withAutomaticReds(
  before: MatchRecord,
  events: MatchEvent[],
  context: Context,
): MatchEvent[] {
  const secondYellows = secondYellowsIn(events);
  const oldReds = replay(before)
    .entries.filter(each => each.secondYellow && each.event.type === 'red')
    .map(({ event }) => event);

  return events.flatMap(event => {
    if (event.type === 'red') {
      return oldReds.some(({ id }) => id === event.id) ? [] : event;
    }
    if (event.type !== 'yellow') {
      return event;
    }
    if (secondYellows.includes(event)) {
      const red = oldReds.find(({ playerId }) => playerId === event.playerId);
      return withItsRed(event, red, context);
    }
    const hasLostItsRed =
      event.groupId && oldReds.some(({ groupId }) => groupId === event.groupId);
    return hasLostItsRed ? { ...event, groupId: undefined } : event;
  });
}

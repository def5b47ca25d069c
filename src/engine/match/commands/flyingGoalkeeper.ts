import sortBy from 'lodash/sortBy';
import takeWhile from 'lodash/takeWhile';
import type { MatchEvent, MatchRecord } from '../../../domain/match';
import { refuse } from '../../outcome';
import {
  positionIn,
  turnsInGoal,
  type TurnInGoal,
} from '../queries/goalkeeping';
import { replay } from '../replay';
import { commit, type Command } from './command';

/** It is the same list if the event has that mark already. */
const withMark = (events: MatchEvent[], event: MatchEvent, flying = false) =>
  Boolean(event.flying) === flying
    ? events
    : events.map(each =>
        each === event ? { ...event, flying: flying || undefined } : each,
      );

/** During play, an outfield player takes over from a listed goalkeeper who was not sent off. */
function looksFlying(record: MatchRecord, turn: TurnInGoal) {
  const { entries, spells } = replay(record);
  const position = positionIn(record, turn.keeperId);
  return (
    position !== undefined &&
    position !== 'GK' &&
    positionIn(record, turn.relievedId) === 'GK' &&
    spells.some(
      ({ cause, fromMs, lineup }) =>
        cause && fromMs === turn.fromMs && lineup.GK === turn.keeperId,
    ) &&
    !takeWhile(entries, ({ event }) => event !== turn.event).some(
      ({ event }) => event.type === 'red' && event.playerId === turn.relievedId,
    )
  );
}

/** A change of goalkeeper that is being entered, with the mark that it starts with. */
export function withKeeperMarked(before: MatchRecord, change: MatchEvent[]) {
  const after = { ...before, events: [...before.events, ...change] };
  const turn = turnsInGoal(after).find(({ event }) => change.includes(event));
  return turn ? withMark(change, turn.event, looksFlying(after, turn)) : change;
}

/**
 * A correction writes its substitutions afresh, so each turn in goal takes the
 * mark of the one that it stands for: the one begun by the same change, or else
 * one that shared its time, the same player's first.
 */
export function withMarksKept(before: MatchRecord, after: MatchRecord) {
  const earlier = turnsInGoal(before);
  const mayFly = ({ keeperId }: TurnInGoal) =>
    positionIn(after, keeperId) !== 'GK';

  function markOf(turn: TurnInGoal) {
    const same = earlier.find(({ event }) => event.id === turn.event.id);
    if (
      same &&
      (same.keeperId === turn.keeperId || [same, turn].every(mayFly))
    ) {
      return turn.event.flying;
    }
    const [original] = sortBy(
      earlier.filter(
        each =>
          mayFly(each) && each.fromMs <= turn.toMs && turn.fromMs <= each.toMs,
      ),
      ({ keeperId }) => keeperId !== turn.keeperId,
    );
    return original
      ? mayFly(turn) && original.event.flying
      : looksFlying(after, turn);
  }

  const marks = new Map(
    turnsInGoal(after).map(turn => [turn.event, markOf(turn)]),
  );
  return after.events.reduce(
    (events, event) => withMark(events, event, marks.get(event)),
    after.events,
  );
}

/** The events, with no mark on anyone who is listed as a goalkeeper. */
export const withKeepersUnmarked = (record: MatchRecord) =>
  turnsInGoal(record)
    .filter(({ keeperId }) => positionIn(record, keeperId) === 'GK')
    .reduce((events, { event }) => withMark(events, event), record.events);

/** Marks or unmarks the change that put an outfield player in goal. */
export const markFlying =
  (eventId: string, flying: boolean): Command =>
  record => {
    const event = record.events.find(({ id }) => id === eventId);
    return event
      ? commit(
          record,
          { events: withMark(record.events, event, flying) },
          { code: 'edit' },
        )
      : refuse({ code: 'eventGone' });
  };

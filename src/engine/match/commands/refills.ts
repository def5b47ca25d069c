import difference from 'lodash/difference';
import type { MatchEvent, MatchRecord } from '../../../domain/match';
import { fillsEmptySlot } from '../events';
import { emptySlots } from '../lineup';
import { replay, type Entry } from '../replay';

/** True if a correction took away the red, or the lone exit, with which someone left a slot empty. */
const wasExitRemoved = (id: string, before: MatchRecord, after: MatchRecord) =>
  difference(before.events, after.events).some(
    ({ type, playerId, secondPlayerId }) =>
      playerId === id &&
      (type === 'red' || (type === 'sub' && !secondPlayerId)),
  );

function asOrdinaryChange(event: MatchEvent, holderId: string): MatchEvent[] {
  const role = event.type === 'sub' ? 'playerId' : 'secondPlayerId';
  const change = { ...event, [role]: holderId, slot: undefined };
  // Someone who went off alone and came back has now simply stayed on.
  return change.playerId === change.secondPlayerId ? [] : [change];
}

/** What a change into an empty slot turns into, if it no longer names one and can be mended. */
function mend(
  { event, lineup }: Entry,
  before: MatchRecord,
  after: MatchRecord,
) {
  const holderId = event.slot && lineup[event.slot];
  if (!fillsEmptySlot(event) || (event.slot && !holderId)) {
    return undefined;
  }
  const old = replay(before).entries.find(each => each.event.id === event.id);
  const gaps = emptySlots(lineup);
  const newGap = gaps.find(slot => old?.lineup[slot]);
  if (!newGap && holderId && wasExitRemoved(holderId, before, after)) {
    return asOrdinaryChange(event, holderId);
  }
  const slot = newGap ?? gaps[0];
  return slot && [{ ...event, slot }];
}

/**
 * After a correction, a change into an empty slot follows the gap to wherever
 * it now is. If the gap never opened, it becomes an ordinary change with the
 * player who stayed on.
 */
export function withRefillsMended(
  before: MatchRecord,
  after: MatchRecord,
): MatchRecord {
  for (const entry of replay(after).entries) {
    const mended = mend(entry, before, after);
    if (mended) {
      const events = after.events.flatMap(event =>
        event === entry.event ? mended : event,
      );
      return withRefillsMended(before, { ...after, events });
    }
  }
  return after;
}

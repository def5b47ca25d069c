import xor from 'lodash/xor';
import { isChange } from '../../../domain/eventKinds';
import type { MatchEvent, MatchRecord } from '../../../domain/match';
import { fillsEmptySlot, peopleIn, tidyEvent } from '../events';
import { emptySlots, onCourt, slotOf, type Lineup } from '../lineup';
import { replay, type Entry } from '../replay';

/** The change with other players in it, or none if it is left with nothing to do. */
function naming(event: MatchEvent, playerId?: string, secondPlayerId?: string) {
  const isVoid =
    playerId === secondPlayerId || (event.type === 'swap' && !playerId);
  return isVoid ? [] : [tidyEvent({ ...event, playerId, secondPlayerId })];
}

/** Whoever is still on court only because a red has gone, or now comes later. */
const reprievedIn = (lineup: Lineup, was: Lineup) =>
  onCourt(lineup).filter(id => !slotOf(was, id));

/** A change into an empty slot follows the gap. If the gap never opened, it is made with the player who stayed on. */
function mendRefill({ event, lineup }: Entry, was: Lineup) {
  const gaps = emptySlots(lineup);
  const newGap = gaps.find(slot => was[slot]);
  const reprieved = reprievedIn(lineup, was);
  const stayerId =
    reprieved.find(id => slotOf(lineup, id) === event.slot) ?? reprieved[0];
  if (!newGap && stayerId) {
    return naming(
      event,
      event.playerId ?? stayerId,
      event.secondPlayerId ?? stayerId,
    );
  }
  const slot = newGap ?? gaps[0];
  return slot && [{ ...event, slot }];
}

/** A change goes on without a player who can no longer take part in it. */
function mendWithout(personId: string, entry: Entry, was: Lineup) {
  const event = { ...entry.event, flying: undefined };
  const otherId = peopleIn(event).find(id => id !== personId);
  if (event.type === 'sub' && event.secondPlayerId === personId) {
    return naming(event, otherId);
  }
  const [standInId] = reprievedIn(entry.lineup, was);
  return event.type === 'sub'
    ? naming(event, standInId, otherId)
    : naming(event, otherId, standInId);
}

const redsIn = ({ events }: MatchRecord) =>
  events.filter(({ type }) => type === 'red');

/** What a change turns into, if it needs mending and can be mended. */
function mend(entry: Entry, before: MatchRecord, after: MatchRecord) {
  const { event, lineup, obstacle } = entry;
  const lacksGap = fillsEmptySlot(event) && (!event.slot || lineup[event.slot]);
  if (!isChange(event) || !(lacksGap || obstacle)) {
    return undefined;
  }
  const was =
    replay(before).entries.find(each => each.event.id === event.id)?.lineup ??
    lineup;
  if (lacksGap && obstacle?.reason !== 'sentOff') {
    return mendRefill(entry, was);
  }
  return obstacle?.personId && xor(redsIn(before), redsIn(after)).length > 0
    ? mendWithout(obstacle.personId, entry, was)
    : undefined;
}

/**
 * Lets later changes follow a red that has come, gone or moved. Everyone else
 * plays as recorded, and a sent-off player's later stints leave the slot empty.
 */
export function withChangesFollowingReds(
  before: MatchRecord,
  after: MatchRecord,
): MatchRecord {
  for (const entry of replay(after).entries) {
    const mended = mend(entry, before, after);
    if (mended) {
      const events = after.events.flatMap(event =>
        event === entry.event ? mended : event,
      );
      return withChangesFollowingReds(before, { ...after, events });
    }
  }
  return after;
}

import { isChange } from '../../../domain/eventKinds';
import type { MatchEvent, MatchRecord } from '../../../domain/match';
import { replay } from '../replay';

/** A player's time in goal, from the change that put them there. */
export type TurnInGoal = {
  event: MatchEvent;
  keeperId: string;
  /** The last one in goal before. */
  relievedId?: string;
  fromMs: number;
  toMs: number;
};

export const positionIn = ({ players }: MatchRecord, personId?: string) =>
  players.find(({ id }) => id === personId)?.position;

/** Every turn in goal but the starter's. */
export function turnsInGoal(record: MatchRecord) {
  const played = replay(record);
  const turns: TurnInGoal[] = [];
  let relievedId = played.entries[0]?.lineup.GK;
  played.entries.forEach(({ event, lineup, playedMs }, index) => {
    const keeperId = (played.entries[index + 1] ?? played).lineup.GK;
    if (keeperId === lineup.GK) {
      return;
    }
    const last = turns.at(-1);
    if (event.groupId && event.groupId === last?.event.groupId) {
      // Whoever passes through the slot half-way through one action never kept goal.
      relievedId = turns.pop()?.relievedId;
    } else if (last) {
      last.toMs = Math.min(last.toMs, playedMs);
    }
    if (keeperId && isChange(event)) {
      const span = { fromMs: playedMs, toMs: Infinity };
      turns.push({ event, keeperId, relievedId, ...span });
      relievedId = keeperId;
    }
  });
  return turns;
}

/** The turn in goal that one of these events began, if it could be a flying goalkeeper's. */
export const markableTurn = (record: MatchRecord, events: MatchEvent[]) =>
  events.some(isChange)
    ? turnsInGoal(record).find(
        ({ event, keeperId }) =>
          events.some(({ id }) => id === event.id) &&
          positionIn(record, keeperId) !== 'GK',
      )
    : undefined;

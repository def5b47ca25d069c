import sortBy from 'lodash/sortBy';
import { isChange } from '../../../domain/eventKinds';
import type { MatchEvent, MatchRecord } from '../../../domain/match';
import { isIntervalCard, peopleIn } from '../events';
import { replacementsBetween, slotOf, startingLineup } from '../lineup';
import { figuresOf, replay } from '../replay';
import { timeOnCourtMs } from '../replay/figures';
import { actionsOf } from './actions';
import { timePlayedMs } from './reading';

export type MinutesChange = {
  personId: string;
  beforeMs: number;
  afterMs: number;
  /** Set if the correction makes the player a starter, or no longer one. */
  starts?: boolean;
};

/** Whose time on court a correction changes, those who gain most first. */
export function minutesChanged(
  before: MatchRecord,
  after: MatchRecord,
  now: number,
): MinutesChange[] {
  const partIn = (record: MatchRecord, id: string) => ({
    ms: timeOnCourtMs(figuresOf(replay(record), id), timePlayedMs(record, now)),
    starts: Boolean(slotOf(startingLineup(record.players), id)),
  });
  const changes = after.players.flatMap(({ id }) => {
    const was = partIn(before, id);
    const is = partIn(after, id);
    const starts = was.starts === is.starts ? undefined : is.starts;
    return was.ms === is.ms && starts === undefined
      ? []
      : { personId: id, beforeMs: was.ms, afterMs: is.ms, starts };
  });
  return sortBy(changes, ({ beforeMs, afterMs }) => beforeMs - afterMs);
}

/** A player's part in an event goes to whoever was really on court. */
export type Handover = { event: MatchEvent; fromId: string; toId: string };

/** The goals, assists, saves, fouls and cards whose player a correction has replaced at the time. */
export function handoversOffered(
  before: MatchRecord,
  after: MatchRecord,
): Handover[] {
  const lineups = new Map(
    replay(after).entries.map(({ event, lineup }) => [event.id, lineup]),
  );
  return actionsOf(before).flatMap(([{ event, lineup }]) => {
    const named = peopleIn(event);
    if (
      named.length === 0 ||
      isChange(event) ||
      isIntervalCard(before.events, event)
    ) {
      return [];
    }
    return replacementsBetween(lineup, lineups.get(event.id) ?? lineup).flatMap(
      ({ onId, offId }) =>
        onId && offId && named.includes(offId) && !named.includes(onId)
          ? { event, fromId: offId, toId: onId }
          : [],
    );
  });
}

import sortBy from 'lodash/sortBy';
import type { MatchRecord } from '../../../domain/match';
import { figuresOf, replay } from '../replay';
import { timeOnCourtMs } from '../replay/figures';
import { timePlayedMs } from './reading';

/** The available outfield substitute who has played least; of equals, the one who came off first. */
export function leastPlayedId(record: MatchRecord) {
  const played = replay(record);
  const available = record.players.filter(
    ({ id, position, startSlot }) =>
      played.bench.includes(id) &&
      !played.sentOff.includes(id) &&
      (position ?? startSlot) !== 'GK',
  );
  const playedMs = timePlayedMs(record);
  return sortBy(
    available,
    ({ id }) => timeOnCourtMs(figuresOf(played, id), playedMs),
    ({ id }) => figuresOf(played, id).stints.at(-1)?.toMs ?? -1,
  )[0]?.id;
}

import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import type { MatchRecord } from '../../../domain/match';
import type { Player } from '../../../domain/team';
import { opponentKey, type NamedOpponent } from '../events';
import { replay } from '../replay';
import { absencesAt } from '../replay/opposition';
import { timePlayedMs } from './reading';

/** Playing time until each of their sent-off players may be replaced, the soonest first. */
export function opponentCountdownsMs(record: MatchRecord, now: number) {
  const playedMs = timePlayedMs(record, now);
  return absencesAt(replay(record).opposition, playedMs).map(
    ({ toMs }) => toMs - playedMs,
  );
}

/** Their stored players, and whoever else this match has named, by number. */
export function knownOpponents(
  { events }: MatchRecord,
  squad: Player[],
): NamedOpponent[] {
  const named = events
    .filter(opponentKey)
    .map(({ oppNumber, oppName }) => ({ oppNumber, oppName }));
  const stored = squad.map(({ name, number }) => ({
    oppName: name,
    oppNumber: number ?? named.find(each => each.oppName === name)?.oppNumber,
  }));
  return sortBy(uniqBy([...stored, ...named], opponentKey), 'oppNumber');
}

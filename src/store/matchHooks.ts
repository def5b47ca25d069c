import { useCallback, useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import type { Match, MatchPlayer, MatchRecord } from '../domain/match';
import type { Player } from '../domain/team';
import { SECOND } from '../domain/time';
import type { RunCommand } from '../engine/match/commands/command';
import { peopleOf, type People } from '../engine/match/queries/people';
import { readClock } from '../engine/match/queries/reading';
import type { Cast } from '../presenters/timeline';
import { useLastMatchId } from './history';
import {
  loadMatch,
  matchRecord,
  runOnMatch,
  tick,
  useMatches,
} from './matches';
import { useSquad, useTeamIdentity } from './teams';

/** A match with its events: undefined while it loads, null if it is gone. */
export function useMatch(matchId: string | undefined) {
  const record = useMatches(({ records }) =>
    matchId === undefined ? null : records.get(matchId),
  );
  const isLoaded = Boolean(record);
  useEffect(() => {
    if (matchId !== undefined && !isLoaded) {
      loadMatch(matchId);
    }
  }, [matchId, isLoaded]);
  return record;
}

export const useLastMatch = (match: Match) =>
  useMatch(useLastMatchId(match)) ?? undefined;

/** A value that follows a match and its clock. The component redraws only when it changes. */
export const useMatchValue = <
  Value extends string | number | boolean | undefined,
>(
  matchId: string,
  read: (record: MatchRecord, now: number) => Value,
) =>
  useMatches(({ records, now }) => {
    const record = records.get(matchId);
    return record ? read(record, now) : undefined;
  });

/** Runs commands on a stored match. */
export const useRun = (matchId: string): RunCommand =>
  useCallback(command => runOnMatch(matchId, command), [matchId]);

/** Ticks on each of the match clock's seconds, and on coming back to the foreground. */
export function useClockTicks({ match }: MatchRecord) {
  const { id, clockStartedAt } = match;
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const schedule = () => {
      tick(id);
      const record = matchRecord(id);
      const intoSecond = record?.match.clockRunning
        ? readClock(record, Date.now()) % SECOND
        : 0;
      clearTimeout(timer);
      timer = setTimeout(schedule, SECOND - intoSecond);
    };
    schedule();
    const foreground = AppState.addEventListener('change', schedule);
    return () => {
      clearTimeout(timer);
      foreground.remove();
    };
  }, [id, clockStartedAt]);
}

const named = new WeakMap<MatchPlayer[], { squad: Player[]; people: People }>();

/** Short names are worked out once for a match's list, not again by each prompt that opens. */
function sharedPeople(players: MatchPlayer[], squad: Player[]) {
  const known = named.get(players);
  const people =
    known?.squad === squad ? known.people : peopleOf(players, squad);
  named.set(players, { squad, people });
  return people;
}

export const usePeople = ({ match, players }: MatchRecord) =>
  sharedPeople(players, useSquad(match.teamId));

/** The names that a match's timeline is told with. */
export function useCast(record: MatchRecord): Cast {
  const people = usePeople(record);
  const teamName = useTeamIdentity(record.match.teamId).name;
  const opponentName = useTeamIdentity(record.match.opponentId).name;
  return useMemo(
    () => ({ people, teamName, opponentName }),
    [people, teamName, opponentName],
  );
}

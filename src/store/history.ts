import chunk from 'lodash/chunk';
import { useEffect, useMemo } from 'react';
import { create } from 'zustand';
import type { MatchDigest } from '../domain/digest';
import type { Match } from '../domain/match';
import { earlierMatches, newestFirst } from '../engine/match/history';
import { digestOf } from '../engine/stats/digest';
import { listOrWarn, loadOrWarn, persist, repository } from './persistence';

/** Small reads leave room for taps in between. */
const DIGESTS_PER_READ = 25;

type History = {
  /** Every match, newest first. Undefined until it has been read. */
  digests?: MatchDigest[];
  loading?: Promise<MatchDigest[]>;
};

const useHistoryStore = create<History>(() => ({}));

async function rebuildDigest(matchId: string) {
  const record = await loadOrWarn(`match:${matchId}`, 'A match');
  if (record?.match.status === 'finished') {
    persist(repository().save(`match:${matchId}`, record));
  }
  return record && digestOf(record);
}

async function readDigests() {
  const digests: (MatchDigest | undefined)[] = [];
  for (const ids of chunk(await listOrWarn('match'), DIGESTS_PER_READ)) {
    const stored = await repository()
      .loadDigests(ids)
      .catch(() => []);
    for (const [index, id] of ids.entries()) {
      digests.push(stored[index] ?? (await rebuildDigest(id)));
    }
  }
  return newestFirst(digests.filter(digest => digest !== undefined));
}

/** Every match's digest, newest first. The first call reads them. */
export async function loadHistory(): Promise<MatchDigest[]> {
  const loading = useHistoryStore.getState().loading ?? readDigests();
  useHistoryStore.setState({ loading });
  const read = await loading;
  const { digests = read, loading: latest } = useHistoryStore.getState();
  if (latest === loading) {
    useHistoryStore.setState({ digests });
  }
  return digests;
}

/** Makes the next use read the history again, after the store has changed underneath. */
export const forgetHistory = () => useHistoryStore.setState({}, true);

/** Replaces a match's digest, or drops it. A read that is under way is waited for. */
export async function noteInHistory(matchId: string, digest?: MatchDigest) {
  const { digests, loading } = useHistoryStore.getState();
  if (loading && !digests) {
    await loadHistory();
  }
  useHistoryStore.setState(state => {
    const others = state.digests?.filter(({ match }) => match.id !== matchId);
    return {
      digests: others && newestFirst(digest ? [digest, ...others] : others),
    };
  });
}

/**
 * Every match's digest, newest first; undefined while loading.
 * A live match's score and clock are not kept current here: use its record.
 */
export function useHistory() {
  const digests = useHistoryStore(state => state.digests);
  const isUnread = useHistoryStore(state => !state.loading);
  useEffect(() => {
    if (isUnread) {
      loadHistory();
    }
  }, [isUnread]);
  return digests;
}

/** The id of the team's last match. It does not start the history's read: play must not wait for that. */
export function useLastMatchId({ id, teamId }: Match) {
  const digests = useHistoryStore(state => state.digests);
  return useMemo(
    () => earlierMatches(digests ?? [], { id, teamId })[0]?.match.id,
    [digests, id, teamId],
  );
}

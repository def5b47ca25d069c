import chunk from 'lodash/chunk';
import { useEffect, useMemo } from 'react';
import { create } from 'zustand';
import type { MatchDigest } from '../domain/digest';
import type { Match } from '../domain/match';
import {
  earlierMatches,
  withChanges,
  type HistoryChanges,
} from '../engine/history/history';
import { digestOf } from '../engine/history/digest';
import { listOrWarn, loadOrWarn, persist, repository } from './persistence';

/** Small reads leave room for taps in between. */
const DIGESTS_PER_READ = 25;

type History = {
  /** Every match, newest first. Undefined until it has been read. */
  digests?: MatchDigest[];
  /** The read that is under way, and what has changed since it began. */
  reading?: { done: Promise<void>; changes: HistoryChanges };
};

const useHistoryStore = create<History>(() => ({}));

const isCurrent = (changes: HistoryChanges) =>
  useHistoryStore.getState().reading?.changes === changes;

async function rebuildDigest(matchId: string, changes: HistoryChanges) {
  const record = await loadOrWarn('match', matchId);
  // Saving stores its digest for next time, but must not undo a change made meanwhile.
  const isUntouched = isCurrent(changes) && !changes.has(matchId);
  if (record?.match.status === 'finished' && isUntouched) {
    persist(repository().save(`match:${matchId}`, record));
  }
  return record && digestOf(record);
}

async function readDigests(changes: HistoryChanges) {
  const read: MatchDigest[] = [];
  for (const ids of chunk(await listOrWarn('match'), DIGESTS_PER_READ)) {
    const stored = await repository()
      .loadDigests(ids)
      .catch(() => []);
    for (const [index, id] of ids.entries()) {
      const digest = stored[index] ?? (await rebuildDigest(id, changes));
      if (digest) {
        read.push(digest);
      }
    }
  }
  if (isCurrent(changes)) {
    useHistoryStore.setState({ digests: withChanges(read, changes) }, true);
  }
}

function startReading() {
  const changes: HistoryChanges = new Map();
  const reading = { done: readDigests(changes), changes };
  useHistoryStore.setState({ reading });
  return reading;
}

/** Every match's digest, newest first. The first call reads them. */
export async function loadHistory(): Promise<MatchDigest[]> {
  const { digests, reading } = useHistoryStore.getState();
  return digests ?? (reading ?? startReading()).done.then(loadHistory);
}

/** Makes the next use read the history again, after the store has changed underneath. */
export const forgetHistory = () => useHistoryStore.setState({}, true);

/** Replaces a match's digest, or drops it. */
export function noteInHistory(matchId: string, digest?: MatchDigest) {
  const { digests, reading } = useHistoryStore.getState();
  reading?.changes.set(matchId, digest);
  if (digests) {
    useHistoryStore.setState({
      digests: withChanges(digests, new Map([[matchId, digest]])),
    });
  }
}

/**
 * Every match's digest, newest first; undefined while loading.
 * A live match's score and clock are not kept current here: use its record.
 * A screen that is out of view keeps what it had, and is not redrawn.
 */
export function useHistory(isInView = true) {
  const held = useMemo(
    () => (isInView ? undefined : useHistoryStore.getState()),
    [isInView],
  );
  const isWanted = useHistoryStore(
    ({ digests, reading }) => isInView && !digests && !reading,
  );
  useEffect(() => {
    if (isWanted) {
      loadHistory();
    }
  }, [isWanted]);
  return useHistoryStore(state => (held ?? state).digests);
}

/** The id of the team's last match. It does not start the history's read: play must not wait for that. */
export function useLastMatchId({ id, teamId }: Match) {
  const digests = useHistoryStore(state => state.digests);
  return useMemo(
    () => earlierMatches(digests ?? [], { id, teamId })[0]?.match.id,
    [digests, id, teamId],
  );
}

import chunk from 'lodash/chunk';
import { useMemo, useSyncExternalStore } from 'react';
import { create } from 'zustand';
import type { MatchDigest } from '../domain/digest';
import type { Match, MatchRecord } from '../domain/match';
import { isSame } from '../engine/files/onDevice';
import { digestOf } from '../engine/history/digest';
import {
  lastTimedMatch,
  withChanges,
  type HistoryChanges,
} from '../engine/history/history';
import { NoAnswerError } from '../storage/errors';
import { loadOrWarn, persist, repository } from './persistence';

/** Small reads leave room for taps in between. */
const DIGESTS_PER_READ = 25;

type History = {
  /** Every match, newest first. Undefined until it has been read. */
  digests?: MatchDigest[];
  /** The read that is under way, and what has changed since it began. */
  reading?: { done: Promise<void>; changes: HistoryChanges };
  /** The last read failed. It is not tried again unasked. */
  hasFailed?: boolean;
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
  for (const ids of chunk(await repository().list('match'), DIGESTS_PER_READ)) {
    const stored = await repository()
      .loadDigests(ids)
      .catch(error =>
        error instanceof NoAnswerError ? Promise.reject(error) : [],
      );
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
  const done = readDigests(changes).catch(() => {
    if (isCurrent(changes)) {
      useHistoryStore.setState({ hasFailed: true }, true);
    }
  });
  const reading = { done, changes };
  useHistoryStore.setState({ reading }, true);
  return reading;
}

/** Every match's digest, newest first, or none if they cannot be listed. The first call reads them. */
export async function loadHistory(): Promise<MatchDigest[]> {
  const { digests, reading } = useHistoryStore.getState();
  if (digests) {
    return digests;
  }
  await (reading ?? startReading()).done;
  return useHistoryStore.getState().hasFailed ? [] : loadHistory();
}

export const useHasHistoryFailed = () =>
  useHistoryStore(state => state.hasFailed);

/** Whether the history holds other figures for this result than its events give. */
export function isMiscounted(record: MatchRecord) {
  const { id, status } = record.match;
  const digest =
    status === 'finished' &&
    useHistoryStore.getState().digests?.find(({ match }) => match.id === id);
  return Boolean(digest) && !isSame(digest, digestOf(record));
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

/** What a screen's `navigation` tells of being in view. */
type Viewer = {
  isFocused: () => boolean;
  addListener: (event: 'focus', listener: () => void) => () => void;
};

function following(viewer?: Viewer) {
  let seen = useHistoryStore.getState();
  return {
    subscribe(onChange: () => void) {
      function catchUp() {
        const { digests, reading, hasFailed } = useHistoryStore.getState();
        if (
          viewer?.isFocused() !== false &&
          !digests &&
          !reading &&
          !hasFailed
        ) {
          startReading();
        }
        onChange();
      }
      const stops = [
        useHistoryStore.subscribe(catchUp),
        viewer?.addListener('focus', catchUp),
      ];
      catchUp();
      return () => stops.forEach(stop => stop?.());
    },
    read() {
      seen = viewer?.isFocused() === false ? seen : useHistoryStore.getState();
      return seen.digests;
    },
  };
}

/**
 * Every match's digest, newest first; undefined while loading.
 * A live match's score and clock are not kept current here: use its record.
 * A viewer that is out of view keeps what it had, and is redrawn only if it comes back to a change.
 */
export function useHistory(viewer?: Viewer) {
  const { subscribe, read } = useMemo(() => following(viewer), [viewer]);
  return useSyncExternalStore(subscribe, read);
}

/** The id of the team's last match, once the history has been read. */
export function useLastMatchId({ id, teamId }: Match) {
  const digests = useHistory();
  return useMemo(
    () => lastTimedMatch(digests ?? [], { id, teamId })?.match.id,
    [digests, id, teamId],
  );
}

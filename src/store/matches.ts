import omit from 'lodash/omit';
import { create } from 'zustand';
import type { Match, MatchRecord } from '../domain/match';
import { isSame } from '../engine/files/onDevice';
import { digestOf } from '../engine/history/digest';
import {
  settleClock,
  withDeviceTimeChanged,
} from '../engine/match/commands/clock';
import type { Command } from '../engine/match/commands/command';
import { refuse, type Outcome } from '../engine/outcome';
import { engineContext } from './context';
import { isMiscounted, noteInHistory } from './history';
import { loadOrWarn, persist, repository } from './persistence';

type Matches = {
  /** The matches that have been opened; null for one that is gone or unreadable. */
  records: ReadonlyMap<string, MatchRecord | null>;
  /** The time of the latest tick or action, which every clock on screen reads. */
  now: number;
};

export const useMatches = create<Matches>(() => ({
  records: new Map(),
  now: Date.now(),
}));

export const matchRecord = (matchId: string) =>
  useMatches.getState().records.get(matchId);

/** When `now` was last noted, by a clock that cannot be set. */
let notedAt = performance.now();
useMatches.subscribe(() => (notedAt = performance.now()));

/** The device's time. If it has been set back since the last tick or action, running clocks are carried over. */
export function deviceTime() {
  const { records, now: seen } = useMatches.getState();
  const now = Date.now();
  if (now < seen) {
    const unchanged = seen + Math.floor(performance.now() - notedAt);
    for (const record of records.values()) {
      if (record?.match.clockRunning) {
        saveMatch(withDeviceTimeChanged(record, unchanged, now), now);
      }
    }
  }
  return now;
}

function keep(matchId: string, record: MatchRecord | null, now = deviceTime()) {
  useMatches.setState(({ records }) => ({
    records: new Map(records).set(matchId, record),
    now,
  }));
}

export async function loadMatch(matchId: string) {
  if (!matchRecord(matchId)) {
    const stored = await loadOrWarn('match', matchId);
    // An action may have come in while it was being read.
    if (!matchRecord(matchId)) {
      keep(matchId, stored ?? null);
      if (!stored) {
        noteInHistory(matchId);
      } else if (isMiscounted(stored)) {
        saveMatch(stored);
      }
    }
  }
  return matchRecord(matchId);
}

/** Shows the new version of each opened match that has been stored by other means. */
export function replaceOpenedMatches(records: MatchRecord[]) {
  records
    .filter(({ match }) => useMatches.getState().records.has(match.id))
    .forEach(record => keep(record.match.id, record));
}

/** What play itself changes in a match. */
const IN_PLAY = [
  'currentPeriod',
  'clockMs',
  'clockRunning',
  'clockStartedAt',
  'scoreFor',
  'scoreAgainst',
  'shootout',
] satisfies (keyof Match)[];

export function saveMatch(record: MatchRecord, now?: number) {
  const { id, status } = record.match;
  const before = matchRecord(id);
  keep(id, record, now);
  persist(repository().save(`match:${id}`, record));
  // Entries during play leave the history alone, so that its length costs them nothing.
  const isEntry =
    status === 'live' &&
    before?.match.status === 'live' &&
    before.players === record.players &&
    isSame(omit(before.match, IN_PLAY), omit(record.match, IN_PLAY));
  if (!isEntry) {
    noteInHistory(id, digestOf(record));
  }
}

/** Removes it for good, unless `deleteRecords` has kept a copy. */
export function deleteMatch(matchId: string) {
  keep(matchId, null);
  persist(repository().remove(`match:${matchId}`));
  noteInHistory(matchId);
}

/** Carries out a command on an open match, keeps the result and saves it. */
export function runOnMatch(
  matchId: string,
  command: Command,
): Outcome<MatchRecord> {
  const context = { ...engineContext(), now: deviceTime() };
  const record = matchRecord(matchId);
  if (!record) {
    return refuse({ code: 'matchGone' });
  }
  const outcome = command(settleClock(record, context.now), context);
  if (outcome.ok && outcome.value !== record) {
    saveMatch(outcome.value, context.now);
  }
  return outcome;
}

/** Moves the times on screen forward, and stops the clock at the period's end. */
export function tick(matchId: string) {
  const now = deviceTime();
  const record = matchRecord(matchId);
  const settled = record && settleClock(record, now);
  if (settled && settled !== record) {
    saveMatch(settled, now);
  } else {
    useMatches.setState({ now });
  }
}

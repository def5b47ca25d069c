import { EVENT_LABELS } from '../../domain/labels';
import { SLOTS, type JournalEntry, type MatchRecord } from '../../domain/match';
import { accept, refuse, type Context, type Outcome } from '../outcome';
import type { Obstacle } from './board';
import { journalEntry, trimJournal } from './journal';
import { nameInMatch } from './people';
import { replay } from './replay';
import { matchMinute } from './time';

/** One thing that the coach does to a match. */
export type Command = (
  record: MatchRecord,
  context: Context,
) => Outcome<MatchRecord>;

/** Carries out a command on one match, stored or still being set up. */
export type RunCommand = (command: Command) => Outcome<MatchRecord>;

/** Brings the stored score and slots into line with the events. */
export function withCaches(record: MatchRecord): MatchRecord {
  const { score, lineup } = replay(record);
  return {
    ...record,
    match: {
      ...record.match,
      scoreFor: score.for,
      scoreAgainst: score.against,
    },
    slots: SLOTS.map(slot => ({
      matchId: record.match.id,
      slot,
      matchPlayerId: lineup[slot],
    })),
  };
}

const OBSTACLES: Record<Obstacle['reason'], (name: string) => string> = {
  notOnCourt: name => `${name} would not be on court`,
  alreadyOnCourt: name => `${name} would already be on court`,
  sentOff: name => `${name} would already be sent off`,
  slotTaken: () => 'There would be no empty slot',
  nobody: () => 'Choose a player',
};

/** Names the first event that a change has made impossible. */
function newObstacle(before: MatchRecord, after: MatchRecord) {
  const wasImpossible = (id: string) =>
    replay(before).entries.some(old => old.obstacle && old.event.id === id);
  for (const { obstacle, event } of replay(after).entries) {
    if (obstacle && !wasImpossible(event.id)) {
      const name = nameInMatch(after.players, obstacle.personId);
      const what = EVENT_LABELS[event.type].toLowerCase();
      const minute = matchMinute(event, after.match.settingsSnapshot);
      return `${OBSTACLES[obstacle.reason](name)} for the ${what} at ${minute}′.`;
    }
  }
  return undefined;
}

/** Keeps a change if it replays, and notes in the journal how to take it back. */
export function commit(
  before: MatchRecord,
  changes: Partial<Pick<MatchRecord, 'match' | 'players' | 'events'>>,
  label: string,
  clockUndo?: Pick<JournalEntry, 'progress' | 'clockShiftMs'>,
): Outcome<MatchRecord> {
  const after = { ...before, ...changes };
  const obstacle = newObstacle(before, after);
  if (obstacle) {
    return refuse(obstacle);
  }
  if (before.match.status === 'setup') {
    return accept(withCaches(after));
  }
  const entry = { ...journalEntry(label, before, after), ...clockUndo };
  const journal = trimJournal([...before.journal, entry], after.events.length);
  return journal.length > 0
    ? accept({ ...withCaches(after), journal })
    : refuse('That would change more events than Undo could put back.');
}

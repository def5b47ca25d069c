import type { Action } from '../../../domain/actions';
import {
  SLOTS,
  type JournalEntry,
  type MatchEvent,
  type MatchRecord,
} from '../../../domain/match';
import { matchMinute } from '../../../domain/periods';
import { accept, refuse, type Context, type Outcome } from '../../outcome';
import { personIn } from '../queries/people';
import { replay } from '../replay';
import type { Obstacle } from '../replay/obstacle';
import { journalEntry, trimJournal } from './journal';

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

export const refusalOfObstacle = (
  { match, players }: MatchRecord,
  event: MatchEvent,
  { reason, personId }: Obstacle,
) =>
  refuse({
    code: 'impossibleEvent',
    obstacle: reason,
    who: personIn(players, personId),
    type: event.type,
    minute: matchMinute(event, match),
  });

/** Names the first event that a change has made impossible. */
function refusalIfImpossible(before: MatchRecord, after: MatchRecord) {
  const wasImpossible = (id: string) =>
    replay(before).entries.some(old => old.obstacle && old.event.id === id);
  for (const { obstacle, event } of replay(after).entries) {
    if (obstacle && !wasImpossible(event.id)) {
      return refusalOfObstacle(after, event, obstacle);
    }
  }
  return undefined;
}

/** Keeps a change if it replays, and notes in the journal how to take it back. */
export function commit(
  before: MatchRecord,
  changes: Partial<Pick<MatchRecord, 'match' | 'players' | 'events'>>,
  action: Action,
  clockUndo?: Pick<JournalEntry, 'progress' | 'clockShiftMs'>,
): Outcome<MatchRecord> {
  const after = { ...before, ...changes };
  const refusal = refusalIfImpossible(before, after);
  if (refusal) {
    return refusal;
  }
  if (before.match.status === 'setup') {
    return accept(withCaches(after));
  }
  const entry = { ...journalEntry(action, before, after), ...clockUndo };
  const journal = trimJournal([...before.journal, entry], after.events.length);
  return journal.length > 0
    ? accept({ ...withCaches(after), journal })
    : refuse({ code: 'tooLargeToUndo' });
}

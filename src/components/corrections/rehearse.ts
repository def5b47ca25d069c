import type { MatchRecord } from '../../domain/match';
import type { Command } from '../../engine/match/commands/command';
import { replacementsBetween } from '../../engine/match/lineup';
import { minutesChanged } from '../../engine/match/queries/effects';
import { replay } from '../../engine/match/replay';
import { accept } from '../../engine/outcome';
import { engineContext } from '../../store/context';

/** What a correction would do, without keeping it. With no command, nothing. */
export function rehearse(record: MatchRecord, command?: Command) {
  const context = engineContext();
  const outcome = command?.(record, context) ?? accept(record);
  const after = outcome.ok ? outcome.value : record;
  // While the match and its clock stand still, the work is not done again.
  const perform: Command = (current, moment) =>
    !command || (current === record && !record.match.clockRunning)
      ? outcome
      : command(current, moment);
  return {
    after,
    perform,
    refusal: outcome.ok ? undefined : outcome,
    minutes: minutesChanged(record, after, context.now),
  };
}

export type Rehearsal = ReturnType<typeof rehearse>;

/** Whether two corrections differ in who plays. */
export const playDifferently = (
  { after: one }: Rehearsal,
  { after: other }: Rehearsal,
) =>
  minutesChanged(one, other, Date.now()).length > 0 ||
  replacementsBetween(replay(one).lineup, replay(other).lineup).length > 0;

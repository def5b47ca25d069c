import { cardIn, isChange, isGoal } from '../../../domain/eventKinds';
import type { MatchEvent, MatchRecord } from '../../../domain/match';
import { replay, type Entry } from '../replay';

/** The entries of one action: a line change, or a second yellow with its red. */
export type ActionEntries = [Entry, ...Entry[]];

const continues = ({ event, secondYellow }: Entry, previous: MatchEvent) =>
  isChange(event)
    ? isChange(previous) &&
      event.groupId !== undefined &&
      event.groupId === previous.groupId
    : secondYellow && cardIn(event) === 'red' && cardIn(previous) === 'yellow';

/** The replay's entries, with those of one action together. */
export function actionsOf(record: MatchRecord) {
  const actions: ActionEntries[] = [];
  for (const entry of replay(record).entries) {
    const open = actions.at(-1);
    if (open && continues(entry, open[0].event)) {
      open.push(entry);
    } else {
      actions.push([entry]);
    }
  }
  return actions;
}

/** Both sides' goals, in order. */
export const goalsOf = (record: MatchRecord) =>
  replay(record).entries.filter(({ event }) => isGoal(event));

import partition from 'lodash/partition';
import { EVENT_LABELS } from '../../domain/labels';
import { SLOTS, type MatchEvent, type MatchRecord } from '../../domain/match';
import { accept, refuse, type Context } from '../outcome';
import { withAutomaticReds } from './cards';
import { NOT_IN_PLAY, withClockPaused } from './clock';
import type { Command } from './command';
import {
  createEvents,
  isCard,
  isTimeout,
  peopleIn,
  type Happening,
} from './events';
import { changesBetween, exchange, slotOf } from './lineup';
import { nameInMatch } from './people';
import { momentAt, phaseOf } from './reading';
import { replay } from './replay';
import { reviseEvents } from './revise';
import type { Moment } from './time';

export const SCORER_CANNOT_ASSIST = refuse('The scorer cannot also assist.');

/** Every route to the court or the log turns a sent-off player away with these words. */
export function refusalIfSentOff(record: MatchRecord, personIds: string[]) {
  const barred = personIds.find(id => replay(record).sentOff.includes(id));
  return barred === undefined
    ? undefined
    : refuse(
        `${nameInMatch(record.players, barred)} was sent off and cannot return.`,
      );
}

/** A card at the interval comes before the changes planned there, which make way for it. */
function withIntervalCard(
  record: MatchRecord,
  card: MatchEvent[],
  context: Context,
) {
  const { id, currentPeriod } = record.match;
  const [planned, played] = partition(
    record.events,
    ({ period }) => period > currentPeriod,
  );
  const carded = [...played, ...card];
  const whistle = replay({
    ...record,
    events: withAutomaticReds(record, carded, context),
  });
  const plan = replay(record);
  const barred = whistle.sentOff.find(each => !plan.sentOff.includes(each));
  if (!barred) {
    return [...played, ...planned, ...card];
  }
  // If the barred player was due on from the bench, the one who was due off stays.
  const finishers = replay({ ...record, events: played }).lineup;
  const dueOff = SLOTS.filter(slot => !slotOf(plan.lineup, finishers[slot]));
  const relieved =
    dueOff.find(slot => plan.lineup[slot] === barred) ?? dueOff[0];
  const stays =
    relieved && !slotOf(finishers, barred) ? finishers[relieved] : undefined;
  const lineup = exchange(
    plan.lineup,
    { personId: barred },
    { personId: stays },
  );
  const at = { period: currentPeriod + 1, clockMs: 0 };
  const changes = changesBetween(whistle.lineup, lineup);
  return [...carded, ...createEvents(id, at, changes, context)];
}

/**
 * Records a goal, foul, save, card or timeout as it happens.
 * `at` is the moment of the first tap, where a prompt came in between.
 */
export const recordEvent =
  (happening: Happening, at?: Moment): Command =>
  (record, context) => {
    const phase = phaseOf(record);
    const atInterval = phase === 'interval' && isCard(happening);
    if (phase !== 'playing' && !atInterval) {
      return NOT_IN_PLAY;
    }
    const barred = refusalIfSentOff(record, peopleIn(happening));
    if (barred) {
      return barred;
    }
    const created = createEvents(
      record.match.id,
      at ?? momentAt(record, context.now),
      [atInterval ? { ...happening, countsAsFoul: false } : happening],
      context,
    );
    const outcome = reviseEvents(
      record,
      atInterval
        ? withIntervalCard(record, created, context)
        : [...record.events, ...created],
      EVENT_LABELS[happening.type].toLowerCase(),
      context,
    );
    return outcome.ok && isTimeout(happening)
      ? accept(withClockPaused(outcome.value, context.now))
      : outcome;
  };

/** Completes the goal just recorded, so that one Undo takes back both. */
export const recordAssist =
  (personId: string): Command =>
  record => {
    const goal = record.events.at(-1);
    if (goal?.type !== 'goal') {
      return refuse('There is no goal to assist.');
    }
    if (goal.playerId === personId) {
      return SCORER_CANNOT_ASSIST;
    }
    const assisted = { ...goal, secondPlayerId: personId };
    return (
      refusalIfSentOff(record, [personId]) ??
      accept({ ...record, events: [...record.events.slice(0, -1), assisted] })
    );
  };

import {
  isCard,
  isChange,
  isGoal,
  isTimeout,
  kindOf,
} from '../../../domain/eventKinds';
import type { MatchRecord } from '../../../domain/match';
import type { Moment } from '../../../domain/time';
import { accept, refuse } from '../../outcome';
import { createEvents, peopleIn, type Happening } from '../events';
import { personIn } from '../queries/people';
import { momentOfEntry, phaseOf } from '../queries/reading';
import { isSameTackle } from '../queries/tackles';
import { replay } from '../replay';
import { NOT_IN_PLAY, withClockPaused } from './clock';
import { commit, type Command } from './command';
import { eventsMakingWayFor } from './intervalCard';
import { reviseEvents } from './revise';

/** Every route to the court or the log turns a sent-off player  away. */
export function refusalIfSentOff(record: MatchRecord, personIds: string[]) {
  const barred = personIds.find(id => replay(record).sentOff.includes(id));
  return barred === undefined
    ? undefined
    : refuse({ code: 'sentOff', who: personIn(record.players, barred) });
}

/** Checks whom an event names, whenever it happened. */
export function refusalOfPeopleNamed(
  record: MatchRecord,
  happening: Happening,
) {
  const { playerId, secondPlayerId } = happening;
  const needsPlayer =
    kindOf(happening).people[0] === 'required' ||
    (isChange(happening) && !secondPlayerId);
  if (needsPlayer && !playerId) {
    return refuse({ code: 'nobodyNamed' });
  }
  if (playerId && playerId === secondPlayerId) {
    return refuse({ code: isGoal(happening) ? 'scorerAssists' : 'namedTwice' });
  }
  return peopleIn(happening).every(id => replay(record).figures.has(id))
    ? undefined
    : refuse({ code: 'personGone' });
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
    const refusal =
      refusalOfPeopleNamed(record, happening) ??
      refusalIfSentOff(record, peopleIn(happening));
    if (refusal) {
      return refusal;
    }
    const earlier = atInterval
      ? eventsMakingWayFor(happening, record, context)
      : record.events;
    const moment = momentOfEntry(record, at, context.now);
    const addsNoFoul =
      atInterval ||
      isSameTackle(record.events.at(-1), { ...happening, ...moment });
    const created = createEvents(
      record.match.id,
      moment,
      [addsNoFoul ? { ...happening, countsAsFoul: false } : happening],
      context,
    );
    const outcome = reviseEvents(
      record,
      [...earlier, ...created],
      { code: 'entered', type: happening.type },
      context,
    );
    return outcome.ok && isTimeout(happening)
      ? accept(withClockPaused(outcome.value, context.now))
      : outcome;
  };

/**
 * Completes the goal just recorded, so that one Undo takes back both. If another
 * action came in between, such as adding the guest who assisted, it is undone by itself.
 */
export const recordAssist =
  (personId: string): Command =>
  record => {
    const goal = record.events.at(-1);
    if (goal?.type !== 'goal' || goal.ownGoal || goal.secondPlayerId) {
      return refuse({ code: 'noGoalToAssist' });
    }
    const assisted = { ...goal, secondPlayerId: personId };
    const events = [...record.events.slice(0, -1), assisted];
    const latest = record.journal.at(-1)?.events;
    const isSameAction =
      latest?.remove.includes(goal.id) && latest.restore.length === 0;
    return (
      refusalOfPeopleNamed(record, assisted) ??
      refusalIfSentOff(record, [personId]) ??
      (isSameAction
        ? accept({ ...record, events })
        : commit(record, { events }, { code: 'assist' }))
    );
  };

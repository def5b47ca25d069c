import { EVENT_LABELS } from '../../domain/labels';
import type { MatchRecord } from '../../domain/match';
import { accept, refuse } from '../outcome';
import { NOT_IN_PLAY, withClockPaused } from './clock';
import { commit, type Command } from './command';
import {
  createEvents,
  isCard,
  isTimeout,
  peopleIn,
  type Happening,
} from './events';
import { eventsMakingWayFor } from './intervalCard';
import { nameInMatch } from './people';
import { momentOfEntry, phaseOf } from './reading';
import { replay } from './replay';
import { reviseEvents } from './revise';
import type { Moment } from './time';

/** Every route to the court or the log turns a sent-off player away with these words. */
export function refusalIfSentOff(record: MatchRecord, personIds: string[]) {
  const barred = personIds.find(id => replay(record).sentOff.includes(id));
  return barred === undefined
    ? undefined
    : refuse(
        `${nameInMatch(record.players, barred)} was sent off and cannot return.`,
      );
}

/** Checks whom an event names, whenever it happened. */
export function refusalIfMiscast(record: MatchRecord, happening: Happening) {
  const { type, playerId, secondPlayerId } = happening;
  const needsPlayer =
    type === 'sub'
      ? !secondPlayerId
      : type === 'save' || type === 'swap' || isCard(happening);
  if (needsPlayer && !playerId) {
    return refuse('Choose a player.');
  }
  if (playerId && playerId === secondPlayerId) {
    return refuse(
      type === 'goal'
        ? 'The scorer cannot also assist.'
        : 'Choose two different players.',
    );
  }
  return peopleIn(happening).every(id => replay(record).figures.has(id))
    ? undefined
    : refuse('That player is no longer in this match.');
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
      refusalIfMiscast(record, happening) ??
      refusalIfSentOff(record, peopleIn(happening));
    if (refusal) {
      return refusal;
    }
    const earlier = atInterval
      ? eventsMakingWayFor(happening, record, context)
      : record.events;
    const created = createEvents(
      record.match.id,
      momentOfEntry(record, at, context.now),
      [atInterval ? { ...happening, countsAsFoul: false } : happening],
      context,
    );
    const outcome = reviseEvents(
      record,
      [...earlier, ...created],
      EVENT_LABELS[happening.type].toLowerCase(),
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
      return refuse('There is no goal to assist.');
    }
    const assisted = { ...goal, secondPlayerId: personId };
    const events = [...record.events.slice(0, -1), assisted];
    const latest = record.journal.at(-1)?.events;
    const isSameAction =
      latest?.remove.includes(goal.id) && latest.restore.length === 0;
    return (
      refusalIfMiscast(record, assisted) ??
      refusalIfSentOff(record, [personId]) ??
      (isSameAction
        ? accept({ ...record, events })
        : commit(record, { events }, 'assist'))
    );
  };

import type { Action } from '../../../domain/actions';
import { isChange, isPeriodMarker } from '../../../domain/eventKinds';
import type { MatchEvent, MatchRecord } from '../../../domain/match';
import { earlierBy, isSameMoment, type Moment } from '../../../domain/time';
import { refuse } from '../../outcome';
import {
  createEvents,
  isIntervalCard,
  tidyEvent,
  type Happening,
} from '../events';
import type { Handover } from '../queries/effects';
import { foulBehind } from '../queries/tackles';
import type { Command } from './command';
import { reviseWithTypedTimes } from './placing';
import { refusalOfPeopleNamed } from './recording';
import { correctStints } from './stints';
import { changeAdded, changesRevised } from './stints/loggedChanges';
import { refusalIfUnplayed } from './unplayed';

const ALREADY_DELETED = refuse({ code: 'eventGone' });
const MARKERS_ARE_FIXED = refuse({ code: 'markerIsFixed' });

/** How far a corrected substitution reaches. */
export type Reach = {
  /** Past the end of its period. */
  carriesOn?: boolean;
  handovers?: Handover[];
};

/** Adds an event that was missed, during the match or after it. */
export const addEvent =
  (happening: Happening, at: Moment, reach: Reach = {}): Command =>
  (record, context) => {
    const refusal = isPeriodMarker(happening)
      ? MARKERS_ARE_FIXED
      : (refusalIfUnplayed(record, at, context.now) ??
        refusalOfPeopleNamed(record, happening));
    if (refusal) {
      return refusal;
    }
    const action = { code: 'added', type: happening.type } as const;
    if (isChange(happening)) {
      const plan = changeAdded(happening, at, reach.carriesOn);
      return correctStints(plan, reach.handovers, action)(record, context);
    }
    const created = createEvents(record.match.id, at, [happening], context);
    const events = [...record.events, ...created];
    return reviseWithTypedTimes(record, events, created, action, context);
  };

function refusalOfEdit(
  record: MatchRecord,
  event: MatchEvent,
  edit: MatchEvent,
  now: number,
) {
  if (!isSameMoment(event, edit)) {
    return (
      refusalIfUnplayed(record, edit, now) ?? refusalOfPeopleNamed(record, edit)
    );
  }
  const gainsFoul = edit.countsAsFoul && !event.countsAsFoul;
  return gainsFoul && isIntervalCard(record.events, event)
    ? refuse({ code: 'intervalCardIsNoFoul' })
    : refusalOfPeopleNamed(record, edit);
}

/** The events of one action with these ids become `revised`. Those left out are deleted. */
export const reviseAction =
  (ids: string[], revised: MatchEvent[], reach: Reach = {}): Command =>
  (record, context) => {
    const originals = record.events.filter(({ id }) => ids.includes(id));
    if (originals.length === 0 || originals.length < ids.length) {
      return ALREADY_DELETED;
    }
    if ([...originals, ...revised].some(isPeriodMarker)) {
      return MARKERS_ARE_FIXED;
    }
    const edits = revised.map(tidyEvent);
    const editsOf = ({ id }: MatchEvent) =>
      edits.filter(edit => edit.id === id);
    const [refusal] = originals.flatMap(event =>
      editsOf(event).flatMap(
        edit => refusalOfEdit(record, event, edit, context.now) ?? [],
      ),
    );
    if (refusal) {
      return refusal;
    }
    const action: Action = { code: edits.length > 0 ? 'edit' : 'deletion' };
    if (originals.every(isChange)) {
      const plan = changesRevised(ids, edits, reach.carriesOn);
      return correctStints(plan, reach.handovers, action)(record, context);
    }
    const events = record.events.flatMap(event =>
      originals.includes(event) ? editsOf(event) : event,
    );
    const timed = originals.flatMap(event =>
      editsOf(event).filter(edit => !isSameMoment(event, edit)),
    );
    return reviseWithTypedTimes(record, events, timed, action, context);
  };

/** Replaces events of one action by id. With only a new time, it moves the action there. */
export const editEvents = (edited: MatchEvent[]) =>
  reviseAction(
    edited.map(({ id }) => id),
    edited,
  );

/** Moves an action back within its period. A card takes along the foul that it was shown for. */
export const moveEarlier =
  (action: MatchEvent[], byMs: number): Command =>
  (record, context) => {
    const fouls = action.flatMap(each => foulBehind(record.events, each) ?? []);
    const moved = [...fouls, ...action].map(each => earlierBy(each, byMs));
    return editEvents(moved)(record, context);
  };

export const deleteEvents = (ids: string[], reach?: Reach) =>
  reviseAction(ids, [], reach);

import findLast from 'lodash/findLast';
import partition from 'lodash/partition';
import type { MatchEvent, MatchRecord } from '../../../../domain/match';
import { isInSecond, isSameMoment, type Moment } from '../../../../domain/time';
import { createEvents, type Happening } from '../../events';
import { replacementsBetween, type Replacement } from '../../lineup';
import { endOfPeriod, isPeriodEnd } from '../../queries/stints';
import { allows, givePlace, sendsOff } from './places';
import { lineupAfter } from './rewrite';
import {
  firstFrom,
  has,
  inTurn,
  stepsOf,
  withEvents,
  withStepAt,
  type Amendment,
  type Plan,
  type Step,
} from './steps';
import { endingAt } from './stretch';

/** A replacement lasts until either player next comes or goes, and no longer than its period unless carried on. */
const untilNextChange =
  (
    record: MatchRecord,
    start: number,
    replacement: Replacement,
    carriesOn: boolean,
  ): Amendment =>
  steps => {
    const { at } = steps[start]!;
    const next = firstFrom(
      steps,
      start + 1,
      step => !allows(replacement, step) || sendsOff(replacement.onId, step),
    );
    const whistle = endOfPeriod(record, at.period);
    // A change on the whistle can only be meant for the next period.
    const stopsAtWhistle =
      whistle &&
      !carriesOn &&
      !isPeriodEnd(record, at) &&
      steps[next]?.at.period !== at.period;
    const ending = stopsAtWhistle
      ? endingAt(record, steps, whistle, start, replacement)
      : { steps, index: next };
    return givePlace(record, ending.steps, replacement, {
      start,
      end: ending.index,
      anchor: start,
    });
  };

/** Gives a step other changes, and lets what follows take them up. */
function recast(
  record: MatchRecord,
  steps: Step[],
  index: number,
  events: MatchEvent[],
  carriesOn: boolean,
) {
  const after = lineupAfter(record, steps[index - 1]!.lineup, events);
  return after.ok
    ? inTurn(
        withEvents(steps, index, events),
        replacementsBetween(steps[index]!.lineup, after.value).map(
          replacement => untilNextChange(record, index, replacement, carriesOn),
        ),
      )
    : after;
}

const indexOf = (steps: Step[], ids: string[]) =>
  steps.findIndex(({ events }) => events.some(({ id }) => ids.includes(id)));

/** Moves changes in time, which affects only the stretch between the two times. */
const movedTo =
  (
    record: MatchRecord,
    ids: string[],
    { period, clockMs }: Moment,
  ): Amendment =>
  recorded => {
    const origin = indexOf(recorded, ids);
    const [moving, staying] = partition(recorded[origin]!.events, ({ id }) =>
      ids.includes(id),
    );
    const moved = moving.map(event => ({
      ...event,
      period,
      clockMs,
      groupId: staying.length === 0 ? event.groupId : undefined,
    }));
    const { steps, index } = withStepAt(
      withEvents(recorded, origin, staying),
      { period, clockMs },
      has('periodEnd'),
    );
    const subs = moved.filter(({ type }) => type === 'sub');
    const there = lineupAfter(record, steps[index]!.lineup, moved);
    if (subs.length === 0 && !there.ok) {
      return there;
    }
    const shift =
      ({ playerId: outId, secondPlayerId: inId }: MatchEvent): Amendment =>
      each =>
        index <= origin
          ? givePlace(
              record,
              each,
              { onId: inId, offId: outId },
              { start: index, end: origin + 1, anchor: origin },
            )
          : givePlace(
              record,
              each,
              { onId: outId, offId: inId },
              { start: origin, end: index, anchor: origin },
            );
    return inTurn(withEvents(steps, index, moved), subs.map(shift));
  };

/** A substitution or swap that was missed. */
export const changeAdded =
  (happening: Happening, typed: Moment, carriesOn = false): Plan =>
  (record, context) => {
    const recorded = stepsOf(record);
    const attempt = (at: Moment) => {
      const { steps, index } = withStepAt(recorded, at, has('periodEnd'));
      const events = createEvents(record.match.id, at, [happening], context);
      return recast(record, steps, index, events, carriesOn);
    };
    const asTyped = attempt(typed);
    // Whoever came on at 12:00.4 can go off again at 12:00.
    const sameSecond = findLast(recorded, ({ at }) => isInSecond(at, typed));
    return asTyped.ok || !sameSecond ? asTyped : attempt(sameSecond.at);
  };

/** The changes of one action with these ids become `revised`. Those left out are deleted. */
export const changesRevised =
  (ids: string[], revised: MatchEvent[], carriesOn = false): Plan =>
  record => {
    const recorded = stepsOf(record);
    const rename: Amendment = steps => {
      const index = indexOf(steps, ids);
      const events = steps[index]!.events.flatMap(event => {
        const { id, period, clockMs, groupId } = event;
        return ids.includes(id)
          ? revised
              .filter(each => each.id === id)
              .map(each => ({ ...each, period, clockMs, groupId }))
          : event;
      });
      return recast(record, steps, index, events, carriesOn);
    };
    const [at] = revised;
    if (!at || isSameMoment(at, recorded[indexOf(recorded, ids)]!.at)) {
      return rename(recorded);
    }
    // The players now named may have been free at only one of the two times.
    const move = movedTo(record, ids, at);
    const renamedFirst = inTurn(recorded, [rename, move]);
    return renamedFirst.ok ? renamedFirst : inTurn(recorded, [move, rename]);
  };

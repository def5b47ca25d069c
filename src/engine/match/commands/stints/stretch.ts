import findLastIndex from 'lodash/findLastIndex';
import { isChange, isPeriodMarker } from '../../../../domain/eventKinds';
import type { MatchRecord } from '../../../../domain/match';
import {
  compareMoments,
  isInSecond,
  isSameMoment,
  KICK_OFF_MOMENT,
  type Moment,
} from '../../../../domain/time';
import { accept, refuse, type Outcome } from '../../../outcome';
import { peopleIn } from '../../events';
import type { Replacement } from '../../lineup';
import { isPeriodEnd, type Times } from '../../queries/stints';
import {
  allows,
  placeThrough,
  refusalAt,
  sendsOff,
  type Stretch,
} from './places';
import { firstFrom, has, withStepAt, type Step } from './steps';

const names = (personId: string | undefined, { events }: Step) =>
  events.some(event => peopleIn(event).some(id => id === personId));

/** A typed time names only a second. If either player came or went in it, that instant is meant. */
function meant(steps: Step[], typed: Moment, { onId, offId }: Replacement) {
  const concernsThem = (step: Step) =>
    step.events.some(isChange)
      ? names(onId, step) || names(offId, step)
      : sendsOff(offId, step);
  const change = steps.find(
    step => isInSecond(step.at, typed) && concernsThem(step),
  );
  return change && typed.clockMs > 0 ? change.at : typed;
}

/**
 * Where a replacement that holds at step `last` ends: at a change that is there
 * already, or else at a new one. After a period's end that is a change at the
 * interval, and none is needed if nothing follows.
 */
export function endingAt(
  record: MatchRecord,
  steps: Step[],
  to: Moment,
  last: number,
  replacement: Replacement,
) {
  const endsPeriod = isPeriodEnd(record, to);
  const at = endsPeriod ? { period: to.period + 1, clockMs: 0 } : to;
  const index = firstFrom(steps, last, step => !allows(replacement, step));
  const change = steps[index];
  const needsChange = change
    ? compareMoments(change.at, at) > 0
    : !endsPeriod ||
      at.period <= record.match.currentPeriod ||
      steps.at(-1)?.at.period === at.period;
  return needsChange
    ? withStepAt(steps, at, step => endsPeriod && has('periodStart')(step))
    : { steps, index };
}

/** Room for a change as a stint starts: at the interval if it opens a period, and before the player's own events. */
const withRoomToStart = (steps: Step[], from: Moment, onId?: string) =>
  isSameMoment(from, KICK_OFF_MOMENT)
    ? { steps, index: 0 }
    : withStepAt(
        steps,
        from,
        step => step.events.some(isPeriodMarker) || names(onId, step),
      );

/** The steps in force between two times. If no time passes, those of that instant. */
function stepsBetween(steps: Step[], { from, to }: Times) {
  const reaching = (at: Moment) =>
    firstFrom(steps, 0, step => compareMoments(step.at, at) >= 0);
  const after = firstFrom(steps, 0, step => compareMoments(step.at, from) > 0);
  return to && isSameMoment(from, to)
    ? { first: reaching(from), last: after - 1, isInstant: true }
    : { first: after - 1, last: (to ? reaching(to) : steps.length) - 1 };
}

/**
 * Finds the steps that a stint covers, adding one at either end where needed. Several
 * things can happen on a stopped clock, so an end keeps to a change that is there already.
 */
export function stretchOf(
  record: MatchRecord,
  recorded: Step[],
  replacement: Replacement,
  times: Times,
): Outcome<Stretch & { steps: Step[] }> {
  const from = meant(recorded, times.from, replacement);
  const to = times.to && meant(recorded, times.to, replacement);
  if (to && compareMoments(from, to) > 0) {
    return refuse({ code: 'stintBackwards' });
  }
  const { steps, index: room } = withRoomToStart(
    recorded,
    from,
    replacement.onId,
  );
  const between = stepsBetween(steps, { from, to });
  const anchor = firstFrom(steps, between.first, step =>
    allows(replacement, step),
  );
  if (anchor > between.last) {
    return refusalAt(record, replacement, steps[between.first]!);
  }
  const { first, last } = between.isInstant
    ? { first: anchor, last: anchor }
    : between;
  const place = placeThrough(steps, anchor, replacement);
  const at = (index: number) => ({
    ...replacement,
    offId: place[index]?.holderId,
  });

  const arrival =
    findLastIndex(steps, step => !allows(at(first), step), first) + 1;
  const arrivesThen =
    arrival <= first && isSameMoment(steps[arrival]!.at, from);
  const ending = to
    ? endingAt(record, steps, to, last, at(last))
    : { steps, index: steps.length };
  return accept({
    steps: ending.steps,
    start: arrivesThen ? arrival : Math.min(room, first),
    end: Math.max(ending.index, last + 1),
    anchor,
  });
}

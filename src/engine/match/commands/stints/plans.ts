import compact from 'lodash/compact';
import type { MatchRecord } from '../../../../domain/match';
import { compareMoments, type Moment } from '../../../../domain/time';
import { accept, refuse } from '../../../outcome';
import type { Replacement } from '../../lineup';
import type { Stint, Times } from '../../queries/stints';
import { refusalIfUnplayed } from '../unplayed';
import { givePlace, placeThrough } from './places';
import { inTurn, stepsOf, type Amendment, type Plan } from './steps';
import { stretchOf } from './stretch';

/** Who holds a place: a player, or with no id nobody. */
export type Holder = { personId?: string };

const replacing =
  (record: MatchRecord, replacement: Replacement, times: Times): Amendment =>
  steps => {
    if (replacement.onId === replacement.offId) {
      return refuse({ code: replacement.onId ? 'namedTwice' : 'nobodyNamed' });
    }
    const found = stretchOf(record, steps, replacement, times);
    return found.ok
      ? givePlace(record, found.value.steps, replacement, found.value)
      : found;
  };

const refusalOfTimes = (
  record: MatchRecord,
  { from, to }: Times,
  now: number,
) =>
  (to && refusalIfUnplayed(record, to, now)) ??
  refusalIfUnplayed(record, from, now);

/** From here to there, this player was on court in place of that one. */
export const playedInstead =
  (replacement: Replacement, times: Times): Plan =>
  (record, { now }) =>
    refusalOfTimes(record, times, now) ??
    replacing(record, replacement, times)(stepsOf(record));

/** Who had a stint's place just before and after it, where the player came or went. */
function neighboursOf(record: MatchRecord, stint: Stint) {
  const own = { offId: stint.personId };
  const found = stretchOf(record, stepsOf(record), own, stint);
  if (!found.ok) {
    return [];
  }
  const { steps, start, end, anchor } = found.value;
  const place = placeThrough(steps, anchor, own);
  return [place[start - 1], place[end]].map((neighbour): Holder | undefined =>
    neighbour && neighbour.holderId !== stint.personId
      ? { personId: neighbour.holderId }
      : undefined,
  );
}

/** Who played if a stint never happened: whoever it relieved, or else whoever relieved it. */
export const heirOf = (record: MatchRecord, stint: Stint): Holder =>
  compact(neighboursOf(record, stint)).find(
    ({ personId: onId }) =>
      replacing(record, { onId, offId: stint.personId }, stint)(stepsOf(record))
        .ok,
  ) ?? {};

/** No time stands for now. */
const isBefore = (
  one: Moment | undefined,
  other: Moment | undefined,
): one is Moment =>
  one !== undefined && (!other || compareMoments(one, other) < 0);

/** A stint began or ended at another time. The time is traded with its neighbours, or with `partner`. */
export const endsMoved =
  (stint: Stint, moved: Times, partner?: Holder): Plan =>
  (record, { now }) => {
    if (!isBefore(moved.from, moved.to)) {
      return refuse({ code: 'stintBackwards' });
    }
    const { personId } = stint;
    const [before, after] = neighboursOf(record, stint);
    const trade =
      (
        way: 'gains' | 'loses',
        neighbour: Holder | undefined,
        from?: Moment,
        to?: Moment,
      ): Amendment =>
      steps => {
        const other = partner ?? neighbour;
        if (!isBefore(from, to)) {
          return accept(steps);
        }
        if (!other) {
          return refuse({ code: 'restUnplayed' });
        }
        const replacement =
          way === 'gains'
            ? { onId: personId, offId: other.personId }
            : { onId: other.personId, offId: personId };
        return replacing(record, replacement, { from, to })(steps);
      };
    return (
      refusalOfTimes(record, moved, now) ??
      inTurn(stepsOf(record), [
        trade('gains', before, moved.from, stint.from),
        trade('gains', after, stint.to, moved.to),
        trade('loses', before, stint.from, moved.from),
        trade('loses', after, moved.to, stint.to),
      ])
    );
  };

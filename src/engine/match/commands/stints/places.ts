import { SLOTS, type MatchRecord, type Slot } from '../../../../domain/match';
import { matchMinute } from '../../../../domain/periods';
import { accept, refuse, type Outcome } from '../../../outcome';
import {
  emptySlots,
  slotOf,
  type Lineup,
  type Replacement,
} from '../../lineup';
import { personIn } from '../../queries/people';
import { firstFrom, type Step } from './steps';

/** The steps from `start` up to `end`. The replaced player is on court at the `anchor`. */
export type Stretch = { start: number; end: number; anchor: number };

const slotHeldBy = (lineup: Lineup, personId: string | undefined) =>
  SLOTS.find(slot => lineup[slot] === personId);

export const allows = ({ onId, offId }: Replacement, { lineup }: Step) =>
  Boolean(slotHeldBy(lineup, offId)) && !slotOf(lineup, onId);

export const sendsOff = (personId: string | undefined, { events }: Step) =>
  events.some(({ type, playerId }) => type === 'red' && playerId === personId);

/** Where a place is in the next line-up: with its holder, or with whoever took over. */
function followed(slot: Slot, from: Lineup, to: Lineup, claimantId?: string) {
  if (from[slot] === to[slot]) {
    return slot;
  }
  const moved = from[slot]
    ? slotOf(to, from[slot])
    : emptySlots(to).find(each => from[each]);
  const goesShort = emptySlots(to).length > emptySlots(from).length;
  const takenOver = SLOTS.filter(each =>
    to[each] ? !slotOf(from, to[each]) : goesShort && from[each],
  );
  // The pairs of a line change are arbitrary, so the claimant's own arrival comes first.
  const likeliest = [slotOf(to, claimantId), slot].find(
    each => each && takenOver.includes(each),
  );
  const vacated = takenOver.find(each => slotOf(to, from[each]));
  return moved ?? likeliest ?? vacated ?? takenOver[0] ?? slot;
}

/** The slot of the replaced player's place at every step, before and after them too. */
export function placeThrough(
  steps: Step[],
  anchor: number,
  { onId, offId }: Replacement,
) {
  const slots: Slot[] = [];
  slots[anchor] = slotHeldBy(steps[anchor]!.lineup, offId)!;
  for (const way of [1, -1]) {
    for (let index = anchor; steps[index + way]; index += way) {
      slots[index + way] = followed(
        slots[index]!,
        steps[index]!.lineup,
        steps[index + way]!.lineup,
        onId,
      );
    }
  }
  return slots.map((slot, index) => ({
    slot,
    holderId: steps[index]!.lineup[slot],
  }));
}

/** Why a step does not allow a replacement. */
export function refusalAt(
  { match, players }: MatchRecord,
  { onId, offId }: Replacement,
  { lineup, at: { period, clockMs } }: Step,
) {
  if (slotOf(lineup, onId)) {
    const who = personIn(players, onId);
    return refuse({ code: 'onCourtThen', who, format: match, period, clockMs });
  }
  return offId
    ? refuse({ code: 'offCourtThen', who: personIn(players, offId) })
    : refuse({ code: 'courtFullThen' });
}

/** Gives a player another's place over a stretch, whoever else held it in that time. A red leaves it empty. */
export function givePlace(
  record: MatchRecord,
  steps: Step[],
  replacement: Replacement,
  { start, end, anchor }: Stretch,
): Outcome<Step[]> {
  const { onId } = replacement;
  const red = firstFrom(steps, 0, step => sendsOff(onId, step));
  if (red <= start) {
    return refuse({
      code: 'sentOffByThen',
      who: personIn(record.players, onId),
      minute: matchMinute(steps[red]!.at, record.match),
    });
  }
  if (!allows(replacement, steps[anchor]!)) {
    return refusalAt(record, replacement, steps[anchor]!);
  }
  const place = placeThrough(steps, anchor, replacement);
  const given = [...steps];
  for (let index = start; index < end; index += 1) {
    const step = steps[index]!;
    const { slot, holderId } = place[index]!;
    if (holderId !== onId && slotOf(step.lineup, onId)) {
      return refusalAt(record, replacement, step);
    }
    const lineup = { ...step.lineup, [slot]: index < red ? onId : undefined };
    given[index] = { ...step, lineup };
  }
  return accept(given);
}

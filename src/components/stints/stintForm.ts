import compact from 'lodash/compact';
import * as v from 'valibot';
import { asMessage } from '../../domain/fieldProblems';
import type { MatchRecord } from '../../domain/match';
import { momentMeant } from '../../domain/periods';
import { asTyped, compareMoments } from '../../domain/time';
import { typedTime } from '../../domain/typedTime';
import {
  endsMoved,
  playedInstead,
} from '../../engine/match/commands/stints/plans';
import type { Plan } from '../../engine/match/commands/stints/steps';
import {
  endOfPeriod,
  stayedOnFor,
  stintsOf,
  type Stint,
  type Times,
} from '../../engine/match/queries/stints';
import { formatElapsed } from '../../presenters/figures';

/** Offered among the players, for an empty slot. */
export const NOBODY = 'nobody';

const someone = v.pipe(
  v.nullable(v.string()),
  v.string(asMessage({ code: 'noPlayer' })),
);

export const stintFormSchema = v.object({
  played: someone,
  replaced: someone,
  /** Who a stint trades time with when its ends move, if not those in the log. */
  partner: v.nullable(v.string()),
  period: v.pipe(v.string(), v.transform(Number)),
  from: typedTime,
  /** Blank for a stint that lasts to the period's end, or until now. */
  to: v.pipe(
    v.string(),
    v.transform(text => text.trim() || undefined),
    v.optional(typedTime),
  ),
});

export type TypedStint = v.InferInput<typeof stintFormSchema>;
export type ParsedStint = v.InferOutput<typeof stintFormSchema>;

/** What the form starts from: a recorded stint, or a player and perhaps the times of a missed one. */
export type StintStart = { personId: string; times?: Times; recorded?: Stint };

export const stintAsTyped = (
  { match }: MatchRecord,
  { personId, times, recorded }: StintStart,
): TypedStint => ({
  played: personId,
  replaced: recorded ? personId : null,
  partner: null,
  period: String(times?.from.period ?? match.currentPeriod),
  from: times ? formatElapsed(times.from.clockMs) : '',
  to: times?.to ? formatElapsed(times.to.clockMs) : '',
});

const idOf = (choice: string) => (choice === NOBODY ? undefined : choice);

function timesOf(
  record: MatchRecord,
  { period, from, to }: ParsedStint,
  was?: Times,
): Times {
  return {
    from: asTyped(momentMeant(record.match, period, from), was?.from),
    to:
      to === undefined
        ? endOfPeriod(record, period)
        : asTyped(momentMeant(record.match, period, to), was?.to),
  };
}

/** The correction that a filled-in form stands for, and the same past the interval if it can be carried on. */
export function plansFor(
  record: MatchRecord,
  parsed: ParsedStint,
  start: StintStart,
): { plan: Plan; carriedOn?: Plan } {
  const times = timesOf(record, parsed, start.times);
  if (parsed.played === start.recorded?.personId) {
    const partner = parsed.partner
      ? { personId: idOf(parsed.partner) }
      : undefined;
    return { plan: endsMoved(start.recorded, times, partner) };
  }
  const replacement = {
    onId: idOf(parsed.played),
    offId: idOf(parsed.replaced),
  };
  const last = stayedOnFor(record, { personId: parsed.replaced, to: times.to });
  const comeback = stintsOf(record, parsed.played).find(
    ({ from }) => from.period > parsed.period,
  );
  const [to] = compact([last?.to, comeback?.from]).sort(compareMoments);
  return {
    plan: playedInstead(replacement, times),
    carriedOn:
      last && !stayedOnFor(record, { personId: parsed.played, to: times.to })
        ? playedInstead(replacement, { ...times, to })
        : undefined,
  };
}

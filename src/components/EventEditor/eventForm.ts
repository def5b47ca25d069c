import { t } from '@lingui/core/macro';
import pick from 'lodash/pick';
import * as v from 'valibot';
import { isCard, type EventType } from '../../domain/eventKinds';
import { asMessage } from '../../domain/fieldProblems';
import * as field from '../../domain/fields';
import {
  matchEventSchema,
  type Match,
  type MatchEvent,
} from '../../domain/match';
import { momentMeant } from '../../domain/periods';
import { asTyped, MINUTE, SECOND, type Moment } from '../../domain/time';
import type { Command } from '../../engine/match/commands/command';
import {
  addEvent,
  reviseAction,
  type Reach,
} from '../../engine/match/commands/corrections';
import type { Happening } from '../../engine/match/events';

/** Offered among the scorers. */
export const OWN_GOAL = 'own-goal';

type Role = {
  label: string;
  /** The words for nobody, where that is allowed. */ blank?: string;
};

/** Which of our people each kind of event names, as its first and second player. */
export const rolesIn = (type: EventType): [Role?, Role?] =>
  (
    ({
      goal: [
        { label: t`Scorer`, blank: t`Unknown` },
        { label: t`Assist`, blank: t`No assist` },
      ],
      foul: [{ label: t`Player`, blank: t`Unknown` }],
      save: [{ label: t`Player` }],
      yellow: [{ label: t`Player` }],
      red: [{ label: t`Player` }],
      sub: [
        { label: t`Off`, blank: t`Nobody` },
        { label: t`On`, blank: t`Nobody` },
      ],
      swap: [
        { label: t`Player` },
        { label: t`Swaps with`, blank: t`Empty slot` },
      ],
      oppGoal: [],
      oppFoul: [],
      oppYellow: [],
      oppRed: [],
      timeout: [],
      oppTimeout: [],
      periodStart: [],
      periodEnd: [],
    }) satisfies Record<EventType, [Role?, Role?]>
  )[type];

export const eventFormSchema = v.object({
  type: matchEventSchema.entries.type,
  period: v.pipe(v.string(), v.transform(Number)),
  minutes: v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty(asMessage({ code: 'noMinutes' })),
    field.typedCount(60),
  ),
  seconds: v.pipe(
    v.string(),
    v.transform(text => text.trim() || '0'),
    field.typedCount(59),
  ),
  countsAsFoul: v.boolean(),
  oppNumber: field.typedShirtNumber,
  oppName: matchEventSchema.entries.oppName,
  onBench: v.boolean(),
  /** One pair for each event of the action. */
  pairs: v.array(
    v.object({
      first: field.optional(field.id),
      second: field.optional(field.id),
      flying: v.boolean(),
      isTakenOut: v.boolean(),
    }),
  ),
});

export type TypedEvent = v.InferInput<typeof eventFormSchema>;
export type ParsedEvent = v.InferOutput<typeof eventFormSchema>;

export const BLANK_PAIR = {
  first: null,
  second: null,
  flying: false,
  isTakenOut: false,
};

export const eventAsTyped = (
  [lead, ...rest]: [Happening, ...Happening[]],
  { period, clockMs }: Moment,
): TypedEvent => ({
  type: lead.type,
  period: String(period),
  minutes: String(Math.floor(clockMs / MINUTE)),
  seconds: String(Math.floor((clockMs % MINUTE) / SECOND)).padStart(2, '0'),
  countsAsFoul: Boolean(lead.countsAsFoul),
  oppNumber: String(lead.oppNumber ?? ''),
  oppName: lead.oppName ?? null,
  onBench: Boolean(lead.onBench),
  pairs: [lead, ...rest].map(
    ({ playerId, secondPlayerId, ownGoal, flying }) => ({
      first: playerId ?? (ownGoal ? OWN_GOAL : null),
      second: secondPlayerId ?? null,
      flying: Boolean(flying),
      isTakenOut: false,
    }),
  ),
});

function happeningOf(parsed: ParsedEvent, index: number, type: EventType) {
  const { first, second, flying } = parsed.pairs[index] ?? {};
  const [firstRole, secondRole] = rolesIn(type);
  const isOwnGoal = first === OWN_GOAL;
  return {
    type,
    playerId: firstRole && !isOwnGoal ? first : undefined,
    secondPlayerId: secondRole && !isOwnGoal ? second : undefined,
    ownGoal: (type === 'goal' && isOwnGoal) || undefined,
    countsAsFoul: isCard({ type }) && parsed.countsAsFoul,
    flying,
    ...pick(parsed, 'oppNumber', 'oppName', 'onBench'),
  };
}

/** The command that a filled-in form stands for: an edit of `events`, or with none an addition. */
export function commandFor(
  match: Match,
  parsed: ParsedEvent,
  was: Moment,
  events: MatchEvent[],
  reach: Reach,
): Command {
  const { period, minutes, seconds, pairs } = parsed;
  const at = asTyped(
    momentMeant(match, period, minutes * MINUTE + seconds * SECOND),
    was,
  );
  if (events.length === 0) {
    return addEvent(happeningOf(parsed, 0, parsed.type), at, reach);
  }
  const revised = events.flatMap((event, index) =>
    pairs[index]?.isTakenOut
      ? []
      : { ...event, ...at, ...happeningOf(parsed, index, event.type) },
  );
  return reviseAction(
    events.map(({ id }) => id),
    revised,
    reach,
  );
}

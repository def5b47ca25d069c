import { t } from '@lingui/core/macro';
import { matchMinute, periodsOf, type Format } from '../domain/periods';
import type { Handover, MinutesChange } from '../engine/match/queries/effects';
import type { People, Person } from '../engine/match/queries/people';
import type { Times } from '../engine/match/queries/stints';
import { dotted } from '../i18n/phrases';
import { eventNoun } from './events';
import { formatDuration, formatElapsed } from './figures';
import { nameInText, numbered } from './people';
import { periodName } from './periods';

/** "3 Nico", as a picker lists them. */
export const personOption = (person: Person) => ({
  value: person.id,
  label: numbered(person.number, nameInText(person)),
});

export function stintTimes({ from, to }: Times) {
  const start = formatElapsed(from.clockMs);
  return to ? t`${start} to ${formatElapsed(to.clockMs)}` : t`${start} to now`;
}

/** "+6:06". */
export const timeGained = ({ beforeMs, afterMs }: MinutesChange) =>
  (afterMs < beforeMs ? '−' : '+') +
  formatDuration(Math.abs(afterMs - beforeMs));

export const minutesDetail = ({ beforeMs, afterMs, starts }: MinutesChange) =>
  dotted(
    beforeMs !== afterMs &&
      t`${formatDuration(beforeMs)} becomes ${formatDuration(afterMs)}`,
    starts !== undefined && (starts ? t`Starts` : t`No longer starts`),
  );

/** "Nico +6:06 · Mateo −6:06". */
export const minutesSummary = (changes: MinutesChange[], people: People) =>
  dotted(
    ...changes.map(
      change =>
        `${nameInText(people.get(change.personId))} ${timeGained(change)}`,
    ),
  );

export function handoverOffer(
  { event, fromId, toId }: Handover,
  people: People,
  format: Format,
) {
  const name = nameInText(people.get(fromId));
  const deed = event.playerId === fromId ? eventNoun(event.type) : t`assist`;
  const minute = matchMinute(event, format);
  return {
    label: t`${name}’s ${deed} at ${minute}′`,
    detail: t`Give it to ${nameInText(people.get(toId))} too`,
  };
}

/** The periods up to `last`, as a picker lists them. */
export const periodOptions = (format: Format, last: number) =>
  periodsOf(format)
    .slice(0, last)
    .map(({ number }) => ({
      value: String(number),
      label: periodName(number, format),
    }));

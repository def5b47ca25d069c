import { plural, t } from '@lingui/core/macro';
import type { RosterReason } from '../../engine/guests/reasons';
import type { Sentences } from '../../i18n/phrases';
import { eventNoun } from '../events';
import { nameInText } from '../people';

export const ROSTER_REFUSALS: Sentences<RosterReason> = {
  numberTakenInMatch: ({ holder, number }) =>
    t`${nameInText(holder)} already wears ${number} in this match.`,
  alreadyInMatch: ({ name }) => t`${name} is already in this match.`,
  guestGone: () => t`That guest is no longer in this match.`,
  bothTookPart: ({ name }) =>
    t`${name} also took part in this match, so this guest is someone else.`,
  startedMatch: ({ who }) =>
    t`${nameInText(who)} cannot be removed: they started this match.`,
  namedInEvent: ({ who, type, minute }) =>
    t`${nameInText(who)} cannot be removed: the ${eventNoun(type)} at ${minute}′ names them.`,
  alreadyStarted: () => t`This match has already started.`,
  emptySlots: ({ goalkeeper, outfield }) =>
    goalkeeper
      ? plural(outfield, {
          0: 'Pick a goalkeeper.',
          one: 'Pick a goalkeeper and # more player.',
          other: 'Pick a goalkeeper and # more players.',
        })
      : plural(outfield, {
          one: 'Pick # more player.',
          other: 'Pick # more players.',
        }),
  sharedNumber: ({ first, second, number }) =>
    t`${nameInText(first)} and ${nameInText(second)} both wear ${number}.`,
};

import { t } from '@lingui/core/macro';
import type { ResultReason } from '../../engine/results/reasons';
import type { Sentences } from '../../i18n/phrases';
import { nameInText } from '../people';

export const RESULT_REFUSALS: Sentences<ResultReason> = {
  goalsHaveScorers: () =>
    t`Every goal has a scorer. Take one from its scorer first.`,
  tooManyAssists: () =>
    t`There cannot be more assists than goals. Add a goal, or take an assist off.`,
  ownAssist: ({ who }) =>
    t`${nameInText(who)} can only assist goals that others scored. Add a goal, or take an assist off.`,
  hasCredits: ({ who }) =>
    t`${nameInText(who)} has goals, assists or cards in this result. Take those off first.`,
  scoreTooHigh: ({ limit }) => t`A score goes up to ${limit}.`,
  untimed: () =>
    t`This match was not timed, so it has no clock to go back to. Edit its result instead.`,
};

import { plural, t } from '@lingui/core/macro';
import type { MatchReason } from '../../engine/match/reasons';
import type { Sentences } from '../../i18n/phrases';
import { eventNoun } from '../events';
import { formatElapsed } from '../figures';
import { nameInText } from '../people';
import { periodName } from '../periods';

export const MATCH_REFUSALS: Sentences<MatchReason> = {
  matchGone: () => t`That match no longer exists.`,
  notInPlay: () => t`No period is being played.`,
  notFinished: () => t`This match is not finished.`,
  noPeriodToStart: () => t`There is no period to start.`,
  timeUp: () => t`Time is up. End the period, or adjust the clock.`,
  noTimeoutsLeft: () => t`No timeouts left this period`,
  tooManyEvents: ({ limit }) =>
    plural(limit, { other: 'A match holds at most # events.' }),
  nothingToUndo: () => t`There is nothing to undo.`,
  nothingToRedo: () => t`There is nothing to redo.`,
  tooLargeToUndo: () =>
    t`That would change more events than Undo could put back.`,
  nobodyNamed: () => t`Choose a player.`,
  namedTwice: () => t`Choose two different players.`,
  scorerAssists: () => t`The scorer cannot also assist.`,
  noGoalToAssist: () => t`There is no goal to assist.`,
  personGone: () => t`That player is no longer in this match.`,
  sentOff: ({ who }) => t`${nameInText(who)} was sent off and cannot return.`,
  tooFewComeOff: ({ missing }) =>
    plural(missing, {
      one: 'Pick # more player to come off.',
      other: 'Pick # more players to come off.',
    }),
  eventGone: () => t`That event has already been deleted.`,
  markerIsFixed: () => t`The start and end of a period cannot be changed.`,
  intervalCardIsNoFoul: () => t`A card shown at the interval adds no foul.`,
  periodNotStarted: ({ period, format }) =>
    t`That time has not been played: ${periodName(period, format)} has not started.`,
  timeNotPlayed: ({ period, format, playedMs }) =>
    t`That time has not been played: ${periodName(period, format)} has run for ${formatElapsed(playedMs)}.`,
  periodNotOver: () => t`That period is not over. Adjust the clock instead.`,
  periodTooLong: ({ lengthMs }) =>
    t`Enter ${formatElapsed(lengthMs)} or less, the period’s full length.`,
  periodTooShort: ({ type, clockMs }) =>
    t`The ${eventNoun(type)} at ${formatElapsed(clockMs)} would come after the end. Enter a later time, or move that event first.`,
  periodHasStarted: ({ period, format }) =>
    t`${periodName(period, format)} has already started, so the match cannot have that number of periods.`,
  eventCutOff: ({ type, clockMs, period, format }) =>
    t`That would cut off the ${eventNoun(type)} at ${formatElapsed(clockMs)} (${periodName(period, format)}). Choose a longer period, or move that event first.`,
  timeoutsTaken: ({ taken, period, format }) => {
    const name = periodName(period, format);
    return plural(taken, {
      one: `A team has already taken # timeout (${name}). Allow more, or delete it first.`,
      other: `A team has already taken # timeouts (${name}). Allow more, or delete one first.`,
    });
  },
  noTiebreak: () => t`Extra time and penalties follow the last period.`,
  stintBackwards: () => t`Enter an end that comes after the start.`,
  restUnplayed: () => t`Choose who played the rest of the stint.`,
  onCourtThen: ({ who, format, period, clockMs }) =>
    t`${nameInText(who)} was already on court at ${formatElapsed(clockMs)} (${periodName(period, format)}). Choose another player or time, or correct that stint first.`,
  offCourtThen: ({ who }) =>
    t`${nameInText(who)} was not on court then. Choose another player or time.`,
  courtFullThen: () => t`Five were on court then. Choose who made way.`,
  sentOffByThen: ({ who, minute }) =>
    t`${nameInText(who)} was sent off at ${minute}′. Choose another player, or move or delete that card first.`,
  impossibleEvent({ obstacle, who, type, minute }) {
    const name = nameInText(who);
    const event = eventNoun(type);
    return {
      notOnCourt: t`${name} would not be on court for the ${event} at ${minute}′. Choose another player or time.`,
      alreadyOnCourt: t`${name} would already be on court for the ${event} at ${minute}′. Choose another player or time.`,
      sentOff: t`${name} would already be sent off for the ${event} at ${minute}′. Correct or delete one of that player’s cards first.`,
      opponentSentOff: t`That opponent would already be sent off for the card at ${minute}′. Choose another, or correct their cards first.`,
      slotTaken: t`There would be no empty slot for the ${event} at ${minute}′. Choose who made way.`,
      nobody: t`Choose a player for the ${event} at ${minute}′.`,
    }[obstacle];
  },
};

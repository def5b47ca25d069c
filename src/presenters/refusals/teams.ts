import { plural, t } from '@lingui/core/macro';
import type { TeamReason } from '../../engine/teams/reasons';
import type { Sentences } from '../../i18n/phrases';

export const TEAM_REFUSALS: Sentences<TeamReason> = {
  numberTakenInSquad: ({ holder, number }) =>
    t`${holder.name} already wears ${number} in this squad.`,
  teamGone: () => t`That team no longer exists.`,
  mergedSquadTooLarge: ({ limit }) =>
    t`Together they have more than the ${limit} players that a squad holds. Delete some first.`,
  mergedNotesTooLong: ({ name, limit }) =>
    t`Together the notes on ${name} are longer than ${limit} characters. Shorten them first.`,
  mergeNotStarted: () =>
    t`This device could not read or save all that is needed, and may be full. Nothing has been changed.`,
  mergeCutOff: () =>
    t`This device stopped saving part-way. Nothing is lost. Free some space, then finish the merge from Teams.`,
  squadFull: ({ limit }) =>
    t`A squad holds at most ${limit} players. Delete one to make room.`,
  opponentInUse: ({ name, matches }) =>
    plural(matches, {
      one: `${name} cannot be deleted: it is the opponent in # match.`,
      other: `${name} cannot be deleted: it is the opponent in # matches.`,
    }),
  playerInLiveMatch: ({ name }) =>
    t`${name} is in a match that is being played. End that match first.`,
  unreadMatchMayDepend: ({ name }) =>
    t`${name} cannot be deleted just now: a match could not be read, and may depend on them.`,
};

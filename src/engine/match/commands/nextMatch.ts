import pick from 'lodash/pick';
import type { MatchPlayer, MatchRecord } from '../../../domain/match';
import type { TeamRecord } from '../../../domain/team';
import { dayAsWritten } from '../../dates';
import {
  identified,
  identityOfPlayer,
  isSamePerson,
} from '../../guests/identity';
import type { Context } from '../../outcome';
import { withCaches } from './command';
import { isAvailable, leftOutOf } from './draftSquad';
import { createDraft } from './setup';

/**
 * A draft like an earlier match, with its starting five. On the same day it also has that
 * match's guests and absentees. The rest of the squad joins it as they join any draft.
 */
export function draftAfter(
  earlier: MatchRecord,
  team: TeamRecord,
  context: Context,
): MatchRecord {
  const draft = createDraft(team, earlier.match.settingsSnapshot, context);
  const isSameDay =
    dayAsWritten(earlier.match.dateTime) === dayAsWritten(draft.match.dateTime);
  const stays = (listed: MatchPlayer) => {
    const player = team.players.find(each =>
      isSamePerson(listed, identityOfPlayer(each)),
    );
    return player ? isAvailable(player) : listed.isGuest && isSameDay;
  };
  return withCaches({
    ...draft,
    match: {
      ...draft.match,
      ...pick(earlier.match, 'competition', 'venue', 'homeAway'),
      ...(isSameDay && {
        season: earlier.match.season,
        leftOut: leftOutOf(earlier, team.players),
      }),
      ownFormat: true,
    },
    players: identified(earlier.players)
      .filter(stays)
      .map(listed => ({
        ...listed,
        id: context.newId(),
        matchId: draft.match.id,
        ownNumber: undefined,
      })),
  });
}

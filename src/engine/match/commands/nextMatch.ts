import pick from 'lodash/pick';
import type { MatchDigest } from '../../../domain/digest';
import type { MatchPlayer, MatchRecord } from '../../../domain/match';
import type { MatchRules } from '../../../domain/settings';
import type { TeamRecord } from '../../../domain/team';
import { dayAsWritten } from '../../dates';
import {
  identified,
  identityOfPlayer,
  isSamePerson,
} from '../../guests/identity';
import { isSameFormat } from '../../history/formats';
import { lastTimedMatch } from '../../history/history';
import type { Context } from '../../outcome';
import { withStarters } from '../lineup';
import { withCaches } from './command';
import { isAvailable, leftOutOf } from './draftSquad';
import { createDraft, startersAsIn } from './setup';

/**
 * A draft like an earlier match, with its starting five, or after a result from memory the
 * team's last. On the same day it also has that match's guests and absentees. The rest of the
 * squad joins it as they join any draft.
 */
export function draftAfter(
  earlier: MatchRecord,
  team: TeamRecord,
  { history, settings }: { history: MatchDigest[]; settings: MatchRules },
  context: Context,
): MatchRecord {
  const { match } = earlier;
  const draft = createDraft(team, match.settingsSnapshot, context);
  const isSameDay =
    dayAsWritten(match.dateTime) === dayAsWritten(draft.match.dateTime);
  const inSquad = (listed: MatchPlayer) =>
    team.players.find(each => isSamePerson(listed, identityOfPlayer(each)));
  const staying = identified(earlier.players).filter(listed => {
    const player = inSquad(listed);
    return player ? isAvailable(player) : listed.isGuest && isSameDay;
  });
  const guestWears = (number?: number) =>
    staying.some(each => number && each.number === number && !inSquad(each));
  const players = staying.map(listed => ({
    ...listed,
    id: context.newId(),
    matchId: draft.match.id,
    ownNumber: guestWears(inSquad(listed)?.number) || undefined,
  }));
  const lastTimed = match.untimed && lastTimedMatch(history, match);
  return withCaches({
    ...draft,
    match: {
      ...draft.match,
      ...pick(match, 'competition', 'venue', 'homeAway'),
      ...(isSameDay && {
        season: match.season,
        leftOut: leftOutOf(earlier, team.players),
      }),
      ownFormat:
        match.ownFormat ||
        !isSameFormat(match.settingsSnapshot, settings) ||
        undefined,
    },
    players: lastTimed
      ? withStarters(players, startersAsIn(lastTimed, players))
      : players,
  });
}

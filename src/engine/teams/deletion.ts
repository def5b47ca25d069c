import type { MatchDigest } from '../../domain/digest';
import type { Match, MatchRecord } from '../../domain/match';
import type { Player, Team } from '../../domain/team';
import { accept, refuse, type Outcome } from '../outcome';

/** The matches that would go with a team. One that others have played against has to stay. */
export function matchesLostWith(
  { id, name }: Team,
  history: MatchDigest[],
): Outcome<Match[]> {
  const matches = history.map(({ match }) => match);
  const against = matches.filter(({ opponentId }) => opponentId === id).length;
  return against > 0
    ? refuse({ code: 'opponentInUse', name, matches: against })
    : accept(matches.filter(({ teamId }) => teamId === id));
}

/** The ids of the matches that would fall back to an older name if this player were deleted. */
export function matchesToRename(
  player: Player,
  history: MatchDigest[],
): Outcome<string[]> {
  const listings = history.flatMap(({ match, squad }) =>
    squad
      .filter(({ playerId }) => playerId === player.id)
      .map(({ name }) => ({ match, name })),
  );
  if (listings.some(({ match }) => match.status === 'live')) {
    return refuse({ code: 'playerInLiveMatch', name: player.name });
  }
  return accept(
    listings
      .filter(({ name }) => name !== player.name)
      .map(({ match }) => match.id),
  );
}

/** Only the name follows the player: a match keeps the number that was worn. */
export const withNameSnapshot = (
  record: MatchRecord,
  { id, name }: Player,
): MatchRecord => ({
  ...record,
  players: record.players.map(listed =>
    listed.playerId === id ? { ...listed, nameSnapshot: name } : listed,
  ),
});

import compact from 'lodash/compact';
import type { MatchDigest } from '../../domain/digest';
import type { Match, MatchPlayer, MatchRecord } from '../../domain/match';
import type { Merge, TeamRecord } from '../../domain/team';
import type { Identity } from '../guests/identity';

/** A merge, with the team that stays. */
export type Move = Merge & { intoId: string };

export const isPlayedBy = ({ teamId, opponentId }: Match, id: string) =>
  teamId === id || opponentId === id;

const wasGuest = ({ guestIdentity }: Identity, { ids }: Move) =>
  Boolean(guestIdentity && ids[guestIdentity]);

/** The team's own matches, and those for which it lent a player. */
export const matchesToMove = (history: MatchDigest[], move: Move) =>
  history
    .filter(
      ({ match, squad, guests }) =>
        isPlayedBy(match, move.teamId) ||
        [...squad, ...guests].some(person => wasGuest(person, move)),
    )
    .map(({ match }) => match.id);

/** Two people who are in one match stay two, whatever has been paired. */
function renewing(present: (string | undefined)[], ids: Merge['ids']) {
  const taken = new Set(present);
  const barred = new Set<string>();
  for (const id of compact(present).filter(each => ids[each])) {
    if (taken.has(ids[id])) {
      barred.add(id);
    }
    taken.add(ids[id]);
  }
  return (id?: string) => (id && !barred.has(id) && ids[id]) || id;
}

/** A match as it is after a merge. Its events, numbers and clock are untouched, and Undo goes on working. */
export function movedMatch(record: MatchRecord, move: Move): MatchRecord {
  const { match, players, journal } = record;
  const { teamId, intoId, ids } = move;
  const squadIds = match.teamId === teamId ? ids : {};
  const asPlayer = renewing(
    players.map(each => each.playerId),
    squadIds,
  );
  const asGuest = renewing(
    players.map(each => each.guestIdentity),
    ids,
  );
  const follow = (player: MatchPlayer): MatchPlayer => ({
    ...player,
    playerId: asPlayer(player.playerId),
    guestIdentity: asGuest(player.guestIdentity),
  });
  return {
    ...record,
    match: {
      ...match,
      ...(match.teamId === teamId && { teamId: intoId }),
      ...(match.opponentId === teamId && {
        opponentId: intoId,
        createdOpponent: undefined,
      }),
      leftOut: match.leftOut?.map(id => squadIds[id] ?? id),
    },
    players: players.map(follow),
    journal: journal.map(entry => ({
      ...entry,
      players: {
        ...entry.players,
        restore: entry.players.restore.map(each => ({
          ...each,
          row: follow(each.row),
        })),
      },
    })),
  };
}

/** Whether a team has signed someone whom it first borrowed from the one that goes. */
export const hasSignedFrom = ({ players }: TeamRecord, move: Move) =>
  players.some(player => wasGuest(player, move));

export const withSigningsMoved = (
  record: TeamRecord,
  { ids }: Move,
): TeamRecord => ({
  ...record,
  players: record.players.map(player => ({
    ...player,
    guestIdentity: ids[player.guestIdentity ?? ''] ?? player.guestIdentity,
  })),
});

import invert from 'lodash/invert';
import unionBy from 'lodash/unionBy';
import type { MatchRecord } from '../../domain/match';
import type { TeamRecord } from '../../domain/team';
import type { Contents } from '../files/contents';
import { readable, type OnDevice, type Records } from '../files/onDevice';
import { combined, rehomed } from './mergedTeam';
import { movedMatch, withSigningsMoved, type Move } from './moves';

type Held = OnDevice['teams'];

/** The merges that are done here: their team has gone. */
const movesOn = (held: Held): Move[] =>
  readable(held).flatMap(({ team: { id: intoId, merges = [] } }) =>
    merges
      .filter(({ teamId }) => !held.has(teamId))
      .map(merge => ({ ...merge, intoId })),
  );

function afterMove(contents: Contents, move: Move): Contents {
  const { teams, matches } = contents;
  const [going, staying] = [move.teamId, move.intoId].map(id =>
    teams.find(({ team }) => team.id === id),
  );
  if (!going) {
    return contents;
  }
  const arrived = rehomed(going, move.intoId, move.ids);
  const both = staying && combined(staying, arrived);
  const one = both?.ok ? both.value : (staying ?? arrived);
  const placeholderIds = new Set(contents.placeholderIds);
  if (placeholderIds.delete(move.teamId) && !staying) {
    placeholderIds.add(move.intoId);
  }
  return {
    ...contents,
    placeholderIds,
    teams: teams
      .filter(record => record !== staying)
      .map(record =>
        record === going ? one : withSigningsMoved(record, move),
      ),
    matches: matches.map(record => movedMatch(record, move)),
  };
}

/** Replacing a team must not make it forget its merges. */
function withMergesKept(record: TeamRecord, held: Held): TeamRecord {
  const ours = held.get(record.team.id);
  if (typeof ours !== 'object' || !ours.team.merges) {
    return record;
  }
  const merges = unionBy(ours.team.merges, record.team.merges, 'teamId');
  return { ...record, team: { ...record.team, merges } };
}

/** A file as it would be had it been written after this device's merges. */
export function afterMerges(contents: Contents, held: Held): Contents {
  const moved = movesOn(held).reduce(afterMove, contents);
  return {
    ...moved,
    teams: moved.teams.map(record => withMergesKept(record, held)),
  };
}

/** A match that is put back follows its team's merge, unless that team is put back with it. */
export function matchesAfterMerges(
  { teams, matches }: Records,
  held: Held,
): Records {
  const moves = movesOn(held).filter(({ teamId }) =>
    teams.every(({ team }) => team.id !== teamId),
  );
  return {
    teams,
    matches: matches.map(record => moves.reduce(movedMatch, record)),
  };
}

/** The way back to a team that has been merged, for a match as it was then and is now. */
function moveBack(
  then: MatchRecord,
  now: MatchRecord,
  side: 'teamId' | 'opponentId',
  held: Held,
): Move {
  const intoId = then.match[side];
  const merge = movesOn(held).find(({ teamId }) => teamId === intoId);
  // The team that stayed has forgotten the merge if it was put back first.
  const listed = then.players.flatMap(was => {
    const is = now.players.find(({ id }) => id === was.id);
    return (['playerId', 'guestIdentity'] as const)
      .map(key => [is?.[key], was[key]])
      .filter(pair => pair.every(Boolean));
  });
  return {
    teamId: now.match[side],
    intoId,
    ids: { ...invert(merge?.ids ?? {}), ...Object.fromEntries(listed) },
  };
}

/** A merged team that is put back gets its matches as they are now, with all that has been entered since. */
export const withMatchesAsTheyAre = (
  { teams, matches }: Records,
  held: OnDevice,
): Records => ({
  teams,
  matches: matches.map(then => {
    const now = held.matches.get(then.match.id);
    if (typeof now !== 'object') {
      return then;
    }
    const side = (['teamId', 'opponentId'] as const).find(
      each =>
        now.match[each] !== then.match[each] &&
        teams.some(({ team }) => team.id === then.match[each]),
    );
    return side ? movedMatch(now, moveBack(then, now, side, held.teams)) : then;
  }),
});

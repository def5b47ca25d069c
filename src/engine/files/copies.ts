import cloneDeepWith from 'lodash/cloneDeepWith';
import compact from 'lodash/compact';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import takeWhile from 'lodash/takeWhile';
import uniq from 'lodash/uniq';
import { lettersOf } from '../../domain/letters';
import { LIMITS } from '../../domain/limits';
import type { MatchRecord } from '../../domain/match';
import type { TeamRecord } from '../../domain/team';
import { withCaches } from '../match/commands/command';
import { foldText } from '../text';
import { idFrom, idsFrom } from './derivedIds';
import {
  isSame,
  isSameMatch,
  readable,
  type OnDevice,
  type Records,
} from './onDevice';

/** Copies are numbered from 2, and their ids follow from the number and the original's. */
const copiedId = (id: string, number: number) => idFrom(`${number} ${id}`);

export function freeName(
  name: string,
  teams: TeamRecord[],
  number = 2,
): string {
  const suffix = ` (${number})`;
  let room = LIMITS.name - suffix.length;
  const stem = takeWhile(
    lettersOf(name),
    letter => (room -= [...letter].length) >= 0,
  ).join('');
  const candidate = stem.trimEnd() + suffix;
  return teams.some(({ team }) => foldText(team.name) === foldText(candidate))
    ? freeName(name, teams, number + 1)
    : candidate;
}

/** Renews these ids in every list, and in every field that is called `id` or ends in `Id`. */
const withIds = <Item>(value: Item, ids: Map<unknown, string>): Item =>
  cloneDeepWith(value, (part, field) =>
    typeof field === 'number' || /^id$|Id$/.test(String(field))
      ? ids.get(part)
      : undefined,
  );

function teamCopy(record: TeamRecord, number: number, name: string) {
  const { team, staff, players } = record;
  const ids = [team, ...staff, ...players].map(
    ({ id }) => [id, copiedId(id, number)] as const,
  );
  // Only the original stands for the teams that were merged into it.
  const details = { ...team, name, merges: undefined };
  return withIds({ ...record, team: details }, new Map(ids));
}

/** `numbers` gives the copy of each team that has one. */
function matchCopy(record: MatchRecord, numbers: Map<string, number>) {
  const { match, players, events } = record;
  const matchId = inCopyOf(match.teamId, match.id);
  const nextId = idsFrom(matchId);
  const ownIds = compact([
    ...players.map(({ id }) => id),
    ...events.flatMap(({ id, groupId }) => [id, groupId]),
  ]);
  const renewed = new Map<unknown, string>(
    uniq(ownIds).map(id => [id, nextId()]),
  );
  function inCopyOf(teamId: string, id: string) {
    const number = numbers.get(teamId);
    return number ? copiedId(id, number) : id;
  }
  return withCaches({
    ...record,
    match: {
      ...match,
      id: matchId,
      teamId: inCopyOf(match.teamId, match.teamId),
      opponentId: inCopyOf(match.opponentId, match.opponentId),
      shootout: withIds(match.shootout, renewed),
      leftOut: match.leftOut?.map(id => inCopyOf(match.teamId, id)),
    },
    players: players.map(player => ({
      ...withIds(player, renewed),
      matchId,
      playerId: player.playerId && inCopyOf(match.teamId, player.playerId),
    })),
    events: events.map(event => ({ ...withIds(event, renewed), matchId })),
    journal: [],
  });
}

/** The file's records, less those that are only copies of the device's own versions of these teams. */
export function withoutOwnCopies(
  { teams, matches }: Records,
  teamIds: Set<string>,
  held: OnDevice,
): Records {
  const numbers = new Map<string, number>();
  const originals = readable(held.teams).filter(({ team }) =>
    teamIds.has(team.id),
  );
  const copies = teams.filter(record => {
    const { id, name, updatedAt } = record.team;
    const number = Number(/\((\d+)\)$/.exec(name)?.[1]);
    const ours =
      number && originals.find(({ team }) => copiedId(team.id, number) === id);
    if (!ours) {
      return false;
    }
    numbers.set(ours.team.id, number);
    return isSame(
      record,
      teamCopy({ ...ours, team: { ...ours.team, updatedAt } }, number, name),
    );
  });
  const copied = keyBy(
    readable(held.matches)
      .filter(({ match }) => numbers.has(match.teamId))
      .map(record => matchCopy(record, numbers)),
    'match.id',
  );
  const others = matches.filter(record => {
    const copy = copied[record.match.id];
    return !copy || !isSameMatch(copy, record);
  });
  const needed = new Set(
    others.flatMap(({ match }) => [match.teamId, match.opponentId]),
  );
  return {
    teams: teams.filter(
      record => !copies.includes(record) || needed.has(record.team.id),
    ),
    matches: others,
  };
}

/**
 * Copies of teams, and of matches under them, that the device does not hold yet.
 * With `resume`, the copies that an earlier run left are completed, not made again.
 */
export function copiesOf(
  teams: TeamRecord[],
  matches: MatchRecord[],
  held: OnDevice,
  resume: boolean,
) {
  const copies = { teams: [] as TeamRecord[], matches: [] as MatchRecord[] };
  const numbers = new Map<string, number>();

  function tryCopy(record: TeamRecord, number: number) {
    const { id, name } = record.team;
    const earlier = held.teams.get(copiedId(id, number));
    const isResumed =
      resume &&
      typeof earlier === 'object' &&
      isSame(earlier, teamCopy(record, number, earlier.team.name));
    if (earlier && !isResumed) {
      return false;
    }
    numbers.set(id, number);
    const fresh = matches
      .filter(({ match }) => match.teamId === id)
      .map(original => matchCopy(original, numbers))
      .filter(copy => {
        const stored = held.matches.get(copy.match.id);
        return typeof stored !== 'object' || !isSameMatch(stored, copy);
      });
    if (fresh.some(({ match }) => held.matches.has(match.id))) {
      return false;
    }
    if (!earlier) {
      const others = [...readable(held.teams), ...copies.teams];
      copies.teams.push(teamCopy(record, number, freeName(name, others)));
    }
    copies.matches.push(...fresh);
    return true;
  }

  // Opponents go first, since the copied matches name their copies.
  for (const record of sortBy(teams, ({ team }) => team.kind === 'own')) {
    let number = 2;
    while (!tryCopy(record, number)) {
      number += 1;
    }
  }
  return copies;
}

import sortBy from 'lodash/sortBy';
import { LIMITS } from '../../domain/limits';
import type { MatchRecord } from '../../domain/match';
import type { TeamRecord } from '../../domain/team';
import { withCaches } from '../match/commands/command';
import { foldText } from '../text';
import { idFrom, idsFrom } from './derivedIds';
import { isSame, isSameMatch, readable, type OnDevice } from './onDevice';

/** Copies are numbered from 2, and their ids follow from the number and the original's. */
const copiedId = (id: string, number: number) => idFrom(`${number} ${id}`);

function freeName(name: string, teams: TeamRecord[], number = 2): string {
  const suffix = ` (${number})`;
  const stem = [...name].slice(0, LIMITS.name - suffix.length).join('');
  const candidate = stem.trimEnd() + suffix;
  return teams.some(({ team }) => foldText(team.name) === foldText(candidate))
    ? freeName(name, teams, number + 1)
    : candidate;
}

function teamCopy(record: TeamRecord, number: number, name: string) {
  const teamId = copiedId(record.team.id, number);
  const moved = <Person extends { id: string }>(person: Person) => ({
    ...person,
    id: copiedId(person.id, number),
    teamId,
  });
  return {
    team: { ...record.team, id: teamId, name },
    staff: record.staff.map(moved),
    players: record.players.map(moved),
  };
}

/** `numbers` gives the copy of each team that has one. */
function matchCopy(
  { match, players, events }: MatchRecord,
  numbers: Map<string, number>,
): MatchRecord {
  const matchId = inCopyOf(match.teamId, match.id);
  const nextId = idsFrom(matchId);
  const renewed = new Map<string, string>();
  function renew(id: string) {
    const fresh = renewed.get(id) ?? nextId();
    renewed.set(id, fresh);
    return fresh;
  }
  function inCopyOf(teamId: string, id: string) {
    const number = numbers.get(teamId);
    return number ? copiedId(id, number) : id;
  }
  return withCaches({
    match: {
      ...match,
      id: matchId,
      teamId: inCopyOf(match.teamId, match.teamId),
      opponentId: inCopyOf(match.opponentId, match.opponentId),
      leftOut: match.leftOut?.map(id => inCopyOf(match.teamId, id)),
    },
    players: players.map(player => ({
      ...player,
      id: renew(player.id),
      matchId,
      playerId: player.playerId && inCopyOf(match.teamId, player.playerId),
    })),
    events: events.map(event => ({
      ...event,
      id: nextId(),
      matchId,
      playerId: event.playerId && renew(event.playerId),
      secondPlayerId: event.secondPlayerId && renew(event.secondPlayerId),
      groupId: event.groupId && renew(event.groupId),
    })),
    slots: [],
    journal: [],
  });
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

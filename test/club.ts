import {
  buildOpponent,
  buildTeam,
  draftMatch,
  LEO,
  liveMatch,
  newId,
  SQUAD,
} from './builders';
import { wonMatch } from './finishedMatches';

/** One of everything: a team with staff and personal details, an opponent, a result, a live match and a draft. */
export function buildClub() {
  const [keeper, ...others] = SQUAD;
  const team = buildTeam({
    shortName: 'ATN',
    notes: 'Trains on Tuesdays',
    players: [
      { ...keeper, foot: 'L', birthDate: '2001-05-03', notes: 'Weak wrist' },
      ...others,
    ],
  });
  const teamId = team.team.id;
  team.staff.push({ id: newId(), teamId, name: 'Marta Ríos', role: 'Coach' });
  const sides = { team, opponent: buildOpponent() };
  const live = liveMatch({ ...sides, guests: [LEO] });
  live.at('3:00').goal(9, 7).at('4:30').sub(8, 20);
  return {
    live,
    settings: { periodMin: 25, clockDirection: 'up' },
    teams: [team, sides.opponent],
    matches: [wonMatch(sides), live, draftMatch(sides)].map(
      ({ record }) => record,
    ),
  };
}

/** The club after a scorer has been corrected, and staff, a note and an injury added. */
export function withLaterWork({ settings, teams, matches }) {
  const later = structuredClone({ settings, teams, matches });
  const [{ team, staff, players }] = later.teams;
  team.notes = 'Press high from the start';
  team.updatedAt = '2027-01-09T19:20:00.000Z';
  staff.push({
    id: newId(),
    teamId: team.id,
    name: 'Luis Peral',
    role: 'Physio',
  });
  players[1].availability = 'injured';
  const [result] = later.matches;
  const captain = result.players.find(({ number }) => number === 4);
  result.events.find(({ type }) => type === 'goal').playerId = captain.id;
  return later;
}

import { useMemo } from 'react';
import { create } from 'zustand';
import type { Player, TeamRecord } from '../domain/team';
import { onceEach } from '../engine/onceEach';
import { accept, refuse } from '../engine/outcome';
import { codesOf } from '../engine/teams/codes';
import type { TeamCommand } from '../engine/teams/editing';
import { identityOf } from '../presenters/teamIdentity';
import { listOrWarn, loadOrWarn, persist, repository } from './persistence';

/** Every team, own or opponent, by id. */
export const useTeams = create<{ teams: ReadonlyMap<string, TeamRecord> }>(
  () => ({ teams: new Map() }),
);

const NO_PLAYERS: Player[] = [];

export const useTeam = (teamId = '') =>
  useTeams(({ teams }) => teams.get(teamId));

export const useSquad = (teamId: string) =>
  useTeam(teamId)?.players ?? NO_PLAYERS;

export function useAllTeams() {
  const teams = useTeams(state => state.teams);
  return useMemo(() => [...teams.values()], [teams]);
}

/** The players of all the coach's own teams. */
export function useClub() {
  const teams = useAllTeams();
  return useMemo(
    () =>
      teams.flatMap(({ team, players }) =>
        team.kind === 'own' ? players : [],
      ),
    [teams],
  );
}

/** A team's code depends on the others', so all are worked out together, once for each change. */
const identitiesOf = onceEach((records: ReadonlyMap<string, TeamRecord>) => {
  const teams = [...records.values()].map(({ team }) => team);
  const codes = codesOf(teams);
  return new Map(
    teams.map(team => [team.id, identityOf(team, codes.get(team.id))]),
  );
});

export const teamIdentity = (teamId: string) =>
  identitiesOf(useTeams.getState().teams).get(teamId) ?? identityOf();

export const useTeamIdentity = (teamId: string) =>
  useTeams(({ teams }) => identitiesOf(teams).get(teamId)) ?? identityOf();

export async function loadTeams() {
  const ids = await listOrWarn('team');
  const records = await Promise.all(ids.map(id => loadOrWarn('team', id)));
  useTeams.setState({
    teams: new Map(
      records.flatMap(each => (each ? [[each.team.id, each]] : [])),
    ),
  });
}

/** Puts a team on every screen, or with no record takes it off them. Nothing is stored. */
export function holdTeam(teamId: string, record?: TeamRecord) {
  useTeams.setState(({ teams }) => ({
    teams: record
      ? new Map(teams).set(teamId, record)
      : new Map([...teams].filter(([id]) => id !== teamId)),
  }));
}

function saveTeam(record: TeamRecord) {
  holdTeam(record.team.id, record);
  persist(repository().save(`team:${record.team.id}`, record));
}

export function removeTeam(teamId: string) {
  holdTeam(teamId);
  persist(repository().remove(`team:${teamId}`));
}

/** Carries out a command on a team, stored or new, and saves the result. */
export function saveChange(record: TeamRecord, command: TeamCommand) {
  const outcome = command(record);
  if (!outcome.ok) {
    return outcome;
  }
  const team = { ...outcome.value.team, updatedAt: new Date().toISOString() };
  const changed = { ...outcome.value, team };
  saveTeam(changed);
  return accept(changed);
}

export function runOnTeam(teamId: string, command: TeamCommand) {
  const record = useTeams.getState().teams.get(teamId);
  return record ? saveChange(record, command) : refuse({ code: 'teamGone' });
}

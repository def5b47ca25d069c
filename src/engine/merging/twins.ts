import sortBy from 'lodash/sortBy';
import type { Merge, Team, TeamRecord } from '../../domain/team';
import { accept } from '../outcome';
import type { TeamCommand } from '../teams/editing';
import { foldText } from '../text';
import { mergedTeam } from './mergedTeam';

/** Two teams that may be one: by their name, or by a merge that has not been finished. */
export type Twins = { known: TeamRecord; newcomer: TeamRecord; begun?: Merge };

// A club's own team can also be the opponent of its second team.
const nameKey = ({ kind, name }: Team) => `${kind} ${foldText(name)}`;

/** Another team of that kind and name, regardless of case, accents and spacing. One in use comes first. */
export const namesakeOf = (team: Team, teams: TeamRecord[]) =>
  sortBy(teams, 'team.archived').find(
    other => other.team.id !== team.id && nameKey(other.team) === nameKey(team),
  );

/** Every such pair among these teams. The one that came later is the newcomer. */
export function twinsAmong(teams: TeamRecord[]): Twins[] {
  const unfinished = teams.flatMap(known =>
    (known.team.merges ?? []).flatMap(begun => {
      const newcomer = teams.find(({ team }) => team.id === begun.teamId);
      return newcomer && newcomer !== known ? { known, newcomer, begun } : [];
    }),
  );
  const firstByName = new Map<string, TeamRecord>();
  const namesakes = sortBy(teams, 'team.createdAt')
    .filter(record => !record.team.archived)
    .filter(record => unfinished.every(({ newcomer }) => newcomer !== record))
    .flatMap(newcomer => {
      const key = nameKey(newcomer.team);
      const known = firstByName.get(key);
      firstByName.set(key, known ?? newcomer);
      return known ? { known, newcomer } : [];
    });
  return [...unfinished, ...namesakes];
}

export const renameTeam =
  (name: string): TeamCommand =>
  record =>
    accept({ ...record, team: { ...record.team, name } });

export const forgetMerge =
  ({ teamId }: Merge): TeamCommand =>
  record => {
    const merges = record.team.merges?.filter(each => each.teamId !== teamId);
    return accept({ ...record, team: { ...record.team, merges } });
  };

/** Takes in what was typed for a new team that turned out to be this one. */
export const takeIn =
  (typed: TeamRecord): TeamCommand =>
  record => {
    const merged = mergedTeam(record, typed, {});
    return merged.ok
      ? forgetMerge(merged.value.move)(merged.value.record)
      : merged;
  };

import sortBy from 'lodash/sortBy';
import type { MatchDigest } from '../../domain/digest';
import type { TeamRecord } from '../../domain/team';
import { matching, type MatchFilter } from '../history/filter';
import { withStatus } from '../history/history';
import { foldText } from '../text';
import { playerTotals, teamTotals } from './totals';

type Teams = ReadonlyMap<string, TeamRecord>;

/** Each team once, by name, with archived ones last. */
function teamChoices(ids: string[], teams: Teams) {
  const choices = [...new Set(ids)].map(id => {
    const team = teams.get(id)?.team;
    return {
      id,
      name: team?.name,
      archived: Boolean(team?.archived),
    };
  });
  return sortBy(choices, ['archived', ({ name }) => name && foldText(name)]);
}

export type TeamChoice = ReturnType<typeof teamChoices>[number];

/**
 * All that Stats shows for what has been asked. With no team asked for, or one that has
 * since been deleted, it is about the team that played last. `history` is newest first.
 */
export function statsOverview(
  history: MatchDigest[],
  teams: Teams,
  asked: MatchFilter,
) {
  const finished = withStatus(history, 'finished');
  const ownTeams = teamChoices(
    [
      ...finished.map(({ match }) => match.teamId),
      ...[...teams.values()].flatMap(({ team }) =>
        team.kind === 'own' ? team.id : [],
      ),
    ],
    teams,
  );
  const teamId =
    ownTeams.find(({ id }) => id === asked.teamId)?.id ??
    finished[0]?.match.teamId ??
    ownTeams[0]?.id;
  const played = matching(finished, { teamId });
  // An opponent who was chosen for another team stays chosen, and so stays on offer.
  const opponents = teamChoices(
    played.map(({ match }) => match.opponentId).concat(asked.opponentId ?? []),
    teams,
  );
  const counted = matching(played, { ...asked, teamId });
  return {
    teamId,
    ownTeams,
    opponents,
    played,
    record: teamTotals(counted),
    players: playerTotals(counted, teams.get(teamId ?? '')?.players ?? []),
  };
}

export type StatsOverview = ReturnType<typeof statsOverview>;

import sortBy from 'lodash/sortBy';
import type { MatchDigest } from '../../domain/digest';
import type { TeamRecord } from '../../domain/team';
import { matching, type MatchFilter } from '../history/filter';
import { withStatus } from '../history/history';
import { foldText } from '../text';
import { allTimeOf } from './allTime';
import { enoughTimeMs } from './rankings';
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
  const live = withStatus(history, 'live');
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
    (finished[0] ?? live[0])?.match.teamId ??
    ownTeams[0]?.id;
  const squad = teams.get(teamId ?? '')?.players;
  const { played, roster, players } = allTimeOf(history, teamId, squad);
  // An opponent who was chosen for another team stays on offer, unless they have been deleted.
  const opponents = teamChoices(
    played
      .map(({ match }) => match.opponentId)
      .concat(teams.get(asked.opponentId ?? '')?.team.id ?? []),
    teams,
  );
  const opponentId = opponents.find(({ id }) => id === asked.opponentId)?.id;
  const filter: MatchFilter = { ...asked, teamId, opponentId };
  const counted = matching(played, filter);
  const lines =
    counted.length === played.length
      ? players
      : playerTotals(counted, squad ?? []);
  return {
    /** What was asked, as far as it can still be answered. */
    filter,
    ownTeams,
    opponents,
    played,
    counted,
    /** Those that would count if they had been ended. */
    unended: matching(live, filter).map(({ match }) => match),
    roster,
    enoughMs: enoughTimeMs(counted),
    record: teamTotals(counted),
    players: lines.map(totals => ({
      ...totals,
      ...roster.get(totals.playerId)!,
    })),
  };
}

export type StatsOverview = ReturnType<typeof statsOverview>;

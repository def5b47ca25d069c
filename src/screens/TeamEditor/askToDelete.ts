import { archiveTeam } from '../../components/teams/archiveTeam';
import { ask, showToast } from '../../design-system';
import type { Match } from '../../domain/match';
import type { Team } from '../../domain/team';
import { plural } from '../../engine/text';
import { planTeamDeletion } from '../../store/teamDeletion';

type Fate = 'archived' | 'deleted' | undefined;

async function offerArchive(team: Team, reason: string): Promise<Fate> {
  if (team.archived) {
    await ask({
      title: 'It stays archived',
      message: reason,
      confirm: 'OK',
      cancel: null,
    });
    return undefined;
  }
  const answer = await ask({
    title: 'Archive instead?',
    message: `${reason} Archiving keeps the history, and stops offering it for new matches.`,
    confirm: 'Archive',
  });
  return answer && 'archived';
}

async function chooseFate(team: Team, matches: Match[]): Promise<Fate> {
  const title = `Delete ${team.name}?`;
  if (matches.length === 0) {
    const answer = await ask({
      title,
      message: 'Its players and staff go with it. This cannot be undone.',
      confirm: 'Delete',
      destructive: true,
    });
    return answer && 'deleted';
  }
  const count = plural(matches.length, 'match', 'matches');
  const live = matches.filter(({ status }) => status === 'live').length;
  const loss = `Its ${count}${live ? ` (${live} still being played)` : ''} would go with it, for good.`;
  const deleteAll = `Delete with ${count}`;
  if (team.archived) {
    const question = { title, message: loss, confirm: deleteAll };
    return (await ask({ ...question, destructive: true })) && 'deleted';
  }
  const answer = await ask({
    title,
    message: `${loss} An archived team keeps its matches and stats, and can be restored.`,
    confirm: 'Archive',
    alternative: deleteAll,
  });
  return answer && (answer === 'confirm' ? 'archived' : 'deleted');
}

/** Deletes or archives a team, as its matches allow and the coach chooses. Returns which. */
export async function askToDelete(team: Team) {
  const plan = await planTeamDeletion(team);
  const fate = await (plan.ok
    ? chooseFate(team, plan.value.matches)
    : offerArchive(team, plan.message));
  if (fate === 'archived') {
    archiveTeam(team);
  } else if (fate === 'deleted' && plan.ok) {
    plan.value.carryOut();
    showToast(`${team.name} deleted`);
  }
  return fate;
}

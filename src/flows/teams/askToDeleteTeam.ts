import { plural, t } from '@lingui/core/macro';
import { ask, showToast, tell } from '../../design-system';
import type { Match } from '../../domain/match';
import type { Team } from '../../domain/team';
import { refusalText } from '../../presenters/refusals';
import { planTeamDeletion } from '../../store/teamDeletion';
import { archiveTeam } from './archiveTeam';

type Decision = 'archived' | 'deleted' | undefined;

async function offerArchive(team: Team, reason: string): Promise<Decision> {
  if (team.archived) {
    await tell({ title: t`It stays archived`, message: reason });
    return undefined;
  }
  const answer = await ask({
    title: t`Archive instead?`,
    message: t`${reason} Archiving keeps the history, and stops offering it for new matches.`,
    confirm: t`Archive`,
  });
  return answer && 'archived';
}

async function askDeleteOrArchive(
  team: Team,
  matches: Match[],
): Promise<Decision> {
  const title = t`Delete ${team.name}?`;
  if (matches.length === 0) {
    const answer = await ask({
      title,
      message: t`Its players and staff go with it. This cannot be undone.`,
      confirm: t`Delete`,
      destructive: true,
    });
    return answer && 'deleted';
  }
  const count = matches.length;
  const live = matches.filter(({ status }) => status === 'live').length;
  const loss = live
    ? plural(count, {
        one: `Its # match (${live} still being played) would go with it, for good.`,
        other: `Its # matches (${live} still being played) would go with it, for good.`,
      })
    : plural(count, {
        one: 'Its # match would go with it, for good.',
        other: 'Its # matches would go with it, for good.',
      });
  const deleteAll = plural(count, {
    one: 'Delete with # match',
    other: 'Delete with # matches',
  });
  if (team.archived) {
    const question = { title, message: loss, confirm: deleteAll };
    return (await ask({ ...question, destructive: true })) && 'deleted';
  }
  const answer = await ask({
    title,
    message: t`${loss} An archived team keeps its matches and stats, and can be restored.`,
    confirm: t`Archive`,
    alternative: deleteAll,
  });
  return answer && (answer === 'confirm' ? 'archived' : 'deleted');
}

/** Deletes or archives a team, as its matches allow and the coach chooses. Returns which. */
export async function askToDelete(team: Team) {
  const plan = await planTeamDeletion(team);
  const decision = await (plan.ok
    ? askDeleteOrArchive(team, plan.value.matches)
    : offerArchive(team, refusalText(plan)));
  if (decision === 'archived') {
    archiveTeam(team);
  } else if (decision === 'deleted' && plan.ok) {
    plan.value.carryOut();
    showToast(t`${team.name} deleted`);
  }
  return decision;
}

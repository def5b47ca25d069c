import { plural, t } from '@lingui/core/macro';
import { ask, tell } from '../../design-system';
import type { Match } from '../../domain/match';
import type { Team } from '../../domain/team';
import { paragraphs } from '../../i18n/phrases';
import { refusalText } from '../../presenters/refusals';
import type { WayToDelete } from '../../store/recentlyDeleted';
import { planTeamDeletion } from '../../store/teamDeletion';
import {
  areWritesFailing,
  askHowToDelete,
  deleteAndTell,
  keptForAWhile,
} from '../deleting';

type Decision = 'archive' | WayToDelete | undefined;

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
  return answer && 'archive';
}

async function askDeleteOrArchive(
  team: Team,
  matches: Match[],
): Promise<Decision> {
  const title = t`Delete ${team.name}?`;
  if (matches.length === 0) {
    const message = t`Its players and staff go with it.`;
    return askHowToDelete({ title, message, confirm: t`Delete` });
  }
  const count = matches.length;
  const live = matches.filter(({ status }) => status === 'live').length;
  const loss = live
    ? plural(count, {
        one: `Its # match (${live} still being played) would go with it.`,
        other: `Its # matches (${live} still being played) would go with it.`,
      })
    : plural(count, {
        one: 'Its # match would go with it.',
        other: 'Its # matches would go with it.',
      });
  const deleteAll = plural(count, {
    one: 'Delete with # match',
    other: 'Delete with # matches',
  });
  const question = { title, message: loss, confirm: deleteAll };
  // Archiving makes no room on a device that is full.
  if (team.archived || (await areWritesFailing())) {
    return askHowToDelete(question);
  }
  const answer = await ask({
    title,
    message: paragraphs(
      `${loss} ${keptForAWhile()}`,
      t`An archived team keeps its matches and stats, and can be restored.`,
    ),
    confirm: t`Archive`,
    alternative: deleteAll,
    destructiveAlternative: true,
  });
  return answer && (answer === 'confirm' ? 'archive' : 'recoverably');
}

/** Deletes a team if its matches allow and the coach confirms. They may choose to archive it instead. */
export async function askToDelete(team: Team) {
  const plan = await planTeamDeletion(team);
  const decision = await (plan.ok
    ? askDeleteOrArchive(team, plan.value.matches)
    : offerArchive(team, refusalText(plan)));
  if (decision === 'archive') {
    return decision;
  }
  if (decision && plan.ok) {
    deleteAndTell(plan.value.records, decision, t`${team.name} deleted`);
    return 'deleted';
  }
  return undefined;
}

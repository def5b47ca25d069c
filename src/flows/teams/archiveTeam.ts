import { t } from '@lingui/core/macro';
import { ask } from '../../design-system';
import type { Team } from '../../domain/team';
import { setArchived } from '../../engine/teams/editing';
import { runOnTeam } from '../../store/teams';
import { tellOnceSaved } from '../storageWarnings';

export function archiveTeam({ id, name }: Team) {
  runOnTeam(id, setArchived(true));
  tellOnceSaved(t`${name} archived`);
}

export function restoreTeam({ id, name }: Team) {
  runOnTeam(id, setArchived(false));
  tellOnceSaved(t`${name} restored`);
}

export const askToSaveBeforeArchiving = () =>
  ask({
    title: t`Save your changes first?`,
    message: t`What you have entered here has not been saved.`,
    confirm: t`Save and archive`,
    alternative: t`Discard`,
    cancel: t`Keep editing`,
  });

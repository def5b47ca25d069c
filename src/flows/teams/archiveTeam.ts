import { t } from '@lingui/core/macro';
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

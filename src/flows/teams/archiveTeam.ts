import { t } from '@lingui/core/macro';
import { showToast } from '../../design-system';
import type { Team } from '../../domain/team';
import { setArchived } from '../../engine/teams/editing';
import { runOnTeam } from '../../store/teams';

export function archiveTeam({ id, name }: Team) {
  runOnTeam(id, setArchived(true));
  showToast(t`${name} archived`);
}

export function restoreTeam({ id, name }: Team) {
  runOnTeam(id, setArchived(false));
  showToast(t`${name} restored`);
}

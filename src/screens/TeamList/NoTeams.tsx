import { t } from '@lingui/core/macro';
import { Button, EmptyState } from '../../design-system';
import type { Team } from '../../domain/team';
import { importFile } from '../../flows/files/importFile';

const wordsByKind = () => ({
  own: {
    title: t`Create your first team`,
    message: t`Add your squad once, then run every match from the bench. It all stays on this device.`,
    action: t`New team`,
  },
  opponent: {
    title: t`No opponents yet`,
    message: t`Add one here, or just type their name when you set up a match and it is kept for next time.`,
    action: t`New opponent`,
  },
});

type Props = { kind: Team['kind']; onAdd: () => void };

export function NoTeams({ kind, onAdd }: Props) {
  const { action, ...words } = wordsByKind()[kind];
  return (
    <EmptyState {...words}>
      <Button label={action} tone="primary" icon="add" onPress={onAdd} />
      <Button label={t`Import file`} icon="import" onPress={importFile} />
    </EmptyState>
  );
}

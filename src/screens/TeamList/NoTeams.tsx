import { importFile } from '../../components/transfer';
import { Button, EmptyState } from '../../design-system';
import type { Team } from '../../domain/team';

const WORDS = {
  own: {
    title: 'Create your first team',
    message:
      'Add your squad once, then run every match from the bench. It all stays on this device.',
    action: 'New team',
  },
  opponent: {
    title: 'No opponents yet',
    message:
      'Add one here, or just type their name when you set up a match and it is kept for next time.',
    action: 'New opponent',
  },
};

type Props = { kind: Team['kind']; onAdd: () => void };

export function NoTeams({ kind, onAdd }: Props) {
  const { action, ...words } = WORDS[kind];
  return (
    <EmptyState {...words}>
      <Button label={action} tone="primary" icon="add" onPress={onAdd} />
      <Button label="Import file" icon="import" onPress={importFile} />
    </EmptyState>
  );
}

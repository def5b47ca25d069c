import { ask, Icon, ListCard, ListRow, showToast } from '../../design-system';
import type { Player } from '../../domain/team';
import { planPlayerDeletion } from '../../store/teamDeletion';

type Props = { player: Player; onDeleted: () => void };

export function DeletePlayer({ player, onDeleted }: Props) {
  async function remove() {
    const plan = await planPlayerDeletion(player);
    if (!plan.ok) {
      const title = 'Cannot delete yet';
      await ask({ title, message: plan.message, confirm: 'OK', cancel: null });
      return;
    }
    const isSure = await ask({
      title: `Delete ${player.name}?`,
      message:
        'They leave the squad for good. Any matches they played keep their name and figures.',
      confirm: 'Delete',
      destructive: true,
    });
    if (isSure) {
      plan.value.carryOut();
      showToast(`${player.name} deleted`);
      onDeleted();
    }
  }

  return (
    <ListCard>
      <ListRow
        title="Delete player"
        titleColor="danger"
        leading={<Icon name="delete" color="danger" />}
        onPress={remove}
      />
    </ListCard>
  );
}

import { t } from '@lingui/core/macro';
import { ask, Icon, ListCard, ListRow, tell } from '../../design-system';
import type { Player } from '../../domain/team';
import { tellOnceSaved } from '../../flows/storageWarnings';
import { refusalText } from '../../presenters/refusals';
import { planPlayerDeletion } from '../../store/teamDeletion';

type Props = { player: Player; onDeleted: () => void };

export function DeletePlayer({ player, onDeleted }: Props) {
  async function remove() {
    const plan = await planPlayerDeletion(player);
    if (!plan.ok) {
      await tell({ title: t`Cannot delete yet`, message: refusalText(plan) });
      return;
    }
    const isSure = await ask({
      title: t`Delete ${player.name}?`,
      message: t`They leave the squad for good. Any matches they played keep their name and figures.`,
      confirm: t`Delete`,
      destructive: true,
    });
    if (isSure) {
      plan.value.carryOut();
      tellOnceSaved(t`${player.name} deleted`);
      onDeleted();
    }
  }

  return (
    <ListCard>
      <ListRow
        title={t`Delete player`}
        titleColor="danger"
        leading={<Icon name="delete" color="danger" />}
        onPress={remove}
      />
    </ListCard>
  );
}

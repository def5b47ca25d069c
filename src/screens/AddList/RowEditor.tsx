import { t } from '@lingui/core/macro';
import pick from 'lodash/pick';
import { FormProvider, useForm } from 'react-hook-form';
import { resolverFor } from '../../components/forms/resolverFor';
import { ShirtFields } from '../../components/forms/ShirtFields';
import { ProfileFields } from '../../components/teams/ProfileFields';
import { Button, FormModal } from '../../design-system';
import type { Player } from '../../domain/team';
import type { RowChange } from '../../engine/lists/preview';
import {
  clashInSquad,
  playerAsTyped,
  playerFormSchema,
} from '../../engine/teams/players';

type Props = {
  player: Player;
  /** The squad as it would be with the list added. */
  squad: Player[];
  onChange: (rowId: string, change: RowChange) => void;
  onClose: () => void;
};

export function RowEditor({ player, squad, onChange, onClose }: Props) {
  const form = useForm({
    resolver: resolverFor(playerFormSchema(Date.now())),
    defaultValues: playerAsTyped(player),
  });
  const { isDirty, dirtyFields } = form.formState;
  const clashOf = (number?: number) => clashInSquad(squad, number, player.id);
  const keep = form.handleSubmit(typed => {
    if (clashOf(typed.number)) {
      return form.setFocus('number');
    }
    // What is left alone goes on following the answers about the whole list.
    onChange(player.id, {
      ...pick(typed, Object.keys(dirtyFields)),
      isTicked: true,
    });
    onClose();
  });
  return (
    <FormModal
      title={t`Edit player`}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t`Done`}
          tone="primary"
          onPress={isDirty ? keep : onClose}
        />
      }
    >
      <FormProvider {...form}>
        <ShirtFields clashOf={clashOf} />
        <ProfileFields squad={squad} />
      </FormProvider>
    </FormModal>
  );
}

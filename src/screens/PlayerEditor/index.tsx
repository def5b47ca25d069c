import { valibotResolver } from '@hookform/resolvers/valibot';
import { FormProvider, useForm } from 'react-hook-form';
import { ShirtFields } from '../../components/forms/ShirtFields';
import { useLeaveGuard } from '../../components/forms/useLeaveGuard';
import {
  Button,
  Header,
  Row,
  Screen,
  showError,
  showToast,
} from '../../design-system';
import type { Player } from '../../domain/team';
import {
  clashInSquad,
  fullSquad,
  playerAsTyped,
  playerFormSchema,
  putPlayer,
} from '../../engine/teams/players';
import { newId } from '../../platform/newId';
import type { RootScreenProps } from '../../routes';
import { runOnTeam, useSquad } from '../../store/teams';
import { DeletePlayer } from './DeletePlayer';
import { ProfileFields } from './ProfileFields';

export function PlayerEditor({
  route,
  navigation,
}: RootScreenProps<'PlayerEditor'>) {
  const { teamId, playerId, guest } = route.params;
  const squad = useSquad(teamId);
  const player = squad.find(({ id }) => id === playerId);
  const startsBlank = !playerId && !guest;
  const form = useForm({
    resolver: valibotResolver(playerFormSchema(Date.now())),
    // A new player has an id from the start, so saving twice cannot make two.
    defaultValues: playerAsTyped(player ?? { ...guest, id: newId() }),
  });
  const release = useLeaveGuard(form.formState.isDirty);

  function leave() {
    release();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function startAnother(players: Player[]) {
    if (fullSquad(players)) {
      return leave();
    }
    form.reset(playerAsTyped({ id: newId() }), { keepFieldsRef: true });
    form.setFocus('name');
  }

  const saveAnd = (next: (players: Player[]) => void) =>
    form.handleSubmit(typed => {
      const outcome = runOnTeam(teamId, putPlayer(typed));
      if (!outcome.ok) {
        // A clash is already written under the number.
        return outcome.clash
          ? form.setFocus('number')
          : showError(outcome.message);
      }
      const { players } = outcome.value;
      if (!playerId) {
        showToast(`${typed.name} added: ${players.length} in the squad`);
      }
      next(players);
    });

  return (
    <Screen
      narrow
      header={
        <Header
          title={playerId ? 'Edit player' : 'New player'}
          onBack={() => navigation.goBack()}
        />
      }
      footer={
        <Row gap="md">
          {startsBlank && (
            <Button
              label="Save and add another"
              flex={5}
              onPress={saveAnd(startAnother)}
            />
          )}
          <Button
            label="Save"
            tone="primary"
            flex={2}
            onPress={saveAnd(leave)}
          />
        </Row>
      }
    >
      <FormProvider {...form}>
        <ShirtFields
          autoFocus={startsBlank}
          clashOf={number => clashInSquad(squad, number, form.getValues('id'))}
        />
        <ProfileFields squad={squad} />
      </FormProvider>
      {player && <DeletePlayer player={player} onDeleted={leave} />}
    </Screen>
  );
}

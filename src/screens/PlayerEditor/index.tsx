import { t } from '@lingui/core/macro';
import { FormProvider } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { ShirtFields } from '../../components/forms/ShirtFields';
import { Button, Header, Row, Screen } from '../../design-system';
import { clashInSquad } from '../../engine/teams/players';
import type { RootScreenProps } from '../../routes';
import { useSquad } from '../../store/teams';
import { DeletePlayer } from './DeletePlayer';
import { ProfileFields } from '../../components/teams/ProfileFields';
import { usePlayerForm } from './usePlayerForm';

export function PlayerEditor({
  route,
  navigation,
}: RootScreenProps<'PlayerEditor'>) {
  const { teamId, playerId, guest } = route.params;
  const squad = useSquad(teamId);
  const player = squad.find(({ id }) => id === playerId);
  const startsBlank = !playerId && !guest;
  const { form, swap, save, saveAndAddAnother, leave } = usePlayerForm(
    teamId,
    player ?? guest,
  );

  return (
    <Screen
      narrow
      header={
        <Header
          title={playerId ? t`Edit player` : t`New player`}
          onBack={() => navigation.goBack()}
        />
      }
      footer={
        <Row gap="md">
          {startsBlank && (
            <Button
              label={t`Save and add another`}
              style={styles.button}
              onPress={saveAndAddAnother}
            />
          )}
          <Button
            label={t`Save`}
            tone="primary"
            style={styles.button}
            onPress={save}
          />
        </Row>
      }
    >
      <FormProvider {...form}>
        <ShirtFields
          autoFocus={startsBlank}
          swap={swap}
          clashOf={number => clashInSquad(squad, number, form.getValues('id'))}
        />
        <ProfileFields squad={squad} />
      </FormProvider>
      {player && <DeletePlayer player={player} onDeleted={leave} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });

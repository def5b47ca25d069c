import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { resolverFor } from '../../components/forms/resolverFor';
import type { Player } from '../../domain/team';
import {
  fullSquad,
  playerAsTyped,
  playerFormSchema,
  putPlayer,
  putPlayerSwapping,
} from '../../engine/teams/players';
import { showRefusal } from '../../flows/acceptedOrTold';
import { tellOnceSaved } from '../../flows/storageWarnings';
import { useLeaveGuard } from '../../flows/useLeaveGuard';
import { newId } from '../../platform/newId';
import { runOnTeam } from '../../store/teams';

/** The form for a player, who is new if they have no id, and the ways out of it. */
export function usePlayerForm(teamId: string, player: Partial<Player> = {}) {
  const navigation = useNavigation();
  const form = useForm({
    resolver: resolverFor(playerFormSchema(Date.now())),
    // A new player has an id from the start, so saving twice cannot make two.
    defaultValues: playerAsTyped({ id: newId(), ...player }),
  });
  const { isDirty } = form.formState;
  const release = useLeaveGuard(isDirty);
  const [hasAdded, setHasAdded] = useState(false);
  const [agreedFor, onAgree] = useState<number>();
  const swap =
    player.id && player.number
      ? { givenUp: player.number, agreedFor, onAgree }
      : undefined;

  function leave() {
    release();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  /** The squad with the player in it, or nothing if there is a mistake to mend. */
  async function submit() {
    let squad: Player[] | undefined;
    await form.handleSubmit(typed => {
      const put = typed.number === agreedFor ? putPlayerSwapping : putPlayer;
      const outcome = runOnTeam(teamId, put(typed));
      if (!outcome.ok) {
        // A clash is already written under the number.
        return outcome.reason.code === 'numberTakenInSquad'
          ? form.setFocus('number')
          : showRefusal(outcome);
      }
      squad = outcome.value.players;
      if (!player.id) {
        tellOnceSaved(t`${typed.name} added: ${squad.length} in the squad`);
      }
    })();
    return squad;
  }

  async function save() {
    // The blank form after the last "Save and add another" is no mistake.
    if ((hasAdded && !isDirty) || (await submit())) {
      leave();
    }
  }

  async function saveAndAddAnother() {
    const squad = await submit();
    if (squad && fullSquad(squad)) {
      leave();
    } else if (squad) {
      setHasAdded(true);
      form.reset(playerAsTyped({ id: newId() }), { keepFieldsRef: true });
      form.setFocus('name');
    }
  }

  return { form, swap, save, saveAndAddAnother, leave };
}

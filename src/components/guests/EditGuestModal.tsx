import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, FieldError, FormModal, Row, Text } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { haveSameName } from '../../engine/guests/identity';
import { joinedAs } from '../../engine/guests/joining';
import {
  editGuest,
  removeFromMatch,
  type Guest,
} from '../../engine/guests/roster';
import type { RunCommand } from '../../engine/match/commands/command';
import { isWelcome } from '../../flows/arriving';
import { joiningNote } from '../../presenters/guests';
import { refusalText } from '../../presenters/refusals';
import { useSquad } from '../../store/teams';
import { PromptClock } from '../prompts/ClockToggle';
import { ReallyAPlayer } from './ReallyAPlayer';
import { useGuestForm } from './useGuestForm';

type Props = {
  record: MatchRecord;
  guest: Guest & { id: string };
  run: RunCommand;
  onClose: () => void;
};

export function EditGuestModal({ record, guest, run, onClose }: Props) {
  const navigation = useNavigation();
  const { form, fields, identify } = useGuestForm(record, guest);
  const joined = joinedAs(record, guest, useSquad(record.match.teamId));
  const { isDirty } = form.formState;
  const [refusal, setRefusal] = useState<string>();

  const saveAnd = (next?: (saved: Guest) => void) =>
    form.handleSubmit(async typed => {
      // A mended name may turn out to be someone who is already known.
      const known = haveSameName(typed, guest) ? undefined : identify(typed);
      if (known && !(await isWelcome(known, record))) {
        return;
      }
      const edited = {
        ...typed,
        guestIdentity: known?.guestIdentity ?? guest.guestIdentity,
      };
      if (!isDirty || run(editGuest(guest.id, edited)).ok) {
        onClose();
        next?.(edited);
      }
    });
  const addToSquad = (saved: Guest) =>
    navigation.navigate('PlayerEditor', {
      teamId: record.match.teamId,
      guest: saved,
    });
  const remove = () => {
    const outcome = run(removeFromMatch(guest.id));
    return outcome.ok ? onClose() : setRefusal(refusalText(outcome));
  };

  return (
    <FormModal
      title={t`Edit guest`}
      action={<PromptClock record={record} />}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <Button label={t`Save guest`} tone="primary" onPress={saveAnd()} />
      }
    >
      {fields}
      <ReallyAPlayer record={record} guest={guest} run={run} onDone={onClose} />
      <Row gap="md">
        {!joined && (
          <Button
            label={t`Add to squad`}
            icon="addPerson"
            flex={3}
            onPress={saveAnd(addToSquad)}
          />
        )}
        <Button
          label={t`Remove`}
          icon="removePerson"
          flex={2}
          onPress={remove}
        />
      </Row>
      <FieldError message={refusal} />
      <Text variant="caption" color="textSecond">
        {joiningNote(record.match, joined)}
      </Text>
    </FormModal>
  );
}

import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, FieldError, FormModal, Row, Text } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import {
  editGuest,
  removeFromMatch,
  type Guest,
} from '../../engine/guests/roster';
import type { RunCommand } from '../../engine/match/commands/command';
import type { Person } from '../../engine/match/queries/people';
import { refusalText } from '../../presenters/refusals';
import { PromptClock } from '../prompts/ClockToggle';
import { useGuestForm } from './useGuestForm';

type Props = {
  record: MatchRecord;
  guest: Person;
  run: RunCommand;
  onClose: () => void;
};

export function EditGuestModal({ record, guest, run, onClose }: Props) {
  const navigation = useNavigation();
  const { form, fields } = useGuestForm(record, guest);
  const { isDirty } = form.formState;
  const [refusal, setRefusal] = useState<string>();

  const saveAnd = (next?: (saved: Guest) => void) =>
    form.handleSubmit(edited => {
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
      <Row gap="md">
        <Button
          label={t`Add to squad`}
          icon="addPerson"
          flex={3}
          onPress={saveAnd(addToSquad)}
        />
        <Button
          label={t`Remove`}
          icon="removePerson"
          flex={2}
          onPress={remove}
        />
      </Row>
      <FieldError message={refusal} />
      <Text
        variant="caption"
        color="textSecond"
      >{t`Someone added to the squad stays a guest in this match and in earlier ones.`}</Text>
    </FormModal>
  );
}

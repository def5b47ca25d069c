import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';
import {
  Button,
  Chip,
  FormModal,
  Row,
  Section,
  Text,
} from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { guestOffers } from '../../engine/guests/offers';
import { addGuest, isInMatch, type Guest } from '../../engine/guests/roster';
import type { RunCommand } from '../../engine/match/commands/command';
import { foldText } from '../../engine/text';
import { useHistory } from '../../store/history';
import { usePeople } from '../../store/matchHooks';
import { useAllTeams } from '../../store/teams';
import { PromptClock } from '../prompts/ClockToggle';
import { Absentees } from './Absentees';
import { guestAsTyped, useGuestForm } from './useGuestForm';

/** Typing a name finds the others. */
const EARLIER_GUESTS_SHOWN = 6;

const chipLabel = ({ name, number }: Guest) =>
  number ? `${name} · ${number}` : name;

type Props = {
  record: MatchRecord;
  run: RunCommand;
  onEdit: (guestId: string) => void;
  onClose: () => void;
};

export function AddGuestModal({ record, run, onEdit, onClose }: Props) {
  const { form, fields } = useGuestForm(record);
  const typed = foldText(useWatch({ control: form.control, name: 'name' }));
  const earlier = guestOffers(
    record.match,
    useHistory() ?? [],
    useAllTeams(),
  ).earlier.filter(guest => !isInMatch(record, guest));
  const offered = [
    ...new Set([
      ...earlier.filter(({ name }) => foldText(name).includes(typed)),
      ...earlier,
    ]),
  ].slice(0, EARLIER_GUESTS_SHOWN);
  const guests = [...usePeople(record).values()].filter(
    ({ isGuest }) => isGuest,
  );

  // A guest whose number is taken goes into the form, which shows the clash and a free number.
  const add = (guest: Guest) =>
    run(addGuest(guest)).ok
      ? onClose()
      : form.reset(guestAsTyped(guest), { keepDefaultValues: true });
  const submit = form.handleSubmit(add);

  return (
    <FormModal
      title={t`Add guest`}
      note={t`Plays this match only`}
      action={<PromptClock record={record} />}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button label={t`Add to bench`} tone="primary" onPress={submit} />
      }
    >
      {offered.length > 0 && (
        <Section title={t`Played with you before`}>
          <Row gap="sm" wrap>
            {offered.map(guest => (
              <Chip
                key={chipLabel(guest)}
                icon="add"
                label={chipLabel(guest)}
                onPress={() => add(guest)}
              />
            ))}
          </Row>
        </Section>
      )}
      {fields}
      <Text
        variant="caption"
        color="textSecond"
      >{t`Guests count in the score and the match summary, never in squad rankings.`}</Text>
      {record.match.status !== 'setup' && (
        <Absentees
          title={t`Or someone from the squad`}
          record={record}
          run={run}
          onAdded={onClose}
        />
      )}
      {guests.length > 0 && (
        <Section title={t`Edit a guest in this match`}>
          <Row gap="sm" wrap>
            {guests.map(guest => (
              <Chip
                key={guest.id}
                icon="edit"
                label={chipLabel(guest)}
                onPress={() => onEdit(guest.id)}
              />
            ))}
          </Row>
        </Section>
      )}
    </FormModal>
  );
}

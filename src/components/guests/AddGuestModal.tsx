import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  Button,
  Chip,
  FormModal,
  Row,
  Section,
  Stack,
  Text,
} from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { guestsIn } from '../../engine/guests/roster';
import type { RunCommand } from '../../engine/match/commands/command';
import { labelled, onTheBench } from '../../presenters/guests';
import { usePeople } from '../../store/matchHooks';
import { PromptClock } from '../prompts/ClockToggle';
import { Absentees } from './Absentees';
import { GuestOfferList } from './GuestOfferList';
import { useAddGuest } from './useAddGuest';

const RankingsNote = () => (
  <Text
    variant="caption"
    color="textSecond"
  >{t`Guests count in the score and the match summary, never in squad rankings.`}</Text>
);

type Props = {
  record: MatchRecord;
  run: RunCommand;
  onEdit: (guestId: string) => void;
  onClose: () => void;
};

export function AddGuestModal({ record, run, onEdit, onClose }: Props) {
  const { form, fields, offers, staysOpen, added, toggle, submit, finish } =
    useAddGuest(record, run, onClose);
  const typed = useWatch({ control: form.control, name: 'name' });
  const people = usePeople(record);
  const guests = labelled(guestsIn(record));
  const names = added.flatMap(({ id }) => people.get(id)?.shortName ?? []);
  const numberNote = added
    .filter(each => each.numberNote && people.has(each.id))
    .at(-1)?.numberNote;

  return (
    <FormModal
      title={t`Add guest`}
      note={t`Plays this match only`}
      action={<PromptClock record={record} />}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        staysOpen ? (
          <>
            <Stack aria-live="polite" style={styles.status}>
              {names.length === 0 ? (
                <RankingsNote />
              ) : (
                <Text
                  variant="label"
                  color="textSecond"
                  numberOfLines={numberNote ? 1 : 2}
                >
                  {onTheBench(names)}
                </Text>
              )}
              {numberNote ? <Text variant="label">{numberNote}</Text> : null}
            </Stack>
            <Row gap="md">
              <Button label={t`Add to bench`} flex={1} onPress={submit} />
              <Button
                label={t`Done`}
                tone="primary"
                flex={1}
                onPress={finish}
              />
            </Row>
          </>
        ) : (
          <Button label={t`Add to bench`} tone="primary" onPress={submit} />
        )
      }
    >
      <GuestOfferList
        record={record}
        offers={offers}
        typed={typed}
        showsAdded={staysOpen}
        onPress={toggle}
      />
      {fields}
      {!staysOpen && <RankingsNote />}
      {(!staysOpen || typed.trim() !== '') && (
        <Absentees
          title={t`Or someone from the squad`}
          record={record}
          run={run}
          named={typed}
          onAdded={onClose}
        />
      )}
      {!staysOpen && guests.length > 0 && (
        <Section title={t`Edit a guest in this match`}>
          <Row gap="sm" wrap>
            {guests.map(({ id, label }) => (
              <Chip
                key={id}
                icon="edit"
                label={label}
                onPress={() => onEdit(id)}
              />
            ))}
          </Row>
        </Section>
      )}
    </FormModal>
  );
}

const styles = StyleSheet.create({
  // Two lines, so that the offers above stay where they are between taps.
  status: { minHeight: 36, justifyContent: 'center' },
});

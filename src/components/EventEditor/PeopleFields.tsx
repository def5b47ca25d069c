import { t } from '@lingui/core/macro';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { IconButton, Row, space, Stack } from '../../design-system';
import type { EventType } from '../../domain/eventKinds';
import type { MatchRecord } from '../../domain/match';
import { byShirtNumber } from '../../engine/teams/squad';
import { personOption } from '../../presenters/corrections';
import { usePeople } from '../../store/matchHooks';
import { FormPicker } from '../forms/FormPicker';
import {
  OWN_GOAL,
  rolesIn,
  type ParsedEvent,
  type TypedEvent,
} from './eventForm';

type Props = {
  record: MatchRecord;
  control: Control<TypedEvent, unknown, ParsedEvent>;
  type: EventType;
  /** Which event of the action. */
  index: number;
  /** For one pair of a line change. */
  onTakeOut?: () => void;
};

type PersonField = {
  value?: string | null;
  onChange: (value: unknown) => void;
};

/** Picking the player who is in the other field makes the two change places. */
const swapping = (own: PersonField, other: PersonField) => (picked?: string) =>
  picked && picked === other.value && other.onChange(own.value);

/** Which of our people one event names. */
export function PeopleFields({
  record,
  control,
  type,
  index,
  onTakeOut,
}: Props) {
  const people = byShirtNumber([...usePeople(record).values()]).map(
    personOption,
  );
  const one = useController({ control, name: `pairs.${index}.first` }).field;
  const other = useController({ control, name: `pairs.${index}.second` }).field;
  const isOwnGoal = one.value === OWN_GOAL;
  const [first, second] = rolesIn(type);
  const ownGoal =
    type === 'goal' ? [{ value: OWN_GOAL, label: t`Own goal` }] : [];
  if (!first) {
    return null;
  }
  return (
    <Row gap="sm" align="top">
      <Stack fill>
        <FormPicker
          {...first}
          control={control}
          name={`pairs.${index}.first`}
          options={[...ownGoal, ...people]}
          onPick={swapping(one, other)}
        />
      </Stack>
      {second && !isOwnGoal && (
        <Stack fill>
          <FormPicker
            {...second}
            control={control}
            name={`pairs.${index}.second`}
            options={people}
            onPick={swapping(other, one)}
          />
        </Stack>
      )}
      {onTakeOut && (
        <IconButton
          icon="delete"
          label={t`Take out pair ${index + 1}`}
          onPress={onTakeOut}
          style={styles.takeOut}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  takeOut: {
    alignSelf: 'flex-end',
    marginBottom: 2,
    marginHorizontal: -space.sm,
  },
});

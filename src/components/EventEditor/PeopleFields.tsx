import { t } from '@lingui/core/macro';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  IconButton,
  ListCard,
  Row,
  space,
  Stack,
  Toggle,
} from '../../design-system';
import { isCard, type EventType } from '../../domain/eventKinds';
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
  /** False for a card shown at the interval. */
  mayBeFoul: boolean;
  /** For one pair of a line change. */
  onTakeOut?: () => void;
};

/** Who one event names, and for a card whether it counts as a foul. */
export function PeopleFields({
  record,
  control,
  type,
  index,
  mayBeFoul,
  onTakeOut,
}: Props) {
  const people = byShirtNumber([...usePeople(record).values()]).map(
    personOption,
  );
  const isOwnGoal =
    useWatch({ control, name: `pairs.${index}.first` }) === OWN_GOAL;
  const { field: foul } = useController({ control, name: 'countsAsFoul' });
  const [first, second] = rolesIn(type);
  const ownGoal =
    type === 'goal' ? [{ value: OWN_GOAL, label: t`Own goal` }] : [];
  if (!first) {
    return null;
  }
  return (
    <>
      <Row gap="sm" align="top">
        <Stack fill>
          <FormPicker
            {...first}
            control={control}
            name={`pairs.${index}.first`}
            options={[...ownGoal, ...people]}
          />
        </Stack>
        {second && !isOwnGoal && (
          <Stack fill>
            <FormPicker
              {...second}
              control={control}
              name={`pairs.${index}.second`}
              options={people}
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
      {isCard({ type }) && mayBeFoul && (
        <ListCard>
          <Toggle
            label={t`Counts as a team foul`}
            value={foul.value}
            onChange={foul.onChange}
          />
        </ListCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  takeOut: {
    alignSelf: 'flex-end',
    marginBottom: 2,
    marginHorizontal: -space.sm,
  },
});

import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormPicker } from '../../components/forms/FormPicker';
import { NotesField } from '../../components/forms/NotesField';
import { FOOT_LABELS } from '../../components/teams/teamWords';
import { ListCard, optionsFrom, Row, space, Toggle } from '../../design-system';
import { AVAILABILITY_LABELS } from '../../domain/labels';
import type { Player } from '../../domain/team';
import { captainOf, type TypedPlayer } from '../../engine/teams/players';
import { BirthDateField } from './BirthDateField';

/** Everything but the name, number and position. */
export function ProfileFields({ squad }: { squad: Player[] }) {
  const { control, getValues } = useFormContext<TypedPlayer>();
  const { field: captain } = useController({ control, name: 'captain' });
  const holder = captainOf(squad);
  return (
    <>
      <Row gap="sm" align="top">
        <FormPicker
          control={control}
          name="foot"
          label="Dominant foot"
          blank="Not set"
          options={optionsFrom(FOOT_LABELS)}
          style={styles.half}
        />
        <FormPicker
          control={control}
          name="availability"
          label="Availability"
          options={optionsFrom(AVAILABILITY_LABELS)}
          style={styles.half}
        />
      </Row>
      <ListCard style={styles.captain}>
        <Toggle
          label="Captain"
          detail={
            holder && holder.id !== getValues('id')
              ? `${captain.value ? 'Takes over from' : 'Currently'} ${holder.name}`
              : 'One to a team'
          }
          value={captain.value}
          onChange={captain.onChange}
        />
      </ListCard>
      <BirthDateField />
      <NotesField />
    </>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
  captain: { marginTop: space.xs },
});

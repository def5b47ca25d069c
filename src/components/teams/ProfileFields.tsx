import { t } from '@lingui/core/macro';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormPicker } from '../forms/FormPicker';
import { NotesField } from '../forms/NotesField';
import { ListCard, optionsFrom, Row, space, Toggle } from '../../design-system';
import { AVAILABILITIES, FEET, type Player } from '../../domain/team';
import { captainOf, type TypedPlayer } from '../../engine/teams/players';
import { availabilityName } from '../../presenters/names';
import { footName } from '../../presenters/teams';
import { BirthDateField } from './BirthDateField';

/** Everything but the name, number and position. */
export function ProfileFields({ squad }: { squad: Player[] }) {
  const { control, getValues } = useFormContext<TypedPlayer>();
  const { field: captain } = useController({ control, name: 'captain' });
  const holder = captainOf(squad);
  const holderNote = (name: string) =>
    captain.value ? t`Takes over from ${name}` : t`Currently ${name}`;
  return (
    <>
      <Row gap="sm" align="top">
        <FormPicker
          control={control}
          name="foot"
          label={t`Dominant foot`}
          blank={t`Not set`}
          options={optionsFrom(FEET, footName)}
          style={styles.half}
        />
        <FormPicker
          control={control}
          name="availability"
          label={t`Availability`}
          options={optionsFrom(AVAILABILITIES, availabilityName)}
          style={styles.half}
        />
      </Row>
      <ListCard style={styles.captain}>
        <Toggle
          label={t`Captain`}
          detail={
            holder && holder.id !== getValues('id')
              ? holderNote(holder.name)
              : t`One to a team`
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

import { t } from '@lingui/core/macro';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormText } from '../../components/forms/FormText';
import {
  IconButton,
  LinkButton,
  Row,
  Section,
  space,
  Stack,
  Text,
} from '../../design-system';
import type { TypedTeam } from '../../engine/teams/editing';
import { newId } from '../../platform/newId';

export function StaffFields() {
  const { control, setFocus } = useFormContext<TypedTeam>();
  const { fields, append, remove } = useFieldArray({ control, name: 'staff' });
  const add = () =>
    append(
      { id: newId(), name: '', role: '' },
      { focusName: `staff.${fields.length}.name` },
    );
  return (
    <Section
      title={t`Staff`}
      action={<LinkButton label={t`Add staff`} icon="add" onPress={add} />}
    >
      <Stack gap="sm">
        {fields.length === 0 && (
          <Text
            variant="caption"
            color="textSecond"
          >{t`Coaches, the delegate, the physio: whoever shares the bench.`}</Text>
        )}
        {fields.map(({ id }, index) => (
          <Row key={id} gap="sm" align="top">
            <FormText
              control={control}
              name={`staff.${index}.name`}
              label={t`Member ${index + 1}`}
              placeholder={t`Their name`}
              autoCapitalize="words"
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => setFocus(`staff.${index}.role`)}
              style={styles.half}
            />
            <FormText
              control={control}
              name={`staff.${index}.role`}
              label={t`Role`}
              aria-label={t`Role of member ${index + 1}`}
              style={styles.half}
            />
            <IconButton
              icon="close"
              label={t`Remove member ${index + 1}`}
              onPress={() => remove(index)}
              style={styles.remove}
            />
          </Row>
        ))}
      </Stack>
    </Section>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
  remove: { marginTop: space.xl, marginHorizontal: -space.sm },
});

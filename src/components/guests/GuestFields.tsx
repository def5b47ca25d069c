import { useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { optionsFrom, Row, Stack } from '../../design-system';
import { POSITION_LABELS } from '../../domain/labels';
import { FormPicker } from '../forms/FormPicker';
import { FormText } from '../forms/FormText';
import { NumberProblem } from '../forms/NumberProblem';
import type { useGuestForm } from './useGuestForm';

type Props = ReturnType<typeof useGuestForm> & { onSubmit: () => void };

export function GuestFields({ form, clash, onSubmit }: Props) {
  const { control } = form;
  const { errors } = useFormState({ control });
  return (
    <>
      <Row gap="sm" align="top">
        <Stack fill>
          <FormText
            control={control}
            name="name"
            label="Name"
            autoCapitalize="words"
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus('number')}
          />
        </Stack>
        <FormText
          control={control}
          name="number"
          label="Number"
          inputMode="numeric"
          error={Boolean(errors.number ?? clash)}
          onSubmitEditing={onSubmit}
          style={styles.number}
        />
      </Row>
      <NumberProblem
        error={errors.number?.message}
        clash={clash}
        onUse={free => form.setValue('number', free, { shouldDirty: true })}
      />
      <FormPicker
        control={control}
        name="position"
        label="Position"
        blank="Not set"
        options={optionsFrom(POSITION_LABELS)}
      />
    </>
  );
}

const styles = StyleSheet.create({ number: { width: 96 } });

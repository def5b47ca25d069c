import { t } from '@lingui/core/macro';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import { optionsFrom, Row, Stack } from '../../design-system';
import { typedShirtNumber } from '../../domain/fields';
import { POSITIONS } from '../../domain/team';
import type { TypedPlayer } from '../../engine/teams/players';
import { positionName } from '../../presenters/names';
import { FormPicker } from './FormPicker';
import { FormText } from './FormText';
import {
  NumberProblem,
  type NumberRefusal,
  type NumberSwap,
} from './NumberProblem';

type Props = {
  /** Asked as the number is typed. */
  clashOf: (number: number | undefined) => NumberRefusal | undefined;
  swap?: NumberSwap;
  autoFocus?: boolean;
  /** Called by the keyboard's Done key in the number. */
  onSubmit?: () => void;
};

/** The name, number and position of the form in the nearest FormProvider. */
export function ShirtFields({ clashOf, swap, autoFocus, onSubmit }: Props) {
  const { control, setFocus, setValue } =
    useFormContext<Pick<TypedPlayer, 'name' | 'number' | 'position'>>();
  const { errors } = useFormState({ control });
  const number = v.safeParse(
    typedShirtNumber,
    useWatch({ control, name: 'number' }),
  );
  const clash = number.success ? clashOf(number.output) : undefined;
  return (
    <>
      <Row gap="sm" align="top">
        <Stack fill>
          <FormText
            control={control}
            name="name"
            label={t`Name`}
            autoFocus={autoFocus}
            autoCapitalize="words"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('number')}
          />
        </Stack>
        <FormText
          control={control}
          name="number"
          label={t`Number`}
          inputMode="numeric"
          error={Boolean(errors.number ?? clash)}
          onSubmitEditing={onSubmit}
          style={styles.number}
        />
      </Row>
      <NumberProblem
        error={errors.number?.message}
        clash={clash}
        swap={swap}
        onUse={free => setValue('number', free, { shouldDirty: true })}
      />
      <FormPicker
        control={control}
        name="position"
        label={t`Position`}
        blank={t`Not set`}
        options={optionsFrom(POSITIONS, positionName)}
      />
    </>
  );
}

const styles = StyleSheet.create({ number: { width: 96 } });

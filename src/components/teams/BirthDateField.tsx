import { t } from '@lingui/core/macro';
import { useRef, type ComponentRef } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, type TextInput } from 'react-native';
import * as v from 'valibot';
import {
  FieldError,
  LinkButton,
  Row,
  Section,
  Stack,
  TextField,
} from '../../design-system';
import {
  ageOn,
  birthDateAsTyped,
  typedBirthDate,
} from '../../engine/teams/birthDate';
import type { TypedPlayer } from '../../engine/teams/players';
import { ageInWords } from '../../presenters/teams';

type Input = ComponentRef<typeof TextInput>;

/** Typed on the number pad, since a calendar would open decades away from it. */
export function BirthDateField() {
  const { field, fieldState } = useController<TypedPlayer, 'birthDate'>({
    name: 'birthDate',
  });
  const inputs = { month: useRef<Input>(null), year: useRef<Input>(null) };
  const now = Date.now();
  const date = v.safeParse(typedBirthDate(now), field.value);
  const age =
    date.success && date.output && ageInWords(ageOn(now, date.output));

  const part = (key: keyof typeof field.value, next?: keyof typeof inputs) => ({
    value: field.value[key],
    error: fieldState.invalid,
    inputMode: 'numeric' as const,
    style: styles.part,
    onChangeText(text: string) {
      field.onChange({ ...field.value, [key]: text });
      if (text.length === 2 && next && !field.value[next]) {
        inputs[next].current?.focus();
      }
    },
  });

  return (
    <Section
      title={age ? t`Birth date · ${age}` : t`Birth date`}
      action={
        <Stack>
          {Object.values(field.value).some(Boolean) && (
            <LinkButton
              label={t`Clear date`}
              onPress={() => field.onChange(birthDateAsTyped())}
            />
          )}
        </Stack>
      }
    >
      <Stack gap="xs">
        <Row gap="sm" align="top">
          <TextField
            {...part('day', 'month')}
            ref={field.ref}
            label={t`Day`}
            placeholder={t`DD`}
          />
          <TextField
            {...part('month', 'year')}
            ref={inputs.month}
            label={t`Month`}
            placeholder={t`MM`}
          />
          <TextField
            {...part('year')}
            ref={inputs.year}
            label={t`Year`}
            placeholder={t`YYYY`}
          />
        </Row>
        <FieldError message={fieldState.error?.message} />
      </Stack>
    </Section>
  );
}

const styles = StyleSheet.create({ part: { flex: 1 } });

import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { DateField, optionsFrom, Row } from '../../design-system';
import { HOME_AWAY_LABELS } from '../../domain/labels';
import { asWritten, toDateTime } from '../../engine/dates';
import { FormPicker } from '../forms/FormPicker';
import { FormText } from '../forms/FormText';
import type { DetailsForm } from './detailsForm';

type Props = { details: DetailsForm };

export function OpponentField({
  details: { form, known },
  frameless,
}: Props & { frameless?: boolean }) {
  return (
    <FormText
      control={form.control}
      name="opponent"
      label="Opponent"
      frameless={frameless}
      placeholder={
        known.opponent.length > 0
          ? 'Type or pick the opponent'
          : 'Type the opponent’s name'
      }
      autoCapitalize="words"
      suggestions={known.opponent}
    />
  );
}

/** Every detail but the opponent. */
export function DetailsFields({ details: { form, known } }: Props) {
  const { control } = form;
  const { field } = useController({ control, name: 'dateTime' });
  const when = {
    value: asWritten(field.value),
    onChange: (date: Date) => field.onChange(toDateTime(date)),
    style: styles.half,
  };
  return (
    <>
      <FormText
        control={control}
        name="competition"
        label="Competition"
        placeholder="League, cup, friendly…"
        autoCapitalize="words"
        suggestions={known.competition}
      />
      <Row gap="sm" align="top">
        <FormText
          control={control}
          name="season"
          label="Season"
          suggestions={known.season}
          style={styles.half}
        />
        <FormPicker
          control={control}
          name="homeAway"
          label="Home or away"
          options={optionsFrom(HOME_AWAY_LABELS)}
          style={styles.half}
        />
      </Row>
      <Row gap="sm" align="top">
        <DateField {...when} label="Date" mode="date" />
        <DateField {...when} label="Time" mode="time" />
      </Row>
      <FormText
        control={control}
        name="venue"
        label="Venue"
        autoCapitalize="words"
      />
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });

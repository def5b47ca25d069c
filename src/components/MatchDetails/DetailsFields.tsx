import { t } from '@lingui/core/macro';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { DateField, optionsFrom, Row } from '../../design-system';
import { asWritten, seasonAfterMove, toDateTime } from '../../engine/dates';
import { homeAwayName } from '../../presenters/names';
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
      label={t`Opponent`}
      frameless={frameless}
      placeholder={
        known.opponent.length > 0 ? t`Type or pick a team` : t`Opponent’s name`
      }
      autoCapitalize="words"
      suggestions={{ label: t`Choose opponent`, texts: known.opponent }}
    />
  );
}

/** Every detail but the opponent. */
export function DetailsFields({ details: { form, known } }: Props) {
  const { control } = form;
  const { field } = useController({ control, name: 'dateTime' });
  function moveTo(date: Date) {
    const dateTime = toDateTime(date);
    form.setValue('season', seasonAfterMove(form.getValues(), dateTime));
    form.setValue('undated', null);
    field.onChange(dateTime);
  }
  const when = {
    value: asWritten(field.value),
    onChange: moveTo,
    style: styles.half,
  };
  return (
    <>
      <FormText
        control={control}
        name="competition"
        label={t`Competition`}
        placeholder={t`League, cup, friendly…`}
        autoCapitalize="words"
        suggestions={{ label: t`Choose competition`, texts: known.competition }}
      />
      <Row gap="sm" align="top">
        <FormText
          control={control}
          name="season"
          label={t`Season`}
          suggestions={{ label: t`Choose season`, texts: known.season }}
          style={styles.half}
        />
        <FormPicker
          control={control}
          name="homeAway"
          label={t`Home or away`}
          options={optionsFrom(['home', 'away'], homeAwayName)}
          style={styles.half}
        />
      </Row>
      <Row gap="sm" align="top">
        <DateField {...when} label={t`Date`} mode="date" />
        <DateField {...when} label={t`Time`} mode="time" />
      </Row>
      <FormText
        control={control}
        name="venue"
        label={t`Venue`}
        autoCapitalize="words"
      />
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
